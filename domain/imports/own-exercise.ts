import { z } from 'zod';
import { id, orNull, text } from '../fields';
import { defineRecord, type WithId } from '../records/definition';
import {
  EXERCISE_KINDS,
  usesReps,
  type Exercise,
  type ExerciseKind,
  type ExerciseLookup,
} from '../training/exercise';

export const MAX_OWN_EXERCISES = 1000;

/** A name from an imported file that the library has no certain match for. */
export const ownExerciseSchema = z.object({
  title: text(80),
  kind: z.enum(EXERCISE_KINDS),
  mergedInto: orNull(id).describe(
    'The library exercise that took its sets, and takes those of later imports.',
  ),
});
export type OwnExercise = z.output<typeof ownExerciseSchema>;

export const ownExercise = defineRecord<OwnExercise>({
  schema: ownExerciseSchema,
  writer: 'server',
  sharedWithCoach: true,
  shard: () => 'all',
  settle: (input) => input,
});

/** Whether sets of the one kind mean the same under the other. Assistance is the opposite of load. */
export const measuredAlike = (a: ExerciseKind, b: ExerciseKind): boolean =>
  usesReps(a) === usesReps(b) && (a === 'assisted') === (b === 'assisted');

// Only its name and kind are known. Being retired keeps it out of searches, swaps and plans.
const UNKNOWN_TRAITS: Omit<Exercise, 'id' | 'title' | 'kind'> = {
  isOwn: true,
  retired: true,
  perSide: false,
  pattern: 'mobility',
  muscleGroup: 'abs',
  level: 'beginner',
  otherMuscles: [],
  equipment: [],
  joints: [],
  cues: [],
  aliases: [],
  easierId: null,
  harderId: null,
  slug: null,
  videoUrl: null,
  durationSec: null,
  videoBytes: null,
  createdBy: null,
};

export function withOwnExercises(
  library: ExerciseLookup,
  own: readonly WithId<OwnExercise>[],
): ExerciseLookup {
  if (own.length === 0) return library;
  const all = new Map(library);
  for (const { id, title, kind } of own) all.set(id, { ...UNKNOWN_TRAITS, id, title, kind });
  return all;
}
