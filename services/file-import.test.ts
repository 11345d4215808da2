import { afterEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { sendFile } from './file-import';
import { STALL_MS } from './transfer';

vi.mock('expo-document-picker', () => ({}));
afterEach(() => vi.useRealTimers());

test('a preview that the server is slow to read is waited for, but not for ever', async () => {
  vi.useFakeTimers();
  const api = {
    list: async () => [],
    request(_method, _path, _form, { signal, onUploadProgress }) {
      onUploadProgress({ progress: 1 });
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    },
  };
  const transfer = { signal: new AbortController().signal, onProgress() {} };
  let failure;
  sendFile(api, { file: new Blob(['']) }, { preview: true }, transfer).catch(
    ({ problem }) => (failure = problem),
  );

  await vi.advanceTimersByTimeAsync(2 * STALL_MS);
  expect(failure).toBeUndefined();
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(failure).toMatchObject({ code: 'timeout' });
});
