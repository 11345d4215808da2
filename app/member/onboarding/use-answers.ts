import { useNavigation } from '@react-navigation/native';
import type { OnboardingRoutes } from '@/constants/routes';
import { useAccount, useAccountState } from '@/context/account';
import { localDate } from '@/domain/calendar';
import { checkOnboarding, type Onboarding } from '@/domain/people/onboarding';
import { unitsOf, type Units } from '@/domain/units/convert';
import { deviceTimeZone } from '@/services/device-zone';

interface Answers {
  answers: Partial<Onboarding>;
  units: Units;
  check(step: Partial<Onboarding>): void;
  saveAndGo(step: Partial<Onboarding>, next: keyof OnboardingRoutes): Promise<void>;
}

/** The answers so far. Each step saves its own on the device, so Back and a restart lose nothing. */
export function useAnswers(): Answers {
  const navigation = useNavigation();
  const { store } = useAccount();
  const answers = useAccountState(({ drafts }) => drafts.onboarding) ?? {};
  return {
    answers,
    units: unitsOf({ units: 'metric', ...answers }),
    check: (step) => checkOnboarding(step, localDate(store.now(), deviceTimeZone())),
    async saveAndGo(step, next) {
      await store.changeDraft('onboarding', (draft) => ({ ...draft, ...step }));
      navigation.navigate(next);
    },
  };
}
