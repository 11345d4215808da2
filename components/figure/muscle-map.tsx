import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MUSCLES, type Exercise } from '@/domain/training/exercise';
import { drawMuscles, MUSCLE_BOX, type Levels } from './draw-muscles';
import { Picture } from './picture';

const HELPING = 0.4;

export const levelsOf = (exercise: Pick<Exercise, 'muscleGroup' | 'otherMuscles' | 'isOwn'>): Levels => ({
  ...Object.fromEntries(exercise.otherMuscles.map((muscle) => [muscle, HELPING])),
  ...(!exercise.isOwn && { [exercise.muscleGroup]: 1 }),
});

/** A body from the front and the back, with the muscles that work in amber. */
export function MuscleMap({ levels, height }: { levels: Levels; height: number }): ReactNode {
  const { t } = useTranslation();
  const muscles = MUSCLES.filter((muscle) => (levels[muscle] ?? 0) > 0)
    .sort((a, b) => (levels[b] ?? 0) - (levels[a] ?? 0))
    .map((muscle) => t(`training.muscle.${muscle}`))
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={muscles ? t('figure.muscles', { muscles }) : t('figure.noMuscles')}
      style={{ alignSelf: 'center' }}
    >
      <Picture
        shapes={drawMuscles(levels)}
        box={MUSCLE_BOX}
        width={(height * MUSCLE_BOX.width) / MUSCLE_BOX.height}
        height={height}
      />
    </View>
  );
}
