import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { builtInExercises, exerciseId } from '@/server/catalogue/exercises';
import { workout } from '@/test/records';
import { byId } from '../../collections';
import { planItemSchema } from '../plan';
import {
  changeExercise,
  endTimer,
  extendRest,
  insertExercise,
  latestSet,
  nextSet,
  secondsLeft,
  startCountdown,
  swapExercise,
  tickSet,
} from './flow';
import { addSet, changeSet, removeSet } from './sets';
import {
  countSets,
  exercisesOfLog,
  itemsOfLog,
  loggedParts,
  prepareExercise,
  startWorkout,
  toWorkoutLog,
} from './workout';

const [squat, row, plank] = ['goblet-squat', 'one-arm-dumbbell-row', 'plank'].map(exerciseId);
const monday = (time) => Date.parse(`2027-06-14T${time}:00Z`);
const set = (id, weightKg, type) => ({ exerciseId: id, reps: 8, weightKg, type });
const logs = [
  workout('2027-06-10', [set(row, 20), set(squat, 5, 'warmup'), set(squat, 12)], {
    notes: [{ exerciseId: squat, text: 'Heels down' }],
  }),
  workout('2027-06-08', [set(squat, 10)]),
  workout('2027-06-12', [set(row, 22)]),
];
const trainee = { logs, exercises: byId(builtInExercises), unit: 'kg' };

const start = (...items) =>
  startWorkout(
    {
      ...{
        logId: randomUUID(),
        planWorkoutId: randomUUID(),
        title: 'Legs',
        easier: false,
        now: monday('18:00'),
        timeZone: 'UTC',
      },
      items: items.map((item) =>
        planItemSchema.parse({ exerciseId: squat, sets: 3, reps: 8, repsMax: 12, restSec: 90, ...item }),
      ),
    },
    trainee,
  );
const edit = (active, index, changes) =>
  changeExercise(active, 0, (entry) => changeSet(entry, index, changes));
const tick = (active, time = '18:10') => tickSet(active, nextSet(active), monday(time));
const loads = ({ exercises }) => exercises[0].sets.map(({ weightKg }) => weightKg);
const twoOfThree = tick(edit(tick(start({}), '18:20'), 1, { reps: 6 }), '18:30');

test('a harder variation is named only if she has its equipment and it spares her joints', () => {
  const hinge = exerciseId('dumbbell-romanian-deadlift');
  const topped = [workout('2027-06-12', Array(3).fill({ exerciseId: hinge, reps: 18, weightKg: 4 }))];
  const item = planItemSchema.parse({ exerciseId: hinge, sets: 3, reps: 8, repsMax: 12 });
  const reasonWith = (equipment, soreJoints = []) =>
    prepareExercise(
      0,
      item,
      { date: '2027-06-14', easier: false },
      { ...trainee, logs: topped, intake: { equipment, soreJoints, weightsKg: [4] } },
    ).advice.reason;
  expect(reasonWith(['dumbbells', 'barbell'])).toBe('harderVariation');
  expect(reasonWith(['dumbbells'])).toBe('atTheTop');
  expect(reasonWith(['dumbbells', 'barbell'], ['lowerBack'])).toBe('atTheTop');
});

test('the latest set is the one ticked last, wherever it stands', () => {
  const active = start({}, { exerciseId: row });
  const later = tickSet(active, { exercise: 1, set: 2 }, monday('18:05'));
  expect([active, later, tick({ ...later, focus: 0 })].map(latestSet)).toEqual([
    undefined,
    { exercise: 1, set: 2 },
    { exercise: 0, set: 0 },
  ]);
});

test('"last time" and her note follow the exercise, not its place, and warm-ups are left out', () => {
  expect(start({ exerciseId: row }, {}).exercises[1]).toMatchObject({
    lastTime: [{ weightKg: 12 }],
    note: 'Heels down',
  });
});

test('a changed load carries to the later sets that are still to do, but not from a warm-up', () => {
  expect(loads(edit(twoOfThree, 0, { weightKg: 14 }))).toEqual([14, 12, 14]);
  expect(loads(edit(edit(start({}), 0, { type: 'warmup' }), 0, { weightKg: 4 }))).toEqual([4, 12, 12]);
});

test('the log holds only the ticked sets, and a copy of what was prescribed', () => {
  expect(countSets(changeExercise(twoOfThree, 0, addSet))).toEqual({ done: 2, total: 4 });
  expect(toWorkoutLog(twoOfThree, monday('18:35'))).toMatchObject({
    endedAt: '2027-06-14T18:35:00.000Z',
    sets: [{ reps: 9 }, { reps: 6 }],
    prescribed: [{ sets: 3, reps: 8 }],
  });
});

test('with the last set on Monday at 18:30, finishing on Tuesday gives Monday’s log, ending at 18:30', () => {
  expect(toWorkoutLog(twoOfThree, Date.parse('2027-06-15T08:00:00Z'))).toMatchObject({
    date: '2027-06-14',
    endedAt: '2027-06-14T18:30:00.000Z',
  });
});

