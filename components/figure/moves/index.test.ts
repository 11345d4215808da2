import { expect, test } from 'vitest';
import { builtInExercises } from '@/server/catalogue/exercises';
import { starterTemplates } from '@/server/catalogue/templates';
import { samplesOf } from '../draw-move';
import { skeletonOf } from '../skeleton';
import { hasDemonstration, MOVES } from '.';

test('every exercise in a starter plan is drawn, and every drawing is of a real exercise', () => {
  const used = new Set(
    starterTemplates.flatMap(({ workouts }) =>
      workouts.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)),
    ),
  );
  expect(
    builtInExercises
      .filter((exercise) => used.has(exercise.id) && !hasDemonstration(exercise))
      .map(({ slug }) => slug),
  ).toEqual([]);
  expect(builtInExercises.filter(hasDemonstration)).toHaveLength(MOVES.size);
});

test.each([...MOVES])(
  'in %s, hands and feet reach where they are put, and nothing sinks through the floor',
  (_, move) => {
    for (const position of samplesOf(move)) {
      const { arms, legs, head, hip } = skeletonOf(move.poseAt(position), Boolean(move.front));
      const limbs = [...arms, ...legs];
      const points = [
        head,
        hip,
        ...limbs.flatMap(({ joint, end }) => [joint, end]),
        ...legs.map(({ toe }) => toe),
      ];
      expect(Math.max(...limbs.map(({ shortBy }) => shortBy))).toBeLessThan(1);
      expect(Math.min(...points.map(([, y]) => y))).toBeGreaterThan(1);
    }
  },
);
