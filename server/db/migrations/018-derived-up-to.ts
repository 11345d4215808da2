import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('account')
    .addColumn('derivedUpTo', 'bigint', (added) => added.notNull().defaultTo(0))
    .execute();
}
