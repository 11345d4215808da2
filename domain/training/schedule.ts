import { compareText, dateOfDay, dayNumber, type IsoDate } from '../calendar';
import { groupBy } from '../collections';
import type { History, Stored } from '../records/history';
import type { PlanPause, WorkoutChange } from './adjustments';
import type { Plan } from './plan';
import { countsAsWorkout, oldestFirst } from './workout-log';

export const SCHEDULE_EVIDENCE = ['plan', 'planWorkout', 'planPause', 'workoutChange', 'workoutLog'] as const;
export type ScheduleEvidence = Pick<History, (typeof SCHEDULE_EVIDENCE)[number]>;

/** Days from `from` up to but not including `until`, which is Infinity while a pause is open. */
interface Gap {
  from: number;
  until: number;
}

/** Pauses in order, merged where they overlap: the member and her coach may both have paused. */
function gapsOf(plan: Plan, pauses: readonly PlanPause[]): Gap[] {
  const gaps: Gap[] = [];
  for (const { startDate, resumeDate } of [...pauses].sort((a, b) => compareText(a.startDate, b.startDate))) {
    const from = Math.max(dayNumber(startDate), dayNumber(plan.startDate));
    const until = resumeDate ? dayNumber(resumeDate) : Infinity;
    const last = gaps.at(-1);
    if (last && from <= last.until) last.until = Math.max(last.until, until);
    else if (until > from) gaps.push({ from, until });
  }
  return gaps;
}

export interface PlanCalendar {
  /** Null for a day that lies beyond an open pause. */
  dateOf(dayIndex: number): IsoDate | null;
  /** Null for a date inside a pause. */
  dayIndexOn(date: IsoDate): number | null;
  /** How many of the plan's days lie before that date. */
  daysRunBy(date: IsoDate): number;
}

/** Maps a plan's days to dates. A pause shifts whatever is left by its own length. */
function planCalendar(plan: Plan, pauses: readonly PlanPause[]): PlanCalendar {
  const start = dayNumber(plan.startDate);
  const gaps = gapsOf(plan, pauses);
  const daysRunBy = (date: IsoDate): number => {
    const day = dayNumber(date);
    return gaps.reduce(
      (days, { from, until }) => days - Math.max(0, Math.min(until, day) - from),
      day - start,
    );
  };
  return {
    daysRunBy,
    dateOf(dayIndex) {
      const day = gaps.reduce(
        (at, { from, until }) => (at >= from ? at + until - from : at),
        start + dayIndex,
      );
      return Number.isFinite(day) ? dateOfDay(day) : null;
    },
    dayIndexOn(date) {
      const day = dayNumber(date);
      return gaps.some(({ from, until }) => day >= from && day < until) ? null : daysRunBy(date);
    },
  };
}

/** Whether a date lies within the plan, so that a day with no workout is a rest day. */
export function isInPlan(
  { plan, calendar }: Pick<ScheduledPlan, 'plan' | 'calendar'>,
  date: IsoDate,
): boolean {
  const isArchived = plan.archivedOn !== null && date >= plan.archivedOn;
  return date >= plan.startDate && calendar.daysRunBy(date) < plan.weeks * 7 && !isArchived;
}

export type WorkoutStatus = 'done' | 'due' | 'upcoming' | 'missed' | 'skipped' | 'paused';

export interface ScheduledWorkout {
  plan: Stored<'plan'>;
  workout: Stored<'planWorkout'>;
  change: WorkoutChange | undefined;
  log: Stored<'workoutLog'> | undefined;
  /** The day that it was done, or else the day that it is planned for. Null while the plan is paused. */
  date: IsoDate | null;
  /** The day that the coach put it on, when it now stands on another. */
  movedFrom: IsoDate | null;
  status: WorkoutStatus;
}

export interface ScheduledPlan {
  plan: Stored<'plan'>;
  calendar: PlanCalendar;
  workouts: ScheduledWorkout[];
  /** The pauses that cover today or are still to come. */
  pauses: Stored<'planPause'>[];
  state: 'upcoming' | 'running' | 'paused' | 'finished' | 'archived';
  /** Counted from 1, and held within the plan. */
  week: number;
}

function statusOf(date: IsoDate | null, today: IsoDate): WorkoutStatus {
  if (date === null) return 'paused';
  if (date === today) return 'due';
  return date < today ? 'missed' : 'upcoming';
}

function stateOf(
  plan: Plan,
  calendar: PlanCalendar,
  workouts: ScheduledWorkout[],
  today: IsoDate,
): ScheduledPlan['state'] {
  if (plan.archivedOn && plan.archivedOn <= today) return 'archived';
  const ahead = workouts.some(
    ({ status }) => status === 'due' || status === 'upcoming' || status === 'paused',
  );
  const timeIsUp = calendar.daysRunBy(today) >= plan.weeks * 7;
  if (!ahead && (timeIsUp || workouts.at(-1)?.status === 'done')) return 'finished';
  if (calendar.dayIndexOn(today) === null) return 'paused';
  return today < plan.startDate ? 'upcoming' : 'running';
}

/** Every plan laid on the calendar, newest first, with the member's own moves, skips and pauses applied. */
export function schedulePlans(evidence: ScheduleEvidence, today: IsoDate): ScheduledPlan[] {
  const changes = new Map(evidence.workoutChange.map((change) => [change.planWorkoutId, change]));
  const planned = evidence.workoutLog.filter((log) => log.planWorkoutId && countsAsWorkout(log));
  const logs = new Map(
    oldestFirst(planned)
      .reverse()
      .map((log) => [log.planWorkoutId, log]),
  );
  const workoutsOf = groupBy(evidence.planWorkout, ({ planId }) => planId);
  const pausesOf = groupBy(evidence.planPause, ({ planId }) => planId);

  const newestFirst = [...evidence.plan].sort(
    (a, b) => compareText(b.startDate, a.startDate) || compareText(a.id, b.id),
  );
  return newestFirst.map((plan) => {
    const pauses = pausesOf.get(plan.id) ?? [];
    const calendar = planCalendar(plan, pauses);
    const workouts = (workoutsOf.get(plan.id) ?? [])
      .sort((a, b) => a.dayIndex - b.dayIndex || compareText(a.id, b.id))
      .map((workout): ScheduledWorkout => {
        const change = changes.get(workout.id);
        const log = logs.get(workout.id);
        const coachsDate = calendar.dateOf(workout.dayIndex);
        const date =
          log?.date ?? (change?.movedToDay == null ? coachsDate : calendar.dateOf(change.movedToDay));
        const status = log ? 'done' : change?.skipReason ? 'skipped' : statusOf(date, today);
        return {
          plan,
          workout,
          change,
          log,
          date,
          movedFrom: date === coachsDate ? null : coachsDate,
          status,
        };
      })
      .filter(({ log, date }) => log || !plan.archivedOn || (date !== null && date < plan.archivedOn));
    return {
      plan,
      calendar,
      workouts,
      pauses: pauses.filter(({ resumeDate }) => resumeDate === null || resumeDate > today),
      state: stateOf(plan, calendar, workouts, today),
      week: Math.min(plan.weeks, Math.max(1, Math.floor(calendar.daysRunBy(today) / 7) + 1)),
    };
  });
}

export const isCurrent = ({ state }: Pick<ScheduledPlan, 'state'>): boolean =>
  state !== 'finished' && state !== 'archived';
