import { isSurprisingLoad, type Bests } from '../personal-records';
import type { LoggedSet } from '../workout-log';
import { isOpen, type ActiveExercise, type ActiveSet } from './workout';

// Changes to one exercise's sets. Whatever a change leaves alone keeps its identity, so it is not drawn again.

const isFullEffort = ({ type }: Pick<LoggedSet, 'type'>): boolean => type === 'work' || type === 'failure';

/** A changed load carries to the later sets that are still to do. Warm-ups and drop sets keep their own. */
export function changeSet(entry: ActiveExercise, index: number, changes: Partial<ActiveSet>): ActiveExercise {
  const target = entry.sets[index];
  const { weightKg } = changes;
  const carries = target && isFullEffort(target) && weightKg !== undefined && weightKg !== target.weightKg;
  const sets = entry.sets.map((set, at) => {
    if (at === index) return { ...set, ...changes };
    return carries && at > index && isOpen(set) && isFullEffort(set) ? { ...set, weightKg } : set;
  });
  return { ...entry, sets };
}

export function insertSet(entry: ActiveExercise, index: number, set: ActiveSet): ActiveExercise {
  return { ...entry, sets: [...entry.sets.slice(0, index), set, ...entry.sets.slice(index)] };
}

/** A copy of the last set. In a past workout it is already done. */
export function addSet(entry: ActiveExercise, doneAt: number | null = null): ActiveExercise {
  const last = entry.sets.at(-1);
  return last ? insertSet(entry, entry.sets.length, { ...last, doneAt, mistyped: undefined }) : entry;
}

export function removeSet(entry: ActiveExercise, index: number): ActiveExercise {
  return { ...entry, sets: entry.sets.filter((_, at) => at !== index) };
}

export const isMistyped = ({ mistyped = {} }: ActiveSet): boolean =>
  Object.values(mistyped).some((text) => text !== undefined);

/** A set's place among the full-effort sets, from 0, which is how it lines up with last time. -1 for any other. */
export function workIndexOf({ sets, item }: ActiveExercise, index: number): number {
  const counts = (set: ActiveSet): boolean => item.section !== 'main' || isFullEffort(set);
  const set = sets[index];
  return set && counts(set) ? sets.slice(0, index).filter(counts).length : -1;
}

/** The set's load, if it is so far above her best that she should be asked, and has not already said yes. */
export function doubtfulLoad(
  { item, vouchedKg = 0 }: ActiveExercise,
  { weightKg }: ActiveSet,
  bests: Bests | undefined,
): number | undefined {
  const vouched = Math.max(vouchedKg, item.loadKg ?? 0);
  return weightKg !== null && weightKg > vouched && isSurprisingLoad(bests, weightKg) ? weightKg : undefined;
}
