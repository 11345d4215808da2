import { FitEncoder } from 'fit-file-parser/encoder';

const CELLS = [
  ...['', ' ', '"', ',', ';', '\n', '\0', '<a>', '&x;', '__proto__', 'constructor', '🍅'.repeat(400)],
  ...[
    '0',
    '-1',
    '0.0001',
    '1e308',
    '9'.repeat(30),
    '9'.repeat(400),
    'NaN',
    'Infinity',
    '1,2.3,4',
    '12 st 99',
    '99999h',
    '25:61:61',
  ],
  ...[
    '0000-00-00',
    '1899-12-31 23:59',
    '2027-02-30',
    '2027-03-28 01:30',
    '9999-12-31T23:59:59-23:59',
    '+275760-09-13T00:00:00Z',
    '1/2/3',
  ],
];

/** Swaps, repeats or drops a few of its words, numbers and lines. */
export function spoilText({ below, between, pick }, text) {
  let spoilt = text;
  for (let left = between(1, 3); left > 0; left--) {
    const parts = spoilt.split(pick([/([,;\t\n"<>])/, /([,;\t\n"<>])/, /(\d+)/, /(?<=\n)/]));
    const at = below(parts.length);
    parts[at] = pick([pick(CELLS), pick(CELLS), pick(parts), parts[at].repeat(between(0, 3))]);
    spoilt = parts.join('');
  }
  return spoilt;
}

/** Overwrites a few bytes, mostly near the ends, where formats keep their tables. It may cut the file short too. */
export function spoilBytes({ below, between, chance, pick }, original) {
  const bytes = Buffer.from(original);
  for (let left = between(1, 4); left > 0; left--) {
    const near = below(Math.min(bytes.length, 1500));
    const at = pick([near, bytes.length - 1 - near, below(bytes.length)]);
    bytes.fill(pick([0, 0x7f, 0xff, below(256)]), at, Math.min(bytes.length, at + pick([1, 1, 4])));
  }
  return chance(10) ? bytes.subarray(0, below(bytes.length)) : bytes;
}

/** Mends the checksum, so that the damage reaches the code behind it. */
export function spoilFit(dice, original) {
  const bytes = spoilBytes(dice, original);
  if (bytes.length > 2) bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
  return bytes;
}
