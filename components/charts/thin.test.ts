import { expect, test } from 'vitest';
import { thin } from './thin';

const daysFrom = (first, length) => Array.from({ length }, (_, index) => first + index);
const thinned = (days) => thin(days, (day) => day);

test('twelve weeks of daily points are all kept', () => {
  expect(thinned(daysFrom(0, 85))).toHaveLength(85);
});

test('a long history keeps its ends, and the sparse points of its early years', () => {
  const kept = thinned([0, 300, 600, ...daysFrom(1400, 400)]);
  expect(kept.slice(0, 4)).toEqual([0, 300, 600, 1400]);
  expect(kept.slice(-3)).toEqual([1797, 1798, 1799]);
  expect(kept.length).toBeLessThan(56);
});
