import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/ui/amount-field';
import { onboardingSchema } from '@/domain/people/onboarding';
import { typeAmount } from '@/domain/units/typing';
import { StepFrame } from './step-frame';
import { useAnswers } from './use-answers';
import { useStepForm } from './use-step-form';

const schema = onboardingSchema.pick({ heightCm: true, startWeightKg: true, targetWeightKg: true });

export function GoalStep(): ReactNode {
  const { t } = useTranslation();
  const { answers, units, check, saveAndGo } = useAnswers();
  const amounts = { heightCm: units.length, startWeightKg: units.body, targetWeightKg: units.body };
  const typed = (name: keyof typeof amounts) => typeAmount(answers[name] ?? null, amounts[name]);
  const form = useStepForm('goal', {
    initialValues: {
      heightCm: typed('heightCm'),
      startWeightKg: typed('startWeightKg'),
      targetWeightKg: typed('targetWeightKg'),
    },
    schema,
    amounts,
    units,
    rules: check,
    onSubmit: (step) => saveAndGo(step, 'Permissions'),
  });
  const field = (name: keyof typeof amounts) => ({
    ...form.field(name),
    unit: amounts[name],
    label: t(`fields.${name}`),
    onSubmitEditing: form.submit,
  });
  return (
    <StepFrame step="goal" form={form}>
      <AmountField {...field('startWeightKg')} />
      <AmountField {...field('targetWeightKg')} />
      <AmountField {...field('heightCm')} hint={t('onboarding.goal.heightHint')} />
    </StepFrame>
  );
}
