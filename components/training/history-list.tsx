import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '@/domain/calendar';
import { oldestFirst } from '@/domain/training/workout-log';
import { useRecords } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { LongList } from '../ui/long-list';
import { Section } from '../ui/section';
import { EmptyState } from '../ui/states';
import { MonthCalendar } from './month-calendar';
import { DateMark, LogRow } from './workout-row';

/** A calendar over a list of every workout. It scrolls by itself. */
export function HistoryList(): ReactNode {
  const { t } = useTranslation();
  const logs = oldestFirst(useRecords('workoutLog')).reverse();
  const [day, setDay] = useState<IsoDate>();
  const onDay = logs.filter(({ date }) => date === day);
  const filtered = day !== undefined && onDay.length > 0;

  const header = logs.length > 0 && (
    <>
      <MonthCalendar dates={logs.map(({ date }) => date)} selected={day} onSelect={setDay} />
      <Section
        title={filtered ? formatDate(day, 'long') : t('history.all')}
        action={filtered ? { title: t('common.seeAll'), onPress: () => setDay(undefined) } : undefined}
      />
    </>
  );
  return (
    <LongList
      items={filtered ? onDay : logs}
      header={header}
      empty={<EmptyState icon="time-outline" title={t('plans.noHistory')} text={t('plans.noHistoryText')} />}
      renderItem={(log) => (
        <LogRow log={log} leading={<DateMark date={log.date} />} date={formatDate(log.date, 'month')} />
      )}
    />
  );
}
