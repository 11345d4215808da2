import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { clashesOf } from '@/domain/training/suitability';
import { describeClash, equipmentOf } from '@/locales/library';
import { facts } from '@/locales/prescription';
import { ExerciseThumb } from '../training/exercise-thumb';
import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';

interface Props {
  exercise: Exercise;
  /** Marks what does not suit her. */
  intake?: Intake;
  /** Replaces the muscle and equipment. */
  detail?: string;
  selected?: boolean;
  onPress(exercise: Exercise): void;
}

export function ExerciseRow({ exercise, intake, detail, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const clashes = intake ? clashesOf(exercise, intake).map(describeClash) : [];

  return (
    <ListRow
      leading={<ExerciseThumb exercise={exercise} />}
      title={exercise.title}
      detail={detail ?? facts(t(`training.muscle.${exercise.muscleGroup}`), equipmentOf(exercise))}
      selected={selected}
      onPress={() => onPress(exercise)}
    >
      {(clashes.length > 0 || exercise.videoUrl !== null) && (
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {exercise.videoUrl !== null && <Chip icon="videocam" text={t('library.video')} />}
          {clashes.map((text) => (
            <Chip key={text} tone="accent" icon="warning" text={text} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}
