import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrent, type ScheduledPlan } from '@/domain/training/schedule';
import { useSchedule } from '@/hooks/use-schedule';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { PlanCard } from './plan-card';

// Years of coaching leave dozens.
const EARLIER_AT_A_TIME = 5;

const card = (scheduled: ScheduledPlan): ReactNode => (
  <PlanCard key={scheduled.plan.id} scheduled={scheduled} />
);

/** Current plans, or `whenNone`, and then the earlier ones. */
export function PlanList({ whenNone }: { whenNone: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const plans = useSchedule();
  const [shown, setShown] = useState(EARLIER_AT_A_TIME);
  const earlier = plans.filter((plan) => !isCurrent(plan));
  return (
    <>
      <Column>{plans.some(isCurrent) ? plans.filter(isCurrent).map(card) : whenNone}</Column>
      {earlier.length > 0 && (
        <Section title={t('plans.earlier')}>
          {earlier.slice(0, shown).map(card)}
          {earlier.length > shown && (
            <Button
              compact
              variant="quiet"
              title={t('common.showMore')}
              onPress={() => setShown(shown + EARLIER_AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </>
  );
}
