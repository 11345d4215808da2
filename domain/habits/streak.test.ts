import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { admitted, habitDays, upTo } from '@/test/records';
import { localDate } from '../calendar';
import { currentStreak } from './streak';

const habitId = randomUUID();
const june = (days, target) => habitDays(habitId, '2027-05-31', days, target);

test.each([
  ['2027-03-25', '2027-03-31T23:30:00+01:00'],
  ['2027-10-28', '2027-11-03T23:30:00Z'],
])('seven days from %s, across a clock change in London, are a streak of 7', (from, lastEvening) => {
  expect(
    currentStreak(habitDays(habitId, from, upTo(7)), localDate(Date.parse(lastEvening), 'Europe/London')),
  ).toBe(7);
});

test('today is pending and not missed, but a missed day resets the streak', () => {
  const logs = [...june([1, 2, 3, 4, 5, 6]), { ...june([7])[0], count: 7 }];
  expect([currentStreak(logs, '2027-06-07'), currentStreak(logs, '2027-06-08')]).toEqual([6, 0]);
});

test('filling in day 4 joins days 1–3 to days 5–7', () => {
  expect(currentStreak(june([1, 2, 3, 5, 6, 7]), '2027-06-07')).toBe(3);
  expect(currentStreak(june([1, 2, 3, 5, 6, 7, 4]), '2027-06-07')).toBe(7);
});

test('a log keeps that day’s target, so raising it from 6 to 8 leaves a streak of 7', () => {
  const related = { habit: [{ id: habitId, targetPerDay: 8 }] };
  const logs = june([1, 2, 3, 4, 5, 6, 7], 6).map((current) =>
    admitted(
      'habitLog',
      { habitId, date: current.date, count: 6 },
      { at: '2027-06-07T12:00:00Z', current, related },
    ),
  );
  expect(currentStreak(logs, '2027-06-07')).toBe(7);
});

test('there is one log for a habit and date, because its id must spell them out', () => {
  const [{ id, ...log }] = june([1]);
  const at = '2027-06-07T12:00:00Z';
  expect(() => admitted('habitLog', log, { at, id: randomUUID() })).toThrow('id');
  expect(() => admitted('habitLog', { ...log, date: '2027-06-02' }, { at, id })).toThrow('id');
});
