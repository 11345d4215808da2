import { createSelector } from '@reduxjs/toolkit';
import { useSubjectState } from '@/context/subject';
import type { IsoDate } from '@/domain/calendar';
import { schedulePlans, type ScheduledPlan, type ScheduledWorkout } from '@/domain/training/schedule';
import { selectorOf } from '@/store/selectors';
import type { AccountState } from '@/store/state';
import { useToday } from './use-today';

// A selector, so that every screen shares one result.
const selectSchedule = createSelector(
  [
    selectorOf('plan'),
    selectorOf('planWorkout'),
    selectorOf('planPause'),
    selectorOf('workoutChange'),
    selectorOf('workoutLog'),
    (_state: AccountState, today: IsoDate) => today,
  ],
  (plan, planWorkout, planPause, workoutChange, workoutLog, today) =>
    schedulePlans({ plan, planWorkout, planPause, workoutChange, workoutLog }, today),
);

/** The plans of whoever is on show, laid on the calendar, newest first. */
export function useSchedule(): ScheduledPlan[] {
  const today = useToday();
  return useSubjectState((state) => selectSchedule(state, today));
}

export function useScheduledWorkout(
  workoutId: string,
): { scheduled: ScheduledWorkout; inPlan: ScheduledPlan } | undefined {
  for (const inPlan of useSchedule()) {
    const scheduled = inPlan.workouts.find(({ workout }) => workout.id === workoutId);
    if (scheduled) return { scheduled, inPlan };
  }
  return undefined;
}
