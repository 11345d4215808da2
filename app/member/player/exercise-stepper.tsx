import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '@/components/ui/stepper';
import { useAccountState } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import type { ActiveExercise } from '@/domain/training/active/workout';
import { alternatesWith } from '@/domain/training/estimate';
import { useUnits } from '@/hooks/use-history';
import { facts, prescriptionOf, titleOf } from '@/locales/prescription';
import { useChangeWorkout } from './use-change-workout';

const useItemAt = (index: number): ActiveExercise['item'] | undefined =>
  useAccountState(({ drafts }) => drafts.workout?.exercises[index]?.item);

/** It reads only the prescriptions, so logging a set does not draw it again. */
export function ExerciseStepper(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const change = useChangeWorkout();
  const focus = useAccountState(({ drafts }) => drafts.workout?.focus ?? 0);
  const before = useItemAt(focus - 1);
  const item = useItemAt(focus);
  const after = useItemAt(focus + 1);
  const exercise = useExercises().get(item?.exerciseId ?? '');
  if (!item) return null;
  const inSuperset = alternatesWith(item, before) || alternatesWith(item, after);
  const moveTo = (index: number) => () => change((workout) => ({ ...workout, focus: index }));
  return (
    <Stepper
      title={titleOf(exercise)}
      detail={facts(
        item.section !== 'main' && t(`training.section.${item.section}`),
        inSuperset && t('training.superset'),
        ...prescriptionOf(item, exercise, units),
      )}
      previous={{ label: t('player.previous'), disabled: !before, onPress: moveTo(focus - 1) }}
      next={{ label: t('player.next'), disabled: !after, onPress: moveTo(focus + 1) }}
    />
  );
}
