import { lowestHealthyWeightKg } from '../body/bmi';
import { measurementsOf, weighInsOf } from '../body/measurement';
import { dailySteps } from '../body/steps';
import { addDays, type IsoDate } from '../calendar';
import { sum } from '../collections';
import { bestStreak } from '../habits/streak';
import type { History } from '../records/history';
import { clamp } from '../training/prescription';
import { countsAsWorkout } from '../training/workout-log';
import { fromMetric, toMetric, type Units } from '../units/convert';
import type { GoalInput } from './goal';
import type { GoalEvidence } from './readings';

export const GOAL_KINDS = ['weight', 'maintain', 'workouts', 'habit', 'steps', 'waist', 'custom'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

/** A goal to start from. What is left out is for her to fill in. */
export type GoalDraft = Pick<GoalInput, 'type' | 'unit'> & Partial<GoalInput>;

const NEXT_LOSS = 0.05;
const STREAKS = [7, 14, 30, 60, 100, 365];

/** A first target for each kind of goal: a small step on from where her logs say she is. */
export function suggestGoal(
  kind: GoalKind,
  history: GoalEvidence & Pick<History, 'habit'>,
  units: Units,
  today: IsoDate,
): GoalDraft {
  const isRecent = ({ date }: { date: IsoDate }): boolean => date > addDays(today, -28);
  const weighIn = weighInsOf(history.measurement).at(-1);
  const fromWeighIn = { type: 'weight', unit: 'kg', startValue: weighIn?.valueMetric } as const;

  switch (kind) {
    case 'weight': {
      if (!weighIn) return fromWeighIn;
      const wanted = Math.max(
        weighIn.valueMetric * (1 - NEXT_LOSS),
        lowestHealthyWeightKg(history.profile[0]?.heightCm ?? null),
      );
      const target = toMetric(Math.ceil(fromMetric(wanted, units.body)), units.body);
      return { ...fromWeighIn, target: target < weighIn.valueMetric ? target : undefined };
    }
    case 'maintain':
      return { ...fromWeighIn, target: weighIn?.valueMetric, maintains: true };
    case 'workouts': {
      const weekly = history.workoutLog.filter((log) => isRecent(log) && countsAsWorkout(log)).length / 4;
      return {
        type: 'workoutsPerWeek',
        unit: 'workouts',
        startValue: 0,
        repeats: true,
        target: clamp(Math.ceil(weekly), { min: 2, max: 5 }),
      };
    }
    case 'habit': {
      const habitId = history.habit.find(({ active }) => active)?.id;
      const best = bestStreak(history.habitLog.filter((log) => log.habitId === habitId));
      return {
        type: 'habitStreak',
        unit: 'days',
        startValue: 0,
        habitId,
        target: STREAKS.find((days) => days > best),
      };
    }
    case 'steps': {
      const days = dailySteps(history.stepCount).filter(isRecent);
      const target =
        days.length > 0
          ? Math.round(sum(days.map(({ value }) => value)) / days.length / 500) * 500 + 1000
          : 6000;
      return { type: 'steps', unit: 'steps', startValue: 0, repeats: true, target };
    }
    case 'waist': {
      const startValue = measurementsOf(history.measurement, 'waist').at(-1)?.valueMetric;
      const target =
        startValue &&
        toMetric(Math.round(fromMetric(startValue * (1 - NEXT_LOSS), units.length)), units.length);
      return { type: 'custom', unit: 'cm', girth: 'waist', startValue, target };
    }
    case 'custom':
      return { type: 'custom', unit: '' };
  }
}
