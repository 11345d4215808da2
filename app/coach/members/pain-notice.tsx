import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useExercises } from '@/context/catalogues';
import { compareText } from '@/domain/calendar';
import { useRecords } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatDate } from '@/locales/dates';
import { listed } from '@/locales/fitting';
import { titleOf } from '@/locales/prescription';

/** Shown while her latest workout is one in which something hurt. */
export function PainNotice(): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const open = useOpen();
  const latest = [...useRecords('workoutLog')].sort((a, b) => compareText(a.startedAt, b.startedAt)).at(-1);
  if (!latest?.painIn.length) return null;
  return (
    <Notice
      tone="danger"
      icon="bandage"
      title={t('coach.painOn', { date: formatDate(latest.date, 'medium') })}
      text={listed(latest.painIn.map((id) => titleOf(exercises.get(id))))}
      action={{ title: t('coach.seeWorkout'), onPress: () => open('WorkoutLog', { logId: latest.id }) }}
    />
  );
}
