import { addDays } from '@/domain/calendar';
import { isCoveredBy, type Rival } from '@/domain/imports/overlap';
import type { Row } from '@/domain/sync';
import type { WorkoutLog } from '@/domain/training/workout-log';
import { compiled } from '../db/compiled';
import type { Db } from '../db/schema';
import type { RecordWriter } from '../records/write';
import { followRecord } from './keys';

export interface HeldWorkout extends Rival {
  id: string;
  date: string;
}

const workoutsOn = compiled((db, userId: string, days: string[]) =>
  db
    .selectFrom('workoutLog')
    .innerJoin('ledger', 'ledger.id', 'workoutLog.id')
    .leftJoin('importKey', (join) =>
      join.onRef('importKey.recordId', '=', 'ledger.id').onRef('importKey.seq', '=', 'ledger.seq'),
    )
    .select(['workoutLog.id', 'date', 'startedAt', 'endedAt', 'origin'])
    .select((eb) => eb('sets', '<>', '[]').as('hasSets'))
    .where('workoutLog.userId', '=', userId)
    .where('date', 'in', days),
);

/**
 * Her workouts on or beside these dates. One that she has edited counts as her own, wherever it came from,
 * so that no import ever takes her work away.
 */
export async function workoutsNear(db: Db, userId: string, dates: readonly string[]): Promise<HeldWorkout[]> {
  if (dates.length === 0) return [];
  const days = new Set(dates.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]));
  const { rows } = await workoutsOn(db, userId, [...days]);
  return rows.map((row) => ({ ...row, hasSets: Boolean(row.hasSets) }));
}

/** Removes imported workouts that another has made redundant. */
export async function displace(db: Db, records: RecordWriter, ids: readonly string[]): Promise<Row[]> {
  const rows = await records.put(ids.map((id) => ({ type: 'workoutLog', id, value: null })));
  for (const row of rows) await followRecord(db, row, { displaced: 1 });
  return rows;
}

/** The overlap rule for when the import came first, and her own workouts arrive by sync. */
export async function displaceImports(
  db: Db,
  records: RecordWriter,
  logs: readonly WorkoutLog[],
): Promise<void> {
  const manual = logs.filter(({ source }) => source === 'app');
  const near = await workoutsNear(
    db,
    records.userId,
    manual.map(({ date }) => date),
  );
  const covered = near.filter((held) => held.origin !== null && manual.some((log) => isCoveredBy(held, log)));
  await displace(
    db,
    records,
    covered.map(({ id }) => id),
  );
}