test('a workout that is left open for days takes the date and the length of the training itself', () => {
  const wednesday = (time) => Date.parse(`2027-06-16T${time}:00Z`);
  const tickAt = (active, at) => tickSet(active, nextSet(active), at);
  expect(
    toWorkoutLog(tickAt(tickAt(start({}), wednesday('09:00')), wednesday('09:04')), wednesday('09:05')),
  ).toMatchObject({
    date: '2027-06-16',
    startedAt: '2027-06-16T08:59:00.000Z',
    endedAt: '2027-06-16T09:05:00.000Z',
  });
  expect(toWorkoutLog(tickAt(twoOfThree, wednesday('09:00')), wednesday('09:00'))).toMatchObject({
    date: '2027-06-14',
    endedAt: '2027-06-14T18:31:00.000Z',
  });
});

test('a workout outside a plan repeats with its range and its rest', () => {
  const log = toWorkoutLog({ ...twoOfThree, planWorkoutId: null }, monday('18:35'));
  expect(itemsOfLog(log)).toMatchObject([{ reps: 8, repsMax: 12, restSec: 90 }]);
});

test('removing a set stops its exercise’s countdown, which would otherwise log another', () => {
  const planks = start({ exerciseId: plank, reps: null, repsMax: null, durationSec: 40 });
  const counting = startCountdown(planks, { exercise: 0, set: 1 }, 1, monday('18:00'));
  expect(changeExercise(counting, 0, (entry) => removeSet(entry, 0)).timer).toBeNull();
});

test('a rest of 90 s has 30 s left after 60 s away, and is over after 200 s', () => {
  expect([60, 200].map((away) => secondsLeft(twoOfThree.timer, monday('18:30') + away * 1000))).toEqual([
    30, 0,
  ]);
  expect(secondsLeft(extendRest(twoOfThree, 15, monday('18:31')).timer, monday('18:31'))).toBe(45);
  expect(extendRest(twoOfThree, -15, monday('18:31') + 20_000).timer).toBeNull();
});

test('editing a set starts no rest, and neither does the last set or one before a drop set', () => {
  expect(edit(endTimer(twoOfThree, monday('18:31')), 0, { reps: 7 }).timer).toBeNull();
  expect(tick(twoOfThree).timer).toBeNull();
  expect(tick(edit(start({}), 1, { type: 'drop' })).timer).toBeNull();
});

test('a superset alternates, and rests once a round', () => {
  let active = start(
    { sets: 2, supersetGroup: 1 },
    { exerciseId: row, sets: 2, supersetGroup: 1, restSec: 30 },
    { sets: 1 },
  );
  const steps = Array.from({ length: 4 }, () => {
    active = tick(active);
    return [active.focus, active.timer?.totalSec];
  });
  expect(steps).toEqual([
    [1, undefined],
    [0, 90],
    [1, undefined],
    [2, 90],
  ]);
});

test('a timed set logs itself when its countdown ends, or what she held if she stops early', () => {
  const planks = start({ exerciseId: plank, reps: null, repsMax: null, durationSec: 40 });
  const counting = startCountdown(planks, nextSet(planks), 1, monday('18:00'));
  expect(endTimer(counting, monday('18:05')).exercises[0].sets[0]).toMatchObject({
    durationSec: 40,
    doneAt: monday('18:00') + 40_000,
  });
  expect(endTimer(counting, monday('18:00') + 25_000).exercises[0].sets[0].durationSec).toBe(25);
  expect(countSets(endTimer(counting, monday('18:00') + 2000)).done).toBe(0);
});

test('swapping one exercise keeps its logged sets, and every other exercise’s', () => {
  const active = tick(start({}, { exerciseId: row }));
  const swapped = swapExercise(active, 0, trainee.exercises.get(exerciseId('bodyweight-squat')), 9, trainee);
  expect(swapped.exercises.map((entry) => countSets({ exercises: [entry] }))).toEqual([
    { done: 1, total: 1 },
    { done: 0, total: 2 },
    { done: 0, total: 3 },
  ]);
  expect(swapped.exercises[2]).toBe(active.exercises[1]);
  expect(swapped).toMatchObject({ focus: 1, prescribed: active.prescribed });
});

test('reordering keeps the same exercise in view', () => {
  const active = start({}, { exerciseId: row });
  expect(insertExercise(active, 0, active.exercises[1])).toMatchObject({
    focus: 1,
    exercises: [{ key: 1 }, { key: 0 }],
  });
});

test('a past workout opens for editing with every set and note, and repeats as what was done', () => {
  expect(loggedParts({ exercises: exercisesOfLog(logs[0]) })).toEqual({
    sets: logs[0].sets,
    notes: logs[0].notes,
  });
  expect(itemsOfLog(logs[0])).toMatchObject([
    { exerciseId: row, sets: 1, reps: 8 },
    { exerciseId: squat, sets: 1, loadKg: null },
  ]);
});
