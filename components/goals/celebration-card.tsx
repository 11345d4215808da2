import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useRun } from '@/hooks/use-action';
import { useGoals } from '@/hooks/use-goals';
import { useRecords, useUnits } from '@/hooks/use-history';
import { formatGoalValue, goalTitle } from '@/locales/goals';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconDisc } from '../ui/icon';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

/** Stays until she answers it, on whichever device, and then never returns for that goal. */
export function CelebrationCard({ goalId }: { goalId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const run = useRun();
  const units = useUnits();
  const habits = useRecords('habit');
  const goals = useGoals();
  // Reached again later, after a mistyped entry was put right, it is celebrated afresh.
  const goal = goals.find(
    ({ id, status, achievedOn, celebratedOn }) =>
      (!goalId || id === goalId) && status === 'achieved' && (achievedOn ?? '') > (celebratedOn ?? ''),
  );
  if (!goal) return null;

  const isWeight = goal.type === 'weight';
  const offersWeight =
    isWeight && !goals.some(({ type, status }) => type === 'weight' && status === 'active');
  const answer = (next?: () => void) => () =>
    run(() =>
      store.save({ type: 'goal', id: goal.id, value: { ...goal, celebratedOn: goal.achievedOn } }).then(next),
    );
  const start = (kind: string) => answer(() => navigation.navigate('EditGoal', { kind }));

  return (
    <Card current gap="lg">
      <Column align="center" gap="sm" role="status">
        <IconDisc name="trophy" size={72} />
        <Text center variant="title">
          {t('goals.reachedTitle')}
        </Text>
        <Text center color="secondary">
          {isWeight
            ? t('goals.reachedWeight', {
                start: formatGoalValue(goal, goal.start, units),
                target: formatGoalValue(goal, goal.target, units),
              })
            : goalTitle(goal, habits, units)}
        </Text>
      </Column>
      <Column gap="sm">
        {offersWeight && <Button title={t('goals.kind.maintain')} onPress={start('maintain')} />}
        <Button
          variant={offersWeight ? 'secondary' : 'primary'}
          title={t('goals.setNext')}
          onPress={offersWeight ? start('weight') : answer(() => navigation.navigate('NewGoal'))}
        />
        <Button variant="quiet" title={t('common.notNow')} onPress={answer()} />
      </Column>
    </Card>
  );
}
