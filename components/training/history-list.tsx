import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { oldestFirst } from '@/domain/training/workout-log';
import { useRecords } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { LongList } from '../ui/long-list';
import { EmptyState } from '../ui/states';
import { DateMark, LogRow } from './workout-row';

/** Scrolls by itself. */
export function HistoryList(): ReactNode {
  const { t } = useTranslation();
  return (
    <LongList
      items={oldestFirst(useRecords('workoutLog')).reverse()}
      empty={<EmptyState icon="time-outline" title={t('plans.noHistory')} text={t('plans.noHistoryText')} />}
      renderItem={(log) => (
        <LogRow log={log} leading={<DateMark date={log.date} />} date={formatDate(log.date, 'month')} />
      )}
    />
  );
}
