import { move, type Move, type Setting } from '../move';
import { along, BONES, cos, sin, type Limb, type Point, type Pose } from '../skeleton';
import * as part from './parts';

const { at, bothSides, flat, frame, mix, swing, ANKLE_Y, EACH_SIDE, ROUND, SEATED, STANDING } = part;

/** The hips' height over a straight leg whose foot is `reach` to one side. */
const hipsOver = (reach: number): number => ANKLE_Y + Math.sqrt((2 * BONES.leg - 0.1) ** 2 - reach ** 2);

function walk(stride: number, seconds: number, arm: (forward: number) => Limb, held?: Setting['held']): Move {
  const foot = (phase: number): Limb =>
    at(
      stride * cos(phase),
      ANKLE_Y + 6 * Math.max(0, -sin(phase)),
      16 * Math.max(0, cos(phase)) ** 3 - 22 * Math.max(0, -sin(phase)),
    );
  return move(
    ROUND,
    (phase) => ({
      hip: [0, hipsOver(stride * cos(phase))],
      lean: 3,
      legs: [foot(phase), foot(phase + 180)],
      arms: [arm(-cos(phase)), arm(cos(phase))],
    }),
    {
      cyclic: true,
      seconds,
      held,
    },
  );
}

const looseArm = (forward: number): Limb => swing(18 * forward, 18 * forward + 14);
const pumpingArm = (forward: number): Limb => swing(32 * forward - 5, 32 * forward + 72);
const pumpingArms = (turn: number): Pose['arms'] => [pumpingArm(-turn), pumpingArm(turn)];
const punches = (turn: number): Pose['arms'] =>
  bothSides(turn, (out) => swing(mix(18, 78, out), mix(158, 98, out)));
const QUICK = { seconds: 0.45 };
const CRANK: Point = [2, 20];

export const CARDIO_MOVES: Record<string, Move> = {
  'easy-walk': walk(12, 1.4, looseArm),
  'walk-for-distance': walk(14, 1.2, looseArm),
  'brisk-walk': walk(16, 0.95, pumpingArm),
  'farmers-carry': walk(9, 1.2, () => swing(0), part.oneDumbbell),
  'march-on-the-spot': move(
    EACH_SIDE,
    (turn) => ({
      ...STANDING,
      legs: bothSides(turn, (lift) => swing(68 * lift, -6 * lift)),
      arms: pumpingArms(turn),
    }),
    QUICK,
  ),
  'seated-march': move(
    EACH_SIDE,
    (turn) => ({
      ...SEATED,
      legs: bothSides(turn, (lift) => swing(mix(85.5, 114, lift), 0)),
      arms: pumpingArms(turn),
    }),
    { ...QUICK, scene: part.chair(-26) },
  ),
  'seated-punches': move(EACH_SIDE, (turn) => ({ ...SEATED, arms: punches(turn) }), {
    ...QUICK,
    scene: part.chair(-23),
  }),
  'shadow-boxing': move(
    EACH_SIDE,
    (turn) => ({ hip: [0, 48.3], lean: 5, legs: [flat(-11), flat(10)], arms: punches(turn) }),
    { seconds: 0.35 },
  ),
  'side-step': move(
    [
      [-19, -9],
      [-19, 19],
      [9, 19],
      [-19, 19],
    ],
    (left, right) => ({
      hip: [(left + right) / 2, hipsOver((right - left) / 2 - 5)],
      legs: [flat(right), flat(left)],
      arms: [swing(4 + (right - left) * 0.6)],
    }),
    { front: true, seconds: 0.55 },
  ),
  'step-jack': move(
    EACH_SIDE,
    (turn) => ({
      ...STANDING,
      legs: bothSides(turn, (out) => swing(22 * out, 22 * out, -70 * out)),
      arms: [swing(mix(8, 155, Math.abs(turn)))],
    }),
    {
      front: true,
      seconds: 0.65,
    },
  ),
  'exercise-bike': move(
    ROUND,
    (phase) => ({
      hip: [-14, 54],
      lean: 18,
      legs: [{ to: along(CRANK, -phase, 8) }, { to: along(CRANK, 180 - phase, 8) }],
      arms: [at(22, 68)],
    }),
    {
      cyclic: true,
      seconds: 1.1,
      scene: [
        part.pad([-21, 46], [-9, 46]),
        frame([-15, 46], [-2, 2], [-22, 2], [34, 2], [26, 64], [21, 66]),
        { ink: 'borderStrong', width: 26, points: [[8, 18]] },
      ],
    },
  ),

  'arm-circle': move(ROUND, (phase) => ({ ...part.STANDING_FRONT, arms: [swing(90 + 11 * sin(phase))] }), {
    front: true,
    cyclic: true,
    seconds: 1.1,
    scene: [-41, 41].map((x) =>
      part.band(
        ...Array.from({ length: 13 }, (_, step): Point => [
          x + 4.5 * cos(step * 30),
          81 + 8 * sin(step * 30),
        ]),
      ),
    ),
  }),
  'leg-swing': move(
    [[-20], [36]],
    (angle) => ({
      ...STANDING,
      legs: [swing(angle + 12, angle - 12, angle / 2), flat(0)],
      arms: [part.HANDS_ON_HIPS[0], part.STEADYING_HAND],
    }),
    {
      seconds: 0.8,
      scene: part.SIDE_WALL,
    },
  ),
  'heel-dig': move(
    EACH_SIDE,
    (turn) => ({
      hip: [0, hipsOver(18 * turn)],
      legs: bothSides(turn, (out) => at(18 * out, ANKLE_Y, 48 * out)),
      arms: pumpingArms(turn),
    }),
    { seconds: 0.55 },
  ),
};
