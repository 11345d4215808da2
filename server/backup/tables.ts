import { CompiledQuery, sql, type Kysely } from 'kysely';
import { isPostgres } from '../db/connect';
import type { Db } from '../db/schema';
import type { TableRow } from './archive';

const ROWS_PER_PAGE = 200;
// These transactions wait while files are copied.
const NEVER_IDLE = 'set idle_in_transaction_session_timeout = 0';

/** The database as a backup sees it: whatever tables it has. */
export const asAnyDb = (db: Db) => db as unknown as Kysely<Record<string, TableRow>>;

export const execute = (db: Db, statement: string) => db.executeQuery<TableRow>(CompiledQuery.raw(statement));

export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await execute(
    db,
    isPostgres(db)
      ? 'select tablename as name from pg_tables where schemaname = current_schema()'
      : "select name from sqlite_master where type = 'table'",
  );
  return rows
    .map(({ name }) => String(name))
    .filter((name) => !/^(sqlite|kysely)_/.test(name))
    .sort();
}

/** From here until `rollback`, a connection sees the database as it stands now, and holds up no writer. */
export async function beginSnapshot(connection: Db): Promise<void> {
  if (!isPostgres(connection)) return void (await execute(connection, 'begin deferred'));
  await execute(connection, 'begin isolation level repeatable read read only');
  await execute(connection, NEVER_IDLE);
}

export async function* pagesOf(connection: Db, table: string): AsyncGenerator<TableRow[]> {
  const all = asAnyDb(connection).selectFrom(table).selectAll();
  if (isPostgres(connection)) {
    await execute(connection, `declare pages no scroll cursor for ${all.compile().sql}`);
    const next = async () => (await execute(connection, `fetch ${ROWS_PER_PAGE} from pages`)).rows;
    for (let page = await next(); page.length > 0; page = await next()) yield page;
    await execute(connection, 'close pages');
    return;
  }
  const page: TableRow[] = [];
  for await (const row of all.stream()) if (page.push(row) === ROWS_PER_PAGE) yield page.splice(0);
  if (page.length > 0) yield page;
}

/** Lets rows arrive in any order. Gives the function that turns references back on, and fails if one is broken. */
export async function suspendReferences(connection: Db): Promise<() => Promise<void>> {
  if (!isPostgres(connection)) {
    return async () => {
      const [broken] = (await execute(connection, 'pragma foreign_key_check')).rows;
      if (broken) throw new Error(`A row of ${broken.table} refers to a missing ${broken.parent}.`);
    };
  }
  // As pg_restore does. Merely switching them off takes a superuser.
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`.execute(
    connection,
  );
  for (const { drop } of rows) await execute(connection, drop);
  return async () => {
    for (const { add } of rows) await execute(connection, add);
  };
}

/** One transaction that may also migrate, which Kysely's own cannot. SQLite checks no references in it. */
export function inLoadingTransaction(db: Db, work: (connection: Db) => Promise<void>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await execute(connection, isPostgres(db) ? NEVER_IDLE : 'pragma foreign_keys = off');
    await execute(connection, 'begin');
    // After a failure the connection is closed, which rolls back.
    await work(connection);
    await execute(connection, 'commit');
  });
}
