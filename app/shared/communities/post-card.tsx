import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Chip, Chips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import type { Post } from '@/domain/community';
import { SentPhoto } from '../photos/sent-photo';
import { Byline } from './byline';

interface Props {
  post: Post;
  /** Beside its writer's name. */
  action?: ReactNode;
  children: ReactNode;
}

export function PostCard({ post, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Byline of={post} action={action} />
      {post.hidden && (
        <Chips>
          <Chip tone="accent" icon="eye-off-outline" text={t('communities.hidden')} />
        </Chips>
      )}
      {post.body ? <Text selectable>{post.body}</Text> : null}
      {post.imageKey !== null && <SentPhoto id={post.imageKey} storageKey={post.imageKey} />}
      {children}
    </Card>
  );
}
