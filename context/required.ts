import { use, type Context } from 'react';

/** Reads a context that has no sensible default. */
export function useRequired<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('A context was read outside its provider.');
  return value;
}
