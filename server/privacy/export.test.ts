import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { RECORD_TYPES } from '@/domain/records/registry';
import { busyMember, tablesHolding } from '@/test/footprint';
import { LIFT_ID, SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { tableNames } from '../backup/tables';
import { EXPORTED_TABLES, UNEXPORTED_TABLES } from './owned-tables';

const UNEXPORTED = Object.values(UNEXPORTED_TABLES).flat();

async function download(server, { accessToken }) {
  const response = await fetch(`${server.url}/me/export`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  expect(response.headers.get('Content-Type')).toBe('application/zip');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return {
    files,
    json: (name) => JSON.parse(strFromU8(files[`json/${name}.json`])),
    csv: (name) => parse(Buffer.from(files[`csv/${name}.csv`]), { bom: true, columns: true }),
  };
}

test('every table is either exported, or listed with the reason why not', async () => {
  const { db } = await startServer();
  expect([...RECORD_TYPES, ...Object.keys(EXPORTED_TABLES), ...UNEXPORTED].sort()).toEqual(
    await tableNames(db),
  );
});

test('the export holds every kind of thing that she owns, and no secret or stranger', async () => {
  const server = await startServer();
  const { member, neighbour, rows } = await busyMember(server);
  const { files, json, csv } = await download(server, member);

  for (const { type, id, value } of Object.values(rows)) expect(json(type)).toContainEqual({ ...value, id });
  for (const table of await tablesHolding(server, [member.id])) {
    if (UNEXPORTED.includes(table)) continue;
    expect(json(table).length, table).toBeGreaterThan(0);
    expect(csv(table), table).toHaveLength(json(table).length);
  }
  expect(csv('workoutSet').map(({ exercise }) => exercise)).toContain('Zercher carry');
  expect(json('account')).toMatchObject({ email: member.email });
  expect(json('message')).toMatchObject([
    { sender: 'Ann Archer', body: 'Hello', sentAt: `${TODAY}T09:00:00.000Z` },
    { sender: 'Cora Coleman', body: 'Welcome' },
  ]);

  const photos = Object.keys(files).filter((name) => name.startsWith('photos/'));
  expect(photos.map((name) => name.split('/')[1]).sort()).toEqual([
    'chatImage',
    'postImage',
    'progressPhoto',
  ]);
  for (const name of photos) expect([...files[name].slice(0, 2)]).toEqual([0xff, 0xd8]);
  const everything = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(everything).not.toMatch(new RegExp(`${neighbour.id}|From next door|her-phone|Hash|Secret`));
});

test('in a CSV, text that looks like a formula stays text, numbers stay numbers, and each set has a row', async () => {
  const server = await startServer();
  const member = await server.member();
  const names = ['=1+1', '+44', '-2', '@SUM(A1)', 'Crème, "brûlée"'];
  for (const name of names) await member.save('mealEntry', { ...SAMPLES.mealEntry(), name });
  await member.save('goal', { type: 'custom', title: 'Reach', unit: 'cm', startValue: -5, target: 3 });
  await member.save('workoutLog', {
    ...SAMPLES.workoutLog(),
    sets: [{ exerciseId: LIFT_ID, reps: 8, weightKg: 12.5 }],
  });
  const { json, csv } = await download(server, member);

  const namesIn = (rows) => new Set(rows.map(({ name }) => name));
  expect(namesIn(csv('mealEntry'))).toEqual(new Set(["'=1+1", "'+44", "'-2", "'@SUM(A1)", names[4]]));
  expect(namesIn(json('mealEntry'))).toEqual(new Set(names));
  expect(csv('goal').find(({ title }) => title === 'Reach')).toMatchObject({
    startValue: '-5',
    repeats: 'false',
  });
  expect(csv('workoutSet')).toMatchObject([
    { date: TODAY, exercise: expect.stringMatching(/\w/), weightKg: '12.5' },
  ]);
});
