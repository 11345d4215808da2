import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../ui/segmented';

const PERIODS = [4, 12, 52];

/** All time is Infinity weeks. */
export function PeriodSwitch({
  weeks,
  onChange,
  allTime,
}: {
  weeks: number;
  onChange(weeks: number): void;
  allTime?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const options = PERIODS.map((count) => ({ value: count, title: t('training.weeks', { count }) as string }));
  return (
    <Segmented
      quiet
      label={t('body.period')}
      value={weeks}
      onChange={onChange}
      options={allTime ? [...options, { value: Infinity, title: t('body.allTime') }] : options}
    />
  );
}
