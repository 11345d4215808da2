import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Response } from 'express';

/** Where uploads are kept. It knows nothing of who may see them. */
export interface MediaStore {
  /** A local path at which an upload can wait while it is checked. */
  incoming(key: string): Promise<string>;
  /** Takes in the file at `incoming(key)`. */
  keep(key: string): Promise<void>;
  /** Answers a request with the file, or with the range of it that was asked for. A failure gets none of `headers`. */
  send(key: string, response: Response, headers: Record<string, string>): Promise<void>;
  /** Removes the file wherever it has got to, if it exists. */
  remove(key: string): Promise<void>;
}

export function createDiskStore(folder: string): MediaStore {
  const incomingFolder = join(folder, 'incoming');
  return {
    async incoming(key) {
      await mkdir(incomingFolder, { recursive: true });
      return join(incomingFolder, key);
    },
    keep: (key) => rename(join(incomingFolder, key), join(folder, key)),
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
  };
}
