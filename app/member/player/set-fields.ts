import type { z } from 'zod';
import { check, type Problem } from '@/domain/problem';
import type { SetValues } from '@/domain/training/active-workout';
import type { ExerciseKind } from '@/domain/training/exercise';
import type { PlanItem } from '@/domain/training/plan';
import { loggedSetSchema } from '@/domain/training/workout-log';
import { round, type Units } from '@/domain/units/convert';
import { readMetric, readNumber, shownLoad } from '@/domain/units/typing';
import { distanceUnit, type UnitSymbol } from '@/locales/amounts';

/** One box in a set's row. */
export interface SetField {
  name: keyof SetValues;
  unit?: UnitSymbol;
  show(value: number): string;
  read(typed: string): number | undefined;
}

function scaled(name: SetField['name'], unit: UnitSymbol, factor: number): SetField {
  return {
    name,
    unit,
    show: (value) => String(round(value / factor, 2)),
    read(typed) {
      const value = readNumber(typed, unit);
      return value && Math.round(value * factor);
    },
  };
}

const LONG_SET_SEC = 120;
const LONG_SET_M = 400;

export function fieldsFor(kind: ExerciseKind, item: PlanItem, units: Units): SetField[] {
  const reps: SetField = { name: 'reps', show: String, read: readNumber };
  const load: SetField = {
    name: 'weightKg',
    unit: units.load,
    show: (kg) => String(shownLoad(kg, units.load)),
    read: (typed) => readMetric(typed, units.load),
  };
  const { unit, metresEach } = distanceUnit(units);
  switch (kind) {
    case 'load':
    case 'assisted':
      return [load, reps];
    case 'bodyweight':
      return [reps];
    case 'timed':
      return [
        (item.durationSec ?? 0) >= LONG_SET_SEC
          ? scaled('durationSec', 'min', 60)
          : scaled('durationSec', 's', 1),
      ];
    case 'distance':
      return [
        (item.distanceM ?? 0) >= LONG_SET_M
          ? scaled('distanceM', unit, metresEach)
          : scaled('distanceM', 'm', 1),
      ];
  }
}

/** Checked by the log's own schema. A load may be left blank, since she may be holding nothing. */
export function readField(
  { name, read }: SetField,
  typed: string,
): { value: number | null } | { problem: Problem } {
  const value = read(typed);
  if (value === undefined && name !== 'weightKg') return { problem: { code: 'required', field: name } };
  const result = check(loggedSetSchema.shape[name] as z.ZodType<number | null>, value);
  return result.ok ? { value: result.value } : { problem: { ...result.problems[0], field: name } };
}
