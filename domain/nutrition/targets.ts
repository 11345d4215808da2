import { weighInsOf } from '../body/measurement';
import { compareText, type IsoDate } from '../calendar';
import { fromKeys } from '../collections';
import { isLosingWeight, type Goal } from '../goals/goal';
import type { Profile } from '../people/profile';
import type { History } from '../records/history';
import type { Intake } from '../training/intake';
import { MACROS, type Macro } from './food';
import type { ActivityLevel, TargetBasis } from './target-records';

export const ACTIVITY_FACTORS: Record<ActivityLevel, number> = { low: 1.2, light: 1.375, moderate: 1.55 };
export const DEFICIT_KCAL = 600;
const SEX_OFFSETS = { male: 5, female: -161, undisclosed: -78 };
const FLOORS = { male: 1500, female: 1200, undisclosed: 1350 };
const MACRO_SHARES: Record<Macro, number> = { proteinG: 0.25, carbsG: 0.45, fatG: 0.3 };
const KCAL_A_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

export const TARGET_EVIDENCE = ['measurement', 'nutritionAnswers', 'targetBasis', 'coachTarget'] as const;
type Evidence = Pick<History, (typeof TARGET_EVIDENCE)[number]>;

/** The steps of the automatic target, kept so that she can be shown them. */
export interface Working {
  weightKg: number;
  heightCm: number;
  age: number;
  restingKcal: number;
  activity: ActivityLevel;
  maintenanceKcal: number;
  /** Only `losing` has a deficit. */
  aim: 'losing' | 'noLossGoal' | 'unanswered' | 'caution';
  /** The floor, when the target was raised to it. */
  raisedTo: number | null;
  kcal: number;
}

export type Target = { kcal: number } & Record<Macro, number> &
  ({ setBy: string; working?: undefined } | { setBy?: undefined; working: Working });

/** The one that holds on a date. */
export function inForce<T extends { date: IsoDate }>(records: readonly T[], date: IsoDate): T | undefined {
  return records
    .filter((record) => record.date <= date)
    .sort((a, b) => compareText(a.date, b.date))
    .at(-1);
}

export function basisFrom(
  { sex, birthYear, heightCm }: Profile,
  goals: readonly Goal[],
  intake: Intake | undefined,
  date: IsoDate,
): TargetBasis {
  const hasLossGoal = isLosingWeight(goals);
  const isPregnant = intake?.healthFlags.includes('pregnancy') ?? false;
  return { date, sex, birthYear, heightCm, hasLossGoal, isPregnant };
}

/** Why she may not be shown a deficit, whoever sets it. */
function deficitBar(
  { nutritionAnswers }: Evidence,
  { isPregnant }: TargetBasis,
  date: IsoDate,
): 'unanswered' | 'caution' | undefined {
  const answers = inForce(nutritionAnswers, date);
  if (!answers) return 'unanswered';
  return answers.cautions.length > 0 || isPregnant ? 'caution' : undefined;
}

/** Mifflin-St Jeor. Without a height there is no automatic target. */
function workOut(basis: TargetBasis, evidence: Evidence, date: IsoDate): Working | undefined {
  const { sex, birthYear, heightCm } = basis;
  const weighIns = weighInsOf(evidence.measurement);
  const weightKg = (weighIns.findLast((weighIn) => weighIn.date <= date) ?? weighIns[0])?.valueMetric;
  if (heightCm === null || birthYear === null || weightKg === undefined) return undefined;

  const activity = inForce(evidence.nutritionAnswers, date)?.activity ?? 'light';
  const age = Number(date.slice(0, 4)) - birthYear;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSETS[sex];
  const maintenanceKcal = Math.round(restingKcal * ACTIVITY_FACTORS[activity]);

  const aim = deficitBar(evidence, basis, date) ?? (basis.hasLossGoal ? 'losing' : 'noLossGoal');
  const wanted = maintenanceKcal - (aim === 'losing' ? DEFICIT_KCAL : 0);
  const raisedTo = wanted < FLOORS[sex] ? FLOORS[sex] : null;
  const kcal = raisedTo ?? wanted;
  return { weightKg, heightCm, age, restingKcal, activity, maintenanceKcal, aim, raisedTo, kcal };
}

const macrosFor = (kcal: number): Record<Macro, number> =>
  fromKeys(MACROS, (macro) => Math.round((kcal * MACRO_SHARES[macro]) / KCAL_A_GRAM[macro]));

/** `present` is today's basis. An earlier day uses the one that was saved for it, or else the oldest. */
export function targetOn(date: IsoDate, evidence: Evidence, present: TargetBasis): Target | undefined {
  const bases = [...evidence.targetBasis, present].sort((a, b) => compareText(a.date, b.date));
  const basis = date >= present.date ? present : (inForce(bases, date) ?? bases[0] ?? present);
  const working = workOut(basis, evidence, date);
  const set = inForce(evidence.coachTarget, date);
  // Without a height, nothing shows that the coach's figure is not a deficit.
  const lowest = deficitBar(evidence, basis, date) ? (working?.kcal ?? Infinity) : 0;
  if (set?.kcal && set.kcal >= lowest) {
    const usual = macrosFor(set.kcal);
    const macros = fromKeys(MACROS, (macro) => set[macro] ?? usual[macro]);
    return { kcal: set.kcal, ...macros, setBy: set.authorName };
  }
  return working && { kcal: working.kcal, ...macrosFor(working.kcal), working };
}
