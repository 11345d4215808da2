import type { IsoDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { todayFor } from '@/domain/people/profile';
import type { History, RecordType, Stored } from '@/domain/records/history';
import { schedulePlans, type ScheduledPlan } from '@/domain/training/schedule';
import type { Db } from '../db/schema';
import { readProfile, toStored } from '../records/read';
import type { Tx } from '../services';

export interface Schedule {
  today: IsoDate;
  /** Newest first: those that may still be running, and the latest. Their workouts come without `items`. */
  plans: ScheduledPlan[];
  /** The other plans, which are over. */
  older: History['plan'];
}

export interface MemberDay {
  id: string;
  today: IsoDate;
}

/** Decodes rows, and gives the function that finds one member's. */
export function byOwner<T extends RecordType>(
  type: T,
  rows: { id: string; userId: string }[],
): (userId: string) => Stored<T>[] {
  const owned = groupBy(rows, ({ userId }) => userId);
  return (userId) => owned.get(userId)?.map((row) => toStored(type, row)) ?? [];
}

/** For each plan in which a workout was moved, the latest day that one was moved to. */
async function readLatestMoves(db: Db, userIds: string[]): Promise<Map<string, number | null>> {
  const moves = await db
    .selectFrom('workoutChange as change')
    .innerJoin('planWorkout', 'planWorkout.id', 'change.planWorkoutId')
    .select((eb) => ['planId', eb.fn.max('movedToDay').as('day')])
    .where('change.userId', 'in', userIds)
    .where('movedToDay', 'is not', null)
    .groupBy('planId')
    .execute();
  return new Map(moves.map(({ planId, day }) => [planId, day]));
}

function stillOfInterest(
  held: Pick<History, 'plan' | 'planPause'>,
  latestMoves: Map<string, number | null>,
  today: IsoDate,
): History['plan'] {
  return schedulePlans({ ...held, planWorkout: [], workoutChange: [], workoutLog: [] }, today)
    .filter(({ state, calendar, plan: { id, weeks } }, index) => {
      const lastDay = Math.max(weeks * 7 - 1, latestMoves.get(id) ?? 0);
      return index === 0 || (state !== 'archived' && calendar.daysRunBy(today) <= lastDay);
    })
    .map((scheduled) => scheduled.plan);
}

/** Where members stand in their plans, in a few queries and without loading years of them. */
export async function readSchedules<Member extends MemberDay>(
  db: Db,
  members: readonly Member[],
): Promise<(Member & Schedule)[]> {
  const ids = members.map(({ id }) => id);
  const plansOf = byOwner(
    'plan',
    await db.selectFrom('plan').selectAll().where('userId', 'in', ids).execute(),
  );
  const pausesOf = byOwner(
    'planPause',
    await db.selectFrom('planPause').selectAll().where('userId', 'in', ids).execute(),
  );
  const latestMoves = await readLatestMoves(db, ids);
  const sorted = members.map((member) => {
    const [all, planPause] = [plansOf(member.id), pausesOf(member.id)];
    const plan = stillOfInterest({ plan: all, planPause }, latestMoves, member.today);
    return { member, plan, planPause, older: all.filter((each) => !plan.includes(each)) };
  });
  const planIds = sorted.flatMap(({ plan }) => plan.map(({ id }) => id));
  if (planIds.length === 0) return members.map((member) => ({ ...member, plans: [], older: [] }));

  const inPlans = db.selectFrom('planWorkout').where('planId', 'in', planIds);
  const workouts = await inPlans.select(['id', 'userId', 'planId', 'dayIndex', 'title', 'easier']).execute();
  const changes = inPlans
    .innerJoin('workoutChange as change', 'change.planWorkoutId', 'planWorkout.id')
    .selectAll('change');
  const logs = inPlans
    .innerJoin('workoutLog as log', 'log.planWorkoutId', 'planWorkout.id')
    .select(['log.id', 'log.userId', 'planWorkoutId', 'date', 'startedAt', 'endedAt', 'sets']);
  const workoutsOf = groupBy(workouts, ({ userId }) => userId);
  const changesOf = byOwner('workoutChange', await changes.execute());
  const logsOf = byOwner('workoutLog', await logs.execute());

  return sorted.map(({ member, plan, planPause, older }) => {
    const evidence = {
      plan,
      planPause,
      planWorkout: (workoutsOf.get(member.id) ?? []).map(({ id, planId, dayIndex, title, easier }) => ({
        id,
        planId,
        dayIndex,
        title,
        easier: Boolean(easier),
        items: [],
      })),
      workoutChange: changesOf(member.id),
      workoutLog: logsOf(member.id),
    };
    return { ...member, older, plans: schedulePlans(evidence, member.today) };
  });
}

export async function readSchedule({ db, now }: Pick<Tx, 'db' | 'now'>, id: string): Promise<Schedule> {
  const today = todayFor(await readProfile(db, id), now);
  const [schedule = { today, plans: [], older: [] }] = await readSchedules(db, [{ id, today }]);
  return schedule;
}
