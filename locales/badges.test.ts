import { expect, test } from 'vitest';
import { badges } from './en/badges';

test('no rule of a badge says "you", since a coach reads it about a member', () => {
  const texts = [...Object.values(badges.rule), ...Object.values(badges.detail)];
  expect(texts.filter((text) => /\byour?\b/i.test(text))).toEqual([]);
});
