import { DateTime } from 'luxon';
import type { Profile } from '@/domain/people/profile';
import { refuse } from '@/domain/problem';
import { usesLoad } from '@/domain/training/exercise';
import { unitsOf } from '@/domain/units/convert';
import { formatDistance } from '@/locales/amounts';
import { facts } from '@/locales/prescription';
import type { Entry, WorkoutEntry } from './entries';
import type { Named } from './name-exercises';

interface Reader {
  profile: Profile;
  exercises: ReadonlyMap<string, Named>;
}

function momentOf(iso: string, { timeZone }: Profile): { date: string; ms: number } {
  const moment = DateTime.fromISO(iso, { zone: timeZone });
  return { date: moment.toISODate() ?? refuse('invalidDate', 'date'), ms: moment.toMillis() };
}

function workoutOf(entry: WorkoutEntry, { profile, exercises }: Reader): object {
  const { date, ms } = momentOf(entry.start, profile);
  const exerciseNamed = (name: string): Named => exercises.get(name) ?? refuse('invalid', 'exercise');
  return {
    date,
    startedAt: new Date(ms).toISOString(),
    endedAt: new Date(ms + entry.seconds * 1000).toISOString(),
    title: facts(
      entry.title,
      entry.distanceM !== undefined && formatDistance(entry.distanceM, unitsOf(profile)),
    ),
    caloriesKcal: entry.caloriesKcal,
    sets: entry.sets.map(({ exercise, type, weightKg, reps, durationSec, distanceM }) => {
      const { id, kind } = exerciseNamed(exercise);
      // Files put 0 in the weight column of a plank or a push-up.
      const load = weightKg || (usesLoad(kind) ? weightKg : null);
      return { exerciseId: id, type, weightKg: load, reps, durationSec, distanceM };
    }),
    notes: entry.notes.map(({ exercise, text }) => ({ exerciseId: exerciseNamed(exercise).id, text })),
  };
}

/** An entry as sync would send it, placed in her time zone. It has yet to be checked. */
export function toRecord(entry: Entry, externalId: string, reader: Reader): object {
  const origin = { source: 'import', externalId };
  if (entry.type === 'mealEntry') return { ...entry, ...origin };
  if (entry.type === 'workoutLog') return { ...workoutOf(entry, reader), ...origin };
  const { date, ms } = momentOf(entry.at, reader.profile);
  return {
    date,
    kind: 'weight',
    valueMetric: entry.weightKg,
    takenAt: new Date(ms).toISOString(),
    ...origin,
  };
}
