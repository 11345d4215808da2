import { measurementsOf, type MeasurementKind } from '../body/measurement';
import { dailySteps } from '../body/steps';
import { addDays, compareText, startOfWeek, type IsoDate } from '../calendar';
import { groupBy } from '../collections';
import { standingStreak, streaksByHabit } from '../habits/streak';
import type { History } from '../records/history';
import { countsAsWorkout } from '../training/workout-log';
import type { Goal } from './goal';

export const GOAL_EVIDENCE = [
  'profile',
  'measurement',
  'workoutLog',
  'habitLog',
  'stepCount',
  'goalEntry',
] as const;
export type GoalEvidence = Pick<History, (typeof GOAL_EVIDENCE)[number]>;

/** The part of that evidence from which each type of goal is read. */
export const EVIDENCE_FOR: Record<Goal['type'], readonly (keyof GoalEvidence)[]> = {
  weight: ['measurement'],
  workoutsPerWeek: ['workoutLog', 'profile'],
  habitStreak: ['habitLog'],
  steps: ['stepCount'],
  custom: ['measurement', 'goalEntry'],
};

/** A goal that is not yet saved has no id, and so no entries. */
export type AnyGoal = Goal & { id?: string };

interface Reading {
  date: IsoDate;
  value: number;
}

export interface Readings {
  start: number;
  current: number;
  /** Every value that the goal has had. Those since its start come oldest first. */
  past: readonly Reading[];
}

/** The kind of measurement that feeds a goal, if one does. */
export const measuredKind = ({ type, girth }: Goal): MeasurementKind | null =>
  type === 'weight' ? 'weight' : type === 'custom' ? girth : null;

export const measuredStart = (goal: Goal, ofItsKind: History['measurement']): number =>
  ofItsKind.find(({ id }) => id === goal.startMeasurementId)?.valueMetric ?? goal.startValue;

function measuredReadings(goal: Goal, oldestFirst: History['measurement']): Readings {
  const start = measuredStart(goal, oldestFirst);
  return {
    start,
    current: oldestFirst.at(-1)?.valueMetric ?? start,
    past: oldestFirst.map(({ date, valueMetric }) => ({ date, value: valueMetric })),
  };
}

/** A count can already stand at its target on the goal's first day, with nothing logged that day. */
function openingReading(
  { startDate }: Goal,
  today: IsoDate,
  valueOn: (day: IsoDate) => number,
): Readings['past'] {
  return startDate <= today ? [{ date: startDate, value: valueOn(startDate) }] : [];
}

function weeklyWorkoutReadings(goal: Goal, { workoutLog, profile }: GoalEvidence, today: IsoDate): Readings {
  const weekStart = profile[0]?.weekStart ?? 1;
  const dates = workoutLog.filter(countsAsWorkout).map(({ date }) => date);
  const weeks = groupBy(dates.sort(compareText), (date) => startOfWeek(date, weekStart));
  const past = [...weeks.values()].flatMap((week) => week.map((date, index) => ({ date, value: index + 1 })));
  const countOn = (day: IsoDate): number =>
    weeks.get(startOfWeek(day, weekStart))?.filter((date) => date <= day).length ?? 0;
  return {
    start: 0,
    current: weeks.get(startOfWeek(today, weekStart))?.length ?? 0,
    past: [...openingReading(goal, today, countOn), ...past],
  };
}

function streakReadings(goal: Goal, { habitLog }: GoalEvidence, today: IsoDate): Readings {
  const days = streaksByHabit(habitLog).get(goal.habitId) ?? [];
  const streakOn = (day: IsoDate): number =>
    standingStreak(
      days.findLast(({ log }) => log.date <= day),
      day,
    );
  const past = [...openingReading(goal, today, streakOn)];
  days.forEach(({ log, streak }, index) => {
    past.push({ date: log.date, value: streak });
    const next = days[index + 1];
    if (next?.streak === streak + 1) return;
    // Both ends of a lapse are marked, so that a chart stays at 0 throughout. Today is still open.
    const missed = addDays(log.date, 1);
    if (missed >= (next?.log.date ?? today)) return;
    const lastMissed = next ? addDays(next.log.date, -1) : today;
    past.push({ date: missed, value: 0 });
    if (lastMissed !== missed) past.push({ date: lastMissed, value: 0 });
  });
  return { start: 0, current: standingStreak(days.at(-1), today), past };
}

export function readingsFor(goal: AnyGoal, evidence: GoalEvidence, today: IsoDate): Readings {
  const kind = measuredKind(goal);
  if (kind) return measuredReadings(goal, measurementsOf(evidence.measurement, kind));
  switch (goal.type) {
    case 'workoutsPerWeek':
      return weeklyWorkoutReadings(goal, evidence, today);
    case 'habitStreak':
      return streakReadings(goal, evidence, today);
    case 'steps': {
      const past = dailySteps(evidence.stepCount);
      return { start: 0, current: past.findLast(({ date }) => date === today)?.value ?? 0, past };
    }
    default: {
      const past = evidence.goalEntry
        .filter(({ goalId, date }) => goalId === goal.id && date >= goal.startDate)
        .sort((a, b) => compareText(a.date, b.date));
      return { start: goal.startValue, current: past.at(-1)?.value ?? goal.startValue, past };
    }
  }
}
