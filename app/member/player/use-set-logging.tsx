import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { changeExercise, tickSet } from '@/domain/training/active/flow';
import { changeSet, doubtfulLoad, isMistyped } from '@/domain/training/active/sets';
import { isOpen, type ActiveWorkout, type SetPlace } from '@/domain/training/active/workout';
import { useRecordBook } from '@/hooks/use-record-book';
import { haptics } from '@/services/haptics';
import { SurprisingLoadDialog } from '../sets/surprising-load-dialog';
import { useChangeWorkout } from './use-change-workout';

export interface SetLogging {
  /** Ticks an open set, or un-ticks a logged one. */
  toggle(place: SetPlace, showAtOnce: () => void): void;
  /** Only ticks, so that a double tap cannot undo itself. */
  log(place: SetPlace): void;
  /** Checks a logged set that she has just edited. */
  settle(place: SetPlace): void;
  /** The first exercise with a logged set that is mistyped or has to be asked about, or -1. */
  findUnsound(workout: ActiveWorkout): number;
}

const reopen = (workout: ActiveWorkout, { exercise, set }: SetPlace): ActiveWorkout =>
  changeExercise(workout, exercise, (entry) => changeSet(entry, set, { doneAt: null }));

/** Sets are judged inside the change, so that a tick just after a keystroke sees what was typed. */
export function useSetLogging(): { logging: SetLogging; question: ReactNode } {
  const change = useChangeWorkout();
  const { bests } = useRecordBook();
  const [doubt, setDoubt] = useState<{ place: SetPlace; weightKg: number }>();

  function isDoubted(workout: ActiveWorkout, place: SetPlace): boolean {
    const entry = workout.exercises[place.exercise];
    const set = entry?.sets[place.set];
    const weightKg = entry && set && doubtfulLoad(entry, set, bests.get(entry.item.exerciseId));
    if (weightKg) setDoubt({ place, weightKg });
    return Boolean(weightKg);
  }

  function press(place: SetPlace, whenLogged: typeof reopen, showAtOnce?: () => void): void {
    Keyboard.dismiss();
    change((workout, now) => {
      const set = workout.exercises[place.exercise]?.sets[place.set];
      if (set && !isOpen(set)) return whenLogged(workout, place);
      if (!set || isMistyped(set) || isDoubted(workout, place)) return workout;
      haptics.tick();
      return tickSet(workout, place, now);
    }, showAtOnce);
  }

  const logging: SetLogging = {
    toggle: (place, showAtOnce) => press(place, reopen, showAtOnce),
    log: (place) => press(place, (workout) => workout),
    settle: (place) =>
      change((workout) => {
        const set = workout.exercises[place.exercise]?.sets[place.set];
        if (set && !isOpen(set)) isDoubted(workout, place);
        return workout;
      }),
    findUnsound: (workout) =>
      workout.exercises.findIndex(({ sets }, exercise) =>
        sets.some(
          (set, index) => !isOpen(set) && (isMistyped(set) || isDoubted(workout, { exercise, set: index })),
        ),
      ),
  };

  function vouch({ place, weightKg }: NonNullable<typeof doubt>): void {
    setDoubt(undefined);
    change((workout, now) => {
      const vouched = changeExercise(workout, place.exercise, (entry) => ({ ...entry, vouchedKg: weightKg }));
      // Editing a set that is already logged starts no rest.
      return vouched.exercises[place.exercise]?.sets[place.set]?.doneAt === null
        ? tickSet(vouched, place, now)
        : vouched;
    });
  }

  return {
    logging,
    question: doubt && (
      <SurprisingLoadDialog
        weightKg={doubt.weightKg}
        onConfirm={() => vouch(doubt)}
        onCancel={() => setDoubt(undefined)}
      />
    ),
  };
}
