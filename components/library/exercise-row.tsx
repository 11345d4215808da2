import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { clashesOf, type Clash } from '@/domain/training/suitability';
import { equipmentOf } from '@/locales/library';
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
  const describe = (clash: Clash): string =>
    clash.type === 'joint'
      ? t('library.loadsJoint', { joint: t(`training.joint.${clash.joint}`).toLowerCase() })
      : t('library.needs', { equipment: t(`training.equipment.${clash.equipment}`).toLowerCase() });
  const clashes = intake ? clashesOf(exercise, intake).map(describe) : [];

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
