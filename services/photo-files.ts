import { Directory, File, Paths } from 'expo-file-system';
import { JPEG, type PhotoFiles } from './photo-files-types';

const EXTENSION = '.jpg';

export function openPhotoFiles(userId: string): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, 'photos', userId);
  const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

  async function adopt(id: string, uri: string): Promise<void> {
    folder().create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileOf(id), { overwrite: true });
  }

  return {
    adopt,
    async write(id, bytes) {
      // Written aside, so that a full disk cannot leave half a photo.
      const part = new File(Paths.cache, `${id}.part`);
      part.write(new Uint8Array(bytes));
      await adopt(id, part.uri);
    },
    async open(id) {
      const { exists, uri, name } = fileOf(id);
      return exists ? { uri, file: { uri, name, type: JPEG } } : undefined;
    },
    async removeWhere(unwanted) {
      if (!folder().exists) return;
      for (const file of folder().list()) if (unwanted(file.name.replace(EXTENSION, ''))) file.delete();
    },
  };
}
