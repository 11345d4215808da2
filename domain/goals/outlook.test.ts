import { expect, test } from 'vitest';
import { upTo, weighIn } from '@/test/records';
import { dailyWeights } from '../body/trend';
import { addDays } from '../calendar';
import { fromMetric } from '../units/convert';
import { milestonesOf } from './milestones';
import { outlookOf, rapidLoss } from './outlook';

const TODAY = '2027-06-30';
const ago = (days) => addDays(TODAY, -days);
/** A weigh-in on each of the last `days` days, at `kgAt(days ago)`. */
const daily = (days, kgAt) => dailyWeights(upTo(days).map((back) => weighIn(ago(back), kgAt(back))));
const losing = (kgAWeek, days = 28) => daily(days, (back) => 88 + (kgAWeek * back) / 7);
const outlook = (weights, goal) =>
  outlookOf({ start: 95, target: 80, startDate: ago(60), deadline: null, ...goal }, weights, TODAY);

test('at exactly 0.5 kg a week, 88 today and a target of 80 is 16 weeks, in a range of about 13 to 21', () => {
  expect(outlook(losing(0.5)).forecast.weeks.map(Math.round)).toEqual([13, 16, 21]);
});

test('scattered weigh-ins widen the range', () => {
  const [soonest, , latest] = outlook(daily(28, (back) => 88 + back / 14 + (back % 2 ? 0.8 : -0.8))).forecast
    .weeks;
  expect([soonest < 12.5, latest > 22]).toEqual([true, true]);
});

test('there is no forecast when the slow end is not moving towards the goal, or past two years', () => {
  const noisy = daily(28, (back) => 88 + back / 70 + (back % 2 ? 1 : -1));
  expect([losing(-0.3), losing(0), noisy, losing(0.09)].map((weights) => outlook(weights).forecast)).toEqual(
    Array(4).fill(undefined),
  );
  expect(outlook(losing(-0.5), { start: 85, target: 90 }).forecast.weeks[1]).toBeCloseTo(4);
});

test('she is ahead of, on or behind a deadline by where it falls against the range', () => {
  const standings = [22, 16, 12, -1].map(
    (weeks) => outlook(losing(0.5), { deadline: addDays(TODAY, weeks * 7) }).standing,
  );
  expect(standings).toEqual(['ahead', 'on', 'behind', 'passed']);
  expect(outlook(losing(0.5, 5), { deadline: addDays(TODAY, 100) }).standing).toBeUndefined();
});

test('a plateau is six weigh-ins over 21 days within 0.1 kg a week, during a loss goal', () => {
  const level = losing(0.09);
  const every = (step) => level.filter((_, index) => (27 - index) % step === 0);
  expect(
    [level, losing(-0.09), every(4), losing(0.11), every(5)].map((weights) => outlook(weights).plateau),
  ).toEqual([true, true, true, false, false]);
  expect(
    [{ target: 100 }, { maintains: true }, { startDate: ago(10) }].map(
      (goal) => outlook(level, goal).plateau,
    ),
  ).toEqual([false, false, false]);
});

test('a jump on the scale is explained only while the trend still falls', () => {
  const jumpAfter = (kgAWeek) =>
    outlook(daily(28, (back) => 88 + (kgAWeek * back) / 7 + (back === 0 ? 1 : 0))).jumpKg;
  expect(jumpAfter(0.7)).toBeCloseTo(0.9);
  expect([jumpAfter(-0.2), outlook(losing(0.7)).jumpKg]).toEqual([undefined, undefined]);
});

test('losing over 1.5 kg a week is flagged only once it outlasts the first fortnight', () => {
  expect(rapidLoss(losing(1.6, 29), ago(28), TODAY)).toBeCloseTo(1.6);
  expect([rapidLoss(losing(1.6, 21), ago(20), TODAY), rapidLoss(losing(1.5, 40), ago(39), TODAY)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('milestones are round numbers in her own unit, each dated by the first weigh-in to reach it', () => {
  const weighIns = [
    { date: ago(9), value: 87.9 },
    { date: ago(2), value: 88.4 },
  ];
  expect(milestonesOf({ start: 90, target: 80 }, 'kg', weighIns)).toEqual(
    [88, 86, 84, 82, 80].map((kg) => ({ kg, reachedOn: kg === 88 ? ago(9) : null })),
  );
  const inPounds = (goal, unit) =>
    milestonesOf(goal, unit, []).map(({ kg }) => Math.round(fromMetric(kg, 'lb')));
  expect(inPounds({ start: 89.81, target: 76.2 }, 'st')).toEqual([189, 182, 175, 168]);
  expect(inPounds({ start: 60, target: 64 }, 'lb')).toEqual([134, 136, 138, 140, 141]);
});
