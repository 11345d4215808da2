import type { z } from 'zod';
import { check, type Problem } from '@/domain/problem';
import type { ActiveSet } from '@/domain/training/active/workout';
import { usesTwoDumbbells } from '@/domain/training/dumbbells';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { ladderFor } from '@/domain/training/loads';
import type { PlanItem } from '@/domain/training/plan';
import type { SetValues } from '@/domain/training/progression';
import { loggedSetSchema } from '@/domain/training/workout-log';
import { round, type Units } from '@/domain/units/convert';
import { readMetric, readNumber, shownLoad } from '@/domain/units/typing';
import { distanceUnit, type UnitSymbol } from '@/locales/amounts';
import { t } from '@/locales/i18n';

/** One box in a set's row. */
export interface SetField {
  name: keyof SetValues;
  /** What its number counts, such as "kg each" or "seconds". */
  caption: string;
  show(value: number): string;
  read(typed: string): number | undefined;
  /** The next value up or down, or undefined when there is none. */
  step(value: number | null, direction: 1 | -1): number | undefined;
}

const stepBy =
  (size: number, least: number): SetField['step'] =>
  (value, direction) => {
    const next = Math.round((value ?? 0) + size * direction);
    return next < least ? undefined : next;
  };

function scaled(name: SetField['name'], unit: UnitSymbol, factor: number, step: number): SetField {
  return {
    name,
    caption: unit === 's' || unit === 'min' ? t(`player.caption.${unit}`) : t(`units.symbol.${unit}`),
    step: stepBy(step * factor, 1),
    show: (value) => String(round(value / factor, 2)),
    read(typed) {
      const value = readNumber(typed, unit);
      return value && Math.round(value * factor);
    },
  };
}

const REPS: SetField = {
  name: 'reps',
  caption: t('player.caption.reps'),
  show: String,
  read: readNumber,
  step: stepBy(1, 0),
};
const LONG_SET_SEC = 120;
const LONG_SET_M = 400;

export function fieldsFor(
  exercise: Exercise | undefined,
  item: PlanItem,
  units: Units,
  intake: Intake | undefined,
): SetField[] {
  const ladder = ladderFor(exercise ?? { equipment: [] }, intake, units.load);
  const symbol = t(`units.symbol.${units.load}`);
  const load: SetField = {
    name: 'weightKg',
    caption: exercise && usesTwoDumbbells(exercise) ? t('player.caption.eachHand', { unit: symbol }) : symbol,
    show: (kg) => String(shownLoad(kg, units.load)),
    read: (typed) => readMetric(typed, units.load),
    step: (kg, direction) => (direction > 0 ? ladder.heavier(kg ?? 0) : ladder.lighter(kg ?? 0)),
  };
  const { unit, metresEach } = distanceUnit(units);
  switch (exercise?.kind ?? 'load') {
    case 'load':
    case 'assisted':
      return [load, REPS];
    case 'bodyweight':
      return [REPS];
    case 'timed':
      return [
        (item.durationSec ?? 0) >= LONG_SET_SEC
          ? scaled('durationSec', 'min', 60, 1)
          : scaled('durationSec', 's', 1, 5),
      ];
    case 'distance':
      return [
        (item.distanceM ?? 0) >= LONG_SET_M
          ? scaled('distanceM', unit, metresEach, 0.1)
          : scaled('distanceM', 'm', 1, 10),
      ];
  }
}

/** Checked by the log's own schema. A load may be left blank, since she may be holding nothing. */
function checkValue({ name }: SetField, value: number | null | undefined): Problem | undefined {
  if ((value ?? null) === null && name !== 'weightKg') return { code: 'required', field: name };
  const result = check(loggedSetSchema.shape[name] as z.ZodType, value);
  return result.ok ? undefined : { ...result.problems[0], field: name };
}

/** The change to a set from typing in one of its boxes. Text that is not valid is kept as it was typed. */
export function typedInto(field: SetField, text: string, { mistyped }: ActiveSet): Partial<ActiveSet> {
  const value = field.read(text);
  if (checkValue(field, value)) return { mistyped: { ...mistyped, [field.name]: text } };
  return { [field.name]: value ?? null, mistyped: { ...mistyped, [field.name]: undefined } };
}

export function problemOf(set: ActiveSet, fields: readonly SetField[]): Problem | undefined {
  const problems = fields.map((field) => {
    const text = set.mistyped?.[field.name];
    return text === undefined ? undefined : checkValue(field, field.read(text));
  });
  return problems.find(Boolean);
}
