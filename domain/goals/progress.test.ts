import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { habitDays, historyOf, stored, upTo, weighIn, workout } from '@/test/records';
import { goalProgress, periodsOf } from './progress';
import { readingsFor } from './readings';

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

test('a custom goal follows its latest dated entry, or her waist', () => {
  const swim = goalOf({ type: 'custom', startValue: 2, target: 10 });
  const goalEntry = [
    { goalId: swim.id, date: '2027-06-10', value: 6 },
    { goalId: swim.id, date: '2027-06-05', value: 8 },
    { goalId: randomUUID(), date: '2027-06-11', value: 10 },
  ];
  expect(goalProgress(swim, historyOf({ goalEntry }), TODAY).progress).toBe(50);
  const measurement = [weighIn('2027-06-03', 95, { kind: 'waist' }), weighIn('2027-06-04', 80)];
  expect(
    goalProgress(
      goalOf({ type: 'custom', girth: 'waist', startValue: 100, target: 90 }),
      historyOf({ measurement }),
      TODAY,
    ).progress,
  ).toBe(50);
});

test('a repeating goal shows each period as met or not, and stays active', () => {
  const history = historyOf({
    stepCount: [13, 15].map((day) => ({ date: `2027-06-${day}`, source: 'manual', steps: 6000 })),
  });
  const steps = goalOf({ type: 'steps', startValue: 0, target: 6000, startDate: '2027-06-13' });
  expect(goalProgress(steps, history, TODAY)).toMatchObject({ status: 'achieved', achievedOn: '2027-06-13' });
  expect(goalProgress({ ...steps, repeats: true }, history, TODAY)).toMatchObject({
    status: 'active',
    progress: 100,
  });
  expect(goalProgress({ ...steps, repeats: true }, history, '2027-06-16').progress).toBe(0);
  expect(periodsOf({ ...steps, repeats: true }, history, TODAY).map(({ met }) => met)).toEqual([
    true,
    false,
    true,
  ]);
});

test('maintenance is reported as weeks within 2 kg, and a week without a weigh-in is left out', () => {
  const goal = goalOf({ startValue: 80, maintains: true, startDate: '2027-05-24' });
  const history = historyOf({
    measurement: [weighIn('2027-05-25', 82), weighIn('2027-06-08', 82.1), weighIn('2027-06-14', 78)],
  });
  expect(periodsOf(goal, history, TODAY).map(({ met }) => met)).toEqual([true, false, true]);
  expect(goalProgress(goal, history, TODAY).status).toBe('active');
});

test('progress is always from 0 to 100, and does not depend on the order in which entries arrived', () => {
  const date = fc.integer({ min: 1, max: 15 }).map((day) => `2027-06-${String(day).padStart(2, '0')}`);
  const amount = fc.integer({ min: 25, max: 40 });
  const habitId = randomUUID();
  const goals = fc.record({
    type: fc.constantFrom('weight', 'workoutsPerWeek', 'habitStreak', 'steps', 'custom'),
    startValue: amount,
    target: fc.integer({ min: 1, max: 40 }),
    startDate: date,
    repeats: fc.boolean(),
  });
  const entries = fc.array(fc.tuple(date, amount), { maxLength: 12 });
  const property = fc.property(goals, entries, fc.infiniteStream(fc.integer()), (fields, values, ranks) => {
    const goal = goalOf({ ...fields, habitId });
    const oneADay = [...new Map(values)];
    const records = {
      measurement: values.map(([day, kg]) => weighIn(day, kg)),
      workoutLog: values.map(([day]) => workout(day)),
      habitLog: oneADay.map(([day, count]) => ({ habitId, date: day, count, target: 30 })),
      stepCount: oneADay.map(([day, steps]) => ({ date: day, source: 'manual', steps })),
      goalEntry: oneADay.map(([day, value]) => ({ goalId: goal.id, date: day, value })),
    };
    const shuffle = (list) =>
      list
        .map((item) => [ranks.next().value, item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item);
    const shuffled = Object.fromEntries(Object.entries(records).map(([type, list]) => [type, shuffle(list)]));

    const result = goalProgress(goal, historyOf(records), TODAY);
    expect(result.progress >= 0 && result.progress <= 100).toBe(true);
    expect(goalProgress(goal, historyOf(shuffled), TODAY)).toEqual(result);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test.each(['2027-06-01', '2027-06-10'])(
  'a reopened weight goal gives way to one begun on %s',
  (startDate) => {
    const goal = [goalOf({ status: 'achieved' }), goalOf({ startValue: 80, maintains: true, startDate })];
    const statuses = (all) => all.map((each) => goalProgress(each, historyOf({ goal: all }), TODAY).status);
    expect(statuses(goal)).toEqual(['archived', 'active']);
    expect(statuses([goal[0], { ...goal[1], status: 'archived' }])).toEqual(['active', 'archived']);
  },
);

test('a custom entry from before the goal began is ignored', () => {
  const swim = goalOf({ type: 'custom', startValue: 2, target: 10 });
  const goalEntry = [{ goalId: swim.id, date: '2027-05-31', value: 12 }];
  expect(goalProgress(swim, historyOf({ goalEntry }), TODAY)).toMatchObject({ current: 2, progress: 0 });
});

test('a streak drops to 0 after each run, and stays there until today', () => {
  const habitId = randomUUID();
  const goal = goalOf({ type: 'habitStreak', habitId, startValue: 0, target: 7 });
  const history = historyOf({ habitLog: habitDays(habitId, '2027-06-01', [0, 1, 5]) });
  const days = (today) =>
    readingsFor(goal, history, today)
      .past.slice(1)
      .map(({ date, value }) => `${date.slice(8)}:${value}`)
      .join(' ');
  expect(days('2027-06-07')).toBe('01:1 02:2 03:0 05:0 06:1');
  expect(days(TODAY)).toBe('01:1 02:2 03:0 05:0 06:1 07:0 15:0');
});
