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

/** The least gain that is a record. */
const GAINS: { name: ScoredKind; gain: number }[] = [
  { name: 'load', gain: SMALLEST_GAIN_KG },
  { name: 'assistance', gain: SMALLEST_GAIN_KG },
  { name: 'single', gain: SMALLEST_GAIN_KG },
  { name: 'hold', gain: 0 },
  { name: 'distance', gain: EPSILON },
];

/** Higher is better, and null means that the set has no such score. */
function scoreOf(name: ScoredKind, set: LoggedSet, kind: ExerciseKind): number | null {
  switch (name) {
    case 'load':
      return kind !== 'assisted' && set.reps ? set.weightKg : null;
    case 'assistance':
      return kind === 'assisted' && set.reps && set.weightKg !== null ? -set.weightKg : null;
    case 'single':
      return kind === 'assisted' ? null : estimatedSingle(set);
    case 'hold':
      return kind === 'timed' ? set.durationSec : null;
    case 'distance':
      return set.distanceM;
  }
}

/** One exercise's bests so far. */
export interface Bests {
  kind: ExerciseKind;
  scores: Partial<Record<ScoredKind, { value: number; set: LoggedSet }>>;
  /** The sets that no other beats on both load and reps. */
  frontier: LoggedSet[];
  /** For each number of reps from 1, the greatest heaviness at which she has done that many or more. */
  heaviestFor: number[];
}

const heaviestAt = ({ heaviestFor }: Bests, reps: number): number =>
  reps > heaviestFor.length ? -Infinity : (heaviestFor[reps - 1] ?? -Infinity);

/** More reps than she has done at this set's load or a harder one, if she has ever gone as heavy. */
function hasMostReps(bests: Bests, set: LoggedSet, kind: ExerciseKind): boolean {
  if (!set.reps) return false;
  const floor = heaviness(set, kind) - SMALLEST_GAIN_KG;
  return heaviestAt(bests, 1) >= floor && heaviestAt(bests, set.reps) < floor;
}

function bestScoring(
  { name, gain }: (typeof GAINS)[number],
  bests: Bests,
  sets: readonly LoggedSet[],
  kind: ExerciseKind,
): LoggedSet | undefined {
  let best: LoggedSet | undefined;
  let toBeat: number | undefined;
  for (const set of sets) {
    const value = scoreOf(name, set, kind);
    if (value === null) continue;
    toBeat ??= (bests.scores[name]?.value ?? Infinity) + gain;
    if (value <= toBeat) continue;
    toBeat = value;
    best = set;
  }
  return best;
}

function hardestWithMostReps(
  bests: Bests,
  sets: readonly LoggedSet[],
  kind: ExerciseKind,
): LoggedSet | undefined {
  let best: LoggedSet | undefined;
  for (const set of sets) {
    if (!hasMostReps(bests, set, kind)) continue;
    if (!best || (heaviness(set, kind) - heaviness(best, kind) || (set.reps ?? 0) - (best.reps ?? 0)) > 0)
      best = set;
  }
  return best;
}

type BrokenRecord = Omit<PersonalRecord, 'log'>;

function brokenBy(bests: Bests, workSets: readonly LoggedSet[], kind: ExerciseKind): BrokenRecord[] {
  const records: BrokenRecord[] = [];
  for (const score of GAINS) {
    const set = bestScoring(score, bests, workSets, kind);
    if (set) records.push({ kind: score.name, set });
  }
  const set = hardestWithMostReps(bests, workSets, kind);
  if (set) records.push({ kind: 'reps', set });
  return records;
}

/** The records that one workout's sets of one exercise break: of each kind, the best set only. */
export const recordsAgainst = (
  bests: Bests | undefined,
  sets: readonly LoggedSet[],
  kind: ExerciseKind,
): BrokenRecord[] => (bests ? brokenBy(bests, sets.filter(isWorkSet), kind) : []);

