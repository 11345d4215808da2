import type { WorkoutLog } from '../training/workout-log';

type Span = Pick<WorkoutLog, 'startedAt' | 'endedAt'>;

const MOST_SHARED_PERCENT = 80;

/** Whether `other` covers more than 80% of an imported workout. One of unknown length is never covered. */
export function isCoveredBy(imported: Span, other: Span): boolean {
  if (other.startedAt >= imported.endedAt || other.endedAt <= imported.startedAt) return false;
  const [start, end] = [Date.parse(imported.startedAt), Date.parse(imported.endedAt)];
  const shared = Math.min(end, Date.parse(other.endedAt)) - Math.max(start, Date.parse(other.startedAt));
  return shared * 100 > (end - start) * MOST_SHARED_PERCENT;
}

export interface Rival extends Span {
  /** The provider or file format that it came from. Null for one that she logged herself. */
  origin: string | null;
  hasSets: boolean;
}

/** Of an arriving import and a workout that is already held, the one to drop as a copy of the other, if either. */
export function duplicateOf(arriving: Rival, held: Rival): 'arriving' | 'held' | undefined {
  if (arriving.origin === held.origin) return undefined;
  if (held.origin !== null && arriving.hasSets && !held.hasSets)
    return isCoveredBy(held, arriving) ? 'held' : undefined;
  return isCoveredBy(arriving, held) ? 'arriving' : undefined;
}
