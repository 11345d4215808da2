import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseMedia } from '@/components/library/exercise-media';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import {
  addSet,
  changeSet,
  lastTime,
  tickSet,
  type ActiveExercise,
  type SetValues,
} from '@/domain/training/active-workout';
import { isSurprisingLoad } from '@/domain/training/heaviest-load';
import { useRecords, useUnits } from '@/hooks/use-history';
import { formatLoad } from '@/locales/amounts';
import { haptics } from '@/services/haptics';
import { fieldsFor } from './set-fields';
import { SetHeadings, SetRow } from './set-row';
import { useChangeWorkout } from './use-change-workout';

export function ExercisePanel({
  entry: { item, sets },
  index,
}: {
  entry: ActiveExercise;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const logs = useRecords('workoutLog');
  const change = useChangeWorkout();
  const exercise = useExercises().get(item.exerciseId);
  const [doubted, setDoubted] = useState<{ set: number; values: Partial<SetValues>; weightKg: number }>();
  const fields = fieldsFor(exercise?.kind ?? 'load', item, units);
  const last = lastTime(logs, item.exerciseId);
  const next = sets.findIndex(({ doneAt }) => doneAt === null);

  function tick(set: number, values: Partial<SetValues>): void {
    setDoubted(undefined);
    haptics.tick();
    change((workout, now) => tickSet(workout, { exercise: index, set }, values, now));
  }

  function tickIfPlausible(set: number, values: Partial<SetValues>): void {
    const { weightKg = null } = { ...sets[set], ...values };
    const confirmed =
      weightKg === item.loadKg || sets.some((other) => other.doneAt !== null && other.weightKg === weightKg);
    if (weightKg && !confirmed && isSurprisingLoad(logs, item.exerciseId, weightKg))
      setDoubted({ set, values, weightKg });
    else tick(set, values);
  }

  return (
    <Column>
      {exercise && (
        <Card gap="sm">
          <ExerciseMedia exercise={exercise} height={150} />
          <Hint center>{exercise.cues.join(' ')}</Hint>
        </Card>
      )}
      {item.note ? <Notice tone="accent" icon="chatbubble-ellipses" text={item.note} /> : null}
      <Column gap="sm">
        <SetHeadings fields={fields} />
        {sets.map((values, set) => (
          <SetRow
            key={set}
            number={set + 1}
            set={values}
            last={last[set]}
            fields={fields}
            isNext={set === next}
            onChange={(changes) => change((workout) => changeSet(workout, { exercise: index, set }, changes))}
            onTick={(typed) => tickIfPlausible(set, typed)}
          />
        ))}
        <Button
          compact
          variant="add"
          title={t('player.addSet')}
          onPress={() => change((workout) => addSet(workout, index))}
        />
      </Column>
      {doubted && (
        <ConfirmDialog
          title={t('common.isThatRight')}
          text={t('player.surprisingLoad', { load: formatLoad(doubted.weightKg, units) })}
          confirmTitle={t('player.yesLogIt')}
          cancelTitle={t('player.changeIt')}
          onConfirm={() => tick(doubted.set, doubted.values)}
          onCancel={() => setDoubted(undefined)}
        />
      )}
    </Column>
  );
}
