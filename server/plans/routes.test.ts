import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addDays, weekdayOf } from '@/domain/calendar';
import { startServer, TODAY } from '@/test/server';
import { builtInId } from '../catalogue/built-in-id';
import { builtInExercises } from '../catalogue/exercises';
import { starterTemplates } from '../catalogue/templates';

const templateId = builtInId('template', 'home-dumbbells');
const template = starterTemplates.find(({ id }) => id === templateId);
const request = (more) => ({ requestId: randomUUID(), templateId, startDate: TODAY, ...more });

async function world() {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member();
  const assign = async (more) =>
    (await coach.post('/plan-assignments', request({ memberIds: [member.id], ...more }))).items[0].planId;
  return { server, coach, member, assign };
}

const live = async (member, wanted) =>
  (await member.list('records'))
    .filter(({ type, value }) => type === wanted && value)
    .map(({ id, value }) => ({ ...value, id }));

const logOf = (workout) => ({
  planWorkoutId: workout.id,
  startedAt: `${TODAY}T07:00:00Z`,
  endedAt: `${TODAY}T07:30:00Z`,
  sets: [{ exerciseId: workout.items[0].exerciseId, reps: 10 }],
});

test('each member gets a copy of her own, fitted to her answers', async () => {
  const { server, coach, member } = await world();
  const other = await server.member();
  await member.save(
    'intake',
    { experience: 'beginner', weekdays: [3, 6], minutes: 30, soreJoints: ['knee'] },
    { id: `${member.id}:intake` },
  );
  await coach.post('/plan-assignments', request({ memberIds: [member.id, other.id] }));

  const fitted = await live(member, 'planWorkout');
  const used = builtInExercises.filter(({ id }) =>
    fitted.some(({ items }) => items.some((item) => item.exerciseId === id)),
  );
  expect(new Set(fitted.map(({ dayIndex }) => weekdayOf(addDays(TODAY, dayIndex))))).toEqual(new Set([3, 6]));
  expect(used.flatMap(({ equipment }) => equipment)).toEqual([]);
  expect(used.flatMap(({ joints }) => joints)).not.toContain('knee');
  expect(await live(other, 'planWorkout')).toMatchObject(template.workouts);
  expect(await live(other, 'plan')).toMatchObject([
    { title: template.title, coachId: coach.id, startDate: TODAY },
  ]);
});

test('sending an assignment again makes no second plan', async () => {
  const { member, assign } = await world();
  const requestId = randomUUID();
  expect(await assign({ requestId })).toBe(await assign({ requestId }));
  expect(await live(member, 'plan')).toHaveLength(1);
});

test('one member who is not hers refuses the whole assignment', async () => {
  const { server, coach, member } = await world();
  await server.coach();
  const stranger = await server.member();
  for (const id of [stranger.id, coach.id, randomUUID()]) {
    expect(
      (await coach.call('POST', '/plan-assignments', request({ memberIds: [member.id, id] }))).status,
    ).toBe(404);
  }
  expect(await live(member, 'plan')).toEqual([]);
});

test('assigning over a running plan asks whether to replace it or keep both', async () => {
  const { coach, member, assign } = await world();
  await assign();
  const asked = await coach.call('POST', '/plan-assignments', request({ memberIds: [member.id] }));
  expect([asked.status, asked.body.error.code]).toEqual([409, 'planRunning']);

  await assign({ whenRunning: 'keepBoth' });
  expect((await live(member, 'plan')).map(({ archivedOn }) => archivedOn)).toEqual([null, null]);
  const nextWeek = addDays(TODAY, 7);
  await assign({ whenRunning: 'replace', startDate: nextWeek });
  expect((await live(member, 'plan')).map(({ archivedOn }) => archivedOn)).toEqual([
    nextWeek,
    nextWeek,
    null,
  ]);
});

test('a plan that starts after the running one has ended needs no choice', async () => {
  const { member, assign } = await world();
  await assign();
  await assign({ startDate: addDays(TODAY, template.weeks * 7) });
  expect(await live(member, 'plan')).toHaveLength(2);
});

test('a start date in the past is refused', async () => {
  const { coach, member } = await world();
  const { body } = await coach.call(
    'POST',
    '/plan-assignments',
    request({ memberIds: [member.id], startDate: addDays(TODAY, -2) }),
  );
  expect(body.error).toMatchObject({ code: 'pastDate', field: 'startDate' });
});

