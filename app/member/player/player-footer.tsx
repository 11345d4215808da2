import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { useExercises } from '@/context/catalogues';
import { nextSet, startCountdown } from '@/domain/training/active/flow';
import { isMistyped } from '@/domain/training/active/sets';
import type { ActiveWorkout } from '@/domain/training/active/workout';
import { useUnits } from '@/hooks/use-history';
import { facts, formatSet, titleOf } from '@/locales/prescription';
import { CountdownBar, RestBar } from './timer-bar';
import { useChangeWorkout } from './use-change-workout';
import type { SetLogging } from './use-set-logging';

interface Props {
  workout: ActiveWorkout;
  logging: SetLogging;
  /** False while the list of exercises is in view. */
  showsSets: boolean;
  onFinish(): void;
}

/** The timer, and one button under her thumb that always does the next thing. */
export function PlayerFooter({ workout, logging, showsSets, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const change = useChangeWorkout();
  const { timer, exercises: entries, focus } = workout;
  const place = timer?.place ?? nextSet(workout);
  const entry = place && entries[place.exercise];
  const set = place && entry?.sets[place.set];
  const exercise = useExercises().get(entry?.item.exerciseId ?? '');
  const perSide = exercise?.perSide ?? false;

  function nextButton(): ReactNode {
    if (!place || !set || !showsSets)
      return (
        <Button
          variant={place ? 'secondary' : 'primary'}
          title={t('player.finishWorkout')}
          onPress={onFinish}
        />
      );
    if (place.exercise !== focus)
      return (
        <Button
          title={t('player.goTo', { title: titleOf(exercise) })}
          onPress={() => change((latest) => ({ ...latest, focus: place.exercise }))}
        />
      );
    if (exercise?.kind !== 'timed')
      return (
        <Button
          icon="checkmark-sharp"
          title={t('player.logThis', { set: formatSet(set, units) })}
          disabled={isMistyped(set)}
          onPress={() => logging.log(place)}
        />
      );
    const start = (): void => change((latest, now) => startCountdown(latest, place, perSide ? 2 : 1, now));
    return (
      <Button
        icon="timer-outline"
        title={t(perSide ? 'player.startSides' : 'player.startTimer', { time: formatSet(set, units) })}
        disabled={isMistyped(set)}
        onPress={start}
      />
    );
  }

  return (
    <Column grow>
      {timer && !timer.place && (
        <RestBar timer={timer} next={facts(titleOf(exercise), set && formatSet(set, units))} />
      )}
      {timer?.place ? <CountdownBar timer={timer} perSide={perSide} /> : nextButton()}
    </Column>
  );
}
