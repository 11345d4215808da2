import { createSelector } from '@reduxjs/toolkit';
import { useExercises } from '@/context/catalogues';
import { useSubjectState } from '@/context/subject';
import type { ExerciseLookup } from '@/domain/training/exercise';
import { replayRecords, type RecordBook } from '@/domain/training/personal-records';
import { selectorOf } from '@/store/selectors';
import type { AccountState } from '@/store/state';

// A selector, so that every screen shares one replay.
const selectRecordBook = createSelector(
  [selectorOf('workoutLog'), (_state: AccountState, exercises: ExerciseLookup) => exercises],
  replayRecords,
);

export function useRecordBook(): RecordBook {
  const exercises = useExercises();
  return useSubjectState((state) => selectRecordBook(state, exercises));
}
