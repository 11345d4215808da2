import { DateTime } from 'luxon';
import { remembered } from './collections';

/** A local calendar date, `YYYY-MM-DD`. Dates compare correctly as text. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970. Date arithmetic runs on these, so no clock change can affect it. */
export const dayNumber = remembered((date: IsoDate): number => Date.parse(date) / DAY_MS);

export const dateOfDay = remembered((day: number): IsoDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfDay(dayNumber(date) + days);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** The date on the wall calendar in `zone` at that moment. */
export function localDate(epochMs: number, zone: string): IsoDate {
  return DateTime.fromMillis(epochMs, { zone }).toISODate() ?? '';
}

/** `HH:mm` on the wall clock in `zone` at that moment. */
export function localTime(epochMs: number, zone: string): string {
  return DateTime.fromMillis(epochMs, { zone }).toFormat('HH:mm', { numberingSystem: 'latn' });
}

export function instantAt(date: IsoDate, time: string, zone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();
}

export const startOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, 7)}-01`;

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  // Day 0 was a Thursday.
  return (((dayNumber(date) % 7) + 10) % 7) + 1;
}

export function startOfWeek(date: IsoDate, weekStart: number): IsoDate {
  return addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
