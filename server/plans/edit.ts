import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { localDate } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { refuse } from '@/domain/problem';
import type { Stored } from '@/domain/records/history';
import { checkOutline } from '@/domain/training/building/check';
import { keepLocked, lockedDays, type PlanEdit } from '@/domain/training/building/live';
import { SCHEDULE_EVIDENCE, schedulePlans } from '@/domain/training/schedule';
import { readExerciseKinds } from '../catalogue/queries';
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

/** Writes only what differs, so her devices fetch only that. */
export async function editPlan(tx: Tx, records: RecordWriter, planId: string, edit: PlanEdit): Promise<void> {
  const today = localDate(tx.now, (await readProfile(tx.db, records.userId))?.timeZone ?? 'UTC');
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
  const value = { ...before, title, description, weeks };
  await records.put([
    ...(isDeepStrictEqual(before, value) ? [] : [{ type: 'plan', id, value } as const]),
    ...workoutChanges(planId, saved, workouts),
  ]);
}
