import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { version } from '@/package.json';
import { clientOf } from '@/test/client';
import { emptyStorage, onPostgres } from '@/test/database';
import { memoryStorage, NETWORKS, openDevice } from '@/test/device';
import { startServer } from '@/test/server';
import { readTables, saveStored, unpackStored } from '@/test/stored';

const FOLDER = 'test/stored';
// Rows that the server clears or rebuilds by itself.
const PASSING = ['job', 'token', 'signIn', 'presence'];

test('this version has left its stored data for later ones to open', async () => {
  const file = `${FOLDER}/${version}.zip`;
  if (process.env.SAVE_STORED) await saveStored(file);
  expect(existsSync(file), 'Run this test with SAVE_STORED=1').toBe(true);
});

test.skipIf(onPostgres).each(readdirSync(FOLDER))(
  'a database and a device store written by %s open whole',
  async (name) => {
    const { DATA_DIR } = await emptyStorage();
    const { member, rowCounts, device: saved } = unpackStored(`${FOLDER}/${name}`, DATA_DIR);
    const server = await startServer({ onDisk: true, env: { DATA_DIR } });
    const tables = await readTables(server.db);
    for (const [table, count] of Object.entries(rowCounts).filter(([each]) => !PASSING.includes(each)))
      expect(tables[table].length, table).toBeGreaterThanOrEqual(count);

    const stillSignedIn = clientOf(server, member);
    const records = Object.values(saved.rows)
      .flatMap(Object.values)
      .sort((a, b) => a.seq - b.seq);
    expect((await stillSignedIn.sync()).changes.slice(0, records.length)).toMatchObject(records);
    for (const { id } of tables.media.filter(({ uploadedBy }) => uploadedBy === member.id))
      expect((await stillSignedIn.call('GET', `/media/${id}`)).status).toBe(200);

    const storage = memoryStorage();
    for (const [key, value] of saved.entries) storage.entries.set(key, value);
    const device = await openDevice(server, member, { storage, network: NETWORKS.down });
    expect(device.state()).toMatchObject({ rows: saved.rows, drafts: saved.drafts });
    await device.syncOver(NETWORKS.up);
    expect([device.pending(), device.rejected()]).toEqual([[], []]);
    expect((await stillSignedIn.list('measurements')).map(({ valueMetric }) => valueMetric)).toContain(88.8);
  },
);
