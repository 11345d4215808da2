import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import { groupBy } from '@/domain/collections';
import type { Stored } from '@/domain/records/history';
import { previousLike, volumeKg } from '@/domain/training/overview';
import type { PersonalRecord } from '@/domain/training/personal-records';
import { wasDone, workoutMinutes, type WorkoutLog } from '@/domain/training/workout-log';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { formatChange, formatMinutes } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { titleOf } from '@/locales/prescription';
import { formatRecord, formatVolume } from '@/locales/records';
import { ListCard } from '../ui/card';
import { IconDisc } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { Hint } from '../ui/text';

/** Time, sets and volume, each with its change from the last workout of the same name. */
export function LogFigures({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const exercises = useExercises();
  const previous = previousLike(log, useRecords('workoutLog'));

  function figure(
    measure: (workout: WorkoutLog) => number,
    format: (value: number) => string,
  ): { value: string; detail?: string } {
    const value = format(measure(log));
    if (!previous) return { value };
    return { value, detail: formatChange(Math.round(measure(log) - measure(previous)), format) };
  }

  // An import whose timer was left running has no length to show or compare with.
  const minutes = workoutMinutes(log);
  const isComparable = minutes > 0 && (!previous || workoutMinutes(previous) > 0);
  const time = isComparable
    ? figure(workoutMinutes, formatMinutes)
    : { value: minutes > 0 ? formatMinutes(minutes) : t('common.none') };

  return (
    <Column gap="sm">
      <StatTiles>
        <StatTile label={t('plans.time')} {...time} />
        {log.sets.length > 0 && (
          <StatTile
            edge="teal"
            label={t('plans.setsDone')}
            {...figure(({ sets }) => sets.filter(wasDone).length, String)}
          />
        )}
        {volumeKg(log, exercises) > 0 && (
          <StatTile
            edge="coral"
            label={t('history.lifted')}
            {...figure(
              (workout) => volumeKg(workout, exercises),
              (kg) => formatVolume(kg, units),
            )}
          />
        )}
      </StatTiles>
      {previous && (
        <Hint>
          {t(log.easier ? 'history.comparedWithEasier' : 'history.comparedWith', {
            date: formatDate(previous.date, 'long'),
          })}
        </Hint>
      )}
    </Column>
  );
}

/** The personal records that one workout set. */
export function LogRecords({ log }: { log: Stored<'workoutLog'> }): ReactNode {
  return <RecordRows records={useRecordBook().records.filter((record) => record.log.id === log.id)} />;
}

export function RecordRows({ records }: { records: PersonalRecord[] }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const exercises = useExercises();
  if (records.length === 0) return null;
  return (
    <Section title={t('records.count', { count: records.length })}>
      <ListCard>
        {[...groupBy(records, ({ set }) => set.exerciseId)].map(([exerciseId, broken]) => (
          <ListRow
            key={exerciseId}
            leading={<IconDisc name="trophy" />}
            title={titleOf(exercises.get(exerciseId))}
            detail={[...new Map(broken.map(({ kind, set }) => [kind, set]))]
              .map(([kind, set]) =>
                t('common.labelled', {
                  label: t(`records.kind.${kind}`),
                  value: formatRecord(kind, set, units),
                }),
              )
              .join('\n')}
            onPress={() => open('ExerciseHistory', { exerciseId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
