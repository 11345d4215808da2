import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, QueryState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useThreads } from '@/hooks/use-threads';
import { Conversation } from '../../shared/chat/conversation';

export function ThreadPage({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threads = useThreads();
  const thread = threads.data?.find((each) => each.memberId === memberId);
  if (!thread) {
    return (
      <Screen centered>
        <QueryState query={threads}>{() => <ErrorState problem={{ code: 'notFound' }} />}</QueryState>
      </Screen>
    );
  }

  const name = thread.name ?? t('chat.unnamed');
  const openLogs = (): void => navigation.navigate('Member', { memberId }, { pop: true });
  return (
    <Screen
      title={name}
      scrolls={false}
      actions={
        <IconButton outlined icon="person-outline" label={t('chat.seeLogs', { name })} onPress={openLogs} />
      }
    >
      <Conversation
        key={thread.id}
        threadId={thread.id}
        name={name}
        whenEmpty={
          <EmptyState icon="chatbubbles-outline" title={t('chat.none')} text={t('chat.welcomeText')} />
        }
      />
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  return <ThreadPage memberId={route.params.memberId} />;
}
