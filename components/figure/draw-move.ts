import type { Move, Stroke } from './move';
import type { Box, Shape } from './shape';
import { offset, skeletonOf, type Chain, type Point, type Skeleton } from './skeleton';

function limbs({ legs, arms }: Skeleton, index: 0 | 1, ink: Stroke['ink']): { leg: Stroke[]; arm: Stroke[] } {
  const { root, joint, end, toe } = legs[index];
  const arm: Chain = arms[index];
  return {
    leg: [
      { ink, width: 8.5, points: [root, joint] },
      { ink, width: 6, points: [joint, end, toe] },
    ],
    arm: [{ ink, width: 5, points: [arm.root, arm.joint, arm.end] }],
  };
}

function strokesAt(move: Move, position: number): Stroke[] {
  const { front = false, scene = [] } = move;
  const skeleton = skeletonOf(move.poseAt(position), front);
  const { hip, shoulder, head } = skeleton;
  const [near, far] = [limbs(skeleton, 0, 'text'), limbs(skeleton, 1, front ? 'text' : 'secondary')];
  const trunk: Point[] = front
    ? [
        offset(shoulder, -5, -1),
        offset(shoulder, 5, -1),
        offset(hip, 3.5, 2),
        offset(hip, -3.5, 2),
        offset(shoulder, -5, -1),
      ]
    : [hip, shoulder];
  const torso: Stroke = { ink: 'accent', width: front ? 11 : 12, points: trunk };
  const body = front
    ? [...far.leg, ...near.leg, torso, ...far.arm]
    : [...far.arm, ...far.leg, torso, ...near.leg];
  return [
    ...scene,
    ...body,
    { ink: 'text', width: 13, points: [head] },
    ...near.arm,
    ...(move.held?.(skeleton) ?? []),
  ];
}

const SAMPLES_A_KEY = 6;
const MARGIN = 5;
// Without a least height, a figure that is lying down would be drawn twice the size of one standing.
const LEAST_HEIGHT = 78;

export const samplesOf = ({ keyCount }: Move): number[] =>
  Array.from({ length: keyCount * SAMPLES_A_KEY * 2 }, (_, index) => index / SAMPLES_A_KEY / 2);

/** The frame that holds the figure at each of `positions`. SVG's y runs downwards. */
export function frameOf(move: Move, positions: number[]): Box {
  const edges = positions
    .flatMap((position) => strokesAt(move, position))
    .flatMap(({ points, width }) => points.map(([x, y]) => ({ x, y, reach: width / 2 + MARGIN })));
  const left = Math.min(...edges.map(({ x, reach }) => x - reach));
  const right = Math.max(...edges.map(({ x, reach }) => x + reach));
  const top = Math.max(LEAST_HEIGHT, ...edges.map(({ y, reach }) => y + reach));
  return { x: left, y: -top, width: right - left, height: top + MARGIN };
}

const coordinates = ([x, y]: Point): string => `${x.toFixed(1)} ${(-y).toFixed(1)}`;

export function shapesAt(move: Move, position: number, { x, width }: Box): Shape[] {
  const floor: Stroke = {
    ink: 'borderStrong',
    width: 2,
    points: [
      [x + 1, -1],
      [x + width - 1, -1],
    ],
  };
  return [floor, ...strokesAt(move, position)].map(({ points, ...look }) => ({
    ...look,
    d: `M${points.map(coordinates).join('L')}l0 0.01`,
  }));
}

/** The pose that says most: the far end of the movement. */
export const tellingPosition = ({ cyclic }: Move): number => (cyclic ? 0 : 1);
