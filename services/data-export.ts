import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { refuse } from '@/domain/problem';
import type { AccountApi } from './account-api';
import { serverUrl } from './server-url';

const folder = (): Directory => new Directory(Paths.cache, 'export');

/** The app that she shares it with may read it later, so it stays until the next export or until she signs out. */
export function discardExport(): void {
  if (folder().exists) folder().delete();
}

/** Downloads her zip straight to a file, and opens the share sheet on it. */
export async function saveExport(api: AccountApi, name: string): Promise<void> {
  // The download is not made through the API client, so this call makes sure of a live token.
  await api.request('GET', '/me');
  const headers = { Authorization: `Bearer ${await api.accessToken()}` };
  discardExport();
  folder().create();
  const file = new File(folder(), name);
  await File.downloadFileAsync(`${serverUrl}/me/export`, file, { headers }).catch(() =>
    refuse('exportFailed'),
  );
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
