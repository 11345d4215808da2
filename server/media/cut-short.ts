import { open } from 'node:fs/promises';

const NEEDED_BOXES = ['moov', 'moof', 'mdat'];
// Far more than the fragments of the longest video allowed.
const MOST_BOXES = 100_000;

/**
 * Whether an MP4 or MOV ends before its pictures or their index do. Each box starts with its length and its name.
 * The parser forgives this and reads a shorter video, but a player stops with an error partway through.
 */
export async function isCutShort(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    for (let at = 0, boxes = 0; at + 8 <= size; boxes++) {
      if (boxes > MOST_BOXES) return true;
      const { buffer } = await file.read(Buffer.alloc(16), 0, 16, at);
      const stated = buffer.readUInt32BE(0);
      // 1 means that a 64-bit length follows, and 0 that the box runs to the end.
      const length = stated === 1 ? Number(buffer.readBigUInt64BE(8)) : stated;
      if (length < 8) return false;
      at += length;
      // Some cameras add a trailer that is not a box, and players ignore it.
      if (at > size) return NEEDED_BOXES.includes(buffer.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
