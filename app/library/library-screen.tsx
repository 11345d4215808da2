import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseFilters } from '@/components/library/exercise-filters';
import { ExerciseList } from '@/components/library/exercise-list';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/use-history';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useExerciseSearch();
  const [intake] = useRecords('intake');
  return (
    <Screen title={t('library.title')} scrolls={false} pinned={<ExerciseFilters search={search} />}>
      <ExerciseList
        search={search}
        intake={intake}
        onPress={({ id }) => navigation.navigate('Exercise', { exerciseId: id })}
      />
    </Screen>
  );
}
