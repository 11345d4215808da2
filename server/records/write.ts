import { groupBy } from '@/domain/collections';
import { refuse } from '@/domain/problem';
import type { RecordType, RecordValues } from '@/domain/records/history';
import type { Row } from '@/domain/sync';
import { fromInserted, inBatches } from '../db/batches';
import type { Tx } from '../services';
import { asRecordDb, recordCodec } from './tables';

/** `editedAt` defaults to now. A change worked out from other records passes the stamp that the row already has. */
export type Change = {
  [T in RecordType]: { type: T; id: string; value: RecordValues[T] | null; editedAt?: number };
}[RecordType];

export interface RecordWriter {
  userId: string;
  coachId: string | null;
  /** As it stood when the lock was taken. */
  cursor: number;
  /** Ids must be new or this user's, and appear once in a call. */
  put(changes: readonly Change[]): Promise<Row[]>;
}

async function store({ db }: Tx, userId: string, rows: Row[]): Promise<void> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('ledger')
    .values(rows.map(({ id, type, seq, editedAt }) => ({ id, userId, type, seq, editedAt })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromInserted(['seq', 'editedAt']))
        .whereRef('ledger.userId', '=', 'excluded.userId')
        .whereRef('ledger.type', '=', 'excluded.type'),
    )
    .executeTakeFirstOrThrow();
  // Not a refusal: rows before this one are already written, so the whole transaction has to go.
  if (Number(numInsertedOrUpdatedRows) !== rows.length)
    throw new Error('A record id belongs to another record.');

  for (const [type, ofType] of groupBy(rows, (row) => row.type)) {
    const codec = recordCodec(type);
    const deleted = ofType.filter(({ value }) => !value).map(({ id }) => id);
    const live = ofType.flatMap(({ id, value }) => (value ? [{ ...codec.encode(value), id, userId }] : []));
    if (deleted.length > 0) await asRecordDb(db).deleteFrom(type).where('id', 'in', deleted).execute();
    if (live.length === 0) continue;
    await asRecordDb(db)
      .insertInto(type)
      .values(live as never)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fromInserted(codec.fields)))
      .execute();
  }
}

/**
 * The only way to change a user's records. It holds her lock until the transaction ends, so her cursor counts
 * changes in the order that they commit. To change several users' records, go through them in id order.
 */
export async function withRecords<T>(
  tx: Tx,
  userId: string,
  work: (writer: RecordWriter) => Promise<T>,
): Promise<T> {
  const account = tx.db.updateTable('account').where('id', '=', userId);
  const locked = await account
    .set((eb) => ({ cursor: eb.ref('cursor') }))
    .returning(['cursor', 'coachId'])
    .executeTakeFirst();
  const { coachId, cursor: before } = locked ?? refuse('notFound');
  let cursor = before;

  const result = await work({
    userId,
    coachId,
    cursor,
    async put(changes) {
      const rows = changes.map((change): Row => ({
        ...change,
        editedAt: change.editedAt ?? tx.now,
        seq: ++cursor,
      }));
      for (const batch of inBatches(rows)) await store(tx, userId, batch);
      return rows;
    },
  });

  if (cursor !== before) {
    await account.set({ cursor }).execute();
    tx.publish({ type: 'frame', userId, frame: { type: 'sync', cursor } });
    if (coachId) tx.publish({ type: 'frame', userId: coachId, frame: { type: 'stale', memberId: userId } });
  }
  return result;
}
