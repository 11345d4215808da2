import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { MINUTE_MS } from '@/domain/calendar';
import { checkFileSize, type FileAnswers, type FileImport, type FileReport } from '@/domain/imports/files';
import type { AccountApi } from './account-api';
import { whileMoving, type Transfer } from './transfer';

export type PickedFile = DocumentPickerAsset;

export const FILE_IMPORTS_PATH = '/me/file-imports';

const POLL_MS = 500;
const LONGEST_READ_MS = 3 * MINUTE_MS;
/** How much of the bar is for sending. The rest is for the server's work. */
const SENDING = 0.3;

/** Any type can be picked: phones know none for FIT or TCX, and the server goes by content. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}

export async function sendFile(
  api: AccountApi,
  { file, uri, name, mimeType, size = 0 }: PickedFile,
  options: FileAnswers & { preview: boolean },
  transfer: Transfer,
): Promise<FileReport> {
  checkFileSize(size);
  const form = new FormData();
  for (const [field, value] of Object.entries(options)) form.append(field, String(value));
  // The DOM's types do not know React Native's kind of file.
  form.append('file', (file ?? { uri, name, type: mimeType ?? 'application/octet-stream' }) as Blob);
  // This also renews an expired token now, rather than after sending the whole file.
  const earlier = new Set((await api.list<FileImport>(FILE_IMPORTS_PATH)).map(({ id }) => id));

  return whileMoving(transfer, async ({ signal, onProgress }) => {
    const sending = options.preview ? 0.9 : SENDING;
    let [isOver, sentAt] = [false, Infinity];
    async function follow(): Promise<void> {
      // A failure is left for the import's own call to report.
      const imports = await api.list<FileImport>(FILE_IMPORTS_PATH).catch(() => undefined);
      if (!imports || isOver) return;
      const running = options.preview ? undefined : imports.find(({ id }) => !earlier.has(id));
      const waited = Date.now() - sentAt;
      if (running) onProgress(sending + running.progress * (1 - sending));
      // Reading a large file shows no progress, but a server that still answers has not stalled.
      else if (waited >= 0 && waited < LONGEST_READ_MS) onProgress(sending);
    }
    const poll = setInterval(() => void follow(), POLL_MS);
    try {
      return await api.request<FileReport>('POST', '/imports/files', form, {
        signal,
        timeout: 0,
        onUploadProgress({ progress = 0 }) {
          if (progress === 1) sentAt = Date.now();
          onProgress(progress * sending);
        },
      });
    } finally {
      isOver = true;
      clearInterval(poll);
    }
  });
}
