import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { Button, IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { addExercise, insertExercise, removeExercise } from '@/domain/training/active/flow';
import { countSets, type ActiveExercise, type ActiveWorkout } from '@/domain/training/active/workout';
import { useRecords } from '@/hooks/use-history';
import { useTrainee } from '@/hooks/use-trainee';
import { titleOf } from '@/locales/prescription';
import { useChangeWorkout } from './use-change-workout';

interface Props {
  workout: ActiveWorkout;
  /** Called once she has chosen or added the exercise to do next. */
  onChosen(): void;
}

/** The whole workout: jump to an exercise, reorder, remove or add. */
export function ExerciseList({ workout: { exercises: entries, focus }, onChosen }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const trainee = useTrainee();
  const change = useChangeWorkout();
  const exercises = useExercises();
  const [intake] = useRecords('intake');
  const [picking, setPicking] = useState(false);

  function row(entry: ActiveExercise, index: number): ReactNode {
    const title = titleOf(exercises.get(entry.item.exerciseId));
    const { done, total } = countSets({ exercises: [entry] });
    const moveTo = (to: number): void =>
      change((workout) =>
        insertExercise(workout, to, workout.exercises.find(({ key }) => key === entry.key) ?? entry),
      );
    const remove = (): void => {
      change((workout) => removeExercise(workout, entry.key));
      toast({
        text: t('player.exerciseRemoved', { title }),
        action: { title: t('common.undo'), onPress: () => moveTo(index) },
      });
    };
    const jump = (): void => {
      change((workout) => ({ ...workout, focus: index }));
      onChosen();
    };
    const controls = (
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          color="secondary"
          label={t('player.moveUp', { title })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="secondary"
          label={t('player.moveDown', { title })}
          disabled={index === entries.length - 1}
          onPress={() => moveTo(index + 1)}
        />
        <IconButton
          icon="close"
          color="secondary"
          label={t('player.removeExercise', { title })}
          onPress={remove}
        />
      </Row>
    );
    return (
      <ListRow key={entry.key} title={title} selected={index === focus} onPress={jump} action={controls}>
        <Row gap="xs">
          {done === total && <Icon name="checkmark-circle" size={16} color="success" />}
          <Hint>{t('player.setsDone', { done, count: total })}</Hint>
        </Row>
      </ListRow>
    );
  }

  return (
    <>
      {entries.length > 0 ? (
        <ListCard>{entries.map(row)}</ListCard>
      ) : (
        <EmptyState icon="barbell-outline" title={t('player.empty')} text={t('player.emptyText')} />
      )}
      <Button variant="add" title={t('player.addExercise')} onPress={() => setPicking(true)} />
      {picking && (
        <ExercisePicker
          title={t('player.addExercise')}
          intake={intake}
          onClose={() => setPicking(false)}
          onPick={(exercise) => {
            setPicking(false);
            change((workout, now) => addExercise(workout, exercise, now, trainee()));
            onChosen();
          }}
        />
      )}
    </>
  );
}
