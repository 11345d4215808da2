import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/context/account';
import type { Thread } from '@/domain/chat/message';
import { useThreads } from '@/hooks/use-threads';
import { Conversation } from '../../shared/chat/conversation';
import { ThreadRow } from '../../shared/chat/thread-row';

export function EarlierChatsDialog({ threads, onClose }: { threads: Thread[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function open(threadId: string): void {
    onClose();
    navigation.navigate('EarlierChat', { threadId });
  }
  return (
    <Dialog title={t('chat.earlierChats')} onClose={onClose}>
      <ListCard>
        {threads.map((thread) => (
          <ThreadRow key={thread.id} thread={thread} onPress={() => open(thread.id)} />
        ))}
      </ListCard>
    </Dialog>
  );
}

export function EarlierChatScreen({ route }: ScreenProps<'EarlierChat'>): ReactNode {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const thread = useThreads().data?.find(({ id }) => id === threadId);
  // She may have been moved back to that coach since.
  const isCurrent = useMe().threadId === threadId;
  const name = thread?.name ?? t('chat.formerCoach');
  return (
    <Screen
      title={name}
      subtitle={isCurrent ? undefined : t('chat.onlyYou')}
      scrolls={false}
      pinned={thread?.coachId === null && <Notice text={t('chat.onlyYours')} />}
    >
      <Conversation
        readOnly
        threadId={threadId}
        name={name}
        whenEmpty={<EmptyState icon="chatbubbles-outline" title={t('chat.none')} />}
      />
    </Screen>
  );
}
