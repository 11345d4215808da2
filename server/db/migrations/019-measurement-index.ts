import type { Kysely } from 'kysely';

/** With the values in the index, looking for the weigh-in that reached a goal never visits the table. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const columns = ['userId', 'date', 'id', 'kind', 'valueMetric'];
  await db.schema.dropIndex('measurement_userId_date_id').execute();
  await db.schema
    .createIndex(['measurement', ...columns].join('_'))
    .on('measurement')
    .columns(columns)
    .execute();
}
