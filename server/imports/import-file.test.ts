import { expect, test } from 'vitest';
import { MAX_RECORDS_MB } from '@/domain/allowances';
import { MEGABYTE } from '@/domain/media';
import { addDays } from '@/domain/calendar';
import { exerciseId } from '@/server/catalogue/exercises';
import { fitFile, imported, lines, sendFile, strongFile, TCX_RUN } from '@/test/imports';
import { startServer } from '@/test/server';

const FIRST = ['2027-05-03 18:00:00', 'Squat (Barbell)', 40, 8];
const SECOND = ['2027-05-06 18:00:00', 'Squat (Barbell)', 45, 8];
const SLED = ['2027-05-06 18:00:00', 'Sled Push', 60, 4];

async function start(answers) {
  const server = await startServer();
  const member = await server.member(answers);
  const live = async (wanted) =>
    (await member.list('records')).filter(({ type, value }) => type === wanted && value);
  return {
    server,
    member,
    live,
    load: (...file) => imported(server, member, ...file),
    undo: ({ importId }) => member.ok('DELETE', `/me/file-imports/${importId}`),
    badges: () => server.settle().then(async () => (await member.list('badges')).map(({ code }) => code)),
  };
}

test('a preview says what an import will do, and changes nothing', async () => {
  const { member, load } = await start({ units: 'imperial' });
  const file = lines(
    'Date,Weight (lb)',
    '2027-06-01 00:15,198',
    '2027-06-02,1980',
    '2027-06-16,197',
    '2027-06-03,197',
  );
  const before = await member.list('records');
  const preview = await load(file, { preview: true });
  expect(await member.list('records')).toEqual(before);
  expect(preview).toMatchObject({
    format: 'weights',
    added: 2,
    from: '2027-06-01',
    to: '2027-06-03',
    importId: null,
    skipped: [
      { line: 3, reason: 'Weight must be in the range 55.2–771.6 lb.' },
      { line: 4, reason: 'Date cannot be in the future.' },
    ],
  });
  expect(await load(file, { preview: false })).toEqual({ ...preview, importId: expect.any(String) });
  expect((await member.list('measurements'))[0]).toMatchObject({
    date: '2027-06-01',
    takenAt: '2027-05-31T23:15:00.000Z',
    source: 'import',
  });
});

test('a file twice adds nothing, a longer one only what is new, and a shorter one removes nothing', async () => {
  const { member, load, badges } = await start();
  expect(await load(strongFile(FIRST))).toMatchObject({ added: 1 });
  expect(await load(strongFile(FIRST))).toMatchObject({ added: 0, updated: 0, ignored: 1, importId: null });
  expect(await load(strongFile(SECOND, FIRST))).toMatchObject({ added: 1, updated: 0, ignored: 1 });
  expect(await load(strongFile(SECOND))).toMatchObject({ ignored: 1 });
  expect(await member.list('workouts')).toHaveLength(2);
  expect((await member.get('/me/file-imports')).items).toHaveLength(2);
  expect(await badges()).toEqual(expect.arrayContaining(['workouts-1', 'personal-best']));
});

test('a history of many batches goes in whole and comes out whole', async () => {
  const { member, load, undo } = await start();
  const days = Array.from({ length: 450 }, (_, day) => [
    `${addDays('2025-01-01', day)} 08:00`,
    'Sled Push',
    20,
    5,
  ]);
  const report = await load(strongFile(...days));
  expect(report).toMatchObject({ added: 450, sets: 450, ownExercises: ['Sled Push'] });
  expect((await member.get('/me/file-imports')).items).toMatchObject([{ added: 450, progress: 1 }]);
  await undo(report);
  expect(await member.list('workouts')).toEqual([]);
});

test('Undo removes what a file added with its badges and exercises, and frees its keys', async () => {
  const { member, load, undo, live, badges } = await start();
  const file = strongFile(FIRST, SECOND, SLED);
  const report = await load(file);
  await member.save('workoutLog', null, { id: (await member.list('workouts'))[0].id });
  expect(await load(file)).toMatchObject({ added: 0 });
  await undo(report);
  expect([await member.list('workouts'), await live('ownExercise'), await badges()]).toEqual([[], [], []]);
  expect(await load(file)).toMatchObject({ added: 2, ownExercises: ['Sled Push'] });
});

