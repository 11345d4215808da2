import { FILE_FORMATS } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import type { RecordValue } from '@/domain/records/history';
import { announce } from '../events/announce';
import { withRecords, type Change, type RecordWriter } from '../records/write';
import type { Services, Tx } from '../services';
import { followUp } from './follow-up';
import { followRecord } from './keys';
import { dropUnusedExercises } from './own-exercises';

const CHANGES_AT_A_TIME = 200;

/** Gives false once nothing is left. */
async function undoSome({ db }: Tx, records: RecordWriter, fileImportId: string): Promise<boolean> {
  const changes = await db
    .selectFrom('importChange')
    .innerJoin('ledger', 'ledger.id', 'importChange.recordId')
    .leftJoin('importKey', 'importKey.recordId', 'importChange.recordId')
    .selectAll('importChange')
    .select(['ledger.type', 'ledger.seq as latestSeq', 'importKey.seq as importedSeq'])
    .where('fileImportId', '=', fileImportId)
    .limit(CHANGES_AT_A_TIME)
    .execute();
  if (changes.length === 0) return false;
  const ids = changes.map(({ recordId }) => recordId);

  const added = changes.filter(({ valueBefore }) => valueBefore === null);
  await records.put(added.map(({ type, recordId }) => ({ type, id: recordId, value: null })));
  const freed = added.map(({ recordId }) => recordId);
  if (freed.length > 0) await db.deleteFrom('importKey').where('recordId', 'in', freed).execute();

  for (const { type, recordId: id, seq, latestSeq, importedSeq, valueBefore, digestBefore } of changes) {
    // What has been changed again since, by her or by a later import, stays as it is.
    if (valueBefore === null || seq !== latestSeq || importedSeq === null) continue;
    const [row] = await records.put([{ type, id, value: JSON.parse(valueBefore) as RecordValue } as Change]);
    if (row) await followRecord(db, row, { displaced: 0, ...(digestBefore && { digest: digestBefore }) });
  }
  await db
    .deleteFrom('importChange')
    .where('fileImportId', '=', fileImportId)
    .where('recordId', 'in', ids)
    .execute();
  return true;
}

/** Removes what a file added and frees its keys, and puts back what it changed or displaced. Safe to repeat. */
export async function undoImport(services: Services, userId: string, fileImportId: string): Promise<void> {
  const { db, transact } = services;
  const { format } =
    (await db
      .selectFrom('fileImport')
      .select('format')
      .where('id', '=', fileImportId)
      .where('userId', '=', userId)
      .executeTakeFirst()) ?? refuse('notFound');

  const step = (tx: Tx): Promise<boolean> =>
    withRecords(tx, userId, async (records) => {
      if (await undoSome(tx, records, fileImportId)) return true;
      await tx.db.deleteFrom('fileImport').where('id', '=', fileImportId).execute();
      await followUp(tx, userId, FILE_FORMATS[format]);
      announce(tx, 'me/file-imports', [userId]);
      return false;
    });
  while (await transact(step));
  await dropUnusedExercises(services, userId);
}
