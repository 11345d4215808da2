import { compareText } from '../../calendar';
import {
  LEVELS,
  usesLoad,
  usesReps,
  type Exercise,
  type ExerciseLookup,
  type Level,
  type Muscle,
} from '../exercise';
import type { Intake } from '../intake';
import { clashesOf } from './clashes';

export const levelRank = (level: Level): number => LEVELS.indexOf(level);

const works = (exercise: Exercise, muscle: Muscle) =>
  exercise.muscleGroup === muscle || exercise.otherMuscles.includes(muscle);

/** The share of the original's muscles that the other works too. */
export function muscleOverlap(original: Exercise, other: Exercise): number {
  let shared = Number(works(other, original.muscleGroup));
  for (const muscle of original.otherMuscles) shared += Number(works(other, muscle));
  return shared / (original.otherMuscles.length + 1);
}

export function isOpenTo(exercise: Exercise, intake: Intake | undefined): boolean {
  return !exercise.retired && (!intake || clashesOf(exercise, intake).length === 0);
}

function likeness(original: Exercise, other: Exercise): number {
  const levelsUp = levelRank(other.level) - levelRank(original.level);
  const sameMeasure = usesReps(other.kind) === usesReps(original.kind);
  const worksMain = works(other, original.muscleGroup);
  const keepsWeight = worksMain && usesLoad(original.kind);
  return (
    2 * Number(worksMain) +
    2 * Number(other.muscleGroup === original.muscleGroup) +
    4 * muscleOverlap(original, other) +
    // A warm-up move is counted and a stretch is timed, and neither stands in for the other.
    (original.pattern === 'mobility' ? 9 : 1) * Number(sameMeasure) +
    // A weight that can grow is worth keeping, and a band is the next best thing.
    2.5 * Number(keepsWeight && usesLoad(other.kind)) +
    2 * Number(keepsWeight && other.equipment.some((piece) => piece !== 'chair')) -
    2 * Number(original.equipment.length === 0 && usesLoad(other.kind)) +
    1.5 * Number(other.id === original.easierId) +
    0.5 * Number(other.harderId === original.id) +
    0.5 * Number(other.equipment.some((piece) => original.equipment.includes(piece))) -
    (levelsUp > 0 ? 4 * levelsUp : -0.5 * levelsUp)
  );
}

/** The most alike first. Ties go by title, so the library's order never matters. */
export function rankByLikeness(original: Exercise, others: readonly Exercise[]): Exercise[] {
  return others
    .filter(({ id }) => id !== original.id)
    .map((other) => ({ other, score: likeness(original, other) }))
    .sort(
      (a, b) =>
        b.score - a.score || compareText(a.other.title, b.other.title) || compareText(a.other.id, b.other.id),
    )
    .map(({ other }) => other);
}

/** Exercises of the same movement pattern that she can do, the closest first. */
export function equivalentsOf(
  exercise: Exercise,
  intake: Intake | undefined,
  exercises: ExerciseLookup,
): Exercise[] {
  if (exercise.isOwn) return [];
  const open = [...exercises.values()].filter(
    (other) => other.pattern === exercise.pattern && isOpenTo(other, intake),
  );
  return rankByLikeness(exercise, open);
}
