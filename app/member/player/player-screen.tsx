import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useAccount, useAccountState } from '@/context/account';
import { countSets, toWorkoutLog, type ActiveWorkout } from '@/domain/training/active/workout';
import { useRun } from '@/hooks/use-action';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { haptics } from '@/services/haptics';
import { keepAwake } from '@/services/keep-awake';
import { ExerciseList } from './exercise-list';
import { ExercisePanel } from './exercise-panel';
import { ExerciseStepper } from './exercise-stepper';
import { PlayerFooter } from './player-footer';
import { useChangeWorkout } from './use-change-workout';
import { useSetLogging } from './use-set-logging';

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
  const progress = t('player.setsDone', { done, count: total });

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
    // Read when pressed, so that the buttons need not be drawn again for every set.
    const now = store.redux.getState().drafts.workout;
    if (!now) return;
    const sets = countSets(now);
    const unsound = logging.findUnsound(now);
    if (unsound >= 0) {
      setListing(false);
      change((latest) => ({ ...latest, focus: unsound }));
    } else if (sets.done === sets.total && sets.done > 0) run(finish);
    else setAsking(sets.done > 0 ? 'finish' : 'discard');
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
      {entry && <ExerciseStepper />}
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
  // The panel follows its own sets, so they are painted first, and the totals and the rest timer follow.
  const lagging = useDeferredValue(workout);
  if (workout) return <Player workout={lagging?.focus === workout.focus ? lagging : workout} />;
  return (
    <Screen centered>
      <EmptyState icon="barbell-outline" title={t('player.none')} text={t('player.noneText')} />
    </Screen>
  );
}
