import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { earnedOf } from '@/domain/badges/standings';
import { addDays, DAY_MS } from '@/domain/calendar';
import { RECORD_TYPES } from '@/domain/records/registry';
import { onPostgres } from '@/test/database';
import { standings } from '@/test/badges';
import { NETWORKS, openDevice } from '@/test/device';
import { upTo } from '@/test/records';
import { LIFT_ID } from '@/test/samples';
import { startServer, TODAY } from '@/test/server';
import { selectHistory } from './selectors';

const DAYS = 40;
const day = (index) => addDays(TODAY, index);

/** The same saves, edits and deletions each time. Each inner list is one record's versions, oldest first. */
function lives(habitId) {
  const versions = (type, ...values) => {
    const id = type === 'habitLog' ? `${habitId}:${values[0].date}` : randomUUID();
    return values.map((value) => ({ type, id, value }));
  };
  const lift = (index, weightKg) => ({
    startedAt: `${day(index)}T07:00:00Z`,
    endedAt: `${day(index)}T07:45:00Z`,
    sets: [{ exerciseId: LIFT_ID, reps: 10, weightKg }],
  });
  const weight = (index, valueMetric) => ({
    date: day(index),
    kind: 'weight',
    valueMetric,
    takenAt: `${day(index)}T06:00:00Z`,
  });
  const tick = (index, count = 1) => ({ habitId, date: day(index), count, target: 1 });
  return [
    versions('workoutLog', lift(0, 10), null),
    versions('workoutLog', lift(1, 375), lift(1, 37.5)),
    versions('workoutLog', lift(2, 30), lift(8, 30)),
    ...[3, 9, 10, 30].map((index) => versions('workoutLog', lift(index, index < 10 ? 20 : 40))),
    versions('measurement', weight(5, 79), weight(5, 89)),
    versions('measurement', weight(12, 70), null),
    versions('measurement', weight(20, 85)),
    versions('measurement', weight(27, 91)),
    ...upTo(7).map((index) => versions('habitLog', tick(index + 1))),
    versions('habitLog', tick(0), tick(0, 0)),
  ];
}

const turns = fc.array(
  fc.record({
    pick: fc.nat(),
    device: fc.nat(1),
    network: fc.constantFrom('up', 'up', 'down', 'losesReplies'),
    twice: fc.boolean(),
    jobsRun: fc.boolean(),
  }),
  { minLength: 25, maxLength: 25 },
);

const awardsOn = (device) =>
  earnedOf(standings(selectHistory(device.state(), RECORD_TYPES), { today: day(DAYS) }))
    .map(({ badge, award }) => `${badge.code} ${award.date} ${award.earnedAt}`)
    .sort();

async function play(server, script) {
  server.setTime(`${TODAY}T09:00:00Z`);
  const ann = await server.member();
  server.advance(DAYS * DAY_MS);
  const devices = [await openDevice(server, ann), await openDevice(server, ann)];
  const habitId = randomUUID();
  await devices[0].save({ type: 'habit', id: habitId, value: { name: 'Walk', targetPerDay: 1 } });
  for (const device of devices) await device.sync();

  let waiting = lives(habitId);
  for (const { pick, device: index, network, twice, jobsRun } of script) {
    const edit = waiting[pick % waiting.length].shift();
    waiting = waiting.filter((versions) => versions.length > 0);
    devices[index].network = NETWORKS[network];
    for (const device of twice ? devices : [devices[index]]) await device.save(edit);
    server.advance(50);
    if (jobsRun) await server.settle();
  }
  expect(waiting).toEqual([]);

  for (const device of [...devices, ...devices]) await device.syncOver(NETWORKS.up);
  await server.settle();
  const held = await (await server.signIn(ann)).list('badges');
  const onServer = held.map(({ code, date, earnedAt }) => `${code} ${date} ${earnedAt}`).sort();
  expect(devices.map(awardsOn)).toEqual([onServer, onServer]);
  for (const device of devices) await device.store.close();
  return Object.fromEntries(held.map(({ code, date }) => [code, date]));
}

test('any order of the same changes, with repeats, over two devices, ends in the same badges everywhere', async () => {
  const server = await startServer({ env: { RATE_LIMIT_SCALE: '1000' } });
  const expected = {
    'workouts-1': day(1),
    'workouts-5': day(10),
    'personal-best': day(10),
    'minutes-180': day(9),
    'lifted-1000': day(9),
    'comeback-1': day(30),
    'habit-streak-7': day(7),
    'weight-lost-5': day(20),
  };
  const property = fc.asyncProperty(turns, async (script) => {
    expect(await play(server, script)).toEqual(expected);
  });
  await fc.assert(property, { seed: 6, numRuns: onPostgres ? 3 : 12, endOnFailure: true });
});
