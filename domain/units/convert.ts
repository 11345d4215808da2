export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const BODY_UNITS = ['kg', 'lb', 'st'] as const;
export const LOAD_UNITS = ['kg', 'lb'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type BodyUnit = (typeof BODY_UNITS)[number];
export type LoadUnit = (typeof LOAD_UNITS)[number];
export type LengthUnit = 'cm' | 'in';
export type Unit = BodyUnit | LengthUnit;

export interface Units {
  body: BodyUnit;
  load: LoadUnit;
  length: LengthUnit;
}

export const POUNDS_PER_STONE = 14;
export const INCHES_PER_FOOT = 12;

// Stone is counted in pounds, and split only to be shown.
const PER_METRIC_UNIT: Record<Unit, number> = { kg: 1, lb: 2.2046, st: 2.2046, cm: 1, in: 0.3937 };

/** Absorbs floating-point error when comparing converted values. */
export const EPSILON = 1e-9;

export function unitsOf(choice?: {
  units: UnitSystem;
  bodyUnit?: BodyUnit | null;
  loadUnit?: LoadUnit | null;
}): Units {
  const imperial = choice?.units === 'imperial';
  const weight = imperial ? 'lb' : 'kg';
  return {
    body: choice?.bodyUnit ?? weight,
    load: choice?.loadUnit ?? weight,
    length: imperial ? 'in' : 'cm',
  };
}

export const toMetric = (value: number, unit: Unit): number => value / PER_METRIC_UNIT[unit];
export const fromMetric = (value: number, unit: Unit): number => value * PER_METRIC_UNIT[unit];

export type Rounding = 'nearest' | 'up' | 'down';

export function round(value: number, decimals: number, rounding: Rounding = 'nearest'): number {
  const scale = 10 ** decimals;
  const scaled = value * scale;
  const rounded = {
    nearest: Math.round(scaled),
    up: Math.ceil(scaled - EPSILON),
    down: Math.floor(scaled + EPSILON),
  }[rounding];
  // Adding zero turns -0 into 0.
  return rounded / scale + 0;
}

/** Splits an already rounded amount, so that 195.97 lb is 14 st 0 lb and never 13 st 14 lb. */
export function split(rounded: number, perLargeUnit: number): { large: number; small: number } {
  const large = Math.floor(rounded / perLargeUnit);
  return { large, small: round(rounded - large * perLargeUnit, 2) };
}
