import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column } from '@/components/ui/stack';
import { ErrorState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { typeScale } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { hasOlder } from '@/domain/chat/history';
import { hasProblem } from '@/domain/problem';
import { useProfile } from '@/hooks/use-history';
import { Composer } from './composer';
import { toLines } from './lines';
import { MessageList } from './message-list';
import { useIsTyping, useMarkRead, useMessages, useQueuedMessages } from './use-conversation';

interface Props {
  /** Null for a member who has no coach yet. */
  threadId: string | null;
  /** The other person's. */
  name: string;
  whenEmpty: ReactNode;
  readOnly?: boolean;
}

function TypingLine({ threadId, name }: Pick<Props, 'threadId' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const isTyping = useIsTyping(threadId);
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color="secondary"
      numberOfLines={1}
      style={{ minHeight: typeScale.body.lineHeight }}
    >
      {isTyping && t('chat.typing', { name })}
    </Text>
  );
}

/** A thread and its composer. It goes in a Screen with `scrolls={false}`, keyed by the thread. */
export function Conversation({ threadId, name, whenEmpty, readOnly }: Props): ReactNode {
  const { chat, userId } = useAccount();
  const { timeZone } = useProfile();
  const query = useMessages(threadId);
  const messages = query.data ?? [];
  const queued = useQueuedMessages().filter((each) => !readOnly && (each.threadId ?? threadId) === threadId);
  const lines = toLines(messages, queued, { userId, timeZone });
  useMarkRead(messages);
  if (hasProblem(query.error, 'notFound')) return <ErrorState problem={{ code: 'notFound' }} />;

  return (
    <Column grow gap="none">
      {lines.length > 0 ? (
        <MessageList
          lines={lines}
          loadOlder={threadId && hasOlder(messages) ? () => chat.loadOlder(threadId) : undefined}
        />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
          {threadId ? <QueryState query={query}>{() => whenEmpty}</QueryState> : whenEmpty}
        </ScrollView>
      )}
      <TypingLine threadId={threadId} name={name} />
      {!readOnly && <Composer threadId={threadId} />}
    </Column>
  );
}
