import { fromMetric, INCHES_PER_FOOT, POUNDS_PER_STONE, round, split, toMetric, type Unit } from './convert';

const GROUPED = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads a number as people type it, with either decimal mark and optionally its unit.
 * Blank gives undefined and nonsense gives NaN, which a schema reports as missing and as not a number.
 */
export function readNumber(typed: string, unit?: string): number | undefined {
  let digits = typed.normalize('NFKC').trim().toLowerCase();
  if (digits === '') return undefined;
  const suffix = unit && [`${unit}s`, unit].find((spelling) => digits.endsWith(spelling));
  if (suffix) digits = digits.slice(0, -suffix.length).trim();
  if (GROUPED.test(digits)) return Number(digits.replace(/[, ]/g, ''));
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** What is typed into a weight or height field. `small` is the pounds after stone, or the inches after feet. */
export interface TypedAmount {
  large: string;
  small: string;
}

const BLANK_AMOUNT: TypedAmount = { large: '', small: '' };

/** Units that are typed in two boxes. */
export const TWO_PART_UNITS: Partial<
  Record<Unit, { large: 'st' | 'ft'; small: 'lb' | 'in'; ratio: number }>
> = {
  st: { large: 'st', small: 'lb', ratio: POUNDS_PER_STONE },
  in: { large: 'ft', small: 'in', ratio: INCHES_PER_FOOT },
};

export function readMetric(typed: string, unit: Unit): number | undefined {
  const value = readNumber(typed, unit);
  return value === undefined ? undefined : toMetric(value, unit);
}

/**
 * Reads "2 3 5", "2, 3, 5", "2,3,5" or "2,5 kg and 4 kg". Two digits around one comma, as in "2,5", could be one
 * weight or two, so on their own they give NaN.
 */
export function readMetricList(typed: string, unit: Unit): number[] {
  const words = typed
    .toLowerCase()
    .replaceAll(new RegExp(`${unit}s?|\\band\\b`, 'g'), ' ')
    .split(/[,;]?\s+|;|,$/)
    .filter(Boolean);
  const [only] = words;
  const parts = words.length === 1 && only?.includes(',') ? only.split(',') : words;
  if (words.length === 1 && /^\d+,\d+$/.test(only ?? '')) return [NaN];
  return parts.map((part) => readMetric(part, unit) ?? NaN);
}

export function readAmount(typed: TypedAmount, unit: Unit): number | undefined {
  const parts = TWO_PART_UNITS[unit];
  if (!parts) return readMetric(typed.large, unit);
  const large = readNumber(typed.large, parts.large);
  const small = readNumber(typed.small, parts.small);
  if (large === undefined && small === undefined) return undefined;
  return toMetric((large ?? 0) * parts.ratio + (small ?? 0), unit);
}

/**
 * Which box of a two-part amount cannot be meant as typed: "5.10" feet may be 5 ft 10 in,
 * and 20 lb after a number of stone is a slip.
 */
export function unclearPart(typed: TypedAmount, unit: Unit): keyof TypedAmount | undefined {
  const parts = TWO_PART_UNITS[unit];
  if (!parts) return undefined;
  const large = readNumber(typed.large, parts.large) ?? 0;
  const small = readNumber(typed.small, parts.small) ?? 0;
  if (large % 1 > 0) return 'large';
  return small < 0 || (large > 0 && small >= parts.ratio) ? 'small' : undefined;
}

export function typeAmount(metric: number | null, unit: Unit, { single = false } = {}): TypedAmount {
  if (metric === null) return BLANK_AMOUNT;
  const rounded = round(fromMetric(metric, unit), 1);
  const parts = TWO_PART_UNITS[unit];
  if (!parts || single) return { large: String(rounded), small: '' };
  const { large, small } = split(rounded, parts.ratio);
  return { large: String(large), small: String(small) };
}

/** Loads keep two decimals in kilograms, for 1.25 kg plates. */
export function shownLoad(kg: number, unit: Unit): number {
  return round(fromMetric(kg, unit), unit === 'kg' ? 2 : 1);
}

/** Reads "18:30", "18.30", "1830", "6:30 pm" or "6pm" as `HH:mm`. Anything else comes back as it was typed. */
export function readClockTime(typed: string): string {
  const [, hour, minutes = '00', half] =
    /^(\d{1,2})(?:[:.h ]?(\d\d))?\s*(?:([ap])\.?m\.?)?$/i.exec(typed.trim()) ?? [];
  if (hour === undefined || (half && Number(hour) > 12)) return typed;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
