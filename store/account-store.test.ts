import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { startWorkout, toWorkoutLog } from '@/domain/training/active/workout';
import { memoryStorage, NETWORKS, openDevice } from '@/test/device';
import { upTo } from '@/test/records';
import { SAMPLES } from '@/test/samples';
import { eventually, NOW, startServer, TODAY } from '@/test/server';
import { selectSaveState } from './selectors';

const meal = (name, id) => ({ type: 'mealEntry', id, value: { ...SAMPLES.mealEntry(), name } });
const names = (records) => records.map(({ name }) => name).sort();

async function setUp(options) {
  const server = await startServer();
  const ann = await server.member();
  const phone = await openDevice(server, ann, options);
  await phone.sync();
  return { server, ann, phone, id: randomUUID() };
}

test('offline, a save shows at once as pending, survives a restart, and is sent once', async () => {
  const { ann, phone, id } = await setUp();
  phone.network = NETWORKS.down;
  await phone.save(meal('Soup', id));
  expect(phone.state().syncProblem).toMatchObject({ code: 'offline' });
  await phone.restart();
  expect([names(phone.shown('mealEntry')), selectSaveState(phone.state(), id)]).toEqual([
    ['Soup'],
    'pending',
  ]);

  await phone.syncOver(NETWORKS.losesReplies);
  await phone.syncOver(NETWORKS.up);
  expect([selectSaveState(phone.state(), id), phone.state().syncProblem]).toEqual(['saved', null]);
  expect(names(await ann.list('meals'))).toEqual(['Soup']);
});

test('a failed sync is tried again without being asked', async () => {
  const { phone } = await setUp({ network: NETWORKS.down });
  await phone.save(meal('Soup'));
  phone.network = NETWORKS.up;
  await eventually(() => expect(phone.pending()).toEqual([]));
});

test('edits that break a rule are refused on the device, all together', async () => {
  const { phone } = await setUp();
  const heavy = { type: 'measurement', value: { date: TODAY, kind: 'weight', valueMetric: 400 } };
  await expect(phone.save(meal('Soup'), heavy)).rejects.toMatchObject({ problem: { code: 'outOfRange' } });
  await phone.restart();
  expect([phone.state().outbox, phone.shown('mealEntry')]).toEqual([[], []]);
});

test('a rejected write blocks nothing, and waits to be fixed or discarded', async () => {
  const { ann, phone, id } = await setUp({ network: NETWORKS.down });
  const orphan = (logId) => ({
    type: 'workoutLog',
    id: logId,
    value: SAMPLES.workoutLog({ planWorkout: randomUUID() }),
  });
  await phone.save(orphan(id), orphan(), meal('Soup'));
  await phone.syncOver(NETWORKS.up);
  await phone.restart();
  expect(names(await ann.list('meals'))).toEqual(['Soup']);
  expect(phone.rejected().map(({ problem }) => problem.field)).toEqual(['planWorkoutId', 'planWorkoutId']);
  expect([phone.shown('workoutLog'), selectSaveState(phone.state(), id)]).toEqual([[], 'failed']);

  await phone.save({ type: 'workoutLog', id, value: SAMPLES.workoutLog() });
  await phone.store.discard(phone.rejected()[0].writeId);
  await phone.restart();
  expect(phone.state().outbox).toEqual([]);
  expect(await ann.list('workouts')).toMatchObject([{ id }]);
});

test('an edit beats the version that it was made from, even when the clock has gone back', async () => {
  const { server, ann, phone, id } = await setUp();
  await phone.save(meal('First', id));
  server.advance(-DAY_MS / 24);
  await phone.save(meal('Second', id));
  expect(names(await ann.list('meals'))).toEqual(['Second']);
});

