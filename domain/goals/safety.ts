import { lowestHealthyWeightKg } from '../body/bmi';
import { addDays, daysBetween, type IsoDate } from '../calendar';
import { BODY_WEIGHT_KG } from '../fields';
import { refuse } from '../problem';
import { EPSILON } from '../units/convert';

const BRISK_KG_A_WEEK = 1;
export const UNSAFE_KG_A_WEEK = 1.5;

export function checkTargetWeight(
  { startKg, targetKg, heightCm }: { startKg: number; targetKg: number; heightCm: number | null },
  field: string,
): void {
  if (Math.abs(targetKg - startKg) < EPSILON) refuse('targetEqualsStart', field);
  const min = lowestHealthyWeightKg(heightCm);
  if (targetKg < min - EPSILON) refuse('targetTooLow', field, { min, quantity: 'bodyWeight' });
}

export interface DeadlineVerdict {
  pace: 'steady' | 'brisk' | 'unsafe';
  nearestSafeDate: IsoDate;
}

export function judgeDeadline(changeKg: number, from: IsoDate, deadline: IsoDate): DeadlineVerdict {
  // A half-typed or custom target may be so far off that no calendar has the date.
  const kg = Math.min(Math.abs(changeKg), BODY_WEIGHT_KG.max);
  const daysAt = (kgAWeek: number): number => Math.ceil((kg / kgAWeek) * 7 - EPSILON);
  const days = daysBetween(from, deadline);
  const nearestSafeDate = addDays(from, daysAt(UNSAFE_KG_A_WEEK));
  if (deadline < nearestSafeDate) return { pace: 'unsafe', nearestSafeDate };
  return { pace: days < daysAt(BRISK_KG_A_WEEK) ? 'brisk' : 'steady', nearestSafeDate };
}
