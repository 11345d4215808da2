import type { Shape } from './shape';
import type { Point, Pose, Skeleton } from './skeleton';

/** A line with round ends. One with a single point is a disc. */
export interface Stroke extends Pick<Shape, 'ink'> {
  points: Point[];
  width: number;
}

export interface Setting {
  front?: boolean;
  /** From one key pose to the next. */
  seconds?: number;
  /** Runs evenly from the first key pose to the second and starts again, as walking does. */
  cyclic?: boolean;
  /** Furniture, behind the figure. */
  scene?: Stroke[];
  /** Whatever moves with her. */
  held?(skeleton: Skeleton): Stroke[];
}

export interface Move extends Setting {
  keyCount: number;
  /** At 0 the first key pose, at 1 the second, and so on round again. */
  poseAt(position: number): Pose;
}

/** Each key pose is a few numbers, from which `pose` builds the body, so every pose between them is a possible one too. */
export function move(
  keys: readonly number[][],
  pose: (...key: number[]) => Pose,
  setting: Setting = {},
): Move {
  const keyCount = setting.cyclic ? 1 : keys.length;
  return {
    ...setting,
    keyCount,
    poseAt(position) {
      const index = Math.floor(position) % keyCount;
      const part = position % 1;
      const share = setting.cyclic ? part : (1 - Math.cos(part * Math.PI)) / 2;
      const to = keys[(index + 1) % keys.length] ?? [];
      const between = (keys[index] ?? []).map((from, at) => from + ((to[at] ?? from) - from) * share);
      return pose(...between);
    },
  };
}
