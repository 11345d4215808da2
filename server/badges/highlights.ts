import { readMeasure, type BadgeFacts, type Memory } from '@/domain/badges/evaluate';
import { MEASURES } from '@/domain/badges/rule';
import { RECENT_DAYS, type RecentRecord } from '@/domain/badges/wins';
import { addDays } from '@/domain/calendar';
import { fromInserted } from '../db/batches';
import type { Db } from '../db/schema';
import type { BadgeTables } from './tables';

const MOST_RECORDS = 60;

/** Her rows of `measureBest` and `recentRecords` that need saving. */
export interface Highlights {
  bests: BadgeTables['measureBest'][];
  recent: BadgeTables['recentRecords'][];
}

export async function changedHighlights(
  db: Db,
  userId: string,
  facts: BadgeFacts,
  memory: Memory,
): Promise<Highlights> {
  const saved = await db.selectFrom('measureBest').selectAll().where('userId', '=', userId).execute();
  const bests = MEASURES.map((measure) => ({
    userId,
    measure,
    best: readMeasure(measure, facts, memory).best,
  }));

  const since = addDays(facts.today, -RECENT_DAYS);
  const records = JSON.stringify(
    facts.book.records
      // An estimate follows from the other records, and would only repeat them.
      .filter(({ log, kind }) => log.date > since && kind !== 'single')
      .slice(-MOST_RECORDS)
      .reverse()
      .map(({ log, kind, set }): RecentRecord => ({ date: log.date, logId: log.id, kind, set })),
  );
  const before = await db
    .selectFrom('recentRecords')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    bests: bests.filter(
      ({ measure, best }) => best !== (saved.find((row) => row.measure === measure)?.best ?? 0),
    ),
    recent: records === (before?.records ?? '[]') ? [] : [{ userId, records }],
  };
}

export async function saveHighlights(db: Db, { bests, recent }: Highlights): Promise<void> {
  if (bests.length > 0) {
    await db
      .insertInto('measureBest')
      .values(bests)
      .onConflict((conflict) => conflict.columns(['userId', 'measure']).doUpdateSet(fromInserted(['best'])))
      .execute();
  }
  if (recent.length > 0) {
    await db
      .insertInto('recentRecords')
      .values(recent)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(fromInserted(['records'])))
      .execute();
  }
}
