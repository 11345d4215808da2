import { measurementsOf } from '../body/measurement';
import { addDays, type IsoDate } from '../calendar';
import type { History } from '../records/history';
import type { PersonalRecord } from '../training/personal-records';
import { countsAsWorkout } from '../training/workout-log';

const LOOK_BACK_DAYS = 28;
const SMALLEST_WAIST_CHANGE_CM = 0.5;

export interface Improvements {
  waistDownCm: number;
  records: number;
  workouts: number;
}

/** What got better in the last four weeks, apart from the scale. Each is 0 where nothing did. */
export function improvementsOf(
  history: Pick<History, 'measurement' | 'workoutLog'>,
  records: readonly PersonalRecord[],
  today: IsoDate,
): Improvements {
  const since = addDays(today, -LOOK_BACK_DAYS);
  const waists = measurementsOf(history.measurement, 'waist');
  const before = waists.findLast(({ date }) => date <= since) ?? waists[0];
  const down = (before?.valueMetric ?? 0) - (waists.at(-1)?.valueMetric ?? 0);
  return {
    waistDownCm: down >= SMALLEST_WAIST_CHANGE_CM ? down : 0,
    records: records.filter(({ log }) => log.date > since).length,
    workouts: history.workoutLog.filter((log) => log.date > since && countsAsWorkout(log)).length,
  };
}
