import { DateTime, Info } from 'luxon';
import type { IsoDate } from '@/domain/calendar';
import { remembered } from '@/domain/collections';

const PATTERNS = {
  full: 'd MMMM yyyy',
  long: 'cccc d MMMM',
  longWithYear: 'cccc d MMMM yyyy',
  medium: 'ccc d LLL',
  short: 'd LLL',
  withYear: 'd LLL yyyy',
  month: 'LLL yyyy',
  fullMonth: 'LLLL yyyy',
  weekday: 'cccc',
  shortWeekday: 'ccc',
  day: 'd',
};

type Style = keyof typeof PATTERNS;

const formatterOf = remembered((style: Style) =>
  remembered((date: IsoDate) => DateTime.fromISO(date, { zone: 'utc' }).toFormat(PATTERNS[style])),
);

export const formatDate = (date: IsoDate, style: Style): string => formatterOf(style)(date);

/** 1 is Monday. */
export function weekdayName(weekday: number, length: 'long' | 'short'): string {
  return Info.weekdays(length)[weekday - 1] ?? '';
}
