import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import { addDays, type IsoDate } from '@/domain/calendar';
import { estimateMinutes } from '@/domain/training/estimate';
import type { WorkoutOutline } from '@/domain/training/plan';
import type { PlanOutline } from '@/domain/training/template';
import { useUnits } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/stack';
import { Stepper } from '../ui/stepper';
import { Hint, Text } from '../ui/text';

function WorkoutPreview({ workout, startDate }: { workout: WorkoutOutline; startDate?: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const units = useUnits();
  const day = startDate
    ? formatDate(addDays(startDate, workout.dayIndex), 'medium')
    : t('training.day', { day: (workout.dayIndex % 7) + 1 });
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text bold>{workout.title}</Text>
        <Hint>{facts(day, t('training.about', { minutes: estimateMinutes(workout.items, exercises) }))}</Hint>
      </Column>
      {workout.items.map((item, index) => {
        const exercise = exercises.get(item.exerciseId);
        return (
          <Row key={index} align="flex-start" justify="space-between">
            <Text grow variant="small" color={item.section === 'main' ? 'text' : 'secondary'}>
              {titleOf(exercise)}
            </Text>
            <Hint style={{ textAlign: 'right', maxWidth: '55%' }}>
              {facts(...prescriptionOf(item, exercise, units))}
            </Hint>
          </Row>
        );
      })}
    </Card>
  );
}

/** Pages through a plan that nobody is following yet, a week at a time. */
export function OutlinePreview({
  outline,
  startDate,
}: {
  outline: Pick<PlanOutline, 'weeks' | 'workouts'>;
  startDate?: IsoDate;
}): ReactNode {
  const { t } = useTranslation();
  const [wanted, setWeek] = useState(1);
  const week = Math.min(wanted, outline.weeks);
  const workouts = outline.workouts
    .filter(({ dayIndex }) => Math.floor(dayIndex / 7) + 1 === week)
    .sort((a, b) => a.dayIndex - b.dayIndex);
  return (
    <Column>
      <Stepper
        title={t('training.weekOf', { week, weeks: outline.weeks })}
        detail={facts(
          t('training.workouts', { count: workouts.length }),
          workouts.some(({ easier }) => easier) && t('training.easierWeek'),
        )}
        previous={{
          label: t('training.previousWeek'),
          disabled: week === 1,
          onPress: () => setWeek(week - 1),
        }}
        next={{
          label: t('training.nextWeek'),
          disabled: week === outline.weeks,
          onPress: () => setWeek(week + 1),
        }}
      />
      {workouts.map((workout, index) => (
        <WorkoutPreview key={index} workout={workout} startDate={startDate} />
      ))}
    </Column>
  );
}
