import { z } from 'zod';
import type { Columns } from './schema';

function innermost(schema: z.core.$ZodType): z.core.$ZodType {
  const wraps =
    schema instanceof z.ZodDefault || schema instanceof z.ZodNullable || schema instanceof z.ZodOptional;
  return wraps ? innermost(schema.unwrap()) : schema;
}

export interface Codec<Value> {
  fields: string[];
  encode(value: Value): Columns<Value>;
  decode(row: Columns<Value>): Value;
  /** `decode` without the copy, for a long list of rows that hold no column too many. */
  decodeInPlace(row: object): Value;
}

/** Maps a value to its table's columns and back, following its schema. */
export function codecFor<Value extends object>(schema: z.ZodObject): Codec<Value> {
  const columns = Object.entries(schema.shape).map(([name, field]) => {
    const inner = innermost(field);
    return {
      name,
      isFlag: inner instanceof z.ZodBoolean,
      isJson: inner instanceof z.ZodArray || inner instanceof z.ZodObject,
    };
  });

  const encoded = columns.filter(({ isFlag, isJson }) => isFlag || isJson);

  function pick(source: object): object {
    const picked: Record<string, unknown> = {};
    for (const { name } of columns) picked[name] = (source as Record<string, unknown>)[name] ?? null;
    return picked;
  }

  function convert(
    target: object,
    flag: (value: unknown) => unknown,
    json: (value: string) => unknown,
  ): unknown {
    const fields = target as Record<string, unknown>;
    for (const { name, isFlag } of encoded) {
      const value = fields[name];
      if (value !== null) fields[name] = isFlag ? flag(value) : json(value as string);
    }
    return target;
  }

  const decodeInPlace = (row: object): Value => convert(row, Boolean, JSON.parse) as Value;
  return {
    fields: columns.map(({ name }) => name),
    encode: (value) => convert(pick(value), Number, JSON.stringify) as Columns<Value>,
    decode: (row) => decodeInPlace(pick(row)),
    decodeInPlace,
  };
}
