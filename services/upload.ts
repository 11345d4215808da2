import type { Media, MediaPurpose } from '@/domain/media';
import type { AccountApi } from './account-api';
import { whileMoving, type Transfer } from './transfer';

/** A browser gives the file itself. React Native streams one from its address. */
export type Uploadable = Blob | { uri: string; name: string; type: string };

export async function upload(
  api: AccountApi,
  file: Uploadable,
  transfer: Transfer,
  purpose?: MediaPurpose,
): Promise<Media> {
  const form = new FormData();
  // The DOM's types do not know React Native's kind of file.
  form.append('file', file as Blob);
  // Renews an expired token now, rather than after sending the whole file.
  await api.request('GET', '/me', undefined, { signal: transfer.signal });
  return whileMoving(transfer, ({ signal, onProgress }) =>
    api.request<Media>('POST', '/media', form, {
      params: { purpose },
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }),
  );
}
