import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import type { CoachView, ScreenProps } from '@/constants/routes';
import { CommunitiesPanel } from '../../shared/communities/community-list';
import { ClassList } from '../../shared/meetings/class-list';
import { ChatPanel } from './chat-panel';
import { SessionsPanel } from './sessions-panel';

/** Those that are lists scroll by themselves. Each is titled by the `tab` of its own strings. */
const VIEWS: Record<CoachView, { Panel: ComponentType; isList: boolean }> = {
  chat: { Panel: ChatPanel, isList: true },
  sessions: { Panel: SessionsPanel, isList: true },
  classes: { Panel: ClassList, isList: true },
  communities: { Panel: CommunitiesPanel, isList: false },
};

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wanted = route.params?.view;
  const view = wanted && Object.hasOwn(VIEWS, wanted) ? wanted : 'chat';
  const { Panel, isList } = VIEWS[view];
  return (
    <Screen
      title={t('tabs.Coach')}
      scrolls={!isList}
      scrollKey={view}
      pinned={
        <Segmented
          label={t('tabs.Coach')}
          options={(Object.keys(VIEWS) as CoachView[]).map((value) => ({ value, title: t(`${value}.tab`) }))}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Coach', params: { view: next } })}
        />
      }
    >
      <Panel />
    </Screen>
  );
}
