import { expect, test } from 'vitest';
import { admitted, historyOf, problemFrom, stored, weighIn } from '@/test/records';
import { addDays } from '../calendar';
import { periodsOf } from './progress';
import { judgeDeadline } from './safety';

const TODAY = '2027-06-15';
const LOSS = { type: 'weight', unit: 'kg', startValue: 90, target: 80 };
const current = stored('goal', { ...LOSS, startDate: '2027-06-01' });
const save = (changes, context) =>
  admitted('goal', { ...LOSS, ...changes }, { at: `${TODAY}T09:00:00Z`, ...context });
const problemWith = (changes, context) => problemFrom(() => save(changes, context));

test('a target equal to the start, or under BMI 18.5, is refused', () => {
  expect(problemWith({ target: 90 }).code).toBe('targetEqualsStart');
  expect(problemWith({ type: 'custom', target: 90 }).code).toBe('targetEqualsStart');
  expect(problemWith({ target: 50.3 }, { heightCm: 165 }).code).toBe('targetTooLow');
});

test.each([
  [70, 'steady'],
  [69, 'brisk'],
  [47, 'brisk'],
  [46, 'unsafe'],
])('10 kg in %i days is %s', (days, pace) => {
  expect(judgeDeadline(-10, TODAY, addDays(TODAY, days)).pace).toBe(pace);
});

test('an unsafe deadline is refused with the nearest safe date, which is accepted', () => {
  const { code, params } = problemWith({ deadline: '2027-07-01' });
  expect([code, params.date]).toEqual(['deadlineTooSoon', '2027-08-01']);
  expect(save({ deadline: params.date }).deadline).toBe(params.date);
});

test('a custom goal of a billion may have a deadline', () => {
  expect(save({ type: 'custom', target: 1e9, deadline: '2027-07-01' }).deadline).toBe('2027-07-01');
});

test('there is one active weight goal at a time', () => {
  expect(problemWith({}, { related: { goal: [current] } }).code).toBe('oneWeightGoal');
  expect(problemWith({}, { related: { goal: [{ ...current, status: 'archived' }] } })).toBeUndefined();
});

test('editing keeps the start', () => {
  const edited = save(
    { target: 75, startValue: 85, startDate: TODAY },
    { id: current.id, current, related: { goal: [current] } },
  );
  expect(edited).toMatchObject({ target: 75, startValue: 90, startDate: '2027-06-01' });
});

test('an achieved goal can be archived, but not edited', () => {
  const context = { current, related: { measurement: [weighIn('2027-06-10', 80)] } };
  expect(save({ status: 'archived' }, context).status).toBe('archived');
  for (const edit of [
    { target: 75 },
    { deadline: '2028-01-01' },
    { title: 'Summer' },
    { habitId: current.id },
  ]) {
    expect(problemWith(edit, context)).toMatchObject({ code: 'goalAchieved', field: Object.keys(edit)[0] });
  }
});

test('an edit that would achieve the goal is refused', () => {
  const context = { id: current.id, current, related: { measurement: [weighIn('2027-06-10', 86)] } };
  expect(problemWith({ target: 87 }, context)).toMatchObject({ code: 'goalAchieved', field: 'target' });
  expect(save({ target: 85 }, context).status).toBe('active');
});

test('raising a repeating target keeps the days that were met', () => {
  const daily = { type: 'steps', startValue: 0, target: 7000, repeats: true, startDate: '2027-06-14' };
  const raised = save({ ...daily, target: 10000 }, { current: stored('goal', { ...LOSS, ...daily }) });
  const again = save({ ...daily, target: 9000 }, { current: raised });
  expect(again.earlierTargets).toEqual([{ target: 7000, changedOn: TODAY }]);
  const stepCount = ['2027-06-14', TODAY].map((date) => ({ date, source: 'manual', steps: 8000 }));
  expect(periodsOf(again, historyOf({ stepCount }), TODAY).map(({ met }) => met)).toEqual([true, false]);
});

test('a streak goal lists each day, and a day short of its target as not met', () => {
  const habitId = '7d0c1f0e-5b1a-4c56-9a53-0d6f2b8e4a11';
  const goal = { type: 'habitStreak', habitId, target: 7, startDate: '2027-06-13' };
  const habitLog = [8, 8, 3, 8].map((count, day) => ({
    habitId,
    date: addDays(TODAY, day - 3),
    count,
    target: 8,
  }));
  expect(periodsOf(goal, historyOf({ habitLog }), TODAY)).toEqual([
    { date: '2027-06-13', value: 2, met: true },
    { date: '2027-06-14', value: 0, met: false },
    { date: TODAY, value: 1, met: true },
  ]);
});
