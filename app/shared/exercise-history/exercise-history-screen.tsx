import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SetChips } from '@/components/training/set-chips';
import { logTitle } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useExercises } from '@/context/catalogues';
import { RECORD_KINDS, type Bests } from '@/domain/training/personal-records';
import { sessionsOf } from '@/domain/training/sessions';
import { useMemberName, useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { formatRecord } from '@/locales/records';
import { TrendCard } from './trend-card';

function BestsCard({ bests: { scores, frontier } }: { bests: Bests }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const byReps = [...frontier].sort((a, b) => (a.reps ?? 0) - (b.reps ?? 0));
  return (
    <Card>
      <Text variant="heading">{t('records.title')}</Text>
      {RECORD_KINDS.map((kind) => {
        const sets = kind === 'reps' ? byReps : [scores[kind]?.set].filter((set) => set !== undefined);
        return (
          sets.length > 0 && (
            <Row key={kind} align="flex-start">
              <Hint grow>{t(`records.kind.${kind}`)}</Hint>
              <Text bold style={{ textAlign: 'right' }}>
                {sets.map((set) => formatRecord(kind, set, units)).join('\n')}
              </Text>
            </Row>
          )
        );
      })}
    </Card>
  );
}

export function ExerciseHistoryScreen({ route }: ScreenProps<'ExerciseHistory'>): ReactNode {
  const memberName = useMemberName();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpen();
  const { exerciseId } = route.params;
  const exercise = useExercises().get(exerciseId);
  const sessions = sessionsOf(useRecords('workoutLog'), exerciseId);
  const book = useRecordBook();
  if (!exercise) return <MissingScreen />;

  const bests = book.bests.get(exerciseId);
  const records = book.records.filter(({ set }) => set.exerciseId === exerciseId);
  const header = sessions.length > 0 && (
    <>
      {bests && <BestsCard bests={bests} />}
      {bests && <TrendCard sessions={sessions} kind={exercise.kind} />}
      <Section title={t('records.everySet')} />
    </>
  );
  return (
    <Screen
      title={exercise.title}
      subtitle={memberName}
      scrolls={false}
      actions={
        <Button
          compact
          variant="secondary"
          title={t('records.howTo')}
          onPress={() => navigation.navigate('Exercise', { exerciseId })}
        />
      }
    >
      <LongList
        items={sessions.map((session) => ({ ...session, id: session.log.id }))}
        header={header}
        empty={<EmptyState icon="trophy-outline" title={t('records.none')} text={t('records.noneText')} />}
        renderItem={({ log, sets }) => (
          <ListRow
            title={formatDate(log.date, 'withYear')}
            detail={facts(
              logTitle(log),
              log.painIn.includes(exerciseId) && t('history.hurt'),
              log.notes.find((note) => note.exerciseId === exerciseId)?.text,
            )}
            onPress={() => open('WorkoutLog', { logId: log.id })}
          >
            <SetChips sets={sets} records={records} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
