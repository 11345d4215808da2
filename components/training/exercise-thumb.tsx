import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import type { Exercise } from '@/domain/training/exercise';
import { Demonstration } from '../figure/demonstration';
import { hasDemonstration } from '../figure/moves';
import { levelsOf, MuscleMap } from '../figure/muscle-map';

export const THUMB_SIZE = 56;

/** A small picture of an exercise, for lists. */
export function ExerciseThumb({ exercise }: { exercise: Exercise | undefined }): ReactNode {
  const { colors } = useTheme();
  const frame = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  } as const;
  return (
    <View aria-hidden style={[frame, { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }]}>
      {exercise &&
        (hasDemonstration(exercise) ? (
          <Demonstration still exercise={exercise} height={THUMB_SIZE - 8} />
        ) : (
          <MuscleMap levels={levelsOf(exercise)} height={THUMB_SIZE - 8} />
        ))}
    </View>
  );
}
