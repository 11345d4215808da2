import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { adherenceOf, type Adherence } from '@/domain/training/adherence';
import { isCurrent, type ScheduledPlan } from '@/domain/training/schedule';
import { useRecords } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-today';
import { formatPercent } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { t as translate } from '@/locales/i18n';
import { facts } from '@/locales/prescription';
import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { PlanStateChip } from './status-chip';

export function useAdherence(scheduled: ScheduledPlan): Adherence {
  return adherenceOf(scheduled, useRecords('workoutLog'), useToday());
}

export function planTiming({ plan, state, week }: ScheduledPlan): string {
  if (state === 'upcoming')
    return translate('plans.startsOn', { date: formatDate(plan.startDate, 'medium') });
  if (isCurrent({ state })) return translate('training.weekOf', { week, weeks: plan.weeks });
  return facts(
    translate('training.weeks', { count: plan.weeks }),
    translate('plans.from', { date: formatDate(plan.startDate, 'withYear') }),
  );
}

export function PlanCard({ scheduled }: { scheduled: ScheduledPlan }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const { plan, state } = scheduled;
  const { done, total, percent } = useAdherence(scheduled);
  const progress = t('plans.workoutsDone', { done, total });
  return (
    <Card onPress={() => open('Plan', { planId: plan.id })}>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="heading">{plan.title}</Text>
          <Hint>{planTiming(scheduled)}</Hint>
        </Column>
        <PlanStateChip state={state} />
      </Row>
      <ProgressBar
        label={progress}
        percent={total ? (done / total) * 100 : 0}
        color={state === 'finished' ? 'success' : 'accent'}
      />
      <Row justify="space-between">
        <Hint>{progress}</Hint>
        <Hint>{t('common.labelled', { label: t('plans.adherence'), value: formatPercent(percent) })}</Hint>
      </Row>
    </Card>
  );
}
