import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emptyStorage, onPostgres } from '@/test/database';
import { upTo } from '@/test/records';
import { startServer } from '@/test/server';
import { openServices } from '../services';
import { readSettings } from '../settings';
import { openDatabase } from './connect';

test('a database from a newer version is refused, and left as it was', async () => {
  const server = await startServer({ onDisk: true });
  const timestamp = new Date().toISOString();
  await server.db.insertInto('kysely_migration').values({ name: '999-later', timestamp }).execute();
  await server.db.updateTable('service').set({ catalogueHash: 'later' }).execute();
  await server.stop();
  const settings = readSettings(server.environment);
  const bytes = () => (onPostgres ? '' : readFileSync(join(settings.DATA_DIR, 'coaching.sqlite'), 'base64'));
  const before = bytes();

  await expect(server.start()).rejects.toThrow(/^This database is from a newer version.*999-later/);
  expect(bytes() === before).toBe(true);
  const db = await openDatabase(settings, console.error, async () => undefined);
  expect(await db.selectFrom('service').select('catalogueHash').execute()).toEqual([
    { catalogueHash: 'later' },
  ]);
  await db.destroy();
});

test.runIf(onPostgres)('servers that start together on an empty database make one service', async () => {
  const settings = readSettings(await emptyStorage());
  const all = await Promise.all(upTo(5).map(() => openServices(settings)));
  await Promise.all(all.map((services) => services.close()));
  expect(new Set(all.map(({ epoch }) => epoch)).size).toBe(1);
});
