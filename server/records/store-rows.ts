import type { Insertable } from 'kysely';
import { fromKeys, groupBy, sum } from '@/domain/collections';
import { RECORD_TYPES } from '@/domain/records/registry';
import type { Row } from '@/domain/sync';
import { fromInserted } from '../db/batches';
import { compiled } from '../db/compiled';
import type { Db, Tables } from '../db/schema';
import { asRecordDb, recordCodec } from './tables';

// Even a tombstone has its ids, its stamp and its place in the indexes.
const ROW_BYTES = 150;
const bytesOf = ({ value }: Row): number => ROW_BYTES + Buffer.byteLength(JSON.stringify(value));

const sizesOf = compiled((db, ids: string[]) =>
  db.selectFrom('ledger').select('bytes').where('id', 'in', ids),
);

const saveEntries = compiled((db, entries: Insertable<Tables['ledger']>[]) =>
  db
    .insertInto('ledger')
    .values(entries)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromInserted(['seq', 'editedAt', 'bytes']))
        .whereRef('ledger.userId', '=', 'excluded.userId')
        .whereRef('ledger.type', '=', 'excluded.type'),
    ),
);

const SAVE_LIVE = fromKeys(RECORD_TYPES, (type) =>
  compiled((db, live: object[]) =>
    asRecordDb(db)
      .insertInto(type)
      .values(live as never)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fromInserted(recordCodec(type).fields))),
  ),
);

/** Gives the number of bytes by which her records have grown. Only `withRecords` may call it. */
export async function storeRows(db: Db, userId: string, rows: Row[]): Promise<number> {
  const entries = rows.map((row) => {
    const { id, type, seq, editedAt } = row;
    return { id, userId, type, seq, editedAt, bytes: bytesOf(row) };
  });
  const ids = rows.map(({ id }) => id);
  const { rows: replaced } = await sizesOf(db, ids);
  const { numAffectedRows } = await saveEntries(db, entries);
  // Not a refusal: rows before this one are already written, so the whole transaction has to go.
  if (Number(numAffectedRows) !== rows.length) throw new Error('A record id belongs to another record.');

  for (const [type, ofType] of groupBy(rows, (row) => row.type)) {
    const codec = recordCodec(type);
    const deleted = ofType.filter(({ value }) => !value).map(({ id }) => id);
    const live = ofType.flatMap(({ id, value }) => (value ? [{ ...codec.encode(value), id, userId }] : []));
    if (deleted.length > 0) await asRecordDb(db).deleteFrom(type).where('id', 'in', deleted).execute();
    if (live.length > 0) await SAVE_LIVE[type](db, live);
  }
  return sum(entries.map(({ bytes }) => bytes)) - sum(replaced.map(({ bytes }) => bytes));
}
