import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '@/domain/calendar';
import { introduce } from '@/test/client';
import { LIFT_ID, putSamples, SAMPLES } from '@/test/samples';
import { NOW, startServer, TODAY } from '@/test/server';

const weight = (valueMetric, date = TODAY) => ({ date, kind: 'weight', valueMetric });

async function setUp(answers) {
  const server = await startServer();
  return { server, ann: await server.member(answers), id: randomUUID() };
}

test('each write gets its own verdict, and a bad one stops none of the rest', async () => {
  const { ann } = await setUp({ units: 'imperial' });
  const { results } = await ann.sync([
    { type: 'measurement', value: weight(400) },
    { type: 'measurement', value: weight(88, addDays(TODAY, 1)) },
    { type: 'constructor', value: {} },
    { type: 'measurement', id: 'not-a-uuid', value: weight(88) },
    { type: 'measurement', value: 'eighty' },
    { type: 'habit', value: { name: 'a\u0000b', targetPerDay: 1 } },
    { type: 'workoutLog', value: { ...SAMPLES.workoutLog(), sets: [{ exerciseId: randomUUID() }] } },
    { type: 'measurement', value: weight(88) },
  ]);
  expect(results.map(({ status, error }) => error?.field ?? error?.code ?? status)).toEqual([
    'valueMetric',
    'date',
    'type',
    'id',
    'invalid',
    'name',
    'exerciseId',
    'applied',
  ]);
  expect(results[0].error.message).toBe('Weight must be in the range 55.2–771.6 lb.');
  expect(await ann.list('measurements')).toHaveLength(2);
});

test('a rejected or superseded edit comes back with the record as it stands', async () => {
  const { ann, id } = await setUp();
  const row = await ann.save('measurement', weight(88), { id });
  expect(await ann.write('measurement', weight(400), { id })).toMatchObject({ status: 'rejected', row });
  expect(await ann.write('measurement', weight(87), { id, editedAt: NOW - 1 })).toMatchObject({
    status: 'superseded',
    row,
  });
});

test('on a tie the later arrival wins, and a fast clock is clamped to the server’s', async () => {
  const { server, ann, id } = await setUp();
  expect((await ann.save('measurement', weight(88), { id, editedAt: NOW + DAY_MS })).editedAt).toBe(NOW);
  expect((await ann.save('measurement', weight(87), { id, editedAt: NOW })).value.valueMetric).toBe(87);
  server.advance(-5000);
  expect((await ann.write('measurement', weight(86), { id, editedAt: NOW + 1 })).status).toBe('applied');
});

test('a write that is sent again changes nothing, and keeps its verdict', async () => {
  const { ann, id } = await setUp();
  const good = { writeId: 'good', type: 'measurement', id, value: weight(88) };
  const early = { writeId: 'early', type: 'habitLog', id: `${id}:${TODAY}`, value: {} };
  const first = await ann.sync([good, early, good]);
  const edited = await ann.save('measurement', weight(87), { id });

  const again = await ann.sync([good, early], { cursor: edited.seq });
  expect(first.results[2]).toEqual(first.results[0]);
  expect(again).toMatchObject({
    results: [{ status: 'applied', row: edited }, first.results[1]],
    changes: [],
  });
});

test('one user’s receipts mean nothing to another', async () => {
  const { server, ann } = await setUp();
  await ann.save('measurement', weight(88), { writeId: '1' });
  expect(
    (await (await server.member()).save('measurement', weight(70), { writeId: '1' })).value.valueMetric,
  ).toBe(70);
});

test('a deletion is a tombstone, which an older edit cannot undo and a newer one can', async () => {
  const { ann, id } = await setUp();
  const { seq } = await ann.save('measurement', weight(88), { id, editedAt: NOW - 10 });
  await ann.save('measurement', null, { id });
  expect((await ann.sync([], { cursor: seq })).changes).toMatchObject([{ id, value: null }]);
  expect(await ann.list('measurements')).toHaveLength(1);
  expect((await ann.write('measurement', weight(87), { id, editedAt: NOW - 5 })).status).toBe('superseded');
  expect((await ann.write('measurement', weight(87), { id })).status).toBe('applied');
});

test('a workout done offline is accepted after the coach has removed it from the plan', async () => {
  const { server, ann } = await setUp();
  const { planWorkout } = await putSamples(server, ann);
  await server.put(ann, [{ ...planWorkout, value: null }]);
  const verdict = await ann.write('workoutLog', SAMPLES.workoutLog({ planWorkout: planWorkout.id }));
  expect(verdict.status).toBe('applied');
});

test('an id or a reference cannot name a record of another type', async () => {
  const { ann, id } = await setUp();
  await ann.save('habit', SAMPLES.habit(), { id });
  expect((await ann.write('measurement', weight(88), { id })).error).toMatchObject({
    code: 'notFound',
    field: 'id',
  });
  expect((await ann.write('workoutLog', SAMPLES.workoutLog({ planWorkout: id }))).error.field).toBe(
    'planWorkoutId',
  );
});

test('no record can take the id of an account whose profile is still to be made', async () => {
  const { server, ann } = await setUp();
  const coach = await server.account('coach');
  expect((await ann.write('habit', SAMPLES.habit(), { id: coach.id })).status).toBe('rejected');
  expect((await (await introduce(coach)).get('/me')).onboarded).toBe(true);
});

test('a profile edit cannot set the role, the coach or the baseline', async () => {
  const { server, ann, id } = await setUp();
  const before = await ann.get('/me');
  const baseline = { measurementId: id, date: TODAY, weightKg: 300 };
  const value = { ...before, name: 'Annie', role: 'admin', coachId: (await server.admin()).id, baseline };
  await ann.save('profile', value, { id: ann.id });
  expect(await ann.get('/me')).toEqual({ ...before, name: 'Annie' });
});

test('a new time zone counts for the writes that follow it in the same request', async () => {
  const { server, ann } = await setUp();
  server.setTime(`${TODAY}T13:00:00Z`);
  await ann.refresh();
  const { results } = await ann.sync([
    { type: 'profile', id: ann.id, value: { name: 'Ann', timeZone: 'Pacific/Auckland' } },
    { type: 'measurement', value: weight(88, addDays(TODAY, 1)) },
  ]);
  expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
});

test('records with only the public fields are accepted, and get their defaults', async () => {
  const { ann, id } = await setUp();
  const { startedAt, endedAt } = SAMPLES.workoutLog();
  const { results } = await ann.sync([
    {
      type: 'workoutLog',
      value: { startedAt, endedAt, source: 'app', sets: [{ exerciseId: LIFT_ID, reps: 8, weightKg: 0 }] },
    },
    { type: 'measurement', value: { ...weight(88), source: 'manual' } },
    {
      type: 'mealEntry',
      value: { date: TODAY, slot: 'lunch', name: 'Soup', portion: 'Bowl', kcal: 0, source: 'manual' },
    },
    { type: 'habit', id, value: { name: 'Water', targetPerDay: 8, unit: 'glasses', active: true } },
    { type: 'habitLog', id: `${id}:${TODAY}`, value: { habitId: id, date: TODAY, count: 3 } },
    { type: 'goal', value: { type: 'steps', target: 8000, unit: 'steps', startValue: 0, status: 'active' } },
  ]);
  expect(results.map(({ row, error }) => row?.value ?? error)).toMatchObject([
    { date: TODAY, sets: [{ type: 'work', weightKg: 0 }] },
    { takenAt: new Date(NOW).toISOString() },
    { kcal: 0, proteinG: null },
    { active: true },
    { target: 8 },
    { startDate: TODAY },
  ]);
});
