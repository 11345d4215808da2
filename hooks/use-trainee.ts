import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import type { Trainee } from '@/domain/training/active/workout';
import { unitsOf } from '@/domain/units/convert';
import { selectHistory } from '@/store/selectors';

/** Gives a reader, so that a control which only needs this on a press is not drawn again for every log. */
export function useTrainee(): () => Trainee {
  const { store } = useAccount();
  const exercises = useExercises();
  return () => {
    const { workoutLog, intake, profile } = selectHistory(store.redux.getState(), [
      'workoutLog',
      'intake',
      'profile',
    ]);
    return { logs: workoutLog, exercises, intake: intake[0], unit: unitsOf(profile[0]).load };
  };
}
