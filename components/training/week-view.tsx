import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { addDays, daysBetween, startOfWeek, type IsoDate } from '@/domain/calendar';
import { isInPlan, type ScheduledPlan } from '@/domain/training/schedule';
import { useProfile, useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/stack';
import { Stepper } from '../ui/stepper';
import { Hint } from '../ui/text';
import { DateMark, LogRow, WorkoutRow } from './workout-row';

function DayCard({ date, plans }: { date: IsoDate; plans: ScheduledPlan[] }): ReactNode {
  const { t } = useTranslation();
  const isToday = date === useToday();
  const all = plans.flatMap(({ workouts }) => workouts);
  const planned = all.filter((scheduled) => scheduled.date === date);
  const extra = useRecords('workoutLog').filter(
    (log) => log.date === date && !planned.some((scheduled) => scheduled.log === log),
  );
  const movedTo = all.find(({ movedFrom }) => movedFrom === date)?.date;
  const paused = plans.some((plan) => plan.state !== 'archived' && plan.calendar.dayIndexOn(date) === null);
  const quiet = movedTo
    ? t('plans.movedTo', { date: formatDate(movedTo, 'medium') })
    : t(
        paused
          ? 'plans.status.paused'
          : plans.some((plan) => isInPlan(plan, date))
            ? 'plans.rest'
            : 'plans.nothingPlanned',
      );

  return (
    <Card current={isToday} style={{ padding: 0, paddingLeft: space.md }}>
      <Row gap="none" style={{ minHeight: 56 }}>
        <DateMark date={date} current={isToday} />
        <Column grow gap="none">
          {planned.map((scheduled) => (
            <WorkoutRow key={scheduled.workout.id} scheduled={scheduled} />
          ))}
          {extra.map((log) => (
            <LogRow key={log.id} log={log} date={t('plans.extra')} />
          ))}
          {planned.length + extra.length === 0 && <Hint style={{ padding: space.lg }}>{quiet}</Hint>}
        </Column>
      </Row>
    </Card>
  );
}

const NEAR_WEEKS = { '-1': 'plans.lastWeek', 0: 'plans.thisWeek', 1: 'plans.nextWeek' } as const;

export function WeekView(): ReactNode {
  const { t } = useTranslation();
  const plans = useSchedule();
  const thisWeek = startOfWeek(useToday(), useProfile().weekStart);
  const [offset, setOffset] = useState(0);
  const first = addDays(thisWeek, offset * 7);
  const days = Array.from({ length: 7 }, (_, index) => addDays(first, index));
  const inWeek = plans
    .flatMap(({ workouts }) => workouts)
    .filter(({ date }) => date && date >= first && daysBetween(first, date) < 7);
  const done = inWeek.filter(({ status }) => status === 'done').length;
  const near = offset === -1 || offset === 0 || offset === 1 ? t(NEAR_WEEKS[offset]) : undefined;

  return (
    <Column gap="sm">
      <Stepper
        title={t('plans.weekRange', {
          from: formatDate(first, 'short'),
          to: formatDate(addDays(first, 6), 'short'),
        })}
        detail={facts(
          near ?? first.slice(0, 4),
          inWeek.length > 0 && t('plans.doneOf', { done, total: inWeek.length }),
        )}
        previous={{ label: t('training.previousWeek'), onPress: () => setOffset(offset - 1) }}
        next={{ label: t('training.nextWeek'), onPress: () => setOffset(offset + 1) }}
      />
      <Column gap="sm" style={{ marginTop: space.sm }}>
        {days.map((date) => (
          <DayCard key={date} date={date} plans={plans} />
        ))}
      </Column>
    </Column>
  );
}