test('a plan that has begun is archived and keeps its logs, and one that has not is removed', async () => {
  const { coach, member, assign } = await world();
  const begun = await assign();
  const [workout] = await live(member, 'planWorkout');
  await member.save('workoutLog', logOf(workout));
  const future = await assign({ startDate: addDays(TODAY, 3), whenRunning: 'keepBoth' });
  for (const planId of [begun, future, begun])
    await coach.post(`/members/${member.id}/plans/${planId}/archive`);

  expect(await live(member, 'plan')).toMatchObject([{ id: begun, archivedOn: TODAY }]);
  expect(await live(member, 'planWorkout')).toHaveLength(template.workouts.length);
  expect(await member.list('workouts')).toMatchObject([{ planWorkoutId: workout.id }]);
});

test('a member starts and ends a starter plan herself, but cannot end her coach’s', async () => {
  const { member, assign } = await world();
  const [{ planId }] = (await member.post('/me/plans', request())).items;
  expect(await live(member, 'plan')).toMatchObject([{ coachId: null }]);
  await member.post(`/members/me/plans/${planId}/archive`);
  expect((await member.call('POST', `/members/me/plans/${await assign()}/archive`)).status).toBe(403);
});

test('the coach’s list marks a member whose latest workout hurt', async () => {
  const { coach, member, assign } = await world();
  await assign();
  const [first] = await live(member, 'planWorkout');
  await member.save('workoutLog', { ...logOf(first), painIn: [first.items[0].exerciseId] });
  expect((await coach.get('/members')).items).toMatchObject([{ hurtLastTime: true }]);
});

test('the coach’s list shows where each member stands, and follows a pause', async () => {
  const { server, coach, member, assign } = await world();
  expect((await coach.get('/members')).items).toMatchObject([
    { id: member.id, plan: null, lastWorkoutOn: null, hurtLastTime: false },
  ]);

  const planId = await assign();
  const [first, second] = await live(member, 'planWorkout');
  await member.save('workoutLog', logOf(first));
  const dayAfterSecond = addDays(TODAY, second.dayIndex + 1);
  server.setTime(`${dayAfterSecond}T09:00:00Z`);
  await coach.refresh();
  expect((await coach.get('/members')).items).toMatchObject([
    { lastWorkoutOn: TODAY, hurtLastTime: false, plan: { state: 'running', week: 1, adherence: 50 } },
  ]);

  await coach.put(`/members/${member.id}/pauses/${randomUUID()}`, { planId, startDate: dayAfterSecond });
  expect((await coach.get('/members')).items[0].plan.state).toBe('paused');
});

test('a coach cannot pause one member’s plan in another’s name', async () => {
  const { server, coach, assign } = await world();
  const other = await server.member();
  const pause = { planId: await assign(), startDate: TODAY };
  expect((await coach.call('PUT', `/members/${other.id}/pauses/${randomUUID()}`, pause)).status).toBe(404);
});

test('the coach’s list shows rapid loss and the latest log, and follows each write', async () => {
  const { server, coach, member } = await world();
  const entry = async () => (await coach.get('/members')).items[0];
  expect(await entry()).toMatchObject({ lastLoggedOn: TODAY, rapidLossKgAWeek: null });

  server.setTime(`${addDays(TODAY, 45)}T09:00:00Z`);
  await Promise.all([coach.refresh(), member.refresh()]);
  expect((await entry()).lastLoggedOn).toBe(TODAY);
  for (const week of [3, 4, 5, 6])
    await member.save('measurement', {
      date: addDays(TODAY, week * 7),
      kind: 'weight',
      valueMetric: 90 - week * 2,
    });
  expect(await entry()).toMatchObject({
    lastLoggedOn: addDays(TODAY, 42),
    rapidLossKgAWeek: expect.closeTo(2),
  });

  await member.save('mealEntry', {
    date: addDays(TODAY, 44),
    slot: 'lunch',
    name: 'Soup',
    portion: '1 bowl',
    kcal: 300,
  });
  expect((await entry()).lastLoggedOn).toBe(addDays(TODAY, 44));
});
