import { compareText } from '../calendar';
import { fromKeys, sum } from '../collections';
import { foodIn, foodKey, MACROS, type Food, type Macro } from './food';
import type { MealEntry, MealSlot } from './meal-entry';

export interface MacroTotal {
  /** Null when there are entries, and none of them gives this macro. */
  grams: number | null;
  /** Some entries leave it out, so she has had at least this much. */
  partial: boolean;
}

export type Totals = { kcal: number } & Record<Macro, MacroTotal>;

export function totalsOf(foods: readonly Food[]): Totals {
  const macros = fromKeys(MACROS, (macro): MacroTotal => {
    const known = foods.flatMap((food) => food[macro] ?? []);
    const partial = known.length < foods.length;
    return { grams: partial && known.length === 0 ? null : sum(known), partial };
  });
  return { kcal: sum(foods.map(({ kcal }) => kcal)), ...macros };
}

/** Each food once, as she last logged it: those that she has had in `slot` first, and then the newest. */
export function recentFoods(entries: readonly MealEntry[], slot: MealSlot): Food[] {
  const newestFirst = [...entries].sort((a, b) => compareText(b.date, a.date) || compareText(a.name, b.name));
  const latest = new Map<string, Food>();
  const inSlot = new Set<string>();
  for (const entry of newestFirst) {
    const key = foodKey(entry);
    if (!latest.has(key)) latest.set(key, foodIn(entry));
    if (entry.slot === slot) inSlot.add(key);
  }
  return [...new Set([...inSlot, ...latest.keys()])].flatMap((key) => latest.get(key) ?? []);
}

/** The meal that she is most likely to be logging at `HH:mm`. */
export function slotAt(time: string): MealSlot {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  return time >= '17:00' && time < '22:00' ? 'dinner' : 'snack';
}
