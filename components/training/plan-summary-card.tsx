import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import { summarisePlan } from '@/domain/training/plan-summary';
import type { ScheduledPlan } from '@/domain/training/schedule';
import { useUnits } from '@/hooks/use-history';
import { formatLoad, formatMinutes } from '@/locales/amounts';
import { titleOf } from '@/locales/prescription';
import { Card, Divider } from '../ui/card';
import { IconDisc } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { useAdherence } from './plan-card';

/** What a finished plan added up to. */
export function PlanSummaryCard({
  scheduled,
  children,
}: {
  scheduled: ScheduledPlan;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const units = useUnits();
  const { done, total } = useAdherence(scheduled);
  const { minutes, loads } = summarisePlan(scheduled, exercises);
  return (
    <Card>
      <Row>
        <IconDisc name="flag" />
        <Column grow gap="none">
          <Text variant="heading">{t('plans.finishedTitle', { title: scheduled.plan.title })}</Text>
          <Hint>{t('plans.finishedText', { done, total, time: formatMinutes(minutes) })}</Hint>
        </Column>
      </Row>
      {loads.length > 0 && (
        <Column gap="sm">
          <Divider />
          {loads.map(({ exerciseId, firstKg, lastKg }) => (
            <Row key={exerciseId}>
              <Text grow variant="small">
                {titleOf(exercises.get(exerciseId))}
              </Text>
              <Text bold variant="small" color={lastKg > firstKg ? 'success' : 'text'}>
                {lastKg === firstKg
                  ? formatLoad(lastKg, units)
                  : t('plans.loadChange', {
                      from: formatLoad(firstKg, units),
                      to: formatLoad(lastKg, units),
                    })}
              </Text>
            </Row>
          ))}
          <Hint>{t('plans.loadsCarryOn')}</Hint>
        </Column>
      )}
      {children}
    </Card>
  );
}
