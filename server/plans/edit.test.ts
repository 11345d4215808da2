import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/calendar';
import { planSchema, planWorkoutSchema } from '@/domain/training/plan';
import { startServer, TODAY } from '@/test/server';
import { builtInExercises } from '../catalogue/exercises';

const exerciseId = builtInExercises.find(({ kind }) => kind === 'load').id;
const on = (dayIndex, title = 'New', id = undefined) => ({
  id,
  dayIndex,
  title,
  items: [{ exerciseId, sets: 3, reps: 8 }],
});

/** Two weeks, with workouts on days 0, 2, 4 and 9. Today is day 2. */
async function world({ timeZone = 'Europe/London', ...planned } = {}) {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member({ timeZone });
  const planId = randomUUID();
  const plan = planSchema.parse({ title: 'Plan', weeks: 2, startDate: addDays(TODAY, -2), ...planned });
  const ids = Object.fromEntries([0, 2, 4, 9].map((day) => [day, randomUUID()]));
  await server.put(member, [
    { type: 'plan', id: planId, value: plan },
    ...Object.entries(ids).map(([day, id]) => ({
      type: 'planWorkout',
      id,
      value: planWorkoutSchema.parse({ ...on(Number(day), 'Old'), planId }),
    })),
  ]);
  const edit = (workouts, more) =>
    coach.call('PUT', `/members/${member.id}/plans/${planId}`, {
      title: 'Plan',
      weeks: 2,
      workouts,
      ...more,
    });
  const rows = async () => (await member.list('records')).filter(({ type }) => type.startsWith('plan'));
  const days = async () =>
    (await rows())
      .filter(({ type, value }) => type === 'planWorkout' && value)
      .map(({ id, value }) => [value.dayIndex, value.title, id])
      .sort(([a], [b]) => a - b);
  const log = (day) =>
    member.save('workoutLog', {
      planWorkoutId: ids[day],
      startedAt: `${TODAY}T07:00:00Z`,
      endedAt: `${TODAY}T07:30:00Z`,
    });
  return { server, coach, member, ids, edit, rows, days, log };
}

test('a full week and a finished plan stay earned when the coach adds to them', async () => {
  const { server, member, ids, edit, log } = await world();
  const planBadges = async () =>
    (await server.settle().then(() => member.list('badges'))).filter(({ code }) => code.startsWith('plan'));
  for (const day of [0, 2, 4, 9]) await log(day);
  const earned = await planBadges();
  expect(earned.map(({ code }) => code).sort()).toEqual(['plan-weeks-1', 'plans-finished-1']);

  const added = [5, 10, 15, 16].map((day) => on(day));
  const kept = Object.entries(ids).map(([day, id]) => on(Number(day), 'Old', id));
  expect((await edit([...kept, ...added], { weeks: 3 })).status).toBe(204);
  expect(await planBadges()).toEqual(earned);
});

test('moving every workout that is left does not finish the plan', async () => {
  const { server, member, edit, log } = await world();
  for (const day of [0, 2]) await log(day);
  expect((await edit([on(0), on(2), on(8), on(12)])).status).toBe(204);
  await server.settle();
  expect((await member.list('badges')).map(({ code }) => code)).toEqual(['workouts-1']);
});

test('an edit changes, moves, adds and removes from today on, and leaves the past alone', async () => {
  const { ids, edit, days, rows } = await world();
  const reply = await edit([on(0), on(1), on(2), on(5, 'Moved', ids[4]), on(15)], {
    title: 'Longer',
    weeks: 3,
  });
  expect(reply.status).toBe(204);
  expect(await days()).toEqual([
    [0, 'Old', ids[0]],
    [2, 'New', ids[2]],
    [5, 'Moved', ids[4]],
    [15, 'New', expect.any(String)],
  ]);
  expect((await rows()).find(({ type }) => type === 'plan').value).toMatchObject({
    title: 'Longer',
    weeks: 3,
  });
});

test('a workout that she has done is not changed, moved or removed, even one done early', async () => {
  const { ids, edit, days, log } = await world();
  const before = await days();
  for (const day of [2, 4, 9]) await log(day);
  expect((await edit([on(2), on(5, 'Moved', ids[4])])).status).toBe(204);
  expect(await days()).toEqual(before);
  expect((await edit([], { weeks: 1 })).body.error.code).toBe('afterLastWeek');
});

test('a missed workout that she moved to tomorrow can still be edited', async () => {
  const { member, ids, edit, days } = await world();
  await member.save('workoutChange', { planWorkoutId: ids[0], movedToDay: 3 }, { id: `${ids[0]}:change` });
  await edit([on(0)]);
  expect(await days()).toEqual([[0, 'New', ids[0]]]);
});

test("today is the member's, not the coach's", async () => {
  // It is still the day before in Honolulu.
  const { edit, days } = await world({ timeZone: 'Pacific/Honolulu' });
  await edit([on(1)]);
  expect((await days()).map(([day]) => day)).toEqual([0, 1]);
});

test('sending the same edit again writes nothing', async () => {
  const { ids, edit, rows } = await world();
  const workouts = [on(3), on(4), on(5, 'Moved', ids[4])];
  await edit(workouts);
  const after = await rows();
  await edit(workouts);
  expect(await rows()).toEqual(after);
});

test('an id from outside the plan, or one given twice, is not taken over', async () => {
  const { member, ids, edit, days } = await world();
  await edit([on(5, 'A', ids[4]), on(6, 'B', ids[4]), on(7, 'C', member.id)]);
  const kept = (await days()).map(([, , id]) => id);
  expect(new Set([...kept, member.id]).size).toBe(5);
});

test('an archived or unknown plan is refused, and a bad edit changes nothing', async () => {
  const archived = await world({ archivedOn: TODAY });
  expect((await archived.edit([on(4)])).body.error.code).toBe('readOnly');

  const { coach, member, edit, rows } = await world();
  const before = await rows();
  expect((await edit([on(4), on(14)], { title: 'Changed' })).status).toBe(400);
  const elsewhere = `/members/${member.id}/plans/${randomUUID()}`;
  expect((await coach.call('PUT', elsewhere, { title: 'Plan', weeks: 1, workouts: [] })).status).toBe(404);
  expect(await rows()).toEqual(before);
});
