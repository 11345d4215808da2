import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseFilters } from '@/components/library/exercise-filters';
import { ExerciseList } from '@/components/library/exercise-list';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { AfterPaint } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import type { Exercise } from '@/domain/training/exercise';
import { isBuiltIn } from '@/domain/training/exercise-editing';
import { useIsWide } from '@/hooks/use-is-wide';
import { ExercisePage } from '../exercise-screen';
import { ExerciseDialog } from './exercise-dialog';
import { ExerciseTools } from './exercise-tools';

const SHELVES = {
  all: ({ retired }: Exercise) => !retired,
  custom: (exercise: Exercise) => !exercise.retired && !isBuiltIn(exercise),
  retired: ({ retired }: Exercise) => retired,
};
type Shelf = keyof typeof SHELVES;

const tools = (exercise: Exercise): ReactNode => <ExerciseTools exercise={exercise} />;

export function StaffExerciseScreen({ route }: ScreenProps<'Exercise'>): ReactNode {
  const { exerciseId } = route.params;
  return <ExercisePage key={exerciseId} exerciseId={exerciseId} tools={tools} />;
}

export function ExercisesScreen({ route }: ScreenProps<'Exercises'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const selected = isWide ? route.params?.selected : undefined;
  const [shelf, setShelf] = useState<Shelf>('all');
  const [adding, setAdding] = useState(false);
  const search = useExerciseSearch(SHELVES[shelf]);
  const shelves = (Object.keys(SHELVES) as Shelf[]).map((value) => ({
    value,
    title: t(`library.shelf.${value}`),
  }));

  const open = ({ id }: Exercise): void =>
    isWide
      ? navigation.dispatch(CommonActions.setParams({ selected: id }))
      : navigation.navigate('Exercise', { exerciseId: id });

  const list = (
    <Screen
      title={t('tabs.Exercises')}
      scrolls={false}
      actions={
        <Button
          compact
          icon="add"
          title={t('library.add')}
          label={t('library.addTitle')}
          onPress={() => setAdding(true)}
        />
      }
      pinned={
        <>
          <Segmented label={t('library.shelves')} options={shelves} value={shelf} onChange={setShelf} />
          <ExerciseFilters search={search} onEnter={isWide ? open : undefined} />
        </>
      }
    >
      <AfterPaint>
        <ExerciseList
          key={shelf}
          search={search}
          selectedId={selected}
          onPress={open}
          empty={
            <EmptyState
              icon="barbell-outline"
              title={t(`library.emptyShelf.${shelf}`)}
              text={t(`library.emptyShelfText.${shelf}`)}
            />
          }
        />
      </AfterPaint>
    </Screen>
  );
  return (
    <>
      <ListAndDetail
        list={list}
        selected={route.params?.selected}
        detail={(id) => <ExercisePage exerciseId={id} tools={tools} onOpen={open} />}
        placeholder={
          <EmptyState icon="barbell-outline" title={t('library.choose')} text={t('library.chooseText')} />
        }
      />
      {adding && <ExerciseDialog onSaved={open} onClose={() => setAdding(false)} />}
    </>
  );
}
