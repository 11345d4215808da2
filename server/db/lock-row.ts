import { sql } from 'kysely';
import type { Db } from './schema';

type Lockable = 'account' | 'slot' | 'session' | 'liveClass' | 'community' | 'post';

/** Holds a row until the transaction ends. It is an update that changes nothing, as SQLite has no FOR UPDATE. */
export async function lockRow(db: Db, table: Lockable, id: string): Promise<void> {
  await sql`update ${sql.table(table)} set "createdAt" = "createdAt" where id = ${id}`.execute(db);
}
