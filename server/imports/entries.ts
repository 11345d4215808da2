import { MAX_SKIPS_LISTED, type Omission } from '@/domain/imports/files';
import type { MealEntry } from '@/domain/nutrition/meal-entry';
import { ProblemError, type Problem } from '@/domain/problem';
import type { LoggedSet } from '@/domain/training/workout-log';

export type NamedSet = Omit<LoggedSet, 'exerciseId'> & { exercise: string };

export interface WorkoutEntry {
  type: 'workoutLog';
  start: string;
  /** 0 when unknown. */
  seconds: number;
  title: string;
  sets: NamedSet[];
  notes: { exercise: string; text: string }[];
  distanceM?: number;
  caloriesKcal?: number;
}

/** A record as a file tells it, in metric. Times are ISO 8601, and those with no offset are in her own zone. */
export type Entry =
  | WorkoutEntry
  | { type: 'measurement'; at: string; weightKg: number }
  | ({ type: 'mealEntry' } & Omit<MealEntry, 'source' | 'externalId' | 'provider'>);

export interface Found {
  line: number;
  /** The same in every export that holds this entry. */
  id: string;
  entry: Entry;
}

/** Collects what a reader finds, and the lines that it could not use. */
export class Findings {
  readonly found: Found[] = [];
  readonly skipped: { line: number; problem: Problem }[] = [];
  skippedCount = 0;
  readonly omitted = new Set<Omission>();
  private readonly repeats = new Map<string, number>();

  /** Files have no row ids, and identical rows are real repeats, so each is numbered among its like. */
  nextId(name: string): string {
    const position = (this.repeats.get(name) ?? 0) + 1;
    this.repeats.set(name, position);
    return `${name}#${position}`;
  }

  /** A problem skips the line, unless it is one with the whole file. */
  attempt(line: number, read: () => void): void {
    try {
      read();
    } catch (error) {
      if (!(error instanceof ProblemError) || error.problem.field === 'file') throw error;
      if (++this.skippedCount <= MAX_SKIPS_LISTED) this.skipped.push({ line, problem: error.problem });
    }
  }
}

/** Shortens a name or note that is longer than we keep, and shows that it was cut. */
export function clipped(text: string, max: number): string {
  return text.length > max ? `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
}
