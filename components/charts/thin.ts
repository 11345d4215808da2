// The chart library slows sharply with many points, and a phone cannot tell more than this apart.
const MOST_POINTS = 90;

/** Evenly spaced points, always with the first and the last three, which are the latest value and a forecast. */
export function thin<Point>(points: readonly Point[]): Point[] {
  const stride = Math.ceil(points.length / MOST_POINTS);
  return points.filter((_, index) => index % stride === 0 || index >= points.length - 3);
}
