import { fromMetric, round, split, type Rounding, type Unit, type Units } from '@/domain/units/convert';
import { shownLoad, TWO_PART_UNITS } from '@/domain/units/typing';
import type { Quantity } from '@/domain/problem';
import type { en } from './en';
import { t } from './i18n';

export type UnitSymbol = keyof typeof en.units.symbol;

export function withUnit(value: number | string, unit: UnitSymbol): string {
  return t('units.amount', { value, unit: t(`units.symbol.${unit}`) });
}

export function unitFor(quantity: Quantity, units: Units): Unit {
  return { bodyWeight: units.body, load: units.load, girth: units.length, height: units.length }[quantity];
}

// A waist is given in inches, but a height in feet and inches.
const partsFor = (quantity: Quantity, unit: Unit) =>
  quantity === 'girth' ? undefined : TWO_PART_UNITS[unit];

export function formatAmount(metric: number, quantity: Quantity, units: Units, rounding?: Rounding): string {
  const unit = unitFor(quantity, units);
  if (quantity === 'load' && !rounding) return withUnit(shownLoad(metric, unit), unit);
  const rounded = round(fromMetric(metric, unit), 1, rounding);
  const parts = partsFor(quantity, unit);
  if (!parts) return withUnit(rounded, unit);
  const { large, small } = split(rounded, parts.ratio);
  if (large === 0) return withUnit(small, parts.small);
  return t('units.twoParts', { large: withUnit(large, parts.large), small: withUnit(small, parts.small) });
}

export const formatWeight = (kg: number, units: Units): string => formatAmount(kg, 'bodyWeight', units);
export const formatLoad = (kg: number, units: Units): string => formatAmount(kg, 'load', units);

/** Rounded inwards, so that both ends can be typed and accepted. */
export function formatRange(min: number, max: number, quantity: Quantity, units: Units): string {
  const unit = unitFor(quantity, units);
  const top = formatAmount(max, quantity, units, 'down');
  return partsFor(quantity, unit)
    ? t('units.wideRange', { min: formatAmount(min, quantity, units, 'up'), max: top })
    : t('units.range', { min: round(fromMetric(min, unit), 1, 'up'), max: top });
}

export function formatDuration(seconds: number): string {
  const { large, small } = split(Math.round(seconds), 60);
  if (large === 0 || (large === 1 && small > 0)) return withUnit(Math.round(seconds), 's');
  if (small === 0) return withUnit(large, 'min');
  return t('units.twoParts', { large: withUnit(large, 'min'), small: withUnit(small, 's') });
}

/** Time spent training: never "0 min", and in hours once it is long. */
export function formatMinutes(minutes: number): string {
  const { large, small } = split(Math.max(Math.sign(minutes), Math.round(minutes)), 60);
  if (large < 2) return withUnit(large * 60 + small, 'min');
  return large >= 10 || small === 0
    ? withUnit(Math.round(minutes / 60), 'h')
    : t('units.twoParts', { large: withUnit(large, 'h'), small: withUnit(small, 'min') });
}

export function formatDistance(metres: number, units: Units): string {
  const { unit, metresEach } = distanceUnit(units);
  return metres < 400 ? withUnit(Math.round(metres), 'm') : withUnit(round(metres / metresEach, 2), unit);
}

export function distanceUnit(units: Units): { unit: 'km' | 'mi'; metresEach: number } {
  return units.length === 'in' ? { unit: 'mi', metresEach: 1609.344 } : { unit: 'km', metresEach: 1000 };
}

export const formatPercent = (value: number | null): string =>
  value === null ? t('common.none') : t('units.percent', { value });

const grouped = new Intl.NumberFormat('en-GB');
export const formatCount = (value: number): string => grouped.format(value);

/** A difference with its sign. One too small to show has none. */
export function formatChange(change: number, format: (size: number) => string): string {
  const amount = format(Math.abs(change));
  return amount === format(0) ? t('history.same') : t(change > 0 ? 'history.up' : 'history.down', { amount });
}
