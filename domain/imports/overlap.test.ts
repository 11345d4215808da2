import { expect, test } from 'vitest';
import { duplicateOf, isCoveredBy } from './overlap';

const at = (minute) => new Date(Date.UTC(2027, 0, 1, 9, minute)).toISOString();
const span = (from, to, more = {}) => ({ startedAt: at(from), endedAt: at(to), hasSets: false, ...more });

test('of an import’s 60 minutes, 48 shared is not enough and 49 is', () => {
  expect(isCoveredBy(span(0, 60), span(12, 90))).toBe(false);
  expect(isCoveredBy(span(0, 60), span(11, 90))).toBe(true);
});

test('overlap is measured against the import, and one of unknown length is never covered', () => {
  expect(isCoveredBy(span(0, 60), span(10, 20))).toBe(false);
  expect(isCoveredBy(span(10, 20), span(0, 60))).toBe(true);
  expect(isCoveredBy(span(10, 10), span(0, 60))).toBe(false);
});

test('her own workout wins, then the import with sets, then the first', () => {
  const [watch, strong] = [
    span(0, 60, { origin: 'watch' }),
    span(0, 60, { origin: 'strong', hasSets: true }),
  ];
  expect(duplicateOf(strong, span(0, 60, { origin: null }))).toBe('arriving');
  expect(duplicateOf(strong, watch)).toBe('held');
  expect(duplicateOf(watch, strong)).toBe('arriving');
  expect(duplicateOf({ ...strong, origin: 'hevy' }, strong)).toBe('arriving');
  expect(duplicateOf(watch, watch)).toBeUndefined();
});
