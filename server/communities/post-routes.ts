import { z } from 'zod';
import { commentInputSchema, postCommentSchema, postInputSchema, postSchema } from '@/domain/community';
import { refuse } from '@/domain/problem';
import { listOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { pageByTime } from '../http/time-paging';
import { addComment, addPost, deleteComment, deletePosts, lockPost } from './posts';
import {
  readPost,
  requireInside,
  requirePost,
  selectComments,
  selectPosts,
  toComment,
  toPost,
} from './queries';

export const postRoutes = [
  route('GET /communities/:communityId/posts', {
    summary: 'The feed, newest first, for those who have joined and for moderators',
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(postSchema),
    async handle({ services: { db }, caller, params: { communityId }, query }) {
      await requireInside(db, caller, communityId);
      return pageByTime(
        selectPosts(db, caller).where('post.communityId', '=', communityId),
        { table: 'post', time: 'createdAt', direction: 'desc' },
        query,
        (row) => toPost(row, caller),
      );
    },
  }),

  route('POST /communities/:communityId/posts', {
    summary: 'Post text, a photo or both. Sending the same id again adds nothing',
    access: 'signedIn',
    body: postInputSchema,
    reply: postSchema,
    async handle({ services, caller, params, body, limit }) {
      await limit('posting', caller.id);
      await services.transact((tx) => addPost(tx, caller, params.communityId, body));
      return readPost(services.db, caller, body.id);
    },
  }),

  route('GET /posts/:postId', {
    summary: 'One post',
    access: 'signedIn',
    reply: postSchema,
    handle: ({ services, caller, params }) => readPost(services.db, caller, params.postId),
  }),

  route('DELETE /posts/:postId', {
    summary: 'Delete her own post',
    access: 'signedIn',
    handle: ({ services, caller, params: { postId } }) =>
      services.transact(async (tx) => {
        if ((await lockPost(tx, caller, postId)).authorId !== caller.id) refuse('notFound');
        await deletePosts(tx, 'id', postId);
      }),
  }),

  route('PUT /posts/:postId/like', {
    summary: 'Like a post, or take the like back',
    access: 'signedIn',
    body: z.object({ liked: z.boolean() }),
    reply: postSchema,
    handle: ({ services, caller, params: { postId }, body }) =>
      services.transact(async (tx) => {
        await lockPost(tx, caller, postId);
        const like = { postId, userId: caller.id };
        await tx.db
          .deleteFrom('postLike')
          .where((eb) => eb.and(like))
          .execute();
        if (body.liked) await tx.db.insertInto('postLike').values(like).execute();
        return readPost(tx.db, caller, postId);
      }),
  }),

  route('GET /posts/:postId/comments', {
    summary: "A post's comments, newest first",
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(postCommentSchema),
    async handle({ services: { db }, caller, params: { postId }, query }) {
      await requirePost(db, caller, postId);
      const order = { table: 'postComment', time: 'createdAt', direction: 'desc' } as const;
      return pageByTime(selectComments(db, postId), order, query, (row) => toComment(row, caller));
    },
  }),

  route('POST /posts/:postId/comments', {
    summary: 'Comment on a post. Sending the same id again adds nothing',
    access: 'signedIn',
    body: commentInputSchema,
    async handle({ services, caller, params, body, limit }) {
      await limit('posting', caller.id);
      await services.transact((tx) => addComment(tx, caller, params.postId, body));
    },
  }),

  route('DELETE /post-comments/:commentId', {
    summary: "Delete her own comment, or as a moderator anyone's",
    access: 'signedIn',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => deleteComment(tx, caller, params.commentId)),
  }),
];
