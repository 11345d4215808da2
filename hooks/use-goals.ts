import { createSelector } from '@reduxjs/toolkit';
import { useSubjectState } from '@/context/subject';
import { dailyWeights, type DayWeight } from '@/domain/body/trend';
import { compareText, type IsoDate } from '@/domain/calendar';
import { goalProgress, type GoalProgress } from '@/domain/goals/progress';
import type { Stored } from '@/domain/records/history';
import { selectorOf } from '@/store/selectors';
import type { AccountState } from '@/store/state';
import { useToday } from './use-today';

export type TrackedGoal = Stored<'goal'> & GoalProgress;

// Selectors, so that every screen shares one result.
const selectGoals = createSelector(
  [
    selectorOf('goal'),
    selectorOf('profile'),
    selectorOf('measurement'),
    selectorOf('workoutLog'),
    selectorOf('habitLog'),
    selectorOf('stepCount'),
    selectorOf('goalEntry'),
    (_state: AccountState, today: IsoDate) => today,
  ],
  (goals, profile, measurement, workoutLog, habitLog, stepCount, goalEntry, today): TrackedGoal[] =>
    goals
      .map((goal) => ({
        ...goal,
        ...goalProgress(
          goal,
          { goal: goals, profile, measurement, workoutLog, habitLog, stepCount, goalEntry },
          today,
        ),
      }))
      .sort(
        (a, b) =>
          Number(b.type === 'weight') - Number(a.type === 'weight') ||
          compareText(b.startDate, a.startDate) ||
          compareText(a.type, b.type),
      ),
);
const selectDailyWeights = createSelector([selectorOf('measurement')], dailyWeights);

/** Every goal with its progress: weight goals first, and then the newest. */
export function useGoals(): TrackedGoal[] {
  const today = useToday();
  return useSubjectState((state) => selectGoals(state, today));
}

export const useDailyWeights = (): DayWeight[] => useSubjectState(selectDailyWeights);
