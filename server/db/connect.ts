import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresAdapter, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import type { ClientConfig } from 'pg';
import { OperatorError, type Settings } from '../settings';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';
const MOST_CACHED_STATEMENTS = 500;
const PATIENCE_MS = 10_000;
const LONGEST_IDLE_TRANSACTION_MS = 60_000;

/** SQLite can roll back a schema change, but Kysely migrates in a transaction only when told so. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

export function openSqlite(file: string): Db {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file, { timeout: PATIENCE_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted health data is overwritten, and not left in the file's free space.
  sqlite.pragma('secure_delete = ON');
  // A savepoint's journal would otherwise spill into a file, and a busy page be copied out every few commits.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('wal_autocheckpoint = 4000');

  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
      // A deferred transaction cannot wait for another process's write lock; an immediate one can.
      statement = sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  return new Kysely<Tables>({
    dialect: new AtomicSqliteDialect({ database: { prepare, close: () => sqlite.close() } }),
  });
}

/** So that a database which has gone silent is an error and not a wait, and a frozen server loses its locks. */
export const connectionOptions = (connectionString: string): ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: PATIENCE_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: PATIENCE_MS,
  idle_in_transaction_session_timeout: LONGEST_IDLE_TRANSACTION_MS,
});

async function openPostgres(connectionString: string, onError: (error: Error) => void): Promise<Db> {
  const pg = await import('pg');
  const types = new pg.TypeOverrides();
  // Our bigints are counts and epoch milliseconds, which fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...connectionOptions(connectionString), types });
  // Without listeners, a connection that drops while idle or in use would end the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export const sqliteFileOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'coaching.sqlite');

export const isPostgres = (db: Pick<Db, 'getExecutor'>): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** Connects, and hands the database to `prepare`. A failure of either is the operator's to mend. */
export async function openDatabase(
  settings: Settings,
  onError: (error: Error) => void,
  prepare: (db: Db) => Promise<unknown>,
  sqliteFile = sqliteFileOf(settings),
): Promise<Db> {
  const { DATABASE_URL } = settings;
  let db: Db | undefined;
  try {
    db = DATABASE_URL ? await openPostgres(DATABASE_URL, onError) : openSqlite(sqliteFile);
    await prepare(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Cannot open the database. Check ${setting}. (${String(error)})`);
  }
}
