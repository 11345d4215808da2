import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../connect';
import { createTable, integer, maybeBigint, primaryKey } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  // The columns, and their order, are rate-limiter-flexible's.
  await createTable(db, 'rateLimit', { key: primaryKey, points: integer, expire: maybeBigint });
  // Every request writes here, and counts that a crash loses are not worth a flush to disk.
  if (isPostgres(db)) await sql`alter table "rateLimit" set unlogged`.execute(db);
}
