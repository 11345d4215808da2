import { z } from 'zod';
import { badgeDetailsSchema } from '@/domain/badges/badge';
import { managedBadgeSchema, reachSchema } from '@/domain/badges/editing';
import { ruleSchema } from '@/domain/badges/rule';
import { winsSchema } from '@/domain/badges/wins';
import { id } from '@/domain/fields';
import { parse } from '@/domain/problem';
import { listOf, pageOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { reachOf, readManagedBadges, retireBadge, saveBadge } from './catalogue';
import { readWins } from './wins';

export const badgeRoutes = [
  route('GET /admin/badges', {
    summary: 'Every badge, with how many members hold it',
    access: 'admin',
    query: pageQuery,
    reply: listOf(managedBadgeSchema),
    handle: async ({ services, query }) => pageOf(await readManagedBadges(services.db), query),
  }),

  route('GET /admin/badge-reach', {
    summary: 'How many members would earn a badge with this rule',
    access: 'admin',
    query: ruleSchema.extend({ atLeast: z.coerce.number() }),
    reply: reachSchema,
    handle: ({ services, query }) => reachOf(services.db, query),
  }),

  route('PUT /admin/badges/:badgeId', {
    summary: 'Add a badge under a new UUID, or change one. A job applies it to history',
    access: 'admin',
    body: badgeDetailsSchema,
    reply: managedBadgeSchema,
    handle: ({ services, params, body }) =>
      services.transact((tx) => saveBadge(tx, parse(id, params.badgeId), body)),
  }),

  route('PUT /admin/badges/:badgeId/retired', {
    summary: 'Retire or restore a badge',
    access: 'admin',
    body: z.object({ retired: z.boolean() }),
    reply: managedBadgeSchema,
    handle: ({ services, params, body }) =>
      services.transact((tx) => retireBadge(tx, params.badgeId, body.retired)),
  }),

  route('GET /wins', {
    summary: "The badges and personal records that the coach's members gained in the last two weeks",
    access: 'coach',
    query: pageQuery,
    reply: listOf(winsSchema),
    handle: async ({ services, caller, query }) =>
      pageOf(await readWins(services.db, caller.id, services.now()), query),
  }),
];
