import { expect, test } from 'vitest';
import { builtInExercises } from '@/server/catalogue/exercises';
import { createMatcher } from './match-exercise';

const match = createMatcher(builtInExercises);

test.each([
  ['Bench Press (Dumbbell)', 'load', 'Dumbbell bench press'],
  ['SQUAT (BARBELL)', 'load', 'Barbell back squat'],
  ['Push Ups', 'bodyweight', 'Push-up'],
  ['Pull Up (Assisted)', 'assisted', 'Assisted pull-up'],
  ['Walking', 'distance', 'Walk for distance'],
])('%s is certain', (name, kind, title) => {
  expect(match(name, kind)?.title).toBe(title);
});

test.each([
  ['Bench Press', 'load'],
  ['Squat', 'load'],
  ['Cable Twist (Down to up)', 'load'],
  ['Seated Calf Raise (Machine)', 'load'],
  ['Plank', 'bodyweight'],
])('%s, as %s, is not', (name, kind) => {
  expect(match(name, kind)).toBeUndefined();
});
