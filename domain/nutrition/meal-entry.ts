import { z } from 'zod';
import { isoDate, orNull, text } from '../fields';
import { defineRecord, refuseFuture } from '../records/definition';
import { foodSchema } from './food';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const mealEntrySchema = z.object({
  date: isoDate,
  slot: z.enum(MEAL_SLOTS),
  ...foodSchema.shape,
  source: z.enum(['manual', 'import']).default('manual'),
  externalId: orNull(text(200)),
  provider: orNull(text(40)).describe('For an import: its provider, or for a file its format.'),
});
export type MealEntry = z.output<typeof mealEntrySchema>;

export const mealEntry = defineRecord<MealEntry>({
  schema: mealEntrySchema,
  writer: 'owner',
  sharedWithCoach: true,
  settle(input, context) {
    refuseFuture(input.date, context);
    return input;
  },
});
