import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { ChooseOne } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { onboardingSchema } from '@/domain/people/onboarding';
import { SEXES } from '@/domain/people/profile';
import { StepFrame } from './step-frame';
import { useAnswers } from './use-answers';
import { useStepForm } from './use-step-form';

// The web's spelling, which React Native translates for phones though its types leave it out.
const BIRTH_YEAR = 'bday-year' as TextInputProps['autoComplete'];

const schema = onboardingSchema.pick({ name: true, birthYear: true, sex: true });

export function AboutStep(): ReactNode {
  const { t } = useTranslation();
  const { answers, check, saveAndGo } = useAnswers();
  const form = useStepForm('about', {
    initialValues: { name: answers.name ?? '', birthYear: String(answers.birthYear ?? ''), sex: answers.sex },
    schema,
    numbers: ['birthYear'],
    rules: check,
    onSubmit: (step) => saveAndGo(step, 'YourGoal'),
  });
  return (
    <StepFrame step="about" form={form}>
      <TextField {...form.text('name')} label={t('fields.name')} autoComplete="name" autoCapitalize="words" />
      <TextField
        {...form.text('birthYear')}
        label={t('fields.birthYear')}
        hint={t('onboarding.about.yearHint')}
        inputMode="numeric"
        autoComplete={BIRTH_YEAR}
      />
      <ChooseOne
        {...form.field('sex')}
        error={form.field('sex').error && t('onboarding.about.chooseSex')}
        look="pills"
        label={t('fields.sex')}
        options={SEXES.map((value) => ({ value, title: t(`onboarding.about.${value}`) }))}
      />
    </StepFrame>
  );
}
