import { z } from 'zod';
import { badgeSchema, userBadgeSchema } from '@/domain/badges/badge';
import { id, isoDate } from '@/domain/fields';
import { goalSchema } from '@/domain/goals/goal';
import { goalProgress } from '@/domain/goals/progress';
import { todayFor } from '@/domain/people/profile';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { listOf, pageOf, pageQuery, toPage } from '../http/paging';
import { route, type Route } from '../http/route';
import { rowSchema } from '../sync/schemas';
import { readGoalEvidence } from './goal-evidence';
import { readChanges, readHistory, toStored } from './read';
import { asRecordDb } from './tables';

const owned = { id, userId: id };

const typeList = z
  .string()
  .transform((list) => [...new Set(list.split(','))])
  .pipe(z.array(z.enum(RECORD_TYPES)));

function logRoute(name: string, type: 'workoutLog' | 'measurement' | 'mealEntry'): Route {
  return route(`GET /members/:id/${name}` as 'GET /members/:id/logs', {
    summary: `A member's ${name}, oldest first`,
    access: 'ownerOrCoach',
    query: pageQuery.extend({ from: isoDate.optional(), to: isoDate.optional() }),
    reply: listOf<object>(RECORDS[type].schema.extend(owned)),
    async handle({ services, params, query: { from, to, after, limit } }) {
      let logs = asRecordDb(services.db).selectFrom(type).selectAll().where('userId', '=', params.id);
      if (from) logs = logs.where('date', '>=', from);
      if (to) logs = logs.where('date', '<=', to);
      if (after) {
        const [date = '', lastId = ''] = after.split('_');
        logs = logs.where((eb) => eb(eb.refTuple('date', 'id'), '>', eb.tuple(date, lastId)));
      }
      const rows = await logs
        .orderBy('date')
        .orderBy('id')
        .limit(limit + 1)
        .execute();
      const items = rows.map((row) => Object.assign(toStored(type, row), { userId: params.id }));
      return toPage(items, limit, (log) => `${log.date}_${log.id}`);
    },
  });
}

export const recordRoutes = [
  logRoute('workouts', 'workoutLog'),
  logRoute('measurements', 'measurement'),
  logRoute('meals', 'mealEntry'),

  route('GET /members/:id/goals', {
    summary: "A member's goals, with their progress from 0 to 100",
    access: 'ownerOrCoach',
    query: pageQuery,
    reply: listOf(
      goalSchema.extend({
        ...owned,
        current: z.number(),
        progress: z.number(),
        achievedOn: isoDate.nullable(),
      }),
    ),
    async handle({ services, params, query }) {
      const held = await readHistory(services.db, params.id, ['profile', 'goal']);
      const today = todayFor(held.profile[0], services.now());
      const evidence = await readGoalEvidence(services.db, params.id, { goals: held.goal, today }, held);
      const history = { ...held, ...evidence };
      const goals = history.goal.map((goal) => {
        const { start, ...progress } = goalProgress(goal, history, today);
        return { ...goal, ...progress, startValue: start, userId: params.id };
      });
      return pageOf(goals, query);
    },
  }),

  route('GET /members/:id/badges', {
    summary: 'The badges that a member has earned, oldest first',
    access: 'ownerOrCoach',
    query: pageQuery,
    reply: listOf(
      userBadgeSchema.extend({ id: z.string(), ...badgeSchema.pick({ code: true, title: true }).shape }),
    ),
    async handle({ services, params, query }) {
      const earned = await services.db
        .selectFrom('userBadge')
        .innerJoin('badge', 'badge.id', 'userBadge.badgeId')
        .selectAll('userBadge')
        .select(['code', 'title'])
        .where('userId', '=', params.id)
        .orderBy('earnedAt')
        .orderBy('code')
        .execute();
      return pageOf(earned, query);
    },
  }),

  route('GET /members/:id/records', {
    summary: "A member's records as sync rows, in the order that they changed",
    access: 'ownerOrCoach',
    query: pageQuery.extend({
      after: z.coerce.number().int().min(0).default(0),
      types: typeList.optional().describe('Only these types of record, with commas between them.'),
    }),
    reply: listOf<object>(rowSchema),
    async handle({ services, caller, params, query }) {
      const { changes, cursor, hasMore } = await readChanges(
        services.db,
        params.id,
        query.after,
        query.limit,
        query.types,
      );
      const items = changes.filter(({ type }) => caller.id === params.id || RECORDS[type].sharedWithCoach);
      return hasMore ? { items, next: String(cursor) } : { items };
    },
  }),
];
