import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { useAccount, useAccountState } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { countSets, toWorkoutLog, type ActiveWorkout } from '@/domain/training/active-workout';
import { useAction } from '@/hooks/use-action';
import { useUnits } from '@/hooks/use-history';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';
import { haptics } from '@/services/haptics';
import { ExercisePanel } from './exercise-panel';
import { RestBar } from './rest-bar';
import { useChangeWorkout } from './use-change-workout';

function Player({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const { run, busy } = useAction();
  const change = useChangeWorkout();
  const units = useUnits();
  const [asking, setAsking] = useState<'finish' | 'discard'>();
  const { focus, rest, exercises: entries, logId } = workout;
  const entry = entries[focus];
  const exercise = useExercises().get(entry?.item.exerciseId ?? '');
  const { done, total } = countSets(workout);
  const progress = t('player.setsDone', { done, total });
  const moveTo = (index: number): void => change((current) => ({ ...current, focus: index }));

  async function finish(): Promise<void> {
    await store.finishDraft('workout', (draft) => [
      { type: 'workoutLog', id: draft.logId, value: toWorkoutLog(draft, store.now()) },
    ]);
    haptics.success();
    navigation.dispatch(StackActions.replace('WorkoutSummary', { logId }));
  }

  async function discard(): Promise<void> {
    await store.changeDraft('workout', () => undefined);
    navigation.goBack();
  }

  const footer = (
    <Column grow>
      {rest && <RestBar key={rest.endsAt} rest={rest} />}
      <Button
        variant={done === total ? 'primary' : 'secondary'}
        title={t('player.finish')}
        busy={busy}
        onPress={() => (done === total ? run(finish) : setAsking(done > 0 ? 'finish' : 'discard'))}
      />
    </Column>
  );
  return (
    <Screen
      title={workout.title}
      subtitle={progress}
      actions={
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('player.discard')}
          onPress={() => setAsking('discard')}
        />
      }
      pinned={<ProgressBar label={progress} percent={(done / total) * 100} height={4} />}
      footer={footer}
    >
      {entry && (
        <Column>
          <Stepper
            title={titleOf(exercise)}
            detail={facts(
              entry.item.section !== 'main' && t(`training.section.${entry.item.section}`),
              ...prescriptionOf(entry.item, exercise, units),
            )}
            previous={{
              label: t('player.previous'),
              disabled: focus === 0,
              onPress: () => moveTo(focus - 1),
            }}
            next={{
              label: t('player.next'),
              disabled: focus === entries.length - 1,
              onPress: () => moveTo(focus + 1),
            }}
          />
          <ExercisePanel key={focus} entry={entry} index={focus} />
        </Column>
      )}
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
