import { refuse, type Problem } from '../../problem';
import { usesReps, type Exercise, type ExerciseKind } from '../exercise';
import type { PlanItem, WorkoutOutline } from '../plan';

type Kinds = ReadonlyMap<string, Pick<Exercise, 'kind'>>;

/** The field that says how long one set lasts. */
export function effortField(kind: ExerciseKind): 'reps' | 'durationSec' | 'distanceM' {
  if (usesReps(kind)) return 'reps';
  return kind === 'timed' ? 'durationSec' : 'distanceM';
}

/** What the schema cannot see in one item. */
export function itemProblem(item: PlanItem, exercises: Kinds): Problem | undefined {
  const exercise = exercises.get(item.exerciseId);
  if (!exercise) return { code: 'unknownExercise', field: 'exerciseId' };
  const field = effortField(exercise.kind);
  if (item[field] === null) return { code: 'required', field };
  if (item.reps !== null && item.repsMax !== null && item.repsMax < item.reps)
    return { code: 'rangeOutOfOrder', field: 'repsMax', params: { min: item.reps } };
  return undefined;
}

/** The rules for a plan beyond its schema. It throws the first problem. */
export function checkOutline(
  { weeks, workouts }: { weeks: number; workouts: readonly WorkoutOutline[] },
  exercises: Kinds,
): void {
  const taken = new Set<number>();
  workouts.forEach(({ dayIndex, items }, at) => {
    const path = `workouts.${at}`;
    if (dayIndex >= weeks * 7) refuse('afterLastWeek', `${path}.dayIndex`, { max: weeks });
    if (taken.has(dayIndex)) refuse('oneWorkoutADay', `${path}.dayIndex`);
    taken.add(dayIndex);
    items.forEach((item, index) => {
      const problem = itemProblem(item, exercises);
      if (problem) refuse(problem.code, `${path}.items.${index}.${problem.field}`, problem.params);
    });
  });
}
