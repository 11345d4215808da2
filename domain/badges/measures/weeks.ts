import { dayNumber, type IsoDate } from '../../calendar';

export const BADGE_WEEK_START = 1;

/** Badge weeks run from Monday whatever her setting, so that changing it takes nothing away. Day 0 was a Thursday. */
export const weekNumber = (date: IsoDate): number => Math.floor((dayNumber(date) + 3) / 7);

/** The nth log of each week that has so many. The logs come oldest first. */
export function nthOfEachWeek<T extends { date: IsoDate }>(logs: readonly T[], nth: number): T[] {
  const counts = new Map<number, number>();
  return logs.filter(({ date }) => {
    const week = weekNumber(date);
    const count = (counts.get(week) ?? 0) + 1;
    counts.set(week, count);
    return count === nth;
  });
}
