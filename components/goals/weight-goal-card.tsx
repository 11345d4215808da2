import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText } from '@/domain/calendar';
import { GOAL_EVIDENCE, goalProgress, type GoalProgress } from '@/domain/goals/progress';
import type { Stored } from '@/domain/records/history';
import { useHistory, useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatPercent, formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

export type WeightGoal = Stored<'goal'> & GoalProgress;

/** The active weight goal, or else the latest that was achieved. */
export function useWeightGoal(): WeightGoal | undefined {
  const evidence = useHistory(GOAL_EVIDENCE);
  const today = useToday();
  const goals = useRecords('goal')
    .filter(({ type, status }) => type === 'weight' && status !== 'archived')
    .sort((a, b) => compareText(b.startDate, a.startDate))
    .map((goal) => ({ ...goal, ...goalProgress(goal, evidence, today) }));
  return goals.find(({ status }) => status === 'active') ?? goals[0];
}

// Less than this rounds to nothing in either unit.
const NO_CHANGE_KG = 0.05;

export function WeightGoalCard({ goal, onPress }: { goal: WeightGoal; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { start, current, target, progress, achievedOn, startDate } = goal;
  const weight = (kg: number): string => formatWeight(Math.abs(kg), units);
  const change = current - start;
  const direction = Math.abs(change) < NO_CHANGE_KG ? 'level' : change < 0 ? 'down' : 'up';
  const isCloser = direction !== 'level' && change * (target - start) > 0;

  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow gap="none">
          <Text variant="heading">{t('goals.weightGoal')}</Text>
          <Hint color={isCloser ? 'success' : 'secondary'}>
            {t(`goals.${direction}`, { amount: weight(change), date: formatDate(startDate, 'withYear') })}
          </Hint>
        </Column>
        <Text variant="display" color={achievedOn ? 'success' : 'accentText'}>
          {formatPercent(progress)}
        </Text>
      </Row>
      <ProgressBar
        label={t('goals.weightGoal')}
        percent={progress}
        color={achievedOn ? 'success' : 'accent'}
        height={10}
      />
      <Row justify="space-between" gap="sm">
        <Hint>{weight(start)}</Hint>
        <Text bold center variant="small">
          {achievedOn
            ? t('goals.reachedOn', { date: formatDate(achievedOn, 'short') })
            : t('goals.toGo', { amount: weight(target - current) })}
        </Text>
        <Hint>{weight(target)}</Hint>
      </Row>
    </Card>
  );
}
