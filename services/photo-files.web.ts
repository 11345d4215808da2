import { createStore, del, get, keys, set } from 'idb-keyval';
import { JPEG, type PhotoFiles } from './photo-files-types';

const store = createStore('weight-loss-coaching-photos', 'photos');

export function openPhotoFiles(userId: string): PhotoFiles {
  const prefix = `${userId}/`;
  const opened = new Map<string, { uri: string; file: Blob }>();
  const write: PhotoFiles['write'] = (id, bytes) => set(prefix + id, bytes, store);

  return {
    write,
    async adopt(id, uri) {
      await write(id, await (await fetch(uri)).arrayBuffer());
      URL.revokeObjectURL(uri);
    },
    async open(id) {
      const bytes = opened.has(id) ? undefined : await get<ArrayBuffer>(prefix + id, store);
      if (bytes && !opened.has(id)) {
        const file = new Blob([bytes], { type: JPEG });
        opened.set(id, { file, uri: URL.createObjectURL(file) });
      }
      return opened.get(id);
    },
    async removeWhere(unwanted) {
      for (const key of await keys<string>(store)) {
        const id = key.slice(prefix.length);
        if (!key.startsWith(prefix) || !unwanted(id)) continue;
        await del(key, store);
        URL.revokeObjectURL(opened.get(id)?.uri ?? '');
        opened.delete(id);
      }
    },
  };
}
