import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useCatchFocus } from '@/components/ui/focus';
import { Column, Row } from '@/components/ui/stack';
import { useExercises } from '@/context/catalogues';
import { endTimer, latestSet, nextSet, startCountdown } from '@/domain/training/active/flow';
import { isMistyped, workIndexOf } from '@/domain/training/active/sets';
import type { ActiveExercise, ActiveWorkout } from '@/domain/training/active/workout';
import { useUnits } from '@/hooks/use-history';
import { formatSet, titleOf } from '@/locales/prescription';
import { CountdownBar, RestBar } from './timer-bar';
import { useChangeWorkout } from './use-change-workout';
import { useLiveRecords } from './use-live-records';
import type { SetLogging } from './use-set-logging';

interface Props {
  workout: ActiveWorkout;
  logging: SetLogging;
  /** False while the list of exercises is in view. */
  showsSets: boolean;
  onFinish(): void;
}

/** An exercise's last set moves her on to the next, where she would never see that it was a record. */
function RecordJustSet({ entry, set }: { entry: ActiveExercise; set: number }): ReactNode {
  const { t } = useTranslation();
  const title = titleOf(useExercises().get(entry.item.exerciseId));
  const kind = useLiveRecords(entry)[set];
  if (!kind) return null;
  const text = t('records.newOn', { title, kind: t(`records.kind.${kind}`).toLowerCase() });
  return (
    <Row role="status">
      <Chip tone="accent" icon="trophy" text={text} />
    </Row>
  );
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
  const latest = latestSet(workout);
  const leftBehind = latest && latest.exercise !== focus ? entries[latest.exercise] : undefined;

  // With a keyboard, Enter then carries her through the whole workout.
  const button = useRef<View>(null);
  useCatchFocus(button, `${focus} ${showsSets} ${timer?.endsAt}`);

  /** "set 2", where there is more than one. On a small phone its row may be out of view. */
  function nameOfSet(): string | undefined {
    if (!place || !entry || !set || entry.sets.length === 1) return undefined;
    const number = workIndexOf(entry, place.set) + 1;
    return (number > 0 ? t('player.setNumber', { number }) : t(`player.setType.${set.type}`)).toLowerCase();
  }
  const name = nameOfSet();
  const context = name && 'named';

  function nextStep(): ComponentProps<typeof Button> {
    if (timer?.place)
      return { variant: 'secondary', title: t('player.stopAndLog'), onPress: () => change(endTimer) };
    if (!place || !set || !showsSets)
      return {
        variant: place ? 'secondary' : 'primary',
        title: t('player.finishWorkout'),
        onPress: onFinish,
      };
    if (place.exercise !== focus)
      return {
        title: t('player.goTo', { title: titleOf(exercise) }),
        onPress: () => change((active) => ({ ...active, focus: place.exercise })),
      };
    const effort = formatSet(set, units);
    const words = { context, name, amount: perSide ? t('training.eachSide', { amount: effort }) : effort };
    const disabled = isMistyped(set);
    if (exercise?.kind !== 'timed')
      return {
        disabled,
        icon: 'checkmark-sharp',
        title: t('player.logThis', words),
        onPress: () => logging.log(place),
      };
    return {
      disabled,
      icon: 'timer-outline',
      title: t('player.startTimer', words),
      onPress: () => change((active, now) => startCountdown(active, place, perSide ? 2 : 1, now)),
    };
  }

  const isUnderWay = place?.exercise === latest?.exercise;
  return (
    <Column grow gap="sm">
      {latest && leftBehind && !timer?.place && <RecordJustSet entry={leftBehind} set={latest.set} />}
      {timer?.place && <CountdownBar key={timer.endsAt} timer={timer} perSide={perSide} />}
      {timer && !timer.place && (
        <RestBar timer={timer} next={place && ((isUnderWay && name) || titleOf(exercise))} />
      )}
      <Button {...nextStep()} ref={button} />
    </Column>
  );
}
