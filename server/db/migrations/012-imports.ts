import type { Kysely } from 'kysely';
import * as column from './tables';

const { bigint, childOf, createRecordTable, createTable, integer, maybeText, primaryKey, real, text } =
  column;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, 'ownExercise', { title: text, kind: text, mergedInto: maybeText });
  await createTable(
    db,
    'fileImport',
    {
      id: primaryKey,
      userId: childOf('account'),
      format: text,
      importedAt: text,
      added: integer,
      updated: integer,
      progress: real,
    },
    { indexes: [['userId']] },
  );
  await createTable(
    db,
    'importKey',
    {
      userId: childOf('account'),
      provider: text,
      externalId: text,
      origin: text,
      recordId: childOf('ledger'),
      seq: bigint,
      digest: text,
      displaced: integer,
    },
    { primary: ['userId', 'provider', 'externalId'], indexes: [['recordId']] },
  );
  await createTable(
    db,
    'importChange',
    {
      fileImportId: childOf('fileImport'),
      recordId: childOf('ledger'),
      userId: childOf('account'),
      seq: bigint,
      valueBefore: maybeText,
      digestBefore: maybeText,
    },
    { primary: ['fileImportId', 'recordId'], indexes: [['recordId'], ['userId']] },
  );
}
