import type { Equipment, Exercise, ExerciseLookup, Joint } from '../exercise';
import type { Intake } from '../intake';
import type { WorkoutOutline } from '../plan';

export type Clash = { type: 'equipment'; equipment: Equipment } | { type: 'joint'; joint: Joint };

export function clashesOf({ equipment, joints }: Exercise, intake: Intake): Clash[] {
  const clashes: Clash[] = [];
  for (const piece of equipment)
    if (!intake.equipment.includes(piece)) clashes.push({ type: 'equipment', equipment: piece });
  for (const joint of joints) if (intake.soreJoints.includes(joint)) clashes.push({ type: 'joint', joint });
  return clashes;
}

export interface PlanClash {
  exerciseId: string;
  clashes: Clash[];
  /** The workouts that hold it. */
  dayIndexes: number[];
}

/** Each exercise that does not suit her, once. */
export function planClashes(
  outline: { workouts: readonly WorkoutOutline[] },
  intake: Intake,
  exercises: ExerciseLookup,
): PlanClash[] {
  const found = new Map<string, PlanClash>();
  for (const { dayIndex, items } of outline.workouts) {
    for (const exerciseId of new Set(items.map((item) => item.exerciseId))) {
      const exercise = exercises.get(exerciseId);
      if (!exercise) continue;
      const entry = found.get(exerciseId) ?? {
        exerciseId,
        clashes: clashesOf(exercise, intake),
        dayIndexes: [],
      };
      entry.dayIndexes.push(dayIndex);
      found.set(exerciseId, entry);
    }
  }
  return [...found.values()].filter(({ clashes }) => clashes.length > 0);
}
