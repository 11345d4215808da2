import { z } from 'zod';
import { groupBy } from '@/domain/collections';
import { flaggedPostSchema, MODERATION_VIEWS, reportInputSchema, REPORTS_TO_HIDE } from '@/domain/community';
import { listOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { pageByTime } from '../http/time-paging';
import { moderatePost, reportPost } from './posts';
import { selectPosts, toPost } from './queries';

export const moderationRoutes = [
  route('POST /posts/:postId/reports', {
    summary: `Report someone else's post. Reports by ${REPORTS_TO_HIDE} different people hide it`,
    access: 'member',
    body: reportInputSchema,
    async handle({ services, caller, params, body, limit }) {
      await limit('posting', caller.id);
      await services.transact((tx) => reportPost(tx, caller, params.postId, body.reason));
    },
  }),

  route('PUT /posts/:postId/hidden', {
    summary: 'Hide a post or restore it, which settles its reports',
    access: 'staff',
    body: z.object({ hidden: z.boolean() }),
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) => moderatePost(tx, caller, params.postId, body.hidden)),
  }),

  route('GET /moderation', {
    summary: 'Posts whose reports await a moderator, or else hidden posts. It never says who reported',
    access: 'staff',
    query: pageQuery.extend({ view: z.enum(MODERATION_VIEWS).default('reported') }),
    reply: listOf(flaggedPostSchema),
    async handle({ services: { db }, caller, query }) {
      const waiting = db.selectFrom('report').select('postId').where('reviewed', '=', 0);
      const reports = groupBy(await waiting.select('reason').execute(), ({ postId }) => postId);
      const posts = selectPosts(db, caller);
      return pageByTime(
        query.view === 'hidden' ? posts.where('post.hidden', '=', 1) : posts.where('post.id', 'in', waiting),
        { table: 'post', time: 'createdAt', direction: 'desc' },
        query,
        (row) => ({
          ...toPost(row, caller),
          reasons: reports.get(row.id)?.map(({ reason }) => reason) ?? [],
        }),
      );
    },
  }),
];
