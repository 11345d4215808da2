import { useQuery, type InfiniteData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import type { Community, Post } from '@/domain/community';
import { pagesKey, type Page } from '@/hooks/use-pages';
import { useSend } from '@/hooks/use-send';
import { useList } from '@/hooks/use-server-data';

export const useCommunities = (): UseQueryResult<Community[]> => useList('/communities', { keep: true });

export const feedPath = (communityId: string): string => `/communities/${communityId}/posts`;

/** Likes and comments change one post, so its place in the feed is patched rather than every page fetched again. */
function patchFeed(queries: QueryClient, post: Post): Post {
  const queryKey = pagesKey(feedPath(post.communityId));
  // Setting its data would make a feed that is out of date pass for fresh.
  const { isInvalidated, dataUpdatedAt } = queries.getQueryState(queryKey) ?? {};
  const patched = (page: Page<Post>): Page<Post> => ({
    ...page,
    items: page.items.map((item) => (item.id === post.id ? post : item)),
  });
  queries.setQueryData<InfiniteData<Page<Post>>>(
    queryKey,
    (feed) => feed && { ...feed, pages: feed.pages.map(patched) },
    { updatedAt: isInvalidated ? 0 : dataUpdatedAt },
  );
  return post;
}

export function usePost(postId: string): UseQueryResult<Post> {
  const { api, queries } = useAccount();
  return useQuery({
    queryKey: ['posts', postId],
    queryFn: async () => patchFeed(queries, await api.request<Post>('GET', `/posts/${postId}`)),
    staleTime: 0,
  });
}

export function useToggleLike({ id, liked }: Post): () => Promise<void> {
  const { api, queries } = useAccount();
  return async () => {
    const post = await api.request<Post>('PUT', `/posts/${id}/like`, { liked: !liked });
    queries.setQueryData(['posts', id], patchFeed(queries, post));
  };
}

export const usePostWrites = ({ id, communityId }: Post): ReturnType<typeof useSend> =>
  useSend(`communities/${communityId}`, `posts/${id}`, 'moderation');
