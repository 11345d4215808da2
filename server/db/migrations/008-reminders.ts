import type { Kysely } from 'kysely';
import { childOf, createRecordTable, createTable, integer, maybeText, primaryKey, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, 'reminderPref', {
    workouts: integer,
    habits: integer,
    sessions: integer,
    quietStart: text,
    quietEnd: text,
    habitTime: text,
    workoutTime: maybeText,
  });
  await createTable(
    db,
    'pushToken',
    { token: primaryKey, platform: text, userId: childOf('account'), signInId: childOf('signIn') },
    { indexes: [['userId'], ['signInId']] },
  );
  await db.schema.alterTable('account').addColumn('deletedAt', 'bigint').execute();
}
