import type { IsoDate } from '../../calendar';
import type { History } from '../../records/history';
import type { ExerciseKinds, RecordBook } from '../../training/personal-records';

/** A log that moved a measure. */
export interface Log {
  id: string;
  date: IsoDate;
  endedAt?: string;
  takenAt?: string;
}

/** A value that a measure reached, and the log that took it there. */
export interface Step {
  value: number;
  log: Log;
}

export interface Course {
  /** Oldest first. */
  steps: Step[];
  /** Where she stands today, for a measure that can fall back. Otherwise it is the most that she has reached. */
  now?: number;
}

export interface Facts extends History {
  exercises: ExerciseKinds;
  book: RecordBook;
  today: IsoDate;
}

export interface Reader {
  reads: readonly (keyof Facts)[];
  follow(facts: Facts): Course;
}

/** Declaring what a measure reads lets it be left alone while those stay the same. */
export const reader = <Name extends keyof Facts>(
  reads: readonly Name[],
  follow: (facts: Pick<Facts, Name>) => Course,
): Reader => ({ reads, follow });

/** A running total. Each log adds one, unless `worth` says otherwise. */
export function tally<T extends Log>(logs: readonly T[], worth: (log: T) => number = () => 1): Course {
  let value = 0;
  return { steps: logs.map((log) => ({ value: (value += worth(log)), log })) };
}
