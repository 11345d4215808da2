import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { BodyChartCard } from '@/components/body/body-chart-card';
import { MeasurementDialog } from '@/components/body/measurement-dialog';
import { CelebrationCard } from '@/components/goals/celebration-card';
import { GoalCard } from '@/components/goals/goal-card';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { isOngoing } from '@/domain/goals/progress';
import { useRun } from '@/hooks/use-action';
import { useGoals, type TrackedGoal } from '@/hooks/use-goals';
import { useMemberName } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { CountDialog } from './count-dialog';
import { EntryList, GoalChart, PeriodList } from './goal-history';
import { WeightOutlook } from './weight-outlook';

/** The way to log whatever moves this goal. Workouts are logged from Today. */
function LogButton({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  const kind = goal.type === 'weight' ? 'weight' : goal.girth;
  if (goal.type === 'habitStreak')
    return <Button grow title={t('habits.all')} onPress={() => open('Habits', {})} />;
  const title =
    kind === 'weight'
      ? 'body.weighIn'
      : kind
        ? 'body.measure'
        : goal.type === 'steps'
          ? 'goals.enterSteps'
          : 'goals.addEntry';
  return (
    <>
      <Button grow icon="add" title={t(title)} onPress={() => setAdding(true)} />
      {adding &&
        (kind ? (
          <MeasurementDialog kind={kind} onClose={close} />
        ) : (
          <CountDialog goal={goal.type === 'custom' ? goal : undefined} onClose={close} />
        ))}
    </>
  );
}

export function GoalScreen({ route }: ScreenProps<'Goal'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const memberName = useMemberName();
  const goal = useGoals().find(({ id }) => id === route.params.goalId);
  if (!goal) return <MissingScreen />;

  const { id, type, status, girth, deadline } = goal;
  const isArchived = status === 'archived';
  const toggleArchived = (): void =>
    run(() =>
      store.save({ type: 'goal', id, value: { ...goal, status: isArchived ? 'active' : 'archived' } }),
    );
  const hasEntries = type === 'weight' || type === 'steps' || type === 'custom';
  const actions =
    status === 'active' ? (
      isOwn && (
        <IconButton
          outlined
          icon="create-outline"
          label={t('goals.edit')}
          onPress={() => navigation.navigate('EditGoal', { goalId: id })}
        />
      )
    ) : (
      <Chip tone={isArchived ? 'neutral' : 'success'} text={t(`goals.status.${status}`)} />
    );

  return (
    <Screen
      title={t('sync.record.goal')}
      subtitle={facts(
        memberName ?? false,
        deadline !== null && t('goals.deadlineOn', { date: formatDate(deadline, 'full') }),
      )}
      actions={actions}
      footer={isOwn && status === 'active' && type !== 'workoutsPerWeek' && <LogButton goal={goal} />}
    >
      {isOwn && <CelebrationCard goalId={id} />}
      <GoalCard goal={goal} />
      {type === 'weight' ? (
        <WeightOutlook goal={goal} />
      ) : girth ? (
        <BodyChartCard kind={girth} target={goal.target} />
      ) : (
        <GoalChart goal={goal} />
      )}
      {(isOngoing(goal) || type === 'workoutsPerWeek' || type === 'habitStreak') && (
        <PeriodList goal={goal} />
      )}
      {hasEntries && <EntryList goal={goal} />}
      {isOwn && (
        <Button
          compact
          variant="secondary"
          icon="archive-outline"
          title={t(isArchived ? 'goals.restore' : 'plans.archive')}
          onPress={toggleArchived}
        />
      )}
      {isOwn && <BadgeCelebration />}
    </Screen>
  );
}
