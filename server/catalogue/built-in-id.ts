import { createHash } from 'node:crypto';

/** A UUID (version 8) that is the same wherever and whenever it is made from this name. */
export function idFromName(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `a${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}

/** Built-in content has the same id on every server. */
export const builtInId = (kind: 'exercise' | 'template' | 'badge', slug: string): string =>
  idFromName(`${kind}:${slug}`);
