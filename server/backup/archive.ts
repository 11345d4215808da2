import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { moveIntoPlace } from '../files';
import { OperatorError } from '../settings';

export const FORMAT = 1;

// It becomes a file's name.
const mediaKey = z.string().regex(/^[\w-]{1,100}$/);
const cell = z.union([z.string(), z.number(), z.null()]);
export type TableRow = Record<string, z.output<typeof cell>>;

/**
 * An archive is these as lines of JSON, in this order, under gzip. It streams, has no limit on size, and gzip's
 * checksum covers all of it.
 */
const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start'), format: z.number(), migrations: z.array(z.string()).min(1) }),
  /** One piece of a file, in base64. Its pieces are together, and the first has offset 0. */
  z.object({ type: z.literal('file'), key: mediaKey, offset: z.number(), data: z.string() }),
  z.object({ type: z.literal('rows'), table: z.string(), rows: z.array(z.record(z.string(), cell)) }),
  z.object({ type: z.literal('end'), takenAt: z.iso.datetime() }),
]);
export type Entry = z.output<typeof entrySchema>;

/** The file appears only once it is whole, and only its owner may read it. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  try {
    // Most of an archive is photos and video. This wins back their base64, in a third of the time of a search.
    const gzip = createGzip({ strategy: constants.Z_HUFFMAN_ONLY });
    await pipeline(lines, gzip, createWriteStream(partial, { mode: 0o600 }));
    await moveIntoPlace(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Unlike readline, this reads no further ahead than it is asked to. */
async function* linesOf(path: string): AsyncGenerator<string> {
  // An error in either stream ends the loop below.
  const text = connect(createReadStream(path), createGunzip(), () => undefined).setEncoding('utf8');
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [first = '', ...rest] = chunk.split('\n');
    unfinished += first;
    for (const next of rest) {
      yield unfinished;
      unfinished = next;
    }
  }
}

/** Damage may show only at the end, so trust nothing that this yields until it has finished. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  let last: Entry | undefined;
  try {
    for await (const line of linesOf(path)) {
      const entry = entrySchema.parse(JSON.parse(line));
      if ((entry.type === 'start') !== !last) throw new Error('its start is out of place');
      yield (last = entry);
    }
    if (last?.type !== 'end') throw new Error('it is cut short');
  } catch (error) {
    if (error instanceof Error && 'syscall' in error)
      throw new OperatorError(`Cannot read ${path}. (${error.message})`);
    // A parser's message would quote the data.
    throw new OperatorError(`${path} is damaged, or is not a backup. Nothing was changed.`);
  }
}
