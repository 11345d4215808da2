import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseMedia } from '@/components/library/exercise-media';
import { SwapDialog } from '@/components/training/swap-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { useAccount, useAccountState } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { changeExercise, swapExercise } from '@/domain/training/active/flow';
import { isOpen, type ActiveExercise } from '@/domain/training/active/workout';
import type { Exercise } from '@/domain/training/exercise';
import { MAX_NOTE_LENGTH } from '@/domain/training/workout-log';
import { useOpen } from '@/hooks/use-open';
import { useTrainee } from '@/hooks/use-trainee';
import { SetTable } from '../sets/set-table';
import { AdviceLine, PlateLine } from './advice-line';
import { useChangeWorkout } from './use-change-workout';
import { useLiveRecords } from './use-live-records';
import type { SetLogging } from './use-set-logging';

/** A drawing sits beside its cues, so that the sets stay in view. A video needs the full width. */
function Guide({ exercise }: { exercise: Exercise }): ReactNode {
  const isFilmed = exercise.videoUrl !== null;
  return (
    <Card style={{ padding: space.md, flexDirection: isFilmed ? 'column' : 'row' }}>
      <Column justify="center" style={!isFilmed && { width: '36%' }}>
        <ExerciseMedia exercise={exercise} height={isFilmed ? 160 : 116} />
      </Column>
      <Column grow={!isFilmed} justify="center">
        <Hint>{exercise.cues.join(' ')}</Hint>
      </Column>
    </Card>
  );
}

function NoteBox({ initial, onChange }: { initial: string; onChange(note: string): void }): ReactNode {
  const { t } = useTranslation();
  const [note, setNote] = useState(initial);
  return (
    <Input
      icon="create-outline"
      label={t('player.note')}
      placeholder={t('player.note')}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={(text) => {
        setNote(text);
        onChange(text);
      }}
    />
  );
}

interface Props {
  entry: ActiveExercise;
  index: number;
  logging: SetLogging;
}

export function ExercisePanel({ entry: given, index, logging }: Props): ReactNode {
  const entry =
    useAccountState(({ drafts }) => drafts.workout?.exercises.find(({ key }) => key === given.key)) ?? given;
  const { t } = useTranslation();
  const open = useOpen();
  const trainee = useTrainee();
  const change = useChangeWorkout();
  const { key, item, sets, advice, note } = entry;
  const exercise = useExercises().get(item.exerciseId);
  const records = useLiveRecords(entry).map(
    (kind) => kind && t('records.new', { kind: t(`records.kind.${kind}`).toLowerCase() }),
  );
  const { store } = useAccount();
  /** While she is choosing a swap, the exercises that the workout already has. */
  const [takenIds, setTakenIds] = useState<string[]>();
  const nextLoad = sets.find(isOpen)?.weightKg;

  // Found by its key, since an Undo may come after the workout has been reordered.
  const changeEntry = useCallback(
    (edit: (latest: ActiveExercise) => ActiveExercise) =>
      change((workout) =>
        changeExercise(
          workout,
          workout.exercises.findIndex((other) => other.key === key),
          edit,
        ),
      ),
    [change, key],
  );
  const toggle = useCallback(
    (set: number, showAtOnce: () => void) => logging.toggle({ exercise: index, set }, showAtOnce),
    [logging, index],
  );
  const settle = useCallback((set: number) => logging.settle({ exercise: index, set }), [logging, index]);

  function swap(to?: Exercise): void {
    setTakenIds(
      to ? undefined : store.redux.getState().drafts.workout?.exercises.map((other) => other.item.exerciseId),
    );
    if (to) change((workout, now) => swapExercise(workout, index, to, now, trainee()));
  }

  const noteBox = (
    <NoteBox initial={note} onChange={(text) => changeEntry((latest) => ({ ...latest, note: text }))} />
  );
  const [noteFromLastTime] = useState(note !== '');
  return (
    <Column>
      {exercise && <Guide exercise={exercise} />}
      {item.note ? <Notice tone="accent" icon="chatbubble-ellipses" text={item.note} /> : null}
      {exercise && advice && <AdviceLine advice={advice} item={item} exercise={exercise} onSwap={swap} />}
      {noteFromLastTime && noteBox}
      {exercise?.equipment.includes('barbell') && nextLoad ? <PlateLine weightKg={nextLoad} /> : null}
      <SetTable entry={entry} records={records} onChange={changeEntry} toggle={toggle} settle={settle} />
      {!noteFromLastTime && noteBox}
      <Row gap="sm">
        <Button
          grow
          compact
          variant="secondary"
          icon="swap-horizontal"
          title={t('player.swap')}
          label={t('player.swapExercise')}
          onPress={() => swap()}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="stats-chart-outline"
          title={t('records.history')}
          onPress={() => open('ExerciseHistory', { exerciseId: item.exerciseId })}
        />
      </Row>
      {exercise && takenIds && (
        <SwapDialog
          planned={exercise}
          takenIds={takenIds}
          onChoose={swap}
          onClose={() => setTakenIds(undefined)}
        />
      )}
    </Column>
  );
}
