import { createHash } from 'node:crypto';

/** A UUID (version 8) made from a lasting name, so that built-in content has the same id on every server. */
export function builtInId(kind: 'exercise' | 'template' | 'badge', slug: string): string {
  const hex = createHash('sha256').update(`${kind}:${slug}`).digest('hex');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `a${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
