import { foodIn, foodKey, type Food } from '@/domain/nutrition/food';
import type { Stored } from '@/domain/records/history';
import type { Edit } from '@/store/outbox';

type Saved = readonly Stored<'savedFood'>[];

export const savedAs = (saved: Saved, food: Food): Saved =>
  saved.filter((other) => foodKey(other) === foodKey(food));

/** Saving a food again updates it. Removing it also removes any copy that a second device made offline. */
export function keepFood(saved: Saved, food: Food, keep: boolean): Edit[] {
  const copies = savedAs(saved, food);
  return keep
    ? [{ type: 'savedFood', id: copies[0]?.id, value: foodIn(food) }]
    : copies.map(({ id }) => ({ type: 'savedFood', id, value: null }));
}
