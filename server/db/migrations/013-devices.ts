import type { Kysely } from 'kysely';
import { childOf, createTable, maybeText, primaryKey, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'deviceLink',
    {
      id: primaryKey,
      userId: childOf('account'),
      provider: text,
      keyHash: maybeText,
      lastSyncAt: maybeText,
      problem: maybeText,
    },
    { unique: ['userId', 'provider'], indexes: [['keyHash']] },
  );
}
