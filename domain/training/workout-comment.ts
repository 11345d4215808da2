import { z } from 'zod';
import { id, isoDate, optionalText, text } from '../fields';
import { defineRecord } from '../records/definition';

const MAX_COMMENT_LENGTH = 1000;

/** An empty body removes the comment. */
export const commentInputSchema = z.object({ body: optionalText(MAX_COMMENT_LENGTH) });

/** A coach's word on one workout. It is a record of its own, so it never collides with the member's edits. */
export const workoutCommentSchema = z.object({
  workoutLogId: id,
  body: text(MAX_COMMENT_LENGTH),
  authorName: text(80),
  date: isoDate.describe("When it was written, in the member's time zone."),
});
export type WorkoutComment = z.output<typeof workoutCommentSchema>;

export const workoutComment = defineRecord<WorkoutComment>({
  schema: workoutCommentSchema,
  writer: 'server',
  sharedWithCoach: true,
  key: ['workoutLogId', 'comment'],
  references: { workoutLogId: 'workoutLog' },
  settle: (input) => input,
});
