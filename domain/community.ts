import { z } from 'zod';
import { id, instant, optionalText, orNull, text } from './fields';
import { ROLES, SPECIALTIES } from './people/account';
import { refuse } from './problem';

export const REPORTS_TO_HIDE = 3;
export const MOST_COMMUNITIES = 200;
export const REPORT_REASONS = ['unkind', 'unsafe', 'spam', 'private', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const communityInputSchema = z.object({ name: text(60), description: optionalText(300).default('') });

export const communitySchema = communityInputSchema.extend({ id, members: z.number(), joined: z.boolean() });
export type Community = z.output<typeof communitySchema>;

export const postTextSchema = z.object({ body: optionalText(2000).default('') });

/** The writer chooses the id, so that sending it again adds nothing. */
export const postInputSchema = postTextSchema.extend({ id, imageKey: orNull(id) });
export type PostInput = z.output<typeof postInputSchema>;

export function refuseEmptyPost(body: string, photo: string | null | undefined): void {
  if (!body && !photo) refuse('emptyPost', 'body');
}

export const commentInputSchema = z.object({ id, body: text(1000) });
export const reportInputSchema = z.object({ reason: z.enum(REPORT_REASONS) });

/** All that others learn about a writer. It holds no id. */
const written = {
  id,
  author: z.object({ name: z.string(), role: z.enum(ROLES), specialty: z.enum(SPECIALTIES).nullable() }),
  isOwn: z.boolean(),
  body: z.string(),
  createdAt: instant,
};

export const postSchema = z.object({
  ...written,
  communityId: id,
  communityName: z.string(),
  imageKey: id.nullable(),
  hidden: z.boolean(),
  likes: z.number(),
  liked: z.boolean(),
  comments: z.number(),
  reported: z.boolean().describe('Whether the caller has reported it.'),
});
export type Post = z.output<typeof postSchema>;

export const postCommentSchema = z.object(written);
export type PostComment = z.output<typeof postCommentSchema>;

export const MODERATION_VIEWS = ['reported', 'hidden'] as const;
export type ModerationView = (typeof MODERATION_VIEWS)[number];

export const flaggedPostSchema = postSchema.extend({
  reasons: z.array(z.enum(REPORT_REASONS)).describe('One for each report that awaits a moderator.'),
});
export type FlaggedPost = z.output<typeof flaggedPostSchema>;
