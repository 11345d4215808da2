import { z } from 'zod';
import type { IsoDate } from '../calendar';
import { id, isoDate, whole } from '../fields';
import type { ExerciseLookup } from './exercise';
import { fitPlan, type FittedPlan } from './fit';
import { intakeSchema, type Intake } from './intake';
import type { ScheduledPlan } from './schedule';
import type { PlanOutline } from './template';

const MAX_ASSIGNED_AT_ONCE = 200;

export const planStartSchema = z.object({
  requestId: id.describe('Chosen by the caller, so that a retry makes no second plan.'),
  templateId: id,
  startDate: isoDate,
});

export const assignmentSchema = planStartSchema.extend({
  memberIds: z.array(id).min(1).max(MAX_ASSIGNED_AT_ONCE),
  fit: z.boolean().default(true).describe("Fit the plan to each member's intake, where she has given one."),
  whenRunning: z
    .enum(['replace', 'keepBoth'])
    .optional()
    .describe('Needed if any of them has a plan on `startDate` or after.'),
});
export type Assignment = z.output<typeof assignmentSchema>;

/** What a member would get. The coach's review and the server's copy both come from this. */
export function planFor(
  outline: PlanOutline,
  intake: Intake | null | undefined,
  startDate: IsoDate,
  exercises: ExerciseLookup,
): FittedPlan {
  return intake ? fitPlan(outline, intake, startDate, exercises) : { outline, changes: [], shortfalls: [] };
}

/** The last date on which a plan still asks for something: null if it asks for nothing more, and far off while paused. */
export function busyUntil({ workouts }: Pick<ScheduledPlan, 'workouts'>): IsoDate | null {
  const open = workouts.filter(
    ({ status }) => status === 'due' || status === 'upcoming' || status === 'paused',
  );
  return (
    open
      .map(({ date }) => date ?? '9999-12-31')
      .sort()
      .at(-1) ?? null
  );
}

/** One line of a coach's list of members. */
export const rosterEntrySchema = z.object({
  id,
  name: z.string(),
  intake: intakeSchema.nullable(),
  lastWorkoutOn: isoDate.nullable(),
  lastLoggedOn: isoDate.describe(
    'Her latest workout, measurement, meal or habit, or else the day that she joined.',
  ),
  rapidLossKgAWeek: z.number().nullable().describe('Set only while she is losing weight unsafely fast.'),
  hurtLastTime: z.boolean().describe('She reported pain in her latest workout.'),
  busyUntil: isoDate.nullable().describe('The last date on which any of her plans asks for a workout.'),
  finishedTemplateIds: z.array(id),
  plan: z
    .object({
      title: z.string(),
      state: z.enum(['upcoming', 'running', 'paused', 'finished', 'archived']),
      week: whole(1, 52),
      weeks: whole(1, 52),
      adherence: z.number().nullable(),
      due: z.number().describe('The workouts that `adherence` is a share of.'),
    })
    .nullable()
    .describe('Her current plan, or else her latest.'),
});
export type RosterEntry = z.output<typeof rosterEntrySchema>;
