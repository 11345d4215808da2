import type { BadgeStanding } from '@/domain/badges/evaluate';
import type { Measure, Rule } from '@/domain/badges/rule';
import { fromMetric, round, split, type Rounding, type Units } from '@/domain/units/convert';
import { formatAmount, formatCount, formatPercent, withUnit } from './amounts';
import { formatDate } from './dates';
import { t } from './i18n';

function formatHours(minutes: number): string {
  const { large, small } = split(minutes, 60);
  if (large === 0) return withUnit(small, 'min');
  const hours = withUnit(formatCount(large), 'h');
  return small === 0 ? hours : t('units.twoParts', { large: hours, small: withUnit(small, 'min') });
}

/** What is needed rounds up and what is done rounds down, so that a locked badge never looks complete. */
function formatMeasure(measure: Measure, value: number, units: Units, rounding: Rounding): string {
  switch (measure) {
    case 'liftedKg':
      return withUnit(formatCount(round(fromMetric(value, units.load), 0, rounding)), units.load);
    case 'waistLostCm':
      return formatAmount(value, 'girth', units, rounding);
    case 'weightLostPercent':
      return formatPercent(round(value, 1, rounding));
    case 'minutesMoved':
      return formatHours(round(value, 0, rounding));
    default:
      return formatCount(value);
  }
}

export const describeRule = ({ measure, atLeast }: Rule, units: Units): string =>
  t(`badges.rule.${measure}`, { count: atLeast, amount: formatMeasure(measure, atLeast, units, 'up') });

export const describeProgress = ({ badge: { rule }, progress }: BadgeStanding, units: Units): string =>
  t('common.outOf', {
    part: formatMeasure(rule.measure, progress, units, 'down'),
    total: formatMeasure(rule.measure, rule.atLeast, units, 'up'),
  });

export const describeRest = ({ badge: { rule }, progress }: BadgeStanding, units: Units): string =>
  t('badges.toGo', { amount: formatMeasure(rule.measure, rule.atLeast - progress, units, 'up') });

/** The whole standing in one line, for a screen reader. */
export function describeStanding(standing: BadgeStanding, units: Units): string {
  const { badge, award } = standing;
  return award
    ? t('badges.earned', { title: badge.title, date: formatDate(award.date, 'withYear') })
    : t('badges.locked', { title: badge.title, progress: describeProgress(standing, units) });
}
