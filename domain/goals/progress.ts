import { addDays, daysBetween, startOfWeek, type IsoDate } from '../calendar';
import { groupBy, sum } from '../collections';
import { streaksByHabit } from '../habits/streak';
import { EPSILON } from '../units/convert';
import type { Goal } from './goal';
import { readingsFor, type AnyGoal, type GoalEvidence } from './readings';

export const MAINTENANCE_BAND_KG = 2;

export interface GoalProgress {
  start: number;
  current: number;
  /** 0 to 100, and 100 only when the goal is met. For an ongoing goal, that is in the present period. */
  progress: number;
  status: Goal['status'];
  achievedOn: IsoDate | null;
}

/** Such a goal is met or not in each period, and is never achieved for good. */
export const isOngoing = ({ repeats, maintains }: Goal): boolean => repeats || maintains;

export const isDaily = ({ type }: Pick<Goal, 'type'>): boolean => type === 'steps' || type === 'habitStreak';

export const isInBand = ({ target }: Pick<Goal, 'target'>, kg: number): boolean =>
  Math.abs(kg - target) <= MAINTENANCE_BAND_KG + EPSILON;

/** A value meets the goal at or beyond `line`: above it if `direction` is 1, below it if -1, and never if 0. */
export function finishLine({ target }: Goal, start: number): { direction: number; line: number } {
  const span = target - start;
  return { direction: Math.abs(span) < EPSILON ? 0 : Math.sign(span), line: target - span * EPSILON };
}

/** The goal judged alone, whatever other goals she has. */
export function ownProgress(goal: AnyGoal, evidence: GoalEvidence, today: IsoDate): GoalProgress {
  const { start, current, past } = readingsFor(goal, evidence, today);
  const span = goal.target - start;
  const share = (value: number): number => {
    if (goal.maintains) return Number(isInBand(goal, value));
    return Math.abs(span) < EPSILON ? 0 : (value - start) / span;
  };
  const { direction, line } = finishLine(goal, start);
  const isMet = (value: number): boolean =>
    goal.maintains ? isInBand(goal, value) : direction !== 0 && (value - line) * direction >= 0;
  const achievedOn = isOngoing(goal)
    ? undefined
    : past.find(({ date, value }) => date >= goal.startDate && isMet(value))?.date;
  const reached = achievedOn ? 'achieved' : 'active';
  return {
    start,
    current,
    progress:
      achievedOn || (isOngoing(goal) && isMet(current))
        ? 100
        : Math.min(99, Math.max(0, Math.round(share(current) * 100))),
    status: goal.status === 'archived' ? 'archived' : reached,
    achievedOn: achievedOn ?? null,
  };
}

/** Of two begun on one day, the one that was reached made way for the other. */
const follows = (later: Goal, earlier: Goal): boolean =>
  later.startDate === earlier.startDate
    ? earlier.status === 'achieved' && later.status === 'active'
    : later.startDate > earlier.startDate;

type Evidence = GoalEvidence & { goal?: readonly AnyGoal[] };

export const otherActiveWeightGoals = ({ id }: AnyGoal, evidence: Evidence, today: IsoDate): AnyGoal[] =>
  (evidence.goal ?? []).filter(
    (other) =>
      other.id !== id && other.type === 'weight' && ownProgress(other, evidence, today).status === 'active',
  );

/** Given her other goals, a weight goal that reopens while a later one is active counts as archived. */
export function goalProgress(goal: AnyGoal, evidence: Evidence, today: IsoDate): GoalProgress {
  const own = ownProgress(goal, evidence, today);
  const isReplaced =
    goal.type === 'weight' &&
    own.status === 'active' &&
    otherActiveWeightGoals(goal, evidence, today).some((other) => follows(other, goal));
  return isReplaced ? { ...own, status: 'archived' } : own;
}

export interface Period {
  date: IsoDate;
  value: number;
  met: boolean;
}

/**
 * Each day of a steps or streak goal, or each week of a workout or maintenance goal, from its start to today. A week of
 * maintenance is judged on its mean weight, and is left out if she did not weigh in.
 */
export function periodsOf(goal: AnyGoal, evidence: GoalEvidence, today: IsoDate): Period[] {
  const weekStart = evidence.profile[0]?.weekStart ?? 1;
  const days = isDaily(goal) ? 1 : 7;
  const periodOf = (date: IsoDate): IsoDate => (days === 1 ? date : startOfWeek(date, weekStart));
  const first = periodOf(goal.startDate);
  const readings = readingsFor(goal, evidence, today).past.filter(
    ({ date }) => date >= (goal.maintains ? goal.startDate : first),
  );
  const inPeriod = groupBy(readings, ({ date }) => periodOf(date));
  const count = Math.max(0, Math.floor(daysBetween(first, today) / days) + 1);
  const dates = Array.from({ length: count }, (_, index) => addDays(first, index * days));

  if (goal.type === 'habitStreak') {
    const streaks = new Map(
      streaksByHabit(evidence.habitLog)
        .get(goal.habitId)
        ?.map(({ log, streak }) => [log.date, streak]),
    );
    return dates.map((date) => ({ date, value: streaks.get(date) ?? 0, met: streaks.has(date) }));
  }
  return dates.flatMap((date) => {
    const values = inPeriod.get(date)?.map(({ value }) => value) ?? [];
    if (goal.maintains && values.length === 0) return [];
    const value = goal.maintains ? sum(values) / values.length : Math.max(0, ...values);
    const { target } = goal.earlierTargets.find(({ changedOn }) => date < periodOf(changedOn)) ?? goal;
    return { date, value, met: goal.maintains ? isInBand({ target }, value) : value >= target };
  });
}
