import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/hooks/use-history';
import { formatWeight } from '@/locales/amounts';
import { WeightChartCard } from '../body/weight-chart-card';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { EmptyState } from '../ui/states';
import { useWeightGoal, WeightGoalCard } from './weight-goal-card';

export function GoalPanel(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const goal = useWeightGoal();
  if (!goal) return <EmptyState icon="flag-outline" title={t('goals.none')} text={t('goals.noneText')} />;
  return (
    <>
      <StatTiles>
        <StatTile edge="coral" label={t('goals.start')} value={formatWeight(goal.start, units)} />
        <StatTile label={t('goals.current')} value={formatWeight(goal.current, units)} />
        <StatTile edge="teal" label={t('goals.target')} value={formatWeight(goal.target, units)} />
      </StatTiles>
      <WeightGoalCard goal={goal} />
      <WeightChartCard />
    </>
  );
}
