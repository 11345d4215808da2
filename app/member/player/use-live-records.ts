import { useExercises } from '@/context/catalogues';
import { isOpen, toLoggedSet, type ActiveExercise } from '@/domain/training/active/workout';
import { recordsAgainst, type RecordKind } from '@/domain/training/personal-records';
import { useRecordBook } from '@/hooks/use-record-book';

/** For each set, the first of the records that it breaks. */
export function useLiveRecords({ item: { exerciseId }, sets }: ActiveExercise): (RecordKind | undefined)[] {
  const bests = useRecordBook().bests.get(exerciseId);
  const kind = useExercises().get(exerciseId)?.kind ?? 'load';
  const logged = sets.map((set) => (isOpen(set) ? undefined : toLoggedSet(exerciseId, set)));
  const records = recordsAgainst(
    bests,
    logged.filter((set) => set !== undefined),
    kind,
  );
  return logged.map((set) => records.find((broken) => broken.set === set)?.kind);
}
