import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanVideos } from '@/components/library/plan-videos';
import { PauseNotice } from '@/components/training/pause-notice';
import { planTiming, useAdherence } from '@/components/training/plan-card';
import { PlanSummaryCard } from '@/components/training/plan-summary-card';
import { PlanStateChip } from '@/components/training/status-chip';
import { DateMark, WorkoutRow } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useExercises } from '@/context/catalogues';
import { useSubject } from '@/context/subject';
import { itemsToDo, justFinished } from '@/domain/training/agenda';
import { isCurrent, type ScheduledPlan } from '@/domain/training/schedule';
import { useMemberName } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatPercent } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { PlanActions } from './plan-actions';

function PlanWeeks({
  scheduled: { plan, workouts, week: currentWeek, calendar },
}: {
  scheduled: ScheduledPlan;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosen, setWeek] = useState(currentWeek);
  const week = Math.min(chosen, plan.weeks);
  const inWeek = workouts.filter(({ workout }) => Math.floor(workout.dayIndex / 7) + 1 === week);
  const start = calendar.dateOf((week - 1) * 7);
  return (
    <Column>
      <Stepper
        title={t('training.weekOf', { week, weeks: plan.weeks })}
        detail={facts(
          start && t('plans.from', { date: formatDate(start, 'short') }),
          inWeek.some(({ workout }) => workout.easier) && t('training.easierWeek'),
        )}
        previous={{
          label: t('training.previousWeek'),
          disabled: week === 1,
          onPress: () => setWeek(week - 1),
        }}
        next={{
          label: t('training.nextWeek'),
          disabled: week === plan.weeks,
          onPress: () => setWeek(week + 1),
        }}
      />
      {inWeek.length === 0 ? (
        <Notice text={t('plans.nothingPlanned')} />
      ) : (
        <ListCard>
          {inWeek.map((scheduled) => (
            <WorkoutRow
              key={scheduled.workout.id}
              scheduled={scheduled}
              leading={<DateMark date={scheduled.date} current={scheduled.date === today} />}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}

function PlanDetail({
  scheduled,
  isLatestFinished,
}: {
  scheduled: ScheduledPlan;
  isLatestFinished: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwn, userId } = useSubject();
  const memberName = useMemberName();
  const exercises = useExercises();
  const { plan, state, workouts } = scheduled;
  const { done, due, total, percent, extra } = useAdherence(scheduled);
  const exerciseIds = [
    ...new Set(
      workouts.flatMap((workout) => itemsToDo(workout, exercises).map(({ exerciseId }) => exerciseId)),
    ),
  ];
  const chooseNext = (): void =>
    isOwn ? navigation.navigate('Suggestions') : navigation.navigate('Assign', { memberId: userId });

  return (
    <Screen
      title={plan.title}
      subtitle={facts(memberName, planTiming(scheduled))}
      actions={<PlanStateChip state={state} />}
    >
      {state === 'finished' && (
        <PlanSummaryCard scheduled={scheduled}>
          {isLatestFinished && <Button title={t('plans.chooseNext')} onPress={chooseNext} />}
        </PlanSummaryCard>
      )}
      <PauseNotice scheduled={scheduled} />
      {plan.archivedOn && isCurrent(scheduled) && (
        <Notice text={t('plans.endsOn', { date: formatDate(plan.archivedOn, 'long') })} />
      )}
      {plan.description ? <Text color="secondary">{plan.description}</Text> : null}
      <StatTiles>
        <StatTile label={t('plans.progress')} value={String(done)} detail={t('plans.ofTotal', { total })} />
        <StatTile
          edge="teal"
          label={t('plans.adherence')}
          value={formatPercent(percent)}
          detail={due ? t('plans.ofDue', { done, due }) : t('plans.nothingDue')}
        />
        <StatTile edge="coral" label={t('plans.extra')} value={String(extra)} detail={t('plans.extraHint')} />
      </StatTiles>
      <PlanWeeks scheduled={scheduled} />
      {isOwn && <PlanVideos exerciseIds={exerciseIds} />}
      {isCurrent(scheduled) && <PlanActions scheduled={scheduled} />}
    </Screen>
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const plans = useSchedule();
  const scheduled = plans.find(({ plan }) => plan.id === route.params.planId);
  return scheduled ? (
    <PlanDetail scheduled={scheduled} isLatestFinished={justFinished(plans) === scheduled} />
  ) : (
    <MissingScreen />
  );
}
