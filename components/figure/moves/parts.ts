import type { Stroke } from '../move';
import { along, BONES, cos, offset, sin, type Limb, type Point, type Pose, type Skeleton } from '../skeleton';

export const at = (x: number, y: number, foot = 0): Limb => ({ to: [x, y], foot });
export const swing = (upper: number, lower = upper, foot = 0): Limb => ({ angles: [upper, lower], foot });

/** A hand that rides with the torso, so far in front of the shoulder and so far above it. */
export const onTorso = (forward: number, up: number): Limb => ({ to: [forward, up], onTorso: true });

export const ANKLE_Y = 3;
export const STANDING_Y = ANKLE_Y + 2 * BONES.leg - 0.05;
export const flat = (x: number): Limb => at(x, ANKLE_Y);
export const onToes = (toeX: number, angle: number): Limb =>
  at(toeX - BONES.foot * cos(angle), ANKLE_Y - BONES.foot * sin(angle), angle);

export const HANDS_ON_HIPS: Pose['arms'] = [onTorso(1, -25)];
export const STANDING = { hip: [0, STANDING_Y], legs: [flat(0)] } satisfies Partial<Pose>;
export const STANDING_FRONT = { hip: [0, STANDING_Y], legs: [swing(4)] } satisfies Partial<Pose>;
export const SEATED = { hip: [-21, 29], legs: [flat(3)] } satisfies Partial<Pose>;

/** A body in one line, tilted from its ankles. */
export const inLine = (ankle: Point, lean: number, foot = 0): Omit<Pose, 'arms'> => ({
  hip: along(ankle, 180 - lean, 2 * BONES.leg),
  lean,
  legs: [swing(-lean, -lean, foot)],
});

/** Key poses for one side and then the other. `sides` turns one into how far each has moved. */
export const EACH_SIDE = [[0], [1], [0], [-1]];
const sides = (turn: number): [near: number, far: number] => [Math.max(0, turn), Math.max(0, -turn)];
export const bothSides = (turn: number, limb: (amount: number) => Limb): [Limb, Limb] => [
  limb(sides(turn)[0]),
  limb(sides(turn)[1]),
];

export const THERE_AND_BACK = [[0], [1]];
export const HOLD = [[0], [1], [1], [1], [1]];
export const ROUND = [[0], [360]];
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const frame = (...points: Point[]): Stroke => ({ ink: 'outline', width: 3, points });
export const pad = (...points: Point[]): Stroke => ({ ink: 'outline', width: 5, points });
export const wall = (x: number): Stroke[] => [frame([x, 1], [x, 104])];
/** A wall on her far side, for a steadying hand. */
export const SIDE_WALL: Stroke[] = [-1, 1].map((side) => ({
  ink: 'raised',
  width: 24,
  points: [
    [14 + side * 11, 12],
    [14 + side * 11, 90],
  ],
}));
export const STEADYING_HAND = at(20, 66);
export const chair = (x: number): Stroke[] => [
  frame([x - 12, 54], [x - 11, 1]),
  frame([x - 11, 22], [x + 11, 22], [x + 11, 1]),
];
export const bench = (from: number, to: number, top: number): Stroke[] => [
  pad([from, top], [to, top]),
  frame([from + 5, top], [from + 5, 1]),
  frame([to - 5, top], [to - 5, 1]),
];

const kit = (width: number, ...points: Point[]): Stroke => ({ ink: 'teal', width, points });
export const band = (...points: Point[]): Stroke => kit(1.8, ...points);
export const disc = (centre: Point, width: number): Stroke => kit(width, centre);

/** Lying across the picture at an angle of 90, and upright at 0. */
export function dumbbell(hand: Point, angle = 90): Stroke[] {
  const ends = [-5, 5].map((length) => along(hand, angle, length));
  return [
    kit(2.2, ...ends),
    ...ends.map((end) => kit(3.6, along(end, angle + 90, 2.5), along(end, angle + 90, -2.5))),
  ];
}

export const oneDumbbell = ({ arms }: Skeleton): Stroke[] => dumbbell(arms[0].end);
export const twoDumbbells = ({ arms }: Skeleton): Stroke[] => arms.flatMap(({ end }) => dumbbell(end));
/** Seen end on, a barbell is its plate. It is drawn as a ring, so that it hides nothing. */
export function barbell({ arms: [{ end }] }: Skeleton): Stroke[] {
  return [kit(2.2, ...Array.from({ length: 19 }, (_, index) => along(end, index * 20, 9))), disc(end, 4.5)];
}
export const bandUnderFeet = ({ arms, legs }: Skeleton): Stroke[] =>
  ([0, 1] as const).map((index) => band(arms[index].end, offset(legs[index].toe, -3, -2)));
