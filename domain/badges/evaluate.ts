import { GOAL_EVIDENCE } from '../goals/readings';
import { EPSILON } from '../units/convert';
import type { Badge, UserBadge } from './badge';
import * as body from './measures/body';
import type { Facts, Log, Reader, Step } from './measures/course';
import * as daily from './measures/daily';
import { plansFinished, planWeeks } from './measures/plans';
import * as training from './measures/training';
import { compareRules, type Measure } from './rule';

/** The records that can earn a badge. */
export const BADGE_EVIDENCE = [...GOAL_EVIDENCE, 'goal', 'plan', 'planWorkout'] as const;
export type BadgeFacts = Pick<
  Facts,
  (typeof BADGE_EVIDENCE)[number] | 'userBadge' | 'exercises' | 'book' | 'today'
>;

const READERS: Record<Measure, Reader> = {
  ...body,
  ...daily,
  workouts: training.workouts,
  activeWeeks: training.activeWeeks,
  weekStreak: training.weekStreak,
  planWeeks,
  plansFinished,
  loadRecords: training.recordsOf('load'),
  repsRecords: training.recordsOf('reps'),
  holdRecords: training.recordsOf('hold'),
  liftedKg: training.liftedKg,
  minutesMoved: training.minutesMoved,
  comebacks: training.comebacks,
};

/** What a measure follows from. */
export const factsBehind = (measure: Measure): readonly (keyof Facts)[] => READERS[measure].reads;

export interface Reading {
  /** The steps that went further than any before, oldest first. */
  highs: Step[];
  best: number;
  now: number;
}

/** Remembers each measure until what it reads changes, so that ticking a habit does not replay her workouts. */
export type Memory = Map<Measure, Reading & { inputs: unknown[] }>;

export function readMeasure(measure: Measure, facts: BadgeFacts, memory: Memory): Reading {
  const { reads, follow } = READERS[measure];
  const inputs = reads.map((name) => (facts as Facts)[name]);
  const known = memory.get(measure);
  if (known?.inputs.every((input, index) => input === inputs[index])) return known;

  const { steps, now } = follow(facts as Facts);
  let best = 0;
  const highs = steps.filter(({ value }) => value > best && (best = value));
  const reading = { inputs, highs, best, now: now ?? best };
  memory.set(measure, reading);
  return reading;
}

/** A log that is backdated, or has no time of its own, is dated at midday UTC. */
const momentOf = ({ date, endedAt, takenAt }: Log): string =>
  endedAt ?? (takenAt?.startsWith(date) ? takenAt : `${date}T12:00:00.000Z`);

export interface BadgeStanding {
  badge: Badge;
  award: UserBadge | null;
  /** Where she stands today, in the rule's own measure. */
  progress: number;
}

/**
 * The phone and the server both award badges with this, from the logs alone and in any order of arrival.
 * It gives them by family and size, without the retired ones that she does not hold.
 */
export function evaluateBadges(
  badges: readonly Badge[],
  facts: BadgeFacts,
  memory: Memory = new Map(),
): BadgeStanding[] {
  const held = new Set(facts.userBadge.map(({ badgeId }) => badgeId));
  // A server that is newer than this app may know more measures.
  const known = badges.filter(({ rule }) => Object.hasOwn(READERS, rule.measure));
  return known
    .sort((a, b) => compareRules(a.rule, b.rule))
    .map((badge) => {
      const { highs, now } = readMeasure(badge.rule.measure, facts, memory);
      const log = highs.find(({ value }) => value >= badge.rule.atLeast - EPSILON)?.log;
      const award = log && { badgeId: badge.id, earnedAt: momentOf(log), date: log.date, evidenceId: log.id };
      return { badge, award: award ?? null, progress: now };
    })
    .filter(({ badge, award }) => !badge.retired || (award && held.has(badge.id)));
}
