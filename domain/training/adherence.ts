import { addDays, type IsoDate } from '../calendar';
import type { History } from '../records/history';
import type { ScheduledPlan } from './schedule';
import { countsAsWorkout } from './workout-log';

export interface Adherence {
  done: number;
  /** Today's workout is not due until the day ends, unless it is already done. */
  due: number;
  total: number;
  /** Null while nothing has been due. */
  percent: number | null;
  /** Workouts outside any plan, done while this one ran. */
  extra: number;
}

/** The member and her coach both read these figures. */
export function adherenceOf(
  { plan, calendar, workouts }: ScheduledPlan,
  logs: History['workoutLog'],
  today: IsoDate,
): Adherence {
  const done = workouts.filter(({ status }) => status === 'done').length;
  const due = workouts.filter(
    ({ status, date }) => status === 'done' || (date !== null && date < today),
  ).length;
  const lastDay = plan.archivedOn
    ? addDays(plan.archivedOn, -1)
    : (calendar.dateOf(plan.weeks * 7 - 1) ?? today);
  const extra = logs.filter(
    (log) => !log.planWorkoutId && log.date >= plan.startDate && log.date <= lastDay && countsAsWorkout(log),
  );
  return {
    done,
    due,
    total: workouts.length,
    percent: due ? Math.round((done / due) * 100) : null,
    extra: extra.length,
  };
}
