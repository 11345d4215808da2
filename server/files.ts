import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

async function flush(path: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, mode);
  await handle.sync().finally(() => handle.close());
}

/** Renames a file so that, even after a power cut, it is either whole under its new name or not there. */
export async function moveIntoPlace(from: string, to: string): Promise<void> {
  await flush(from, 'r+');
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flush(dirname(to), 'r');
}

export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