/** Whether a set could change her bests. In a long history few can, and this is quick to rule out the rest. */
function mayMatter(bests: Bests | undefined, set: LoggedSet): boolean {
  if (!bests) return true;
  const { kind, scores } = bests;
  if (kind === 'timed' && (set.durationSec ?? 0) > (scores.hold?.value ?? 0)) return true;
  if (set.distanceM && set.distanceM > (scores.distance?.value ?? 0)) return true;
  if (!set.reps) return false;
  if (heaviness(set, kind) > heaviestAt(bests, set.reps)) return true;
  // What outdid it may have had no load, or too many reps to estimate from.
  return (
    set.weightKg !== null &&
    (!(scores.load ?? scores.assistance) || (estimatedSingle(set) ?? 0) > (scores.single?.value ?? 0))
  );
}

function absorb(bests: Bests, set: LoggedSet, kind: ExerciseKind): void {
  for (const { name } of GAINS) {
    const value = scoreOf(name, set, kind);
    if (value !== null && value > (bests.scores[name]?.value ?? -Infinity))
      bests.scores[name] = { value, set };
  }
  const load = heaviness(set, kind);
  const reps = set.reps ?? 0;
  if (reps === 0 || load <= heaviestAt(bests, reps)) return;
  bests.frontier = bests.frontier.filter(
    (other) => heaviness(other, kind) > load || (other.reps ?? 0) > reps,
  );
  bests.frontier.push(set);
  while (bests.heaviestFor.length < reps) bests.heaviestFor.push(-Infinity);
  for (let count = reps; count > 0 && heaviestAt(bests, count) < load; count--)
    bests.heaviestFor[count - 1] = load;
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

interface ExerciseSets {
  exerciseId: string;
  sets: LoggedSet[];
}

/** A list, since for a workout's few exercises `groupBy` spends longer making its map than filling it. */
function addByExercise(groups: ExerciseSets[], set: LoggedSet): void {
  for (const { exerciseId, sets } of groups) if (exerciseId === set.exerciseId) return void sets.push(set);
  groups.push({ exerciseId: set.exerciseId, sets: [set] });
}

function setsThatMayMatter(log: WorkoutLog, book: RecordBook): ExerciseSets[] {
  const groups: ExerciseSets[] = [];
  let exerciseId: string | undefined;
  let bests: Bests | undefined;
  for (const set of log.sets) {
    if (set.exerciseId !== exerciseId) bests = book.bests.get((exerciseId = set.exerciseId));
    if (mayMatter(bests, set) && isWorkSet(set)) addByExercise(groups, set);
  }
  return groups;
}

function enter(
  book: RecordBook,
  log: WithId<WorkoutLog>,
  { exerciseId, sets }: ExerciseSets,
  exercises: ExerciseKinds,
): void {
  const earlier = book.bests.get(exerciseId);
  const bests = earlier ?? {
    kind: exercises.get(exerciseId)?.kind ?? 'load',
    scores: {},
    frontier: [],
    heaviestFor: [],
  };
  if (!earlier) book.bests.set(exerciseId, bests);
  else for (const { kind, set } of brokenBy(earlier, sets, bests.kind)) book.records.push({ kind, set, log });
  for (const set of sets) absorb(bests, set, bests.kind);
}

/** Replays her history, so that an edit, a deletion or a late arrival can never leave a record stale. */
export function replayRecords(logs: readonly WithId<WorkoutLog>[], exercises: ExerciseKinds): RecordBook {
  const book: RecordBook = { records: [], bests: new Map() };
  for (const log of oldestFirst(logs))
    for (const group of setsThatMayMatter(log, book)) enter(book, log, group, exercises);
  return book;
}

/** More than double her best on that exercise is more often a slip than a lift. */
export function isSurprisingLoad(bests: Bests | undefined, weightKg: number | null): boolean {
  const best = bests?.scores.load?.value ?? 0;
  return best > 0 && (weightKg ?? 0) > best * 2 + SMALLEST_GAIN_KG;
}
