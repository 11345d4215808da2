import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/ui/amount-field';
import { ChooseOne } from '@/components/ui/choices';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { onboardingSchema } from '@/domain/people/onboarding';
import { SEXES } from '@/domain/people/profile';
import { typeAmount } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useProfile, useUnits } from '@/hooks/use-history';

const schema = onboardingSchema.pick({ name: true, birthYear: true, sex: true, heightCm: true });

/** A member's own details. */
export function ProfileDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const profile = useProfile();
  const units = useUnits();
  const [opened] = useState({
    name: profile.name,
    birthYear: String(profile.birthYear ?? ''),
    sex: profile.sex,
    heightCm: typeAmount(profile.heightCm, units.length),
  });
  const form = useForm({
    initialValues: opened,
    schema,
    numbers: ['birthYear'],
    amounts: { heightCm: units.length },
    units,
    async onSubmit(details, values) {
      // What is shown is rounded, so a height that she has not retyped stays exact.
      const heightCm = values.heightCm === opened.heightCm ? profile.heightCm : details.heightCm;
      await store.save({ type: 'profile', id: profile.id, value: { ...profile, ...details, heightCm } });
      onClose();
    },
  });
  return (
    <FormDialog title={t('account.profile')} form={form} onClose={onClose}>
      <TextField {...form.text('name')} label={t('fields.name')} autoComplete="name" autoCapitalize="words" />
      <TextField {...form.text('birthYear')} label={t('fields.birthYear')} inputMode="numeric" />
      <ChooseOne
        {...form.field('sex')}
        look="pills"
        label={t('fields.sex')}
        options={SEXES.map((value) => ({ value, title: t(`onboarding.about.${value}`) }))}
      />
      <AmountField
        {...form.field('heightCm')}
        unit={units.length}
        label={t('fields.heightCm')}
        hint={t('onboarding.goal.heightHint')}
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
