import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { isPostgres, openDatabase } from '../db/connect';
import { migrateTo, refuseNewer } from '../db/migrate';
import type { Db } from '../db/schema';
import { openMediaStore, type MediaStore } from '../media/store';
import { OperatorError, type Settings } from '../settings';
import { FORMAT, readArchive } from './archive';
import { asAnyDb, inLoadingTransaction, suspendReferences, tableNames } from './tables';

interface Contents {
  migration: string;
  takenAt: string;
  rows: number;
  /** The archive may also hold files that were deleted while it was being taken. */
  liveKeys: Set<unknown>;
}

/** Reads the whole archive, so that damage is found before anything is written. */
async function inspect(path: string): Promise<Contents> {
  const contents: Contents = { migration: '', takenAt: '', rows: 0, liveKeys: new Set() };
  for await (const entry of readArchive(path)) {
    if (entry.type === 'start') {
      refuseNewer('backup', entry.format > FORMAT ? [`format ${entry.format}`] : entry.migrations);
      contents.migration = entry.migrations.at(-1) ?? '';
    } else if (entry.type === 'rows') {
      contents.rows += entry.rows.length;
      if (entry.table !== 'media') continue;
      for (const { id, status } of entry.rows) if (status !== 'discarded') contents.liveKeys.add(id);
    } else if (entry.type === 'end') {
      contents.takenAt = entry.takenAt;
    }
  }
  return contents;
}

async function requireEmpty(db: Db): Promise<void> {
  if ((await tableNames(db)).length === 0) return;
  const remedy = isPostgres(db) ? 'Create a new one for DATABASE_URL' : 'Choose a new DATA_DIR';
  throw new OperatorError(
    `The database is not empty. ${remedy}, and restore before starting a server on it. Nothing was changed.`,
  );
}

/** Files there belong to another service, and two services on one store would delete each other's. */
async function openEmptyStore(settings: Settings): Promise<MediaStore> {
  const media = await openMediaStore(settings);
  const setting = settings.S3_BUCKET ? 'S3_BUCKET' : 'DATA_DIR';
  const isEmpty = await media.isEmpty().catch((error: unknown) => {
    throw new OperatorError(`Cannot list the media store. Check ${setting}. (${String(error)})`);
  });
  if (isEmpty) return media;
  throw new OperatorError(`The media store is not empty. Choose a new ${setting}. Nothing was changed.`);
}

/** Adds each file's key to `copied` as it begins on it. */
async function load(
  connection: Db,
  media: MediaStore,
  path: string,
  { liveKeys }: Contents,
  copied: Set<string>,
): Promise<void> {
  let current: { key: string; path: string } | undefined;
  for await (const entry of readArchive(path)) {
    if (current && (entry.type !== 'file' || entry.offset === 0)) {
      await media.keep(current.key);
      current = undefined;
    }
    if (entry.type === 'file' && liveKeys.has(entry.key)) {
      copied.add(entry.key);
      current ??= { key: entry.key, path: await media.incoming(entry.key) };
      await writeFile(current.path, entry.data, { encoding: 'base64', flag: entry.offset === 0 ? 'w' : 'a' });
    } else if (entry.type === 'rows') {
      await asAnyDb(connection).insertInto(entry.table).values(entry.rows).execute();
    }
  }
}

/** Leaves the store empty for the next try, and gives what the operator should do. */
async function cleanUp(media: MediaStore, keys: Iterable<string>): Promise<string> {
  try {
    for (const key of keys) await media.remove(key);
    return 'The database is still empty, so it can be run again.';
  } catch {
    return 'The database is still empty. Empty the new bucket or DATA_DIR/media, and run it again.';
  }
}

/**
 * Fills an empty database, of either kind, in one transaction. Its tables are those of the version that took the
 * backup, and the next start upgrades them.
 */
export async function restore(
  settings: Settings,
  path: string,
): Promise<{ rows: number; files: number; takenAt: string }> {
  const contents = await inspect(path);
  const media = await openEmptyStore(settings);
  // A lost connection also fails the query that is using it.
  const db = await openDatabase(settings, () => undefined, requireEmpty);
  const copied = new Set<string>();
  let isCommitting = false;
  try {
    await inLoadingTransaction(db, async (connection) => {
      await migrateTo(connection, contents.migration);
      const checkReferences = await suspendReferences(connection);
      // A migration may have added rows, which the archive has too.
      for (const table of await tableNames(connection)) await asAnyDb(connection).deleteFrom(table).execute();
      await load(connection, media, path, contents, copied);
      await checkReferences();
      await connection.updateTable('service').set({ epoch: randomUUID() }).execute();
      await connection.updateTable('job').set({ leasedUntil: 0 }).execute();
      isCommitting = true;
    });
    return { rows: contents.rows, files: copied.size, takenAt: contents.takenAt };
  } catch (error) {
    // A commit whose reply was lost may yet need its files.
    const advice = isCommitting
      ? 'Its last step was not confirmed. Run it again on a new database and media store.'
      : await cleanUp(media, copied);
    throw new OperatorError(`The restore failed. ${advice} (${String(error)})`);
  } finally {
    await db.destroy();
  }
}
