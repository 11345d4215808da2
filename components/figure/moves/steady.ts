import { move, type Move, type Setting } from '../move';
import type { Pose } from '../skeleton';
import * as part from './parts';
import { fromKnees, ON_BACK, TOES } from './upper-body';

const {
  at,
  bothSides,
  flat,
  inLine,
  mix,
  swing,
  EACH_SIDE,
  HANDS_ON_HIPS,
  HOLD,
  SEATED,
  STANDING,
  THERE_AND_BACK,
} = part;

/** A held position, in which only her breath moves. */
const still = (pose: (breath: number) => Pose, setting?: Setting): Move =>
  move(THERE_AND_BACK, pose, { seconds: 2, ...setting });
const stretch = (pose: (depth: number) => Pose, setting?: Setting): Move => move(HOLD, pose, setting);

const ON_FOREARMS = swing(0, 90);
const BY_WALL = { arms: [swing(4, 10), part.STEADYING_HAND] } satisfies Partial<Pose>;

/** Core work, balance and stretches. */
export const STEADY_MOVES: Record<string, Move> = {
  'dead-bug': move(
    EACH_SIDE,
    (turn) => ({
      ...ON_BACK,
      arms: bothSides(turn, (reach) => swing(mix(180, 256, reach))),
      legs: bothSides(-turn, (reach) => swing(mix(178, 104, reach), mix(90, 100, reach), 75)),
    }),
    { seconds: 1.5 },
  ),
  'bird-dog': move(
    EACH_SIDE,
    (turn) => ({
      hip: [-15, 28.3],
      lean: 78,
      arms: bothSides(turn, (reach) => swing(98 * reach)),
      legs: bothSides(-turn, (reach) => swing(-88 * reach, -91, mix(-178, -100, reach))),
    }),
    { seconds: 1.5 },
  ),
  'wall-plank': still((breath) => ({ ...inLine([0, 3], 20 + breath * 0.4), arms: [swing(80, 180)] }), {
    scene: part.wall(47),
  }),
  'knee-plank': still((breath) => fromKnees(74.6 - breath * 0.6, ON_FOREARMS)),
  plank: still((breath) => ({ ...inLine(TOES, 84.7 - breath * 0.4, -75), arms: [ON_FOREARMS] })),

  'tandem-stand': still((sway) => ({ ...BY_WALL, hip: [sway - 0.5, 50.2], legs: [flat(7), flat(-7.5)] }), {
    scene: part.SIDE_WALL,
  }),
  'single-leg-stand': stretch(
    (lift) => ({
      ...BY_WALL,
      hip: [0, 50.6],
      legs: [swing(4 + 34 * lift, -4 - 32 * lift, -8 * lift), flat(0)],
    }),
    { scene: part.SIDE_WALL },
  ),

  'calf-stretch': stretch(
    (depth) => {
      const { hip, legs } = inLine([-28, 3], mix(22, 29, depth));
      return { hip, lean: 20, legs: [legs[0], flat(8)], arms: [at(30, 75)] };
    },
    { scene: part.wall(34) },
  ),
  'standing-hamstring-stretch': stretch((depth) => ({
    hip: [-8, 44],
    lean: mix(8, 50, depth),
    legs: [at(18, 3.7, 50), flat(-8)],
    arms: [swing(mix(0, -42, depth), mix(25, -15, depth))],
  })),
  'seated-hamstring-stretch': stretch(
    (depth) => ({
      ...SEATED,
      lean: 36 * depth,
      legs: [at(19.6, 3.5, 55), flat(1)],
      arms: [swing(mix(8, -30, depth), mix(45, 25, depth))],
    }),
    {
      scene: part.chair(-28),
    },
  ),
  'hip-flexor-stretch': stretch((depth) => ({
    hip: [mix(-4, 1, depth), mix(46, 42.5, depth)],
    lean: -4 * depth,
    legs: [part.onToes(-26, -50), flat(15)],
    arms: HANDS_ON_HIPS,
  })),
  'chest-stretch': stretch((depth) => ({
    ...STANDING,
    lean: -4 * depth,
    head: -10 * depth,
    arms: [swing(mix(-22, -38, depth), mix(-2, -24, depth))],
  })),
  'upper-back-stretch': stretch((depth) => ({
    hip: [-2 * depth, 50.6],
    legs: [flat(0)],
    lean: 9 * depth,
    head: 36 * depth,
    arms: [swing(mix(50, 86, depth), mix(112, 90, depth))],
  })),
};
