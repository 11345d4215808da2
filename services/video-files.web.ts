import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { refuse } from '@/domain/problem';
import { http } from './api';
import { refuseStorage } from './refuse-storage';
import type { VideoFiles } from './video-files-types';

// Bytes rather than Blobs, which Safari refuses to store in a private window.
const store = createStore('weight-loss-coaching-videos', 'videos');

export function openVideoFiles(userId: string): VideoFiles {
  const prefix = `${userId}/`;
  return {
    list: async () =>
      (await keys<string>(store))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),

    async download({ name, url, bytes }, { signal, onProgress }) {
      const content = await http<ArrayBuffer>('GET', url, undefined, {
        responseType: 'arraybuffer',
        timeout: 0,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded / bytes),
      });
      // A Wi-Fi sign-in page answers 200 to anything.
      if (content.byteLength !== bytes) refuse('offline');
      await set(prefix + name, content, store).catch(refuseStorage);
    },

    async open(name) {
      const content = await get<ArrayBuffer>(prefix + name, store);
      if (!content) return undefined;
      const uri = URL.createObjectURL(new Blob([content], { type: 'video/mp4' }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    remove: (names) =>
      delMany(
        names.map((name) => prefix + name),
        store,
      ),
  };
}
