import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { habitDays, historyOf, stored, upTo, weighIn, workout } from '@/test/records';
import { goalProgress } from './progress';

const TODAY = '2027-06-15';
const goalOf = (fields) =>
  stored('goal', {
    type: 'weight',
    unit: 'kg',
    startValue: 90,
    target: 80,
    startDate: '2027-06-01',
    ...fields,
  });
const after = (weights, fields) =>
  goalProgress(
    goalOf(fields),
    historyOf({ measurement: weights.map((kg, index) => weighIn(`2027-06-0${index + 1}`, kg)) }),
    TODAY,
  );

test.each([
  [[90, 85], 50],
  [[90], 0],
  [[], 0],
  [[90, 92], 0],
  [[90, 80.01], 99],
  [[90, 80], 100],
])('from 90 to 80 kg, weigh-ins of %j are %i per cent', (weights, progress) => {
  expect(after(weights)).toMatchObject({ progress, status: progress === 100 ? 'achieved' : 'active' });
});

test('from 78 to 80 kg, 76.4 is 0% and still active', () => {
  expect(after([76.4], { startValue: 78 })).toMatchObject({ progress: 0, status: 'active' });
});

test('a goal is achieved on the first day that it is reached, and a regain does not reopen it', () => {
  expect(after([90, 79.5, 79, 84])).toMatchObject({
    progress: 100,
    status: 'achieved',
    achievedOn: '2027-06-02',
  });
});

test('a weigh-in from before the goal began does not achieve it, and a passed deadline leaves it active', () => {
  expect(after([79, 90], { startDate: '2027-06-02', deadline: '2027-06-10' }).status).toBe('active');
});

test('a start that is corrected to equal the target gives 0%, and not NaN', () => {
  const start = weighIn('2027-06-01', 80);
  expect(
    goalProgress(goalOf({ startMeasurementId: start.id }), historyOf({ measurement: [start] }), TODAY)
      .progress,
  ).toBe(0);
});

test('weekly workouts count from her own start of the week', () => {
  const goal = goalOf({ type: 'workoutsPerWeek', startValue: 0, target: 4 });
  const workoutLog = [workout('2027-06-13'), workout('2027-06-14')];
  const progressWith = (weekStart) =>
    goalProgress(goal, historyOf({ workoutLog, profile: [{ weekStart }] }), TODAY).progress;
  expect([progressWith(1), progressWith(7)]).toEqual([25, 50]);
});

test('a count that stands at its target on the goal’s first day is achieved, and last week’s is not', () => {
  const habitId = randomUUID();
  const history = historyOf({
    workoutLog: [workout('2027-06-14'), workout('2027-06-14')],
    habitLog: [
      ...habitDays(habitId, '2027-06-13', upTo(2)),
      ...habitDays(randomUUID(), '2027-06-15', upTo(7)),
    ],
  });
  for (const type of ['workoutsPerWeek', 'habitStreak']) {
    const begun = (startDate) =>
      goalProgress(goalOf({ type, habitId, startValue: 0, target: 2, startDate }), history, startDate);
    expect(begun(TODAY), type).toMatchObject({ progress: 100, achievedOn: TODAY });
    expect(begun('2027-06-21'), type).toMatchObject({ progress: 0, status: 'active' });
  }
});
