import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { HistoryList } from '@/components/training/history-list';
import { PlanList } from '@/components/training/plan-list';
import { WeekView } from '@/components/training/week-view';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import type { ScreenProps } from '@/constants/routes';
import { useRecords } from '@/hooks/use-history';
import { OtherWorkoutButton } from '../history/other-workout-button';
import { ChoosePlanButton, NoPlan, TopSuggestion } from './no-plan';

const VIEWS = ['week', 'plans', 'history'] as const;

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlans = useRecords('plan').length > 0;
  const view = VIEWS.find((known) => known === route.params?.view) ?? (hasPlans ? 'week' : 'plans');
  const shown = useDeferredValue(view);
  const noPlan = (
    <>
      <NoPlan />
      <TopSuggestion />
    </>
  );
  return (
    <Screen
      title={t('tabs.Plans')}
      scrolls={shown !== 'history'}
      actions={
        <>
          <IconButton
            outlined
            icon="search"
            label={t('plans.library')}
            onPress={() => navigation.navigate('Library')}
          />
          <OtherWorkoutButton short />
        </>
      }
      scrollKey={shown}
      pinned={
        <Segmented
          label={t('tabs.Plans')}
          options={VIEWS.map((value) => ({ value, title: t(`plans.view.${value}`) }))}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Plans', params: { view: next } })}
        />
      }
    >
      {shown === 'week' && <ChoosePlanButton />}
      {shown === 'week' && <WeekView />}
      {shown === 'plans' && <PlanList whenNone={noPlan} />}
      {shown === 'history' && <HistoryList />}
      <BadgeCelebration />
    </Screen>
  );
}
