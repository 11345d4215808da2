import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { moveIntoPlace, unlessMissing } from '../files';
import type { MediaStore } from './store';

export function createDiskStore(folder: string): MediaStore {
  const incomingFolder = join(folder, 'incoming');
  return {
    async incoming(key) {
      await mkdir(incomingFolder, { recursive: true, mode: 0o700 });
      return join(incomingFolder, key);
    },
    keep: (key) => moveIntoPlace(join(incomingFolder, key), join(folder, key)),
    read: (key) => open(join(folder, key)).then((file) => file.createReadStream(), unlessMissing),
    send: (key, response, headers) =>
      new Promise((resolve, reject) =>
        response.sendFile(
          key,
          { root: folder, headers },
          (error?: Error & { status?: number; code?: string }) => {
            // A player hangs up whenever it seeks, which is no fault.
            if (!error || error.code === 'ECONNABORTED' || response.headersSent) return resolve();
            if (error.status !== 416) return reject(error);
            response.status(416).end();
            resolve();
          },
        ),
      ),
    async remove(key) {
      for (const parent of [incomingFolder, folder]) await rm(join(parent, key), { force: true });
    },
    async isEmpty() {
      const entries = await readdir(folder, { withFileTypes: true }).catch(unlessMissing);
      return !entries?.some((entry) => entry.isFile());
    },
  };
}
