import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { countSets, startWorkout } from '@/domain/training/active-workout';
import { itemsToDo } from '@/domain/training/agenda';
import type { ScheduledWorkout } from '@/domain/training/schedule';
import { newId } from '@/services/ids';
import { selectHistory } from '@/store/selectors';
import { useAction } from './use-action';
import { useProfile } from './use-history';

/** Opens the player. A workout that already has sets in it is never replaced: she is taken back to it. */
export function useStartWorkout(): (scheduled: ScheduledWorkout) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store } = useAccount();
  const { timeZone } = useProfile();
  const exercises = useExercises();
  const { run } = useAction();

  async function start(scheduled: ScheduledWorkout): Promise<void> {
    const { id: planWorkoutId, title } = scheduled.workout;
    const { workoutLog: logs } = selectHistory(store.redux.getState(), ['workoutLog']);
    await store.changeDraft('workout', (active) =>
      active && (active.planWorkoutId === planWorkoutId || countSets(active).done > 0)
        ? active
        : startWorkout({
            logId: newId(),
            planWorkoutId,
            title,
            items: itemsToDo(scheduled, exercises),
            logs,
            exercises,
            now: store.now(),
            timeZone,
          }),
    );
    const active = store.redux.getState().drafts.workout;
    if (active && active.planWorkoutId !== planWorkoutId)
      toast({ failed: true, text: t('player.finishFirst', { title: active.title }) });
    navigation.navigate('Player');
  }

  return (scheduled) => run(() => start(scheduled));
}
