import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';
const MOST_CACHED_STATEMENTS = 500;

/** SQLite can roll back a schema change, but Kysely migrates in a transaction only when told so. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

export function openSqlite(file: string): Db {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');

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

export function openPostgres(connectionString: string, onError: (error: Error) => void): Db {
  const types = new pg.TypeOverrides();
  // Our bigints are counts and epoch milliseconds, which fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // Without listeners, a connection that drops while idle or in use would end the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
