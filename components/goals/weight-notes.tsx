import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { improvementsOf } from '@/domain/goals/improvements';
import { outlookOf, rapidLoss } from '@/domain/goals/outlook';
import { useDailyWeights, useGoals } from '@/hooks/use-goals';
import { useHistory, useProfile, useUnits, useVoice } from '@/hooks/use-history';
import { useRecordBook } from '@/hooks/use-record-book';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { listed } from '@/locales/fitting';
import { formatMeasurement } from '@/locales/goals';
import { Notice } from '../ui/notice';

const EVIDENCE = ['measurement', 'workoutLog'] as const;

function PlateauNote(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const voice = useVoice();
  const { waistDownCm, records, workouts } = improvementsOf(
    useHistory(EVIDENCE),
    useRecordBook().records,
    useToday(),
  );
  const gains = [
    waistDownCm > 0 &&
      t('goals.waistDown', { ...voice, amount: formatMeasurement(waistDownCm, 'waist', units) }),
    records > 0 && t('records.count', { count: records }),
    workouts > 0 && t('training.workouts', { count: workouts }),
  ].filter((gain) => typeof gain === 'string');
  return (
    <Notice
      icon="analytics"
      title={t('goals.plateauTitle', voice)}
      text={
        gains.length > 0
          ? t('goals.plateauWithGains', { ...voice, gains: listed(gains) })
          : t('goals.plateauText', voice)
      }
    />
  );
}

/** Explains what the scale is doing, when that might worry her or should. The most pressing one is shown. */
export function WeightNotes(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const voice = useVoice();
  const today = useToday();
  const weights = useDailyWeights();
  const { baseline } = useProfile();
  const goal = useGoals().find(({ type, status }) => type === 'weight' && status === 'active');
  const rapid = rapidLoss(weights, baseline?.date ?? today, today);
  const outlook = goal && outlookOf(goal, weights, today);

  if (rapid)
    return (
      <Notice
        tone="accent"
        icon="medkit"
        title={t('goals.rapidTitle', voice)}
        text={t('goals.rapidText', { ...voice, amount: formatWeight(rapid, units) })}
      />
    );
  if (outlook?.plateau) return <PlateauNote />;
  return outlook?.jumpKg ? (
    <Notice
      icon="water"
      title={t('goals.jumpTitle', voice)}
      text={t('goals.jumpText', { amount: formatWeight(outlook.jumpKg, units) })}
    />
  ) : null;
}
