import { measuredAlike } from '@/domain/imports/own-exercise';
import { refuse } from '@/domain/problem';
import type { WorkoutLog } from '@/domain/training/workout-log';
import type { Db } from '../db/schema';
import { readAll, toStored } from '../records/read';
import { withRecords, type RecordWriter } from '../records/write';
import type { Services, Tx } from '../services';
import { followUp } from './follow-up';

const LOGS_AT_A_TIME = 40;
const MENTIONS = ['sets', 'notes', 'painIn', 'prescribed'] as const;

/** A member's own text could quote the id, but never unescaped between quotation marks. */
function logsWith(db: Db, userId: string, exerciseId: string) {
  return db
    .selectFrom('workoutLog')
    .where('workoutLog.userId', '=', userId)
    .where((eb) =>
      eb.or(
        MENTIONS.map((column) =>
          eb(column, 'like', column === 'painIn' ? `%${exerciseId}%` : `%"exerciseId":"${exerciseId}"%`),
        ),
      ),
    );
}

function swapped(log: WorkoutLog, fromId: string, toId: string): WorkoutLog {
  const swap = <T extends { exerciseId: string }>(part: T): T =>
    part.exerciseId === fromId ? { ...part, exerciseId: toId } : part;
  return {
    ...log,
    sets: log.sets.map(swap),
    notes: log.notes.map(swap),
    prescribed: log.prescribed.map(swap),
    painIn: [...new Set(log.painIn.map((id) => (id === fromId ? toId : id)))],
  };
}

/** Gives false once no log is left. */
async function moveSome({ db }: Tx, records: RecordWriter, fromId: string, toId: string): Promise<boolean> {
  const found = await logsWith(db, records.userId, fromId)
    .innerJoin('ledger', 'ledger.id', 'workoutLog.id')
    .selectAll('workoutLog')
    .select(['seq', 'editedAt'])
    .limit(LOGS_AT_A_TIME)
    .execute();
  for (const held of found) {
    const { id, ...log } = toStored('workoutLog', held);
    // The stamp stays, so that this never beats an edit that is still on its way from a device.
    const [row] = await records.put([
      { type: 'workoutLog', id, value: swapped(log, fromId, toId), editedAt: held.editedAt },
    ]);
    // Nor does it count as her own edit.
    for (const table of ['importKey', 'importChange'] as const)
      await db
        .updateTable(table)
        .set({ seq: row?.seq })
        .where('recordId', '=', id)
        .where('seq', '=', held.seq)
        .execute();
  }
  return found.length > 0;
}

/** Moves every set of her own exercise to one of the library's. Safe to repeat. */
export async function mergeExercise(
  { db, transact }: Services,
  userId: string,
  ownId: string,
  toId: string,
): Promise<void> {
  const { id, ...own } =
    (await readAll(db, userId, 'ownExercise')).find(({ id }) => id === ownId) ?? refuse('notFound');
  const target = await db.selectFrom('exercise').select('kind').where('id', '=', toId).executeTakeFirst();
  if (!target) refuse('unknownExercise', 'exerciseId');
  if (!measuredAlike(own.kind, target.kind)) refuse('measuredDifferently', 'exerciseId');

  const step = (tx: Tx): Promise<boolean> =>
    withRecords(tx, userId, async (records) => {
      if (await moveSome(tx, records, id, toId)) return true;
      await records.put([{ type: 'ownExercise', id, value: { ...own, mergedInto: toId } }]);
      await followUp(tx, userId, 'workoutLog');
      return false;
    });
  while (await transact(step));
}

/** A merged one stays, since it tells later imports where its sets belong. */
export async function dropUnusedExercises({ db, transact }: Services, userId: string): Promise<void> {
  for (const { id, mergedInto } of await readAll(db, userId, 'ownExercise')) {
    if (mergedInto) continue;
    await transact((tx) =>
      withRecords(tx, userId, async (records) => {
        const used = await logsWith(tx.db, userId, id).select('id').limit(1).executeTakeFirst();
        if (!used) await records.put([{ type: 'ownExercise', id, value: null }]);
      }),
    );
  }
}
