import type { z } from 'zod';
import { badgeSchema } from '@/domain/badges/badge';
import { exerciseSchema } from '@/domain/training/exercise';
import { templateSchema } from '@/domain/training/template';
import type { Db } from '../db/schema';
import { listOf, pageOf, pageQuery } from '../http/paging';
import { route, type Route } from '../http/route';
import { readBadges, readExercises, readTemplates } from './queries';

function catalogueRoute<Item extends { id: string }>(
  name: string,
  summary: string,
  item: z.ZodType<Item>,
  read: (db: Db, callerId: string) => Promise<Item[]>,
): Route {
  return route(`GET /${name}`, {
    summary,
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(item),
    async handle({ services, caller, query, response }) {
      // The ETag is the catalogue's version: a client that has it gets an empty 304.
      response.set('Cache-Control', 'private, no-cache');
      return pageOf(await read(services.db, caller.id), query);
    },
  });
}

export const catalogueRoutes = [
  catalogueRoute(
    'exercises',
    'The exercise library, with retired exercises marked',
    exerciseSchema,
    readExercises,
  ),
  catalogueRoute(
    'plan-templates',
    "The starter plans, and the caller's own templates",
    templateSchema,
    readTemplates,
  ),
  catalogueRoute('badges', 'Every badge and its rule', badgeSchema, readBadges),
];
