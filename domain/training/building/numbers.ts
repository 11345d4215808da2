import type { z } from 'zod';
import { check, type Problem } from '../../problem';
import { round } from '../../units/convert';
import { readNumber } from '../../units/typing';
import type { Unread } from './draft';

/** The unit that a number is typed in. */
export interface Scale {
  /** Stored units in one typed unit: 60 for minutes. */
  each: number;
  decimals: number;
  symbol?: string;
  /** Rounds to whole stored units, so that 0.33 minutes is 20 seconds. */
  whole?: boolean;
}

export const AS_TYPED: Scale = { each: 1, decimals: 0 };

export const showNumber = (value: number | null, { each, decimals }: Scale): string =>
  value === null ? '' : String(round(value / each, decimals));

/** Loads are put into the reader's units where the message is worded. Other limits are, here. */
function inTypedUnits(problem: Problem, { each, decimals }: Scale): Problem {
  const { min = 0, max = 0, quantity } = problem.params ?? {};
  if (problem.code !== 'outOfRange' || quantity) return problem;
  return {
    ...problem,
    params: { min: round(min / each, decimals, 'up'), max: round(max / each, decimals, 'down') },
  };
}

export type Reading = { value: number | null } | Unread;

export function readTyped(text: string, schema: z.ZodType<number | null>, scale: Scale): Reading {
  const typed = readNumber(text, scale.symbol);
  const stored = typed === undefined ? null : typed * scale.each;
  const result = check(schema, stored !== null && scale.whole ? Math.round(stored) : stored);
  return result.ok ? { value: result.value } : { text, problem: inTypedUnits(result.problems[0], scale) };
}

/** Sets the field, or else keeps what was typed beside its last good value. */
export function withReading<
  Holder extends { unread?: Partial<Record<Field, Unread>> },
  Field extends keyof Holder,
>(holder: Holder, field: Field, reading: Reading): Holder {
  const unread: Partial<Record<Field, Unread>> = { ...holder.unread };
  if (!('value' in reading)) return { ...holder, unread: { ...unread, [field]: reading } };
  delete unread[field];
  return { ...holder, [field]: reading.value, unread: Object.keys(unread).length > 0 ? unread : undefined };
}
