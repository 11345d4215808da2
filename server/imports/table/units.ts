import type { FileAnswers } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { toMetric } from '@/domain/units/convert';
import { unitNamed, type Column, type ColumnUnit } from './header';
import { unreadable, type Amount } from './numbers';

/** The unit of an amount: its cell's own, or its row's, or its column's. */
export function statedUnit(
  amount: Amount | null,
  unitCell: string,
  column: Column | undefined,
): ColumnUnit | undefined {
  const ofRow = unitCell
    ? (unitNamed(unitCell) ?? unreadable('unreadableCell', 'unit', unitCell))
    : undefined;
  return amount?.unit ?? ofRow ?? column?.unit;
}

/** A unit is never guessed from the numbers: 150 is a believable weight in either. */
export function answeredUnit({ unit }: FileAnswers): 'kg' | 'lb' {
  return unit ?? refuse('needsUnit', 'file');
}

export function toKg(value: number, unit: ColumnUnit): number {
  return unit === 'kg' || unit === 'lb' ? toMetric(value, unit) : unreadable('unreadableCell', 'unit', unit);
}

const METRES_IN: Partial<Record<ColumnUnit, number>> = { m: 1, km: 1000, mi: 1609.344 };

export function toMetres(value: number, unit: ColumnUnit): number {
  return value * (METRES_IN[unit] ?? unreadable('unreadableCell', 'unit', unit));
}

/** For a cell that can have only one unit, or none. */
export function valueIn(amount: Amount | null, unit: ColumnUnit | undefined): number | null {
  if (amount?.unit && amount.unit !== unit) unreadable('unreadableCell', 'unit', amount.unit);
  return amount?.value ?? null;
}
