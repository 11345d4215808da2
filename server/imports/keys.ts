import type { Provider } from '@/domain/imports/providers';
import type { RecordType } from '@/domain/records/history';
import { hashOf } from '../auth/secrets';
import { fromInserted, inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import type { ImportKey } from './tables';

/** Whose import it is, and where it comes from. */
export type Sender = Pick<ImportKey, 'userId' | 'origin'> & { provider: Provider };

export interface HeldKey extends ImportKey {
  type: RecordType;
  /** She has edited or deleted the record since it was imported. */
  isHers: boolean;
}

export const digestOf = (sent: unknown): string => hashOf(JSON.stringify(sent)).slice(0, 16);

export async function readKeys(
  db: Db,
  { userId, provider }: Sender,
  externalIds: readonly string[],
): Promise<Map<string, HeldKey>> {
  if (externalIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('importKey')
    .innerJoin('ledger', 'ledger.id', 'importKey.recordId')
    .selectAll('importKey')
    .select(['ledger.type', 'ledger.seq as latestSeq'])
    .where('importKey.userId', '=', userId)
    .where('provider', '=', provider)
    .where('externalId', 'in', externalIds)
    .execute();
  return new Map(
    rows.map(({ latestSeq, ...key }) => [key.externalId, { ...key, isHers: latestSeq !== key.seq }]),
  );
}

export async function saveKeys(db: Db, keys: readonly ImportKey[]): Promise<void> {
  for (const batch of inBatches(keys)) {
    await db
      .insertInto('importKey')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'provider', 'externalId'])
          .doUpdateSet(fromInserted(['recordId', 'seq', 'digest', 'displaced'])),
      )
      .execute();
  }
}

/** After the server itself has rewritten an imported record, so that this does not pass for her own edit. */
export async function followRecord(
  db: Db,
  { id, seq }: { id: string; seq: number },
  changes: Partial<Pick<ImportKey, 'displaced' | 'digest'>> = {},
): Promise<void> {
  await db
    .updateTable('importKey')
    .set({ ...changes, seq })
    .where('recordId', '=', id)
    .execute();
}
