import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAINTENANCE_BAND_KG, periodsOf } from '@/domain/goals/progress';
import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import type { TrackedGoal } from '@/hooks/use-goals';
import { useHistory, useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatPercent } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { formatGoalValue, goalTitle } from '@/locales/goals';
import { SaveMark } from '../sync/save-mark';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { ProgressBar } from '../ui/progress';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

// Less than this rounds to nothing in any unit.
const NO_CHANGE = 0.05;

function PeriodsLine({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const periods = periodsOf(goal, useHistory(GOAL_EVIDENCE), useToday());
  // The present period is still open, so it counts only once it is met.
  const counted = periods.filter(({ met }, index) => met || goal.maintains || index < periods.length - 1);
  const met = counted.filter((period) => period.met).length;
  const words = goal.maintains
    ? 'goals.weeksInRange'
    : goal.type === 'steps'
      ? 'goals.daysMet'
      : 'goals.weeksMet';
  return (
    <Hint color={met > 0 ? 'success' : 'secondary'}>
      {counted.length > 0
        ? t(words, { met, count: counted.length })
        : t('goals.level', { date: formatDate(goal.startDate, 'withYear') })}
    </Hint>
  );
}

function ChangeLine({ goal }: { goal: TrackedGoal }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { type, start, current, target, startDate, achievedOn } = goal;
  const change = current - start;
  const direction =
    (type !== 'weight' && type !== 'custom') || Math.abs(change) < NO_CHANGE || achievedOn
      ? 'level'
      : change < 0
        ? 'down'
        : 'up';
  const isCloser = direction !== 'level' && change * (target - start) > 0;
  return (
    <Hint color={isCloser ? 'success' : 'secondary'}>
      {t(`goals.${direction}`, {
        amount: formatGoalValue(goal, Math.abs(change), units),
        date: formatDate(startDate, 'withYear'),
      })}
    </Hint>
  );
}

export function GoalCard({ goal, onPress }: { goal: TrackedGoal; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const title = goalTitle(goal, useRecords('habit'), units);
  const { id, type, start, current, target, progress, achievedOn, maintains, repeats } = goal;
  const value = (amount: number): string => formatGoalValue(goal, amount, units);
  const isMet = progress === 100;
  const isCount = type !== 'weight' && type !== 'custom';
  const toGo = isMet ? t('goals.met') : t('goals.toGo', { amount: value(Math.abs(target - current)) });

  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow gap="none" align="flex-start">
          <Text variant="heading">{title}</Text>
          {repeats || maintains ? <PeriodsLine goal={goal} /> : <ChangeLine goal={goal} />}
          <SaveMark id={id} />
        </Column>
        {maintains ? (
          <Chip tone={isMet ? 'success' : 'neutral'} text={t(isMet ? 'goals.inRange' : 'goals.outOfRange')} />
        ) : (
          <Text variant={isCount ? 'title' : 'display'} color={isMet ? 'success' : 'accentText'}>
            {formatPercent(progress)}
          </Text>
        )}
      </Row>
      {!maintains && (
        <ProgressBar label={title} percent={progress} color={isMet ? 'success' : 'accent'} height={10} />
      )}
      <Row justify="space-between" gap="sm">
        <Hint>
          {maintains
            ? value(target - MAINTENANCE_BAND_KG)
            : isCount
              ? t(`goals.soFar.${type}`, { amount: value(current) })
              : value(start)}
        </Hint>
        <Text bold center variant="small">
          {achievedOn
            ? t('goals.reachedOn', { date: formatDate(achievedOn, 'short') })
            : maintains
              ? t('goals.nowAt', { amount: value(current) })
              : toGo}
        </Text>
        {!isCount && <Hint>{value(target + (maintains ? MAINTENANCE_BAND_KG : 0))}</Hint>}
      </Row>
    </Card>
  );
}
