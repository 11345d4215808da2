import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { onboardingSchema } from '@/domain/people/onboarding';
import { BODY_UNITS } from '@/domain/units/convert';
import { useForm } from '@/hooks/use-form';
import { StepFrame } from './step-frame';
import { useAnswers } from './use-answers';

const schema = onboardingSchema.pick({ units: true, bodyUnit: true, loadUnit: true });

const CHOICES = {
  kg: { units: 'metric' },
  lb: { units: 'imperial' },
  // Where people weigh themselves in stone, dumbbells are sold in kilograms.
  st: { units: 'imperial', bodyUnit: 'st', loadUnit: 'kg' },
};

export function UnitsStep(): ReactNode {
  const { t } = useTranslation();
  const { units, saveAndGo } = useAnswers();
  const form = useForm({
    initialValues: { choice: units.body },
    schema,
    prepare: (_input, { choice }) => CHOICES[choice],
    onSubmit: (step) => saveAndGo(step, 'AboutYou'),
  });
  const options = BODY_UNITS.map((value) => ({
    value,
    title: t(`account.weightUnit.${value}`),
    detail: t(`onboarding.units.${value}`),
  }));
  return (
    <StepFrame step="units" form={form}>
      <ChooseOne {...form.field('choice')} hideLabel label={t('account.units')} options={options} />
    </StepFrame>
  );
}
