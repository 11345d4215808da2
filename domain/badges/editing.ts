import { z } from 'zod';
import { refuse } from '../problem';
import { badgeSchema, type Badge, type BadgeDetails } from './badge';
import { checkRule, compareRules } from './rule';

const MAX_BADGES = 500;

export const managedBadgeSchema = badgeSchema.extend({ holders: z.number() });
export type ManagedBadge = z.output<typeof managedBadgeSchema>;

export const reachSchema = z.object({
  wouldEarn: z.number().describe('The members whose logs already meet the rule.'),
  members: z.number(),
});
export type Reach = z.output<typeof reachSchema>;

export const isRuleFixed = ({ builtIn, holders }: ManagedBadge): boolean => builtIn || holders > 0;

/** The rules that a new or changed badge must meet, in the admin's form and on the server. */
export function checkBadge({ title, rule }: BadgeDetails, all: readonly Badge[], saved?: ManagedBadge): void {
  checkRule(rule);
  const others = all.filter(({ id }) => id !== saved?.id);
  if (others.length >= MAX_BADGES) refuse('tooManyBadges', undefined, { max: MAX_BADGES });
  if (others.some((other) => other.title.toLowerCase() === title.toLowerCase()))
    refuse('badgeTitleTaken', 'title');
  if (saved && compareRules(saved.rule, rule) === 0) return;
  if (saved && isRuleFixed(saved)) refuse('badgeRuleFixed', 'atLeast');
  if (others.some((other) => !other.retired && compareRules(other.rule, rule) === 0))
    refuse('badgeRuleTaken', 'atLeast');
}
