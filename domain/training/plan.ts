import { z } from 'zod';
import { amount, id, instant, isoDate, LOAD_KG, optionalText, orNull, text, whole } from '../fields';
import { defineRecord } from '../records/definition';

export const MAX_WEEKS = 52;
export const MAX_ITEMS = 30;
export const SECTIONS = ['warmup', 'main', 'cooldown'] as const;

export const durationSec = whole(1, 86_400);
export const distanceM = amount({ min: 1, max: 500_000 });
const dayIndex = whole(0, MAX_WEEKS * 7 - 1);

export const planItemSchema = z.object({
  exerciseId: id,
  sets: whole(1, 20),
  reps: orNull(whole(1, 200)).describe('The target, or the bottom of the range. Null for time and distance.'),
  repsMax: orNull(whole(1, 200)),
  loadKg: orNull(amount(LOAD_KG)).describe('For dumbbells, the load in each hand.'),
  durationSec: orNull(durationSec),
  distanceM: orNull(distanceM),
  restSec: whole(0, 900).default(60),
  section: z.enum(SECTIONS).default('main'),
  supersetGroup: orNull(whole(1, MAX_ITEMS)).describe('Neighbouring items with the same number alternate.'),
  note: optionalText(300).default(''),
});
export type PlanItem = z.output<typeof planItemSchema>;

/** One day's training, in a template or in a member's plan. */
export const workoutOutlineSchema = z.object({
  dayIndex: dayIndex.describe('0 is the start date.'),
  title: text(80),
  items: z.array(planItemSchema).min(1).max(MAX_ITEMS),
  easier: z.boolean().default(false).describe('Part of an easier week.'),
});
export type WorkoutOutline = z.output<typeof workoutOutlineSchema>;

export const planSchema = z.object({
  title: text(80),
  description: optionalText(600).default(''),
  coachId: orNull(id).describe('Null when the member started it herself.'),
  startDate: isoDate,
  weeks: whole(1, MAX_WEEKS),
  templateId: orNull(id),
  archivedOn: orNull(isoDate).describe('Nothing is due from this date on.'),
  earlierDays: z
    .array(z.object({ until: instant, days: z.array(dayIndex) }))
    .default([])
    .describe(
      'The workout days before each edit that changed them, oldest first. Badges are judged on these.',
    ),
});
export type Plan = z.output<typeof planSchema>;

export const plan = defineRecord<Plan>({
  schema: planSchema,
  writer: 'server',
  sharedWithCoach: true,
  shard: () => 'all',
  settle: (input) => input,
});

export const planWorkoutSchema = workoutOutlineSchema.extend({ planId: id });
export type PlanWorkout = z.output<typeof planWorkoutSchema>;

export const planWorkout = defineRecord<PlanWorkout>({
  schema: planWorkoutSchema,
  writer: 'server',
  sharedWithCoach: true,
  references: { planId: 'plan' },
  exerciseIds: ({ items }) => items.map(({ exerciseId }) => exerciseId),
  shard: (workout) => `${workout.planId}-${Math.floor(workout.dayIndex / 28)}`,
  settle: (input) => input,
});
