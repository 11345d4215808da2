import { byId } from '@/domain/collections';
import type { Exercise } from '@/domain/training/exercise';
import { intakeSchema, type Intake } from '@/domain/training/intake';
import { planItemSchema, type PlanItem, type WorkoutOutline } from '@/domain/training/plan';
import { builtInExercises, exerciseId } from '../exercises';

// Builders for the tests of plan logic, which run against the real library.

export const library = byId(builtInExercises);

export function exercise(slug: string): Exercise {
  const found = library.get(exerciseId(slug));
  if (!found) throw new Error(`"${slug}" is missing from the library.`);
  return found;
}

export const slugOf = (id: string) => library.get(id)?.slug;

export const intakeOf = (answers: Partial<Intake> = {}): Intake =>
  intakeSchema.parse({ experience: 'beginner', weekdays: [1, 3, 5], minutes: 60, ...answers });

export const itemOf = (slug: string, details: Partial<PlanItem>): PlanItem =>
  planItemSchema.parse({ exerciseId: exerciseId(slug), sets: 3, ...details });

export const workoutOf = (items: PlanItem[], dayIndex = 0, title = 'Workout'): WorkoutOutline => ({
  dayIndex,
  title,
  items,
  easier: false,
});
