import type { Kysely } from 'kysely';
import { bigint, childOf, createTable, linkTo, maybeText, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'meetingChange',
    {
      userId: childOf('account'),
      id: text,
      change: text,
      kind: text,
      title: maybeText,
      withId: linkTo('account'),
      start: bigint,
      end: bigint,
    },
    { primary: ['userId', 'id'], indexes: [['withId']] },
  );
}
