import { z } from 'zod';
import { id, instant, optionalText, text, whole } from '../fields';
import { expertSchema, joinOpensAt, timingSchema, type Span } from './meeting';

export const CLASS_KINDS = ['class', 'masterclass'] as const;
export type ClassKind = (typeof CLASS_KINDS)[number];

export const CLASS_STATUSES = ['scheduled', 'live', 'ended', 'cancelled'] as const;
export type ClassStatus = (typeof CLASS_STATUSES)[number];

export const MOST_CLASSES_AHEAD = 200;

export const classInputSchema = timingSchema.extend({
  title: text(80),
  description: optionalText(500).default(''),
  kind: z.enum(CLASS_KINDS).default('class'),
  capacity: whole(1, 500),
});
export type ClassInput = z.output<typeof classInputSchema>;

export const liveClassSchema = z.object({
  id,
  host: expertSchema,
  title: z.string(),
  description: z.string(),
  kind: z.enum(CLASS_KINDS),
  start: instant,
  end: instant,
  durationMin: z.number(),
  capacity: z.number(),
  status: z.enum(CLASS_STATUSES),
  roomId: id,
  replayUrl: z.string().nullable(),
  registrations: z.number(),
  registered: z.boolean(),
});
export type LiveClass = z.output<typeof liveClassSchema>;

type Timed = Span & { status: ClassStatus };

export function classStatusAt({ status, end }: Timed, now: number): ClassStatus {
  return status !== 'cancelled' && now >= end ? 'ended' : status;
}

/** Anyone's arrival starts a class, but only its host's starts a masterclass. */
export function classDoor(
  liveClass: Timed & { kind: ClassKind },
  isHost: boolean,
  now: number,
): 'open' | 'roomNotOpen' | 'roomClosed' | 'notStarted' {
  const status = classStatusAt(liveClass, now);
  if (status === 'ended' || status === 'cancelled') return 'roomClosed';
  if (now < joinOpensAt(liveClass)) return 'roomNotOpen';
  return liveClass.kind === 'masterclass' && status === 'scheduled' && !isHost ? 'notStarted' : 'open';
}
