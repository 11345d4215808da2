import { MAX_RECORDS_MB } from '@/domain/allowances';
import { groupBy, sum } from '@/domain/collections';
import { MEGABYTE } from '@/domain/media';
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
  /** Refuses once her records fill her allowance. Call it before adding to them on her behalf. */
  requireRoom(): void;
}

// Even a tombstone has its ids, its stamp and its place in the indexes.
const ROW_BYTES = 150;
const bytesOf = ({ value }: Row): number => ROW_BYTES + Buffer.byteLength(JSON.stringify(value));

/** Gives the number of bytes by which her records have grown. */
async function store({ db }: Tx, userId: string, rows: Row[]): Promise<number> {
  const entries = rows.map((row) => {
    const { id, type, seq, editedAt } = row;
    return { id, userId, type, seq, editedAt, bytes: bytesOf(row) };
  });
  const ids = rows.map(({ id }) => id);
  const replaced = await db.selectFrom('ledger').select('bytes').where('id', 'in', ids).execute();
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('ledger')
    .values(entries)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromInserted(['seq', 'editedAt', 'bytes']))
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
  return sum(entries.map(({ bytes }) => bytes)) - sum(replaced.map(({ bytes }) => bytes));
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
    .returning(['cursor', 'coachId', 'recordBytes'])
    .executeTakeFirst();
  const { coachId, cursor: before, recordBytes: held } = locked ?? refuse('notFound');
  let [cursor, recordBytes] = [before, held];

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
      for (const batch of inBatches(rows)) recordBytes += await store(tx, userId, batch);
      return rows;
    },
    requireRoom() {
      if (recordBytes >= MAX_RECORDS_MB * MEGABYTE) refuse('recordsFull', undefined, { max: MAX_RECORDS_MB });
    },
  });

  if (cursor !== before) {
    await account.set({ cursor, recordBytes }).execute();
    tx.publish({ type: 'frame', userId, frame: { type: 'sync', cursor } });
    if (coachId) tx.publish({ type: 'frame', userId: coachId, frame: { type: 'stale', memberId: userId } });
  }
  return result;
}
