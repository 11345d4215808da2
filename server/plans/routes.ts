import { z } from 'zod';
import { id } from '@/domain/fields';
import { parse, refuse } from '@/domain/problem';
import { planPauseSchema } from '@/domain/training/adjustments';
import { assignmentSchema, planStartSchema, rosterEntrySchema } from '@/domain/training/assignment';
import { listOf, pageQuery } from '../http/paging';
import { route } from '../http/route';
import { readRow } from '../records/read';
import { withRecords } from '../records/write';
import { judge } from '../sync/judge';
import { assignPlan, endPlan } from './assign';
import { readRoster } from './roster';
import { readSchedule } from './schedule';

const assignedSchema = listOf(z.object({ memberId: id, planId: id }));

export const planRoutes = [
  route('GET /members', {
    summary: "The coach's members, where each stands in her plan, and what may need attention",
    access: 'coach',
    query: pageQuery,
    reply: listOf(rosterEntrySchema),
    handle: ({ services, caller, query }) => readRoster(services, caller.id, query),
  }),

  route('POST /plan-assignments', {
    summary: "Give each of the coach's chosen members her own copy of a template",
    access: 'coach',
    body: assignmentSchema,
    reply: assignedSchema,
    async handle({ services, caller, body }) {
      if (body.memberIds.includes(caller.id)) refuse('notFound', 'memberIds');
      return { items: await services.transact((tx) => assignPlan(tx, caller.id, body)) };
    },
  }),

  route('POST /me/plans', {
    summary: 'Start a starter plan, fitted to her intake',
    access: 'member',
    body: planStartSchema,
    reply: assignedSchema,
    handle: async ({ services, caller, body }) => ({
      items: await services.transact((tx) =>
        assignPlan(tx, caller.id, { ...body, memberIds: [caller.id], fit: true, whenRunning: 'keepBoth' }),
      ),
    }),
  }),

  route('POST /members/:id/plans/:planId/archive', {
    summary: 'End a plan today. Its logs stay. A member may end only a plan that she started herself',
    access: 'ownerOrCoach',
    handle: ({ services, caller, params }) =>
      services.transact((tx) =>
        withRecords(tx, params.id, async (records) => {
          if (!(await readRow(tx.db, params.id, 'plan', params.planId))) refuse('notFound');
          const { today, plans } = await readSchedule(tx, params.id);
          const scheduled = plans.find(({ plan }) => plan.id === params.planId);
          // It is over already.
          if (!scheduled) return;
          if (caller.id === params.id && scheduled.plan.coachId) refuse('forbidden');
          await records.put(endPlan(scheduled, today, today));
        }),
      ),
  }),

  route('PUT /members/:id/pauses/:planPauseId', {
    summary: "Pause or resume a member's plan. She does the same through sync",
    access: 'ownCoach',
    body: planPauseSchema,
    handle: ({ services, params, body }) =>
      services.transact((tx) =>
        withRecords(tx, params.id, async (records) => {
          const pauseId = parse(id, params.planPauseId);
          const current = await readRow(tx.db, params.id, 'planPause', pauseId);
          const write = {
            writeId: pauseId,
            type: 'planPause',
            id: pauseId,
            value: body,
            editedAt: Number.MAX_SAFE_INTEGER,
          };
          const change = await judge(tx, { userId: params.id, profile: undefined }, write, current);
          await records.put(change ? [change] : []);
        }),
      ),
  }),
];
