import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { MeasurementDialog } from '@/components/body/measurement-dialog';
import { PROGRESS_VIEWS, ProgressSwitch } from '@/components/progress-views';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [weighing, setWeighing] = useState(false);
  const wanted = route.params?.view;
  const view = wanted && Object.hasOwn(PROGRESS_VIEWS, wanted) ? wanted : 'goals';
  // The switch answers at once, and the view follows.
  const shown = useDeferredValue(view);
  const { Panel, isList } = PROGRESS_VIEWS[shown];
  return (
    <Screen
      title={t('tabs.Progress')}
      scrolls={!isList}
      scrollKey={shown}
      actions={<Button compact icon="add" title={t('body.weighIn')} onPress={() => setWeighing(true)} />}
      pinned={
        <ProgressSwitch
          view={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Progress', params: { view: next } })}
        />
      }
    >
      <Panel />
      {weighing && <MeasurementDialog kind="weight" onClose={() => setWeighing(false)} />}
      <BadgeCelebration />
    </Screen>
  );
}
