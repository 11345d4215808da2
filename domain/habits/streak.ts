import { compareText, dayNumber, daysBetween, type IsoDate } from '../calendar';
import type { HabitLog } from './habit';

/** The days on which one habit's target was met, oldest first, each with the streak that it brought. */
export function streakDays<T extends HabitLog>(logs: readonly T[]): { log: T; streak: number }[] {
  let lastDay = NaN;
  let streak = 0;
  return logs
    .filter(({ count, target }) => count >= target)
    .sort((a, b) => compareText(a.date, b.date))
    .map((log) => {
      const day = dayNumber(log.date);
      streak = day === lastDay + 1 ? streak + 1 : 1;
      lastDay = day;
      return { log, streak };
    });
}

/** Today is still open, so a streak that reached yesterday stands. */
export function currentStreak(logs: readonly HabitLog[], today: IsoDate): number {
  const last = streakDays(logs).at(-1);
  return last && daysBetween(last.log.date, today) <= 1 ? last.streak : 0;
}

export const bestStreak = (logs: readonly HabitLog[]): number =>
  streakDays(logs).reduce((best, { streak }) => Math.max(best, streak), 0);
