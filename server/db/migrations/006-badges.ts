import type { Kysely } from 'kysely';
import { childOf, createRecordTable, createTable, real, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, 'badgeSeen', { badgeId: text });
  await createTable(
    db,
    'measureBest',
    { userId: childOf('account'), measure: text, best: real },
    { primary: ['userId', 'measure'], indexes: [['measure', 'best']] },
  );
  await createTable(
    db,
    'recentRecords',
    { userId: childOf('account'), records: text },
    { primary: ['userId'] },
  );
}
