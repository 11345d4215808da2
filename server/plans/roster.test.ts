import { expect, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { startServer } from '@/test/server';
import { prepareRosters, readRoster } from './roster';
import { readRosterEntries } from './roster-entries';

vi.mock('./roster-entries', { spy: true });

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
