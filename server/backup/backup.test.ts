import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { emptyBucket, emptyStorage, hasS3 } from '@/test/database';
import { openDevice } from '@/test/device';
import { plainPicture } from '@/test/photos';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { upload } from '@/test/videos';
import { openDatabase } from '../db/connect';
import { migrateTo } from '../db/migrate';
import { seedDemo } from '../demo/seed';
import * as stores from '../media/store';
import { readSettings } from '../settings';
import { backUp, LEFT_OUT } from './backup';
import { restore } from './restore';
import { tableNames } from './tables';

const newPath = async () => join((await emptyStorage()).DATA_DIR, 'backup.gz');
const onSqlite = async () => ({ ...(await emptyStorage()), DATABASE_URL: '' });

async function backupOf({ environment }) {
  const path = await newPath();
  return { path, ...(await backUp(readSettings(environment), path)) };
}

async function restoredFrom({ path }, storage) {
  const env = storage ?? (await emptyStorage());
  await restore(readSettings(env), path);
  return startServer({ env, onDisk: true });
}

async function addPhoto(server, member) {
  const { key } = (await upload(server, member, await plainPicture().jpeg().toBuffer())).body;
  return member.save('progressPhoto', { date: TODAY, pose: 'front', storageKey: key });
}

/** Every row and file, in an order that is the same on either database. */
async function everythingIn({ db, services: { media } }) {
  const all = {};
  for (const table of await tableNames(db)) {
    if ([...LEFT_OUT, 'service', 'job'].includes(table)) continue;
    all[table] = (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  }
  for (const { id } of await db.selectFrom('media').select('id').execute())
    all[id] = Buffer.concat(await (await media.read(id)).toArray()).toString('base64');
  return all;
}

test('the demo’s every row and file goes from SQLite to the other store, and back', async () => {
  const first = await startServer({ env: await onSqlite(), onDisk: true });
  await seedDemo({ ...first.services, isDemo: true });
  await first.settle();
  const original = await everythingIn(first);
  const backup = await backupOf(first);
  expect([backup.files > 1, backup.missing, statSync(backup.path).mode & 0o777]).toEqual([true, [], 0o600]);

  const second = await restoredFrom(backup, { ...(await emptyStorage()), ...(await emptyBucket()) });
  expect(await everythingIn(second)).toEqual(original);
  const third = await restoredFrom(await backupOf(second), await onSqlite());
  expect(await everythingIn(third)).toEqual(original);

  for (const { db } of [second, third]) {
    await db.deleteFrom('account').execute();
    expect(await db.selectFrom('ledger').select('id').execute(), 'references still cascade').toEqual([]);
  }
}, 180_000);

test('every column is text or a number, which is all that an archive holds', async () => {
  const tables = await (await startServer()).db.introspection.getTables();
  const kinds = tables.flatMap(({ columns }) => columns.map(({ dataType }) => dataType.toLowerCase()));
  expect(
    kinds.filter((kind) => !/^(text|integer|bigint|double precision|int[48]|float8)$/.test(kind)),
  ).toEqual([]);
});

test('no table that holds a way in, or refers to one, is saved', async () => {
  const tables = await (await startServer()).db.introspection.getTables();
  const isSecret = ({ name }) =>
    /^(key|token|secret)?hash$/i.test(name) ||
    (LEFT_OUT.includes(name.replace(/Id$/, '')) && name.endsWith('Id'));
  const secret = tables.filter(({ columns }) => columns.some(isSecret));
  expect(LEFT_OUT).toEqual(expect.arrayContaining(secret.map(({ name }) => name)));
});

test('after a restore nobody is signed in, and a phone resends what the server lacks', async () => {
  const server = await startServer({ onDisk: true });
  const ann = await server.member();
  const phone = await openDevice(server, ann);
  const meal = (name, id = randomUUID()) => ({
    type: 'mealEntry',
    id,
    value: { ...SAMPLES.mealEntry(), name },
  });
  const [edited, deleted] = [meal('Before'), meal('Deleted since')];
  await phone.save(edited, deleted, meal('Untouched'));
  const backup = await backupOf(server);
  server.advance(1000);
  await phone.save(meal('After', edited.id), { ...deleted, value: null }, meal('New'));
  await server.stop();
  await phone.save(meal('Unsent'));

  const restored = await restoredFrom(backup);
  restored.advance(2000);
  server.url = restored.url;
  expect(restored.services.epoch).not.toBe(server.services.epoch);
  await phone.sync();
  expect([phone.expired, phone.pending().length]).toEqual([true, 1]);
  await phone.store.close();

  const signedInAgain = await openDevice(restored, ann, { storage: phone.storage });
  await signedInAgain.sync();
  const names = (meals) => meals.map(({ name }) => name).sort();
  const wanted = ['After', 'New', 'Unsent', 'Untouched'];
  expect(names(await (await restored.signIn(ann)).list('meals'))).toEqual(wanted);
  expect([names(signedInAgain.shown('mealEntry')), signedInAgain.state().outbox]).toEqual([wanted, []]);
});

test('photos that come and go while files are copied leave no row without its file', async () => {
  const server = await startServer({ onDisk: true });
  const ann = await server.member();
  let photo = await addPhoto(server, ann);
  const { media } = server.services;
  let replacements = 3;
  async function read(key) {
    if (replacements-- > 0) {
      await ann.save('progressPhoto', null, { id: photo.id });
      await server.settle();
      photo = await addPhoto(server, ann);
    }
    return media.read(key);
  }
  const opening = vi.spyOn(stores, 'openMediaStore').mockResolvedValueOnce({ ...media, read });
  onTestFinished(() => opening.mockRestore());

  const backup = await backupOf(server);
  expect([backup.files, backup.missing, replacements]).toEqual([1, [], -1]);
  expect(await everythingIn(await restoredFrom(backup))).toEqual(await everythingIn(server));
});

test('a file that the store has lost is named, and the rest is saved', async () => {
  const server = await startServer({ onDisk: true });
  const ann = await server.member();
  const [lost] = [await addPhoto(server, ann), await addPhoto(server, ann)];
  rmSync(join(server.environment.DATA_DIR, 'media', lost.value.storageKey));
  expect(await backupOf(server)).toMatchObject({ files: 1, missing: [lost.value.storageKey] });
});

test('a backup overwrites no file, and makes no database', async () => {
  const server = await startServer({ onDisk: true });
  const { path } = await backupOf(server);
  await expect(backUp(readSettings(server.environment), path)).rejects.toThrow(/already exists/);
  const environment = await emptyStorage();
  await expect(backupOf({ environment })).rejects.toThrow(/nothing to back up/);
  expect(readdirSync(environment.DATA_DIR)).toEqual([]);
});

test('a restore refuses a database in use, and leaves it as it was', async () => {
  const server = await startServer({ onDisk: true });
  const { path } = await backupOf(server);
  const ann = await server.member();
  await expect(restore(readSettings(server.environment), path)).rejects.toThrow(/not empty/);
  expect((await ann.get('/me')).onboarded).toBe(true);
});

test('a restore refuses the live service’s media store, and leaves it as it was', async () => {
  const bucket = await emptyBucket();
  const server = await startServer({ onDisk: true, env: bucket });
  await addPhoto(server, await server.member());
  const { path } = await backupOf(server);
  const before = await everythingIn(server);
  const target = {
    ...(await emptyStorage()),
    ...(hasS3 ? bucket : { DATA_DIR: server.environment.DATA_DIR }),
  };
  await expect(restore(readSettings(target), path)).rejects.toThrow(/^The media store is not empty/);
  expect(await everythingIn(server)).toEqual(before);
});

test('a damaged or newer archive is refused, and a good one then restores to the same place', async () => {
  const server = await startServer({ onDisk: true });
  const ann = await server.member();
  const { storageKey } = (await addPhoto(server, ann)).value;
  const backup = await backupOf(server);
  const good = readFileSync(backup.path);
  const rewritten = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
  const flipped = (at) => Buffer.from(good).fill(good.at(at) ^ 1, at, at + 1);
  const [target, path] = [await emptyStorage(), await newPath()];
  const attempt = (bytes) => (writeFileSync(path, bytes), restore(readSettings(target), path));

  await expect(restore(readSettings(target), path)).rejects.toThrow(/^Cannot read/);
  for (const bytes of [
    '',
    'hello',
    good.subarray(0, good.length >> 1),
    flipped(good.length >> 1),
    flipped(good.length - 6),
    rewritten(/{"type":"end".*\n/, ''),
    rewritten(storageKey, '../elsewhere'),
  ])
    await expect(attempt(bytes)).rejects.toThrow(/is damaged/);
  await expect(attempt(rewritten('"migrations":[', '"migrations":["999-later",'))).rejects.toThrow(
    /newer version/,
  );
  expect(readdirSync(target.DATA_DIR)).toEqual([]);

  await expect(attempt(rewritten(/.*"table":"account".*\n/, ''))).rejects.toThrow(/still empty/);
  const restored = await restoredFrom(backup, target);
  expect(await everythingIn(restored)).toEqual(await everythingIn(server));
  expect(existsSync(join(target.DATA_DIR, 'media', storageKey))).toBe(true);
});

test('a restore that cannot remove its files says to empty the store', async () => {
  const server = await startServer({ onDisk: true });
  await addPhoto(server, await server.member());
  const { path } = await backupOf(server);
  const target = readSettings(await emptyStorage());
  const outage = () => Promise.reject(new Error('The store is down.'));
  const failing = { ...(await stores.openMediaStore(target)), keep: outage, remove: outage };
  vi.spyOn(stores, 'openMediaStore').mockResolvedValueOnce(failing);
  await expect(restore(target, path)).rejects.toThrow(/Empty the new bucket or DATA_DIR\/media/);
});

test('an older version’s backup restores, and the next start upgrades it', async () => {
  const environment = await emptyStorage();
  const old = await openDatabase(readSettings(environment), console.error, (db) =>
    migrateTo(db, '004-media'),
  );
  await old
    .insertInto('account')
    .values({ id: 'a', email: 'a@example.test', role: 'member', createdAt: 1 })
    .execute();
  await old.destroy();
  const { db } = await restoredFrom(await backupOf({ environment }));
  expect(await db.selectFrom('account').selectAll().execute()).toMatchObject([
    { id: 'a', deactivatedAt: null },
  ]);
});
