import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '@/context/subject';
import { useGoals, type TrackedGoal } from '@/hooks/use-goals';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatDate } from '@/locales/dates';
import { formatGoalValue, goalTitle } from '@/locales/goals';
import { facts } from '@/locales/prescription';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { IconDisc } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { EmptyState } from '../ui/states';
import { CelebrationCard } from './celebration-card';
import { GoalCard } from './goal-card';
import { WeightNotes } from './weight-notes';

export function ActiveGoals(): ReactNode {
  const open = useOpen();
  const active = useGoals().filter(({ status }) => status === 'active');
  return (
    active.length > 0 && (
      <Column>
        {active.map((goal) => (
          <GoalCard key={goal.id} goal={goal} onPress={() => open('Goal', { goalId: goal.id })} />
        ))}
      </Column>
    )
  );
}

function PastGoals({ status }: { status: Exclude<TrackedGoal['status'], 'active'> }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const habits = useRecords('habit');
  const goals = useGoals().filter((goal) => goal.status === status);
  if (goals.length === 0) return null;
  return (
    <Section title={t(`goals.status.${status}`)}>
      <ListCard>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            title={goalTitle(goal, habits, units)}
            detail={facts(
              formatGoalValue(goal, goal.target, units),
              goal.achievedOn && t('goals.reachedOn', { date: formatDate(goal.achievedOn, 'withYear') }),
            )}
            onPress={() => open('Goal', { goalId: goal.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function GoalPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpen();
  const { isOwn } = useSubject();
  const hasActive = useGoals().some(({ status }) => status === 'active');
  return (
    <>
      {isOwn && <CelebrationCard />}
      <WeightNotes />
      {hasActive ? (
        <ActiveGoals />
      ) : (
        <EmptyState icon="flag-outline" title={t('goals.none')} text={t('goals.noneText')} />
      )}
      {isOwn && (
        <Button variant="add" title={t('goals.add')} onPress={() => navigation.navigate('NewGoal')} />
      )}
      <ListCard>
        <ListRow
          leading={<IconDisc name="newspaper" />}
          title={t('review.title')}
          detail={t('review.invite')}
          onPress={() => open('Review', {})}
        />
        <ListRow
          leading={<IconDisc name="checkmark-done" />}
          title={t('habits.title')}
          detail={t('habits.invite')}
          onPress={() => open('Habits', {})}
        />
      </ListCard>
      <PastGoals status="achieved" />
      <PastGoals status="archived" />
    </>
  );
}
