import { expect, test } from 'vitest';
import { upTo, weighIn } from '@/test/records';
import { addDays } from '../calendar';
import { dailySteps } from './steps';
import { dailyWeights, paceOf, trendOf } from './trend';
import { waistToHeight } from './waist';

const day = (index) => addDays('2027-03-01', index);
const weights = (entries) => dailyWeights(entries.map(([index, kg]) => weighIn(day(index), kg)));
const trend = (entries) => trendOf(weights(entries)).map(({ kg }) => kg);

test('the trend moves a tenth of the way each day, with gaps filled in a straight line', () => {
  expect(
    trend([
      [0, 70],
      [1, 71],
      [2, 69],
    ]),
  ).toEqual([70, 70.1, 69.99].map((kg) => expect.closeTo(kg, 6)));
  expect(
    trend([
      [0, 90],
      [7, 88],
    ]).at(-1),
  ).toBeCloseTo(89.3415, 4);
  expect(trend(upTo(13).map((week) => [week * 7, 90 - week / 2])).at(-1)).toBeCloseTo(84.64, 2);
});

test('only a day’s last weigh-in counts', () => {
  const evening = weighIn(day(0), 91, { takenAt: `${day(0)}T20:00:00Z` });
  expect(dailyWeights([evening, weighIn(day(0), 90)])).toMatchObject([{ kg: 91 }]);
});

test('a pace needs four weigh-ins that span 14 of the last 28 days, and otherwise says what is missing', () => {
  const on = (indexes, today) =>
    paceOf(weights(indexes.map((index) => [index, 90 - index / 14])), day(today));
  expect(on([0, 5, 10, 14], 14).fit.kgAWeek).toBeCloseTo(-0.5);
  expect(on([0, 5, 10, 13], 13)).toEqual({ weighInsNeeded: 1, notBefore: day(14) });
  expect(on([0], 2)).toEqual({ weighInsNeeded: 3, notBefore: day(14) });
  expect(on([0, 5, 10, 20], 28)).toEqual({ weighInsNeeded: 1, notBefore: day(28) });
  expect(on([0], 27)).toEqual({ weighInsNeeded: 4, notBefore: day(41) });
  expect(on([0], 20)).toEqual({ weighInsNeeded: 3, notBefore: day(22) });
});

test('waist-to-height bands change at 0.5 and 0.6, before rounding', () => {
  expect([79.9, 80, 95.9, 96].map((cm) => waistToHeight(cm, 160).band)).toEqual([
    'healthy',
    'raised',
    'raised',
    'high',
  ]);
});

test('steps entered by hand win, and otherwise the highest source does, never their sum', () => {
  const counts = [
    { date: day(0), source: 'watch', steps: 7000 },
    { date: day(0), source: 'healthPlatform', steps: 6500 },
    { date: day(1), source: 'watch', steps: 9000 },
    { date: day(1), source: 'manual', steps: 0 },
  ];
  expect(dailySteps(counts).map(({ value }) => value)).toEqual([7000, 0]);
});
