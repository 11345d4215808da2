import { useDeferredValue, useMemo, useState } from 'react';
import { useExercises } from '@/context/catalogues';
import type { Exercise } from '@/domain/training/exercise';
import { createExerciseSearch, type ExerciseFilter } from '@/domain/training/search';

export interface LibrarySearch {
  query: string;
  setQuery(query: string): void;
  filter: ExerciseFilter;
  setFilter(filter: ExerciseFilter): void;
  /** May lag a keystroke behind, so that drawing the list never holds up typing. */
  found: Exercise[];
  /** Changes with the words and filters that `found` answers. */
  foundKey: string;
  topHit(): Exercise | undefined;
  clear(): void;
}

/** Searches the exercises in use, or those that `shelf` keeps. */
export function useExerciseSearch(shelf?: (exercise: Exercise) => boolean): LibrarySearch {
  const exercises = useExercises();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ExerciseFilter>({});
  const search = useMemo(() => {
    const all = [...exercises.values()];
    // The index leaves out whatever is retired, which a shelf may ask for.
    return createExerciseSearch(
      shelf ? all.filter(shelf).map((exercise) => ({ ...exercise, retired: false })) : all,
    );
  }, [exercises, shelf]);
  const settledQuery = useDeferredValue(query);
  const found = useMemo(() => search(settledQuery, filter), [search, settledQuery, filter]);

  return {
    query,
    setQuery,
    filter,
    setFilter,
    found,
    foundKey: JSON.stringify([settledQuery, filter]),
    topHit: () => (query.trim() ? search(query, filter)[0] : undefined),
    clear() {
      setQuery('');
      setFilter({});
    },
  };
}
