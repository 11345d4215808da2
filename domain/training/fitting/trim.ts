import { estimateSeconds } from '../estimate';
import { lighten } from '../prescription';
import { dropFrom, dropMain, dropSet, shortenLongest, shortenRests, type Cut } from './cuts';
import type { Slot } from './slot';

/** What costs the training least comes first. Each is used up before the next is tried. */
const CUTS: readonly Cut[] = [
  dropFrom('cooldown', 2),
  dropFrom('warmup', 2),
  shortenLongest('cooldown', 120),
  shortenLongest('warmup', 180),
  dropSet(2),
  dropFrom('cooldown', 1),
  shortenLongest('main', 300),
  dropMain(5),
  shortenRests,
  dropMain(4),
  dropFrom('warmup', 1),
  dropMain(3),
  shortenLongest('warmup', 90),
  dropSet(1),
  shortenLongest('cooldown', 30),
  shortenLongest('main', 45),
];

function trim(workout: readonly Slot[], limitSec: number): readonly Slot[] {
  let slots = workout;
  let excessSec = estimateSeconds(slots) - limitSec;
  for (const cut of CUTS) {
    while (excessSec > 0) {
      const shorter = cut(slots, excessSec);
      if (!shorter) break;
      slots = shorter;
      excessSec = estimateSeconds(slots) - limitSec;
    }
  }
  return slots;
}

export interface Version {
  slots: readonly Slot[];
  easier: boolean;
}

const EASIER_SHARE_OF_TIME = 0.85;

/**
 * Takes every week's version of one workout, and returns the function that trims each. What the longest has to
 * drop is dropped from all, so that an exercise does not come and go from week to week.
 */
export function createTrimmer(
  versions: readonly Version[],
  minutes: number,
): (version: Version) => readonly Slot[] {
  const limitSec = minutes * 60;
  const [longest] = versions
    .map((version) => ({
      slots: version.slots,
      easier: version.easier,
      seconds: estimateSeconds(version.slots),
    }))
    .sort((a, b) => b.seconds - a.seconds);
  if (!longest || longest.seconds <= limitSec) return ({ slots }) => slots;
  const kept = new Set(trim(longest.slots, limitSec).map(({ position }) => position));

  return ({ slots, easier }) => {
    const trimmed = trim(
      slots.filter(({ position }) => kept.has(position)),
      limitSec,
    );
    // Trimming can bring the ordinary weeks down to the easier one, which must then come down again.
    if (!easier || longest.easier || estimateSeconds(trimmed) <= limitSec * EASIER_SHARE_OF_TIME)
      return trimmed;
    return trimmed.map((slot) =>
      slot.item.section === 'main' ? { ...slot, item: lighten(slot.item) } : slot,
    );
  };
}
