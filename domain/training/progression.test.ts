import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { workout } from '@/test/records';
import { addDays } from '../calendar';
import { fromMetric, toMetric } from '../units/convert';
import { ladderFor, platesFor } from './loads';
import { planItemSchema } from './plan';
import { advise } from './progression';
import { lastMention, sessionsOf } from './sessions';

const TODAY = '2027-06-30';
const exerciseId = randomUUID();
const DUMBBELL = { id: exerciseId, kind: 'load', pattern: 'squat', equipment: ['dumbbells'], harderId: null };
const did = (weightKg, reps, more) => ({
  sets: reps.map((count) => ({ exerciseId, weightKg, reps: count })),
  ...more,
});

/** `past` is newest first, two days apart unless one says `daysAgo`. The plan asks for 3 × 8–12. */
function adviceAfter(past, { item, exercise, owned = [], unit = 'kg', easier = false } = {}) {
  const logs = past.map(({ sets, daysAgo, ...rest }, index) =>
    workout(addDays(TODAY, -(daysAgo ?? 2 * index + 2)), sets, rest),
  );
  const moved = { ...DUMBBELL, ...exercise };
  const { reason, sets } = advise({
    item: planItemSchema.parse({ exerciseId, sets: 3, reps: 8, repsMax: 12, ...item }),
    exercise: moved,
    sessions: sessionsOf(logs, exerciseId),
    hurt: lastMention(logs, exerciseId)?.painIn.includes(exerciseId),
    hasHarder: moved.harderId !== null,
    ladder: ladderFor(moved, { weightsKg: owned }, unit),
    today: TODAY,
    easier,
  });
  return [reason, sets[0].weightKg, sets.map(({ reps, durationSec }) => reps ?? durationSec)];
}

const allTwelves = did(10, [12, 12, 12]);
const warmUp = { exerciseId, weightKg: 4, reps: 5, type: 'warmup' };

test.each([
  ['12/12/12', [allTwelves], ['heavier', 11, [8, 8, 8]]],
  ['12/12/11', [did(10, [12, 12, 11])], ['hold', 10, [12, 12, 12]]],
  ['only two sets', [did(10, [12, 12])], ['hold', 10, [12, 12, 12]]],
  ['10/9/8', [did(10, [10, 9, 8])], ['hold', 10, [11, 10, 9]]],
  ['under the range once', [did(10, [8, 7, 6]), did(10, [8, 8, 8])], ['hold', 10, [9, 8, 8]]],
  ['under the range twice running', [did(10, [8, 7, 6]), did(10, [7, 7, 7])], ['underRange', 9, [8, 8, 8]]],
  ['three weeks away', [{ ...allTwelves, daysAgo: 21 }], ['backAfterBreak', 9, [8, 8, 8]]],
  ['twenty days away', [{ ...allTwelves, daysAgo: 20 }], ['heavier', 11, [8, 8, 8]]],
  ['pain on that exercise', [{ ...allTwelves, painIn: [exerciseId] }], ['pain', 10, [8, 8, 8]]],
  ['a light warm-up first', [{ sets: [warmUp, ...allTwelves.sets] }], ['heavier', 11, [8, 8, 8]]],
  ['an easier week in between', [did(6, [8], { easier: true }), allTwelves], ['heavier', 11, [8, 8, 8]]],
  ['nothing', [], ['firstTime', null, [8, 8, 8]]],
])('after %s at 10 kg', (_, past, expected) => {
  expect(adviceAfter(past)).toEqual(expected);
});

test('pain holds the load, even when it stopped her doing a set, or the coach has since raised it', () => {
  const past = [{ sets: [], painIn: [exerciseId] }, allTwelves];
  expect([undefined, 12, 8].map((loadKg) => adviceAfter(past, { item: { loadKg } }).slice(0, 2))).toEqual(
    [10, 10, 8].map((kg) => ['pain', kg]),
  );
});

