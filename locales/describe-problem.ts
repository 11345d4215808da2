import type { Problem } from '@/domain/problem';
import { unitsOf, type Units } from '@/domain/units/convert';
import { formatAmount, formatRange } from './amounts';
import { formatDate } from './dates';
import { en } from './en';
import { t } from './i18n';

const hasLabel = (name: string): name is keyof typeof en.fields => Object.hasOwn(en.fields, name);

function labelFor({ field = 'value', params }: Problem): string {
  const name = field.split('.').findLast((part) => Number.isNaN(Number(part))) ?? field;
  const label = name === 'valueMetric' ? (params?.quantity ?? 'bodyWeight') : name;
  return hasLabel(label) ? t(`fields.${label}`) : name;
}

/** One sentence that names the field and its limit, in the reader's units. */
export function describeProblem(problem: Problem, units: Units = unitsOf()): string {
  const { min = 0, max = 0, quantity, date, line, found } = problem.params ?? {};
  return t(`problems.${problem.code}`, {
    field: labelFor(problem),
    min: quantity ? formatAmount(min, quantity, units, 'up') : min,
    max,
    line,
    found,
    range: quantity ? formatRange(min, max, quantity, units) : t('units.range', { min, max }),
    date: date && formatDate(date, 'full'),
  });
}
