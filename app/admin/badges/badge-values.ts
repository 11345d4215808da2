import type { Badge, Tier } from '@/domain/badges/badge';
import { ruleProblem, VOCABULARY, type Measure, type Rule } from '@/domain/badges/rule';
import { fromMetric, round, type Unit, type Units } from '@/domain/units/convert';
import { readMetric, readNumber } from '@/domain/units/typing';
import { unitFor } from '@/locales/amounts';

/** What is typed into the badge form. */
export interface BadgeValues {
  title: string;
  tier: Tier;
  measure: Measure;
  atLeast: string;
}

export function unitOf(measure: Measure, units: Units): Unit | undefined {
  const { quantity } = VOCABULARY[measure].limits;
  return quantity && unitFor(quantity, units);
}

export function valuesOf(saved: Badge | undefined, units: Units): BadgeValues {
  if (!saved) return { title: '', tier: 'bronze', measure: 'workouts', atLeast: '' };
  const { measure, atLeast } = saved.rule;
  const unit = unitOf(measure, units);
  const shown = unit ? round(fromMetric(atLeast, unit), 2) : atLeast;
  return { title: saved.title, tier: saved.tier, measure, atLeast: String(shown) };
}

/** An untouched rule is kept as it is, since showing it in her units rounds it. */
export function typedRule(
  { measure, atLeast }: BadgeValues,
  saved: Badge | undefined,
  units: Units,
): { measure: Measure; atLeast: number | undefined } {
  if (saved?.rule.measure === measure && valuesOf(saved, units).atLeast === atLeast) return saved.rule;
  const unit = unitOf(measure, units);
  return { measure, atLeast: unit ? readMetric(atLeast, unit) : readNumber(atLeast, '%') };
}

export function validRule({ measure, atLeast = NaN }: ReturnType<typeof typedRule>): Rule | undefined {
  return ruleProblem({ measure, atLeast }) ? undefined : { measure, atLeast };
}
