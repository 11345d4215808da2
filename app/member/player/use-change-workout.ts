import { useAccount } from '@/context/account';
import type { ActiveWorkout } from '@/domain/training/active/workout';
import { showWhile, useRun } from '@/hooks/use-action';

export type ChangeWorkout = (
  change: (workout: ActiveWorkout, now: number) => ActiveWorkout,
  showAtOnce?: () => void,
) => void;

/** Every change is saved at once, so killing the app loses nothing. A full disk says so. */
export function useChangeWorkout(): ChangeWorkout {
  const { store } = useAccount();
  const run = useRun();
  return (change, showAtOnce) =>
    run(() => {
      const saving = store.changeDraft('workout', (workout) => workout && change(workout, store.now()));
      if (showAtOnce) showWhile(saving, showAtOnce);
      return saving;
    });
}
