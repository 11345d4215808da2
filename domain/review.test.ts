import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { habitDays, historyOf, stored, upTo, weighIn, workout } from '@/test/records';
import { addDays } from './calendar';
import { reviewWeek } from './review';
import { schedulePlans } from './training/schedule';

// The week under review runs from Monday, day 0, and is looked at on the Monday after.
const day = (index) => addDays('2027-06-14', index);
const profile = [{ baseline: { date: day(-60) } }];
const weights = (kgAWeek, days = 47) =>
  upTo(days).map((index) => weighIn(day(index - 40), 100 - (kgAWeek * index) / 7));
const plan = stored('plan', { title: 'Plan', startDate: day(0), weeks: 1 });
const planWorkout = [1, 3, 5].map((dayIndex) => ({ id: randomUUID(), planId: plan.id, dayIndex }));
const water = stored('habit', { name: 'Water', targetPerDay: 8 });
const squat = randomUUID();

function review(records, today = 7) {
  const history = historyOf({
    profile,
    measurement: weights(0.5),
    workoutLog: [workout(day(1))],
    ...records,
  });
  const plans = schedulePlans(history, day(today));
  return reviewWeek({
    history,
    plans,
    records: [],
    lossGoal: { startDate: day(-60) },
    weekStart: day(0),
    today: day(today),
  });
}

const PROBLEMS = [
  [{ type: 'pain', exerciseId: squat }, { workoutLog: [workout(day(1), [], { painIn: [squat] })] }],
  [{ type: 'rapidLoss', kgAWeek: expect.closeTo(2) }, { measurement: weights(2) }],
  [
    { type: 'missedWorkouts', done: 0, due: 3 },
    { plan: [plan], planWorkout },
  ],
  [{ type: 'weighIn' }, { measurement: weights(0.5, 40) }],
  [
    { type: 'habit', name: 'Water', daysMet: 2, days: 7 },
    { habit: [water], habitLog: habitDays(water.id, day(-3), [0, 3, 4]) },
  ],
  [{ type: 'move' }, { workoutLog: [] }],
  [{ type: 'plateau', workouts: 1 }, { measurement: weights(0) }],
  [{ type: 'keepGoing', workouts: 1, weighIns: 7 }, {}],
];

test.each(PROBLEMS.map(([focus], index) => [focus.type, index]))(
  '%s is the focus, over everything after it',
  (_, index) => {
    const records = Object.assign(
      {},
      ...PROBLEMS.slice(index)
        .map(([, each]) => each)
        .reverse(),
    );
    expect(review(records).focus).toEqual(PROBLEMS[index][0]);
  },
);

test('a week’s figures count only that week, and today only once it is done', () => {
  const records = {
    ...{ plan: [plan], planWorkout, habit: [water], habitLog: habitDays(water.id, day(0), [0, 1, 2]) },
    workoutLog: [workout(day(-1)), workout(day(1), [], { planWorkoutId: planWorkout[0].id })],
    measurement: weights(0.5, 44),
  };
  expect(review(records, 3)).toMatchObject({
    weighIns: 4,
    trend: { changeKg: expect.closeTo(-0.28, 2) },
    workouts: { all: 1, done: 1, due: 1, planned: 3 },
    habits: [{ daysMet: 3, days: 3 }],
    focus: { type: 'keepGoing' },
  });
});

test('a first weigh-in has no trend to change', () => {
  expect(review({ measurement: [weighIn(day(2), 90)] }).trend).toBeUndefined();
});

test('early in a week with nothing logged or due, the week has just begun', () => {
  expect(review({ workoutLog: [], measurement: weights(0.5, 40) }, 1).focus).toEqual({ type: 'justBegun' });
});
