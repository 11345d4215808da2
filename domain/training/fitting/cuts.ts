import { alternatesWith, setSeconds } from '../estimate';
import type { Pattern } from '../exercise';
import type { PlanItem } from '../plan';
import { revise, shorten, tidySeconds } from '../prescription';
import { countStrength, strengthToKeep, type Slot } from './slot';

/** One small saving of time, or undefined when it has no more to give. */
export type Cut = (slots: readonly Slot[], excessSec: number) => readonly Slot[] | undefined;

type Section = PlanItem['section'];

/** The last slot with the highest score above zero. */
function highest(slots: readonly Slot[], scoreOf: (slot: Slot) => number): Slot | undefined {
  let best: Slot | undefined;
  let bestScore = Number.MIN_VALUE;
  for (const slot of slots) {
    const score = scoreOf(slot);
    if (score >= bestScore) [best, bestScore] = [slot, score];
  }
  return best;
}

const without = (slots: readonly Slot[], gone: Slot | undefined) =>
  gone && slots.filter((slot) => slot !== gone);

export const dropFrom =
  (section: Section, keep: number): Cut =>
  (slots) => {
    const inSection = slots.filter(({ item }) => item.section === section);
    return inSection.length > keep ? without(slots, inSection.at(-1)) : undefined;
  };

const EXPENDABILITY: Partial<Record<Pattern, number>> = {
  mobility: 4,
  arms: 3,
  legAccessory: 2,
  balance: 2,
  carry: 2,
  core: 1,
};

/** Small exercises go before the big movements, and a repeated pattern before a lone one. */
export const dropMain =
  (keep: number): Cut =>
  (slots) => {
    const main = slots.filter(({ item }) => item.section === 'main');
    if (main.length <= keep) return undefined;
    const fewest = strengthToKeep(main);
    const spare = highest(main, (slot) => {
      const others = main.filter((other) => other !== slot);
      if (!slot.exercise || countStrength(others) < fewest) return 0;
      const { pattern } = slot.exercise;
      return (
        1 +
        (EXPENDABILITY[pattern] ?? 0) +
        1.5 * Number(others.some(({ exercise }) => exercise?.pattern === pattern))
      );
    });
    return without(slots, spare);
  };

/** A superset loses a whole round, so that its exercises stay in step. */
export const dropSet =
  (keep: number): Cut =>
  (slots) => {
    const most = highest(slots, ({ item }) => item.sets - keep);
    if (!most) return undefined;
    const { sets } = most.item;
    return slots.map((slot) =>
      slot === most || (slot.item.sets === sets && alternatesWith(most.item, slot.item))
        ? { ...slot, item: revise(slot.item, { sets: sets - 1 }) }
        : slot,
    );
  };

/** Shortens the longest set of a section by what is needed, but not below `keepSec`. */
export const shortenLongest =
  (section: Section, keepSec: number): Cut =>
  (slots, excessSec) => {
    const longest = highest(slots, ({ item, exercise }) =>
      item.section === section ? setSeconds(item, exercise) - keepSec : 0,
    );
    if (!longest) return undefined;
    const seconds = setSeconds(longest.item, longest.exercise);
    const share = Math.max(keepSec, seconds - excessSec / longest.item.sets) / seconds;
    // Never quite 1, so that rounding down always takes something off.
    const item = shorten(longest.item, Math.min(share + 1e-9, 1 - 1e-9));
    return slots.map((slot) => (slot === longest ? { ...slot, item } : slot));
  };

const SHORTEST_REST_SEC = 30;

/** By a third and only once, since a heavy lift on too little rest is not safe. */
export const shortenRests: Cut = (slots) => {
  const canShorten = ({ item, restCut }: Slot) => !restCut && item.restSec > SHORTEST_REST_SEC;
  if (!slots.some(canShorten)) return undefined;
  return slots.map((slot) => {
    if (!canShorten(slot)) return slot;
    const restSec = Math.max(SHORTEST_REST_SEC, tidySeconds((slot.item.restSec * 2) / 3));
    return { ...slot, restCut: true, item: revise(slot.item, { restSec }) };
  });
};
