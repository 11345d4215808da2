import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { builtInExercises, exerciseId } from '@/server/catalogue/exercises';
import { earnedOn, factsOf, standingOf } from '@/test/badges';
import { habitDays, stored, upTo, weighIn, workout } from '@/test/records';
import { addDays } from '../../calendar';
import { readMeasure } from '../evaluate';

// A Monday.
const day = (index) => addDays('2027-06-07', index);
const workouts = (...days) => ({ workoutLog: days.map((index) => workout(day(index))) });
const best = (measure, records) => readMeasure(measure, factsOf(records), new Map()).best;
const profile = (rest) => [
  { heightCm: null, weekStart: 1, baseline: { date: day(0), weightKg: 90 }, ...rest },
];
const goal = (rest) => stored('goal', { unit: '', startValue: 0, startDate: day(0), ...rest });

describe('weeks', () => {
  test('run from Monday, whatever her own week starts on', () => {
    const sundayStart = { profile: profile({ weekStart: 7 }) };
    expect(best('activeWeeks', { ...sundayStart, ...workouts(0, 6) })).toBe(1);
    expect(best('activeWeeks', { ...sundayStart, ...workouts(6, 7) })).toBe(0);
    const weekly = [goal({ type: 'workoutsPerWeek', target: 2 })];
    expect(best('goalsReached', { ...sundayStart, ...workouts(0, 6), goal: weekly })).toBe(1);
  });

  test('in a row start again after a gap, and show the run that still stands', () => {
    const records = workouts(0, 13, 14, 28, 35);
    const progressOn = (index) => standingOf('week-streak-4', records, { today: day(index) }).progress;
    expect(best('weekStreak', records)).toBe(3);
    expect([35, 48, 49].map(progressOn)).toEqual([2, 2, 0]);
    expect(earnedOn('week-streak-4', workouts(6, 7, 20, 21, 22))).toBe(day(21));
  });

  test('with a weigh-in count once, however often she weighs', () => {
    const measurement = [0, 1, 2, 7, 21, 27, 28].map((index) => weighIn(day(index), 90));
    expect(earnedOn('weigh-in-weeks-4', { measurement })).toBe(day(28));
  });
});

describe('plans', () => {
  function planned(days, done, rest) {
    const plan = stored('plan', { title: 'Plan', startDate: day(0), weeks: 2, ...rest });
    const items = [{ exerciseId: randomUUID(), sets: 1 }];
    const planWorkout = days.map((dayIndex) =>
      stored('planWorkout', { planId: plan.id, dayIndex, title: 'A', items }),
    );
    const workoutLog = done.map((dayIndex, index) =>
      workout(day(index), [], { planWorkoutId: planWorkout[days.indexOf(dayIndex)].id }),
    );
    return { plan: [plan], planWorkout, workoutLog };
  }

  test.each([
    [[0, 2], 1, 0],
    [[0, 0], 0, 0],
    [[0, 2, 7], 1, 0],
    [[2, 9], 0, 0],
    [[0, 7, 9], 1, 1],
    [[0, 2, 7, 9, 9], 2, 1],
  ])('doing days %j of 0, 2, 7 and 9 is %i full weeks and %i finished', (done, weeks, finished) => {
    const records = planned([0, 2, 7, 9], done);
    expect([best('planWeeks', records), best('plansFinished', records)]).toEqual([weeks, finished]);
  });

  test('ending a plan early neither finishes it nor takes a week away', () => {
    const records = planned([0, 2, 7, 9], [0, 2], { archivedOn: day(3) });
    expect([best('planWeeks', records), best('plansFinished', records)]).toEqual([1, 0]);
  });
});

