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

async function load(
  connection: Db,
  media: MediaStore,
  path: string,
  { liveKeys }: Contents,
): Promise<number> {
  let files = 0;
  let current: { key: string; path: string } | undefined;
  for await (const entry of readArchive(path)) {
    if (current && (entry.type !== 'file' || entry.offset === 0)) {
      await media.keep(current.key);
      current = undefined;
      files++;
    }
    if (entry.type === 'file' && liveKeys.has(entry.key)) {
      current ??= { key: entry.key, path: await media.incoming(entry.key) };
      await writeFile(current.path, entry.data, { encoding: 'base64', flag: entry.offset === 0 ? 'w' : 'a' });
    } else if (entry.type === 'rows') {
      await asAnyDb(connection).insertInto(entry.table).values(entry.rows).execute();
    }
  }
  return files;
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
  // A lost connection also fails the query that is using it.
  const db = await openDatabase(settings, () => undefined, requireEmpty);
  let files = 0;
  try {
    const media = await openMediaStore(settings);
    await inLoadingTransaction(db, async (connection) => {
      await migrateTo(connection, contents.migration);
      const checkReferences = await suspendReferences(connection);
      // A migration may have added rows, which the archive has too.
      for (const table of await tableNames(connection)) await asAnyDb(connection).deleteFrom(table).execute();
      files = await load(connection, media, path, contents);
      await checkReferences();
      await connection.updateTable('service').set({ epoch: randomUUID() }).execute();
      await connection.updateTable('job').set({ leasedUntil: 0 }).execute();
    });
    return { rows: contents.rows, files, takenAt: contents.takenAt };
  } catch (error) {
    throw new OperatorError(
      `The restore failed. The database is still empty, so it can be run again. (${String(error)})`,
    );
  } finally {
    await db.destroy();
  }
}
