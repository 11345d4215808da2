import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import type { IsoDate } from '@/domain/calendar';
import { freeItem, prepareExercise, type ActiveExercise } from '@/domain/training/active/workout';
import type { Exercise } from '@/domain/training/exercise';
import { useTrainee } from '@/hooks/use-trainee';
import { titleOf } from '@/locales/prescription';
import { SetTable } from '../sets/set-table';

interface Props {
  entries: ActiveExercise[];
  date: IsoDate;
  onChange(change: (entries: ActiveExercise[]) => ActiveExercise[]): void;
}

/** The exercises of a workout that is over, where every set counts as done. */
export function PastExercises({ entries, date, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const trainee = useTrainee();
  const exercises = useExercises();
  const [picking, setPicking] = useState(false);

  function add(exercise: Exercise): void {
    setPicking(false);
    const now = store.now();
    const entry = prepareExercise(now, freeItem(exercise), { date, easier: true }, trainee());
    onChange((held) => [...held, { ...entry, sets: entry.sets.map((set) => ({ ...set, doneAt: now })) }]);
  }

  return (
    <>
      {entries.map((entry) => {
        const title = titleOf(exercises.get(entry.item.exerciseId));
        const remove = {
          title: t('history.remove'),
          label: t('player.removeExercise', { title }),
          onPress: () => onChange((held) => held.filter(({ key }) => key !== entry.key)),
        };
        return (
          <Section key={entry.key} title={title} action={remove}>
            <SetTable
              entry={entry}
              onChange={(edit) =>
                onChange((held) => held.map((other) => (other.key === entry.key ? edit(other) : other)))
              }
            />
          </Section>
        );
      })}
      <Button variant="add" title={t('player.addExercise')} onPress={() => setPicking(true)} />
      {picking && (
        <ExercisePicker title={t('player.addExercise')} onPick={add} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
