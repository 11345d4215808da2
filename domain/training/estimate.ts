import { fromKeys } from '../collections';
import { MUSCLES, type Exercise, type ExerciseLookup, type Muscle, type Pattern } from './exercise';
import type { PlanItem, WorkoutOutline } from './plan';

export const SECONDS_PER_REP = 3;
const CHANGEOVER_SEC = 15;
const METRES_PER_SEC = { walking: 1.35, running: 2.3, machine: 2.8 };
const NOT_STRENGTH: readonly Pattern[] = ['cardio', 'mobility', 'balance'];

export const isStrength = ({ pattern }: Exercise): boolean => !NOT_STRENGTH.includes(pattern);

/** An unhurried pace. No field holds one, so it is judged from the equipment and level. */
export function metresPerSecond(exercise: Exercise | undefined): number {
  if (exercise?.pattern !== 'cardio' || exercise.level === 'beginner') return METRES_PER_SEC.walking;
  return exercise.equipment.includes('cardioMachine') ? METRES_PER_SEC.machine : METRES_PER_SEC.running;
}

/** One set on one side, at the top of any rep range. */
export function setSeconds(item: PlanItem, exercise: Exercise | undefined): number {
  if (item.durationSec !== null) return item.durationSec;
  if (item.distanceM !== null) return item.distanceM / metresPerSecond(exercise);
  return Math.max(item.reps ?? 0, item.repsMax ?? 0) * SECONDS_PER_REP;
}

export function alternatesWith(item: PlanItem, neighbour: PlanItem | undefined): boolean {
  return item.supersetGroup !== null && item.supersetGroup === neighbour?.supersetGroup;
}

export interface ItemWithExercise {
  item: PlanItem;
  exercise: Exercise | undefined;
}

/** A superset rests once a round, for the longest of its rests. Nothing follows the last set. */
export function estimateSeconds(workout: readonly ItemWithExercise[]): number {
  let total = 0;
  let rounds = 0;
  let restSec = 0;
  let previous: PlanItem | undefined;
  for (const { item, exercise } of workout) {
    if (alternatesWith(item, previous)) {
      total += CHANGEOVER_SEC * item.sets;
      rounds = Math.max(rounds, item.sets);
      restSec = Math.max(restSec, item.restSec);
    } else {
      if (previous) total += rounds * restSec + CHANGEOVER_SEC;
      rounds = item.sets;
      restSec = item.restSec;
    }
    total += item.sets * setSeconds(item, exercise) * (exercise?.perSide ? 2 : 1);
    previous = item;
  }
  return total + (rounds - 1) * restSec;
}

/** Whole minutes, rounded up. */
export function estimateMinutes(items: readonly PlanItem[], exercises: ExerciseLookup): number {
  return Math.ceil(
    estimateSeconds(items.map((item) => ({ item, exercise: exercises.get(item.exerciseId) }))) / 60,
  );
}

/** Strength sets only. A set counts 1 for its main muscle, and a half for each other muscle. */
export function setsPerMuscle(
  work: readonly Pick<PlanItem, 'exerciseId' | 'sets'>[],
  exercises: ExerciseLookup,
): Record<Muscle, number> {
  const totals = fromKeys(MUSCLES, () => 0);
  for (const { exerciseId, sets } of work) {
    const exercise = exercises.get(exerciseId);
    if (!exercise || !isStrength(exercise)) continue;
    for (const muscle of new Set([exercise.muscleGroup, ...exercise.otherMuscles]))
      totals[muscle] += muscle === exercise.muscleGroup ? sets : sets / 2;
  }
  return totals;
}

export function weeklySetsPerMuscle(
  week: readonly Pick<WorkoutOutline, 'items'>[],
  exercises: ExerciseLookup,
): Record<Muscle, number> {
  return setsPerMuscle(
    week.flatMap(({ items }) => items.filter(({ section }) => section === 'main')),
    exercises,
  );
}
