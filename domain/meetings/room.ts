import { z } from 'zod';
import { id, instant } from '../fields';
import { MEETING_KINDS } from './meeting';

export const HEARTBEAT_MS = 10_000;
/** Whoever is silent for this long has stepped out, and her seat is free. */
export const LAPSE_MS = 3 * HEARTBEAT_MS;
export const MOST_PEOPLE_NAMED = 50;

export type Door = 'open' | 'roomNotOpen' | 'roomClosed' | 'notStarted';

export const roomSchema = z.object({
  id,
  kind: z.enum(MEETING_KINDS),
  title: z.string(),
  start: instant,
  end: instant,
  isClosed: z.boolean(),
  mayEnd: z.boolean().describe('Whether the caller may end it for everyone.'),
  headcount: z.number(),
  people: z
    .array(z.object({ name: z.string(), isHost: z.boolean(), isYou: z.boolean() }))
    .describe(`The first ${MOST_PEOPLE_NAMED}, and only for someone who is in the room.`),
});
export type Room = z.output<typeof roomSchema>;
