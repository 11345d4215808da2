import { dateOfDay, dayNumber, type IsoDate } from '../calendar';
import { sum } from '../collections';
import type { WithId } from '../records/definition';
import { weighInsOf, type Measurement } from './measurement';

/** A weight on a day number, which is quicker to loop over than a date. */
export interface DayWeight {
  day: number;
  kg: number;
}

/** Each day's last weigh-in, oldest first. */
export function dailyWeights(measurements: readonly WithId<Measurement>[]): DayWeight[] {
  return weighInsOf(measurements)
    .filter(({ date }, index, all) => date !== all[index + 1]?.date)
    .map(({ date, valueMetric }) => ({ day: dayNumber(date), kg: valueMetric }));
}

const SMOOTHING = 0.1;

/** The trend on each day that has a weigh-in. Days between are filled in a straight line, so a gap does not hold it back. */
export function trendOf(weights: readonly DayWeight[]): DayWeight[] {
  let trend = weights[0]?.kg ?? 0;
  return weights.map(({ day, kg }, index) => {
    const before = weights[index - 1] ?? { day, kg };
    const gap = day - before.day;
    for (let step = 1; step <= gap; step++)
      trend += SMOOTHING * (before.kg + ((kg - before.kg) * step) / gap - trend);
    return { day, kg: trend };
  });
}

export const between = (weights: readonly DayWeight[], from: number, to: number): DayWeight[] =>
  weights.filter(({ day }) => day >= from && day <= to);

export const spanOf = (weights: readonly DayWeight[]): number =>
  (weights.at(-1)?.day ?? 0) - (weights[0]?.day ?? 0);

export interface Fit {
  kgAWeek: number;
  /** The standard error of `kgAWeek`. */
  error: number;
  kgOn(day: number): number;
}

/** The least-squares line through three or more weights on different days. */
export function fitLine(weights: readonly DayWeight[]): Fit {
  const meanDay = sum(weights.map(({ day }) => day)) / weights.length;
  const meanKg = sum(weights.map(({ kg }) => kg)) / weights.length;
  const spread = sum(weights.map(({ day }) => (day - meanDay) ** 2));
  const slope = sum(weights.map(({ day, kg }) => (day - meanDay) * (kg - meanKg))) / spread;
  const kgOn = (day: number): number => meanKg + slope * (day - meanDay);
  const scatter = sum(weights.map(({ day, kg }) => (kg - kgOn(day)) ** 2)) / (weights.length - 2);
  return { kgAWeek: slope * 7, error: Math.sqrt(scatter / spread) * 7, kgOn };
}

export const PACE_WINDOW_DAYS = 28;
const PACE_NEEDS = { weighIns: 4, days: 14 };

/** With too little data, how many more weigh-ins are needed and the earliest date for the last of them. */
export type Pace = { fit: Fit } | { fit?: undefined; weighInsNeeded: number; notBefore: IsoDate };

export function paceOf(weights: readonly DayWeight[], today: IsoDate): Pace {
  const now = dayNumber(today);
  const recent = between(weights, now - PACE_WINDOW_DAYS + 1, now);
  if (recent.length >= PACE_NEEDS.weighIns && spanOf(recent) >= PACE_NEEDS.days)
    return { fit: fitLine(recent) };
  const firstFreeDay = recent.at(-1)?.day === now ? now + 1 : now;
  // Only those still in the window on the day of the last weigh-in will count.
  for (let last = firstFreeDay; ; last++) {
    const kept = between(recent, last - PACE_WINDOW_DAYS + 1, now);
    const weighInsNeeded = Math.max(1, PACE_NEEDS.weighIns - kept.length);
    if (last - (kept[0]?.day ?? now) >= PACE_NEEDS.days && last - firstFreeDay + 1 >= weighInsNeeded)
      return { weighInsNeeded, notBefore: dateOfDay(last) };
  }
}
