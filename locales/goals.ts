import type { MeasurementKind } from '@/domain/body/measurement';
import type { Goal } from '@/domain/goals/goal';
import type { History } from '@/domain/records/history';
import { round, type Units } from '@/domain/units/convert';
import { formatAmount, formatCount } from './amounts';
import { t } from './i18n';

export const formatMeasurement = (metric: number, kind: MeasurementKind, units: Units): string =>
  formatAmount(metric, kind === 'weight' ? 'bodyWeight' : 'girth', units);

/** A value of the goal, or a difference between two, in her units. */
export function formatGoalValue(
  { type, girth, unit }: Pick<Goal, 'type' | 'unit'> & Partial<Goal>,
  value: number,
  units: Units,
): string {
  if (type === 'weight' || girth) return formatMeasurement(value, girth ?? 'weight', units);
  if (type === 'workoutsPerWeek') return t('training.workouts', { count: value });
  if (type === 'habitStreak') return t('goals.days', { count: value });
  if (type === 'steps') return t('goals.steps', { steps: formatCount(value) });
  return t('units.amount', { value: formatCount(round(value, 2)), unit }).trim();
}

export function goalTitle(goal: Goal, habits: History['habit'], units: Units): string {
  const target = formatGoalValue(goal, goal.target, units);
  switch (goal.type) {
    case 'weight':
      return goal.maintains ? t('goals.title.maintain', { target }) : t('goals.weightGoal');
    case 'habitStreak':
      return t('goals.title.habit', {
        target,
        name: habits.find(({ id }) => id === goal.habitId)?.name ?? t('sync.record.habit'),
      });
    case 'custom':
      return goal.title || t(goal.girth ? `body.kind.${goal.girth}` : 'sync.record.goal');
    default:
      return t(`goals.title.${goal.type}`, { target });
  }
}
