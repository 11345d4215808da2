import type { Slot } from './slot';
import type { Swap, SwapReason } from './swaps';

export const TRIMS = ['exercises', 'sets', 'rests', 'length'] as const;
export type Trim = (typeof TRIMS)[number];

export type FitChange =
  /** `weekdays` are those now in use; 1 is Monday. */
  | { type: 'movedDays'; weekdays: number[] }
  | { type: 'fewerDays'; planned: number; available: number; workoutsLeftOut: number }
  | { type: 'swapped'; fromId: string; toId: string; samePattern: boolean; reasons: SwapReason[] }
  | { type: 'removed'; exerciseId: string; reasons: SwapReason[] }
  /** To fit her `minutes`, these were left out, or given fewer sets, shorter rests or shorter sets. */
  | { type: 'trimmed'; trim: Trim; exerciseIds: string[]; minutes: number };

export type Shortfall =
  | { type: 'tooFewExercises'; title: string; count: number }
  | { type: 'overTime'; title: string; minutes: number }
  /** None of its main exercises could be kept or replaced, so the workout is left out. */
  | { type: 'nothingSuitable'; title: string }
  /** It is not in the library, so it was kept unchecked. */
  | { type: 'unknownExercise'; exerciseId: string };

/** Gathers what happened to each workout, and tells each thing once. */
export class FitReport {
  private readonly swaps = new Set<Swap>();
  private readonly trims = new Map(TRIMS.map((trim) => [trim, new Set<string>()]));
  private readonly shortfallsByKey = new Map<string, Shortfall>();

  /** `swapped` is the workout before trimming. A stand-in that was then trimmed away is not told as a swap. */
  addWorkout(swaps: ReadonlyMap<string, Swap>, swapped: readonly Slot[], trimmed: readonly Slot[]): void {
    let next = 0;
    for (const { position, item: before, originalId } of swapped) {
      const after = trimmed[next]?.position === position ? trimmed[next++]?.item : undefined;
      if (!after) {
        this.trims.get('exercises')?.add(originalId);
        continue;
      }
      const swap = swaps.get(originalId);
      if (swap) this.swaps.add(swap);
      if (after === before) continue;
      if (after.sets < before.sets) this.trims.get('sets')?.add(after.exerciseId);
      if (after.restSec < before.restSec) this.trims.get('rests')?.add(after.exerciseId);
      const { reps, repsMax, durationSec, distanceM } = before;
      if (
        after.reps !== reps ||
        after.repsMax !== repsMax ||
        after.durationSec !== durationSec ||
        after.distanceM !== distanceM
      )
        this.trims.get('length')?.add(after.exerciseId);
    }
    for (const swap of swaps.values()) if (!swap.to) this.swaps.add(swap);
  }

  addShortfall(shortfall: Shortfall): void {
    const key = `${shortfall.type} ${'title' in shortfall ? shortfall.title : shortfall.exerciseId}`;
    const known = this.shortfallsByKey.get(key);
    const isMilder =
      known?.type === 'overTime' && shortfall.type === 'overTime' && shortfall.minutes < known.minutes;
    if (!isMilder) this.shortfallsByKey.set(key, shortfall);
  }

  changes(minutes: number): FitChange[] {
    const distinct = new Map([...this.swaps].map((swap) => [`${swap.from.id} ${swap.to?.id}`, swap]));
    const swaps = [...distinct.values()].map(({ from, to, reasons }): FitChange =>
      to
        ? { type: 'swapped', fromId: from.id, toId: to.id, samePattern: to.pattern === from.pattern, reasons }
        : { type: 'removed', exerciseId: from.id, reasons },
    );
    const trims = [...this.trims]
      .filter(([, ids]) => ids.size > 0)
      .map(([trim, ids]): FitChange => ({ type: 'trimmed', trim, exerciseIds: [...ids], minutes }));
    return [...swaps, ...trims];
  }

  shortfalls(): Shortfall[] {
    return [...this.shortfallsByKey.values()];
  }
}
