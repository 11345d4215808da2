import { z } from 'zod';
import { localDate, type IsoDate } from '../calendar';
import { amount, BODY_WEIGHT_KG, HEIGHT_CM, id, isoDate, orNull, text, timeZone, whole } from '../fields';
import { refuse } from '../problem';
import { defineRecord } from '../records/definition';
import { BODY_UNITS, LOAD_UNITS, UNIT_SYSTEMS } from '../units/convert';

export const SEXES = ['female', 'male', 'undisclosed'] as const;
const ADULT_AGE = 18;
const OLDEST_AGE = 120;

export const profileSchema = z.object({
  name: text(80),
  birthYear: orNull(z.number().int()),
  sex: z.enum(SEXES).default('undisclosed'),
  heightCm: orNull(amount(HEIGHT_CM)),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  bodyUnit: orNull(z.enum(BODY_UNITS)),
  loadUnit: orNull(z.enum(LOAD_UNITS)),
  timeZone,
  weekStart: whole(1, 7).default(1),
  /** The onboarding weigh-in. Only the server sets it. */
  baseline: orNull(z.object({ measurementId: id, date: isoDate, weightKg: amount(BODY_WEIGHT_KG) })),
});
export type Profile = z.output<typeof profileSchema>;

export function checkBirthYear(birthYear: number, today: IsoDate): void {
  const year = Number(today.slice(0, 4));
  const limits = { min: year - OLDEST_AGE, max: year - ADULT_AGE };
  if (birthYear < limits.min || birthYear > year) refuse('outOfRange', 'birthYear', limits);
  if (birthYear > limits.max) refuse('adultsOnly', 'birthYear', { max: limits.max });
}

export const profile = defineRecord({
  schema: profileSchema,
  writer: 'owner',
  sharedWithCoach: true,
  permanent: true,
  key: ['userId'],
  shard: () => 'all',
  settle(input: Profile, { current, today }: { current?: Profile; today: IsoDate }): Profile {
    const birthYear = input.birthYear ?? current?.birthYear ?? null;
    if (birthYear !== null && birthYear !== current?.birthYear) checkBirthYear(birthYear, today);
    return { ...input, birthYear, baseline: current?.baseline ?? null };
  },
});

/** Someone who has no profile yet lives in UTC. */
export const timeZoneOf = (person: Pick<Profile, 'timeZone'> | undefined): string =>
  person?.timeZone ?? 'UTC';

export const todayFor = (person: Pick<Profile, 'timeZone'> | undefined, now: number): IsoDate =>
  localDate(now, timeZoneOf(person));
