import { Directory, File, Paths } from 'expo-file-system';
import { refuse } from '@/domain/problem';
import type { VideoFiles } from './video-files-types';

// iOS picks a file's decoder by its extension.
const EXTENSION = '.mp4';

function discard(file: File): void {
  if (file.exists) file.delete();
}

export function openVideoFiles(userId: string): VideoFiles {
  // Not the cache folder, which the system empties when it likes.
  const folder = (): Directory => new Directory(Paths.document, 'videos', userId);
  const fileOf = (name: string): File => new File(folder(), name + EXTENSION);

  return {
    list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name.replace(EXTENSION, '')),

    async download({ name, url, bytes }, { signal, onProgress }) {
      const lacksRoom = (): boolean => Paths.availableDiskSpace < bytes;
      if (lacksRoom()) refuse('deviceFull');
      // Android writes straight to the destination, so a failure there would leave half a video.
      const part = new File(Paths.cache, `${name}.part`);
      try {
        await File.downloadFileAsync(url, part, {
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten / bytes),
        });
        // A Wi-Fi sign-in page answers 200 to anything.
        if (part.size !== bytes) refuse('offline');
        folder().create({ intermediates: true, idempotent: true });
        await part.move(fileOf(name), { overwrite: true });
      } catch {
        const code = lacksRoom() ? 'deviceFull' : 'offline';
        discard(part);
        refuse(code);
      }
    },

    open: async (name) => (fileOf(name).exists ? { uri: fileOf(name).uri } : undefined),
    remove: async (names) => names.map(fileOf).forEach(discard),
  };
}
