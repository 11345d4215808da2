import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveMark } from '@/components/sync/save-mark';
import { ItemList } from '@/components/training/item-list';
import { StartButton } from '@/components/training/start-button';
import { WorkoutStatusChip } from '@/components/training/status-chip';
import { SwapDialog } from '@/components/training/swap-dialog';
import { Button, IconButton } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useSubject } from '@/context/subject';
import type { WorkoutChange } from '@/domain/training/adjustments';
import { changed, itemsToDo, moved, swapped } from '@/domain/training/agenda';
import { estimateMinutes } from '@/domain/training/estimate';
import type { Exercise } from '@/domain/training/exercise';
import type { ScheduledPlan, ScheduledWorkout } from '@/domain/training/schedule';
import { useAction } from '@/hooks/use-action';
import { useMemberName } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useScheduledWorkout } from '@/hooks/use-schedule';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { MoveDialog, SkipDialog } from './change-dialogs';

function WorkoutDetail({
  scheduled,
  inPlan,
}: {
  scheduled: ScheduledWorkout;
  inPlan: ScheduledPlan;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const { store } = useAccount();
  const { run } = useAction();
  const exercises = useExercises();
  const memberName = useMemberName();
  const [dialog, setDialog] = useState<'move' | 'skip' | Exercise>();
  const { plan, workout, change, log, date, movedFrom, status } = scheduled;
  const canChange = useSubject().isOwn && !log && inPlan.state !== 'archived';
  const items = itemsToDo(scheduled, exercises);
  const close = (): void => setDialog(undefined);

  function save(value: WorkoutChange): void {
    close();
    run(() => store.save({ type: 'workoutChange', value }));
  }

  function extras(index: number): { remark?: string; action?: ReactNode } {
    const planned = exercises.get(workout.items[index]?.exerciseId ?? '');
    if (!planned) return {};
    return {
      remark:
        planned.id === items[index]?.exerciseId ? undefined : t('plans.swappedFor', { title: planned.title }),
      action: canChange && (
        <IconButton
          icon="swap-horizontal"
          color="accentText"
          label={t('plans.swapNamed', { title: planned.title })}
          onPress={() => setDialog(planned)}
        />
      ),
    };
  }

  const footer = log ? (
    <Button grow title={t('plans.seeLog')} onPress={() => open('WorkoutLog', { logId: log.id })} />
  ) : (
    canChange && <StartButton scheduled={scheduled} />
  );
  const undoSkip = canChange
    ? { title: t('common.undo'), onPress: () => save(changed(scheduled, { skipReason: null })) }
    : undefined;

  return (
    <Screen
      title={workout.title}
      subtitle={facts(date && formatDate(date, 'long'), memberName ?? plan.title)}
      footer={footer}
    >
      <Chips>
        <WorkoutStatusChip scheduled={scheduled} />
        <Chip
          icon="time-outline"
          text={t('training.about', { minutes: estimateMinutes(items, exercises) })}
        />
        <Chip text={t('training.exercises', { count: items.length })} />
        {workout.easier && <Chip text={t('training.easierWeek')} />}
        {movedFrom && <Chip text={t('plans.movedFrom', { date: formatDate(movedFrom, 'medium') })} />}
        <SaveMark id={`${workout.id}:change`} />
      </Chips>
      {status === 'skipped' && change?.skipReason && (
        <Notice
          text={t('plans.skipped', { reason: t(`plans.skipReason.${change.skipReason}`) })}
          action={undoSkip}
        />
      )}
      {canChange && (
        <Row gap="sm">
          <Button
            grow
            compact
            variant="secondary"
            icon="calendar-outline"
            title={t('plans.move')}
            onPress={() => setDialog('move')}
          />
          {status !== 'skipped' && (
            <Button
              grow
              compact
              variant="secondary"
              icon="play-skip-forward-outline"
              title={t('plans.skip')}
              onPress={() => setDialog('skip')}
            />
          )}
        </Row>
      )}
      <ItemList items={items} extras={extras} />

      {dialog === 'move' && (
        <MoveDialog
          scheduled={scheduled}
          inPlan={inPlan}
          onClose={close}
          onChoose={(to) => save(moved(scheduled, inPlan, to))}
        />
      )}
      {dialog === 'skip' && (
        <SkipDialog onClose={close} onChoose={(skipReason) => save(changed(scheduled, { skipReason }))} />
      )}
      {typeof dialog === 'object' && (
        <SwapDialog
          planned={dialog}
          takenIds={items.map(({ exerciseId }) => exerciseId)}
          onClose={close}
          onChoose={({ id }) => save(swapped(scheduled, dialog.id, id))}
        />
      )}
    </Screen>
  );
}

export function WorkoutScreen({ route }: ScreenProps<'Workout'>): ReactNode {
  const found = useScheduledWorkout(route.params.workoutId);
  return found ? <WorkoutDetail {...found} /> : <MissingScreen />;
}
