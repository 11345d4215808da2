import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { groupBy } from '@/domain/collections';
import { anyLife } from '@/test/lives';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { deriveJob } from './derive';
import { readHistory } from './read';

vi.mock('./read', { spy: true });

const weight = (valueMetric) => ({ date: TODAY, kind: 'weight', valueMetric });
const goalRow = async (member) => (await member.list('records')).find(({ type }) => type === 'goal');
const codes = async (member) => (await member.list('badges')).map(({ code }) => code);

async function setUp() {
  const server = await startServer();
  const ann = await server.member();
  server.advance(1000);
  return { server, ann };
}

test('badges follow a write within a second, in one job, and are earned once', async () => {
  const { server, ann } = await setUp();
  await ann.save('workoutLog', SAMPLES.workoutLog());
  await ann.save('workoutLog', SAMPLES.workoutLog());
  expect(await server.db.selectFrom('job').select('kind').execute()).toEqual([{ kind: 'derive' }]);
  await server.settle();
  expect(await ann.list('badges')).toMatchObject([
    { code: 'workouts-1', earnedAt: SAMPLES.workoutLog().endedAt },
  ]);

  const { seq } = await ann.save('measurement', weight(89));
  await server.settle();
  expect((await ann.sync([], { cursor: seq })).changes).toEqual([]);
});

test('reaching a goal moves the cursor but not its stamp, and correcting the entry undoes it all', async () => {
  const { server, ann } = await setUp();
  const before = await goalRow(ann);
  const { id, seq } = await ann.save('measurement', weight(79));
  await server.settle();
  const achieved = await goalRow(ann);
  expect(achieved).toMatchObject({ editedAt: before.editedAt, value: { status: 'achieved' } });
  expect(achieved.seq).toBeGreaterThan(seq);
  expect(await codes(ann)).toContain('weight-lost-5');

  await ann.save('measurement', weight(97), { id });
  await server.settle();
  expect((await goalRow(ann)).value.status).toBe('active');
  expect(await codes(ann)).toEqual([]);
});

test('the only status that a client can set is archived, and it stays', async () => {
  const { server, ann } = await setUp();
  const { id, value } = await goalRow(ann);
  expect((await ann.save('goal', { ...value, status: 'achieved' }, { id })).value.status).toBe('active');
  await ann.save('goal', { ...value, status: 'archived' }, { id });
  await ann.save('measurement', weight(79));
  await server.settle();
  expect((await goalRow(ann)).value.status).toBe('archived');
});

test('correcting the onboarding weigh-in corrects the first goal’s start', async () => {
  const { ann } = await setUp();
  const [{ id }] = await ann.list('measurements');
  await ann.save('measurement', weight(100), { id });
  await ann.save('measurement', weight(95));
  expect(await ann.list('goals')).toMatchObject([{ startValue: 100, current: 95, progress: 25 }]);
});

test('after a weigh-in, her workouts, plans, habits and steps are not read again', async () => {
  const { server, ann } = await setUp();
  await ann.save('workoutLog', SAMPLES.workoutLog());
  await server.settle();
  await ann.save('measurement', weight(79));
  readHistory.mockClear();
  await deriveJob.run(server.services, { userId: ann.id });
  const read = new Set(readHistory.mock.calls.flatMap(([, , types]) => types));
  expect([...read].sort()).toEqual(['goal', 'measurement', 'profile', 'userBadge']);
  expect(await codes(ann)).toEqual(expect.arrayContaining(['workouts-1', 'weight-lost-5']));
});

test('working out only what each save can have moved leaves nothing for a full run to change', async () => {
  const server = await startServer();
  const derived = async ({ id }) => {
    const hers = (table) => server.db.selectFrom(table).selectAll().where('userId', '=', id);
    return Promise.all([
      hers('userBadge').orderBy('id').execute(),
      hers('measureBest').orderBy('measure').execute(),
      hers('recentRecords').execute(),
    ]);
  };
  for (const life of fc.sample(anyLife(TODAY), { seed: 11, numRuns: 6 })) {
    const ann = await server.member();
    const saves = [...groupBy(life(ann.id), ({ type }) => type).values()];
    const deletions = saves.map((changes) =>
      changes.filter((_, index) => index % 2).map((change) => ({ ...change, value: null })),
    );
    for (const changes of [...saves, ...deletions]) {
      await server.put(ann, changes);
      await deriveJob.run(server.services, { userId: ann.id });
      const partly = await derived(ann);
      await deriveJob.run(server.services, { userId: ann.id, everything: true });
      expect(partly).toEqual(await derived(ann));
    }
  }
});
