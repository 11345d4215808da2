import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import type { PostComment } from '@/domain/community';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatWhen, specialtyOf } from '@/locales/meetings';
import { facts } from '@/locales/prescription';

export function Byline({
  of: { author, createdAt },
  action,
}: {
  of: PostComment;
  action?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const when = formatWhen(Date.parse(createdAt), { zone: useProfile().timeZone, today: useToday() });
  const title = { member: undefined, coach: specialtyOf(author), admin: t('people.role.admin') }[author.role];
  return (
    <Row>
      <Avatar name={author.name} size={40} filled={title !== undefined} />
      <Column grow gap="none">
        <Text bold>{author.name}</Text>
        <Hint>{facts(title, when)}</Hint>
      </Column>
      {action}
    </Row>
  );
}
