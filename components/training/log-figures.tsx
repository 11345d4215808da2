import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import { groupBy } from '@/domain/collections';
import type { Stored } from '@/domain/records/history';
import { previousLike, volumeKg } from '@/domain/training/overview';
import { wasDone, workoutMinutes, type WorkoutLog } from '@/domain/training/workout-log';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { formatMinutes } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { facts, titleOf } from '@/locales/prescription';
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
    const change = Math.round(measure(log) - measure(previous));
    return {
      value,
      detail: t(change > 0 ? 'history.up' : change < 0 ? 'history.down' : 'history.same', {
        amount: format(Math.abs(change)),
      }),
    };
  }

  return (
    <Column gap="sm">
      <StatTiles>
        <StatTile label={t('plans.time')} {...figure(workoutMinutes, formatMinutes)} />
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
      {previous && <Hint>{t('history.comparedWith', { date: formatDate(previous.date, 'long') })}</Hint>}
    </Column>
  );
}

/** The personal records that one workout set. */
export function LogRecords({ log }: { log: Stored<'workoutLog'> }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const exercises = useExercises();
  const records = useRecordBook().records.filter((record) => record.log.id === log.id);
  if (records.length === 0) return null;
  return (
    <Section title={t('records.count', { count: records.length })}>
      <ListCard>
        {[...groupBy(records, ({ set }) => set.exerciseId)].map(([exerciseId, broken]) => (
          <ListRow
            key={exerciseId}
            leading={<IconDisc name="trophy" />}
            title={titleOf(exercises.get(exerciseId))}
            detail={facts(
              ...broken.map(({ kind, set }) =>
                t('common.labelled', {
                  label: t(`records.kind.${kind}`),
                  value: formatRecord(kind, set, units),
                }),
              ),
            )}
            onPress={() => open('ExerciseHistory', { exerciseId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
