import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { useAccount, useAccountState } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { countSets, toWorkoutLog, type ActiveWorkout } from '@/domain/training/active/workout';
import { alternatesWith } from '@/domain/training/estimate';
import { useRun } from '@/hooks/use-action';
import { useUnits } from '@/hooks/use-history';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';
import { haptics } from '@/services/haptics';
import { keepAwake } from '@/services/keep-awake';
import { ExerciseList } from './exercise-list';
import { ExercisePanel } from './exercise-panel';
import { PlayerFooter } from './player-footer';
import { useChangeWorkout } from './use-change-workout';
import { useSetLogging } from './use-set-logging';

function ExerciseStepper({ workout: { exercises: entries, focus } }: { workout: ActiveWorkout }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const change = useChangeWorkout();
  const item = entries[focus]?.item;
  const exercise = useExercises().get(item?.exerciseId ?? '');
  if (!item) return null;
  const inSuperset = [focus - 1, focus + 1].some((index) => alternatesWith(item, entries[index]?.item));
  const moveTo = (index: number) => () => change((workout) => ({ ...workout, focus: index }));
  return (
    <Stepper
      title={titleOf(exercise)}
      detail={facts(
        item.section !== 'main' && t(`training.section.${item.section}`),
        inSuperset && t('training.superset'),
        ...prescriptionOf(item, exercise, units),
      )}
      previous={{ label: t('player.previous'), disabled: focus === 0, onPress: moveTo(focus - 1) }}
      next={{ label: t('player.next'), disabled: focus === entries.length - 1, onPress: moveTo(focus + 1) }}
    />
  );
}

function Player({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const run = useRun();
  const change = useChangeWorkout();
  const { logging, question } = useSetLogging();
  const [listing, setListing] = useState(false);
  const [asking, setAsking] = useState<'finish' | 'discard'>();
  const { focus, exercises: entries, logId } = workout;
  const entry = listing ? undefined : entries[focus];
  const { done, total } = countSets(workout);
  const progress = t('player.setsDone', { done, total });

  // With the keyboard up, the footer would leave a small phone no room for the sets.
  const isTyping = useKeyboardShown();

  useEffect(() => keepAwake(), []);

  async function finish(): Promise<void> {
    setAsking(undefined);
    await store.finishDraft('workout', (draft) => [
      { type: 'workoutLog', id: draft.logId, value: toWorkoutLog(draft, store.now()) },
    ]);
    haptics.success();
    navigation.dispatch(StackActions.replace('WorkoutFeedback', { logId }));
  }

  function askToFinish(): void {
    const unsound = logging.findUnsound(workout);
    if (unsound >= 0) {
      setListing(false);
      change((latest) => ({ ...latest, focus: unsound }));
    } else if (done === total && done > 0) run(finish);
    else setAsking(done > 0 ? 'finish' : 'discard');
  }

  async function discard(): Promise<void> {
    await store.changeDraft('workout', () => undefined);
    navigation.goBack();
  }

  const actions = entries.length > 0 && (
    <>
      <IconButton
        icon={listing ? 'close' : 'list'}
        label={t(listing ? 'player.closeList' : 'player.allExercises')}
        onPress={() => setListing(!listing)}
      />
      <Button compact variant="secondary" title={t('player.finish')} onPress={askToFinish} />
    </>
  );
  const pinned = (
    <>
      <ProgressBar label={progress} percent={total ? (done / total) * 100 : 0} height={4} />
      {entry && <ExerciseStepper workout={workout} />}
    </>
  );
  return (
    <Screen
      title={workout.title}
      subtitle={progress}
      actions={actions}
      pinned={pinned}
      scrollKey={entry?.key}
      footer={
        total > 0 &&
        !isTyping && (
          <PlayerFooter
            workout={workout}
            logging={logging}
            showsSets={Boolean(entry)}
            onFinish={askToFinish}
          />
        )
      }
    >
      {entry ? (
        <ExercisePanel key={entry.key} entry={entry} index={focus} logging={logging} />
      ) : (
        <>
          <ExerciseList workout={workout} onChosen={() => setListing(false)} />
          <Button
            compact
            variant="danger"
            icon="trash-outline"
            title={t('player.discard')}
            onPress={() => setAsking('discard')}
          />
        </>
      )}
      {question}
      {asking === 'finish' && (
        <ConfirmDialog
          title={t('player.finishEarlyTitle')}
          text={t('player.finishEarlyText', { count: done })}
          confirmTitle={t('player.finish')}
          cancelTitle={t('player.keepGoing')}
          onConfirm={() => run(finish)}
          onCancel={() => setAsking(undefined)}
        />
      )}
      {asking === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('player.discardTitle')}
          text={t(done > 0 ? 'player.discardText' : 'player.nothingLogged')}
          confirmTitle={t('player.discardConfirm')}
          cancelTitle={t('player.keepGoing')}
          onConfirm={() => run(discard)}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const workout = useAccountState(({ drafts }) => drafts.workout);
  if (workout) return <Player workout={workout} />;
  return (
    <Screen centered>
      <EmptyState icon="barbell-outline" title={t('player.none')} text={t('player.noneText')} />
    </Screen>
  );
}
