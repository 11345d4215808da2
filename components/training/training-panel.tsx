import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import { useSubject } from '@/context/subject';
import { fromKeys } from '@/domain/collections';
import { MUSCLES, type Muscle } from '@/domain/training/exercise';
import { trainingOverview, type TrainingOverview } from '@/domain/training/overview';
import { RECORD_KINDS, type Bests } from '@/domain/training/personal-records';
import { fromMetric, round } from '@/domain/units/convert';
import { useProfile, useRecords, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { useToday } from '@/hooks/use-today';
import { formatCount, formatMinutes } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { titleOf } from '@/locales/prescription';
import { formatRecord, formatVolume } from '@/locales/records';
import { Chart } from '../charts/chart';
import { PeriodSwitch } from '../charts/period-switch';
import { MuscleMap } from '../figure/muscle-map';
import { Card } from '../ui/card';
import { Chip, Chips } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { LongList } from '../ui/long-list';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { EmptyState } from '../ui/states';
import { Hint, Text } from '../ui/text';
import { ExerciseThumb } from './exercise-thumb';

const MEASURES = ['workouts', 'minutes', 'volumeKg'] as const;

function WeeklyCards({ overview: { weeks, average } }: { overview: TrainingOverview }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('workouts');
  const formats = {
    workouts: (count: number) => String(round(count, 1)),
    minutes: formatMinutes,
    volumeKg: (kg: number) => formatVolume(kg, units),
  };
  const format = formats[measure];
  const best = weeks.reduce((most, week) => (week[measure] > most[measure] ? week : most));
  const tile = (name: typeof measure) => ({
    label: t(`history.measure.${name}`),
    value: formats[name](average[name]),
    detail: t('history.aWeek'),
  });

  return (
    <>
      <StatTiles>
        <StatTile {...tile('workouts')} />
        <StatTile {...tile('minutes')} edge="teal" />
        <StatTile {...tile('volumeKg')} edge="coral" />
      </StatTiles>
      <Card>
        <Text variant="heading">{t('history.weekByWeek')}</Text>
        <Segmented
          quiet
          label={t('history.weekByWeek')}
          options={MEASURES.map((value) => ({ value, title: t(`history.measure.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
        <Chart
          bars
          name={t(`history.measure.${measure}`)}
          height={180}
          points={weeks.map((week) => ({
            date: week.start,
            value: Math.round(measure === 'volumeKg' ? fromMetric(week.volumeKg, units.load) : week[measure]),
          }))}
          formatValue={formatCount}
        />
        <Hint>
          {best[measure] > 0
            ? t('history.chartSummary', {
                latest: format(weeks.at(-1)?.[measure] ?? 0),
                best: format(best[measure]),
                date: formatDate(best.start, 'short'),
              })
            : t('history.nothingInPeriod')}
        </Hint>
      </Card>
    </>
  );
}

function MuscleCard({ sets }: { sets: Record<Muscle, number> }): ReactNode {
  const { t } = useTranslation();
  const worked = MUSCLES.filter((muscle) => sets[muscle] > 0).sort((a, b) => sets[b] - sets[a]);
  const [most] = worked;
  if (!most) return null;
  return (
    <Card>
      <Text variant="heading">{t('history.setsPerMuscle')}</Text>
      <MuscleMap height={220} levels={fromKeys(worked, (muscle) => sets[muscle] / sets[most])} />
      <Chips>
        {worked.map((muscle) => (
          <Chip
            key={muscle}
            text={t('common.labelled', {
              label: t(`training.muscle.${muscle}`),
              value: Math.round(sets[muscle]),
            })}
          />
        ))}
      </Chips>
      <Hint>{t('history.helperMuscles')}</Hint>
    </Card>
  );
}

function BestRow({ id, bests: { scores, frontier } }: { id: string; bests: Bests }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const exercise = useExercises().get(id);
  const kind = RECORD_KINDS.find((name) => name !== 'reps' && scores[name]) ?? 'reps';
  const set = kind === 'reps' ? frontier[0] : scores[kind]?.set;
  const detail =
    set && t('common.labelled', { label: t(`records.kind.${kind}`), value: formatRecord(kind, set, units) });
  return (
    <ListRow
      leading={<ExerciseThumb exercise={exercise} />}
      title={titleOf(exercise)}
      detail={detail}
      onPress={() => open('ExerciseHistory', { exerciseId: id })}
    />
  );
}

/** Training over 4, 12 or 52 weeks, and the best of each exercise. It scrolls by itself. */
export function TrainingPanel(): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const logs = useRecords('workoutLog');
  const today = useToday();
  const { weekStart } = useProfile();
  const [weekCount, setWeekCount] = useState(12);
  const bests = [...useRecordBook().bests]
    .map(([id, best]) => ({ id, bests: best }))
    .sort((a, b) => titleOf(exercises.get(a.id)).localeCompare(titleOf(exercises.get(b.id))));
  const navigation = useNavigation();
  const { isOwn } = useSubject();
  const seePlans = {
    title: t('history.seePlans'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Plans' }),
  };
  if (logs.length === 0)
    return (
      <EmptyState
        icon="barbell-outline"
        title={t('plans.noHistory')}
        text={t('history.noTrainingText')}
        action={isOwn ? seePlans : undefined}
      />
    );

  const overview = trainingOverview(logs, exercises, { today, weekStart, weekCount });
  const header = (
    <>
      <PeriodSwitch weeks={weekCount} onChange={setWeekCount} />
      <WeeklyCards overview={overview} />
      <MuscleCard sets={overview.setsPerMuscle} />
      {bests.length > 0 && <Section title={t('records.title')} />}
    </>
  );
  return <LongList items={bests} header={header} renderItem={(best) => <BestRow {...best} />} />;
}
