import { factsBehind, readMeasure, type BadgeFacts, type Memory } from '@/domain/badges/evaluate';
import type { Measure } from '@/domain/badges/rule';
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
  measures: readonly Measure[],
  facts: BadgeFacts,
  memory: Memory,
): Promise<Highlights> {
  const saved = await db.selectFrom('measureBest').selectAll().where('userId', '=', userId).execute();
  const bests = measures
    .map((measure) => ({ userId, measure, best: readMeasure(measure, facts, memory).best }))
    .filter(({ measure, best }) => best !== (saved.find((row) => row.measure === measure)?.best ?? 0));
  if (!measures.some((measure) => factsBehind(measure).includes('book'))) return { bests, recent: [] };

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
  return { bests, recent: records === (before?.records ?? '[]') ? [] : [{ userId, records }] };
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
