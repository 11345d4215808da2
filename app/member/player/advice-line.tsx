import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Hint } from '@/components/ui/text';
import { useExercises } from '@/context/catalogues';
import type { ActiveExercise } from '@/domain/training/active/workout';
import type { Exercise } from '@/domain/training/exercise';
import { platesFor } from '@/domain/training/loads';
import type { PlanItem } from '@/domain/training/plan';
import { useUnits } from '@/hooks/use-history';
import { formatDuration, formatLoad, withUnit } from '@/locales/amounts';
import { listed } from '@/locales/fitting';
import { facts } from '@/locales/prescription';

interface Props {
  advice: NonNullable<ActiveExercise['advice']>;
  item: PlanItem;
  exercise: Exercise;
  onSwap(to?: Exercise): void;
}

/** Why the sets are filled in as they are. */
export function AdviceLine({ advice: { reason, last, aim }, item, exercise, onSwap }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const harder = useExercises().get(exercise.harderId ?? '');
  if (reason === 'asPlanned') return null;

  const effort = (amount: number | null): string =>
    exercise.kind === 'timed' ? formatDuration(amount ?? 0) : t('training.reps', { count: amount ?? 0 });
  const words = {
    count: last ?? 0,
    did: effort(last),
    aim: effort(aim.reps ?? aim.durationSec),
    top: effort(item.repsMax ?? item.reps ?? item.durationSec),
    load: formatLoad(aim.weightKg ?? 0, units),
    harder: harder?.title,
    context: aim.weightKg === null ? 'noLoad' : exercise.kind === 'assisted' ? 'assisted' : undefined,
  };
  const offersSwap = reason === 'pain' || reason === 'harderVariation';
  return (
    <Notice
      tone={reason === 'pain' ? 'danger' : 'neutral'}
      icon={reason === 'pain' ? 'bandage' : 'bulb'}
      text={t(`player.advice.${reason}`, words)}
      action={
        offersSwap
          ? {
              title: t('player.swap'),
              onPress: () => onSwap(reason === 'harderVariation' ? harder : undefined),
            }
          : undefined
      }
    />
  );
}

export function PlateLine({ weightKg }: { weightKg: number }): ReactNode {
  const { t } = useTranslation();
  const { load: unit } = useUnits();
  const loading = platesFor(weightKg, unit);
  if (!loading) return <Hint center>{t('player.underTheBar')}</Hint>;
  const { bar, eachSide, short } = loading;
  return (
    <Hint center>
      {facts(
        t('player.bar', { load: withUnit(bar, unit) }),
        eachSide.length > 0
          ? t('player.plates', { plates: listed(eachSide.map(String)) })
          : t('player.noPlates'),
        short > 0 && t('player.short', { load: withUnit(short, unit) }),
      )}
    </Hint>
  );
}
