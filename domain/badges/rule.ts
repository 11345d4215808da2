import { z } from 'zod';
import { MAX_STEPS } from '../body/steps';
import { isWithin, type Limits } from '../fields';
import { ProblemError, type Problem } from '../problem';

export const FAMILIES = [
  'workouts',
  'consistency',
  'plans',
  'bests',
  'effort',
  'habits',
  'steps',
  'weighIns',
  'weight',
  'waist',
  'goals',
  'maintenance',
  'comeback',
] as const;
export type Family = (typeof FAMILIES)[number];

interface Meaning {
  family: Family;
  limits: Limits;
  /** Otherwise it counts things, and its threshold is a whole number. */
  isAmount?: boolean;
}

const count = (family: Family, max: number): Meaning => ({
  family,
  limits: { min: 1, max },
});
const amount = (family: Family, limits: Limits): Meaning => ({
  family,
  limits,
  isAmount: true,
});

/** All that a rule can ask for, in the order shown. Nothing here measures eating less or losing faster. */
export const VOCABULARY = {
  workouts: count('workouts', 10_000),
  activeWeeks: count('consistency', 1000),
  weekStreak: count('consistency', 1000),
  planWeeks: count('plans', 1000),
  plansFinished: count('plans', 100),
  loadRecords: count('bests', 10_000),
  repsRecords: count('bests', 10_000),
  holdRecords: count('bests', 10_000),
  liftedKg: amount('effort', { min: 1, max: 10_000_000, quantity: 'load' }),
  minutesMoved: count('effort', 1_000_000),
  habitStreak: count('habits', 3650),
  stepsInDay: count('steps', MAX_STEPS),
  stepsTotal: count('steps', 100_000_000),
  weighInWeeks: count('weighIns', 1000),
  weightLostPercent: amount('weight', { min: 1, max: 50 }),
  waistLostCm: amount('waist', { min: 1, max: 100, quantity: 'girth' }),
  goalsReached: count('goals', 100),
  maintenanceWeeks: count('maintenance', 1000),
  comebacks: count('comeback', 100),
};
export type Measure = keyof typeof VOCABULARY;
export const MEASURES = Object.keys(VOCABULARY) as Measure[];

export const ruleSchema = z.strictObject({
  measure: z.enum(MEASURES),
  atLeast: z.number().describe('Metric. Each measure has its own range.'),
});
export type Rule = z.output<typeof ruleSchema>;

/** Why a threshold makes no sense for its measure, if it does not. */
export function ruleProblem({ measure, atLeast }: Rule): Problem | undefined {
  const { limits, isAmount } = VOCABULARY[measure];
  if (!isWithin(atLeast, limits)) return { code: 'outOfRange', field: 'atLeast', params: limits };
  return isAmount || Number.isInteger(atLeast) ? undefined : { code: 'notWhole', field: 'atLeast' };
}

export function checkRule(rule: Rule): void {
  const problem = ruleProblem(rule);
  if (problem) throw new ProblemError(problem);
}

export const compareRules = (a: Rule, b: Rule): number =>
  MEASURES.indexOf(a.measure) - MEASURES.indexOf(b.measure) || a.atLeast - b.atLeast;
