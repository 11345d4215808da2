import { z } from 'zod';
import { id, whole } from './fields';
import { refuse } from './problem';

export const MEGABYTE = 2 ** 20;
export const MAX_VIDEO_MB = 100;
export const MAX_VIDEO_MINUTES = 20;

/** What an upload is for decides how it is checked, and who may see it once it is in use. */
export const MEDIA_PURPOSES = ['exerciseVideo'] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const mediaSchema = z.object({
  key: id,
  url: z.string(),
  contentType: z.string(),
  bytes: z.number(),
  durationSec: whole(0, 86_400).nullable(),
});
export type Media = z.output<typeof mediaSchema>;

export const mediaLinkSchema = z.object({
  url: z.string().describe('A path on this server that needs no Authorization header.'),
  expiresAt: z.string(),
});
export type MediaLink = z.output<typeof mediaLinkSchema>;

export const mediaUrl = (key: string): string => `/media/${key}`;
export const mediaKeyOf = (url: string): string => url.slice(mediaUrl('').length);

export function refuseLargeVideo(): never {
  return refuse('videoTooLarge', 'file', { max: MAX_VIDEO_MB });
}

export function checkVideoSize(bytes: number): void {
  if (bytes > MAX_VIDEO_MB * MEGABYTE) refuseLargeVideo();
}
