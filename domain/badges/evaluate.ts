import { lowestHealthyWeightKg } from '../body/bmi';
import { weighInsOf } from '../body/measurement';
import { compareText, type IsoDate } from '../calendar';
import { fromKeys, groupBy } from '../collections';
import { streakDays } from '../habits/streak';
import type { History } from '../records/history';
import type { RecordBook } from '../training/personal-records';
import { countsAsWorkout, oldestFirst } from '../training/workout-log';
import { EPSILON } from '../units/convert';
import { MEASURES, type Badge, type Measure, type UserBadge } from './badge';

export const BADGE_EVIDENCE = ['profile', 'measurement', 'workoutLog', 'habitLog'] as const;
type BadgeEvidence = Pick<History, (typeof BADGE_EVIDENCE)[number]>;

/** A value that a measure reached, and the log that took it there. */
interface Step {
  value: number;
  log: { id: string; date: IsoDate };
  at: string;
}

// A log that is backdated, or has no time of its own, is dated at midday UTC.
const midday = (date: IsoDate): string => `${date}T12:00:00.000Z`;

function weightLostSteps({ profile: [profile], measurement }: BadgeEvidence): Step[] {
  if (!profile?.baseline) return [];
  const { baseline } = profile;
  const weighIns = weighInsOf(measurement);
  const startKg = weighIns.find(({ id }) => id === baseline.measurementId)?.valueMetric ?? baseline.weightKg;
  const floorKg = lowestHealthyWeightKg(profile.heightCm);
  return weighIns
    .filter(({ date, valueMetric }) => date >= baseline.date && valueMetric >= floorKg)
    .map((log) => ({
      value: (1 - log.valueMetric / startKg) * 100,
      log,
      at: log.takenAt.startsWith(log.date) ? log.takenAt : midday(log.date),
    }));
}

/** Each measure's steps, oldest first. */
const STEPS: Record<Measure, (evidence: BadgeEvidence, book: RecordBook) => Step[]> = {
  workouts: ({ workoutLog }) =>
    oldestFirst(workoutLog.filter(countsAsWorkout)).map((log, index) => ({
      value: index + 1,
      log,
      at: log.endedAt,
    })),
  loadRecords: (_evidence, { records }) =>
    records
      .filter(({ kind }) => kind === 'load')
      .map(({ log }, index) => ({ value: index + 1, log, at: log.endedAt })),
  habitStreak: ({ habitLog }) =>
    [...groupBy(habitLog, ({ habitId }) => habitId).values()]
      .flatMap((logs) => streakDays(logs))
      .map(({ log, streak }) => ({ value: streak, log, at: midday(log.date) }))
      .sort((a, b) => compareText(a.at, b.at) || compareText(a.log.id, b.log.id)),
  weightLostPercent: weightLostSteps,
};

export interface BadgeStanding {
  badge: Badge;
  award: UserBadge | null;
  /** The most that the badge's measure has reached. */
  best: number;
}

/** The phone and the server both award badges with this, from the logs alone and in any order of arrival. */
export function evaluateBadges(
  badges: readonly Badge[],
  evidence: BadgeEvidence,
  book: RecordBook,
): BadgeStanding[] {
  const stepsOf = fromKeys(MEASURES, (measure) => STEPS[measure](evidence, book));
  return badges.map((badge) => {
    const steps = stepsOf[badge.rule.measure];
    const step = steps.find(({ value }) => value >= badge.rule.atLeast - EPSILON);
    return {
      badge,
      award: step
        ? { badgeId: badge.id, earnedAt: step.at, date: step.log.date, evidenceId: step.log.id }
        : null,
      best: steps.reduce((most, { value }) => Math.max(most, value), 0),
    };
  });
}
