import { planEditSchema } from '@/domain/training/building/live';
import { route } from '../http/route';
import { withRecords } from '../records/write';
import { editPlan } from './edit';

export const planEditRoutes = [
  route('PUT /members/:id/plans/:planId', {
    summary: "Edit a member's plan. Only today's and later workouts that she has not done are changed",
    access: 'ownCoach',
    body: planEditSchema,
    handle: ({ services, params, body }) =>
      services.transact((tx) =>
        withRecords(tx, params.id, (records) => editPlan(tx, records, params.planId, body)),
      ),
  }),
];
