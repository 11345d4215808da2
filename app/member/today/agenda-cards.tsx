import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseThumb, THUMB_SIZE } from '@/components/training/exercise-thumb';
import { PauseNotice } from '@/components/training/pause-notice';
import { PlanSummaryCard } from '@/components/training/plan-summary-card';
import { StartButton } from '@/components/training/start-button';
import { WorkoutRow } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { agendaFor, itemsToDo, justFinished } from '@/domain/training/agenda';
import { estimateMinutes } from '@/domain/training/estimate';
import { isCurrent, type ScheduledWorkout } from '@/domain/training/schedule';
import { useOpen } from '@/hooks/use-open';
import { useSchedule } from '@/hooks/use-schedule';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { NoPlan, TopSuggestion } from '../plans/no-plan';

const MOST_THUMBS = 5;

function WorkoutCard({
  scheduled,
  eyebrow,
  current,
}: {
  scheduled: ScheduledWorkout;
  eyebrow: string;
  current: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const exercises = useExercises();
  const items = itemsToDo(scheduled, exercises);
  const { workout, plan } = scheduled;
  return (
    <Card current={current}>
      <Column gap="xs">
        <Text bold variant="small" color="accentText">
          {eyebrow}
        </Text>
        <Text variant="title">{workout.title}</Text>
        <Hint>
          {facts(
            t('training.about', { minutes: estimateMinutes(items, exercises) }),
            t('training.exercises', { count: items.length }),
            plan.title,
          )}
        </Hint>
      </Column>
      {/* One that does not fit wraps out of sight, rather than being cut in half. */}
      <Row wrap gap="sm" style={{ maxHeight: THUMB_SIZE, overflow: 'hidden' }}>
        {items
          .filter(({ section }) => section === 'main')
          .slice(0, MOST_THUMBS)
          .map(({ exerciseId }, index) => (
            <ExerciseThumb key={index} exercise={exercises.get(exerciseId)} />
          ))}
      </Row>
      <Row gap="sm" align="stretch">
        <StartButton scheduled={scheduled} variant={current ? undefined : 'secondary'} />
        <Button
          variant="secondary"
          title={t('today.details')}
          onPress={() => open('Workout', { workoutId: workout.id })}
        />
      </Row>
    </Card>
  );
}

/** What her plans ask of today, or why they ask nothing. */
export function AgendaCards(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useSchedule();
  const { today, catchUp, next } = agendaFor(plans, useToday());
  const finished = justFinished(plans);
  const due = today.filter(({ status }) => status === 'due');
  const settled = today.filter(({ status }) => status !== 'due');
  const resting =
    today.length === 0 && !catchUp && plans.some(({ state }) => state === 'running' || state === 'upcoming');

  return (
    <Column>
      {due.map((scheduled) => (
        <WorkoutCard key={scheduled.workout.id} current scheduled={scheduled} eyebrow={t('today.workout')} />
      ))}
      {catchUp?.date && (
        <WorkoutCard
          current={due.length === 0}
          scheduled={catchUp}
          eyebrow={t('today.missed', { day: formatDate(catchUp.date, 'weekday') })}
        />
      )}
      {settled.length > 0 && (
        <ListCard>
          {settled.map((scheduled) => (
            <WorkoutRow
              key={scheduled.workout.id}
              scheduled={scheduled}
              leading={<IconDisc name="barbell" />}
            />
          ))}
          {next?.date && due.length === 0 && (
            <ListRow
              leading={<IconDisc name="calendar" />}
              title={t('today.next', { title: next.workout.title })}
              detail={formatDate(next.date, 'long')}
              onPress={() => navigation.navigate('Workout', { workoutId: next.workout.id })}
            />
          )}
        </ListCard>
      )}
      {resting && (
        <ListCard>
          <ListRow
            leading={<IconDisc name="cafe" />}
            title={t('today.restDay')}
            detail={
              next?.date
                ? t('today.nextUp', { title: next.workout.title, date: formatDate(next.date, 'long') })
                : t('today.restText')
            }
            onPress={next && (() => navigation.navigate('Workout', { workoutId: next.workout.id }))}
          />
        </ListCard>
      )}
      {plans.map((scheduled) => (
        <PauseNotice key={scheduled.plan.id} named scheduled={scheduled} />
      ))}
      {finished ? <PlanSummaryCard scheduled={finished} /> : !plans.some(isCurrent) && <NoPlan />}
      {!plans.some(isCurrent) && <TopSuggestion />}
    </Column>
  );
}
