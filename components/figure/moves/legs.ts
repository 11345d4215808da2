import { move, type Move, type Setting } from '../move';
import { along, BONES, cos, offset, sin, type Pose } from '../skeleton';
import * as part from './parts';

const { at, flat, mix, onToes, onTorso, swing, HANDS_ON_HIPS, SEATED, STANDING, STANDING_Y, THERE_AND_BACK } =
  part;

function squat(arms: (depth: number) => Pose['arms'], setting?: Setting, deepest = 1): Move {
  return move(
    [[0], [deepest]],
    // The hips go back sooner than they go down.
    (depth) => ({
      hip: [-15 * sin(depth * 90), mix(STANDING_Y, 27, depth ** 1.3)],
      lean: 37 * depth,
      head: 20 * depth,
      legs: [flat(0)],
      arms: arms(depth),
    }),
    setting,
  );
}

function hinge(arms: (depth: number) => Pose['arms'], setting?: Setting): Move {
  return move(
    THERE_AND_BACK,
    (depth) => ({
      hip: [-14 * depth, mix(50.6, 47.6, depth ** 2)],
      lean: 70 * depth,
      legs: [flat(0)],
      arms: arms(depth),
    }),
    { seconds: 1.6, ...setting },
  );
}
const hangingByLegs = (depth: number): Pose['arms'] => [swing(mix(12, -8, depth))];

function splitSquat(arms: Pose['arms'], lowest: number, setting: Setting): Move {
  return move(
    [[45.5], [lowest]],
    (y) => ({ hip: [-4.5, y], lean: 4, legs: [flat(16), onToes(-25, -55)], arms }),
    setting,
  );
}

const AT_WALL = { arms: [swing(0), at(27, 74)] } satisfies Partial<Pose>;

export const LEG_MOVES: Record<string, Move> = {
  'sit-to-stand': move(
    [
      [-21, 29, 2, 20],
      [-21, 29, 36, 80],
      [0, STANDING_Y, 0, 10],
      [-21, 29, 36, 80],
    ],
    (x, y, lean, reach) => ({ hip: [x, y], lean, legs: [flat(0)], arms: [swing(reach, reach + 25)] }),
    { scene: part.chair(-26), seconds: 1.1 },
  ),
  'half-squat': squat((depth) => [swing(130 * depth)], {}, 0.55),
  'bodyweight-squat': squat((depth) => [swing(88 * depth)]),
  'band-squat': squat(() => [onTorso(8, -1)], { held: part.bandUnderFeet }),
  'goblet-squat': squat(() => [onTorso(11, -6)], { held: ({ arms }) => part.dumbbell(arms[0].end, 0) }),
  'barbell-back-squat': squat(() => [{ to: [-6, 1], onTorso: true, bendsOtherWay: true }], {
    held: part.barbell,
  }),
  'wall-sit': move(
    part.HOLD,
    (depth) => ({ hip: [-19, mix(45, 37, depth)], legs: [flat(3)], arms: [swing(8, 30)] }),
    { scene: part.wall(-27) },
  ),
  'leg-press': move(
    THERE_AND_BACK,
    (push) => ({
      hip: [-25, 24],
      lean: -30,
      legs: [at(mix(4, 18, push), mix(35, 40, push), 105)],
      arms: [at(-24, 24)],
    }),
    {
      scene: [
        part.pad([-54, 56], [-31, 16], [-16, 18]),
        part.frame([-28, 16], [-28, 1], [36, 1], [36, 44], [-2, 30]),
      ],
      held: ({ legs: [{ end }] }) => [
        { ...part.disc(end, 4), points: [offset(end, 7, -7), offset(end, 1, 16)] },
      ],
    },
  ),

  'hip-hinge': hinge(() => HANDS_ON_HIPS),
  'band-deadlift': hinge(hangingByLegs, { held: part.bandUnderFeet }),
  'dumbbell-romanian-deadlift': hinge(hangingByLegs, { held: ({ arms }) => [part.disc(arms[0].end, 9)] }),
  'barbell-romanian-deadlift': hinge(hangingByLegs, { held: part.barbell }),
  'glute-bridge': move([[0], [32]], (lift) => ({
    hip: along([-30, 6], 90 + lift, BONES.torso),
    lean: -90 - lift,
    head: -86,
    legs: [flat(23)],
    arms: [swing(80, 90)],
  })),

  'supported-split-squat': splitSquat([HANDS_ON_HIPS[0], part.STEADYING_HAND], 36, { scene: part.SIDE_WALL }),
  'dumbbell-split-squat': splitSquat([swing(0)], 31, { held: part.oneDumbbell }),
  'reverse-lunge': move(
    [[0], [1]],
    (step) => ({
      hip: [-20 * step, mix(STANDING_Y, 31, step ** 2)],
      lean: 8 * step,
      legs: [flat(0), at(-45 * sin(step * 90), mix(3, 10.4, step) + 7 * sin(step * 180), -55 * step)],
      arms: HANDS_ON_HIPS,
    }),
    { seconds: 1.7 },
  ),

  'calf-raise': move(
    [[0], [-40]],
    (heel) => ({
      ...AT_WALL,
      hip: [9 - BONES.foot * cos(heel), STANDING_Y - BONES.foot * sin(heel)],
      legs: [onToes(9, heel)],
    }),
    { scene: part.wall(31), seconds: 1.1 },
  ),
  'standing-hamstring-curl': move(
    [[0], [-115]],
    (shin) => ({ ...STANDING, ...AT_WALL, legs: [swing(shin / 25, shin, shin), flat(0)] }),
    { scene: part.wall(31) },
  ),
  'standing-side-leg-raise': move(
    [[1], [33]],
    (out) => ({ ...STANDING, legs: [swing(out), swing(0)], arms: [swing(38, -48), swing(55, 100)] }),
    { front: true, scene: part.wall(-42) },
  ),
  'seated-knee-extension': move(
    [[0], [82]],
    (shin) => ({ ...SEATED, legs: [swing(86, shin, shin), flat(3)], arms: [swing(2, 25)] }),
    { scene: part.chair(-17) },
  ),
  'seated-leg-curl': move(
    [[80], [-12]],
    (shin) => ({ hip: [-21, 40], lean: -15, legs: [swing(90, shin, shin)], arms: [at(-7, 49)] }),
    {
      scene: [part.pad([-39, 72], [-28, 32], [-8, 33]), part.frame([-24, 32], [-24, 1])],
      held: ({ legs: [{ joint, end }] }) => {
        const shin = (Math.atan2(end[0] - joint[0], joint[1] - end[1]) * 180) / Math.PI;
        return [
          part.disc(along(along(joint, shin, 20), shin - 90, 7), 8),
          part.disc(offset(joint, -5, 8), 7),
        ];
      },
    },
  ),
};
