import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { HOUR_MS } from '@/domain/calendar';
import { mediaUrl, type MediaLink } from '@/domain/media';
import type { Tables } from '../db/schema';

export const LINK_MS = HOUR_MS;

export const linkQuery = z.object({
  expires: z.string().max(200).optional(),
  signature: z.string().max(200).optional(),
});

interface Linked {
  id: string;
  linkSecret: string;
}

const sign = ({ linkSecret }: Linked, expires: string): string =>
  createHmac('sha256', linkSecret).update(expires).digest('base64url');

export function linkTo(media: Tables['media'], now: number): MediaLink {
  // A replay may outlast an ordinary link, and is fetched bit by bit as it plays.
  const lasts = LINK_MS + (media.purpose === 'replay' ? 1000 * (media.durationSec ?? 0) : 0);
  const expires = String(now + lasts);
  return {
    url: `${mediaUrl(media.id)}?expires=${expires}&signature=${sign(media, expires)}`,
    expiresAt: new Date(now + lasts).toISOString(),
  };
}

export function isLiveLink(
  media: Linked,
  { expires = '', signature = '' }: z.output<typeof linkQuery>,
  now: number,
): boolean {
  const [given, wanted] = [Buffer.from(signature), Buffer.from(sign(media, expires))];
  return Number(expires) > now && given.length === wanted.length && timingSafeEqual(given, wanted);
}
