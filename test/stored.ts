import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { startWorkout } from '@/domain/training/active/workout';
import { tableNames } from '@/server/backup/tables';
import { library } from '@/server/catalogue/templates/examples';
import { NETWORKS, openDevice } from './device';
import { busyMember } from './footprint';
import { SAMPLES } from './samples';
import { startServer } from './server';

const ABOUT = 'about.json';

export const readTables = async (db) =>
  Object.fromEntries(
    await Promise.all(
      (await tableNames(db)).map(async (name) => [name, await db.selectFrom(name).selectAll().execute()]),
    ),
  );

/** Zips a data folder and a device's store as this version writes them, with what they hold. */
export async function saveStored(file) {
  const server = await startServer({ onDisk: true });
  const { member, rows } = await busyMember(server);
  await server.settle();
  const device = await openDevice(server, member);
  await device.sync();
  device.network = NETWORKS.down;
  await device.save({ type: 'measurement', value: { ...SAMPLES.measurement(), valueMetric: 88.8 } });
  const workout = { logId: crypto.randomUUID(), planWorkoutId: null, title: 'Unfinished', easier: false };
  const start = {
    ...workout,
    items: rows.planWorkout.value.items,
    timeZone: 'Europe/London',
    now: server.now(),
  };
  await device.store.changeDraft('workout', () =>
    startWorkout(start, { logs: [], exercises: library, unit: 'kg' }),
  );

  const { rows: held, drafts } = device.state();
  const about = {
    member: { id: member.id, email: member.email, accessToken: member.accessToken },
    rowCounts: Object.fromEntries(
      Object.entries(await readTables(server.db)).map(([name, all]) => [name, all.length]),
    ),
    device: { entries: [...device.storage.entries], rows: held, drafts },
  };
  await server.stop();
  const { DATA_DIR } = server.environment;
  const files = readdirSync(DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => [relative(DATA_DIR, path), readFileSync(path)]);
  writeFileSync(
    file,
    zipSync({ ...Object.fromEntries(files), [ABOUT]: strToU8(JSON.stringify(about)) }, { level: 9 }),
  );
}

/** Unpacks the data folder, and gives the rest. */
export function unpackStored(file, dataDir) {
  const { [ABOUT]: about, ...files } = unzipSync(readFileSync(file));
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(dataDir, name)), { recursive: true });
    writeFileSync(join(dataDir, name), bytes);
  }
  return JSON.parse(strFromU8(about));
}
