// The chart library slows sharply with many points. Twelve weeks are drawn day by day, and longer periods more sparsely.
const MOST_POINTS = 90;
const STRETCHES = 52;

/**
 * One point for each equal stretch of days, so that sparse ones survive. It always keeps the first and the last
 * three, which are the latest value and a forecast.
 */
export function thin<Point>(points: readonly Point[], dayOf: (point: Point) => number): readonly Point[] {
  if (points.length <= MOST_POINTS) return points;
  const days = points.map(dayOf);
  const [first = 0] = days;
  const stride = ((days.at(-1) ?? first) - first + 1) / STRETCHES;
  const stretches = days.map((day) => Math.floor((day - first) / stride));
  return points.filter((_, index) => stretches[index] !== stretches[index - 1] || index >= points.length - 3);
}
