import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { itemsToDo } from '@/domain/training/agenda';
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
  const { start, busy } = useStartWorkout();
  const exercises = useExercises();
  const { id: planWorkoutId, title, easier } = scheduled.workout;
  const inProgress = useAccountState(({ drafts }) => drafts.workout?.planWorkoutId === planWorkoutId);
  const verb = inProgress
    ? 'plans.resumeWorkout'
    : scheduled.status === 'due'
      ? 'plans.start'
      : 'plans.doItToday';
  return (
    <Button
      grow
      busy={busy}
      variant={variant}
      icon="play"
      title={t(verb)}
      onPress={() => start({ planWorkoutId, title, easier, items: itemsToDo(scheduled, exercises) })}
    />
  );
}
