import { compareText, dayNumber, daysBetween, type IsoDate } from '../calendar';
import { groupBy, oncePerList } from '../collections';
import type { WithId } from '../records/definition';
import type { HabitLog } from './habit';

export interface StreakDay<T extends HabitLog = HabitLog> {
  log: T;
  streak: number;
}

/** The days on which one habit's target was met, oldest first, each with the streak that it brought. */
function streakDays<T extends HabitLog>(logs: readonly T[]): StreakDay<T>[] {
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

/** Each habit's `streakDays`, by its id. */
export const streaksByHabit = oncePerList(
  (logs: readonly WithId<HabitLog>[]): ReadonlyMap<string | null, readonly StreakDay<WithId<HabitLog>>[]> =>
    new Map([...groupBy(logs, ({ habitId }) => habitId)].map(([id, own]) => [id, streakDays(own)])),
);

/** `last` is the latest day that met the target. Today is still open, so a streak that reached yesterday stands. */
export const standingStreak = (last: StreakDay | undefined, today: IsoDate): number =>
  last && daysBetween(last.log.date, today) <= 1 ? last.streak : 0;

export const currentStreak = (logs: readonly HabitLog[], today: IsoDate): number =>
  standingStreak(streakDays(logs).at(-1), today);

export const bestStreak = (logs: readonly HabitLog[]): number =>
  streakDays(logs).reduce((best, { streak }) => Math.max(best, streak), 0);
