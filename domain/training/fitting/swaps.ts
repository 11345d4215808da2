import { groupBy } from '../../collections';
import { isStrength } from '../estimate';
import type { Exercise, ExerciseLookup, Pattern } from '../exercise';
import type { Intake } from '../intake';
import { clashesOf, type Clash } from './clashes';
import { isOpenTo, levelRank, muscleOverlap, rankByLikeness } from './equivalents';
import { countStrength, isMainStrength, strengthToKeep, type Slot } from './slot';

export type SwapReason = Clash | { type: 'retired' };

export interface Swap {
  from: Exercise;
  /** Undefined when nothing can stand in. */
  to: Exercise | undefined;
  reasons: SwapReason[];
}

/** Where to look for the same muscles when a whole pattern is ruled out, as squats are by a sore knee. */
const RELATED: Partial<Record<Pattern, Pattern[]>> = {
  squat: ['lunge', 'hinge', 'legAccessory'],
  lunge: ['squat', 'hinge', 'legAccessory'],
  hinge: ['legAccessory', 'core'],
  horizontalPush: ['verticalPush', 'arms'],
  verticalPush: ['horizontalPush', 'arms'],
  horizontalPull: ['verticalPull', 'arms'],
  verticalPull: ['horizontalPull', 'arms'],
  carry: ['core'],
};
const MOST_OF_A_PATTERN = 2;

/** Ranks once for each exercise, however many workouts hold it. */
function remembered(rank: (from: Exercise) => Exercise[]): (from: Exercise) => Exercise[] {
  const known = new Map<Exercise, Exercise[]>();
  return (from) => {
    const ranking = known.get(from) ?? rank(from);
    known.set(from, ranking);
    return ranking;
  };
}

/** Returns a function from a workout to its swaps, keyed by the id of the exercise that has to go. */
export function createSwapper(
  intake: Intake,
  exercises: ExerciseLookup,
): (slots: readonly Slot[]) => Map<string, Swap> {
  const open = [...exercises.values()].filter((exercise) => isOpenTo(exercise, intake));
  const openByPattern = groupBy(open, ({ pattern }) => pattern);
  const herLevel = intake.healthFlags.length > 0 ? 0 : levelRank(intake.experience);
  const ofPattern = (pattern: Pattern) => openByPattern.get(pattern) ?? [];

  function ranked(from: Exercise, pool: readonly Exercise[]): Exercise[] {
    const hardest = Math.max(herLevel, levelRank(from.level));
    return rankByLikeness(
      from,
      pool.filter(({ level }) => levelRank(level) <= hardest),
    );
  }
  const samePattern = remembered((from) => ranked(from, ofPattern(from.pattern)));
  const related = remembered((from) =>
    (RELATED[from.pattern] ?? []).flatMap((pattern) =>
      ranked(
        from,
        ofPattern(pattern).filter((other) => muscleOverlap(from, other) > 0),
      ),
    ),
  );
  const anyStrength = remembered((from) => ranked(from, open.filter(isStrength)));

  return (slots) => {
    const swaps = new Map<string, Swap>();
    // The main exercises choose first.
    for (const { exercise: from } of [...slots.filter(({ item }) => item.section === 'main'), ...slots]) {
      if (!from || isOpenTo(from, intake)) continue;
      const reasons: SwapReason[] = from.retired ? [{ type: 'retired' }] : clashesOf(from, intake);
      swaps.set(from.id, { from, to: undefined, reasons });
    }
    const current = () =>
      slots.map((slot) =>
        swaps.has(slot.item.exerciseId) ? { ...slot, exercise: swaps.get(slot.item.exerciseId)?.to } : slot,
      );
    const isNew = (other: Exercise) =>
      !slots.some(({ exercise }) => exercise === other) &&
      ![...swaps.values()].some(({ to }) => to === other);
    const addsVariety = (other: Exercise) =>
      isNew(other) &&
      current().filter(({ exercise }) => exercise?.pattern === other.pattern).length < MOST_OF_A_PATTERN;

    for (const swap of swaps.values()) swap.to = samePattern(swap.from).find(isNew);
    const unmet = [...swaps.values()].filter(
      ({ from, to }) => !to && slots.some((slot) => slot.exercise === from && isMainStrength(slot)),
    );
    for (const swap of unmet) swap.to = related(swap.from).find(addsVariety);
    for (const swap of unmet) {
      if (swap.to || countStrength(current()) >= strengthToKeep(slots)) continue;
      swap.to = anyStrength(swap.from).find(addsVariety) ?? anyStrength(swap.from).find(isNew);
    }
    return swaps;
  };
}
