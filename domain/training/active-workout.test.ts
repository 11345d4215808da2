import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { workout } from '@/test/records';
import { addSet, changeSet, countSets, lastTime, startWorkout, toWorkoutLog } from './active-workout';
import { planItemSchema } from './plan';

const [squat, row] = [randomUUID(), randomUUID()];
const monday = (time) => Date.parse(`2027-06-14T${time}:00Z`);
const set = (exerciseId, weightKg, type) => ({ exerciseId, reps: 8, weightKg, type });
const logs = [
  workout('2027-06-10', [set(row, 20), set(squat, 5, 'warmup'), set(squat, 12)]),
  workout('2027-06-08', [set(squat, 10)]),
  workout('2027-06-12', [set(row, 22), set(squat, 6, 'warmup')]),
];

const start = (item) =>
  startWorkout({
    ...{
      logId: randomUUID(),
      planWorkoutId: null,
      title: 'Legs',
      logs,
      now: monday('18:00'),
      timeZone: 'UTC',
    },
    items: [planItemSchema.parse({ exerciseId: squat, sets: 3, reps: 8, ...item })],
    exercises: new Map([[squat, { kind: 'load' }]]),
  });
const change = (active, index, changes) => changeSet(active, { exercise: 0, set: index }, changes);
const loads = ({ exercises }) => exercises[0].sets.map(({ weightKg }) => weightKg);
const twoOfThree = change(change(start(), 0, { doneAt: monday('18:20') }), 1, {
  doneAt: monday('18:30'),
  reps: 6,
});

test('"last time" follows the exercise, not its place, and ignores warm-ups', () => {
  expect(lastTime(logs, squat).map(({ weightKg }) => weightKg)).toEqual([12]);
});

test('a coach’s explicit load wins over her last one, even when it is 0', () => {
  expect([undefined, 8, 0].map((loadKg) => loads(start({ loadKg }))[0])).toEqual([12, 8, 0]);
});

test('a changed load carries to the later sets that are still to do', () => {
  expect(loads(change(twoOfThree, 0, { weightKg: 14 }))).toEqual([14, 12, 14]);
});

test('the log holds only the ticked sets, and a copy of what was prescribed', () => {
  expect(countSets(addSet(twoOfThree, 0))).toEqual({ done: 2, total: 4 });
  expect(toWorkoutLog(twoOfThree, monday('18:35'))).toMatchObject({
    endedAt: '2027-06-14T18:35:00.000Z',
    sets: [{ reps: 8 }, { reps: 6 }],
    prescribed: [{ sets: 3, reps: 8 }],
  });
});

test('with the last set on Monday at 18:30, finishing on Tuesday gives Monday’s log, ending at 18:30', () => {
  expect(toWorkoutLog(twoOfThree, Date.parse('2027-06-15T08:00:00Z'))).toMatchObject({
    date: '2027-06-14',
    endedAt: '2027-06-14T18:30:00.000Z',
  });
});
