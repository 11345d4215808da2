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

  function convert(
    source: object,
    flag: (value: unknown) => unknown,
    json: (value: string) => unknown,
  ): unknown {
    const converted: Record<string, unknown> = {};
    for (const { name, isFlag, isJson } of columns) {
      const value = (source as Record<string, string | null>)[name] ?? null;
      converted[name] = value === null ? null : isFlag ? flag(value) : isJson ? json(value) : value;
    }
    return converted;
  }

  return {
    fields: columns.map(({ name }) => name),
    encode: (value) => convert(value, Number, JSON.stringify) as Columns<Value>,
    decode: (row) => convert(row, Boolean, JSON.parse) as Value,
  };
}
