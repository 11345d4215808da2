import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logTitle } from '@/components/training/workout-row';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useSubject } from '@/context/subject';
import type { UserBadge } from '@/domain/badges/badge';
import { useHistory, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatAmount, formatCount } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { goalTitle } from '@/locales/goals';

const TYPES = ['workoutLog', 'measurement', 'habitLog', 'habit', 'stepCount', 'goal'] as const;

/** The log that earned a badge, leading to where it can be seen or corrected. */
export function EvidenceRow({ award: { evidenceId, date } }: { award: UserBadge }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpen();
  const units = useUnits();
  const { isOwn } = useSubject();
  const history = useHistory(TYPES);
  const isIt = ({ id }: { id: string }): boolean => id === evidenceId;
  const row = (icon: IconName, title: string, onPress?: () => void): ReactNode => (
    <ListRow
      leading={<IconDisc name={icon} />}
      title={title}
      detail={formatDate(date, 'full')}
      onPress={onPress}
    />
  );

  const workout = history.workoutLog.find(isIt);
  if (workout) return row('barbell', logTitle(workout), () => open('WorkoutLog', { logId: evidenceId }));

  const goal = history.goal.find(isIt);
  if (goal)
    return row('flag', goalTitle(goal, history.habit, units), () => open('Goal', { goalId: evidenceId }));

  const measurement = history.measurement.find(isIt);
  if (measurement) {
    const value = formatAmount(
      measurement.valueMetric,
      measurement.kind === 'weight' ? 'bodyWeight' : 'girth',
      units,
    );
    const toBody = (): void =>
      navigation.navigate('Tabs', { screen: 'Progress', params: { view: 'body' } }, { pop: true });
    const title = t('common.labelled', { label: t(`body.kind.${measurement.kind}`), value });
    return row('body', title, isOwn ? toBody : undefined);
  }

  const steps = history.stepCount.find(isIt);
  if (steps) return row('footsteps', t('badges.steps', { steps: formatCount(steps.steps) }));

  const habitId = history.habitLog.find(isIt)?.habitId;
  const habit = history.habit.find(({ id }) => id === habitId);
  return row(
    'checkmark-done',
    habit?.name ?? t('fields.habitId'),
    habit?.active ? () => open('Habits', { date }) : undefined,
  );
}
