import { describe, expect, test } from 'vitest';
import { LIFT_ID } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';

const at = (minute) => new Date(Date.parse('2027-06-14T09:00:00Z') + minute * 60_000).toISOString();
const workout = (from, to, more = {}) => ({ startedAt: at(from), endedAt: at(to), ...more });
const sets = [{ exerciseId: LIFT_ID, reps: 8, weightKg: 10 }];

async function start() {
  const server = await startServer();
  const member = await server.member();
  const call = (type, value, { externalId = 'a', provider = 'watch', as = member } = {}) =>
    as.call('POST', '/imports', { provider, externalId, type, value });
  const send = async (...args) => (await call(...args)).body.status;
  return { server, member, call, send };
}

test('a repeat updates the same row: 100, then 425 kcal, is one row of 425', async () => {
  const { server, member, send } = await start();
  expect(await send('workoutLog', workout(0, 30, { caloriesKcal: 100 }))).toBe('added');
  expect(await send('workoutLog', workout(0, 30, { caloriesKcal: 100 }))).toBe('ignored');
  expect(await send('workoutLog', workout(0, 30, { caloriesKcal: 425 }))).toBe('updated');
  expect(await member.list('workouts')).toMatchObject([
    { caloriesKcal: 425, source: 'watch', externalId: 'a' },
  ]);
  await server.settle();
  expect(await member.list('badges')).toContainEqual(expect.objectContaining({ code: 'workouts-1' }));
});

test('the key is user, provider and externalId, and requests that race make one row', async () => {
  const { server, member, send, call } = await start();
  const meal = { date: TODAY, slot: 'lunch', name: 'Soup', kcal: 200 };
  const raced = await Promise.all([1, 2, 3].map(() => send('mealEntry', meal)));
  expect(raced.sort()).toEqual(['added', 'ignored', 'ignored']);
  expect(await send('mealEntry', meal, { provider: 'nutritionApp' })).toBe('added');
  expect(await send('mealEntry', meal, { as: await server.member() })).toBe('added');
  expect(await member.list('meals')).toMatchObject([{ source: 'import' }, { source: 'import' }]);
  expect((await member.list('meals')).map(({ provider }) => provider)).toContain('nutritionApp');
  expect((await call('workoutLog', workout(0, 30))).body.error.code).toBe('externalIdTaken');
});

test('a weigh-in with no time is still a repeat later on', async () => {
  const { server, send } = await start();
  const weighIn = { date: TODAY, kind: 'weight', valueMetric: 88 };
  expect(await send('measurement', weighIn)).toBe('added');
  server.advance(5000);
  expect(await send('measurement', weighIn)).toBe('ignored');
});

test('what she has edited stays edited, and what she has deleted stays deleted', async () => {
  const { member, send } = await start();
  await send('workoutLog', workout(0, 30));
  const [log] = await member.list('workouts');
  await member.save('workoutLog', { ...log, title: 'Mine' }, { id: log.id });
  expect(await send('workoutLog', workout(0, 40))).toBe('ignored');
  expect(await member.list('workouts')).toMatchObject([{ title: 'Mine', endedAt: at(30) }]);
  await member.save('workoutLog', null, { id: log.id });
  expect(await send('workoutLog', workout(0, 50))).toBe('ignored');
  expect(await member.list('workouts')).toEqual([]);
});

test('a value is held to the same rules as in sync', async () => {
  const { call } = await start();
  const refusal = async (...args) => (await call(...args)).body.error;
  expect(await refusal('measurement', { date: TODAY, kind: 'weight', valueMetric: 400 })).toMatchObject({
    code: 'outOfRange',
  });
  expect(await refusal('stepCount', { date: '2027-06-16', steps: 1 })).toMatchObject({ code: 'futureDate' });
  expect(await refusal('stepCount', { steps: 1 })).toMatchObject({ field: 'date' });
  expect(await refusal('goal', {})).toMatchObject({ field: 'type' });
  expect(await refusal('workoutLog', null)).toMatchObject({ field: 'value' });
});

describe.each([
  [48, ['app', 'watch']],
  [49, ['app']],
])('%i of an import’s 60 minutes shared with her own workout', (shared, kept) => {
  const sources = async (member) => (await member.list('workouts')).map(({ source }) => source).sort();

  test(`keeps ${kept} when hers came first`, async () => {
    const { member, send } = await start();
    await member.save('workoutLog', workout(60 - shared, 90));
    await send('workoutLog', workout(0, 60));
    expect(await sources(member)).toEqual(kept);
  });

  test(`keeps ${kept} when the import came first, also after it is sent again`, async () => {
    const { member, send } = await start();
    await send('workoutLog', workout(0, 60));
    await member.save('workoutLog', workout(60 - shared, 90));
    expect(await sources(member)).toEqual(kept);
    expect(await send('workoutLog', workout(0, 60))).toBe('ignored');
  });
});

test('between sources, the workout with sets is kept, or else the first', async () => {
  const { member, send } = await start();
  await send('workoutLog', workout(0, 60));
  expect(await send('workoutLog', workout(1, 61), { provider: 'healthPlatform' })).toBe('ignored');
  expect(await send('workoutLog', workout(2, 62, { sets }), { provider: 'wearable' })).toBe('added');
  expect(await send('workoutLog', workout(0, 60))).toBe('ignored');
  expect(await member.list('workouts')).toMatchObject([{ startedAt: at(2) }]);
});

const valuesOf = async (member, wanted) =>
  (await member.list('records')).filter(({ type }) => type === wanted).map(({ value }) => value);

test('steps are one record for each day and source, whatever source the value claims', async () => {
  const { member, send } = await start();
  const steps = (count, options) =>
    send('stepCount', { date: TODAY, steps: count, source: 'manual' }, options);
  expect(await steps(3000)).toBe('added');
  expect(await steps(5000, { externalId: 'b' })).toBe('updated');
  expect(await steps(3000)).toBe('ignored');
  expect(await steps(4000, { provider: 'healthPlatform' })).toBe('added');
  expect(await valuesOf(member, 'stepCount')).toMatchObject([
    { source: 'watch', steps: 5000 },
    { source: 'healthPlatform', steps: 4000 },
  ]);
});

test('a habit is found by its name, and the higher count wins', async () => {
  const { server, member, send, call } = await start();
  const habit = await member.save('habit', { name: 'Water', targetPerDay: 8 });
  const own = (count) =>
    member.save('habitLog', { habitId: habit.id, date: TODAY, count }, { id: `${habit.id}:${TODAY}` });
  const count = (number) => send('habitLog', { habitName: ' water', date: TODAY, count: number });
  await own(4);
  expect(await count(3)).toBe('ignored');
  expect(await count(6)).toBe('updated');
  await own(5);
  expect(await count(6)).toBe('ignored');
  expect(await valuesOf(member, 'habitLog')).toMatchObject([{ count: 5, target: 8 }]);

  const unknown = await call('habitLog', { habitName: 'Tea', date: TODAY, count: 1 });
  expect(unknown.body.error.message).toBe('You have no habit called “Tea”.');
  const theirs = await call(
    'habitLog',
    { habitId: habit.id, date: TODAY, count: 9 },
    { as: await server.member() },
  );
  expect(theirs.status).toBe(404);
});
