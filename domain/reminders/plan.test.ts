import { expect, test } from 'vitest';
import { HOUR_MS } from '../calendar';
import { schedulePlans } from '../training/schedule';
import { planReminders, silencedKinds, upcomingHabits, upcomingWorkouts } from './plan';
import { DEFAULT_PREFS } from './prefs';

const timeZone = 'Europe/London';
const iso = (reminders) => reminders.map(({ at }) => new Date(at).toISOString().slice(0, 16));
const plan = (things, now, prefs = {}, zone = timeZone) =>
  planReminders(things, { ...DEFAULT_PREFS, ...prefs }, { now: Date.parse(now), timeZone: zone });
const session = (start) => ({
  ...{ id: start, kind: 'sessions' },
  ...{ startsAt: Date.parse(start), endsAt: Date.parse(start) + HOUR_MS },
});

function workouts(daily, more = {}) {
  const evidence = {
    plan: [{ id: 'p', title: 'Plan', startDate: daily.today, weeks: 1, archivedOn: null }],
    planWorkout: [0, 1].map((dayIndex) => ({
      id: `w${dayIndex}`,
      planId: 'p',
      dayIndex,
      title: 'A',
      items: [],
    })),
    ...{ planPause: [], workoutChange: [], workoutLog: [], ...more },
  };
  return upcomingWorkouts(schedulePlans(evidence, daily.today), { time: '18:00', timeZone, ...daily });
}

test('quiet hours that cross midnight drop the reminders inside them, and only those', () => {
  const starts = ['11T22:29', '11T22:30', '12T00:15', '12T06:29', '12T06:30'];
  const things = starts.map((start) => session(`2027-01-${start}Z`));
  expect(iso(plan(things, '2027-01-11T12:00Z').pending)).toEqual(['2027-01-11T21:59', '2027-01-12T06:00']);
  expect(plan(things, '2027-01-11T12:00Z', { quietEnd: '22:00' }).pending).toHaveLength(5);
  expect(plan(things, '2027-01-11T12:00Z', { quietStart: '05:00', quietEnd: '07:00' }).pending).toHaveLength(
    3,
  );
});

test.each([
  ['2027-03-27', ['2027-03-27T17:30', '2027-03-28T16:30']],
  ['2027-10-30', ['2027-10-30T16:30', '2027-10-31T17:30']],
])('across the clock change after %s, an 18:00 workout is still announced at 17:30', (today, instants) => {
  expect(iso(plan(workouts({ today }), `${today}T09:00Z`).pending)).toEqual(instants);
});

test('quiet hours follow the wall clock across a clock change', () => {
  const things = [session('2027-03-27T05:45Z'), session('2027-03-28T05:45Z')];
  expect(iso(plan(things, '2027-03-26T12:00Z').pending)).toEqual(['2027-03-28T05:15']);
});

test('workout reminders follow a move, a skip, a pause and a new time zone', () => {
  const today = '2027-01-11';
  const times = (more, zone = timeZone) =>
    iso(plan(workouts({ today, timeZone: zone }, more), `${today}T09:00Z`, {}, zone).pending);
  const change = (more) => ({ planWorkoutId: 'w0', movedToDay: null, skipReason: null, swaps: [], ...more });
  expect(times({ workoutChange: [change({ movedToDay: 3 })] })).toEqual([
    '2027-01-12T17:30',
    '2027-01-14T17:30',
  ]);
  expect(times({ workoutChange: [change({ skipReason: 'tired' })] })).toEqual(['2027-01-12T17:30']);
  expect(times({ planPause: [{ id: 'x', planId: 'p', startDate: today, resumeDate: null }] })).toEqual([]);
  expect(times({}, 'America/New_York')).toEqual(['2027-01-11T22:30', '2027-01-12T22:30']);
});

test('habits are announced at the chosen time, but not on a day when all are done', () => {
  const daily = { today: '2027-01-11', time: '20:15', timeZone };
  const habit = [{ id: 'h', active: true }];
  const first = (count) => {
    const habitLog = [{ habitId: 'h', date: daily.today, count, target: 2 }];
    return iso(plan(upcomingHabits({ habit, habitLog }, daily), '2027-01-11T09:00Z').pending)[0];
  };
  expect([first(1), first(2)]).toEqual(['2027-01-11T20:15', '2027-01-12T20:15']);
  expect(upcomingHabits({ habit: [{ id: 'h', active: false }], habitLog: [] }, daily)).toEqual([]);
});

test('only the soonest 60 are pending, and none of a kind that is turned off', () => {
  const start = Date.parse('2027-01-11T12:00Z');
  const things = Array.from({ length: 100 }, (_, day) =>
    session(new Date(start + day * 24 * HOUR_MS).toISOString()),
  );
  const { pending } = plan(things.toReversed(), '2027-01-11T09:00Z');
  expect(pending.map(({ id }) => id)).toEqual(things.slice(0, 60).map(({ id }) => id));
  expect(plan(things, '2027-01-11T09:00Z', { sessions: false }).pending).toEqual([]);
});

test('a reminder is due from its time until the thing ends, or quiet hours begin', () => {
  const isDue = (start, now) => plan([session(`2027-01-11T${start}Z`)], `2027-01-11T${now}Z`).due.length > 0;
  expect(['11:29', '11:30', '12:59', '13:00'].map((now) => isDue('12:00', now))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(isDue('22:15', '22:00')).toBe(false);
});

test('she is told when quiet hours would drop every reminder of a kind', () => {
  expect(silencedKinds(DEFAULT_PREFS, { preferredTime: '07:00' })).toEqual([]);
  expect(silencedKinds({ ...DEFAULT_PREFS, habitTime: '23:00' }, { preferredTime: '06:15' })).toEqual([
    'workouts',
    'habits',
  ]);
});
