import { dayNumber, type IsoDate } from '@/domain/calendar';

// The chart library slows sharply with many points, and a phone cannot tell more than this apart.
const MOST_POINTS = 90;

/**
 * One point for each equal stretch of dates, so that sparse ones survive. It always keeps the first and the last
 * three, which are the latest value and a forecast.
 */
export function thin<Point extends { date: IsoDate }>(points: readonly Point[]): readonly Point[] {
  if (points.length <= MOST_POINTS) return points;
  const days = points.map(({ date }) => dayNumber(date));
  const [first = 0] = days;
  const stride = ((days.at(-1) ?? first) - first + 1) / MOST_POINTS;
  const stretches = days.map((day) => Math.floor((day - first) / stride));
  return points.filter((_, index) => stretches[index] !== stretches[index - 1] || index >= points.length - 3);
}
