import { z } from 'zod';
import { GIRTHS } from '../body/measurement';
import { amount, id, isoDate, optionalText, orNull } from '../fields';

export const goalValue = amount({ min: -1e9, max: 1e9 });

export const goalSchema = z.object({
  type: z.enum(['weight', 'workoutsPerWeek', 'habitStreak', 'steps', 'custom']),
  target: goalValue.describe('Metric, whatever `unit` says.'),
  unit: optionalText(30),
  startValue: goalValue,
  deadline: orNull(isoDate),
  status: z
    .enum(['active', 'achieved', 'archived'])
    .default('active')
    .describe('Clients set only `archived`.'),
  startDate: isoDate.optional().describe('Defaults to today.'),
  title: optionalText(80).default(''),
  habitId: orNull(id),
  repeats: z
    .boolean()
    .default(false)
    .describe('A weekly-workout or steps goal that starts afresh each period.'),
  maintains: z.boolean().default(false).describe('A weight goal of staying within 2 kg of `target`.'),
  girth: orNull(z.enum(GIRTHS)).describe('Feeds a custom goal from her measurements, in centimetres.'),
  earlierTargets: z
    .array(z.object({ target: goalValue, changedOn: isoDate }))
    .default([])
    .describe('Oldest first. Kept for an ongoing goal when its target changes, and ignored if sent.'),
  celebratedOn: orNull(isoDate).describe('The date of achievement that she has been congratulated on.'),
  startMeasurementId: orNull(id).describe('Correcting this weigh-in corrects the start.'),
});
export type GoalInput = z.output<typeof goalSchema>;
export type Goal = Required<GoalInput>;

export const isLosingWeight = (goals: readonly Goal[]): boolean =>
  goals.some(
    ({ type, status, maintains, target, startValue }) =>
      type === 'weight' && status === 'active' && !maintains && target < startValue,
  );
