import { z } from 'zod';
import { id, isoDate } from '../fields';
import { RECORD_KINDS } from '../training/personal-records';
import { loggedSetSchema } from '../training/workout-log';

export const RECENT_DAYS = 14;

export const recentRecordSchema = z.object({
  date: isoDate,
  logId: id,
  kind: z.enum(RECORD_KINDS),
  set: loggedSetSchema,
});
export type RecentRecord = z.output<typeof recentRecordSchema>;

/** What one member has lately achieved, for her coach. Both lists come newest first. */
export const winsSchema = z.object({
  id,
  name: z.string(),
  badges: z.array(z.object({ badgeId: id, date: isoDate })),
  records: z.array(recentRecordSchema),
});
export type Wins = z.output<typeof winsSchema>;
