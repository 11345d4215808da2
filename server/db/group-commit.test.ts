import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { IN_MEMORY, openSqlite } from './connect';
import { groupCommits } from './group-commit';

async function open() {
  const db = openSqlite(IN_MEMORY);
  onTestFinished(() => db.destroy());
  await sql`create table note (id integer primary key, parent integer references note deferrable initially deferred)`.execute(
    db,
  );
  const transact = groupCommits(db);
  const add = (id, parent, after) =>
    transact(async (trx) => {
      await trx.insertInto('note').values({ id, parent }).execute();
      return after?.() ?? id;
    });
  const saved = async () => (await db.selectFrom('note').select('id').execute()).map(({ id }) => id);
  return { add, saved };
}

test('work that fails leaves nothing, and does not take the rest of its group with it', async () => {
  const { add, saved } = await open();
  const outcomes = await Promise.allSettled([
    add(1),
    add(2, null, () => Promise.reject(new Error('No'))),
    add(3),
  ]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([1, 'No', 3]);
  expect(await saved()).toEqual([1, 3]);
});

test('when the commit itself fails, nobody is told that their work was saved, and later work goes on', async () => {
  const { add, saved } = await open();
  const [first, orphan] = await Promise.allSettled([add(1), add(2, 99)]);
  expect(orphan.status).toBe('rejected');
  await add(3);
  expect(await saved()).toEqual(first.status === 'fulfilled' ? [1, 3] : [3]);
});
