import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid } from '@/components/badges/badge-grid';
import { WeighInDialog } from '@/components/body/weigh-in-dialog';
import { WeighInList } from '@/components/body/weigh-in-list';
import { GoalPanel } from '@/components/goals/goal-panel';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import type { ScreenProps } from '@/constants/routes';

const VIEWS = ['goals', 'body', 'badges'] as const;

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [weighing, setWeighing] = useState(false);
  const view = VIEWS.find((known) => known === route.params?.view) ?? 'goals';
  return (
    <Screen
      title={t('tabs.Progress')}
      scrolls={view !== 'body'}
      actions={<Button compact icon="add" title={t('body.weighIn')} onPress={() => setWeighing(true)} />}
      pinned={
        <Segmented
          label={t('tabs.Progress')}
          options={VIEWS.map((value) => ({ value, title: t(`${value}.tab`) }))}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Progress', params: { view: next } })}
        />
      }
    >
      {view === 'goals' && <GoalPanel />}
      {view === 'body' && <WeighInList />}
      {view === 'badges' && <BadgeGrid />}
      {weighing && <WeighInDialog onClose={() => setWeighing(false)} />}
    </Screen>
  );
}
