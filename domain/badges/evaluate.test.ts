import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { earnedOn, standings } from '@/test/badges';
import { habitDays, upTo, weighIn, workout } from '@/test/records';
import { addDays } from '../calendar';
import { toMetric } from '../units/convert';

const day = (index) => addDays('2027-06-01', index);
const exerciseId = randomUUID();
const lift = (index, weightKg, reps = 8) => workout(day(index), [{ exerciseId, weightKg, reps }]);

/** The first weight is the onboarding one, unless it has been corrected from `typedKg`. */
function weighing(weights, { heightCm = null, typedKg = weights[0] } = {}) {
  const measurement = weights.map((kg, index) => weighIn(day(index), kg));
  const baseline = { measurementId: measurement[0].id, date: day(0), weightKg: typedKg };
  return { measurement, profile: [{ heightCm, baseline }] };
}

test.each([1, 10, 50, 100])('the badge for %i workouts is dated by the one that earned it', (count) => {
  const logs = (length) => ({ workoutLog: upTo(length).map((index) => workout(day(index))) });
  expect(earnedOn(`workouts-${count}`, logs(count - 1))).toBeUndefined();
  expect(earnedOn(`workouts-${count}`, logs(count + 1))).toBe(day(count - 1));
});

test.each([7, 30])('a %i-day streak needs one habit, and a lapse does not take it away', (length) => {
  const code = `habit-streak-${length}`;
  const [water, walk] = [randomUUID(), randomUUID()];
  const twoHabits = [...habitDays(water, day(0), [0]), ...habitDays(walk, day(1), upTo(length - 1))];
  expect(earnedOn(code, { habitLog: twoHabits })).toBeUndefined();
  expect(earnedOn(code, { habitLog: habitDays(water, day(0), [...upTo(length), 60]) })).toBe(day(length - 1));
});

test('the personal best is for a heavier load, and not for more reps', () => {
  expect(earnedOn('personal-best', { workoutLog: [lift(0, 10), lift(1, 10, 12), lift(2, 11)] })).toBe(day(2));
});

test.each([
  ['200 to 190 lb, despite floating point', weighing([200, 190].map((lb) => toMetric(lb, 'lb'))), day(1)],
  ['200 to 190.1 lb', weighing([200, 190.1].map((lb) => toMetric(lb, 'lb'))), undefined],
  ['a loss and then a regain', weighing([100, 95, 101]), day(1)],
  ['79 typed for 97', weighing([100, 79]), day(1)],
  ['79 corrected to 97', weighing([100, 97]), undefined],
  ['an onboarding weight corrected from 190 to 90', weighing([90, 89], { typedKg: 190 }), undefined],
  ['a loss to below BMI 18.5', weighing([53, 50], { heightCm: 165 }), undefined],
  [
    'a lighter weigh-in from before onboarding',
    { ...weighing([100]), measurement: [weighIn(day(-1), 80)] },
    undefined,
  ],
])('5 per cent lost, with %s', (_, records, date) => {
  expect(earnedOn('weight-lost-5', records)).toBe(date);
});

test('the result is the same whatever order the logs arrived in', () => {
  const { profile, measurement } = weighing([100, 96, 95, 94]);
  const workoutLog = upTo(12).map((index) => lift(index % 4, 10 + 5 * (index % 4) + (index % 3)));
  const habitLog = [randomUUID(), randomUUID()].flatMap((id) => habitDays(id, day(0), upTo(8)));
  const shuffled = (logs) => fc.shuffledSubarray(logs, { minLength: logs.length });
  const orders = fc.record({
    measurement: shuffled(measurement),
    workoutLog: shuffled(workoutLog),
    habitLog: shuffled(habitLog),
  });
  const expected = standings({ profile, measurement, workoutLog, habitLog });
  expect(expected.filter(({ award }) => award).length).toBeGreaterThanOrEqual(5);
  fc.assert(
    fc.property(orders, (logs) => void expect(standings({ profile, ...logs })).toEqual(expected)),
    { seed: 1, numRuns: 50 },
  );
});
