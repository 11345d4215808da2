import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../ui/segmented';

const PERIODS = [4, 12, 52];

export function PeriodSwitch({
  weeks,
  onChange,
}: {
  weeks: number;
  onChange(weeks: number): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('body.period')}
      value={weeks}
      onChange={onChange}
      options={PERIODS.map((count) => ({ value: count, title: t('training.weeks', { count }) }))}
    />
  );
}
