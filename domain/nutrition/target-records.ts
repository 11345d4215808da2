import { z } from 'zod';
import { amount, HEIGHT_CM, isoDate, optionalText, orNull, text, whole } from '../fields';
import { SEXES } from '../people/profile';
import { defineRecord, refuseFuture } from '../records/definition';
import { grams } from './food';

// Each of these holds from its date until a later one, so that a change leaves earlier days alone.

export const ACTIVITY_LEVELS = ['low', 'light', 'moderate'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export const CAUTIONS = ['pregnant', 'breastfeeding', 'eatingDisorder'] as const;

export const nutritionAnswersSchema = z.object({
  date: isoDate,
  activity: z.enum(ACTIVITY_LEVELS),
  cautions: z.array(z.enum(CAUTIONS)).max(CAUTIONS.length).describe('Answered yes.'),
});
export type NutritionAnswers = z.output<typeof nutritionAnswersSchema>;

export const nutritionAnswers = defineRecord<NutritionAnswers>({
  schema: nutritionAnswersSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['userId', 'nutrition', 'date'],
  shard: () => 'all',
  settle(input, context) {
    refuseFuture(input.date, context);
    return input;
  },
});

/** What the automatic target takes from her profile, goals and training answers, none of which keeps a history. */
export const targetBasisSchema = z.object({
  date: isoDate,
  sex: z.enum(SEXES),
  birthYear: orNull(z.number().int()),
  heightCm: orNull(amount(HEIGHT_CM)),
  hasLossGoal: z.boolean(),
  isPregnant: z.boolean(),
});
export type TargetBasis = z.output<typeof targetBasisSchema>;

export const targetBasis = defineRecord<TargetBasis>({
  schema: targetBasisSchema,
  writer: 'server',
  sharedWithCoach: true,
  key: ['userId', 'basis', 'date'],
  shard: () => 'all',
  settle: (input) => input,
});

export const coachKcal = whole(1200, 6000);

export const coachTargetInputSchema = z.object({
  kcal: coachKcal.nullable().describe('Null goes back to the automatic target.'),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
});
export const coachTargetSchema = coachTargetInputSchema.extend({ date: isoDate, authorName: text(80) });
export type CoachTarget = z.output<typeof coachTargetSchema>;

export const coachTarget = defineRecord<CoachTarget>({
  schema: coachTargetSchema,
  writer: 'server',
  sharedWithCoach: true,
  key: ['userId', 'target', 'date'],
  shard: () => 'all',
  settle: (input) => input,
});

const MAX_TIP_LENGTH = 1000;

/** There is one tip for a date. An empty body removes it. */
export const mealTipInputSchema = z.object({ date: isoDate, body: optionalText(MAX_TIP_LENGTH) });
export const mealTipSchema = z.object({ date: isoDate, body: text(MAX_TIP_LENGTH), authorName: text(80) });
export type MealTip = z.output<typeof mealTipSchema>;

export const mealTip = defineRecord<MealTip>({
  schema: mealTipSchema,
  writer: 'server',
  sharedWithCoach: true,
  key: ['userId', 'tip', 'date'],
  settle: (input) => input,
});
