import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { compiled } from './compiled';
import { IN_MEMORY, openSqlite } from './connect';

test('a kept query is built once for each shape, and answers with the values of each call', async () => {
  const db = openSqlite(IN_MEMORY);
  onTestFinished(() => db.destroy());
  let builds = 0;
  const joined = compiled((db, first: string[], second: (string | null)[]) => {
    builds++;
    return db.selectNoFrom([
      sql`json_array(${sql.join(first)})`.as('first'),
      sql`json_array(${sql.join(second)}, ${'fixed'})`.as('second'),
    ]);
  });
  const answer = async (first, second) =>
    Object.values((await joined(db, first, second)).rows[0]).map((list) => JSON.parse(list));

  expect(await answer(['a'], ['b', 'c'])).toEqual([['a'], ['b', 'c', 'fixed']]);
  expect(await answer(["'; --"], [null, 'f'])).toEqual([["'; --"], [null, 'f', 'fixed']]);
  expect(builds).toBe(1);
  expect(await answer(['a', 'b'], ['c'])).toEqual([
    ['a', 'b'],
    ['c', 'fixed'],
  ]);
  const many = Array.from({ length: 100 }, (_, index) => `value ${index}`);
  expect(await answer(many, ['z'])).toEqual([many, ['z', 'fixed']]);
});
