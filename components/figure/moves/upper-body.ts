import { move, type Move, type Setting } from '../move';
import { along, BONES, offset, type Limb, type Point, type Pose } from '../skeleton';
import * as part from './parts';

const { at, band, flat, frame, inLine, mix, swing, STANDING, STANDING_FRONT, THERE_AND_BACK } = part;

type Angles = [upper: number, lower: number];

/** Only the arms move, from one pair of angles to another. */
function armMove(body: Omit<Pose, 'arms'>, from: Angles, to: Angles, setting?: Setting): Move {
  return move([from, to], (upper, lower) => ({ ...body, arms: [swing(upper, lower)] }), setting);
}

const overhead = (from: Angles, to: Angles, setting?: Setting): Move =>
  armMove(STANDING_FRONT, from, to, { front: true, ...setting });

export function fromKnees(lean: number, arm: Limb): Pose {
  return {
    hip: along([-25, 4.3], 180 - lean, BONES.leg),
    lean,
    legs: [swing(-lean, -92, -178)],
    arms: [arm],
  };
}
export const TOES: Point = [-45, 11.5];
export const ON_BACK = { hip: [0, 6], lean: -90, head: -86, legs: [flat(27)] } satisfies Partial<Pose>;

const benchPress = (held: Setting['held']): Move =>
  armMove({ hip: [0, 28], lean: -90, legs: [flat(25)] }, [178, 180], [58, 178], {
    scene: part.bench(-50, 8, 19.5),
    held,
  });

export const UPPER_BODY_MOVES: Record<string, Move> = {
  'wall-push-up': move([[14], [26]], (lean) => ({ ...inLine([0, 3], lean), arms: [at(49, 73)] }), {
    scene: part.wall(53),
  }),
  'knee-push-up': move([[57.5], [77]], (lean) => fromKnees(lean, at(21, 2.5))),
  'push-up': move([[74], [87]], (lean) => ({ ...inLine(TOES, lean, -75), arms: [at(27, 2.5)] })),
  'band-chest-press': armMove(STANDING, [-30, 105], [84, 90], {
    held: ({ shoulder, arms }) => [band(offset(shoulder, -6, -6), arms[0].end)],
  }),
  'dumbbell-floor-press': armMove(ON_BACK, [178, 180], [80, 178], { held: part.oneDumbbell }),
  'dumbbell-bench-press': benchPress(part.oneDumbbell),
  'barbell-bench-press': benchPress(part.barbell),

  'wall-slide': overhead([85, 178], [150, 172], {
    scene: [-2, -1, 0, 1, 2].map((column) => ({
      ink: 'raised',
      width: 22,
      points: [
        [column * 13, 11],
        [column * 13, 106],
      ],
    })),
  }),
  'band-overhead-press': overhead([35, 178], [168, 178], { held: part.bandUnderFeet }),
  'dumbbell-shoulder-press': overhead([45, 178], [168, 178], { held: part.twoDumbbells }),
  'standing-w-pulldown': overhead([165, 175], [35, 158]),
  'band-pulldown': overhead([155, 162], [38, 128], { held: ({ arms }) => [band(arms[0].end, arms[1].end)] }),
  'bent-over-t-raise': armMove({ hip: [0, 49], torso: 13, legs: [at(9, 3), at(-9, 3)] }, [14, 12], [88, 90], {
    front: true,
  }),

  'shoulder-blade-squeeze': armMove(STANDING, [4, 92], [-32, 72]),
  'band-row': move(
    [
      [9, 24],
      [-12, 20],
    ],
    (x, y) => ({ hip: [-20, 6], legs: [at(26.5, 4, 78)], arms: [at(x, y)] }),
    {
      held: ({ arms, legs }) => [band(arms[0].end, offset(legs[0].end, 5, 5))],
    },
  ),
  'seated-cable-row': move(
    [
      [10, 41],
      [-11, 35],
    ],
    (x, y) => ({ hip: [-20, 21], legs: [at(25, 17, 75)], arms: [at(x, y)] }),
    {
      scene: [...part.bench(-34, 0, 12.5), frame([29, 10], [34, 29]), frame([31, 18], [50, 1], [50, 80])],
      held: ({ arms }) => [band(arms[0].end, [50, 36]), part.disc(arms[0].end, 5)],
    },
  ),
  'one-arm-dumbbell-row': move(
    THERE_AND_BACK,
    (pull) => ({
      hip: [-12, 45],
      lean: 62,
      legs: [flat(-26), flat(6)],
      arms: [swing(-98 * pull, -6 * pull), at(3, 33)],
    }),
    { held: part.oneDumbbell },
  ),
  'lat-pulldown': move(
    [[88], [58]],
    (y) => ({ hip: [-10, 29], lean: -9, legs: [flat(14)], arms: [at(-3, y)] }),
    {
      scene: [...part.bench(-22, 2, 20.5), frame([36, 1], [36, 102], [-3, 102]), part.pad([8, 36], [13, 36])],
      held: ({ arms }) => [band(arms[0].end, [-3, 102]), part.disc(arms[0].end, 6)],
    },
  ),
  'assisted-pull-up': move(
    THERE_AND_BACK,
    (pull) => ({
      hip: [mix(2, -1, pull), mix(41, 65, pull)],
      lean: -7 * pull,
      legs: [swing(4, -90, -170)],
      arms: [at(7, 102)],
    }),
    {
      seconds: 1.6,
      scene: [frame([30, 1], [30, 102], [7, 102])],
      held: ({ legs: [{ joint }] }) => [
        { ...part.disc(joint, 4), points: [offset(joint, -20, -6.5), [30, joint[1] - 6.5]] },
      ],
    },
  ),
  'dumbbell-biceps-curl': armMove(STANDING, [2, 8], [8, 150], {
    held: ({ arms }) => [part.disc(arms[0].end, 9)],
  }),
};
