import { open, type FileHandle } from 'node:fs/promises';

const NEEDED_BOXES = ['moov', 'moof', 'mdat'];
const PARENTS_OF_METADATA = ['moov', 'trak'];
const METADATA_BOXES = ['udta', 'meta', 'uuid'];
// Far more than the fragments of the longest video allowed.
const MOST_BOXES = 100_000;

interface Box {
  name: string;
  start: number;
  contentStart: number;
  end: number;
}

/** The boxes between two offsets of an MP4 or MOV. Each starts with its length and its name. */
async function boxesIn(file: FileHandle, from: number, to: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = from; start + 8 <= to && boxes.length <= MOST_BOXES;) {
    const { buffer } = await file.read(Buffer.alloc(16), 0, 16, start);
    const stated = buffer.readUInt32BE(0);
    // 1 means that a 64-bit length follows, and 0 that the box runs to the end.
    const length = stated === 1 ? Number(buffer.readBigUInt64BE(8)) : stated || to - start;
    if (length < 8) break;
    boxes.push({
      name: buffer.toString('latin1', 4, 8),
      start,
      contentStart: start + (stated === 1 ? 16 : 8),
      end: start + length,
    });
    start += length;
  }
  return boxes;
}

async function withFile<T>(path: string, work: (file: FileHandle, size: number) => Promise<T>): Promise<T> {
  const file = await open(path, 'r+');
  try {
    return await work(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
}

/**
 * Whether the file ends before its pictures or their index do. The parser forgives this and reads a shorter video,
 * but a player stops with an error partway through. A camera's trailer, which is not a box, is ignored by both.
 */
export function isCutShort(path: string): Promise<boolean> {
  return withFile(path, async (file, size) => {
    const boxes = await boxesIn(file, 0, size);
    return (
      boxes.length > MOST_BOXES || boxes.some(({ name, end }) => end > size && NEEDED_BOXES.includes(name))
    );
  });
}

/** Phones record where a video was filmed. Such boxes become blank padding, so that nothing else moves. */
export function blankMetadata(path: string): Promise<void> {
  async function blankIn(file: FileHandle, from: number, to: number, parents: string[]): Promise<void> {
    for (const { name, start, contentStart, end } of await boxesIn(file, from, to)) {
      if (end > to) return;
      if (name === parents[0]) await blankIn(file, contentStart, end, parents.slice(1));
      if (!METADATA_BOXES.includes(name)) continue;
      await file.write('free', start + 4);
      await file.write(Buffer.alloc(Math.max(0, end - contentStart)), 0, undefined, contentStart);
    }
  }
  return withFile(path, (file, size) => blankIn(file, 0, size, PARENTS_OF_METADATA));
}
