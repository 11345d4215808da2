import { sum } from '../collections';
import { topLoads, type ExerciseKinds } from './heaviest-load';
import type { ScheduledPlan } from './schedule';
import { oldestFirst, workoutMinutes } from './workout-log';

export interface PlanSummary {
  minutes: number;
  /** For each lift, her heaviest load the first and the last time. Her next plan starts from the last. */
  loads: { exerciseId: string; firstKg: number; lastKg: number }[];
}

export function summarisePlan({ workouts }: ScheduledPlan, exercises: ExerciseKinds): PlanSummary {
  const logs = oldestFirst(workouts.flatMap(({ log }) => log ?? []));
  const loads = new Map<string, PlanSummary['loads'][number]>();
  for (const [exerciseId, lastKg] of logs.flatMap((log) => [...topLoads(log)])) {
    if (exercises.get(exerciseId)?.kind !== 'load') continue;
    loads.set(exerciseId, { exerciseId, firstKg: loads.get(exerciseId)?.firstKg ?? lastKg, lastKg });
  }
  return { minutes: sum(logs.map(workoutMinutes)), loads: [...loads.values()] };
}
