import { expect, test } from 'vitest';
import { mostPressingFirst, reasonsFor } from './attention';

const TODAY = '2027-06-15';
const plan = { state: 'running', adherence: 100, due: 6 };
const DOING_WELL = {
  plan,
  hurtLastTime: false,
  rapidLossKgAWeek: null,
  unread: 0,
  lastLoggedOn: TODAY,
  busyUntil: '2027-08-01',
};

test.each([
  [{}, []],
  [{ hurtLastTime: true }, ['pain']],
  [{ rapidLossKgAWeek: 1.8 }, ['rapidLoss']],
  [{ unread: 2 }, ['unread']],
  [{ lastLoggedOn: '2027-06-09' }, []],
  [{ lastLoggedOn: '2027-06-08' }, ['silent']],
  [{ plan: { ...plan, adherence: 60 } }, []],
  [{ plan: { ...plan, adherence: 59 } }, ['lowAdherence']],
  [{ plan: { ...plan, adherence: 0, due: 2 } }, []],
  [{ plan: { ...plan, adherence: 0, state: 'paused' } }, []],
  [{ plan: null, busyUntil: null }, ['noPlan']],
  [{ plan: { ...plan, state: 'finished' }, busyUntil: null }, ['noPlan']],
  [{ busyUntil: '2027-06-22' }, []],
  [{ busyUntil: '2027-06-21' }, ['planEnding']],
  [{ plan: null, unread: 1, hurtLastTime: true }, ['pain', 'unread', 'noPlan']],
])('a member with %j needs attention for %j', (change, reasons) => {
  expect(reasonsFor({ ...DOING_WELL, ...change }, TODAY)).toEqual(reasons);
});

test('one pressing reason outranks several lesser ones', () => {
  const ordered = [['pain'], ['unread', 'silent', 'noPlan'], ['unread'], ['planEnding'], []];
  const members = ordered.toReversed().map((reasons) => ({ reasons }));
  expect(members.sort(mostPressingFirst).map(({ reasons }) => reasons)).toEqual(ordered);
});
