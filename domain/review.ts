import { between, dailyWeights, trendOf } from './body/trend';
import { addDays, dayNumber, daysBetween, type IsoDate } from './calendar';
import { isPlateau, rapidLoss } from './goals/outlook';
import type { Goal } from './goals/goal';
import type { History, Stored } from './records/history';
import type { PersonalRecord } from './training/personal-records';
import type { ScheduledPlan } from './training/schedule';
import { countsAsWorkout } from './training/workout-log';

export const REVIEW_EVIDENCE = ['profile', 'measurement', 'workoutLog', 'habit', 'habitLog'] as const;

export interface ReviewInput {
  history: Pick<History, (typeof REVIEW_EVIDENCE)[number]>;
  plans: readonly ScheduledPlan[];
  records: readonly PersonalRecord[];
  /** The loss goal that she was following that week, if any. */
  lossGoal: Pick<Goal, 'startDate'> | undefined;
  weekStart: IsoDate;
  today: IsoDate;
}

export interface HabitWeek {
  habit: Stored<'habit'>;
  daysMet: number;
  /** The days of the week that count: from its first log on, and today only once it is met. */
  days: number;
}

export type Focus =
  | { type: 'pain'; exerciseId: string }
  | { type: 'rapidLoss'; kgAWeek: number }
  | { type: 'missedWorkouts'; done: number; due: number }
  | { type: 'weighIn' }
  | { type: 'habit'; name: string; daysMet: number; days: number }
  | { type: 'move' }
  | { type: 'plateau'; workouts: number }
  | { type: 'justBegun' }
  | { type: 'keepGoing'; workouts: number; weighIns: number };

export interface WeeklyReview {
  weighIns: number;
  /** Undefined without a weigh-in that week and an earlier one to compare it with. */
  trend: { kg: number; changeKg: number } | undefined;
  workouts: { all: number; done: number; due: number; planned: number };
  habits: HabitWeek[];
  records: PersonalRecord[];
  focus: Focus;
}

function habitWeeks(
  { history: { habit: habits, habitLog }, weekStart, today }: ReviewInput,
  last: IsoDate,
): HabitWeek[] {
  return habits.flatMap((habit) => {
    const logs = habitLog.filter(({ habitId }) => habitId === habit.id);
    const met = logs.filter(
      ({ date, count, target }) => date >= weekStart && date <= last && count >= target,
    );
    const began = logs.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
    const isOpen = last === today && !met.some(({ date }) => date === today);
    const days = daysBetween(began > weekStart ? began : weekStart, last) + 1 - Number(isOpen);
    return days > 0 && (habit.active || met.length > 0) ? { habit, daysMet: met.length, days } : [];
  });
}

// A week has to be this far along before something missing from it is worth a mention.
const DAYS_BEFORE_NUDGING = 4;

/** One week in figures, and the one thing most worth her attention: safety first, then the basics, then encouragement. */
export function reviewWeek(input: ReviewInput): WeeklyReview {
  const { history, plans, lossGoal, weekStart, today } = input;
  const weekEnd = addDays(weekStart, 6);
  const last = weekEnd < today ? weekEnd : today;
  const inWeek = ({ date }: { date: IsoDate | null }): boolean =>
    date !== null && date >= weekStart && date <= weekEnd;

  const weights = between(dailyWeights(history.measurement), -Infinity, dayNumber(last));
  const trend = trendOf(weights);
  const thisWeek = between(trend, dayNumber(weekStart), Infinity);
  const [before, latest] = [trend[Math.max(0, trend.length - thisWeek.length - 1)], thisWeek.at(-1)];

  const logs = history.workoutLog.filter((log) => inWeek(log) && countsAsWorkout(log));
  const planned = plans.flatMap(({ workouts }) => workouts.filter(inWeek));
  const done = planned.filter(({ status }) => status === 'done').length;
  const due = planned.filter(
    ({ status, date }) => status === 'done' || (date !== null && date < today),
  ).length;
  const habits = habitWeeks(input, last);

  const [exerciseId] = logs.flatMap(({ painIn }) => painIn);
  const kgAWeek = rapidLoss(weights, history.profile[0]?.baseline?.date ?? weekStart, last);
  const [weakest] = habits
    .filter(({ habit, days }) => habit.active && days >= DAYS_BEFORE_NUDGING)
    .sort((a, b) => a.daysMet / a.days - b.daysMet / b.days);
  const isWellAlong = daysBetween(weekStart, today) >= DAYS_BEFORE_NUDGING;
  const candidates: (Focus | false)[] = [
    exerciseId !== undefined && { type: 'pain', exerciseId },
    kgAWeek !== undefined && { type: 'rapidLoss', kgAWeek },
    logs.length < due && { type: 'missedWorkouts', done, due },
    isWellAlong && thisWeek.length === 0 && { type: 'weighIn' },
    weakest !== undefined &&
      weakest.daysMet * 2 < weakest.days && {
        type: 'habit',
        name: weakest.habit.name,
        daysMet: weakest.daysMet,
        days: weakest.days,
      },
    isWellAlong && logs.length + planned.length === 0 && { type: 'move' },
    lossGoal !== undefined &&
      isPlateau(weights, lossGoal, last) && { type: 'plateau', workouts: logs.length },
    !isWellAlong && (logs.length === 0 || thisWeek.length === 0) && { type: 'justBegun' },
  ];

  return {
    weighIns: thisWeek.length,
    trend:
      before && latest && before !== latest ? { kg: latest.kg, changeKg: latest.kg - before.kg } : undefined,
    workouts: { all: logs.length, done, due, planned: planned.length },
    habits,
    records: input.records.filter(({ log }) => inWeek(log)),
    focus: candidates.find((focus) => focus !== false) ?? {
      type: 'keepGoing',
      workouts: logs.length,
      weighIns: thisWeek.length,
    },
  };
}
