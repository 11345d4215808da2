import { expect, test } from 'vitest';
import { startServer, TODAY } from '@/test/server';
import { healthSource, syncFrom } from './health-source';
import { createFakeHealthSource } from './health-source-fake';
import { createHttp } from './http';

async function start() {
  const server = await startServer();
  const member = await server.member();
  return {
    member,
    api: { request: createHttp(server.url, { Authorization: `Bearer ${member.accessToken}` }) },
  };
}

test('a watch’s workout is imported once, and a second sync adds no duplicate', async () => {
  const { member, api } = await start();
  const source = createFakeHealthSource({ today: TODAY, timeZone: 'Europe/London' });
  await source.requestAccess();
  expect([await syncFrom(source, 'watch', api), await syncFrom(source, 'watch', api)]).toEqual([1, 0]);
  expect(await member.list('workouts')).toMatchObject([{ title: 'Walk', source: 'watch' }]);
  expect(await syncFrom(source, 'healthPlatform', api)).toBe(3);
});

test('a sample that is refused is reported, and does not hold up the rest', async () => {
  const { member, api } = await start();
  const meal = (kcal) => ({
    externalId: `${kcal}`,
    type: 'mealEntry',
    value: { date: TODAY, slot: 'lunch', name: 'Soup', kcal },
  });
  const source = { ...healthSource, read: async () => [meal(9000), meal(200)] };
  await expect(syncFrom(source, 'healthPlatform', api)).rejects.toThrow('outOfRange');
  expect(await member.list('meals')).toMatchObject([{ kcal: 200 }]);
});
