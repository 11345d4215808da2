import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { addDays, daysBetween, type IsoDate } from '@/domain/calendar';
import { isoDate } from '@/domain/fields';
import { judgeDeadline } from '@/domain/goals/safety';
import { useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';

interface Props {
  value: IsoDate | null;
  onChange(value: IsoDate | null): void;
  error?: string;
  /** For a weight goal, how far there is to go. */
  changeKg: number | undefined;
}

const EASY_KG_A_WEEK = 0.5;
const USUAL_WEEKS = 12;

function PaceNotice({
  changeKg,
  deadline,
  onChange,
}: { changeKg: number; deadline: IsoDate } & Pick<Props, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const { pace, nearestSafeDate } = judgeDeadline(changeKg, today, deadline);
  const amount = formatWeight((Math.abs(changeKg) * 7) / Math.max(1, daysBetween(today, deadline)), units);
  const takeSafeDate = {
    title: t('goals.useDate', { date: formatDate(nearestSafeDate, 'short') }),
    onPress: () => onChange(nearestSafeDate),
  };
  const tone = ({ steady: 'success', brisk: 'accent', unsafe: 'danger' } as const)[pace];
  return (
    <Notice
      tone={tone}
      text={t(`goals.deadlinePace.${pace}`, { amount })}
      action={pace === 'unsafe' ? takeSafeDate : undefined}
    />
  );
}

/** An optional deadline, with the weekly pace that it implies. */
export function DeadlineField({ value, onChange, error, changeKg }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (value === null) {
    const weeks = changeKg ? Math.ceil(Math.abs(changeKg) / EASY_KG_A_WEEK) : USUAL_WEEKS;
    return (
      <Button
        variant="add"
        title={t('goals.addDeadline')}
        onPress={() => onChange(addDays(today, weeks * 7))}
      />
    );
  }
  return (
    <Column>
      <DateField label={t('fields.deadline')} value={value} onChange={onChange} error={error} min={today} />
      {changeKg && isoDate.safeParse(value).success ? (
        <PaceNotice changeKg={changeKg} deadline={value} onChange={onChange} />
      ) : null}
      <Button compact variant="quiet" title={t('goals.removeDeadline')} onPress={() => onChange(null)} />
    </Column>
  );
}
