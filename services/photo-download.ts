import { mediaUrl } from '@/domain/media';
import { refuse } from '@/domain/problem';
import type { AccountApi } from './account-api';
import { JPEG } from './photo-files-types';
import { STALL_MS } from './transfer';

export async function downloadPhoto(api: AccountApi, key: string): Promise<ArrayBuffer> {
  const options = { responseType: 'arraybuffer', timeout: STALL_MS } as const;
  const bytes = await api.request<ArrayBuffer>('GET', mediaUrl(key), undefined, options);
  // A Wi-Fi sign-in page answers 200 to anything.
  const [first, second] = new Uint8Array(bytes);
  return first === 0xff && second === 0xd8 ? bytes : refuse('offline');
}

/** An address that holds the photo itself, so that nothing is written to the device. */
export function inlinePhoto(bytes: ArrayBuffer): string {
  const binary = Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
  return `data:${JPEG};base64,${btoa(binary)}`;
}
