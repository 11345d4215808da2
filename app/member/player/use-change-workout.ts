import { useAccount } from '@/context/account';
import type { ActiveWorkout } from '@/domain/training/active-workout';
import { useAction } from '@/hooks/use-action';

/** Every change is on the device before it shows, so killing the app loses nothing. */
export function useChangeWorkout(): (change: (workout: ActiveWorkout, now: number) => ActiveWorkout) => void {
  const { store } = useAccount();
  const { run } = useAction();
  return (change) =>
    run(() => store.changeDraft('workout', (workout) => workout && change(workout, store.now())));
}
