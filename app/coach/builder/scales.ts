import { effortField } from '@/domain/training/building/check';
import type { ItemNumber } from '@/domain/training/building/draft';
import type { Scale } from '@/domain/training/building/numbers';
import { usesLoad, type Exercise } from '@/domain/training/exercise';
import type { PlanItem } from '@/domain/training/plan';
import { toMetric, type Units } from '@/domain/units/convert';
import { distanceUnit, type UnitSymbol } from '@/locales/amounts';

export type NamedScale = Scale & { symbol: UnitSymbol };

export const SECONDS: NamedScale = { symbol: 's', each: 1, decimals: 0 };
const MINUTES: NamedScale = { symbol: 'min', each: 60, decimals: 2, whole: true };
const METRES: NamedScale = { symbol: 'm', each: 1, decimals: 0 };

export const loadScale = ({ load }: Units): NamedScale => ({
  symbol: load,
  each: toMetric(1, load),
  decimals: load === 'kg' ? 2 : 1,
});

/** A time or a distance is typed in a small unit or a large one. */
export function effortScales(field: ItemNumber, units: Units): [NamedScale, NamedScale] | undefined {
  if (field === 'durationSec') return [SECONDS, MINUTES];
  if (field !== 'distanceM') return undefined;
  const { unit, metresEach } = distanceUnit(units);
  return [METRES, { symbol: unit, each: metresEach, decimals: 2 }];
}

export const suitsLargeUnit = ({ durationSec, distanceM }: PlanItem): boolean =>
  durationSec === null ? (distanceM ?? 0) >= 500 : durationSec >= 120 && durationSec % 30 === 0;

/** The boxes that an exercise needs, in the order that they are typed. */
export function numbersFor(exercise: Exercise | undefined): ItemNumber[] {
  const effort = effortField(exercise?.kind ?? 'load');
  const hasLoad = !exercise || usesLoad(exercise.kind) || exercise.pattern === 'carry';
  const boxes = ['sets', effort, effort === 'reps' && 'repsMax', hasLoad && 'loadKg', 'restSec'] as const;
  return boxes.filter((field) => field !== false);
}
