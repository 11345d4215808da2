import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chip';
import { PagedCards } from '@/components/ui/paged-cards';
import { Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { groupBy } from '@/domain/collections';
import { REPORTS_TO_HIDE, type FlaggedPost, type ModerationView } from '@/domain/community';
import { useAction } from '@/hooks/use-action';
import { usePages } from '@/hooks/use-pages';
import { PostCard } from '../shared/communities/post-card';
import { usePostWrites } from '../shared/communities/use-posts';

function Verdicts({ post }: { post: FlaggedPost }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const send = usePostWrites(post);
  const { id, hidden, reasons, communityName } = post;
  const verdict = (title: string, hide: boolean): ReactNode => (
    <Button
      grow
      compact
      variant={hide ? 'danger' : 'secondary'}
      title={title}
      disabled={busy}
      onPress={() => run(() => send('PUT', `/posts/${id}/hidden`, { hidden: hide }))}
    />
  );
  return (
    <>
      <Chips>
        <Chip icon="people-outline" text={communityName} />
        {[...groupBy(reasons, (reason) => reason)].map(([reason, { length: times }]) => (
          <Chip
            key={reason}
            tone="danger"
            icon="flag-outline"
            text={t('moderation.reason', { reason: t(`communities.reason.${reason}`), times })}
          />
        ))}
      </Chips>
      <Row gap="sm">
        {verdict(t(hidden ? 'communities.restore' : 'moderation.keep'), false)}
        {reasons.length > 0 && verdict(t(hidden ? 'moderation.keepHidden' : 'communities.hide'), true)}
      </Row>
    </>
  );
}

export function Queue({ view }: { view: ModerationView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedCards
      pages={usePages<FlaggedPost>('/moderation', { filter: { view } })}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(`moderation.empty.${view}`)}
          text={t('moderation.emptyText', { count: REPORTS_TO_HIDE })}
        />
      }
      renderItem={(post) => (
        <PostCard
          post={post}
          action={
            <Button
              compact
              variant="quiet"
              title={t('moderation.open')}
              onPress={() => navigation.navigate('Post', { postId: post.id })}
            />
          }
        >
          <Verdicts post={post} />
        </PostCard>
      )}
    />
  );
}
