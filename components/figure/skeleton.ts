/** The figure is 100 tall and faces right. The floor is at 0, and y runs upwards. */
export type Point = readonly [x: number, y: number];

export const BONES = { torso: 30, neck: 12, leg: 24, foot: 9, arm: 16 };
const FRONT_HALF_WIDTH = { shoulder: 9, hip: 5 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const sin = (degrees: number): number => Math.sin(radians(degrees));
export const cos = (degrees: number): number => Math.cos(radians(degrees));

export const offset = ([x, y]: Point, dx: number, dy: number): Point => [x + dx, y + dy];

/** Moves along a limb's angle: 0 is straight down, 90 forwards and 180 up. */
export const along = (from: Point, angle: number, length: number): Point =>
  offset(from, length * sin(angle), -length * cos(angle));

/** A limb is given by its two angles, or by where it ends, which keeps a planted hand or foot still. */
export type Limb = (
  { angles: [upper: number, lower: number] } | { to: Point; onTorso?: boolean; bendsOtherWay?: boolean }
) & {
  /** 0 is flat, and negative points the toes down. */
  foot?: number;
};

export interface Pose {
  hip: Point;
  /** The torso's angle from upright. Positive is forwards. */
  lean?: number;
  /** The head's angle from upright, where it does not follow the torso. */
  head?: number;
  /** The near limb, then the far one. With one, both are alike. From the front, angles are measured outwards. */
  legs: [Limb, Limb?];
  arms: [Limb, Limb?];
  /** Seen from the front, a torso that tips towards us looks this long. */
  torso?: number;
}

export interface Chain {
  root: Point;
  joint: Point;
  end: Point;
  /** How far the end falls short of where it was asked to be. */
  shortBy: number;
}

export interface Skeleton {
  hip: Point;
  shoulder: Point;
  head: Point;
  legs: [near: Chain & { toe: Point }, far: Chain & { toe: Point }];
  arms: [near: Chain, far: Chain];
}

/** `side` is -1 for a mirrored limb. `bend` is 1 where the joint bends forwards, as a knee does. */
function solve(root: Point, limb: Limb, bone: number, bend: number, side: number, lean: number): Chain {
  if ('angles' in limb) {
    const joint = along(root, limb.angles[0] * side, bone);
    return { root, joint, end: along(joint, limb.angles[1] * side, bone), shortBy: 0 };
  }
  const [x, y] = limb.onTorso ? along(along(root, 90 - lean, limb.to[0]), 180 - lean, limb.to[1]) : limb.to;
  const distance = Math.hypot(x - root[0], y - root[1]);
  const direction = (Math.atan2(x - root[0], root[1] - y) * 180) / Math.PI;
  const spread =
    ((Math.acos(Math.min(1, distance / (2 * bone))) * 180) / Math.PI) *
    bend *
    side *
    (limb.bendsOtherWay ? -1 : 1);
  const joint = along(root, direction + spread, bone);
  return {
    root,
    joint,
    end: along(joint, direction - spread, bone),
    shortBy: Math.max(0, distance - 2 * bone),
  };
}

export function skeletonOf(
  { hip, lean = 0, head = lean, torso = BONES.torso, legs, arms }: Pose,
  front: boolean,
): Skeleton {
  const shoulder = along(hip, 180 - lean, torso);
  const sideOf = (index: 0 | 1): number => (front && index === 1 ? -1 : 1);
  const rootOf = (centre: Point, halfWidth: number, index: 0 | 1): Point =>
    offset(centre, front ? halfWidth * sideOf(index) : 0, 0);

  const arm = (index: 0 | 1): Chain =>
    solve(
      rootOf(shoulder, FRONT_HALF_WIDTH.shoulder, index),
      arms[index] ?? arms[0],
      BONES.arm,
      -1,
      sideOf(index),
      lean,
    );
  const leg = (index: 0 | 1): Skeleton['legs'][0] => {
    const limb = legs[index] ?? legs[0];
    const chain = solve(rootOf(hip, FRONT_HALF_WIDTH.hip, index), limb, BONES.leg, 1, sideOf(index), lean);
    return {
      ...chain,
      toe: along(chain.end, (90 + (limb.foot ?? 0)) * sideOf(index), front ? 3 : BONES.foot),
    };
  };
  return {
    hip,
    shoulder,
    head: along(shoulder, 180 - head, (BONES.neck * torso) / BONES.torso),
    legs: [leg(0), leg(1)],
    arms: [arm(0), arm(1)],
  };
}
