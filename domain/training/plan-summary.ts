import { groupBy, sum } from '../collections';
import type { ExerciseKinds } from './personal-records';
import type { ScheduledPlan } from './schedule';
import { isWorkSet, oldestFirst, workoutMinutes } from './workout-log';

export interface PlanSummary {
  minutes: number;
  /** For each lift, her heaviest load the first and the last time. Her next plan starts from the last. */
  loads: { exerciseId: string; firstKg: number; lastKg: number }[];
}

export function summarisePlan({ workouts }: ScheduledPlan, exercises: ExerciseKinds): PlanSummary {
  const logs = oldestFirst(workouts.flatMap(({ log }) => log ?? []));
  const loads = new Map<string, PlanSummary['loads'][number]>();
  for (const log of logs.filter(({ easier }) => !easier)) {
    const lifted = log.sets.filter(
      (set) => isWorkSet(set) && set.weightKg && exercises.get(set.exerciseId)?.kind === 'load',
    );
    for (const [exerciseId, sets] of groupBy(lifted, (set) => set.exerciseId)) {
      const lastKg = Math.max(...sets.map(({ weightKg }) => weightKg ?? 0));
      loads.set(exerciseId, { exerciseId, firstKg: loads.get(exerciseId)?.firstKg ?? lastKg, lastKg });
    }
  }
  return { minutes: sum(logs.map(workoutMinutes)), loads: [...loads.values()] };
}
