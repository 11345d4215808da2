import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { PagedCards } from '@/components/ui/paged-cards';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { QueryState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useMe } from '@/context/account';
import type { Post, PostComment } from '@/domain/community';
import { usePages } from '@/hooks/use-pages';
import { useSend } from '@/hooks/use-send';
import { Byline } from './byline';
import { CommentForm } from './comment-form';
import { PostActions } from './post-actions';
import { PostCard } from './post-card';
import { usePost } from './use-posts';

function Comment({ comment, postId }: { comment: PostComment; postId: string }): ReactNode {
  const { t } = useTranslation();
  const send = useSend(`posts/${postId}`);
  const mayDelete = useMe().role !== 'member' || comment.isOwn;
  const [deleting, setDeleting] = useState(false);
  const label = t('communities.deleteCommentBy', { name: comment.author.name });
  return (
    <Column gap="xs" style={{ paddingLeft: space.lg, paddingVertical: space.xs }}>
      <Byline
        of={comment}
        action={
          mayDelete && (
            <IconButton
              icon="trash-outline"
              color="secondary"
              label={label}
              onPress={() => setDeleting(true)}
            />
          )
        }
      />
      <Text selectable>{comment.body}</Text>
      {deleting && (
        <ConfirmAction
          destructive
          title={t('communities.deleteComment')}
          text={t('communities.deleteCommentText')}
          confirmTitle={t('common.delete')}
          task={() => send('DELETE', `/post-comments/${comment.id}`)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Column>
  );
}

function Discussion({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedCards
      pages={usePages<PostComment>(`/posts/${post.id}/comments`)}
      header={
        <>
          <PostCard post={post}>
            <PostActions post={post} onDeleted={() => navigation.goBack()} />
          </PostCard>
          {post.comments > 1 && <Hint>{t('communities.newestFirst', { count: post.comments })}</Hint>}
        </>
      }
      empty={<Hint center>{t('communities.noComments')}</Hint>}
      renderItem={(comment) => <Comment comment={comment} postId={post.id} />}
    />
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  return (
    <Screen
      scrolls={false}
      title={t('communities.post')}
      subtitle={query.data?.communityName}
      footer={query.data && <CommentForm postId={query.data.id} />}
    >
      <QueryState query={query}>{(post) => <Discussion post={post} />}</QueryState>
    </Screen>
  );
}
