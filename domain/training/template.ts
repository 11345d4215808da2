import { z } from 'zod';
import { id } from '../fields';
import { LEVELS } from './exercise';
import { MAX_WEEKS, planSchema, workoutOutlineSchema } from './plan';

/** A plan's content, before it has a member or a start date. */
export const planOutlineSchema = planSchema.pick({ title: true, description: true, weeks: true }).extend({
  workouts: z
    .array(workoutOutlineSchema)
    .min(1)
    .max(MAX_WEEKS * 7),
});
export type PlanOutline = z.output<typeof planOutlineSchema>;

export const FOCUSES = ['general', 'strength', 'walking', 'lowImpact', 'menopause'] as const;

export const templateDetailsSchema = planOutlineSchema.extend({
  level: z.enum(LEVELS).default('beginner'),
  focus: z.enum(FOCUSES).default('general'),
  gentle: z.boolean().default(false).describe('May be suggested after a yes on the health screen.'),
});
export type TemplateDetails = z.output<typeof templateDetailsSchema>;

export const templateSchema = templateDetailsSchema.extend({
  id,
  coachId: id.nullable().describe('Null for a starter plan.'),
});
export type Template = z.output<typeof templateSchema>;
