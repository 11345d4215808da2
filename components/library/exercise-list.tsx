import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { LongList } from '../ui/long-list';
import { EmptyState } from '../ui/states';
import { Hint } from '../ui/text';
import { ExerciseRow } from './exercise-row';
import type { LibrarySearch } from './use-exercise-search';

interface Props {
  search: LibrarySearch;
  intake?: Intake;
  selectedId?: string;
  /** For when there is nothing to search. */
  empty?: ReactElement;
  onPress(exercise: Exercise): void;
}

export function ExerciseList({ search, intake, selectedId, empty, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { found, query, filter } = search;
  const narrowed = Boolean(query.trim() || filter.muscle || filter.equipment);
  const noMatch = (
    <EmptyState
      icon="search"
      title={t('library.noMatch')}
      text={t('library.noMatchText')}
      action={{ title: t('library.showAll'), onPress: search.clear }}
    />
  );
  return (
    <LongList
      items={found}
      scrollKey={search.foundKey}
      header={
        found.length > 0 && <Hint aria-live="polite">{t('training.exercises', { count: found.length })}</Hint>
      }
      empty={narrowed ? noMatch : empty}
      renderItem={(exercise) => (
        <ExerciseRow
          exercise={exercise}
          intake={intake}
          selected={exercise.id === selectedId}
          onPress={onPress}
        />
      )}
    />
  );
}