test('Undo puts back what a file changed or displaced', async () => {
  const { member, load, undo } = await start();
  await load(strongFile(FIRST));
  const walk = fitFile({ start: '2027-05-06T17:02:00Z', seconds: 3300, metres: 2500 });
  await load(walk);
  const before = await member.list('workouts');
  expect(before[1].title).toBe('Walk · 2.5 km');

  const report = await load(strongFile(FIRST.with(2, 42.5), SECOND));
  expect(report).toMatchObject({ added: 1, updated: 1 });
  expect((await member.list('workouts')).map(({ sets }) => sets[0].weightKg)).toEqual([42.5, 45]);
  await undo(report);
  expect(await member.list('workouts')).toEqual(before);
  expect(await load(strongFile(FIRST))).toMatchObject({ ignored: 1 });
  expect(await load(walk)).toMatchObject({ ignored: 1 });
});

test('one activity saved as both TCX and FIT is kept once', async () => {
  const { load } = await start();
  await load(TCX_RUN);
  expect(await load(fitFile({ start: '2027-05-08T06:00:00Z', seconds: 1500 }))).toMatchObject({
    added: 0,
    ignored: 1,
  });
});

test('an unknown exercise is her own until she merges it, and later imports follow the merge', async () => {
  const { server, member, load, live, badges } = await start();
  const [light, heavy] = [FIRST.with(1, 'Kniebeuge'), SECOND];
  await load(strongFile(light, heavy));
  const [own] = await live('ownExercise');
  expect(own.value).toEqual({ title: 'Kniebeuge', kind: 'load', mergedInto: null });
  expect(await badges()).not.toContain('personal-best');

  const log = {
    startedAt: '2027-05-01T10:00:00Z',
    endedAt: '2027-05-01T10:30:00Z',
    sets: [{ exerciseId: own.id, reps: 5 }],
  };
  expect((await (await server.member()).write('workoutLog', log)).status).toBe('rejected');
  await member.save('workoutLog', log);

  const merge = (slug) =>
    member.call('POST', `/me/exercises/${own.id}/merge`, { exerciseId: exerciseId(slug) });
  expect((await merge('plank')).body.error.code).toBe('measuredDifferently');
  expect((await merge('barbell-back-squat')).status).toBe(204);
  expect(await badges()).toContain('personal-best');
  const longer = strongFile(light.with(3, 9), heavy, light.with(0, '2027-05-10 18:00:00'));
  expect(await load(longer)).toMatchObject({ added: 1, updated: 1, ownExercises: [] });
  const used = (await member.list('workouts')).flatMap(({ sets }) => sets.map((set) => set.exerciseId));
  expect(used).toEqual(Array(4).fill(exerciseId('barbell-back-squat')));
});

test('more help on her own assisted exercise is no personal best', async () => {
  const { load, badges } = await start();
  await load(strongFile(FIRST.with(1, 'Muscle Up (Assisted)'), SECOND.with(1, 'Muscle Up (Assisted)')));
  expect(await badges()).not.toContain('personal-best');
});

test.each([
  [422, 'needsUnit', lines('Date,Weight', '2027-01-13,150')],
  [422, 'needsDateOrder', lines('Date,kg', '01/02/2027,80')],
  [400, 'unknownFormat', '<html></html>'],
  [413, 'fileTooLarge', new Uint8Array(50 * 2 ** 20 + 1)],
])('a %i of %s changes nothing', async (status, code, file) => {
  const { server, member } = await start();
  const before = await member.list('records');
  expect(await sendFile(server, member, file)).toMatchObject({ status, body: { error: { code } } });
  expect(await member.list('records')).toEqual(before);
});

test('imports stop at her allowance, and what went in before that can be undone', async () => {
  const server = await startServer();
  const member = await server.member();
  await server.settle();
  const nearlyFull = { recordBytes: MAX_RECORDS_MB * MEGABYTE - 1 };
  await server.db.updateTable('account').set(nearlyFull).where('id', '=', member.id).execute();
  const file = lines(
    'Date,kg',
    ...Array.from({ length: 200 }, (_, day) => `${addDays('2026-01-01', day)},80`),
  );
  const full = { status: 413, body: { error: { code: 'recordsFull' } } };
  expect(await sendFile(server, member, file)).toMatchObject(full);
  expect(await sendFile(server, member, file)).toMatchObject(full);
  const steps = {
    provider: 'watch',
    externalId: '1',
    type: 'stepCount',
    value: { date: '2026-01-01', steps: 9 },
  };
  expect(await member.call('POST', '/imports', steps)).toMatchObject(full);

  const [only, ...others] = (await member.get('/me/file-imports')).items;
  expect([only.progress < 1, others]).toEqual([true, []]);
  await member.ok('DELETE', `/me/file-imports/${only.id}`);
  expect(await member.list('measurements')).toHaveLength(1);
});
