import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '@/test/server';
import { builtInExercises } from '../catalogue/exercises';
import { starterTemplates } from '../catalogue/templates';

const item = { exerciseId: builtInExercises.find(({ kind }) => kind === 'load').id, sets: 3, reps: 8 };
const workout = { dayIndex: 0, title: 'Monday', items: [item] };
const details = { title: 'Mine', weeks: 1, workouts: [workout] };
const own = async (coach) => (await coach.get('/plan-templates')).items.filter(({ coachId }) => coachId);

test('a coach creates, replaces and deletes a template that nobody else sees', async () => {
  const server = await startServer();
  const [coach, other] = [await server.coach(), await server.coach()];
  const { id } = await coach.post('/plan-templates', { ...details, coachId: other.id });
  await coach.put(`/plan-templates/${id}`, { ...details, title: 'Renamed', gentle: true });
  expect(await own(coach)).toMatchObject([{ id, coachId: coach.id, title: 'Renamed', gentle: true }]);
  expect(await own(other)).toEqual([]);
  await coach.ok('DELETE', `/plan-templates/${id}`);
  expect(await own(coach)).toEqual([]);
  expect((await coach.call('DELETE', `/plan-templates/${id}`)).status).toBe(204);
});

test('a retry after a lost reply makes no second template', async () => {
  const coach = await (await startServer()).coach();
  const [posted, put] = [randomUUID(), randomUUID()];
  for (let attempt = 0; attempt < 2; attempt++) {
    await coach.post('/plan-templates', { ...details, id: posted });
    await coach.put(`/plan-templates/${put}`, details);
  }
  expect((await own(coach)).map(({ id }) => id)).toEqual([posted, put].sort());
});

test("starter plans and other coaches' templates are not found, and stay as they were", async () => {
  const server = await startServer();
  const [coach, other] = [await server.coach(), await server.coach()];
  const theirs = await other.post('/plan-templates', details);
  const before = await other.get('/plan-templates');
  const taken = { ...details, title: 'Taken' };
  for (const id of [theirs.id, starterTemplates[0].id]) {
    expect((await coach.call('POST', '/plan-templates', { ...taken, id })).status).toBe(404);
    expect((await coach.call('PUT', `/plan-templates/${id}`, taken)).status).toBe(404);
    expect((await coach.call('DELETE', `/plan-templates/${id}`)).status).toBe(404);
  }
  expect((await coach.call('PUT', '/plan-templates/nonsense', taken)).status).toBe(404);
  expect(await other.get('/plan-templates')).toEqual(before);
});

test('a plan that makes no sense is refused, naming the field', async () => {
  const coach = await (await startServer()).coach();
  const withItem = (change) => ({ workouts: [{ ...workout, items: [{ ...item, ...change }] }] });
  for (const [change, code, field] of [
    [{ weeks: 53 }, 'outOfRange', 'weeks'],
    [{ workouts: [] }, 'tooFew', 'workouts'],
    [{ workouts: [{ ...workout, dayIndex: 7 }] }, 'afterLastWeek', 'workouts.0.dayIndex'],
    [{ workouts: [workout, workout] }, 'oneWorkoutADay', 'workouts.1.dayIndex'],
    [withItem({ repsMax: 5 }), 'rangeOutOfOrder', 'workouts.0.items.0.repsMax'],
    [withItem({ exerciseId: randomUUID() }), 'unknownExercise', 'workouts.0.items.0.exerciseId'],
  ]) {
    const { status, body } = await coach.call('POST', '/plan-templates', { ...details, ...change });
    expect([status, body.error.code, body.error.field]).toEqual([400, code, field]);
  }
  expect(await own(coach)).toEqual([]);
});
