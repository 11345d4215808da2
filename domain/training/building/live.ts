import { z } from 'zod';
import type { IsoDate } from '../../calendar';
import { id } from '../../fields';
import { MAX_WEEKS, workoutOutlineSchema } from '../plan';
import type { ScheduledPlan } from '../schedule';
import { planOutlineSchema } from '../template';

export const planEditSchema = planOutlineSchema.extend({
  workouts: z
    .array(
      workoutOutlineSchema.extend({ id: id.optional().describe('Needed only to move it to another day.') }),
    )
    .max(MAX_WEEKS * 7)
    .describe('Every workout that the plan should have. Those on past or done days are ignored.'),
});
export type PlanEdit = z.output<typeof planEditSchema>;

export type Lock = 'done' | 'past' | 'ended';

/** The days of a member's plan that an edit cannot reach, and why. A workout is judged by where she has moved it. */
export function lockedDays({ plan, calendar, workouts }: ScheduledPlan, today: IsoDate): Map<number, Lock> {
  const onDay = new Map(workouts.map((scheduled) => [scheduled.workout.dayIndex, scheduled]));
  const locks = new Map<number, Lock>();
  for (let day = 0; day < MAX_WEEKS * 7; day++) {
    const { log, date } = onDay.get(day) ?? { date: calendar.dateOf(day) };
    if (log) locks.set(day, 'done');
    else if (date !== null && date < today) locks.set(day, 'past');
    else if (plan.archivedOn && (date === null || date >= plan.archivedOn)) locks.set(day, 'ended');
  }
  return locks;
}

interface Placed {
  id?: string;
  dayIndex: number;
}

/** The edited workouts, with every locked day put back as it is saved. */
export function keepLocked<T extends Placed>(
  saved: readonly T[],
  edited: readonly T[],
  locks: ReadonlyMap<number, Lock>,
): T[] {
  const kept = saved.filter(({ dayIndex }) => locks.has(dayIndex));
  // She may have done a workout while her coach was moving it to another day.
  const keptIds = new Set(kept.map((workout) => workout.id));
  const open = edited.filter((workout) => !locks.has(workout.dayIndex) && !keptIds.has(workout.id));
  return [...kept, ...open].sort((a, b) => a.dayIndex - b.dayIndex);
}
