import { z } from 'zod';
import { amount, optionalText, orNull, text } from '../fields';
import { plain } from '../plain-text';
import { defineRecord } from '../records/definition';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];

/** Null is unknown, which is not zero. */
export const grams = orNull(amount({ min: 0, max: 1250 }));

export const foodSchema = z.object({
  name: text(200),
  portion: optionalText(100).default(''),
  kcal: amount({ min: 0, max: 5000 }),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
});
export type Food = z.output<typeof foodSchema>;

export const savedFood = defineRecord<Food>({
  schema: foodSchema,
  writer: 'owner',
  sharedWithCoach: true,
  shard: () => 'all',
  settle: (input) => input,
});

export const foodIn = ({ name, portion, kcal, proteinG, carbsG, fatG }: Food): Food => ({
  ...{ name, portion, kcal },
  ...{ proteinG, carbsG, fatG },
});

/** Two foods are the same when their names and portions are, whatever the capitals and accents. */
export const foodKey = ({ name, portion }: Food): string => plain(`${name}\n${portion}`);

export function searchFoods<T extends Food>(foods: readonly T[], query: string): T[] {
  const words = plain(query).split(/\s+/);
  return foods.filter(({ name }) => words.every((word) => plain(name).includes(word)));
}
