import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import { weekOf, type DraftWorkout } from '@/domain/training/building/draft';
import type { PlanItem } from '@/domain/training/plan';
import { repeatWeek, type Progression } from '@/domain/training/progress-week';
import { useUnits } from '@/hooks/use-history';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';

interface Props {
  workouts: DraftWorkout[];
  times: number;
  progression: Progression;
}

/** Where each exercise ends up in the last ordinary week, so that a step too steep shows before it is applied. */
export function RepeatPreview({ workouts, times, progression }: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const units = useUnits();
  const repeated = repeatWeek(workouts, times, progression, exercises);
  const lastWeek = weekOf((repeated.findLast(({ easier }) => !easier) ?? repeated.at(-1))?.dayIndex ?? 0);
  const before = workouts.flatMap(({ items }) => items);
  const after = repeated
    .filter(({ dayIndex }) => weekOf(dayIndex) === lastWeek)
    .flatMap(({ items }) => items);
  const describe = (item: PlanItem): string =>
    facts(...prescriptionOf(item, exercises.get(item.exerciseId), units));
  const isFirstOfItsKind = ({ exerciseId }: PlanItem, index: number): boolean =>
    before.findIndex((item) => item.section === 'main' && item.exerciseId === exerciseId) === index;

  return (
    <Card gap="sm">
      <Text bold>{t('builder.preview', { week: lastWeek })}</Text>
      {after.filter(isFirstOfItsKind).map((item) => (
        <Column key={item.exerciseId} gap="none">
          <Text variant="small">{titleOf(exercises.get(item.exerciseId))}</Text>
          <Hint>{describe(item)}</Hint>
        </Column>
      ))}
    </Card>
  );
}
