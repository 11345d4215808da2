import type { RecordType } from '@/domain/records/history';
import { keepBasisAfter } from '../nutrition/basis';
import { deriveAfter } from '../records/derive';
import type { Tx } from '../services';

/** Queues what follows from her logs, as a sync does. A file asks once, after its last batch. */
export async function followUp(tx: Tx, userId: string, changed: RecordType): Promise<void> {
  await deriveAfter(tx, userId, [changed]);
  await keepBasisAfter(tx, userId, [changed]);
}
