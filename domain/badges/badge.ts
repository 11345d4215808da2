import { z } from 'zod';
import { amount, id, instant, isoDate, text } from '../fields';
import { defineRecord } from '../records/definition';

export const MEASURES = ['workouts', 'habitStreak', 'loadRecords', 'weightLostPercent'] as const;
export type Measure = (typeof MEASURES)[number];

export const badgeSchema = z.object({
  id,
  code: text(60),
  title: text(60),
  rule: z.object({ measure: z.enum(MEASURES), atLeast: amount({ min: 1, max: 1e9 }) }),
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
