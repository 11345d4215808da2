import type { IsoDate } from '../calendar';
import { sum } from '../collections';
import type { ExerciseKind } from './exercise';
import { estimatedSingle } from './personal-records';
import type { Session } from './sessions';
import { isWorkSet, type LoggedSet } from './workout-log';

const given = (values: (number | null)[]): number[] => values.filter((value) => value !== null);

/** What one session scores on each chart. With nothing to score, it is not a finite number. */
const MEASURES = {
  load: (sets) => Math.max(...given(sets.map(({ weightKg }) => weightKg))),
  single: (sets) => Math.max(...given(sets.map(estimatedSingle))),
  assistance: (sets) => Math.min(...given(sets.map(({ weightKg }) => weightKg))),
  reps: (sets) => Math.max(...given(sets.map(({ reps }) => reps))),
  hold: (sets) => Math.max(...given(sets.map(({ durationSec }) => durationSec))),
  distance: (sets) => sum(given(sets.map(({ distanceM }) => distanceM))) || NaN,
} satisfies Record<string, (sets: LoggedSet[]) => number>;
export type TrendMeasure = keyof typeof MEASURES;

export const MEASURES_FOR: Record<ExerciseKind, [TrendMeasure, ...TrendMeasure[]]> = {
  load: ['load', 'single', 'reps'],
  assisted: ['assistance', 'reps'],
  bodyweight: ['reps'],
  timed: ['hold'],
  distance: ['distance'],
};

/** One point a day, oldest first, from sessions that are newest first. */
export function exerciseTrend(
  sessions: readonly Session[],
  measure: TrendMeasure,
): { date: IsoDate; value: number }[] {
  const days = new Map<IsoDate, LoggedSet[]>();
  for (const { log, sets } of [...sessions].reverse())
    days.set(log.date, [...(days.get(log.date) ?? []), ...sets.filter(isWorkSet)]);
  return [...days]
    .map(([date, sets]) => ({ date, value: MEASURES[measure](sets) }))
    .filter(({ value }) => Number.isFinite(value));
}
