import { useAccount } from '@/context/account';
import type { ActiveWorkout } from '@/domain/training/active/workout';
import { useRun } from '@/hooks/use-action';

export type ChangeWorkout = (change: (workout: ActiveWorkout, now: number) => ActiveWorkout) => void;

/** Every change is on the device before it shows, so killing the app loses nothing. A full disk says so. */
export function useChangeWorkout(): ChangeWorkout {
  const { store } = useAccount();
  const run = useRun();
  return (change) =>
    run(() => store.changeDraft('workout', (workout) => workout && change(workout, store.now())));
}
