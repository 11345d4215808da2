import { expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { upTo } from '@/test/records';
import { SAMPLES } from '@/test/samples';
import { eventually, startServer } from '@/test/server';
import { enqueue } from './queue';
import { runJobs } from './runner';

async function setUp(run, { workers = 1, ...options } = {}) {
  const server = await startServer();
  const runs = [];
  const job = { kind: 'test', ...options, run: async (_, payload) => run(runs.push(payload)) };
  for (let started = 0; started < workers; started++) onTestFinished(runJobs(server.services, [job]));
  return {
    server,
    runs,
    ask: (payload, delayMs) => server.services.transact((tx) => enqueue(tx, job, payload, delayMs)),
    rows: () => server.db.selectFrom('job').selectAll().execute(),
  };
}

test('a job survives a restart', async () => {
  const server = await startServer({ onDisk: true });
  const ann = await server.member();
  await ann.save('workoutLog', SAMPLES.workoutLog());
  await server.restart();
  expect(await ann.list('badges')).toEqual([]);
  await server.settle();
  expect(await ann.list('badges')).toMatchObject([{ code: 'workouts-1' }]);
});

test('workers share the jobs, and run each once', async () => {
  const { server, runs, ask } = await setUp(() => undefined, { workers: 3 });
  for (const index of upTo(20)) await ask(index, 500);
  await server.settle();
  expect(runs.toSorted((a, b) => a - b)).toEqual(upTo(20));
});

test('a job that a dead server held is taken over when its lease ends, and not before', async () => {
  const { server, runs, ask } = await setUp(() => undefined);
  await ask('held', 1);
  await server.db
    .updateTable('job')
    .set({ leasedUntil: server.now() + MINUTE_MS })
    .execute();
  server.advance(10);
  await ask('free');
  await eventually(() => expect(runs).toEqual(['free']));
  server.advance(MINUTE_MS);
  await server.settle();
  expect(runs).toEqual(['free', 'held']);
});

test('a failing job waits longer each time, until its last attempt', async () => {
  const { server, runs, ask, rows } = await setUp(() => Promise.reject(new Error('No')), { maxAttempts: 3 });
  await ask('x');
  for (const wait of [1000, 2000]) {
    await eventually(async () => expect(await rows()).toMatchObject([{ runAt: server.now() + wait }]));
    server.advance(wait);
  }
  await server.settle();
  expect([runs.length, server.errors.splice(0).length, await rows()]).toEqual([3, 3, []]);
});

test('a job that is asked for again while it runs, runs again', async () => {
  const { server, runs, ask } = await setUp((count) => count === 1 && ask('x'));
  await ask('x');
  await server.settle();
  expect(runs).toEqual(['x', 'x']);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with waitsForQuiet %s, a job asked for twice has run %i times by its first time',
  async (waitsForQuiet, early) => {
    const { server, runs, ask } = await setUp(() => undefined, { waitsForQuiet });
    await ask('same', 900);
    server.advance(800);
    await ask('same', 1500);
    await server.settle();
    expect(runs).toHaveLength(early);
    await server.settle();
    expect(runs).toHaveLength(1);
  },
);
