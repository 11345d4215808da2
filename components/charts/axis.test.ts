import { expect, test } from 'vitest';
import { axisFor, DECIMAL_STEPS, STONE_STEPS } from './axis';

function ticksFor(values, steps) {
  const { step, min, max } = axisFor(values, steps);
  const first = Math.ceil(min);
  return Array.from({ length: Math.floor(max) - first + 1 }, (_, index) => (first + index) * step);
}

test('an axis in stone is marked in half stones, or in even pounds when it is short', () => {
  expect(ticksFor([191, 168], STONE_STEPS)).toEqual([168, 175, 182, 189]);
  expect(ticksFor([191, 183.4], STONE_STEPS)).toEqual([184, 186, 188, 190]);
});

test('level values sit in the middle, and a small load draws nothing below zero', () => {
  expect(ticksFor([80, 80], DECIMAL_STEPS)).toEqual([79, 80, 81]);
  expect(ticksFor([0.5, 1], DECIMAL_STEPS)).toEqual([0, 1, 2, 3]);
});

test.each([0.1, 5.2, 5.3, 11, 40, 900, 20_000])('a range of %d fits inside a few ticks', (range) => {
  const { step, min, max } = axisFor([60, 60 + range], DECIMAL_STEPS);
  expect(min * step).toBeLessThan(60);
  expect(max * step).toBeGreaterThan(60 + range);
  expect(max - min).toBeGreaterThan(2.9);
  expect(max - min).toBeLessThan(5.6);
});
