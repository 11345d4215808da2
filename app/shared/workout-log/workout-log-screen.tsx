import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveMark } from '@/components/sync/save-mark';
import { ExerciseThumb } from '@/components/training/exercise-thumb';
import { LogFigures } from '@/components/training/log-figures';
import { logTitle } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useSubject } from '@/context/subject';
import { useToast } from '@/context/toast';
import type { Stored } from '@/domain/records/history';
import { useAction } from '@/hooks/use-action';
import { useRecords, useUnits } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { facts, formatSet, prescriptionOf, titleOf } from '@/locales/prescription';

function ExerciseRow({ log, exerciseId }: { log: Stored<'workoutLog'>; exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const exercise = useExercises().get(exerciseId);
  const planned = log.prescribed
    .filter((item) => item.exerciseId === exerciseId)
    .flatMap((item) => prescriptionOf(item, exercise, units));
  const sets = log.sets.filter((set) => set.exerciseId === exerciseId);
  return (
    <ListRow
      leading={<ExerciseThumb exercise={exercise} />}
      title={titleOf(exercise)}
      detail={planned.length > 0 ? t('plans.planned', { prescription: facts(...planned) }) : undefined}
    >
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        {sets.map((set, index) => (
          <Chip key={index} tone="success" text={formatSet(set, units)} />
        ))}
        {sets.length === 0 && <Chip text={t('plans.notDone')} />}
      </Row>
    </ListRow>
  );
}

export function WorkoutLogScreen({ route }: ScreenProps<'WorkoutLog'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const { run } = useAction();
  const { logId } = route.params;
  const log = useRecords('workoutLog').find(({ id }) => id === logId);
  if (!log) return <MissingScreen />;

  const exerciseIds = [...new Set([...log.prescribed, ...log.sets].map(({ exerciseId }) => exerciseId))];
  const put = (value: Stored<'workoutLog'> | null): Promise<void> =>
    store.save({ type: 'workoutLog', id: logId, value });
  const remove = async (): Promise<void> => {
    await put(null);
    navigation.goBack();
    toast({
      text: t('plans.logDeleted'),
      action: { title: t('common.undo'), onPress: () => run(() => put(log)) },
    });
  };

  return (
    <Screen title={logTitle(log)} subtitle={formatDate(log.date, 'full')} actions={<SaveMark id={log.id} />}>
      <LogFigures log={log} />
      {exerciseIds.length > 0 && (
        <ListCard>
          {exerciseIds.map((exerciseId) => (
            <ExerciseRow key={exerciseId} log={log} exerciseId={exerciseId} />
          ))}
        </ListCard>
      )}
      {isOwn && (
        <Button
          compact
          variant="danger"
          icon="trash-outline"
          title={t('plans.deleteLog')}
          onPress={() => run(remove)}
        />
      )}
    </Screen>
  );
}
