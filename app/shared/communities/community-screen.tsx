import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { PagedCards } from '@/components/ui/paged-cards';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { EmptyState, ErrorState, QueryState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/context/account';
import type { Community, Post } from '@/domain/community';
import { usePages } from '@/hooks/use-pages';
import { useSend } from '@/hooks/use-send';
import { JoinCommunityButton } from './community-list';
import { PostActions } from './post-actions';
import { PostCard } from './post-card';
import { PostDialog } from './post-dialog';
import { feedPath, useCommunities } from './use-posts';

function Feed({ community: { id, description } }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = usePages<Post>(feedPath(id));
  const [writing, setWriting] = useState(false);
  return (
    <>
      <PagedCards
        pages={pages}
        header={
          <>
            {description ? <Hint>{description}</Hint> : null}
            <Button variant="add" title={t('communities.write')} onPress={() => setWriting(true)} />
          </>
        }
        empty={
          <EmptyState
            icon="chatbox-ellipses-outline"
            title={t('communities.noPosts')}
            text={t('communities.noPostsText')}
          />
        }
        renderItem={(post) => (
          <PostCard post={post}>
            <PostActions post={post} onOpen={() => navigation.navigate('Post', { postId: post.id })} />
          </PostCard>
        )}
      />
      {writing && <PostDialog communityId={id} onClose={() => setWriting(false)} />}
    </>
  );
}

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  const { t } = useTranslation();
  const query = useCommunities();
  const send = useSend('communities');
  const isMember = useMe().role === 'member';
  const [leaving, setLeaving] = useState(false);
  const community = query.data?.find(({ id }) => id === route.params.communityId);

  function content(): ReactNode {
    if (!community) return <ErrorState problem={{ code: 'notFound' }} />;
    if (community.joined || !isMember) return <Feed community={community} />;
    return (
      <Column align="center">
        {community.description ? <Hint center>{community.description}</Hint> : null}
        <EmptyState
          icon="people-outline"
          title={t('communities.joinToRead')}
          text={t('communities.privacy')}
        />
        <JoinCommunityButton community={community} />
      </Column>
    );
  }

  return (
    <Screen
      scrolls={false}
      title={community?.name}
      subtitle={community && t('communities.members', { count: community.members })}
      actions={
        community?.joined && (
          <Button compact variant="quiet" title={t('communities.leave')} onPress={() => setLeaving(true)} />
        )
      }
    >
      <QueryState query={query}>{content}</QueryState>
      {leaving && (
        <ConfirmAction
          title={t('communities.leaveTitle')}
          text={t('communities.leaveText')}
          confirmTitle={t('communities.leave')}
          task={() => send('PUT', `/communities/${route.params.communityId}/membership`, { joined: false })}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
