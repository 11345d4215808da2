import { expect, test } from 'vitest';
import { upTo } from '@/test/records';
import { SAMPLES } from '@/test/samples';
import { startServer } from '@/test/server';

const meals = (count) => upTo(count).map(() => ({ type: 'mealEntry', value: SAMPLES.mealEntry() }));

test('a long history comes in pages, with each row once', async () => {
  const ann = await (await startServer()).member();
  await ann.sync(meals(500));
  await ann.sync(meals(500));
  const first = await ann.sync();
  const second = await ann.sync([], { cursor: first.cursor });
  expect([first.changes.length, first.hasMore, second.hasMore]).toEqual([1000, true, false]);
  // Onboarding made three.
  expect([...first.changes, ...second.changes].map(({ seq }) => seq)).toEqual(
    upTo(1003).map((index) => index + 1),
  );
});

test('a device that pulls while others write misses nothing', async () => {
  const ann = await (await startServer()).member();
  const seen = new Map();
  let [cursor, writing] = [0, true];
  async function pull() {
    const reply = await ann.sync([], { cursor });
    for (const { id, seq } of reply.changes) seen.set(id, seq);
    cursor = reply.cursor;
  }
  async function writer(size) {
    for (let round = 0; round < 5; round++) await ann.sync(meals(size));
  }
  const writers = Promise.all([1, 2, 10, 17].map(writer)).finally(() => (writing = false));
  while (writing) await pull();
  await writers;
  await pull();
  expect([seen.size, new Set(seen.values()).size, cursor]).toEqual([153, 153, 153]);
});

test('the same write, sent five times at once, is applied once', async () => {
  const ann = await (await startServer()).member();
  const write = { writeId: 'once', id: crypto.randomUUID(), ...meals(1)[0] };
  const replies = await Promise.all(upTo(5).map(() => ann.sync([write])));
  expect(replies.map(({ results }) => results[0].row.seq)).toEqual([4, 4, 4, 4, 4]);
});

test('a device from another epoch is told the new one, and its writes wait', async () => {
  const ann = await (await startServer()).member();
  const { epoch } = await ann.sync();
  expect(await ann.sync(meals(1), { epoch: 'earlier', cursor: 99 })).toMatchObject({
    epoch,
    cursor: 0,
    results: [],
    hasMore: true,
  });
  expect(await ann.list('meals')).toEqual([]);
});

test('another version, or over 500 writes, is refused whole', async () => {
  const ann = await (await startServer()).member();
  await expect(ann.sync(meals(1), { version: 2 })).rejects.toThrow(/400 .*unsupportedVersion/);
  await expect(ann.sync(meals(501))).rejects.toThrow(/400 .*at most 500/);
  expect(await ann.list('meals')).toEqual([]);
});
