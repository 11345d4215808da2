import { weighInsOf } from '../body/measurement';
import { compareText, startOfWeek, type IsoDate } from '../calendar';
import { groupBy } from '../collections';
import { currentStreak, streakDays } from '../habits/streak';
import type { History } from '../records/history';
import { countsAsWorkout } from '../training/workout-log';
import { EPSILON } from '../units/convert';
import type { Goal } from './goal';

export const GOAL_EVIDENCE = ['profile', 'measurement', 'workoutLog', 'habitLog'] as const;
export type GoalEvidence = Pick<History, (typeof GOAL_EVIDENCE)[number]>;

interface Readings {
  start: number;
  current: number;
  /** Every value that the goal has had. Those since its start come oldest first. */
  past: { date: IsoDate; value: number }[];
}

function weightReadings(goal: Goal, measurements: History['measurement']): Readings {
  const weighIns = weighInsOf(measurements);
  const start = weighIns.find(({ id }) => id === goal.startMeasurementId)?.valueMetric ?? goal.startValue;
  return {
    start,
    current: weighIns.at(-1)?.valueMetric ?? start,
    past: weighIns.map(({ date, valueMetric }) => ({ date, value: valueMetric })),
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
  const logs = habitLog.filter(({ habitId }) => habitId === goal.habitId);
  const past = streakDays(logs).map(({ log, streak }) => ({ date: log.date, value: streak }));
  const streakOn = (day: IsoDate): number =>
    currentStreak(
      logs.filter(({ date }) => date <= day),
      day,
    );
  return {
    start: 0,
    current: currentStreak(logs, today),
    past: [...openingReading(goal, today, streakOn), ...past],
  };
}

function readingsFor(goal: Goal, evidence: GoalEvidence, today: IsoDate): Readings {
  switch (goal.type) {
    case 'weight':
      return weightReadings(goal, evidence.measurement);
    case 'workoutsPerWeek':
      return weeklyWorkoutReadings(goal, evidence, today);
    case 'habitStreak':
      return streakReadings(goal, evidence, today);
    // No record type feeds these two, so they stand at their start.
    case 'steps':
      return { start: 0, current: 0, past: [] };
    case 'custom':
      return { start: goal.startValue, current: goal.startValue, past: [] };
  }
}

export interface GoalProgress {
  start: number;
  current: number;
  /** 0 to 100, and 100 only when the goal is met. */
  progress: number;
  status: Goal['status'];
  achievedOn: IsoDate | null;
}

export function goalProgress(goal: Goal, evidence: GoalEvidence, today: IsoDate): GoalProgress {
  const { start, current, past } = readingsFor(goal, evidence, today);
  const span = goal.target - start;
  const share = (value: number): number => (Math.abs(span) < EPSILON ? 0 : (value - start) / span);
  const achievedOn = past.find(
    ({ date, value }) => date >= goal.startDate && share(value) >= 1 - EPSILON,
  )?.date;
  const reached = achievedOn ? 'achieved' : 'active';
  return {
    start,
    current,
    progress: achievedOn ? 100 : Math.min(99, Math.max(0, Math.round(share(current) * 100))),
    status: goal.status === 'archived' ? 'archived' : reached,
    achievedOn: achievedOn ?? null,
  };
}
