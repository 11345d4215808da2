import { HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { refuse } from '@/domain/problem';
import type { AccountApi } from './account-api';

/** A browser keeps no copy of its own. */
export const discardExport = (): void => undefined;

export async function saveExport(api: AccountApi, name: string): Promise<void> {
  const zip = await api.request<Blob>('GET', '/me/export', undefined, {
    responseType: 'blob',
    timeout: HOUR_MS,
  });
  // A Wi-Fi sign-in page answers 200 to anything.
  if (zip.type !== 'application/zip') refuse('offline');
  const href = URL.createObjectURL(zip);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
