import { existsSync } from 'node:fs';
import { openDatabase, sqliteFileOf } from '../db/connect';
import { migrationsOf, refuseNewer } from '../db/migrate';
import type { Db, Tables } from '../db/schema';
import { openMediaStore, type MediaStore } from '../media/store';
import { OperatorError, type Settings } from '../settings';
import { FORMAT, writeArchive, type Entry } from './archive';
import { beginSnapshot, execute, pagesOf, tableNames } from './tables';

/** A restore must not bring back a way in that has since been spent or revoked, so these are never saved. */
const SECRETS: (keyof Tables)[] = ['signIn', 'token', 'link', 'deviceLink', 'pushToken'];
export const LEFT_OUT: readonly string[] = [...SECRETS, 'rateLimit'];

const MOST_SNAPSHOTS = 50;

export interface BackupReport {
  rows: number;
  files: number;
  /** Files that the database names and the media store has lost. */
  missing: string[];
}

/**
 * Copies files, and leaves the connection in a snapshot whose files have all been copied. Nothing is locked, so a
 * file may be deleted before its turn. A newer snapshot is then taken, which no longer names it.
 */
async function* filesThenSnapshot(
  connection: Db,
  media: MediaStore,
  report: BackupReport,
): AsyncGenerator<Entry> {
  const copied = new Set<string>();
  const absent = new Set<string>();
  const liveKeys = async (): Promise<string[]> =>
    (await connection.selectFrom('media').select('id').where('status', '!=', 'discarded').execute()).map(
      ({ id }) => id,
    );

  async function* copy(keys: readonly string[]): AsyncGenerator<Entry> {
    for (const key of keys) {
      if (copied.has(key) || absent.has(key)) continue;
      const file = await media.read(key);
      (file ? copied : absent).add(key);
      let offset = 0;
      for await (const piece of (file ?? []) as AsyncIterable<Buffer>) {
        yield { type: 'file', key, offset, data: piece.toString('base64') };
        offset += piece.length;
      }
    }
  }

  // Most of the time goes here, outside any snapshot.
  yield* copy(await liveKeys());
  for (let tries = 0; tries < MOST_SNAPSHOTS; tries++) {
    await beginSnapshot(connection);
    const keys = await liveKeys();
    const absentBefore = absent.size;
    yield* copy(keys);
    if (absent.size === absentBefore) {
      report.missing = keys.filter((key) => absent.has(key));
      report.files = keys.length - report.missing.length;
      return;
    }
    await execute(connection, 'rollback');
  }
  throw new OperatorError('Files kept being deleted while they were copied. Try again.');
}

async function* entriesOf(connection: Db, media: MediaStore, report: BackupReport): AsyncGenerator<Entry> {
  const migrations = await migrationsOf(connection);
  yield { type: 'start', format: FORMAT, migrations };
  yield* filesThenSnapshot(connection, media, report);
  const takenAt = new Date().toISOString();
  if ((await migrationsOf(connection)).length !== migrations.length)
    throw new OperatorError('The database was upgraded during the backup. Try again.');
  for (const table of await tableNames(connection)) {
    if (LEFT_OUT.includes(table)) continue;
    for await (const rows of pagesOf(connection, table)) {
      report.rows += rows.length;
      yield { type: 'rows', table, rows };
    }
  }
  await execute(connection, 'rollback');
  yield { type: 'end', takenAt };
}

/** Saves the database and the media as of one moment. It only reads, so servers may keep running. */
export async function backUp(settings: Settings, path: string): Promise<BackupReport> {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose another name.`);
  const nothing = new OperatorError(
    `There is nothing to back up. Check ${settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR'}.`,
  );
  if (!settings.DATABASE_URL && !existsSync(sqliteFileOf(settings))) throw nothing;

  // A lost connection also fails the query that is using it.
  const db = await openDatabase(
    settings,
    () => undefined,
    async (opened) => {
      const migrations = await migrationsOf(opened);
      if (migrations.length === 0) throw nothing;
      refuseNewer('database', migrations);
    },
  );
  const report: BackupReport = { rows: 0, files: 0, missing: [] };
  try {
    const media = await openMediaStore(settings);
    await db.connection().execute((connection) => writeArchive(path, entriesOf(connection, media, report)));
    return report;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The backup failed, and no file was left. (${String(error)})`);
  } finally {
    await db.destroy();
  }
}
