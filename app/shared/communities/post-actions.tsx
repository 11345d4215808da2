import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useMe } from '@/context/account';
import type { Post } from '@/domain/community';
import { useRun } from '@/hooks/use-action';
import { ReportDialog } from './report-dialog';
import { usePostWrites, useToggleLike } from './use-posts';

const ACTION = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  paddingHorizontal: space.sm,
} as const;

function Action({
  icon,
  title,
  on,
  ...control
}: TouchableProps & { icon: IconName; title: string; on?: boolean }): ReactNode {
  const color = on ? 'accentText' : 'secondary';
  return (
    <Touchable {...control} style={ACTION}>
      <Icon name={icon} color={color} />
      <Text bold variant="small" color={color}>
        {title}
      </Text>
    </Touchable>
  );
}

interface Props {
  post: Post;
  onOpen?(): void;
  onDeleted?(): void;
}

export function PostActions({ post, onOpen, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const run = useRun();
  const send = usePostWrites(post);
  const toggleLike = useToggleLike(post);
  const isMember = useMe().role === 'member';
  const [dialog, setDialog] = useState<'report' | 'delete'>();
  const close = (): void => setDialog(undefined);
  const { id, liked, likes, comments, hidden, isOwn, reported } = post;

  return (
    <Row wrap gap="none" style={{ margin: -space.sm }}>
      <Action
        role="checkbox"
        aria-checked={liked}
        on={liked}
        icon={liked ? 'heart' : 'heart-outline'}
        title={String(likes)}
        label={t('communities.likes', { count: likes })}
        onPress={() => run(toggleLike)}
      />
      {onOpen && (
        <Action
          icon="chatbubble-outline"
          title={String(comments)}
          label={t('communities.comments', { count: comments })}
          onPress={onOpen}
        />
      )}
      <Row grow />
      {!isMember && (
        <Action
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          title={t(hidden ? 'communities.restore' : 'communities.hide')}
          onPress={() => run(() => send('PUT', `/posts/${id}/hidden`, { hidden: !hidden }))}
        />
      )}
      {isOwn && (
        <Action icon="trash-outline" title={t('common.delete')} onPress={() => setDialog('delete')} />
      )}
      {isMember && !isOwn && (
        <Action
          icon={reported ? 'flag' : 'flag-outline'}
          title={t(reported ? 'communities.reported' : 'communities.report')}
          disabled={reported}
          onPress={() => setDialog('report')}
        />
      )}
      {dialog === 'report' && <ReportDialog post={post} onClose={close} />}
      {dialog === 'delete' && (
        <ConfirmAction
          destructive
          title={t('communities.deletePost')}
          text={t('communities.deletePostText')}
          confirmTitle={t('common.delete')}
          task={() => send('DELETE', `/posts/${id}`).then(onDeleted)}
          onClose={close}
        />
      )}
    </Row>
  );
}
