import type { ExerciseLookup } from '../exercise';
import type { Intake } from '../intake';
import type { PlanItem, WorkoutOutline } from '../plan';
import type { Booking } from './days';
import { retarget } from './retarget';
import { strengthToKeep, type Slot } from './slot';
import { createSwapper, type Swap } from './swaps';
import type { Version } from './trim';

/** What every week's version of a workout shares: the same exercises, and so the same swaps. */
export interface Shape {
  slots: readonly Slot[];
  swaps: ReadonlyMap<string, Swap>;
  strengthWanted: number;
}

/** A workout with its swaps made, before it is placed and trimmed. */
export interface Draft extends Booking, Version {
  shape: Shape;
}

function hasShape(items: readonly PlanItem[], { slots }: Shape): boolean {
  return (
    items.length === slots.length &&
    slots.every(
      ({ item }, index) =>
        item.exerciseId === items[index]?.exerciseId && item.section === items[index].section,
    )
  );
}

export function draftWorkouts(
  workouts: readonly WorkoutOutline[],
  intake: Intake,
  exercises: ExerciseLookup,
): Draft[] {
  const swapsFor = createSwapper(intake, exercises);
  const shapes: Shape[] = [];

  function addShape(items: readonly PlanItem[]): Shape {
    const slots = items.map((item, position) => ({
      position,
      originalId: item.exerciseId,
      restCut: false,
      item,
      exercise: exercises.get(item.exerciseId),
    }));
    const shape = { slots, swaps: swapsFor(slots), strengthWanted: strengthToKeep(slots) };
    // Newest first, since a workout is most likely to repeat a recent one.
    shapes.unshift(shape);
    return shape;
  }

  return workouts.map(({ dayIndex, title, easier, items }) => {
    const shape = shapes.find((known) => hasShape(items, known)) ?? addShape(items);
    const slots: Slot[] = [];
    items.forEach((item, position) => {
      const originalId = item.exerciseId;
      const swap = shape.swaps.get(originalId);
      if (!swap)
        slots.push({ position, originalId, restCut: false, item, exercise: shape.slots[position]?.exercise });
      else if (swap.to)
        slots.push({
          position,
          originalId,
          restCut: false,
          item: retarget(item, swap.from, swap.to),
          exercise: swap.to,
        });
    });
    return { dayIndex, title, easier, isStrength: shape.strengthWanted > 0, shape, slots };
  });
}
