import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrent, type ScheduledPlan } from '@/domain/training/schedule';
import { useSchedule } from '@/hooks/use-schedule';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { useShowMore } from '../ui/use-show-more';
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
  const earlier = plans.filter((plan) => !isCurrent(plan));
  const { shown, moreButton } = useShowMore(earlier.length, EARLIER_AT_A_TIME);
  return (
    <>
      <Column>{plans.some(isCurrent) ? plans.filter(isCurrent).map(card) : whenNone}</Column>
      {earlier.length > 0 && (
        <Section title={t('plans.earlier')}>
          {earlier.slice(0, shown).map(card)}
          {moreButton}
        </Section>
      )}
    </>
  );
}
