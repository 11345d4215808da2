import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_MEDIA_MB, MAX_RECORDS_MB } from '@/domain/allowances';
import { MAX_GOALS } from '@/domain/goals/record';
import { MAX_HABITS } from '@/domain/habits/habit';
import { MEGABYTE } from '@/domain/media';
import { MAX_REQUEST_BYTES } from '@/domain/sync';
import { PASSWORD } from '@/test/client';
import { plainPicture } from '@/test/photos';
import { stored, upTo } from '@/test/records';
import { LIFT_ID, SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { listenAs, openSocket } from '@/test/socket';
import { upload } from '@/test/videos';
import { MAX_SOCKETS_EACH } from './events/socket';
import { MAX_JSON_DEPTH, MAX_JSON_LIST, MAX_JSON_VALUES } from './http/read-json';

const refusal = (status, code) => ({ status, body: { error: { code, message: expect.any(String) } } });
const rejected = (code) => ({ status: 'rejected', error: { code } });
const copies = (count, value) => Array(count).fill(value);

test('a body that is too deep, too long or too full, and headers that are too large, are refused', async () => {
  const ann = await (await startServer()).member();
  for (const extra of [
    upTo(MAX_JSON_DEPTH).reduce((inner) => [inner], 0),
    copies(MAX_JSON_LIST + 1, 0),
    copies(MAX_JSON_VALUES / 1000, copies(1000, 0)),
  ]) {
    expect(await ann.call('POST', '/sync', { version: 1, extra })).toMatchObject(
      refusal(413, 'requestTooComplex'),
    );
  }
  expect(await ann.call('GET', '/me', undefined, { Cookie: 'x'.repeat(17_000) })).toMatchObject(
    refusal(431, 'headersTooLarge'),
  );
});

test('a password of a million accents is refused before it is normalised', async () => {
  const { anonymous } = await startServer();
  const body = { email: 'a@example.test', password: `a${'\u0301\u0323'.repeat(500_000)}` };
  expect(await anonymous.call('POST', '/auth/login', body)).toMatchObject(refusal(400, 'passwordTooLong'));
});

test('logins to one account are limited across addresses', async () => {
  const { anonymous } = await startServer({ env: { TRUST_PROXY: '1', RATE_LIMIT_SCALE: '0.005' } });
  const login = async (name, host) => {
    const body = { email: `${name}@example.test`, password: PASSWORD };
    return (await anonymous.call('POST', '/auth/login', body, { 'X-Forwarded-For': `192.0.2.${host}` }))
      .status;
  };
  expect([await login('a', 1), await login('a', 2), await login('b', 2)]).toEqual([401, 429, 401]);
});

test('synced writes are counted one by one', async () => {
  const ann = await (await startServer({ env: { RATE_LIMIT_SCALE: '0.003' } })).member();
  const writes = copies(500, { type: 'unknown', value: null });
  await ann.sync(writes);
  await expect(ann.sync(writes)).rejects.toThrow('429');
  expect((await ann.sync()).results).toEqual([]);
});

test('a socket past her limit is closed, and the others stay open', async () => {
  const server = await startServer();
  const [ann, bea] = [await server.member(), await server.member()];
  const [first] = await Promise.all(upTo(MAX_SOCKETS_EACH).map(() => listenAs(server, ann)));
  expect(await (await openSocket(server, { type: 'auth', token: ann.accessToken })).closed).toBe(1013);
  await listenAs(server, bea);
  await first.receives({ type: 'sync', cursor: (await ann.save('habit', SAMPLES.habit())).seq });
});

test('once her records fill her allowance she can only delete, which makes room', async () => {
  const server = await startServer();
  const ann = await server.member();
  const { id } = await ann.save('mealEntry', SAMPLES.mealEntry());
  const full = { recordBytes: MAX_RECORDS_MB * MEGABYTE };
  await server.settle();
  await server.db.updateTable('account').set(full).where('id', '=', ann.id).execute();
  expect(await ann.write('habit', SAMPLES.habit())).toMatchObject(rejected('recordsFull'));
  expect(await ann.write('habit', null)).toMatchObject(rejected('recordsFull'));
  await ann.save('mealEntry', null, { id });
  await ann.save('habit', SAMPLES.habit());
});

test('a reply to sync holds no more than a request may', async () => {
  const server = await startServer();
  const ann = await server.member();
  const notes = copies(100, { exerciseId: LIFT_ID, text: '🍅'.repeat(150) });
  const { id: _, ...value } = stored('workoutLog', { ...SAMPLES.workoutLog(), notes });
  await server.put(
    ann,
    upTo(80).map(() => ({ type: 'workoutLog', id: randomUUID(), value })),
  );
  const first = await ann.sync();
  expect(Buffer.byteLength(JSON.stringify(first))).toBeLessThan(MAX_REQUEST_BYTES);
  const second = await ann.sync([], { cursor: first.cursor });
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.changes, ...second.changes].filter(({ type }) => type === 'workoutLog')).toHaveLength(80);
});

test('once her files fill her allowance, no more are taken', async () => {
  const server = await startServer();
  const [ann, bea] = [await server.member(), await server.member()];
  const picture = await plainPicture().jpeg().toBuffer();
  await upload(server, ann, picture);
  await server.db
    .updateTable('media')
    .set({ bytes: MAX_MEDIA_MB.member * MEGABYTE })
    .execute();
  expect(await upload(server, ann, picture)).toMatchObject(refusal(413, 'mediaFull'));
  expect((await upload(server, bea, picture)).status).toBe(200);
});

test.each([
  ['habit', MAX_HABITS, SAMPLES.habit(), 'tooManyHabits'],
  [
    'goal',
    MAX_GOALS,
    { type: 'workoutsPerWeek', target: 3, unit: 'workouts', startValue: 0, startDate: TODAY },
    'tooManyGoals',
  ],
])(
  'she can add no %s past the %i that she may keep, but can still change one',
  async (type, most, input, code) => {
    const server = await startServer();
    const ann = await server.account('member');
    const { id: _, ...value } = stored(type, input);
    const [{ id }] = await server.put(
      ann,
      upTo(most - 1).map(() => ({ type, id: randomUUID(), value })),
    );
    const { results } = await ann.sync([
      { type, value },
      { type, value },
      { type, value, id },
    ]);
    expect(results).toMatchObject([{ status: 'applied' }, rejected(code), { status: 'applied' }]);
  },
);
