export const DECIMAL_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((size) => [
  size,
  2 * size,
  5 * size,
]);
/** In pounds. Each divides a stone, or is a whole number of them. */
export const STONE_STEPS = [1, 2, 7, 14, 28, 70, 140];
export const SECOND_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800, 3600];

// Chart-kit cannot be told where to put its ticks, but over a span in this range it marks every whole number.
const SPAN = { min: 3, max: 5.5 };
const MARGIN = 0.15;

export interface Axis {
  /** Values are drawn divided by this, so that the ticks fall on its multiples. */
  step: number;
  /** In steps. */
  min: number;
  max: number;
}

/** Fits an axis to the values, in the smallest of `steps` that will cover them. */
export function axisFor(values: readonly number[], steps: readonly number[]): Axis {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const spanIn = (size: number): number => (high - low) / size + 2 * MARGIN;
  const step = steps.find((size) => spanIn(size) <= SPAN.max) ?? Math.max(...steps);
  const span = Math.max(SPAN.min, spanIn(step));
  const min = Math.max(low < 0 ? -Infinity : 0, (low + high) / 2 / step - span / 2);
  return { step, min, max: min + span };
}
