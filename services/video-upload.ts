import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { checkVideoSize, type Media } from '@/domain/media';
import type { AccountApi } from './account-api';
import { whileMoving, type Transfer } from './transfer';

export type PickedVideo = DocumentPickerAsset;

export async function pickVideo(): Promise<PickedVideo | undefined> {
  return (await getDocumentAsync({ type: 'video/*', base64: false })).assets?.[0];
}

export async function uploadVideo(api: AccountApi, video: PickedVideo, transfer: Transfer): Promise<Media> {
  const { file, uri, name, mimeType, size = 0 } = video;
  checkVideoSize(size);
  const form = new FormData();
  // A browser gives the file itself. React Native streams one from its address, which the DOM's types do not know.
  form.append('file', file ?? ({ uri, name, type: mimeType ?? 'video/mp4' } as unknown as Blob));
  // Renews an expired token now, rather than after sending the whole file.
  await api.request('GET', '/me', undefined, { signal: transfer.signal });
  return whileMoving(transfer, ({ signal, onProgress }) =>
    api.request<Media>('POST', '/media', form, {
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }),
  );
}
