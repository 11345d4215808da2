import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/context/account';
import type { ScheduledWorkout } from '@/domain/training/schedule';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { Button } from '../ui/button';

export function StartButton({
  scheduled,
  variant,
}: {
  scheduled: ScheduledWorkout;
  variant?: 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const start = useStartWorkout();
  const inProgress = useAccountState(({ drafts }) => drafts.workout?.planWorkoutId === scheduled.workout.id);
  const title = inProgress
    ? 'plans.resumeWorkout'
    : scheduled.status === 'due'
      ? 'plans.start'
      : 'plans.doItToday';
  return <Button grow variant={variant} icon="play" title={t(title)} onPress={() => start(scheduled)} />;
}
