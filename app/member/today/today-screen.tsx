import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { MeasurementDialog } from '@/components/body/measurement-dialog';
import { loadCharts } from '@/components/charts/chart';
import { CelebrationCard } from '@/components/goals/celebration-card';
import { ActiveGoals } from '@/components/goals/goal-panel';
import { WeightNotes } from '@/components/goals/weight-notes';
import { AfterPaint } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { weighInsOf } from '@/domain/body/measurement';
import { addDays, startOfWeek } from '@/domain/calendar';
import { countsAsWorkout } from '@/domain/training/workout-log';
import { useGoals } from '@/hooks/use-goals';
import { useProfile, useRecords, useUnits } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { OtherWorkoutButton } from '../history/other-workout-button';
import { AgendaCards } from './agenda-cards';
import { Greeting } from './greeting';
import { HabitChecklist } from './habit-checklist';
import { MealsCard } from './meals-card';
import { NewBadges } from './new-badges';
import { NextAppointment } from './next-appointment';
import { RecentComments } from './recent-comments';

const NEW_FOR_DAYS = 7;

function Tiles(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [weighing, setWeighing] = useState(false);
  const latest = weighInsOf(useRecords('measurement')).at(-1);
  const first = startOfWeek(useToday(), useProfile().weekStart);
  const last = addDays(first, 6);
  const isThisWeek = ({ date }: { date: string | null }): boolean =>
    date !== null && date >= first && date <= last;
  const done = useRecords('workoutLog').filter((log) => isThisWeek(log) && countsAsWorkout(log)).length;
  const planned = useSchedule().flatMap(({ workouts }) => workouts.filter(isThisWeek)).length;

  return (
    <StatTiles>
      <StatTile
        edge="teal"
        icon="barbell"
        label={t('today.thisWeek')}
        value={String(done)}
        detail={planned ? t('today.planned', { count: planned }) : t('today.keepMoving')}
      />
      <StatTile
        icon="add-circle"
        label={t('today.weight')}
        value={latest ? formatWeight(latest.valueMetric, units) : t('common.none')}
        detail={t('body.weighIn')}
        onPress={() => setWeighing(true)}
      />
      {weighing && <MeasurementDialog kind="weight" onClose={() => setWeighing(false)} />}
    </StatTiles>
  );
}

function Goals(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasActive = useGoals().some(({ status }) => status === 'active');
  const seeAll = {
    title: t('common.seeAll'),
    label: t('goals.all'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Progress', params: { view: 'goals' } }),
  };
  return (
    <Section title={t('goals.tab')} action={seeAll}>
      {hasActive ? (
        <ActiveGoals />
      ) : (
        <Button variant="add" title={t('goals.add')} onPress={() => navigation.navigate('NewGoal')} />
      )}
    </Section>
  );
}

export function TodayScreen(): ReactNode {
  const since = addDays(useToday(), -NEW_FOR_DAYS);

  useEffect(() => void loadCharts(), []);

  return (
    <Screen hero={<Greeting />}>
      <CelebrationCard />
      <AgendaCards />
      <Tiles />
      <NextAppointment />
      <WeightNotes />
      <MealsCard />
      <HabitChecklist />
      <Goals />
      <AfterPaint>
        <RecentComments since={since} />
        <NewBadges since={since} />
        <OtherWorkoutButton />
        <BadgeCelebration />
      </AfterPaint>
    </Screen>
  );
}
