// NOTIFY takes under 8,000 bytes, and a long message is more. Base64 can be cut anywhere.
const PART_LENGTH = 7800;

/** Each part is `<sender> <parts still to come> <base64>`. No two are alike, which NOTIFY would merge. */
export function toParts(sender: string, text: string): string[] {
  const encoded = Buffer.from(text).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH);
  return Array.from({ length: count }, (_, index) =>
    [sender, count - index - 1, encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)].join(' '),
  );
}

/** Joins parts up again. Those sent in one statement arrive together and in order. */
export function joinParts(onWhole: (sender: string, text: string) => void): (part: string) => void {
  let encoded = '';
  return (part) => {
    const [sender = '', toCome, piece] = part.split(' ');
    encoded += piece;
    if (toCome !== '0') return;
    const text = Buffer.from(encoded, 'base64').toString();
    encoded = '';
    onWhole(sender, text);
  };
}
