import { estimatedSingle, type RecordKind } from '@/domain/training/personal-records';
import type { LoggedSet } from '@/domain/training/workout-log';
import { fromMetric, round, type Units } from '@/domain/units/convert';
import { formatAmount, formatCount, formatLoad, withUnit } from './amounts';
import { formatSet } from './prescription';

/** The figure that makes a set a record of that kind. */
export function formatRecord(kind: RecordKind, set: LoggedSet, units: Units): string {
  if (kind === 'single') return formatAmount(estimatedSingle(set) ?? 0, 'load', units, 'nearest');
  // Its label already says that these are reps.
  if (kind === 'reps' && !set.weightKg) return formatCount(set.reps ?? 0);
  return kind === 'load' || kind === 'assistance'
    ? formatLoad(set.weightKg ?? 0, units)
    : formatSet(set, units);
}

export const formatVolume = (kg: number, units: Units): string =>
  withUnit(formatCount(round(fromMetric(kg, units.load), 0)), units.load);
