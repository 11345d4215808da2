import {
  between,
  fitLine,
  paceOf,
  spanOf,
  trendOf,
  type DayWeight,
  type Fit,
  type Pace,
} from '../body/trend';
import { addDays, dayNumber, type IsoDate } from '../calendar';
import { EPSILON } from '../units/convert';
import type { Goal } from './goal';
import { UNSAFE_KG_A_WEEK } from './safety';

const LEAST_MARGIN = 0.25;
const FURTHEST_WEEKS = 104;

export interface Forecast {
  /** At the fast end, the pace itself, and the slow end. */
  weeks: [soonest: number, likely: number, latest: number];
  earliest: IsoDate;
  latest: IsoDate;
}

/** Undefined when even the slow end would not get there within two years. */
function forecastOf(fit: Fit, start: number, targetKg: number, today: IsoDate): Forecast | undefined {
  const direction = Math.sign(targetKg - start);
  const pace = fit.kgAWeek * direction;
  const margin = Math.max(LEAST_MARGIN * Math.abs(pace), 2 * fit.error);
  const toGo = Math.max(0, (targetKg - fit.kgOn(dayNumber(today))) * direction);
  if (pace - margin <= EPSILON || toGo / (pace - margin) > FURTHEST_WEEKS) return undefined;
  const weeks: Forecast['weeks'] = [toGo / (pace + margin), toGo / pace, toGo / (pace - margin)];
  return {
    weeks,
    earliest: addDays(today, Math.round(weeks[0] * 7)),
    latest: addDays(today, Math.round(weeks[2] * 7)),
  };
}

const PLATEAU = { days: 21, weighIns: 6, kgAWeek: 0.1, leastSpanDays: 14 };

export function isPlateau(
  weights: readonly DayWeight[],
  { startDate }: Pick<Goal, 'startDate'>,
  today: IsoDate,
): boolean {
  const from = dayNumber(today) - PLATEAU.days;
  const recent = between(weights, from, dayNumber(today));
  const isEnough =
    dayNumber(startDate) <= from &&
    recent.length >= PLATEAU.weighIns &&
    spanOf(recent) >= PLATEAU.leastSpanDays;
  return isEnough && Math.abs(fitLine(recent).kgAWeek) < PLATEAU.kgAWeek;
}

// A first fortnight's quick loss is mostly water.
const SETTLING_DAYS = 14;

/** Her weekly loss, if it has stayed unsafely fast since her first fortnight. */
export function rapidLoss(weights: readonly DayWeight[], began: IsoDate, today: IsoDate): number | undefined {
  const { fit } = paceOf(between(weights, dayNumber(began) + SETTLING_DAYS, Infinity), today);
  return fit && -fit.kgAWeek > UNSAFE_KG_A_WEEK + EPSILON ? -fit.kgAWeek : undefined;
}

const JUMP = { kg: 0.5, withinDays: 7, freshDays: 2 };

/** How far the scale has just jumped, if the trend is still lower than it was a week before. */
function jumpDespiteTrend(
  weights: readonly DayWeight[],
  trend: readonly DayWeight[],
  today: IsoDate,
): number | undefined {
  const [before, latest] = weights.slice(-2);
  if (
    !before ||
    !latest ||
    dayNumber(today) - latest.day > JUMP.freshDays ||
    latest.day - before.day > JUMP.withinDays
  )
    return undefined;
  const weekAgo = trend.findLast(({ day }) => day <= latest.day - 7);
  const isFalling = weekAgo !== undefined && (trend.at(-1)?.kg ?? Infinity) < weekAgo.kg;
  return isFalling && latest.kg - before.kg >= JUMP.kg - EPSILON ? latest.kg - before.kg : undefined;
}

export type Standing = 'ahead' | 'on' | 'behind' | 'passed';

function standingOf(deadline: IsoDate, forecast: Forecast | undefined, today: IsoDate): Standing {
  if (deadline < today) return 'passed';
  if (!forecast || forecast.earliest > deadline) return 'behind';
  return forecast.latest < deadline ? 'ahead' : 'on';
}

export interface Outlook {
  trendKg: number | undefined;
  pace: Pace;
  forecast?: Forecast;
  standing?: Standing;
  plateau: boolean;
  jumpKg?: number;
}

/** Whether an active weight goal is working, and when it may be reached. */
export function outlookOf(
  goal: Goal & { start: number },
  weights: readonly DayWeight[],
  today: IsoDate,
): Outlook {
  const { start, target, deadline, maintains } = goal;
  const trend = trendOf(weights);
  const pace = paceOf(weights, today);
  const isLoss = target < start && !maintains;
  const forecast = pace.fit && !maintains ? forecastOf(pace.fit, start, target, today) : undefined;
  return {
    trendKg: trend.at(-1)?.kg,
    pace,
    forecast,
    standing: deadline && (pace.fit || deadline < today) ? standingOf(deadline, forecast, today) : undefined,
    plateau: isLoss && isPlateau(weights, goal, today),
    jumpKg: isLoss ? jumpDespiteTrend(weights, trend, today) : undefined,
  };
}
