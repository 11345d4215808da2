import { z } from 'zod';
import { id, orNull, text, whole } from '../fields';

export const EXERCISE_KINDS = ['load', 'bodyweight', 'assisted', 'timed', 'distance'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const JOINTS = ['neck', 'shoulder', 'elbow', 'wrist', 'lowerBack', 'hip', 'knee', 'ankle'] as const;

export const PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'arms',
  'legAccessory',
  'core',
  'carry',
  'balance',
  'cardio',
  'mobility',
] as const;

export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'upperBack',
  'lowerBack',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'innerThighs',
  'calves',
  'neck',
] as const;

/** A wall and a floor are taken for granted. */
export const EQUIPMENT = [
  'chair',
  'step',
  'band',
  'dumbbells',
  'kettlebell',
  'bench',
  'barbell',
  'pullUpBar',
  'cable',
  'machine',
  'cardioMachine',
] as const;

export type ExerciseKind = (typeof EXERCISE_KINDS)[number];
export type Level = (typeof LEVELS)[number];
export type Joint = (typeof JOINTS)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];

/** What an expert fills in. */
export const exerciseDetailsSchema = z.object({
  title: text(80),
  kind: z.enum(EXERCISE_KINDS),
  perSide: z.boolean().default(false),
  pattern: z.enum(PATTERNS),
  muscleGroup: z.enum(MUSCLES).describe('The main muscle worked.'),
  otherMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length).default([]),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]).describe('All of it is needed.'),
  level: z.enum(LEVELS),
  joints: z.array(z.enum(JOINTS)).max(JOINTS.length).default([]).describe('The joints that it loads.'),
  cues: z.array(text(160)).max(6).default([]),
  aliases: z.array(text(80)).max(10).default([]),
  easierId: orNull(id),
  harderId: orNull(id),
});
export type ExerciseDetails = z.output<typeof exerciseDetailsSchema>;

export const exerciseSchema = exerciseDetailsSchema.extend({
  id,
  slug: z.string().nullable().describe('The lasting name of a built-in exercise.'),
  videoUrl: z.string().nullable(),
  durationSec: whole(0, 86_400).nullable().describe("The video's length."),
  videoBytes: z.number().nullable(),
  createdBy: id.nullable(),
  retired: z.boolean(),
});
export type Exercise = z.output<typeof exerciseSchema> & {
  /** Marks a member's own exercise, which is not in the library. Only its title and kind mean anything. */
  isOwn?: true;
};

export type ExerciseLookup = ReadonlyMap<string, Exercise>;

export const usesReps = (kind: ExerciseKind): boolean => kind !== 'timed' && kind !== 'distance';
export const usesLoad = (kind: ExerciseKind): boolean => kind === 'load' || kind === 'assisted';
