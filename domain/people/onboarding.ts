import { z } from 'zod';
import type { IsoDate } from '../calendar';
import { amount, BODY_WEIGHT_KG } from '../fields';
import { checkTargetWeight } from '../goals/safety';
import { UNIT_SYSTEMS } from '../units/convert';
import { checkBirthYear, profileSchema, SEXES } from './profile';

export const onboardingSchema = profileSchema.omit({ baseline: true }).extend({
  birthYear: z.number().int(),
  sex: z.enum(SEXES),
  units: z.enum(UNIT_SYSTEMS),
  startWeightKg: amount(BODY_WEIGHT_KG),
  targetWeightKg: amount(BODY_WEIGHT_KG),
});
export type Onboarding = z.output<typeof onboardingSchema>;

/** Checks whichever answers are there, so that each step of the wizard can use it. */
export function checkOnboarding(answers: Partial<Onboarding>, today: IsoDate): void {
  const { birthYear, startWeightKg, targetWeightKg, heightCm = null } = answers;
  if (birthYear !== undefined) checkBirthYear(birthYear, today);
  if (startWeightKg !== undefined && targetWeightKg !== undefined) {
    checkTargetWeight({ startKg: startWeightKg, targetKg: targetWeightKg, heightCm }, 'targetWeightKg');
  }
}
