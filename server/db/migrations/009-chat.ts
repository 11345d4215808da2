import type { Kysely } from 'kysely';
import { bigint, childOf, createTable, maybeBigint, maybeText, primaryKey, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'message',
    {
      id: primaryKey,
      threadId: childOf('thread'),
      senderId: childOf('account'),
      clientId: text,
      seq: bigint,
      body: maybeText,
      imageKey: maybeText,
      sentAt: bigint,
      readAt: maybeBigint,
    },
    {
      unique: ['senderId', 'clientId'],
      indexes: [['threadId', 'seq'], ['threadId', 'readAt'], ['imageKey']],
    },
  );
  await db.schema.alterTable('account').addColumn('deactivatedAt', 'bigint').execute();
}