test('a warm-up takes its own last load and never her working one, and a barbell never goes below the bar', () => {
  const barbell = { exercise: { equipment: ['barbell'] } };
  const asWarmUp = { ...barbell, item: { section: 'warmup' } };
  expect(adviceAfter([did(60, [5])], asWarmUp)[1]).toBe(20);
  expect(adviceAfter([{ sets: [warmUp, ...allTwelves.sets] }], asWarmUp)[1]).toBe(4);
  expect(adviceAfter([did(20, [8, 8, 8], { daysAgo: 30 })], barbell)[1]).toBe(20);
});

test('an easier week does not progress', () => {
  expect(adviceAfter([allTwelves], { easier: true })).toEqual(['easierWeek', 10, [8, 8, 8]]);
});

test('a coach’s explicit load wins over a suggestion, even when it is 0', () => {
  expect([8, 0].map((loadKg) => adviceAfter([allTwelves], { item: { loadKg } }).slice(0, 2))).toEqual([
    ['coachsLoad', 8],
    ['coachsLoad', 0],
  ]);
});

test('only loads that she owns are suggested, and from 3 to 5 kg she adds reps first', () => {
  const owned = [3, 5, 6];
  expect(adviceAfter([], { owned })).toEqual(['firstTime', 3, [8, 8, 8]]);
  expect(adviceAfter([did(3, [12, 12, 12])], { owned })).toEqual(['repsBeforeLoad', 3, [14, 14, 14]]);
  expect(adviceAfter([did(3, [18, 18, 18])], { owned })).toEqual(['heavier', 5, [8, 8, 8]]);
  expect(adviceAfter([did(5, [12, 12, 12])], { owned })).toEqual(['heavier', 6, [8, 8, 8]]);
  expect(adviceAfter([did(6, [18, 18, 18])], { owned })).toEqual(['atTheTop', 6, [18, 18, 18]]);
  expect(adviceAfter([did(3, [9, 9, 9], { daysAgo: 30 })], { owned })).toEqual([
    'backAfterBreak',
    3,
    [8, 8, 8],
  ]);
});

test('in pounds, loads step through round numbers of pounds', () => {
  const [, weightKg] = adviceAfter([did(toMetric(135, 'lb'), [12, 12, 12])], {
    exercise: { equipment: ['barbell'] },
    unit: 'lb',
  });
  expect(fromMetric(weightKg, 'lb')).toBeCloseTo(140);
});

test('an assisted exercise progresses by less help', () => {
  const exercise = { kind: 'assisted', equipment: ['machine'] };
  expect(adviceAfter([did(30, [12, 12, 12])], { exercise })).toEqual(['lessHelp', 27.5, [8, 8, 8]]);
  expect(adviceAfter([did(30, [5, 5, 5]), did(30, [6, 6, 6])], { exercise })[1]).toBe(32.5);
});

test('bodyweight and timed exercises progress by reps or seconds, then name the harder variation', () => {
  const exercise = { kind: 'bodyweight', equipment: [], harderId: randomUUID() };
  expect(adviceAfter([did(null, [12, 12, 12])], { exercise })).toEqual(['more', null, [13, 13, 13]]);
  expect(adviceAfter([did(null, [18, 18, 18])], { exercise })[0]).toBe('harderVariation');

  const plank = {
    exercise: { ...exercise, kind: 'timed' },
    item: { sets: 1, reps: null, repsMax: null, durationSec: 30 },
  };
  const held = (durationSec) => [{ sets: [{ exerciseId, durationSec }] }];
  expect(adviceAfter(held(30), plank)).toEqual(['more', null, [35]]);
  expect(adviceAfter(held(45), plank)).toEqual(['harderVariation', null, [45]]);
});

test('a barbell’s plates are given for each side, with what they cannot make up', () => {
  expect(platesFor(62.5, 'kg')).toEqual({ bar: 20, eachSide: [20, 1.25], short: 0 });
  expect(platesFor(toMetric(225, 'lb'), 'lb')).toEqual({ bar: 45, eachSide: [45, 45], short: 0 });
  expect(platesFor(21, 'kg')).toEqual({ bar: 20, eachSide: [], short: 1 });
  expect(platesFor(15, 'kg')).toBeUndefined();
});
