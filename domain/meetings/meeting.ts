import { z } from 'zod';
import { daysBetween, instantAt, MINUTE_MS, type IsoDate } from '../calendar';
import { clockTime, id, instant, isoDate, whole } from '../fields';
import { SPECIALTIES } from '../people/account';
import { refuse } from '../problem';

// What a one-to-one session and a class have in common.

export const JOIN_OPENS_MINUTES = 10;
const DURATION_MINUTES = { min: 15, max: 180 };
const FURTHEST_AHEAD_DAYS = 365;

/** In epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export const spanOf = ({ start, end }: { start: string; end: string }): Span => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

export const instantsOf = ({ start, end }: Span): { start: string; end: string } => ({
  start: new Date(start).toISOString(),
  end: new Date(end).toISOString(),
});

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const joinOpensAt = ({ start }: Span): number => start - JOIN_OPENS_MINUTES * MINUTE_MS;

/** On the expert's own wall clock. */
export const timingSchema = z.object({
  date: isoDate,
  time: clockTime,
  durationMin: whole(DURATION_MINUTES.min, DURATION_MINUTES.max),
});
export type Timing = z.output<typeof timingSchema>;

export function spanAt({ date, time, durationMin }: Timing, zone: string): Span {
  const start = instantAt(date, time, zone);
  return { start, end: start + durationMin * MINUTE_MS };
}

export interface Clock {
  now: number;
  today: IsoDate;
  zone: string;
}

export function checkTiming(timing: Timing, { now, today, zone }: Clock): void {
  if (timing.date < today) refuse('pastDate', 'date');
  if (daysBetween(today, timing.date) > FURTHEST_AHEAD_DAYS)
    refuse('tooFarAhead', 'date', { max: FURTHEST_AHEAD_DAYS });
  if (spanAt(timing, zone).start <= now) refuse('pastDate', 'time');
}

export const expertSchema = z.object({ id, name: z.string(), specialty: z.enum(SPECIALTIES).nullable() });
export type Expert = z.output<typeof expertSchema>;

export const MEETING_KINDS = ['session', 'class', 'masterclass'] as const;

/** A session or class that someone is due at. */
export const appointmentSchema = z.object({
  id,
  kind: z.enum(MEETING_KINDS),
  title: z.string().describe("A class's title, or the name of the other party to a session."),
  roomId: id,
  start: instant,
  end: instant,
});
export type Appointment = z.output<typeof appointmentSchema>;

/** News that someone else has called off or moved an appointment. The times are its latest. */
export const meetingChangeSchema = appointmentSchema.omit({ roomId: true }).extend({
  change: z.enum(['cancelled', 'moved']),
  title: z.string().nullable().describe('Null for a session with someone whose account is deleted.'),
});
export type MeetingChange = z.output<typeof meetingChangeSchema>;
