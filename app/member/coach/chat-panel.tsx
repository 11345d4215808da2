import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { UnreadBadge } from '@/components/unread-badge';
import { useMe } from '@/context/account';
import { sum } from '@/domain/collections';
import { useKeyboardShown } from '@/hooks/use-keyboard-shown';
import { useThreads } from '@/hooks/use-threads';
import { Conversation } from '../../shared/chat/conversation';
import { EarlierChatsDialog } from './earlier-chats';

function CoachCard({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { coach } = useMe();
  const [choosing, setChoosing] = useState(false);
  const earlier = useThreads().data?.filter(({ isCurrent, last }) => !isCurrent && last) ?? [];
  const title = coach?.specialty && coach.specialty !== 'other' && t(`people.specialty.${coach.specialty}`);
  return (
    <>
      <ListCard>
        <ListRow
          leading={coach ? <Avatar filled name={name} /> : <IconDisc name="hourglass-outline" />}
          title={coach ? name : t('chat.noCoach')}
          detail={coach ? title || t('today.yourCoach') : t('chat.noCoachText')}
          trailing={<UnreadBadge count={sum(earlier.map(({ unread }) => unread))} />}
          action={
            earlier.length > 0 && (
              <IconButton
                icon="archive-outline"
                label={t('chat.earlierChats')}
                onPress={() => setChoosing(true)}
              />
            )
          }
        />
      </ListCard>
      {choosing && <EarlierChatsDialog threads={earlier} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function ChatPanel(): ReactNode {
  const { t } = useTranslation();
  const { coach, threadId } = useMe();
  const isKeyboardShown = useKeyboardShown();
  const name = coach?.name ?? t('today.yourCoach');
  return (
    <Column grow gap="xs">
      {!isKeyboardShown && <CoachCard name={name} />}
      <Conversation
        threadId={threadId}
        name={name}
        whenEmpty={
          <EmptyState icon="chatbubbles-outline" title={t('chat.sayHello')} text={t('chat.sayHelloText')} />
        }
      />
    </Column>
  );
}
