import { compareText } from '../calendar';
import { groupBy } from '../collections';
import { isLosingWeight, type Goal } from '../goals/goal';
import type { BadgeSeen, UserBadge } from './badge';
import type { BadgeStanding } from './evaluate';
import { VOCABULARY } from './rule';

export type EarnedBadge = BadgeStanding & { award: UserBadge };

/** From 0 to 1. */
export const shareDone = ({ badge, award, progress }: BadgeStanding): number =>
  award ? 1 : Math.min(1, progress / badge.rule.atLeast);

/** Newest first, and of those earned together the biggest first. */
export const earnedOf = (standings: readonly BadgeStanding[]): EarnedBadge[] =>
  standings
    .filter((standing): standing is EarnedBadge => standing.award !== null)
    .sort(
      ({ award: a, badge: x }, { award: b, badge: y }) =>
        compareText(b.date, a.date) ||
        compareText(b.earnedAt, a.earnedAt) ||
        (x.rule.measure === y.rule.measure ? y.rule.atLeast - x.rule.atLeast : 0),
    );

// A first workout is one step away, though nothing counts towards it yet.
const closeness = (standing: BadgeStanding): number =>
  standing.badge.rule.measure === 'workouts' && standing.badge.rule.atLeast === 1 ? 1 : shareDone(standing);

/** Leaves out the far rungs of each ladder: all but the next `count` that are locked. They come in order. */
export function withoutFarRungs(standings: readonly BadgeStanding[], count: number): BadgeStanding[] {
  return [...groupBy(standings, ({ badge }) => badge.rule.measure).values()].flatMap((ladder) =>
    ladder.slice(0, earnedOf(ladder).length + count),
  );
}

/** The locked badges that she is closest to, one to a family. It never suggests a break, or a loss that she is not after. */
export function nearestBadges(
  standings: readonly BadgeStanding[],
  count: number,
  goals: readonly Goal[],
): BadgeStanding[] {
  const unwanted = isLosingWeight(goals) ? ['comebacks'] : ['comebacks', 'weightLostPercent'];
  const closestFirst = standings
    .filter(({ badge, award }) => !award && !unwanted.includes(badge.rule.measure))
    .sort((a, b) => closeness(b) - closeness(a));
  return [...groupBy(closestFirst, ({ badge }) => VOCABULARY[badge.rule.measure].family).values()]
    .flatMap((family) => family.slice(0, 1))
    .slice(0, count);
}

export function uncelebrated(standings: readonly BadgeStanding[], seen: readonly BadgeSeen[]): EarnedBadge[] {
  const seenIds = new Set(seen.map(({ badgeId }) => badgeId));
  return earnedOf(standings.filter(({ badge }) => !seenIds.has(badge.id)));
}
