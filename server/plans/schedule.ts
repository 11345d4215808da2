import { addDays, localDate, type IsoDate } from '@/domain/calendar';
import type { History } from '@/domain/records/history';
import { MOVABLE_WEEKS_PAST_END } from '@/domain/training/adjustments';
import { schedulePlans, type ScheduledPlan } from '@/domain/training/schedule';
import { readHistory, readProfile, toStored } from '../records/read';
import type { Tx } from '../services';

// A workout may be done, or moved, a little before its plan starts.
const EARLIEST_DAYS_BEFORE = 31;

export interface Schedule {
  today: IsoDate;
  /** Newest first: those that may still be running, and the latest. Their workouts come without `items`. */
  plans: ScheduledPlan[];
  /** Plans that ended long ago. */
  older: History['plan'];
  /** The workouts logged since the earliest of `plans` began. */
  logs: History['workoutLog'];
}

/** Where a member stands in her plans, read without loading years of them. */
export async function readSchedule({ db, now }: Pick<Tx, 'db' | 'now'>, userId: string): Promise<Schedule> {
  const today = localDate(now, (await readProfile(db, userId))?.timeZone ?? 'UTC');
  const { plan: all, planPause } = await readHistory(db, userId, ['plan', 'planPause']);
  const bare = schedulePlans(
    { plan: all, planPause, planWorkout: [], workoutChange: [], workoutLog: [] },
    today,
  );
  const plan = bare
    .filter(({ state, calendar, plan: { weeks } }, index) => {
      const mayBeRunning =
        state !== 'archived' && calendar.daysRunBy(today) <= (weeks + MOVABLE_WEEKS_PAST_END) * 7;
      return index === 0 || mayBeRunning;
    })
    .map((scheduled) => scheduled.plan);
  const earliest = plan.at(-1);
  if (!earliest) return { today, plans: [], older: [], logs: [] };

  const workouts = await db
    .selectFrom('planWorkout')
    .select(['id', 'planId', 'dayIndex', 'title', 'easier'])
    .where(
      'planId',
      'in',
      plan.map(({ id }) => id),
    )
    .execute();
  const logRows = await db
    .selectFrom('workoutLog')
    .select(['id', 'planWorkoutId', 'date', 'startedAt', 'endedAt', 'sets'])
    .where('userId', '=', userId)
    .where('date', '>=', addDays(earliest.startDate, -EARLIEST_DAYS_BEFORE))
    .execute();
  const evidence = {
    plan,
    planPause,
    ...(await readHistory(db, userId, ['workoutChange'])),
    planWorkout: workouts.map((workout) => ({ ...workout, easier: Boolean(workout.easier), items: [] })),
    workoutLog: logRows.map((row) => toStored('workoutLog', row)),
  };
  const older = all.filter((candidate) => !plan.includes(candidate));
  return { today, plans: schedulePlans(evidence, today), older, logs: evidence.workoutLog };
}
