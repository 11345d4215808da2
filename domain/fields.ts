import { IANAZone } from 'luxon';
import { z } from 'zod';
import { failsWith, type Quantity } from './problem';

export interface Limits {
  min: number;
  max: number;
  quantity?: Quantity;
}

export const BODY_WEIGHT_KG: Limits = { min: 25, max: 350, quantity: 'bodyWeight' };
export const GIRTH_CM: Limits = { min: 20, max: 250, quantity: 'girth' };
export const HEIGHT_CM: Limits = { min: 100, max: 250, quantity: 'height' };
export const LOAD_KG: Limits = { min: 0, max: 1000, quantity: 'load' };

export function isWithin(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}

// One check for both ends, so that the message can always name the whole range.
function limited(number: z.ZodNumber, limits: Limits): z.ZodNumber {
  return number
    .refine((value) => isWithin(value, limits), failsWith('outOfRange', limits))
    .meta({ minimum: limits.min, maximum: limits.max });
}

export const amount = (limits: Limits): z.ZodNumber => limited(z.number(), limits);
export const whole = (min: number, max: number): z.ZodNumber => limited(z.number().int(), { min, max });

/** Absent and null both mean "not given", and are stored as null. */
export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);

// PostgreSQL cannot store a NUL, and neither database stores half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const optionalText = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), failsWith('invalid'));

export const text = (max: number): z.ZodString => optionalText(max).min(1);

export const id = z.guid();

export const isoDate = z.iso
  .date({ abort: true })
  .refine((date) => date >= '1900' && date < '2200', failsWith('invalidDate'));

/** Any offset is accepted. Instants are kept in UTC, so that they sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => value >= '1900' && value < '2200', failsWith('invalidDate'))
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

export const timeZone = text(64).refine((zone) => IANAZone.isValidZone(zone), failsWith('invalid'));

export const clockTime = z.iso.time({ precision: -1 });
