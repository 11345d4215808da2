import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { refuse } from '@/domain/problem';
import { MAX_REQUEST_BYTES } from '@/domain/sync';

export const MAX_JSON_DEPTH = 20;
export const MAX_JSON_LIST = 5000;
export const MAX_JSON_VALUES = 400_000;

const parseJson = promisify(express.json({ limit: MAX_REQUEST_BYTES }));

const isBranch = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** A schema reports on every value, however many are wrong, so their number has to be limited first. */
function checkShape(body: object): void {
  let count = 0;
  function visit(branch: object, depth: number): void {
    const values: unknown[] = Array.isArray(branch) ? branch : Object.values(branch);
    count += values.length;
    if (depth > MAX_JSON_DEPTH || values.length > MAX_JSON_LIST || count > MAX_JSON_VALUES)
      refuse('requestTooComplex');
    for (const value of values) if (isBranch(value)) visit(value, depth + 1);
  }
  visit(body, 1);
}

export async function readJson(request: Request, response: Response): Promise<object> {
  await parseJson(request, response);
  const body: unknown = request.body;
  if (!isBranch(body) || Array.isArray(body)) refuse('malformedRequest');
  checkShape(body);
  return body;
}
