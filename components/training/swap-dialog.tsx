import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import type { Exercise } from '@/domain/training/exercise';
import { equivalentsOf } from '@/domain/training/suitability';
import { useRecords } from '@/hooks/use-history';
import { listed } from '@/locales/fitting';
import { facts } from '@/locales/prescription';
import { ListCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { Dialog } from '../ui/dialog';
import { ListRow } from '../ui/list-row';
import { Hint } from '../ui/text';
import { ExerciseThumb } from './exercise-thumb';

const MOST_SWAPS = 8;

/** `takenIds` are the exercises in the workout as it stands, which are not offered again. */
export function SwapDialog({
  planned,
  takenIds,
  onChoose,
  onClose,
}: {
  planned: Exercise;
  takenIds: string[];
  onChoose(exercise: Exercise): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [intake] = useRecords('intake');
  const choices = [planned, ...equivalentsOf(planned, intake, useExercises())]
    .filter(({ id }) => !takenIds.includes(id))
    .slice(0, MOST_SWAPS);
  return (
    <Dialog title={t('plans.swapNamed', { title: planned.title })} onClose={onClose}>
      <Hint>{t(choices.length > 0 ? 'plans.swapHint' : 'plans.noEquivalents')}</Hint>
      {choices.length > 0 && (
        <ListCard>
          {choices.map((exercise) => (
            <ListRow
              key={exercise.id}
              leading={<ExerciseThumb exercise={exercise} />}
              title={exercise.title}
              detail={facts(
                t(`training.level.${exercise.level}`),
                listed(exercise.equipment.map((piece) => t(`training.equipment.${piece}`))) ||
                  t('training.noEquipment'),
              )}
              trailing={exercise === planned && <Chip text={t('plans.swapBack')} />}
              onPress={() => onChoose(exercise)}
            />
          ))}
        </ListCard>
      )}
    </Dialog>
  );
}
