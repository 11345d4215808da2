import { z } from 'zod';
import { amount, isoDate, optionalText, orNull, text } from '../fields';
import { defineRecord, refuseFuture } from '../records/definition';

const grams = orNull(amount({ min: 0, max: 1250 }));

export const mealEntrySchema = z.object({
  date: isoDate,
  slot: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  name: text(200),
  portion: optionalText(100).default(''),
  kcal: amount({ min: 0, max: 5000 }),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
  source: z.enum(['manual', 'import']).default('manual'),
  externalId: orNull(text(200)),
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
