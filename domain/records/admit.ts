import { z } from 'zod';
import { localDate } from '../calendar';
import { id as uuid } from '../fields';
import { timeZoneOf, type Profile } from '../people/profile';
import { parse, refuse } from '../problem';
import type { History, RecordType, RecordValues } from './history';
import { RECORDS } from './registry';

type Fields = Record<string, unknown>;

/** The id of a one-of-a-kind record, or undefined for a type whose ids are UUIDs. */
export function keyedId(type: RecordType, userId: string, value: object): string | undefined {
  const fields: Fields = { ...value, userId };
  return RECORDS[type].key?.map((part) => fields[part] ?? part).join(':');
}

/** Checks an id's form, and gives the fields that it spells out. */
function readId(type: RecordType, id: string, userId: string): Fields {
  const { key, schema } = RECORDS[type];
  if (!key) return uuid.safeParse(id).success ? {} : refuse('invalid', 'id');
  const parts = id.split(':');
  const fields: Fields = {};
  key.forEach((name, index) => {
    const field: z.ZodType | undefined = schema.shape[name];
    if (field?.safeParse(parts[index]).success) fields[name] = parts[index];
    else if (field) refuse('invalid', 'id');
  });
  return keyedId(type, userId, fields) === id ? fields : refuse('notFound', 'id');
}

export interface Reference {
  field: string;
  type: string;
  id: string;
}

/** The owner's other records that a write names, in its value or, for a deletion, in its id. */
export function referencesOf(type: RecordType, id: string, userId: string, input: unknown): Reference[] {
  const fields: Fields = { ...(input as Fields | null), ...readId(type, id, userId) };
  return Object.entries(RECORDS[type].references ?? {}).flatMap(([field, target]) => {
    const referred = uuid.safeParse(fields[field]);
    return referred.success ? [{ field, type: target, id: referred.data }] : [];
  });
}

export interface Admission<T extends RecordType> {
  userId: string;
  id: string;
  input: unknown;
  editedAt: number;
  now: number;
  profile: Profile | undefined;
  current: RecordValues[T] | undefined;
  /** Needs to hold only the types that the definition `reads`. */
  related: History;
}

/**
 * The one gate for an owner's write, in a form, in the offline store and on the server.
 * Gives the value to store (null for a deletion), or throws a ProblemError.
 */
export function admit<T extends RecordType>(type: T, write: Admission<T>): RecordValues[T] | null {
  const { userId, id, input, editedAt, now, profile, current, related } = write;
  const definition = RECORDS[type];
  if (definition.writer !== 'owner') refuse('readOnly', 'type');
  if (definition.permanent && (!current || input === null)) refuse('readOnly', 'id');
  readId(type, id, userId);
  if (input === null) return null;

  const timeZone = timeZoneOf(profile);
  const heightCm = profile?.heightCm ?? null;
  const context = { id, editedAt, current, related, timeZone, heightCm, today: localDate(now, timeZone) };
  const value = definition.settle(parse(definition.schema, input), context);
  if ((keyedId(type, userId, value) ?? id) !== id) refuse('invalid', 'id');
  return value;
}
