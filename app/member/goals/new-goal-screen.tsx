import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Hint } from '@/components/ui/text';
import { GOAL_KINDS, type GoalKind } from '@/domain/goals/suggestions';
import { useGoals } from '@/hooks/use-goals';
import { useUnits } from '@/hooks/use-history';
import { formatGoalValue } from '@/locales/goals';
import { useSuggestGoal } from './use-suggest-goal';

const ICONS: Record<GoalKind, IconName> = {
  weight: 'trending-down',
  maintain: 'remove',
  workouts: 'barbell',
  habit: 'flame',
  steps: 'footsteps',
  waist: 'body',
  custom: 'create',
};

export function NewGoalScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const suggest = useSuggestGoal();
  const hasWeightGoal = useGoals().some(({ type, status }) => type === 'weight' && status === 'active');
  const offered = GOAL_KINDS.map((kind) => ({ kind, draft: suggest(kind) })).filter(
    ({ draft }) => draft.type !== 'weight' || !hasWeightGoal,
  );

  return (
    <Screen title={t('goals.add')}>
      <ListCard>
        {offered.map(({ kind, draft }) => (
          <ListRow
            key={kind}
            leading={<IconDisc name={ICONS[kind]} />}
            title={t(`goals.kind.${kind}`)}
            detail={
              draft.target
                ? t('goals.suggested', { target: formatGoalValue(draft, draft.target, units) })
                : t('goals.yourChoice')
            }
            onPress={() => navigation.dispatch(StackActions.replace('EditGoal', { kind }))}
          />
        ))}
      </ListCard>
      {hasWeightGoal && <Hint>{t('goals.oneWeightGoal')}</Hint>}
    </Screen>
  );
}
