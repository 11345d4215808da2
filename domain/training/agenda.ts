import { addDays, compareText, daysBetween, type IsoDate } from '../calendar';
import { refuse } from '../problem';
import { MOVABLE_WEEKS_PAST_END, type WorkoutChange } from './adjustments';
import type { ExerciseLookup } from './exercise';
import type { PlanItem } from './plan';
import { isCurrent, type ScheduledPlan, type ScheduledWorkout } from './schedule';
import { retarget } from './suitability';

const CATCH_UP_DAYS = 3;

export interface Agenda {
  today: ScheduledWorkout[];
  /** The latest workout missed in the last few days, unless she has trained since. */
  catchUp: ScheduledWorkout | undefined;
  next: ScheduledWorkout | undefined;
}

const byDate = (a: ScheduledWorkout, b: ScheduledWorkout): number => compareText(a.date ?? '', b.date ?? '');

export function agendaFor(plans: readonly ScheduledPlan[], today: IsoDate): Agenda {
  const all = plans.flatMap(({ workouts }) => workouts).sort(byDate);
  const stillOpen = plans
    .filter(({ state }) => state !== 'archived' && state !== 'paused')
    .flatMap(({ workouts }) => workouts);
  const lastDone = all.findLast(({ status }) => status === 'done')?.date ?? '';
  const isRecentMiss = ({ status, date }: ScheduledWorkout): boolean =>
    status === 'missed' && date !== null && date >= lastDone && daysBetween(date, today) <= CATCH_UP_DAYS;
  return {
    today: all.filter(({ date }) => date === today),
    catchUp: stillOpen.filter(isRecentMiss).sort(byDate).at(-1),
    next: all.find(({ status }) => status === 'upcoming'),
  };
}

/** The plan that she has just finished, until another takes its place. */
export function justFinished(plans: readonly ScheduledPlan[]): ScheduledPlan | undefined {
  return !plans.some(isCurrent) && plans[0]?.state === 'finished' ? plans[0] : undefined;
}

/** Her changes to a workout so far, with more laid over them. */
export function changed({ workout, change }: ScheduledWorkout, more: Partial<WorkoutChange>): WorkoutChange {
  return { movedToDay: null, skipReason: null, swaps: [], ...change, ...more, planWorkoutId: workout.id };
}

/** The dates from today on that a workout can move to, up to `count` of them. */
export function datesToMoveTo({ plan, calendar }: ScheduledPlan, today: IsoDate, count: number): IsoDate[] {
  const from = addDays(plan.startDate, -7) > today ? addDays(plan.startDate, -7) : today;
  return Array.from({ length: count }, (_, index) => addDays(from, index)).filter((date) => {
    const dayIndex = calendar.dayIndexOn(date);
    const inTime = dayIndex !== null && dayIndex <= (plan.weeks + MOVABLE_WEEKS_PAST_END) * 7;
    return inTime && (!plan.archivedOn || date < plan.archivedOn);
  });
}

export function moved(
  scheduled: ScheduledWorkout,
  { calendar }: ScheduledPlan,
  date: IsoDate,
): WorkoutChange {
  const dayIndex = calendar.dayIndexOn(date) ?? refuse('invalid', 'date');
  return changed(scheduled, {
    movedToDay: dayIndex === scheduled.workout.dayIndex ? null : dayIndex,
    skipReason: null,
  });
}

/** Swapping back to the coach's own exercise removes the swap. */
export function swapped(scheduled: ScheduledWorkout, fromId: string, toId: string): WorkoutChange {
  const others = (scheduled.change?.swaps ?? []).filter((swap) => swap.fromId !== fromId);
  return changed(scheduled, { swaps: fromId === toId ? others : [...others, { fromId, toId }] });
}

/** The workout as she will do it, with her swaps made. */
export function itemsToDo({ workout, change }: ScheduledWorkout, exercises: ExerciseLookup): PlanItem[] {
  return workout.items.map((item) => {
    const from = exercises.get(item.exerciseId);
    const to = exercises.get(change?.swaps.find(({ fromId }) => fromId === item.exerciseId)?.toId ?? '');
    return from && to ? retarget(item, from, to) : item;
  });
}
