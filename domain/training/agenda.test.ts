import { expect, test } from 'vitest';
import { historyOf, stored, workout } from '@/test/records';
import { addDays } from '../calendar';
import { agendaFor, datesToMoveTo, moved, swapped } from './agenda';
import { schedulePlans } from './schedule';

// Day 0 is a Monday. The plan has workouts on Tuesday and Friday.
const day = (index) => addDays('2027-06-14', index);
const plan = stored('plan', { title: 'One week', startDate: day(0), weeks: 1 });
const planWorkout = [1, 4].map((dayIndex) => ({ id: crypto.randomUUID(), planId: plan.id, dayIndex }));
const [tuesday, friday] = planWorkout;
const plansOn = (today, records) =>
  schedulePlans(historyOf({ plan: [plan], planWorkout, ...records }), day(today));
const catchUpOn = (today, records) => agendaFor(plansOn(today, records), day(today)).catchUp?.workout;

test('a missed Tuesday is offered on Wednesday, but not for ever', () => {
  expect([1, 2, 3, 5, 8].map((today) => catchUpOn(today))).toEqual([
    undefined,
    tuesday,
    tuesday,
    friday,
    undefined,
  ]);
});

test('a workout that she skipped, or has trained since, is not offered', () => {
  expect(
    catchUpOn(2, { workoutChange: [{ planWorkoutId: tuesday.id, skipReason: 'tired' }] }),
  ).toBeUndefined();
  expect(catchUpOn(3, { workoutLog: [workout(day(2), [], { planWorkoutId: friday.id })] })).toBeUndefined();
});

test('a move lands on the chosen date after a pause, and never inside it', () => {
  const planPause = [{ planId: plan.id, startDate: day(2), resumeDate: day(5) }];
  const [paused] = plansOn(0, { planPause });
  expect(datesToMoveTo(paused, day(0), 7)).toEqual([0, 1, 5, 6].map(day));
  const workoutChange = [moved(paused.workouts[0], paused, day(6))];
  expect(plansOn(0, { planPause, workoutChange })[0].workouts[0].date).toBe(day(6));
});

test('moving a workout keeps its swaps, and swapping back removes one', () => {
  const [before] = plansOn(0);
  const [after] = plansOn(0, { workoutChange: [swapped(before.workouts[0], 'squat', 'lunge')] });
  expect(moved(after.workouts[0], after, day(2)).swaps).toEqual([{ fromId: 'squat', toId: 'lunge' }]);
  expect(swapped(after.workouts[0], 'squat', 'squat').swaps).toEqual([]);
});
