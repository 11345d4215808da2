import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { workoutOn } from '@/domain/training/building/days';
import { estimateMinutes } from '@/domain/training/estimate';
import { facts } from '@/locales/prescription';
import { useEditor } from './use-editor';

export function DayHeading({ day, title }: { day: number; title: string }): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const { draft, source } = useEditor();
  const workout = workoutOn(draft, day);
  const lock = source.live?.locks.get(day);
  const minutes = workout ? estimateMinutes(workout.items, exercises) : 0;
  const herMinutes = source.member?.intake?.minutes ?? Infinity;
  return (
    <Row grow gap="sm">
      <Column grow gap="none">
        <Text bold>{title}</Text>
        <Hint>
          {workout
            ? facts(
                workout.title,
                t('training.exercises', { count: workout.items.length }),
                t('training.about', { minutes }),
              )
            : t('builder.restDay')}
        </Hint>
      </Column>
      {lock ? (
        <Chip
          icon="lock-closed"
          tone={lock === 'done' ? 'success' : 'neutral'}
          text={t(`builder.lock.${lock}`)}
        />
      ) : (
        minutes > herMinutes && (
          <Chip tone="accent" icon="time-outline" text={t('builder.overTime', { minutes: herMinutes })} />
        )
      )}
    </Row>
  );
}
