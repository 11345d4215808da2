import { groupBy } from '../collections';
import { RECORD_KINDS, type PersonalRecord } from './personal-records';

export interface BoardEntry {
  /** The exercise's. */
  id: string;
  /** The record of each kind that still stands. */
  standing: PersonalRecord[];
}

/** Each exercise on which she has broken a record, the most recently broken first. */
export function recordBoard(oldestFirst: readonly PersonalRecord[]): BoardEntry[] {
  return [...groupBy([...oldestFirst].reverse(), ({ set }) => set.exerciseId)].map(([id, records]) => ({
    id,
    standing: RECORD_KINDS.flatMap((wanted) => records.find(({ kind }) => kind === wanted) ?? []),
  }));
}
