import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workout } from '@/test/records';
import { addDays } from '../calendar';
import { toMetric } from '../units/convert';
import { estimatedSingle, isSurprisingLoad, replayRecords, SMALLEST_GAIN_KG } from './personal-records';

const exerciseId = randomUUID();
const toSet = (set) => ({ exerciseId, reps: 8, ...(typeof set === 'number' ? { weightKg: set } : set) });
const logsOf = (workouts) =>
  workouts.map((sets, index) => workout(addDays('2027-06-01', index), sets.map(toSet)));
const replay = (workouts, kind = 'load') =>
  replayRecords(logsOf(workouts), new Map([[exerciseId, { kind }]]));
const setsOf = (book, wanted) => book.records.filter(({ kind }) => kind === wanted).map(({ set }) => set);
const lift = (weightKg, reps) => ({ weightKg, reps });

test.each([
  ['a first workout of 4, 6 and 8 kg', [[4, 6, 8]], []],
  ['workouts at 12, 8 and 10', [[12], [8], [10]], []],
  ['a best of 10, then 12, 12 and 12', [[10], [12, 12, 12], [12]], [12]],
  ['a best of 50 kg, then 110 lb', [[50], [toMetric(110, 'lb')]], []],
  ['a gain of only rounding', [[toMetric(22, 'lb')], [10]], []],
  ['375 typed for 37.5, then 40', [[375], [40]], []],
  ['375 corrected to 37.5, then 40', [[37.5], [40]], [40]],
  [
    'a heavier warm-up, and a load lifted for 0 reps',
    [[10], [{ weightKg: 20, type: 'warmup' }, lift(20, 0)]],
    [],
  ],
  ['only a warm-up before', [[{ weightKg: 5, type: 'warmup' }], [10]], []],
  ['a heavier load on another exercise', [[10], [{ weightKg: 20, exerciseId: randomUUID() }]], []],
])('load records after %s', (_, workouts, records) => {
  expect(setsOf(replay(workouts), 'load').map(({ weightKg }) => weightKg)).toEqual(records);
});

test('assistance from 30 to 20 kg is a record, and more of it is none', () => {
  expect(replay([[30], [20]], 'assisted').records).toMatchObject([
    { kind: 'assistance', set: { weightKg: 20 } },
  ]);
  expect(replay([[20], [{ weightKg: 30, reps: 8 }]], 'assisted').records).toEqual([]);
});

test('a reps record beats every earlier set at that load or heavier', () => {
  expect(setsOf(replay([[lift(10, 8), lift(12, 10)], [lift(10, 10)]]), 'reps')).toEqual([]);
  expect(
    setsOf(
      replay([
        [lift(8, 15), lift(12, 10)],
        [lift(10, 11), lift(10, 12)],
      ]),
      'reps',
    ),
  ).toMatchObject([lift(10, 12)]);
  expect(setsOf(replay([[{ reps: 10 }], [{ reps: 11 }]], 'bodyweight'), 'reps')).toMatchObject([
    { reps: 11 },
  ]);
});

test('holds and distances have records of their own', () => {
  const timed = [30, 30, 35].map((durationSec) => [{ reps: null, durationSec }]);
  expect(replay(timed, 'timed').records).toMatchObject([{ kind: 'hold', set: { durationSec: 35 } }]);
  const walked = [1500, 1200, 2000].map((distanceM) => [{ reps: null, distanceM }]);
  expect(replay(walked, 'distance').records).toMatchObject([{ kind: 'distance', set: { distanceM: 2000 } }]);
});

test('the estimated single lift is Epley’s for 2 to 10 reps, the load for 1, and otherwise nothing', () => {
  expect([0, 1, 5, 11].map((reps) => estimatedSingle(lift(100, reps)))).toEqual([
    null,
    100,
    expect.closeTo(116.67, 2),
    null,
  ]);
});

test('a load of more than double her best asks "Is that right?", and a first one does not', () => {
  const bests = replay([[10]]).bests.get(exerciseId);
  expect([20, 20.5].map((kg) => isSurprisingLoad(bests, kg))).toEqual([false, true]);
  expect(isSurprisingLoad(undefined, 100)).toBe(false);
});

test('records agree with comparing every set to every earlier one, in any order of arrival', () => {
  const sets = fc.array(
    fc.record({ weightKg: fc.integer({ min: 1, max: 6 }), reps: fc.integer({ min: 1, max: 6 }) }),
    { minLength: 1, maxLength: 3 },
  );
  const property = fc.property(fc.array(sets, { maxLength: 8 }), (workouts) => {
    const logs = logsOf(workouts);
    const { records } = replayRecords([...logs].reverse(), new Map());
    const daysWith = (wanted) => records.filter(({ kind }) => kind === wanted).map(({ log }) => log.date);
    const daysWhen = (beats) =>
      logs
        .filter(
          (log, index) => index > 0 && log.sets.some((set) => beats(set, workouts.slice(0, index).flat())),
        )
        .map(({ date }) => date);

    expect(daysWith('load')).toEqual(
      daysWhen((set, earlier) => earlier.every(({ weightKg }) => set.weightKg > weightKg)),
    );
    expect(daysWith('reps')).toEqual(
      daysWhen((set, earlier) => {
        const asHeavy = earlier.filter(({ weightKg }) => weightKg >= set.weightKg);
        return asHeavy.length > 0 && asHeavy.every(({ reps }) => set.reps > reps);
      }),
    );
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test.each(['load', 'assisted'])(
  '%s: reps records and best sets agree with comparing every pair of sets',
  (kind) => {
    const anySet = fc.record({
      weightKg: fc.constantFrom(null, 0, 10, 10.03, 10.06, 12, 20),
      reps: fc.constantFrom(null, 0, 1, 2, 5, 6, 40),
      type: fc.constantFrom('work', 'work', 'warmup'),
    });
    const hardness = ({ weightKg }) => (kind === 'assisted' ? -1 : 1) * (weightKg ?? 0);
    const counted = (logs) =>
      logs.flatMap(({ sets }) => sets).filter(({ reps, type }) => reps && type === 'work');
    const property = fc.property(
      fc.array(fc.array(anySet, { maxLength: 4 }), { maxLength: 10 }),
      (workouts) => {
        const logs = logsOf(workouts);
        const book = replayRecords(logs, new Map([[exerciseId, { kind }]]));
        const records = logs.flatMap((log, index) =>
          counted([log])
            .filter((set) => {
              const asHard = counted(logs.slice(0, index)).filter(
                (other) => hardness(other) >= hardness(set) - SMALLEST_GAIN_KG,
              );
              return asHard.length > 0 && asHard.every(({ reps }) => set.reps > reps);
            })
            .sort((a, b) => hardness(b) - hardness(a) || b.reps - a.reps)
            .slice(0, 1),
        );
        expect(setsOf(book, 'reps')).toEqual(records);

        const matches = (a, b) => hardness(a) >= hardness(b) && a.reps >= b.reps;
        const unbeaten = counted(logs).filter((set, index, all) =>
          all.every((other, at) => !matches(other, set) || (at >= index && matches(set, other))),
        );
        expect(book.bests.get(exerciseId)?.frontier ?? []).toEqual(unbeaten);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 300 });
  },
);
