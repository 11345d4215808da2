import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListAndDetail } from '@/components/ui/list-and-detail';
import { LongList } from '@/components/ui/long-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Input } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { compareText } from '@/domain/calendar';
import type { Thread } from '@/domain/chat/message';
import { matching } from '@/domain/people/search';
import { useRun } from '@/hooks/use-action';
import { useIsWide } from '@/hooks/use-is-wide';
import { useThreads } from '@/hooks/use-threads';
import { ThreadRow } from '../../shared/chat/thread-row';
import { useQueuedMessages } from '../../shared/chat/use-conversation';
import { ThreadPage } from './thread-screen';

const latestFirst = (a: Thread, b: Thread): number => compareText(b.last?.sentAt ?? '', a.last?.sentAt ?? '');

/** What she wrote to members who are no longer hers has no thread to show in. */
function Undelivered({ threads }: { threads: Thread[] }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const run = useRun();
  return useQueuedMessages()
    .filter(({ problem, threadId }) => problem && !threads.some(({ id }) => id === threadId))
    .map(({ clientId, body }) => (
      <Notice
        key={clientId}
        tone="danger"
        title={t('chat.undelivered')}
        text={body?.slice(0, 120) ?? t('chat.photo')}
        action={{ title: t('sync.discard'), onPress: () => run(() => chat.discard(clientId)) }}
      />
    ));
}

export function MessagesScreen({ route }: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const query = useThreads();
  const [search, setSearch] = useState('');
  const wanted = useDeferredValue(search);
  const selected = route.params?.selected;
  const open = (memberId: string): void =>
    isWide
      ? navigation.navigate('Tabs', { screen: 'Messages', params: { selected: memberId } })
      : navigation.navigate('Thread', { memberId });

  const list = (
    <Screen
      title={t('tabs.Messages')}
      scrolls={false}
      pinned={
        <>
          <Input
            icon="search"
            label={t('chat.search')}
            placeholder={t('chat.search')}
            value={search}
            onChangeText={setSearch}
          />
          {query.data && <Undelivered threads={query.data} />}
        </>
      }
    >
      <QueryState query={query}>
        {(threads) => (
          <LongList
            items={matching(threads, wanted).sort(latestFirst)}
            scrollKey={wanted}
            empty={
              threads.length > 0 ? (
                <EmptyState icon="search" title={t('admin.noMatch')} />
              ) : (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('coach.noMembers')}
                  text={t('chat.noThreadsText')}
                />
              )
            }
            renderItem={(thread) => (
              <ThreadRow
                thread={thread}
                selected={isWide && thread.memberId === selected}
                onPress={() => open(thread.memberId)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
  return (
    <ListAndDetail
      list={list}
      selected={selected}
      detail={(id) => <ThreadPage memberId={id} />}
      placeholder={
        <EmptyState icon="chatbubbles-outline" title={t('chat.choose')} text={t('chat.chooseText')} />
      }
    />
  );
}
