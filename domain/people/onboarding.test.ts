import { expect, test } from 'vitest';
import { ONBOARDING } from '@/test/client';
import { problemFrom } from '@/test/records';
import { parse } from '../problem';
import { checkOnboarding, onboardingSchema } from './onboarding';

test.each([
  [{ sex: 'undisclosed' }, undefined],
  [{ sex: undefined }, 'required'],
  [{ birthYear: 2009 }, undefined],
  [{ birthYear: 2010 }, 'adultsOnly'],
  [{ birthYear: 75 }, 'outOfRange'],
  [{ heightCm: 165, targetWeightKg: 50.4 }, undefined],
  [{ heightCm: 165, targetWeightKg: 50.3 }, 'targetTooLow'],
  [{ heightCm: undefined, targetWeightKg: 45 }, undefined],
  [{ targetWeightKg: 90 }, 'targetEqualsStart'],
  [{ name: 'Zoë 🏃' }, undefined],
  [{ name: 'Zo\ud83c' }, 'invalid'],
])('in 2027, onboarding with %o meets the problem %s', (answers, code) => {
  const check = () => checkOnboarding(parse(onboardingSchema, { ...ONBOARDING, ...answers }), '2027-06-15');
  expect(problemFrom(check)?.code).toBe(code);
});
