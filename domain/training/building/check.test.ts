import { expect, test } from 'vitest';
import { byId } from '@/domain/collections';
import { describeProblem } from '@/locales/describe-problem';
import { builtInExercises } from '@/server/catalogue/exercises';
import { starterTemplates } from '@/server/catalogue/templates';
import { problemIn } from '../../problem';
import { planItemSchema } from '../plan';
import { checkOutline } from './check';

const exercises = byId(builtInExercises);
const ofKind = (kind) => builtInExercises.find((exercise) => exercise.kind === kind).id;

function problemWith(item, dayIndex = 0) {
  const items = [planItemSchema.parse({ exerciseId: ofKind('load'), sets: 3, ...item })];
  try {
    checkOutline({ weeks: 2, workouts: [{ dayIndex, title: 'A', easier: false, items }] }, exercises);
  } catch (error) {
    return [problemIn(error).field, describeProblem(problemIn(error))];
  }
}

test('every starter plan passes', () => {
  for (const template of starterTemplates) expect(() => checkOutline(template, exercises)).not.toThrow();
});

test('a workout must fall within the weeks', () => {
  expect(problemWith({ reps: 8 }, 13)).toBeUndefined();
  expect(problemWith({ reps: 8 }, 14)).toEqual([
    'workouts.0.dayIndex',
    'A workout falls after week 2, where the plan ends.',
  ]);
});

test('a rep range runs upwards', () => {
  expect(problemWith({ reps: 8, repsMax: 8 })).toBeUndefined();
  expect(problemWith({ reps: 8, repsMax: 7 })).toEqual([
    'workouts.0.items.0.repsMax',
    'Top of the rep range must be at least 8.',
  ]);
});

test.each([
  ['load', { durationSec: 30 }, 'Reps is needed.'],
  ['timed', { reps: 8 }, 'Time is needed.'],
  ['distance', { reps: 8 }, 'Distance is needed.'],
])('a %s exercise needs its own measure', (kind, item, message) => {
  expect(problemWith({ exerciseId: ofKind(kind), ...item })?.[1]).toBe(message);
});

test('an exercise must be in the library', () => {
  expect(problemWith({ exerciseId: crypto.randomUUID(), reps: 8 })?.[0]).toBe(
    'workouts.0.items.0.exerciseId',
  );
});
