import { expect, test } from 'vitest';
import { admitted, problemFrom, weighIn } from '@/test/records';
import { surprisingNeighbour, weighInsOf } from './measurement';

const JUNE_1 = { date: '2027-06-01', kind: 'weight', valueMetric: 90 };
const problemWith = (input, context) =>
  problemFrom(() =>
    admitted('measurement', { ...JUNE_1, ...input }, { at: '2027-06-01T12:00:00Z', ...context }),
  )?.code;

test.each([
  ['weight', 25, 350],
  ['waist', 20, 250],
])('a %s runs from %i to %i', (kind, min, max) => {
  const problems = [min - 0.01, min, max, max + 0.01].map((valueMetric) =>
    problemWith({ kind, valueMetric }),
  );
  expect(problems).toEqual(['outOfRange', undefined, undefined, 'outOfRange']);
});

test('in London at 00:30 on 1 June, 1 June is not the future, though it is in New York', () => {
  const at = '2027-06-01T00:30:00+01:00';
  expect(problemWith({}, { at })).toBeUndefined();
  expect(problemWith({ date: '2027-06-02' }, { at })).toBe('futureDate');
  expect(problemWith({}, { at, timeZone: 'America/New_York' })).toBe('futureDate');
});

test('a log can still be corrected after flying west into the day before', () => {
  const context = { at: '2027-06-01T00:30:00+01:00', timeZone: 'America/New_York', current: JUNE_1 };
  expect(problemWith({ valueMetric: 89 }, context)).toBeUndefined();
});

test('weigh-ins are ordered by date, then by time taken', () => {
  const backdated = weighIn('2027-06-01', 3, { takenAt: '2027-06-09T07:00:00Z' });
  const evening = weighIn('2027-06-02', 2, { takenAt: '2027-06-02T20:00:00Z' });
  const waist = weighIn('2027-06-03', 70, { kind: 'waist' });
  expect(
    weighInsOf([evening, waist, weighIn('2027-06-02', 1), backdated]).map(({ valueMetric }) => valueMetric),
  ).toEqual([3, 1, 2]);
});

test.each([
  ['2027-06-08', 94.9, true],
  ['2027-06-08', 105.1, true],
  ['2027-06-08', 95, false],
  ['2027-06-09', 80, false],
])('after 100 kg on 1 June, a weigh-in on %s of %d kg asks "Is that right?": %s', (date, weightKg, asks) => {
  expect(Boolean(surprisingNeighbour([weighIn('2027-06-01', 100)], { date, weightKg }))).toBe(asks);
});
