import { z } from 'zod';
import { addDays, HOUR_MS, localDate, localTime, MINUTE_MS, weekdayOf } from '../calendar';
import { id, instant, whole } from '../fields';
import { expertSchema, joinOpensAt, spanAt, timingSchema, type Span } from './meeting';

export const NO_SHOW_MS = 15 * MINUTE_MS;
export const NOTICE_HOURS = 24;
const MOST_REPEATS = 26;
export const MOST_SLOTS_AHEAD = 1000;
export const MOST_BOOKINGS_AHEAD = 10;

export const SESSION_STATUSES = ['booked', 'live', 'completed', 'cancelled', 'noShow'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const slotInputSchema = timingSchema.extend({ weeks: whole(1, MOST_REPEATS).default(1) });
export type SlotInput = z.output<typeof slotInputSchema>;

/** A weekly slot keeps its time on the wall clock when the clocks change. */
export function weeklySpans({ weeks, ...timing }: SlotInput, zone: string): Span[] {
  return Array.from({ length: weeks }, (_, week) =>
    spanAt({ ...timing, date: addDays(timing.date, 7 * week) }, zone),
  );
}

/** Those of `others` that fall in later weeks than `slot`, on its weekday, at its time and for as long. */
export function laterRepeats<Other extends Span>(slot: Span, others: Other[], zone: string): Other[] {
  const placeInWeek = ({ start, end }: Span): string =>
    `${weekdayOf(localDate(start, zone))} ${localTime(start, zone)} ${end - start}`;
  const wanted = placeInWeek(slot);
  return others.filter((other) => other.start > slot.start && placeInWeek(other) === wanted);
}

export const slotSchema = z.object({
  id,
  coachId: id,
  start: instant,
  end: instant,
  booked: z.boolean(),
  blocked: z.boolean().describe('Its session was cancelled late, and the coach has not reopened it.'),
});
export type Slot = z.output<typeof slotSchema>;

export const sessionSchema = z.object({
  id,
  slotId: id.nullable().describe('Null once a cancellation has freed the slot.'),
  memberId: id,
  memberName: z.string(),
  expert: expertSchema,
  start: instant,
  end: instant,
  status: z.enum(SESSION_STATUSES),
  roomId: id,
});
export type Session = z.output<typeof sessionSchema>;

type Timed = Span & { status: SessionStatus };

export const isAhead = (status: SessionStatus): boolean => status === 'booked' || status === 'live';

/** The moves that time alone makes. A job saves them, but nothing waits for it. */
export function statusAt({ status, start, end }: Timed, now: number): SessionStatus {
  if (status === 'booked' && now >= start + NO_SHOW_MS) return 'noShow';
  return status === 'live' && now >= end ? 'completed' : status;
}

export function sessionDoor(session: Timed, now: number): 'open' | 'roomNotOpen' | 'roomClosed' {
  if (!isAhead(statusAt(session, now))) return 'roomClosed';
  return now < joinOpensAt(session) ? 'roomNotOpen' : 'open';
}

export const cancellingFreesSlot = ({ start }: Span, now: number): boolean =>
  start - now > NOTICE_HOURS * HOUR_MS;
