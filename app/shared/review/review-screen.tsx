import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeRows } from '@/components/badges/badge-rows';
import { RecordRows } from '@/components/training/log-figures';
import { Card, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ProgressRing } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useExercises } from '@/context/catalogues';
import { addDays, startOfWeek } from '@/domain/calendar';
import { isoDate } from '@/domain/fields';
import { REVIEW_EVIDENCE, reviewWeek, type Focus } from '@/domain/review';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useGoals } from '@/hooks/use-goals';
import { useHistory, useMemberName, useProfile, useUnits, useVoice } from '@/hooks/use-history';
import { useRecordBook } from '@/hooks/use-record-book';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatChange, formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { titleOf } from '@/locales/prescription';

function FocusCard({ focus }: { focus: Focus }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const voice = useVoice();
  const exercises = useExercises();
  const words = {
    ...focus,
    title: 'exerciseId' in focus && titleOf(exercises.get(focus.exerciseId)),
    amount: 'kgAWeek' in focus && formatWeight(focus.kgAWeek, units),
    workouts: 'workouts' in focus && t('training.workouts', { count: focus.workouts }),
    due: 'due' in focus && t('training.workouts', { count: focus.due }),
    weighIns: 'weighIns' in focus && t('review.weighInCount', { count: focus.weighIns }),
  };
  return (
    <Card current gap="xs">
      <Text bold variant="small" color="accentText">
        {t('review.focusTitle', voice)}
      </Text>
      <Text>{t(`review.focus.${focus.type}`, words)}</Text>
    </Card>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const today = useToday();
  const profile = useProfile();
  const thisWeek = startOfWeek(today, profile.weekStart);
  const wanted = isoDate.safeParse(route.params?.week).data ?? today;
  const weekStart = startOfWeek(wanted < today ? wanted : today, profile.weekStart);
  const weekEnd = addDays(weekStart, 6);
  const lossGoal = useGoals().find(({ type, maintains, start, target, startDate, achievedOn, status }) => {
    const wasRunning = startDate <= weekEnd && (achievedOn ? achievedOn > weekEnd : status === 'active');
    return type === 'weight' && !maintains && target < start && wasRunning;
  });
  const review = reviewWeek({
    history: useHistory(REVIEW_EVIDENCE),
    plans: useSchedule(),
    records: useRecordBook().records,
    lossGoal,
    weekStart,
    today,
  });
  const badges = useBadgeStandings().filter(
    ({ award }) => award && award.date >= weekStart && award.date <= weekEnd,
  );
  const memberName = useMemberName();
  const { trend, weighIns, workouts, habits, records, focus } = review;
  const weight = (kg: number): string => formatWeight(kg, units);
  const goTo = (days: number) => () => navigation.setParams({ week: addDays(weekStart, days) } as never);

  const change = trend && formatChange(trend.changeKg, weight);
  const isSteady = change === t('history.same');
  return (
    <Screen title={t('review.title')} subtitle={memberName}>
      <Stepper
        title={t('plans.weekRange', {
          from: formatDate(weekStart, 'short'),
          to: formatDate(weekEnd, 'short'),
        })}
        detail={weekStart === thisWeek ? t('review.soFar') : weekEnd.slice(0, 4)}
        previous={{
          label: t('training.previousWeek'),
          disabled: weekStart <= (profile.baseline?.date ?? ''),
          onPress: goTo(-7),
        }}
        next={{ label: t('training.nextWeek'), disabled: weekStart === thisWeek, onPress: goTo(7) }}
      />
      <FocusCard focus={focus} />
      <StatTiles>
        <StatTile
          label={t('body.trend')}
          value={isSteady ? t('goals.steady') : (change ?? t('common.none'))}
          detail={
            trend
              ? t(isSteady ? 'review.trendAt' : 'review.trendTo', { weight: weight(trend.kg) })
              : t(weighIns > 0 ? 'review.noTrendYet' : 'review.noTrend')
          }
        />
        <StatTile
          edge="teal"
          label={t('history.measure.workouts')}
          value={String(workouts.all)}
          detail={workouts.planned > 0 ? t('review.ofPlanned', workouts) : t('plans.nothingPlanned')}
        />
        <StatTile edge="coral" label={t('body.weighIns')} value={String(weighIns)} />
      </StatTiles>
      {habits.length > 0 && (
        <Section title={t('habits.title')}>
          <ListCard>
            {habits.map(({ habit, daysMet, days }) => (
              <ListRow
                key={habit.id}
                leading={<ProgressRing size={36} percent={(daysMet / days) * 100} />}
                title={habit.name}
                detail={t('goals.daysMet', { met: daysMet, count: days })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <RecordRows records={records} />
      {badges.length > 0 && (
        <Section title={t('badges.tab')}>
          <BadgeRows standings={badges} />
        </Section>
      )}
    </Screen>
  );
}
