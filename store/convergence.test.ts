import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, DAY_MS, HOUR_MS } from '@/domain/calendar';
import { RECORD_TYPES } from '@/domain/records/registry';
import { createTurns } from '@/services/in-turn';
import { onPostgres } from '@/test/database';
import { NETWORKS, openDevice } from '@/test/device';
import { SAMPLES } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';

// Two months, so that edits move rows between shards. Both are past on even the slowest clock.
const DATES = [addDays(TODAY, -5), addDays(TODAY, -40)];
const ACTIONS = [
  'add',
  'add',
  'edit',
  'edit',
  'edit',
  'remove',
  'tick',
  'invalid',
  'network',
  'network',
  'restart',
  'wait',
];

const steps = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), device: fc.nat(2), pick: fc.nat(59) }),
  { minLength: 10, maxLength: 50, size: 'max' },
);
const skews = fc.array(fc.constantFrom(0, 300, -300, 3 * DAY_MS, -3 * DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

/** Works out what the server should hold from what reaches it, by the contract and not by the server's code. */
function createReferee(server) {
  const inTurn = createTurns();
  const [seen, latest] = [new Set(), new Map()];
  const referee = { seen, latest, applied: 0, inTurn };
  function note({ writeId, type, id, value, editedAt }) {
    if (seen.has(writeId)) return;
    seen.add(writeId);
    const stamp = Math.min(editedAt, server.now());
    if (type === 'workoutLog' || stamp < latest.get(id)?.stamp) return;
    latest.set(id, { stamp, value });
    referee.applied++;
  }
  referee.watching = (network) => (carry, body) =>
    network(() => inTurn(() => carry().then((reply) => (body.writes?.forEach(note), reply))));
  return referee;
}

async function play(server, skewsMs, script) {
  const ann = await server.member();
  const habitId = (await ann.save('habit', SAMPLES.habit())).id;
  // A first meal makes the server write her target's basis, which the referee would not expect.
  const first = await ann.save('mealEntry', SAMPLES.mealEntry());
  await server.settle();
  await ann.sync([{ type: 'mealEntry', id: first.id, value: null }]);
  const { cursor: cursorAtStart } = await ann.sync();
  const referee = createReferee(server);
  const network = referee.watching(NETWORKS.up);
  const devices = await Promise.all(skewsMs.map((skewMs) => openDevice(server, ann, { skewMs, network })));
  const [saved, invalid] = [new Set(), []];
  let serial = 0;

  // A slow reply arrives only when that device's network next changes, so that steps happen meanwhile.
  const held = new Map();
  async function connect(device, name) {
    held.get(device)?.release();
    held.delete(device);
    const gate = new Promise((release) => name === 'slow' && held.set(device, { release }));
    device.network = referee.watching(NETWORKS[name] ?? ((carry) => carry().finally(() => gate)));
  }
  async function save(device, edit) {
    await device.store.save(edit);
    saved.add(device.state().outbox.at(-1).writeId);
  }
  const meal = (pick) => ({ ...SAMPLES.mealEntry(), date: DATES[pick % 2], name: `Meal ${serial++}` });

  for (const { action, device: index, pick } of script) {
    const device = devices[index];
    const meals = device.shown('mealEntry').sort((a, b) => a.name.localeCompare(b.name));
    const id = meals[pick % meals.length]?.id;
    if (action === 'add') await save(device, { type: 'mealEntry', value: meal(pick) });
    if (action === 'edit' && id) await save(device, { type: 'mealEntry', id, value: meal(pick) });
    if (action === 'remove' && id) await save(device, { type: 'mealEntry', id, value: null });
    if (action === 'tick')
      await save(device, {
        type: 'habitLog',
        value: { habitId, date: DATES[pick % 2], count: pick, target: 8 },
      });
    if (action === 'invalid') {
      // Only the server can tell that there is no such exercise.
      const [startedAt, sets] = [`${DATES[0]}T08:00:00Z`, [{ exerciseId: randomUUID() }]];
      invalid.push(randomUUID());
      await save(device, {
        type: 'workoutLog',
        id: invalid.at(-1),
        value: { startedAt, endedAt: startedAt, sets },
      });
    }
    if (action === 'network') await connect(device, ['up', 'down', 'losesReplies', 'slow'][pick % 4]);
    if (action === 'restart') await device.restart();
    // The longest wait outlasts the access tokens.
    if (action === 'wait') await referee.inTurn(async () => server.advance([1, 1000, 2 * HOUR_MS][pick % 3]));
    if (held.has(device)) void device.sync();
    else await device.sync();
  }

  for (const device of devices) await connect(device, 'up');
  for (const device of [...devices, ...devices]) await device.sync();
  const { changes, cursor } = await (await server.signIn(ann)).sync();

  expect(referee.seen, 'every saved write reached the server').toEqual(saved);
  expect(cursor - cursorAtStart, 'none was applied twice').toBe(referee.applied);
  expect(
    new Map(changes.filter(({ seq }) => seq > cursorAtStart).map(({ id, value }) => [id, value])),
  ).toEqual(new Map([...referee.latest].map(([id, { value }]) => [id, value])));
  for (const device of devices) {
    await device.restart();
    expect([device.pending(), device.expired]).toEqual([[], false]);
    const rows = RECORD_TYPES.flatMap((type) => Object.values(device.state().rows[type]));
    expect(rows.sort((a, b) => a.seq - b.seq)).toEqual(changes);
  }
  expect(devices.flatMap((device) => device.rejected().map(({ id }) => id)).sort()).toEqual(invalid.sort());
  for (const device of devices) await device.store.close();
}

test('three devices converge, with nothing lost or doubled, whatever their clocks and networks do', async () => {
  const server = await startServer({ env: { RATE_LIMIT_SCALE: '1000' } });
  const property = fc.asyncProperty(skews, steps, (skewsMs, script) => play(server, skewsMs, script));
  await fc.assert(property, { seed: 20270615, numRuns: onPostgres ? 10 : 40, endOnFailure: true });
}, 240_000);