test.each([DAY_MS, -DAY_MS])(
  'of two offline edits the later wins, with a clock out by %i ms',
  async (skewMs) => {
    const { server, ann, phone, id } = await setUp({ skewMs });
    const tablet = await openDevice(server, ann, { skewMs: -skewMs });
    await phone.save(meal('First', id));
    await tablet.sync();
    for (const [device, name] of [
      [phone, 'Earlier'],
      [tablet, 'Later'],
    ]) {
      server.advance(1000);
      device.network = NETWORKS.down;
      await device.save(meal(name, id));
    }
    server.advance(1000);
    for (const device of [tablet, phone]) await device.syncOver(NETWORKS.up);
    expect(names(phone.shown('mealEntry'))).toEqual(['Later']);
  },
);

test('an edit that the app makes by itself never beats one that she made', async () => {
  const { server, ann, phone } = await setUp();
  const [profile] = phone.shown('profile');
  server.advance(1000);
  await ann.save('profile', { ...profile, name: 'Annie' }, { id: ann.id });
  server.advance(1000);
  await phone.save({ type: 'profile', value: { ...profile, timeZone: 'Europe/Paris' }, minor: true });
  expect(phone.shown('profile')).toMatchObject([{ name: 'Annie' }]);
});

test('a long queue goes in several requests, and no figure is shown from half a history', async () => {
  const { server, ann, phone } = await setUp();
  await phone.save(...upTo(1001).map((index) => meal(`Meal ${index}`)));
  let requests = 1;
  const tablet = await openDevice(server, ann, {
    network: (carry) => (requests-- > 0 ? carry() : NETWORKS.down()),
  });
  await tablet.sync();
  expect(tablet.state().position).toMatchObject({ cursor: 1000, complete: false });
  await tablet.syncOver(NETWORKS.up);
  expect([tablet.state().position.complete, tablet.shown('mealEntry').length]).toEqual([true, 1001]);
});

test('a draft survives a restart, and finishing it twice saves one log', async () => {
  const { ann, phone, id } = await setUp();
  const identity = { logId: id, planWorkoutId: null, title: 'Walk' };
  const draft = startWorkout({
    ...identity,
    items: [],
    now: NOW,
    timeZone: 'UTC',
  });
  await phone.store.changeDraft('workout', () => draft);
  await phone.restart();
  expect([phone.state().drafts.workout, phone.shown('workoutLog')]).toEqual([draft, []]);

  const finish = (toValue) =>
    phone.store.finishDraft('workout', (held) => [{ type: 'workoutLog', value: toValue(held, NOW) }]);
  await expect(finish(() => ({}))).rejects.toMatchObject({ problem: { code: 'required' } });
  await Promise.all([finish(toWorkoutLog), finish(toWorkoutLog)]);
  await phone.sync();
  await phone.restart();
  expect(phone.state().drafts).toEqual({});
  expect(await ann.list('workouts')).toMatchObject([{ title: 'Walk' }]);
});

test('an expired sign-in keeps the outbox for the same user, and from any other', async () => {
  const { server, ann, phone } = await setUp();
  server.advance(91 * DAY_MS);
  await phone.save(meal('Soup'));
  expect(phone.expired).toBe(true);
  await phone.store.close();

  expect((await openDevice(server, await server.member(), { storage: phone.storage })).pending()).toEqual([]);
  await (await openDevice(server, ann, { storage: phone.storage })).sync();
  expect(names(await (await server.signIn(ann)).list('meals'))).toEqual(['Soup']);
});

test('wiping removes all of hers and nothing else, even with a reply on its way', async () => {
  const storage = memoryStorage();
  const { server, phone } = await setUp({ storage });
  const before = new Set(storage.entries.keys());
  await (await openDevice(server, await server.member(), { storage })).sync();
  const others = [...storage.entries.keys()].filter((key) => !before.has(key));

  const fresh = await openDevice(server, await server.member(), { storage });
  for (const device of [phone, fresh]) {
    device.network = (carry) => carry().finally(() => device.store.close({ wipe: true }));
    await device.save(meal('Soup'));
  }
  expect([...storage.entries.keys()]).toEqual(others);
});
