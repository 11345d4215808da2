import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveMark } from '@/components/sync/save-mark';
import { ExerciseThumb } from '@/components/training/exercise-thumb';
import { LogFigures, LogRecords } from '@/components/training/log-figures';
import { SetChips } from '@/components/training/set-chips';
import { logTitle } from '@/components/training/workout-row';
import { Button, IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Hint } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useSubject } from '@/context/subject';
import { useToast } from '@/context/toast';
import type { Stored } from '@/domain/records/history';
import { itemsOfLog } from '@/domain/training/active/workout';
import { EFFORTS } from '@/domain/training/workout-log';
import { useRun } from '@/hooks/use-action';
import { useMemberName, useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { formatDate } from '@/locales/dates';
import { listed } from '@/locales/fitting';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';
import { CoachComment } from './coach-comment';

type Log = Stored<'workoutLog'>;

// Outside a plan, `prescribed` is only what she set out to do.
const plannedIn = (log: Log): Log['prescribed'] => (log.planWorkoutId ? log.prescribed : []);

function ExerciseRow({ log, exerciseId }: { log: Log; exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const exercise = useExercises().get(exerciseId);
  const records = useRecordBook().records.filter((record) => record.log.id === log.id);
  const isThis = (part: { exerciseId: string }): boolean => part.exerciseId === exerciseId;
  const planned = plannedIn(log)
    .filter(isThis)
    .flatMap((item) => prescriptionOf(item, exercise, units));
  const unplanned = plannedIn(log).length > 0 ? t('history.notInPlan') : undefined;
  const note = log.notes.find(isThis)?.text;
  return (
    <ListRow
      leading={<ExerciseThumb exercise={exercise} />}
      title={titleOf(exercise)}
      detail={planned.length > 0 ? t('plans.planned', { prescription: facts(...planned) }) : unplanned}
      onPress={() => open('ExerciseHistory', { exerciseId })}
    >
      <SetChips sets={log.sets.filter(isThis)} records={records} />
      {note ? <Hint style={{ marginTop: space.xs }}>{t('history.quoted', { text: note })}</Hint> : null}
    </ListRow>
  );
}

function OwnActions({ log }: { log: Log }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const run = useRun();
  const { start } = useStartWorkout();
  const { store } = useAccount();
  const items = itemsOfLog(log);
  const put = (value: Log | null): Promise<void> => store.save({ type: 'workoutLog', id: log.id, value });

  async function remove(): Promise<void> {
    await put(null);
    navigation.goBack();
    toast({
      text: t('plans.logDeleted'),
      action: { title: t('common.undo'), onPress: () => run(() => put(log)) },
    });
  }

  return (
    <>
      <IconButton
        outlined
        icon="trash-outline"
        color="danger"
        label={t('plans.deleteLog')}
        onPress={() => run(remove)}
        style={{ width: 52 }}
      />
      <Button
        grow
        variant="secondary"
        icon="create-outline"
        title={t('common.edit')}
        onPress={() => navigation.navigate('EditWorkout', { logId: log.id })}
      />
      {items.length > 0 && (
        <Button
          grow
          variant="secondary"
          icon="repeat"
          title={t('history.repeat')}
          onPress={() => start({ title: logTitle(log), items })}
        />
      )}
    </>
  );
}

export function WorkoutLogScreen({ route }: ScreenProps<'WorkoutLog'>): ReactNode {
  const { t } = useTranslation();
  const { isOwn } = useSubject();
  const memberName = useMemberName();
  const exercises = useExercises();
  const log = useRecords('workoutLog').find(({ id }) => id === route.params.logId);
  if (!log) return <MissingScreen />;

  const exerciseIds = [...new Set([...plannedIn(log), ...log.sets].map(({ exerciseId }) => exerciseId))];
  const effort = EFFORTS[(log.effort ?? 0) - 1];
  return (
    <Screen
      title={logTitle(log)}
      subtitle={facts(
        memberName,
        formatDate(log.date, 'full'),
        effort && t('history.felt', { effort: t(`player.effort.${effort}`).toLowerCase() }),
      )}
      actions={<SaveMark id={log.id} />}
      footer={isOwn && <OwnActions log={log} />}
    >
      {log.painIn.length > 0 && (
        <Notice
          tone="danger"
          icon="bandage"
          title={t('history.hurt')}
          text={listed(log.painIn.map((id) => titleOf(exercises.get(id))))}
        />
      )}
      <CoachComment logId={log.id} />
      <LogFigures log={log} />
      <LogRecords log={log} />
      {exerciseIds.length > 0 && (
        <Section title={t('history.exercises')}>
          <ListCard>
            {exerciseIds.map((exerciseId) => (
              <ExerciseRow key={exerciseId} log={log} exerciseId={exerciseId} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
