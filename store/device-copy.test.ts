import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { storage as indexedDb } from '@/services/storage.web';
import { NETWORKS, openDevice } from '@/test/device';
import { upTo } from '@/test/records';
import { SAMPLES } from '@/test/samples';
import { startServer } from '@/test/server';
import { accountPrefix } from './device-copy';

const meal = (name, rest) => ({ type: 'mealEntry', value: { ...SAMPLES.mealEntry(), name }, ...rest });
const names = (records) => records.map(({ name }) => name).sort();

async function setUp(count = 1, options = {}) {
  const server = await startServer();
  const ann = await server.member();
  const devices = await Promise.all(upTo(count).map(() => openDevice(server, ann, options)));
  await Promise.all(devices.map((device) => device.sync()));
  return { server, ann, devices };
}

function changePosition({ storage }, { id }, changes) {
  const key = `${accountPrefix(id)}position`;
  storage.entries.set(key, JSON.stringify({ ...JSON.parse(storage.entries.get(key)), ...changes }));
}

describe('two tabs on one storage', () => {
  const twoTabs = () => setUp(2, { storage: indexedDb });

  test('a write queued in a tab that then closes is sent by the other', async () => {
    const { ann, devices } = await twoTabs();
    for (const tab of devices) tab.network = NETWORKS.down;
    await Promise.all(devices.map((tab, index) => tab.save(meal(`Tab ${index}`))));
    await devices[0].save(meal('Last'));
    await devices[0].store.close();
    await devices[1].syncOver(NETWORKS.up);
    expect(names(await ann.list('meals'))).toEqual(['Last', 'Tab 0', 'Tab 1']);
  });

  test('saving and syncing in both at once loses and doubles nothing', async () => {
    const { ann, devices } = await twoTabs();
    await Promise.all(upTo(20).map((index) => devices[index % 2].save(meal(`Meal ${index}`))));
    await devices[0].restart();
    expect(devices[0].shown('mealEntry')).toHaveLength(20);
    expect([(await ann.list('meals')).length, devices[0].pending()]).toEqual([20, []]);
  });

  test('a late reply in one does not put back an older row', async () => {
    const {
      ann,
      devices: [slow, quick],
    } = await twoTabs();
    const { id } = await ann.save('mealEntry', meal('Old').value);
    await slow.syncOver((carry) => carry().finally(() => quick.save(meal('New', { id }))));
    await slow.restart();
    expect(names(slow.shown('mealEntry'))).toEqual(['New']);
  });

  test('each builds on the other’s change to a draft', async () => {
    const { devices } = await twoTabs();
    const append = (draft) => ({ title: `${draft?.title ?? ''}+` });
    await Promise.all(upTo(4).map((index) => devices[index % 2].store.changeDraft('workout', append)));
    await devices[0].restart();
    expect(devices[0].state().drafts.workout).toEqual({ title: '++++' });
  });
});

test('on a full disk a save fails aloud, shows nothing, and works once there is room', async () => {
  const {
    ann,
    devices: [phone],
  } = await setUp();
  phone.storage.room = 0;
  await expect(phone.save(meal('Soup'))).rejects.toMatchObject({ problem: { code: 'storageFailed' } });
  expect(phone.shown('mealEntry')).toEqual([]);
  phone.storage.room = Infinity;
  await phone.save(meal('Stew'));
  expect(names(await ann.list('meals'))).toEqual(['Stew']);
});

test.each(upTo(4))('stopping after %i steps of saving a reply loses nothing', async (room) => {
  const {
    ann,
    devices: [phone],
  } = await setUp();
  await ann.save('habit', SAMPLES.habit());
  phone.network = (carry) => carry().finally(() => (phone.storage.room = room));
  await phone.save(meal('Soup'));
  expect(phone.state().syncProblem).toMatchObject({ code: 'storageFailed' });

  phone.storage.room = Infinity;
  await phone.restart();
  expect(names(phone.shown('mealEntry'))).toEqual(['Soup']);
  await phone.syncOver(NETWORKS.up);
  expect([phone.shown('habit').length, (await ann.list('meals')).length, phone.pending()]).toEqual([
    1,
    1,
    [],
  ]);
});

test('after a restore, a device resends what the server lost, with its old stamps', async () => {
  const {
    server,
    ann,
    devices: [phone],
  } = await setUp();
  const [kept, deleted, habit] = [randomUUID(), randomUUID(), randomUUID()];
  await phone.save(meal('Before', { id: kept }), meal('Deleted since', { id: deleted }));
  const backup = await ann.sync();
  server.advance(1000);
  await phone.save(
    meal('After', { id: kept }),
    { type: 'mealEntry', id: deleted, value: null },
    { type: 'habit', id: habit, value: SAMPLES.habit() },
    { type: 'habitLog', value: SAMPLES.habitLog({ habit }) },
  );
  // The target's basis is the server's own, and its job may run at any moment.
  const withoutSeq = ({ changes }) =>
    new Map(changes.filter(({ type }) => type !== 'targetBasis').map(({ seq: _, ...row }) => [row.id, row]));
  const latest = withoutSeq(await ann.sync());

  await server.db.deleteFrom('ledger').execute();
  await server.db.updateTable('account').set({ cursor: 0 }).execute();
  await server.put(ann, backup.changes);
  server.services.epoch = 'restored';
  server.advance(1000);
  await phone.sync();
  expect(withoutSeq(await ann.sync())).toEqual(latest);

  await phone.restart();
  expect(phone.state()).toMatchObject({ outbox: [], position: { epoch: 'restored', complete: true } });
  expect(names(phone.shown('mealEntry'))).toEqual(['After']);
  expect([...phone.storage.entries.keys()].join()).not.toContain(backup.epoch);
});

test('an app that has learnt a record type fetches the rows that its older self passed over', async () => {
  const {
    ann,
    devices: [phone],
  } = await setUp();
  const { seq } = await ann.save('habit', SAMPLES.habit());
  changePosition(phone, ann, { cursor: seq, types: ['profile', 'measurement', 'goal'] });
  await phone.restart();
  await phone.sync();
  await phone.restart();
  expect([phone.shown('habit').length, phone.state().position.cursor]).toEqual([1, seq]);
});

test('data in a newer format is left alone', async () => {
  const {
    ann,
    devices: [phone],
  } = await setUp();
  changePosition(phone, ann, { format: 99 });
  await expect(phone.restart()).rejects.toMatchObject({ problem: { code: 'unsupportedVersion' } });
});
