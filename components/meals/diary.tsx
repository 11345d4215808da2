import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type IsoDate } from '@/domain/calendar';
import { MEAL_SLOTS } from '@/domain/nutrition/meal-entry';
import { useMealsOn } from '@/hooks/use-meals';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { Column } from '../ui/stack';
import { Stepper } from '../ui/stepper';
import { SlotCard, type DiaryActions } from './slot-card';

export function DayStepper({ date, onChange }: { date: IsoDate; onChange(date: IsoDate): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Stepper
      title={date === today ? t('common.today') : formatDate(date, 'weekday')}
      detail={formatDate(date, 'full')}
      previous={{ label: t('habits.previousDay'), onPress: () => onChange(addDays(date, -1)) }}
      next={{
        label: t('habits.nextDay'),
        disabled: date >= today,
        onPress: () => onChange(addDays(date, 1)),
      }}
    />
  );
}

export function Diary({ date, actions }: { date: IsoDate; actions?: DiaryActions }): ReactNode {
  const entries = useMealsOn(date);
  return (
    <Column>
      {MEAL_SLOTS.map((slot) => (
        <SlotCard key={slot} slot={slot} entries={entries.filter((e) => e.slot === slot)} actions={actions} />
      ))}
    </Column>
  );
}
