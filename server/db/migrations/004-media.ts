import type { Kysely } from 'kysely';
import { bigint, createTable, integer, linkTo, maybeInteger, primaryKey, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'media',
    {
      id: primaryKey,
      // An exercise keeps its video when the coach who filmed it leaves.
      uploadedBy: linkTo('account'),
      purpose: text,
      status: text,
      contentType: text,
      bytes: integer,
      durationSec: maybeInteger,
      linkSecret: text,
      createdAt: bigint,
    },
    { indexes: [['uploadedBy']] },
  );
  await db.schema.alterTable('exercise').addColumn('videoBytes', 'integer').execute();
}
