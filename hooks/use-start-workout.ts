import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { countSets, startWorkout } from '@/domain/training/active/workout';
import type { PlanItem } from '@/domain/training/plan';
import { newId } from '@/services/ids';
import { useAction } from './use-action';
import { useProfile } from './use-history';
import { useTrainee } from './use-trainee';

interface Workout {
  title: string;
  items: PlanItem[];
  planWorkoutId?: string;
  easier?: boolean;
}

/** Opens the player. A workout that already has sets in it is never replaced: she is taken back to it. */
export function useStartWorkout(): { start(workout: Workout): void; busy: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { run, busy } = useAction();
  const trainee = useTrainee();
  const { store } = useAccount();
  const { timeZone } = useProfile();

  async function start({ title, items, planWorkoutId, easier = false }: Workout): Promise<void> {
    const logId = newId();
    const fresh = {
      logId,
      title,
      items,
      easier,
      planWorkoutId: planWorkoutId ?? null,
      timeZone,
      now: store.now(),
    };
    await store.changeDraft('workout', (active) =>
      active && (active.planWorkoutId === planWorkoutId || countSets(active).done > 0)
        ? active
        : startWorkout(fresh, trainee()),
    );
    const active = store.redux.getState().drafts.workout;
    if (active && active.logId !== logId && active.planWorkoutId !== planWorkoutId) {
      toast({ failed: true, text: t('player.finishFirst', { title: active.title }) });
    }
    navigation.navigate('Player', undefined, { pop: true });
  }

  return { start: (workout) => run(() => start(workout)), busy };
}
