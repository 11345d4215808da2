import { Platform } from 'react-native';
import type { Media, MediaPurpose } from '@/domain/media';
import type { AccountApi } from './account-api';
import { JPEG } from './photo-files-types';
import { upload } from './upload';

/** Sends what `pickPhoto` gave at once, where nothing is queued for later. */
export async function uploadPickedPhoto(api: AccountApi, uri: string, purpose: MediaPurpose): Promise<Media> {
  const file =
    Platform.OS === 'web' ? await (await fetch(uri)).blob() : { uri, name: 'photo.jpg', type: JPEG };
  return upload(api, file, { signal: new AbortController().signal, onProgress: () => undefined }, purpose);
}
