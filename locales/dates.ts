import { DateTime, Info } from 'luxon';
import type { IsoDate } from '@/domain/calendar';

const PATTERNS = {
  full: 'd MMMM yyyy',
  long: 'cccc d MMMM',
  medium: 'ccc d LLL',
  short: 'd LLL',
  withYear: 'd LLL yyyy',
  month: 'LLL yyyy',
  fullMonth: 'LLLL yyyy',
  weekday: 'cccc',
  shortWeekday: 'ccc',
  day: 'd',
};

export function formatDate(date: IsoDate, style: keyof typeof PATTERNS): string {
  return DateTime.fromISO(date, { zone: 'utc' }).toFormat(PATTERNS[style]);
}

/** 1 is Monday. */
export function weekdayName(weekday: number, length: 'long' | 'short'): string {
  return Info.weekdays(length)[weekday - 1] ?? '';
}
