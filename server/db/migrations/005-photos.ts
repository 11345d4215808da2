import type { Kysely } from 'kysely';
import { createRecordTable, text } from './tables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, 'progressPhoto', { date: text, pose: text, storageKey: text });
}
