import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '@/domain/calendar';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';

const valuesOf = async (member, wanted) =>
  (await member.sync()).changes.filter(({ type }) => type === wanted).map(({ value }) => value);

test('calories out of range and a future date are refused', async () => {
  const member = await (await startServer()).member();
  const errorFor = async (more) =>
    (await member.write('mealEntry', { ...SAMPLES.mealEntry(), ...more })).error;
  expect(await errorFor({ kcal: 5001 })).toMatchObject({ code: 'outOfRange', field: 'kcal' });
  expect(await errorFor({ kcal: -1 })).toMatchObject({ code: 'outOfRange', field: 'kcal' });
  expect(await errorFor({ date: addDays(TODAY, 1) })).toMatchObject({ code: 'futureDate', field: 'date' });
  expect(await errorFor({ kcal: 0 })).toBeUndefined();
  expect(await errorFor({ kcal: 5000 })).toBeUndefined();
});

test('a coach’s targets are dated, and her tips can be removed', async () => {
  const server = await startServer();
  const coach = await server.coach();
  const member = await server.member();
  const [target, tip] = [`/members/${member.id}/meal-target`, `/members/${member.id}/meal-tip`];

  expect((await coach.call('PUT', target, { kcal: 900 })).body.error).toMatchObject({ field: 'kcal' });
  await coach.put(target, { kcal: 1600, proteinG: 110 });
  await coach.put(tip, { date: TODAY, body: ' Add beans ' });
  expect(await valuesOf(member, 'mealTip')).toEqual([
    { date: TODAY, body: 'Add beans', authorName: 'Cora Coleman' },
  ]);

  server.advance(DAY_MS);
  await Promise.all([coach.refresh(), member.refresh()]);
  await coach.put(target, { kcal: null });
  await coach.put(tip, { date: TODAY, body: '' });
  expect(await valuesOf(member, 'mealTip')).toEqual([null]);
  expect(await valuesOf(member, 'coachTarget')).toMatchObject([
    { date: TODAY, kcal: 1600, proteinG: 110, fatG: null },
    { date: addDays(TODAY, 1), kcal: null },
  ]);
});

test('what her target rests on is saved with her first meal, and again only when it changes', async () => {
  const server = await startServer();
  const member = await server.member();
  const nextDay = async () => {
    await server.settle();
    server.advance(DAY_MS);
    await member.refresh();
  };
  await member.save('mealEntry', SAMPLES.mealEntry());
  await nextDay();
  await member.save('mealEntry', SAMPLES.mealEntry());
  await nextDay();
  const [goal] = await member.list('goals');
  await member.save('goal', { ...goal, status: 'archived' }, { id: goal.id });
  await server.settle();
  expect(await valuesOf(member, 'targetBasis')).toMatchObject([
    { date: TODAY, heightCm: 165, hasLossGoal: true },
    { date: addDays(TODAY, 2), hasLossGoal: false },
  ]);
});

test('reaching her weight goal changes what her target rests on', async () => {
  const server = await startServer();
  const member = await server.member();
  await member.save('mealEntry', SAMPLES.mealEntry());
  await server.settle();
  await member.save('measurement', { date: TODAY, kind: 'weight', valueMetric: 79 });
  await server.settle();
  await server.settle();
  expect(await valuesOf(member, 'targetBasis')).toMatchObject([{ date: TODAY, hasLossGoal: false }]);
});
