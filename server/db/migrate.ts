import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../settings';
import * as accounts from './migrations/001-accounts';
import * as catalogues from './migrations/002-catalogues';
import * as records from './migrations/003-records';
import * as media from './migrations/004-media';
import * as photos from './migrations/005-photos';
import * as badges from './migrations/006-badges';
import * as meals from './migrations/007-meals';
import * as reminders from './migrations/008-reminders';
import * as chat from './migrations/009-chat';
import * as meetings from './migrations/010-meetings';
import * as communities from './migrations/011-communities';
import * as imports from './migrations/012-imports';
import * as devices from './migrations/013-devices';
import * as rateLimits from './migrations/014-rate-limits';
import * as recordBytes from './migrations/015-record-bytes';
import * as meetingChanges from './migrations/016-meeting-changes';
import * as deletedAccounts from './migrations/017-deleted-accounts';
import * as derivedUpTo from './migrations/018-derived-up-to';
import * as measurementIndex from './migrations/019-measurement-index';
import type { Db } from './schema';

/** In order. A migration that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-catalogues': catalogues,
  '003-records': records,
  '004-media': media,
  '005-photos': photos,
  '006-badges': badges,
  '007-meals': meals,
  '008-reminders': reminders,
  '009-chat': chat,
  '010-meetings': meetings,
  '011-communities': communities,
  '012-imports': imports,
  '013-devices': devices,
  '014-rate-limits': rateLimits,
  '015-record-bytes': recordBytes,
  '016-meeting-changes': meetingChanges,
  '017-deleted-accounts': deletedAccounts,
  '018-derived-up-to': derivedUpTo,
  '019-measurement-index': measurementIndex,
};

const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };

/** The migrations that have run, in order. */
export async function migrationsOf(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.map(({ name }) => name).sort();
}

export function refuseNewer(what: 'database' | 'backup', migrations: readonly string[]): void {
  const unknown = migrations.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (!unknown) return;
  throw new OperatorError(
    `This ${what} is from a newer version of Weight Loss Coaching (it has ${unknown}). Install that version or a later one. Nothing was changed.`,
  );
}

/** All in one transaction, under a lock, so that servers which start together take turns. */
export async function migrate(db: Db): Promise<void> {
  refuseNewer('database', await migrationsOf(db));
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Builds the tables as they were at one migration, inside the caller's transaction. */
export async function migrateTo(connection: Db, name: string): Promise<void> {
  const { error } = await new Migrator({ db: connection, provider, disableTransactions: true }).migrateTo(
    name,
  );
  if (error) throw error;
}
