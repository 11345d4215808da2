import { z } from 'zod';
import { id, isoDate, orNull, whole } from '../fields';
import { refuse } from '../problem';
import { defineRecord } from '../records/definition';
import { MAX_ITEMS, MAX_WEEKS } from './plan';

export const MOVABLE_WEEKS_PAST_END = 8;

export const SKIP_REASONS = ['noTime', 'tired', 'unwell', 'pain', 'away', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The member's own changes to one planned workout. Being hers, they never collide with the coach's edits. */
export const workoutChangeSchema = z.object({
  planWorkoutId: id,
  movedToDay: orNull(whole(-31, (MAX_WEEKS + MOVABLE_WEEKS_PAST_END) * 7)).describe(
    'Replaces `dayIndex`, so a pause shifts it too.',
  ),
  skipReason: orNull(z.enum(SKIP_REASONS)),
  swaps: z
    .array(z.object({ fromId: id, toId: id }))
    .max(MAX_ITEMS)
    .default([]),
});
export type WorkoutChange = z.output<typeof workoutChangeSchema>;

export const workoutChange = defineRecord<WorkoutChange>({
  schema: workoutChangeSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['planWorkoutId', 'change'],
  references: { planWorkoutId: 'planWorkout' },
  exerciseIds: ({ swaps }) => swaps.flatMap(({ fromId, toId }) => [fromId, toId]),
  settle: (input) => input,
});

export const planPauseSchema = z.object({
  planId: id,
  startDate: isoDate,
  resumeDate: orNull(isoDate).describe('The first day back. Null while the pause is open.'),
});
export type PlanPause = z.output<typeof planPauseSchema>;

export const planPause = defineRecord<PlanPause>({
  schema: planPauseSchema,
  writer: 'owner',
  sharedWithCoach: true,
  references: { planId: 'plan' },
  shard: () => 'all',
  settle(input) {
    if (input.resumeDate && input.resumeDate < input.startDate) refuse('endsBeforeStart', 'resumeDate');
    return input;
  },
});
