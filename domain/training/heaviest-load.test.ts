import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { workout } from '@/test/records';
import { toMetric } from '../units/convert';
import { isSurprisingLoad, loadRecords } from './heaviest-load';

const exerciseId = randomUUID();
const toSet = (set) => ({ exerciseId, reps: 8, ...(typeof set === 'number' ? { weightKg: set } : set) });
const logsOf = (workouts) => workouts.map((sets, index) => workout(`2027-06-0${index + 1}`, sets.map(toSet)));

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
    [
      [10],
      [
        { weightKg: 20, type: 'warmup' },
        { weightKg: 20, reps: 0 },
      ],
    ],
    [],
  ],
  ['a heavier load on another exercise', [[10], [{ weightKg: 20, exerciseId: randomUUID() }]], []],
])('load records after %s', (_, workouts, records) => {
  expect(loadRecords(logsOf(workouts), new Map()).map(({ weightKg }) => weightKg)).toEqual(records);
});

test('more assistance is not a heavier load', () => {
  expect(loadRecords(logsOf([[20], [30]]), new Map([[exerciseId, { kind: 'assisted' }]]))).toEqual([]);
});

test('a load of more than double her best asks "Is that right?", and a first one does not', () => {
  expect([20, 20.5].map((kg) => isSurprisingLoad(logsOf([[10]]), exerciseId, kg))).toEqual([false, true]);
  expect(isSurprisingLoad([], exerciseId, 100)).toBe(false);
});