describe('training', () => {
  const find = (wanted) => builtInExercises.find(wanted).id;
  const twice = (first, second) => ({ workoutLog: [workout(day(0), [first]), workout(day(1), [second])] });

  test('reps and holds have their own personal bests, and a first try is none', () => {
    const [squat, hold] = [find(({ kind }) => kind === 'bodyweight'), find(({ kind }) => kind === 'timed')];
    const reps = twice({ exerciseId: squat, reps: 8 }, { exerciseId: squat, reps: 9 });
    const holds = twice({ exerciseId: hold, durationSec: 20 }, { exerciseId: hold, durationSec: 25 });
    const codes = ['reps-best-1', 'hold-best-1', 'personal-best'];
    expect(codes.map((code) => earnedOn(code, reps))).toEqual([day(1), undefined, undefined]);
    expect(codes.map((code) => earnedOn(code, holds))).toEqual([undefined, day(1), undefined]);
  });

  test('warm-ups and assistance are not lifted', () => {
    const set = { exerciseId: exerciseId('goblet-squat'), weightKg: 10, reps: 10 };
    const sets = [
      set,
      { ...set, type: 'warmup' },
      { ...set, exerciseId: find(({ kind }) => kind === 'assisted') },
    ];
    expect(best('liftedKg', { workoutLog: [workout(day(0), sets)] })).toBe(100);
  });

  test('a timer left running adds six hours at most, and a five-minute activity nothing', () => {
    const lasting = (index, time) => workout(day(index), [], { endedAt: time });
    const workoutLog = [lasting(0, `${day(1)}T13:00:00Z`), lasting(2, `${day(2)}T18:05:00Z`)];
    expect(best('minutesMoved', { workoutLog })).toBe(360);
  });

  test('a comeback follows fourteen clear days, and a first workout is not one', () => {
    expect(earnedOn('comeback-1', workouts(30, 44))).toBeUndefined();
    expect(earnedOn('comeback-1', workouts(30, 45))).toBe(day(45));
  });
});

test('the way to a day’s steps badge starts again each morning', () => {
  const stepCount = [{ id: 'one', date: day(0), source: 'manual', steps: 4800 }];
  const progressOn = (index) => standingOf('steps-day-5000', { stepCount }, { today: day(index) }).progress;
  expect([0, 1].map(progressOn)).toEqual([4800, 0]);
});

test('steps from two sources are never summed, and her own count wins', () => {
  const count = (index, source, steps) => ({ id: `${index}${source}`, date: day(index), source, steps });
  const stepCount = [count(0, 'watch', 4000), count(0, 'healthPlatform', 4500), count(1, 'watch', 9000)];
  expect(standingOf('steps-day-5000', { stepCount }).award.evidenceId).toBe('1watch');
  expect(best('stepsTotal', { stepCount: [...stepCount, count(1, 'manual', 100)] })).toBe(4600);
});

test('the way to a streak badge is her running streak, and to a weight badge her latest weigh-in', () => {
  const habitLog = habitDays(randomUUID(), day(0), [...upTo(6), 8, 9]);
  expect(standingOf('habit-streak-7', { habitLog }, { today: day(10) }).progress).toBe(2);
  const measurement = [86.4, 88.2].map((kg, index) => weighIn(day(index), kg));
  expect(standingOf('weight-lost-5', { profile: profile(), measurement }).progress).toBeCloseTo(2);
});

test('the waist counts from the first measurement since she joined', () => {
  const measurement = [
    [-9, 120],
    [1, 100],
    [8, 97.5],
    [9, 101],
  ].map(([index, cm]) => weighIn(day(index), cm, { kind: 'waist' }));
  expect(earnedOn('waist-2.5', { profile: profile(), measurement })).toBe(day(8));
  expect(earnedOn('waist-5', { profile: profile(), measurement })).toBeUndefined();
});

describe('goals', () => {
  const measurement = [90, 80, 83].map((kg, index) => weighIn(day(index), kg));

  test('one that was reached counts after a regain, and after it is archived', () => {
    const reached = goal({ type: 'weight', startValue: 90, target: 80, status: 'archived' });
    expect(standingOf('goals-1', { measurement, goal: [reached] }).award).toMatchObject({
      date: day(1),
      evidenceId: reached.id,
    });
  });

  test('a week of maintenance survives a later gain, a new target and archiving', () => {
    const steady = { type: 'weight', maintains: true, startValue: 80, target: 80 };
    const changed = { target: 70, earlierTargets: [{ target: 80, changedOn: day(1) }], status: 'archived' };
    expect(best('maintenanceWeeks', { measurement, goal: [goal(steady)] })).toBe(1);
    expect(best('maintenanceWeeks', { measurement, goal: [goal({ ...steady, ...changed })] })).toBe(1);
    expect(best('maintenanceWeeks', { measurement, goal: [goal({ ...steady, startDate: day(2) })] })).toBe(0);
  });
});
