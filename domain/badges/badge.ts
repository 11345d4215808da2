import { z } from 'zod';
import { id, instant, isoDate, text } from '../fields';
import { defineRecord } from '../records/definition';
import { ruleSchema } from './rule';

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

/** What an admin chooses. */
export const badgeDetailsSchema = z.object({
  title: text(40),
  tier: z.enum(TIERS).default('bronze'),
  rule: ruleSchema,
});
export type BadgeDetails = z.output<typeof badgeDetailsSchema>;

export const badgeSchema = badgeDetailsSchema.extend({
  id,
  code: text(60),
  builtIn: z.boolean(),
  retired: z.boolean().describe('Those who hold it keep it, and nobody else can earn it.'),
});
export type Badge = z.output<typeof badgeSchema>;

export const userBadgeSchema = z.object({
  badgeId: id,
  earnedAt: instant,
  date: isoDate.describe('The local date of the log that earned it.'),
  evidenceId: z.string().describe('The id of that log.'),
});
export type UserBadge = z.output<typeof userBadgeSchema>;

export const userBadge = defineRecord<UserBadge>({
  schema: userBadgeSchema,
  writer: 'server',
  sharedWithCoach: true,
  key: ['userId', 'badgeId'],
  shard: () => 'all',
  settle: (input) => input,
});

/** She has been congratulated on this badge, on one of her devices. It awards nothing. */
export const badgeSeenSchema = z.object({ badgeId: id });
export type BadgeSeen = z.output<typeof badgeSeenSchema>;

export const badgeSeen = defineRecord<BadgeSeen>({
  schema: badgeSeenSchema,
  writer: 'owner',
  sharedWithCoach: true,
  key: ['userId', 'badgeId', 'seen'],
  shard: () => 'all',
  settle: (input) => input,
});
