import type { ReactNode } from 'react';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { useIsWide } from '@/hooks/use-is-wide';
import { Dialog } from '../ui/dialog';
import { ExerciseFilters } from './exercise-filters';
import { ExerciseList } from './exercise-list';
import { useExerciseSearch } from './use-exercise-search';

interface Props {
  title: string;
  /** Marks what clashes with her equipment or sore joints. It can still be picked. */
  intake?: Intake;
  /** The picker stays open until its owner stops rendering it. */
  onPick(exercise: Exercise): void;
  onClose(): void;
}

export function ExercisePicker({ title, intake, onPick, onClose }: Props): ReactNode {
  const search = useExerciseSearch();
  // On a phone the keyboard would cover the list.
  const autoFocus = useIsWide();
  return (
    <Dialog tall title={title} onClose={onClose}>
      <ExerciseFilters search={search} autoFocus={autoFocus} onEnter={onPick} />
      <ExerciseList search={search} intake={intake} onPress={onPick} />
    </Dialog>
  );
}
