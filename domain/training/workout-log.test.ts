import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { admitted, problemFrom, workout } from '@/test/records';
import { countsAsWorkout, workoutMinutes } from './workout-log';

const exerciseId = randomUUID();
const LATE = { startedAt: '2027-06-01T23:50:00+01:00', endedAt: '2027-06-02T00:20:00+01:00' };
const save = (changes, context) =>
  admitted('workoutLog', { ...LATE, ...changes }, { at: '2027-06-03T09:00:00Z', ...context });

test('a workout from 23:50 to 00:20 is 30 minutes, on its start date', () => {
  expect([workoutMinutes(save()), save().date]).toEqual([30, '2027-06-01']);
});

test('a log keeps the date on which it was made, wherever it is edited', () => {
  expect(save({}, { timeZone: 'Asia/Tokyo' }).date).toBe('2027-06-02');
  expect(save({}, { timeZone: 'Asia/Tokyo', current: save() }).date).toBe('2027-06-01');
});

test('a workout cannot end before it starts, or be in the future', () => {
  expect(problemFrom(() => save({ endedAt: '2027-06-01T22:00:00Z' })).code).toBe('endsBeforeStart');
  expect(problemFrom(() => save({}, { at: '2027-05-31T12:00:00Z' })).code).toBe('futureDate');
});

test('loads run from 0 to 1,000 kg, and a load of 0 stays 0', () => {
  const load = (weightKg) => save({ sets: [{ exerciseId, reps: 5, weightKg }] }).sets[0].weightKg;
  expect([load(0), load(1000)]).toEqual([0, 1000]);
  for (const kg of [-1, 1000.5])
    expect(problemFrom(() => load(kg))).toMatchObject({ code: 'outOfRange', field: 'sets.0.weightKg' });
});

test.each([
  ['one completed set', [{ exerciseId, reps: 1 }], '18:01', true],
  ['only a set of 0 reps', [{ exerciseId, reps: 0 }], '18:30', false],
  ['an activity of 10 minutes', [], '18:10', true],
  ['an activity of 9 minutes', [], '18:09', false],
])('whether %s counts as a workout', (_, sets, end, counts) => {
  expect(countsAsWorkout(workout('2027-06-01', sets, { endedAt: `2027-06-01T${end}:00Z` }))).toBe(counts);
});
