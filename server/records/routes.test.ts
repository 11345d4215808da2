import { expect, test } from 'vitest';
import { addDays } from '@/domain/calendar';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';

async function allPages(person, path) {
  const pages = [await person.get(path)];
  while (pages.at(-1).next) pages.push(await person.get(`${path}&after=${pages.at(-1).next}`));
  return pages.flatMap(({ items }) => items);
}

test('logs are paged oldest first, between two dates that both count', async () => {
  const ann = await (await startServer()).member();
  const dates = [0, 2, 1, 2, 2, 4, 3].map((daysAgo) => addDays(TODAY, -daysAgo));
  await ann.sync(dates.map((date) => ({ type: 'mealEntry', value: { ...SAMPLES.mealEntry(), date } })));
  const items = await allPages(ann, `/members/me/meals?limit=2&from=${dates[6]}&to=${dates[2]}`);
  expect(items.map(({ date }) => date)).toEqual(dates.toSorted().slice(1, -1));
  expect(new Set(items.map(({ id }) => id)).size).toBe(5);
  expect(items[0].userId).toBe(ann.id);
});

test.each(['/members/me/records', '/badges', '/exercises'])(
  '%s gives the same items in pages as whole',
  async (path) => {
    const ann = await (await startServer()).member();
    const { items } = await ann.get(path);
    expect(await allPages(ann, `${path}?limit=${Math.ceil(items.length / 3)}`)).toEqual(items);
  },
);

test('records can be read by type, in pages, and a coach still gets only what is shared', async () => {
  const server = await startServer();
  const coach = await server.coach();
  const ann = await server.member();
  const types = ['mealEntry', 'workoutLog', 'mealEntry', 'workoutLog', 'mealEntry'];
  await ann.sync(types.map((type) => ({ type, value: SAMPLES[type]() })));
  await ann.write('reminderPref', SAMPLES.reminderPref(), { id: `${ann.id}:reminders` });
  const read = async (person) =>
    (await allPages(person, `/members/${ann.id}/records?limit=2&types=mealEntry,reminderPref`)).map(
      ({ type }) => type,
    );
  expect(await read(ann)).toEqual(['mealEntry', 'mealEntry', 'mealEntry', 'reminderPref']);
  expect(await read(coach)).toEqual(['mealEntry', 'mealEntry', 'mealEntry']);
  expect((await ann.call('GET', '/members/me/records?types=secrets')).status).toBe(400);
});

test('a bad query is refused with its field', async () => {
  const ann = await (await startServer()).member();
  for (const query of [
    'meals?limit=0',
    'meals?limit=1001',
    'meals?limit=x',
    'meals?from=2027-02-30',
    'meals?after=%00',
    'goals?after=gone',
  ]) {
    const { status, body } = await ann.call('GET', `/members/me/${query}`);
    expect([status, body.error?.field], query).toEqual([400, /\?(\w+)/.exec(query)[1]]);
  }
});

test('the catalogue has the public badge codes, and is not sent again while it is unchanged', async () => {
  const ann = await (await startServer()).member();
  const { body, headers } = await ann.call('GET', '/badges');
  const codes =
    'workouts-1 workouts-10 workouts-50 workouts-100 habit-streak-7 habit-streak-30 personal-best weight-lost-5';
  expect(body.items.map(({ code }) => code)).toEqual(expect.arrayContaining(codes.split(' ')));
  const revalidation = { 'If-None-Match': headers.get('ETag'), 'Cache-Control': 'max-age=0' };
  expect((await ann.call('GET', '/badges', undefined, revalidation)).status).toBe(304);
});
