import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select';
import { Hint } from '@/components/ui/text';
import { useAccount, useMe } from '@/context/account';
import type { Profile } from '@/domain/people/profile';
import { BODY_UNITS, LOAD_UNITS, UNIT_SYSTEMS } from '@/domain/units/convert';
import { useAction } from '@/hooks/use-action';
import { useProfile, useUnits } from '@/hooks/use-history';
import { weekdayName } from '@/locales/dates';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function UnitSettings(): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { run } = useAction();
  const profile = useProfile();
  const isCoach = useMe().role === 'coach';
  const units = useUnits();
  const change = (changes: Partial<Profile>): void =>
    run(() => store.save({ type: 'profile', id: profile.id, value: { ...profile, ...changes } }));

  return (
    <Section title={t('account.units')}>
      <Card gap="lg">
        {isCoach && <Hint>{t('account.coachUnits')}</Hint>}
        <Select
          label={t('account.unitSystem')}
          value={profile.units}
          options={UNIT_SYSTEMS.map((value) => ({ value, title: t(`account.system.${value}`) }))}
          onChange={(system) => change({ units: system, bodyUnit: null, loadUnit: null })}
        />
        <Select
          label={t('account.bodyUnit')}
          value={units.body}
          options={BODY_UNITS.map((value) => ({ value, title: t(`account.weightUnit.${value}`) }))}
          onChange={(bodyUnit) => change({ bodyUnit })}
        />
        <Select
          label={t('account.loadUnit')}
          value={units.load}
          options={LOAD_UNITS.map((value) => ({ value, title: t(`account.weightUnit.${value}`) }))}
          onChange={(loadUnit) => change({ loadUnit })}
        />
        <Select
          label={t('account.weekStart')}
          value={profile.weekStart}
          options={WEEKDAYS.map((value) => ({ value, title: weekdayName(value, 'long') }))}
          onChange={(weekStart) => change({ weekStart })}
        />
      </Card>
    </Section>
  );
}
