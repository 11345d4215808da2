import { expect, test } from 'vitest';
import { historyOf, stored, workout } from '@/test/records';
import { addDays } from '../calendar';
import { adherenceOf } from './adherence';
import { isInPlan, schedulePlans } from './schedule';

// Day 0 is a Monday. The plan has workouts on Wednesday, Friday and the next Tuesday.
const day = (index) => addDays('2027-06-14', index);
const plan = stored('plan', { title: 'Two weeks', startDate: day(0), weeks: 2 });
const planWorkout = [2, 4, 8].map((dayIndex) => ({ id: crypto.randomUUID(), planId: plan.id, dayIndex }));
const [wednesday, friday] = planWorkout.map(({ id }) => ({ planWorkoutId: id }));
const pause = (from, until) => ({
  planId: plan.id,
  startDate: day(from),
  resumeDate: until ? day(until) : null,
});

function on(today, records) {
  const history = historyOf({ plan: [plan], planWorkout, ...records });
  const [scheduled] = schedulePlans(history, day(today));
  return {
    ...scheduled,
    dates: scheduled.workouts.map(({ date }) => date),
    statuses: scheduled.workouts.map(({ status }) => status),
    adherence: adherenceOf(scheduled, history.workoutLog, day(today)),
  };
}

test('day 0 is the start date, and a plan is upcoming, then running, then finished', () => {
  expect(on(0).dates).toEqual([day(2), day(4), day(8)]);
  expect([-1, 0, 13, 14].map((today) => on(today).state)).toEqual([
    'upcoming',
    'running',
    'running',
    'finished',
  ]);
  expect([-1, 6, 7, 30].map((today) => on(today).week)).toEqual([1, 1, 2, 2]);
});

test('the days before a plan, after it or after its archiving are not its rest days', () => {
  const within = (scheduled) => [-1, 0, 13, 14].map((index) => isInPlan(scheduled, day(index)));
  expect(within(on(0))).toEqual([false, true, true, false]);
  expect(within(on(0, { planPause: [pause(3, 5)] }))).toEqual([false, true, true, true]);
  expect(within(on(0, { plan: [{ ...plan, archivedOn: day(13) }] }))).toEqual([false, true, false, false]);
});

test('today is not due until it ends, and with nothing due there is no percentage', () => {
  expect(on(2)).toMatchObject({
    statuses: ['due', 'upcoming', 'upcoming'],
    adherence: { due: 0, percent: null },
  });
  expect(on(3)).toMatchObject({
    statuses: ['missed', 'upcoming', 'upcoming'],
    adherence: { due: 1, percent: 0 },
  });
});

test('moving Wednesday to Thursday and doing it is 1 of 1', () => {
  const workoutChange = [{ ...wednesday, movedToDay: 3 }];
  expect(on(3, { workoutChange }).workouts[0]).toMatchObject({
    date: day(3),
    movedFrom: day(2),
    status: 'due',
  });
  expect(on(4, { workoutChange, workoutLog: [workout(day(3), [], wednesday)] }).adherence).toMatchObject({
    done: 1,
    due: 1,
    percent: 100,
  });
});

test('a skipped workout is still due, one done twice counts once, and extra workouts show apart', () => {
  const workoutLog = [
    workout(day(2), [], wednesday),
    workout(day(3), [], wednesday),
    workout(day(1)),
    workout(day(-1)),
  ];
  expect(on(5, { workoutLog, workoutChange: [{ ...friday, skipReason: 'tired' }] })).toMatchObject({
    statuses: ['done', 'skipped', 'upcoming'],
    adherence: { done: 1, due: 2, total: 3, percent: 50, extra: 1 },
  });
});

test('a pause shifts what is left by its length, and overlapping pauses count once', () => {
  const shifted = [day(2), day(11), day(15)];
  expect(on(5, { planPause: [pause(3, 10)] })).toMatchObject({ dates: shifted, state: 'paused' });
  expect(on(10, { planPause: [pause(6, 10), pause(3, 8)] })).toMatchObject({
    dates: shifted,
    state: 'running',
  });
});

test('nothing falls due during an open pause', () => {
  expect(on(60, { planPause: [pause(3)] })).toMatchObject({
    statuses: ['missed', 'paused', 'paused'],
    state: 'paused',
    adherence: { due: 1 },
  });
});

test('archiving a plan drops what was still to come, and keeps what was done', () => {
  const records = { plan: [{ ...plan, archivedOn: day(4) }], workoutLog: [workout(day(4), [], friday)] };
  expect(on(20, records)).toMatchObject({ statuses: ['missed', 'done'], state: 'archived' });
});
