import { FitEncoder } from 'fit-file-parser/encoder';
import { refuse } from '@/domain/problem';

const SHORTEST_HEADER = 12;
const CHECKSUM_BYTES = 2;
// The bits of the byte that starts each record.
const COMPRESSED_TIME = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;

interface Layout {
  number: number;
  isBigEndian: boolean;
  size: number;
  fields: Map<number, { offset: number; size: number }>;
}

export interface FitMessage {
  layout: Layout;
  records: Buffer;
  start: number;
}

export const isFit = (bytes: Buffer): boolean => bytes.toString('latin1', 8, SHORTEST_HEADER) === '.FIT';

const damaged = (): never => refuse('fileDamaged', 'file');

function* messagesIn(records: Buffer): Generator<FitMessage> {
  const layouts = new Map<number, Layout>();
  let at = 0;
  const byte = (): number => records[at++] ?? damaged();
  const readField = () => ({ field: byte(), size: byte(), type: byte() });

  function readLayout(header: number): Layout {
    const [, order, first, second] = [byte(), byte(), byte(), byte()];
    const isBigEndian = order === 1;
    const number = isBigEndian ? first * 256 + second : second * 256 + first;
    const layout: Layout = { number, isBigEndian, size: 0, fields: new Map() };
    for (let left = byte(); left > 0; left--) {
      const { field, size } = readField();
      layout.fields.set(field, { offset: layout.size, size });
      layout.size += size;
    }
    for (let left = header & DEVELOPER_FIELDS ? byte() : 0; left > 0; left--) layout.size += readField().size;
    return layout;
  }

  while (at < records.length) {
    const header = byte();
    const isCompressed = header & COMPRESSED_TIME;
    const slot = isCompressed ? (header >> 5) & 3 : header & 15;
    if (!isCompressed && header & DEFINITION) {
      layouts.set(slot, readLayout(header));
    } else {
      const layout = layouts.get(slot) ?? damaged();
      if (at + layout.size > records.length) damaged();
      yield { layout, records, start: at };
      at += layout.size;
    }
  }
}

/**
 * One message at a time. The library's reader holds them all at once, which a file can use to fill our memory, and
 * refuses FIT files that are chained end to end, as when a watch appends a chest strap's readings.
 */
export function* fitMessages(chain: Buffer): Generator<FitMessage> {
  for (let rest = chain; isFit(rest);) {
    const start = rest.readUInt8(0);
    const end = start + rest.readUInt32LE(4);
    if (start < SHORTEST_HEADER || end + CHECKSUM_BYTES > rest.length) damaged();
    if (FitEncoder.calculateCRC(rest.subarray(0, end)) !== rest.readUInt16LE(end)) damaged();
    yield* messagesIn(rest.subarray(start, end));
    rest = rest.subarray(end + CHECKSUM_BYTES);
  }
}

/** Undefined if the message lacks the field, or has FIT's mark for no value, which is every bit set. */
export function unsignedField({ layout, records, start }: FitMessage, number: number): number | undefined {
  const { offset = 0, size = 0 } = layout.fields.get(number) ?? {};
  if (![1, 2, 4].includes(size)) return undefined;
  const value = records[layout.isBigEndian ? 'readUIntBE' : 'readUIntLE'](start + offset, size);
  return value === 256 ** size - 1 ? undefined : value;
}
