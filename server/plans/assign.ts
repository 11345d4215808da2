import { randomUUID } from 'node:crypto';
import { addDays, type IsoDate } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { refuse } from '@/domain/problem';
import { busyUntil, planFor, type Assignment } from '@/domain/training/assignment';
import type { ScheduledPlan } from '@/domain/training/schedule';
import { idFromName } from '../catalogue/built-in-id';
import { readExercises, readTemplates } from '../catalogue/queries';
import { readAll } from '../records/read';
import { withRecords, type Change } from '../records/write';
import type { Tx } from '../services';
import { readSchedule } from './schedule';

// Ids that begin alike share pages of an index. Scattered ones would each have a page written.
const newIdNear = (planId: string): string => planId.slice(0, 8) + randomUUID().slice(8);

/** Nothing is due from `date` on. A plan that has begun is archived; one that has not is removed. */
export function endPlan(
  { plan: { id, ...plan }, workouts, pauses }: ScheduledPlan,
  date: IsoDate,
  today: IsoDate,
): Change[] {
  const hasBegun = plan.startDate <= today || workouts.some(({ log }) => log);
  if (hasBegun || plan.startDate < date || plan.archivedOn) {
    const archivedOn = plan.archivedOn && plan.archivedOn < date ? plan.archivedOn : date;
    return [{ type: 'plan', id, value: { ...plan, archivedOn } }];
  }
  return [
    { type: 'plan', id, value: null },
    ...workouts.map(({ workout }): Change => ({ type: 'planWorkout', id: workout.id, value: null })),
    ...pauses.map((pause): Change => ({ type: 'planPause', id: pause.id, value: null })),
  ];
}

/** Gives each member her own copy of a template, or refuses for all of them. A member may start one for herself. */
export async function assignPlan(
  tx: Tx,
  callerId: string,
  assignment: Assignment,
): Promise<{ memberId: string; planId: string }[]> {
  const { requestId, templateId, startDate, fit, whenRunning } = assignment;
  const template =
    (await readTemplates(tx.db, callerId)).find(({ id }) => id === templateId) ??
    refuse('notFound', 'templateId');
  const exercises = byId(await readExercises(tx.db));
  const assigned = [];

  for (const memberId of [...new Set(assignment.memberIds)].sort()) {
    const planId = idFromName(`plan:${requestId}:${memberId}`);
    assigned.push({ memberId, planId });
    await withRecords(tx, memberId, async (records) => {
      const isOwn = memberId === callerId;
      // Checked under her lock, so that a reassignment cannot slip in between.
      if (!isOwn && records.coachId !== callerId) refuse('notFound', 'memberIds');
      if (await tx.db.selectFrom('ledger').select('id').where('id', '=', planId).executeTakeFirst()) return;

      const { today, plans } = await readSchedule(tx, memberId);
      // A coach's today may be the member's yesterday.
      if (startDate < addDays(today, isOwn ? 0 : -1)) refuse('pastDate', 'startDate');
      const inTheWay = plans.filter((scheduled) => (busyUntil(scheduled) ?? '') >= startDate);
      if (inTheWay.length > 0 && !whenRunning) refuse('planRunning', 'whenRunning');

      const [intake] = fit ? await readAll(tx.db, memberId, 'intake') : [];
      const { title, description, weeks, workouts } = planFor(template, intake, startDate, exercises).outline;
      if (workouts.length === 0) refuse('nothingFits', 'templateId');
      const plan = {
        title,
        description,
        weeks,
        startDate,
        templateId,
        coachId: isOwn ? null : callerId,
        archivedOn: null,
        earlierDays: [],
      };
      await records.put([
        ...(whenRunning === 'replace'
          ? inTheWay.flatMap((old) => endPlan(old, startDate > today ? startDate : today, today))
          : []),
        { type: 'plan', id: planId, value: plan },
        ...workouts.map((workout): Change => ({
          type: 'planWorkout',
          id: newIdNear(planId),
          value: { ...workout, planId },
        })),
      ]);
    });
  }
  return assigned;
}
