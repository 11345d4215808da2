import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/select';
import { SPECIALTIES, type Specialty } from '@/domain/people/account';

interface Props {
  value: Specialty | null;
  error?: string;
  onChange(value: Specialty): void;
}

export function SpecialtyField(field: Props): ReactNode {
  const { t } = useTranslation();
  const options = SPECIALTIES.map((value) => ({ value, title: t(`people.specialty.${value}`) }));
  return <Select {...field} label={t('fields.specialty')} options={options} />;
}
