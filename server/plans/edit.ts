import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { todayFor } from '@/domain/people/profile';
import { byId } from '@/domain/collections';
import { refuse } from '@/domain/problem';
import type { Stored } from '@/domain/records/history';
import { checkOutline } from '@/domain/training/building/check';
import { keepLocked, lockedDays, type PlanEdit } from '@/domain/training/building/live';
import { SCHEDULE_EVIDENCE, schedulePlans, type ScheduledPlan } from '@/domain/training/schedule';
import { readExerciseKinds } from '../catalogue/queries';
import { deriveAfter } from '../records/derive';
import { readHistory, readProfile } from '../records/read';
import type { Change, RecordWriter } from '../records/write';
import type { Tx } from '../services';

/**
 * A workout keeps the id that it names, or else the id of the one that it replaces on that day, so a retry
 * changes nothing. Only this plan's own ids are ever reused.
 */
function workoutChanges(
  planId: string,
  saved: Stored<'planWorkout'>[],
  wanted: PlanEdit['workouts'],
): Change[] {
  const unclaimed = byId(saved);
  const claim = (id = ''): Stored<'planWorkout'> | undefined => {
    const workout = unclaimed.get(id);
    unclaimed.delete(id);
    return workout;
  };
  const named = wanted.map(({ id }) => claim(id));
  const idOnDay = new Map(saved.map(({ dayIndex, id }) => [dayIndex, id]));

  const written = wanted.flatMap(({ dayIndex, title, items, easier }, index): Change[] => {
    const before = named[index] ?? claim(idOnDay.get(dayIndex));
    const id = before?.id ?? randomUUID();
    const value = { planId, dayIndex, title, items, easier };
    return isDeepStrictEqual(before, { ...value, id }) ? [] : [{ type: 'planWorkout', id, value }];
  });
  return [
    ...written,
    ...[...unclaimed.keys()].map((id): Change => ({ type: 'planWorkout', id, value: null })),
  ];
}

const daysOf = (workouts: { dayIndex: number }[]): number[] =>
  workouts.map(({ dayIndex }) => dayIndex).sort((a, b) => a - b);

/** Whatever she has done so far stays judged on the days that she was given. */
function earlierDaysOf(
  { plan, state, workouts }: ScheduledPlan,
  wanted: PlanEdit['workouts'],
  now: number,
): Stored<'plan'>['earlierDays'] {
  const days = daysOf(workouts.map(({ workout }) => workout));
  const started = workouts.flatMap(({ log }) => (log ? Date.parse(log.startedAt) : []));
  const isUntouched = state === 'upcoming' && started.length === 0;
  if (isUntouched || isDeepStrictEqual(days, daysOf(wanted))) return plan.earlierDays;
  return [...plan.earlierDays, { until: new Date(Math.max(now, ...started)).toISOString(), days }];
}

/** Writes only what differs, so her devices fetch only that. */
export async function editPlan(tx: Tx, records: RecordWriter, planId: string, edit: PlanEdit): Promise<void> {
  const today = todayFor(await readProfile(tx.db, records.userId), tx.now);
  const evidence = await readHistory(tx.db, records.userId, SCHEDULE_EVIDENCE);
  const scheduled =
    schedulePlans(evidence, today).find(({ plan }) => plan.id === planId) ?? refuse('notFound');
  if (scheduled.state === 'archived') refuse('readOnly');

  const saved = scheduled.workouts.map(({ workout }) => workout);
  const { title, description, weeks } = edit;
  const workouts = keepLocked(saved, edit.workouts, lockedDays(scheduled, today));
  if (workouts.length === 0) refuse('tooFew', 'workouts', { min: 1 });
  checkOutline({ weeks, workouts }, await readExerciseKinds(tx.db));

  const { id, ...before } = scheduled.plan;
  const value = {
    ...before,
    title,
    description,
    weeks,
    earlierDays: earlierDaysOf(scheduled, workouts, tx.now),
  };
  await records.put([
    ...(isDeepStrictEqual(before, value) ? [] : [{ type: 'plan', id, value } as const]),
    ...workoutChanges(planId, saved, workouts),
  ]);
  await deriveAfter(tx, records.userId, ['planWorkout']);
}
