import { MAX_RECORDS_MB } from '@/domain/allowances';
import { MEGABYTE } from '@/domain/media';
import { refuse } from '@/domain/problem';
import type { RecordType, RecordValues } from '@/domain/records/history';
import type { Row } from '@/domain/sync';
import { inBatches } from '../db/batches';
import { compiled, compiledFirst } from '../db/compiled';
import type { Tx } from '../services';
import { storeRows } from './store-rows';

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

const lockAccount = compiledFirst((db, id: string) =>
  db
    .updateTable('account')
    .set((eb) => ({ cursor: eb.ref('cursor') }))
    .where('id', '=', id)
    .returning(['cursor', 'coachId', 'recordBytes']),
);

const saveCounters = compiled((db, id: string, counters: { cursor: number; recordBytes: number }) =>
  db.updateTable('account').set(counters).where('id', '=', id),
);

/**
 * The only way to change a user's records. It holds her lock until the transaction ends, so her cursor counts
 * changes in the order that they commit. To change several users' records, go through them in id order.
 */
export async function withRecords<T>(
  tx: Tx,
  userId: string,
  work: (writer: RecordWriter) => Promise<T>,
): Promise<T> {
  const locked = await lockAccount(tx.db, userId);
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
      for (const batch of inBatches(rows)) recordBytes += await storeRows(tx.db, userId, batch);
      return rows;
    },
    requireRoom() {
      if (recordBytes >= MAX_RECORDS_MB * MEGABYTE) refuse('recordsFull', undefined, { max: MAX_RECORDS_MB });
    },
  });

  if (cursor !== before) {
    await saveCounters(tx.db, userId, { cursor, recordBytes });
    tx.publish({ type: 'frame', userId, frame: { type: 'sync', cursor } });
    if (coachId) tx.publish({ type: 'frame', userId: coachId, frame: { type: 'stale', memberId: userId } });
  }
  return result;
}
