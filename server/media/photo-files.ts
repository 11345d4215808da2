import type { RecordValue } from '@/domain/records/history';
import type { Tx } from '../services';
import { attachUpload, discardUpload } from './uploads';

type Version = RecordValue | null | undefined;

const keyIn = (value: Version): string | undefined =>
  value && 'storageKey' in value ? value.storageKey : undefined;

/** Keeps a file for as long as a record names it. A key that is not the owner's own unused upload is refused. */
export async function followPhotoFile(
  tx: Tx,
  userId: string,
  before: Version,
  after: Version,
): Promise<void> {
  const [oldKey, newKey] = [keyIn(before), keyIn(after)];
  if (oldKey === newKey) return;
  if (newKey) await attachUpload(tx, newKey, { uploadedBy: userId, purpose: 'progressPhoto' });
  if (oldKey) await discardUpload(tx, oldKey);
}
