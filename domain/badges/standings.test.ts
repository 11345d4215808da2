import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { builtInBadges } from '@/server/catalogue/badges';
import { factsOf, standings } from '@/test/badges';
import { habitDays, upTo, weighIn, workout } from '@/test/records';
import { addDays } from '../calendar';
import { evaluateBadges } from './evaluate';
import { nearestBadges, uncelebrated } from './standings';

const day = (index) => addDays('2027-06-07', index);
const codes = (list) => list.map(({ badge }) => badge.code);
const workoutLog = upTo(9).map((index) => workout(day(index)));
const first = builtInBadges.find(({ code }) => code === 'workouts-1');

test('the nearest badges come from different families, and never suggest a break', () => {
  const habitLog = habitDays(randomUUID(), day(3), upTo(6));
  const all = standings({ workoutLog, habitLog }, { today: day(8) });
  expect(codes(nearestBadges(all, 3, []))).toEqual(['workouts-10', 'habit-streak-7', 'minutes-360']);
  expect(codes(nearestBadges(all, 99, []))).not.toContain('comeback-1');
  expect(codes(nearestBadges(standings({ measurement: [weighIn(day(0), 90)] }), 1, []))).toEqual([
    'workouts-1',
  ]);
});

test('losing more weight is suggested only while that is her goal', () => {
  const losing = { type: 'weight', status: 'active', maintains: false, startValue: 90, target: 80 };
  const suggested = (goal) =>
    codes(nearestBadges(standings({}), 99, [goal])).some((code) => code.startsWith('weight-lost'));
  expect([losing, { ...losing, maintains: true }, { ...losing, status: 'achieved' }].map(suggested)).toEqual([
    true,
    false,
    false,
  ]);
});

test('what she has not yet seen is celebrated, newest first', () => {
  expect(codes(uncelebrated(standings({ workoutLog }), [{ badgeId: first.id }]))).toEqual([
    'minutes-180',
    'workouts-5',
  ]);
});

test('a retired badge stays only with a holder whose logs still earn it', () => {
  const shown = (records) => codes(standings(records, { badges: [{ ...first, retired: true }] }));
  const userBadge = [{ badgeId: first.id }];
  expect([shown({ workoutLog, userBadge }), shown({ workoutLog }), shown({ userBadge })]).toEqual([
    ['workouts-1'],
    [],
    [],
  ]);
});

test('a remembered measure is read again when its logs change', () => {
  const memory = new Map();
  const facts = factsOf({ workoutLog });
  evaluateBadges(builtInBadges, facts, memory);
  const next = { ...facts, workoutLog: [], habitLog: habitDays(randomUUID(), day(0), upTo(7)) };
  expect(evaluateBadges(builtInBadges, next, memory)).toEqual(evaluateBadges(builtInBadges, next));
});
