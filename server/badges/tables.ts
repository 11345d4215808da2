import type { Measure } from '@/domain/badges/rule';

/** Both are worked out from a member's logs, so that a question about every member needs no replay. */
export interface BadgeTables {
  measureBest: { userId: string; measure: Measure; best: number };
  /** `records` is a JSON list of RecentRecord. */
  recentRecords: { userId: string; records: string };
}
