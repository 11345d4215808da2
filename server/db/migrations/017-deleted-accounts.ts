import type { Kysely } from 'kysely';
import { createTable, primaryKey } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'deletedAccount', { idDigest: primaryKey });
}
