import type { WithId } from '../records/definition';
import type { ExerciseKind } from './exercise';
import { oldestFirst, type WorkoutLog } from './workout-log';

export type ExerciseKinds = ReadonlyMap<string, { kind: ExerciseKind }>;

// Below this, a gain is only the rounding between kilograms and pounds.
const SMALLEST_GAIN_KG = 0.05;

/** The heaviest load really lifted on each exercise in one workout. */
export function topLoads({ sets }: WorkoutLog): Map<string, number> {
  const top = new Map<string, number>();
  for (const { exerciseId, weightKg, reps, type } of sets) {
    if (weightKg === null || !reps || type === 'warmup') continue;
    top.set(exerciseId, Math.max(weightKg, top.get(exerciseId) ?? 0));
  }
  return top;
}

export interface LoadRecord {
  log: WithId<WorkoutLog>;
  exerciseId: string;
  weightKg: number;
}

/** Every time that a load beat all earlier workouts with that exercise, oldest first. */
export function loadRecords(logs: readonly WithId<WorkoutLog>[], exercises: ExerciseKinds): LoadRecord[] {
  const best = new Map<string, number>();
  const records: LoadRecord[] = [];
  for (const log of oldestFirst(logs)) {
    for (const [exerciseId, weightKg] of topLoads(log)) {
      // On an assisted exercise, more weight is more help.
      if (exercises.get(exerciseId)?.kind === 'assisted') continue;
      const earlier = best.get(exerciseId);
      if (earlier !== undefined && weightKg > earlier + SMALLEST_GAIN_KG)
        records.push({ log, exerciseId, weightKg });
      best.set(exerciseId, Math.max(weightKg, earlier ?? 0));
    }
  }
  return records;
}

/** More than double her best on that exercise is more often a slip than a lift. */
export function isSurprisingLoad(logs: readonly WorkoutLog[], exerciseId: string, weightKg: number): boolean {
  const best = logs.reduce((most, log) => Math.max(most, topLoads(log).get(exerciseId) ?? 0), 0);
  return best > 0 && weightKg > best * 2 + SMALLEST_GAIN_KG;
}
