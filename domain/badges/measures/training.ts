import { daysBetween } from '../../calendar';
import { oncePerList } from '../../collections';
import type { History } from '../../records/history';
import { volumeKg } from '../../training/overview';
import type { RecordKind } from '../../training/personal-records';
import { countsAsWorkout, oldestFirst, workoutMinutes } from '../../training/workout-log';
import { reader, tally, type Reader } from './course';
import { nthOfEachWeek, weekNumber } from './weeks';

const WORKOUTS_IN_ACTIVE_WEEK = 2;
const BREAK_DAYS = 14;
// Past this, it is more often a timer left running.
const MOST_MINUTES_COUNTED = 6 * 60;

/** Those that count, oldest first. */
export const workoutsOf = oncePerList((logs: History['workoutLog']): History['workoutLog'] =>
  oldestFirst(logs.filter(countsAsWorkout)),
);

export const workouts = reader(['workoutLog'], ({ workoutLog }) => tally(workoutsOf(workoutLog)));

export const activeWeeks = reader(['workoutLog'], ({ workoutLog }) =>
  tally(nthOfEachWeek(workoutsOf(workoutLog), WORKOUTS_IN_ACTIVE_WEEK)),
);

export const weekStreak = reader(['workoutLog', 'today'], ({ workoutLog, today }) => {
  const streaks = new Map<number, number>();
  const steps = nthOfEachWeek(workoutsOf(workoutLog), 1).map((log) => {
    const week = weekNumber(log.date);
    const value = (streaks.get(week - 1) ?? 0) + 1;
    streaks.set(week, value);
    return { value, log };
  });
  // This week is still open, so a streak that reached last week stands.
  const thisWeek = weekNumber(today);
  return { steps, now: streaks.get(thisWeek) ?? streaks.get(thisWeek - 1) ?? 0 };
});

export const recordsOf = (wanted: RecordKind): Reader =>
  reader(['book'], ({ book }) =>
    tally(book.records.filter(({ kind }) => kind === wanted).map(({ log }) => log)),
  );

export const liftedKg = reader(['workoutLog', 'exercises'], ({ workoutLog, exercises }) =>
  tally(workoutsOf(workoutLog), (log) => volumeKg(log, exercises)),
);

export const minutesMoved = reader(['workoutLog'], ({ workoutLog }) =>
  tally(workoutsOf(workoutLog), (log) => Math.min(workoutMinutes(log), MOST_MINUTES_COUNTED)),
);

export const comebacks = reader(['workoutLog'], ({ workoutLog }) =>
  tally(
    workoutsOf(workoutLog).filter(
      ({ date }, index, all) => daysBetween(all[index - 1]?.date ?? date, date) > BREAK_DAYS,
    ),
  ),
);
