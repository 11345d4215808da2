import type { IsoDate } from '../calendar';
import { EPSILON, fromMetric, toMetric, type BodyUnit } from '../units/convert';

// Stone is counted in pounds, so 7 is half a stone.
const STEPS: Record<BodyUnit, number[]> = {
  kg: [1, 2, 5, 10, 25, 50],
  lb: [2, 5, 10, 25, 50, 100],
  st: [3.5, 7, 14, 28, 56, 112],
};
const MOST_MILESTONES = 6;
// Any nearer to the start or the target than this share of a step, and it would not feel like one of its own.
const LEAST_GAP = 0.35;

export interface Milestone {
  kg: number;
  reachedOn: IsoDate | null;
}

/** Round numbers in her own unit on the way to the target, and then the target. `weighIns` are those since the start, oldest first. */
export function milestonesOf(
  { start, target }: { start: number; target: number },
  unit: BodyUnit,
  weighIns: readonly { date: IsoDate; value: number }[],
): Milestone[] {
  const direction = Math.sign(target - start) || 1;
  // Turned so that the goal always runs upwards.
  const [from, to] = [fromMetric(start, unit) * direction, fromMetric(target, unit) * direction];
  const step = STEPS[unit].find((size) => (to - from) / size <= MOST_MILESTONES) ?? to - from;
  const marks: number[] = [];
  for (let mark = Math.ceil(from / step + LEAST_GAP) * step; mark < to - step * LEAST_GAP; mark += step)
    marks.push(toMetric(mark * direction, unit));
  return [...marks, target].map((kg) => ({
    kg,
    reachedOn: weighIns.find(({ value }) => (value - kg) * direction >= -EPSILON)?.date ?? null,
  }));
}
