import { randomUUID } from 'node:crypto';
import { addDays } from '@/domain/calendar';
import { admit, keyedId } from '@/domain/records/admit';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';

/** The problem that `action` throws, or undefined. */
export function problemFrom(action) {
  try {
    action();
  } catch (error) {
    if (error.problem) return error.problem;
    throw error;
  }
}

export const historyOf = (records = {}) => ({
  ...Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
  ...records,
});

/** A record as it is stored, with an id and its schema's defaults. */
export const stored = (type, { id = randomUUID(), ...value }) => ({
  id,
  ...RECORDS[type].schema.parse(value),
});

/** Puts a write through the domain's gate at the instant `at`, for a member in London. */
export function admitted(type, input, { at, id, current, related, ...profile }) {
  const [userId, now] = [randomUUID(), Date.parse(at)];
  return admit(type, {
    ...{ userId, input, now, current, editedAt: now },
    id: id ?? keyedId(type, userId, input) ?? randomUUID(),
    profile: { timeZone: 'Europe/London', heightCm: null, ...profile },
    related: historyOf(related),
  });
}

export const weighIn = (date, valueMetric, rest) =>
  stored('measurement', { date, kind: 'weight', valueMetric, takenAt: `${date}T07:00:00Z`, ...rest });

/** Half an hour, from six in the evening UTC. */
export const workout = (date, sets = [], rest = {}) =>
  stored('workoutLog', { date, startedAt: `${date}T18:00:00Z`, endedAt: `${date}T18:30:00Z`, sets, ...rest });

/** One log for each of `days`, counted from 0 on `from`, that meets its target. */
export const habitDays = (habitId, from, days, target = 8) =>
  days.map((day) => {
    const date = addDays(from, day);
    return { id: `${habitId}:${date}`, habitId, date, count: target, target };
  });

export const upTo = (count) => Array.from({ length: count }, (_, index) => index);
