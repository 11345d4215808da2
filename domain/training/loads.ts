import { EPSILON, fromMetric, round, toMetric, type LoadUnit } from '../units/convert';
import type { Exercise } from './exercise';
import type { Intake } from './intake';
import { SMALLEST_GAIN_KG } from './personal-records';

const BARS = { kg: 20, lb: 45 };
const PLATES = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5] };
const STEPS = { hand: { kg: 1, lb: 2.5 }, other: { kg: 2.5, lb: 5 } };

/** The loads that she can pick up for one exercise, in kilograms. */
export interface Ladder {
  /** Where a first try begins, if that can be known. */
  first: number | null;
  /** Undefined when there is none in that direction. */
  heavier(kg: number): number | undefined;
  lighter(kg: number): number | undefined;
}

export function ladderFor(
  { equipment }: Pick<Exercise, 'equipment'>,
  intake: Pick<Intake, 'weightsKg'> | undefined,
  unit: LoadUnit,
): Ladder {
  const inHand = equipment.includes('dumbbells') || equipment.includes('kettlebell');
  const owned = inHand ? (intake?.weightsKg ?? []) : [];
  if (owned.length > 0) {
    return {
      first: owned[0] ?? null,
      heavier: (kg) => owned.find((weight) => weight > kg + SMALLEST_GAIN_KG),
      lighter: (kg) => owned.findLast((weight) => weight < kg - SMALLEST_GAIN_KG),
    };
  }
  // A gym's weights run in even steps of her own unit.
  const step = STEPS[inHand ? 'hand' : 'other'][unit];
  const rung = (kg: number): number => round(fromMetric(kg, unit), 1) / step;
  const bar = equipment.includes('barbell') ? toMetric(BARS[unit], unit) : null;
  return {
    first: bar,
    heavier: (kg) => toMetric((Math.floor(rung(kg) + EPSILON) + 1) * step, unit),
    lighter: (kg) =>
      kg > (bar ?? 0) + SMALLEST_GAIN_KG
        ? toMetric((Math.ceil(rung(kg) - EPSILON) - 1) * step, unit)
        : undefined,
  };
}

/** The rung nearest to `wantedKg`, among those lighter than `fromKg`. */
export function nearestBelow(ladder: Ladder, fromKg: number, wantedKg: number): number | undefined {
  let best = ladder.lighter(fromKg);
  for (
    let next = best;
    next !== undefined && best !== undefined && Math.abs(next - wantedKg) <= Math.abs(best - wantedKg);
    next = ladder.lighter(next)
  )
    best = next;
  return best || undefined;
}

export interface Loading {
  bar: number;
  /** In her unit, heaviest first. */
  eachSide: number[];
  /** What the usual plates cannot make up, on both sides together. */
  short: number;
}

/** How to load a barbell, or undefined when the load is less than the bar. */
export function platesFor(kg: number, unit: LoadUnit): Loading | undefined {
  const bar = BARS[unit];
  let left = (round(fromMetric(kg, unit), unit === 'kg' ? 2 : 1) - bar) / 2;
  if (left < 0) return undefined;
  const eachSide: number[] = [];
  for (const plate of PLATES[unit]) for (; left >= plate - EPSILON; left -= plate) eachSide.push(plate);
  return { bar, eachSide, short: round(left * 2, 2) };
}
