import { groupBy } from '../collections';
import type { WithId } from '../records/definition';
import { EPSILON } from '../units/convert';
import type { ExerciseKind } from './exercise';
import { isWorkSet, oldestFirst, type LoggedSet, type WorkoutLog } from './workout-log';

export type ExerciseKinds = ReadonlyMap<string, { kind: ExerciseKind; perSide?: boolean }>;

export const RECORD_KINDS = ['load', 'assistance', 'single', 'reps', 'hold', 'distance'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

// Below this, a gain is only the rounding between kilograms and pounds.
export const SMALLEST_GAIN_KG = 0.05;
const MOST_REPS_TO_ESTIMATE_FROM = 10;

/** The heaviest single lift that a set suggests, by Epley's formula. */
export function estimatedSingle({ weightKg, reps }: Pick<LoggedSet, 'weightKg' | 'reps'>): number | null {
  if (!weightKg || !reps || reps > MOST_REPS_TO_ESTIMATE_FROM) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** How hard a set's load makes it. On an assisted exercise, more weight is more help. */
const heaviness = ({ weightKg }: LoggedSet, kind: ExerciseKind): number =>
  kind === 'assisted' ? -(weightKg ?? 0) : (weightKg ?? 0);

type ScoredKind = Exclude<RecordKind, 'reps'>;

/** Higher is better, and null means that the set has no such score. */
const SCORES: { name: ScoredKind; gain: number; of(set: LoggedSet, kind: ExerciseKind): number | null }[] = [
  {
    name: 'load',
    gain: SMALLEST_GAIN_KG,
    of: (set, kind) => (kind !== 'assisted' && set.reps ? set.weightKg : null),
  },
  {
    name: 'assistance',
    gain: SMALLEST_GAIN_KG,
    of: (set, kind) => (kind === 'assisted' && set.reps && set.weightKg !== null ? -set.weightKg : null),
  },
  {
    name: 'single',
    gain: SMALLEST_GAIN_KG,
    of: (set, kind) => (kind === 'assisted' ? null : estimatedSingle(set)),
  },
  { name: 'hold', gain: 0, of: (set, kind) => (kind === 'timed' ? set.durationSec : null) },
  { name: 'distance', gain: EPSILON, of: (set) => set.distanceM },
];

/** One exercise's bests so far. */
export interface Bests {
  kind: ExerciseKind;
  scores: Partial<Record<ScoredKind, { value: number; set: LoggedSet }>>;
  /** The sets that no other beats on both load and reps. */
  frontier: LoggedSet[];
}

/** The most reps that she has done at this set's load or a harder one, or 0 if she has never gone as heavy. */
function repsToBeat({ frontier }: Bests, set: LoggedSet, kind: ExerciseKind): number {
  const floor = heaviness(set, kind) - SMALLEST_GAIN_KG;
  let most = 0;
  for (const earlier of frontier)
    if (heaviness(earlier, kind) >= floor) most = Math.max(most, earlier.reps ?? 0);
  return most;
}

/** The records that one workout's sets of one exercise break: of each kind, the best set only. */
export function recordsAgainst(
  bests: Bests | undefined,
  sets: readonly LoggedSet[],
  kind: ExerciseKind,
): { kind: RecordKind; set: LoggedSet }[] {
  if (!bests) return [];
  const records: { kind: RecordKind; set: LoggedSet }[] = [];
  for (const { name, gain, of } of SCORES) {
    let toBeat = (bests.scores[name]?.value ?? Infinity) + gain;
    let best: LoggedSet | undefined;
    for (const set of sets) {
      const value = isWorkSet(set) ? of(set, kind) : null;
      if (value !== null && value > toBeat) [toBeat, best] = [value, set];
    }
    if (best) records.push({ kind: name, set: best });
  }

  let mostReps: LoggedSet | undefined;
  for (const set of sets) {
    const toBeat = isWorkSet(set) ? repsToBeat(bests, set, kind) : 0;
    if (toBeat === 0 || (set.reps ?? 0) <= toBeat) continue;
    if (
      !mostReps ||
      (heaviness(set, kind) - heaviness(mostReps, kind) || (set.reps ?? 0) - (mostReps.reps ?? 0)) > 0
    )
      mostReps = set;
  }
  if (mostReps) records.push({ kind: 'reps', set: mostReps });
  return records;
}

function isOutdone({ frontier }: Bests, set: LoggedSet, kind: ExerciseKind): boolean {
  const load = heaviness(set, kind);
  const reps = set.reps ?? 0;
  for (const other of frontier) if ((other.reps ?? 0) >= reps && heaviness(other, kind) >= load) return true;
  return false;
}

/** Whether a set could change her bests. In a long history few can, and this is quick to rule out the rest. */
function mayMatter(bests: Bests | undefined, set: LoggedSet): boolean {
  if (!bests) return true;
  const { load, assistance, single, hold, distance } = bests.scores;
  if (bests.kind === 'timed' && (set.durationSec ?? 0) > (hold?.value ?? 0)) return true;
  if ((set.distanceM ?? 0) > (distance?.value ?? 0)) return true;
  if (!set.reps) return false;
  if (!isOutdone(bests, set, bests.kind)) return true;
  // What outdid it may have had no load, or too many reps to estimate from.
  return (
    (set.weightKg !== null && !load && !assistance) || (estimatedSingle(set) ?? 0) > (single?.value ?? 0)
  );
}

function absorb(bests: Bests, set: LoggedSet, kind: ExerciseKind): void {
  for (const { name, of } of SCORES) {
    const value = of(set, kind);
    if (value !== null && value > (bests.scores[name]?.value ?? -Infinity))
      bests.scores[name] = { value, set };
  }
  const load = heaviness(set, kind);
  const reps = set.reps ?? 0;
  if (reps === 0 || isOutdone(bests, set, kind)) return;
  bests.frontier = [
    ...bests.frontier.filter((other) => heaviness(other, kind) > load || (other.reps ?? 0) > reps),
    set,
  ];
}

export interface PersonalRecord {
  kind: RecordKind;
  log: WithId<WorkoutLog>;
  set: LoggedSet;
}

export interface RecordBook {
  /** Oldest first. */
  records: PersonalRecord[];
  bests: Map<string, Bests>;
}

/** Replays her history, so that an edit, a deletion or a late arrival can never leave a record stale. */
export function replayRecords(logs: readonly WithId<WorkoutLog>[], exercises: ExerciseKinds): RecordBook {
  const book: RecordBook = { records: [], bests: new Map() };
  for (const log of oldestFirst(logs)) {
    const candidates = log.sets.filter(
      (set) => isWorkSet(set) && mayMatter(book.bests.get(set.exerciseId), set),
    );
    if (candidates.length === 0) continue;
    for (const [exerciseId, sets] of groupBy(candidates, (set) => set.exerciseId)) {
      const kind = exercises.get(exerciseId)?.kind ?? 'load';
      const earlier = book.bests.get(exerciseId);
      for (const { kind: broken, set } of recordsAgainst(earlier, sets, kind))
        book.records.push({ kind: broken, set, log });
      const bests = earlier ?? { kind, scores: {}, frontier: [] };
      for (const set of sets) absorb(bests, set, kind);
      if (!earlier) book.bests.set(exerciseId, bests);
    }
  }
  return book;
}

/** More than double her best on that exercise is more often a slip than a lift. */
export function isSurprisingLoad(bests: Bests | undefined, weightKg: number | null): boolean {
  const best = bests?.scores.load?.value ?? 0;
  return best > 0 && (weightKg ?? 0) > best * 2 + SMALLEST_GAIN_KG;
}
