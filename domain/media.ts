import { z } from 'zod';
import { id, whole } from './fields';
import { refuse } from './problem';

export const MEGABYTE = 2 ** 20;
export const MAX_VIDEO_MB = 100;
export const MAX_VIDEO_MINUTES = 20;
export const MAX_RECORDING_MB = 1000;
export const MAX_RECORDING_MINUTES = 200;
export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** A photo's longer side, in pixels, as it is kept. */
export const PHOTO_SIDE = 1600;

/** What an upload is for decides how it is checked, and who may see it once it is in use. */
export const MEDIA_KINDS = {
  exerciseVideo: 'video',
  chatImage: 'photo',
  progressPhoto: 'photo',
  postImage: 'photo',
  replay: 'recording',
} as const;
export type MediaPurpose = keyof typeof MEDIA_KINDS;
export const MEDIA_PURPOSES = Object.keys(MEDIA_KINDS) as MediaPurpose[];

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

const SIZE_LIMITS = {
  video: { max: MAX_VIDEO_MB, code: 'videoTooLarge' },
  recording: { max: MAX_RECORDING_MB, code: 'videoTooLarge' },
  photo: { max: MAX_PHOTO_MB, code: 'photoTooLarge' },
} as const;

export const maxBytesOf = (purpose: MediaPurpose): number => SIZE_LIMITS[MEDIA_KINDS[purpose]].max * MEGABYTE;

export function checkSize(purpose: MediaPurpose, bytes: number): void {
  const { max, code } = SIZE_LIMITS[MEDIA_KINDS[purpose]];
  if (bytes > maxBytesOf(purpose)) refuse(code, 'file', { max });
}
