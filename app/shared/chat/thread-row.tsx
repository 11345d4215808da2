import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { UnreadBadge } from '@/components/unread-badge';
import { localDate, localTime } from '@/domain/calendar';
import type { Thread } from '@/domain/chat/message';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/locales/meetings';
import { useIsTyping } from './use-conversation';

interface Props {
  thread: Thread;
  selected?: boolean;
  onPress(): void;
}

export function ThreadRow({ thread: { id, coachId, name, last, unread }, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const { id: userId, timeZone } = useProfile();
  const today = useToday();
  const isTyping = useIsTyping(id);
  const title = name ?? t(coachId ? 'chat.unnamed' : 'chat.formerCoach');

  function preview(): string {
    if (isTyping) return t('chat.typingShort');
    if (!last) return t('chat.none');
    const words = last.body ?? t('chat.photo');
    return last.senderId === userId ? t('chat.fromYou', { words }) : words;
  }

  function when(sentAt: number): string {
    const date = localDate(sentAt, timeZone);
    return date === today ? localTime(sentAt, timeZone) : formatDay(date, today);
  }

  const trailing = last && (
    <Column gap="xs" align="flex-end">
      <Text variant="caption" color="secondary">
        {when(Date.parse(last.sentAt))}
      </Text>
      <UnreadBadge count={unread} />
    </Column>
  );
  return (
    <ListRow {...row} plain leading={<Avatar name={title} />} title={title} trailing={trailing}>
      <Hint numberOfLines={1} color={unread > 0 ? 'text' : 'secondary'}>
        {preview()}
      </Hint>
    </ListRow>
  );
}
