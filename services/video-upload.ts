import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { checkSize, type Media, type MediaPurpose } from '@/domain/media';
import type { AccountApi } from './account-api';
import type { Transfer } from './transfer';
import { upload } from './upload';

export type PickedVideo = DocumentPickerAsset;

export async function pickVideo(): Promise<PickedVideo | undefined> {
  return (await getDocumentAsync({ type: 'video/*', base64: false })).assets?.[0];
}

export async function uploadVideo(
  api: AccountApi,
  video: PickedVideo,
  transfer: Transfer,
  purpose: MediaPurpose,
): Promise<Media> {
  const { file, uri, name, mimeType, size = 0 } = video;
  checkSize(purpose, size);
  return upload(api, file ?? { uri, name, type: mimeType ?? 'video/mp4' }, transfer, purpose);
}
