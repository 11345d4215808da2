import { z } from 'zod';
import { communityInputSchema, communitySchema, MOST_COMMUNITIES } from '@/domain/community';
import { id } from '@/domain/fields';
import { parse, refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import { announce } from '../events/announce';
import { listOf, pageOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { lockPeopleAndTellAdmins } from '../people/accounts';
import { deletePosts } from './posts';
import { readCommunities } from './queries';

export const communityRoutes = [
  route('GET /communities', {
    summary: 'Every community, by name',
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(communitySchema),
    handle: async ({ services, caller, query }) =>
      pageOf(await readCommunities(services.db, caller.id), query),
  }),

  route('PUT /communities/:communityId', {
    summary: 'Make a community, or change its name and description',
    access: 'admin',
    body: communityInputSchema,
    handle: ({ services, params, body }) =>
      services.transact(async (tx) => {
        const communityId = parse(id, params.communityId);
        await lockPeopleAndTellAdmins(tx);
        const others = await tx.db
          .selectFrom('community')
          .select('name')
          .where('id', '!=', communityId)
          .execute();
        if (others.some(({ name }) => name.toLowerCase() === body.name.toLowerCase()))
          refuse('communityNameTaken', 'name');
        if (others.length >= MOST_COMMUNITIES) refuse('tooMany', 'communities', { max: MOST_COMMUNITIES });
        await tx.db
          .insertInto('community')
          .values({ ...body, id: communityId, createdAt: tx.now })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(body))
          .execute();
        announce(tx, 'communities');
      }),
  }),

  route('DELETE /communities/:communityId', {
    summary: 'Delete a community, with all its posts and photos',
    access: 'admin',
    handle: ({ services, params: { communityId } }) =>
      services.transact(async (tx) => {
        await lockRow(tx.db, 'community', communityId);
        await deletePosts(tx, 'communityId', communityId);
        await tx.db.deleteFrom('community').where('id', '=', communityId).execute();
        announce(tx, 'communities');
      }),
  }),

  route('PUT /communities/:communityId/membership', {
    summary: 'Join a community, or leave it. Her posts stay when she leaves',
    access: 'member',
    body: z.object({ joined: z.boolean() }),
    handle: ({ services, caller, params: { communityId }, body }) =>
      services.transact(async (tx) => {
        const { db } = tx;
        await lockRow(db, 'community', communityId);
        if (!(await db.selectFrom('community').select('id').where('id', '=', communityId).executeTakeFirst()))
          refuse('notFound');
        const membership = { communityId, userId: caller.id };
        await db
          .deleteFrom('membership')
          .where((eb) => eb.and(membership))
          .execute();
        if (body.joined) await db.insertInto('membership').values(membership).execute();
      }),
  }),
];
