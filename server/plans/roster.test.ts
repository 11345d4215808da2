import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { addDays, DAY_MS } from '@/domain/calendar';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { builtInId } from '../catalogue/built-in-id';
import { prepareRosters, readRoster } from './roster';
import { readRosterEntries } from './roster-entries';
import { readSchedules } from './schedule';

vi.mock('./roster-entries', { spy: true });
vi.mock('./schedule', { spy: true });

test('once a day’s lists are prepared, a request works out only the members who have changed since', async () => {
  const server = await startServer();
  const coach = await server.coach();
  const [, bea] = [await server.member(), await server.member({ name: 'Bea' })];
  await server.settle();
  async function workedOut() {
    readRosterEntries.mockClear();
    expect((await readRoster(server.services, coach.id, { limit: 10 })).items).toHaveLength(2);
    return readRosterEntries.mock.calls.flatMap(([, members]) => members.map(({ id }) => id));
  }

  await prepareRosters(server.services);
  await bea.save('habit', { name: 'Water', targetPerDay: 8, unit: 'glasses' });
  await server.settle();
  expect(await workedOut()).toEqual([bea.id]);

  server.advance(DAY_MS);
  await prepareRosters(server.services);
  expect(await workedOut()).toEqual([]);
});

test('her plans are read again after a workout or a new day, and not after a weigh-in', async () => {
  const server = await startServer();
  const coach = await server.coach();
  const ann = await server.member();
  const templateId = builtInId('template', 'home-dumbbells');
  await coach.post('/plan-assignments', {
    requestId: randomUUID(),
    templateId,
    startDate: TODAY,
    memberIds: [ann.id],
  });
  const planned = (await ann.list('records')).find(({ type }) => type === 'planWorkout');
  async function readsPlans(today) {
    readSchedules.mockClear();
    const { items } = await readRoster(server.services, coach.id, { limit: 10 });
    const wereRead = readSchedules.mock.calls.length > 0;
    expect(items).toEqual(await readRosterEntries(server.db, [{ id: ann.id, today }]));
    return wereRead;
  }

  await prepareRosters(server.services);
  await ann.save('measurement', { date: TODAY, kind: 'weight', valueMetric: 89 });
  expect(await readsPlans(TODAY)).toBe(false);
  await ann.save('workoutLog', { ...SAMPLES.workoutLog(), planWorkoutId: planned.id });
  expect(await readsPlans(TODAY)).toBe(true);
  server.advance(DAY_MS);
  expect(await readsPlans(addDays(TODAY, 1))).toBe(true);
});
