import type { ReactNode } from 'react';
import type { Exercise } from '@/domain/training/exercise';
import { levelsOf, MuscleMap } from './muscle-map';

export function Demonstration({
  exercise,
  height,
}: {
  exercise: Exercise;
  height: number;
  still?: boolean;
}): ReactNode {
  return <MuscleMap levels={levelsOf(exercise)} height={height} />;
}
