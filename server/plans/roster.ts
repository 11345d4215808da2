import { adherenceOf } from '@/domain/training/adherence';
import { busyUntil, type RosterEntry } from '@/domain/training/assignment';
import { isCurrent } from '@/domain/training/schedule';
import { readAll } from '../records/read';
import type { Tx } from '../services';
import { readSchedule } from './schedule';

export async function readRosterEntry(
  reader: Pick<Tx, 'db' | 'now'>,
  member: { id: string; name: string },
): Promise<RosterEntry> {
  const { today, plans, older, logs } = await readSchedule(reader, member.id);
  const [intake = null] = await readAll(reader.db, member.id, 'intake');
  const latest = await reader.db
    .selectFrom('workoutLog')
    .select(['date', 'painIn'])
    .where('userId', '=', member.id)
    .orderBy('date', 'desc')
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const shown = plans.find(({ state }) => state === 'running') ?? plans.find(isCurrent) ?? plans[0];
  const finished = [
    ...plans.filter(({ state }) => state === 'finished').map(({ plan }) => plan),
    ...older.filter(({ archivedOn }) => !archivedOn),
  ];

  return {
    ...member,
    intake,
    lastWorkoutOn: latest?.date ?? null,
    hurtLastTime: latest !== undefined && latest.painIn !== '[]',
    busyUntil:
      plans
        .flatMap((plan) => busyUntil(plan) ?? [])
        .sort()
        .at(-1) ?? null,
    finishedTemplateIds: finished.flatMap(({ templateId }) => templateId ?? []),
    plan: shown
      ? {
          title: shown.plan.title,
          weeks: shown.plan.weeks,
          week: shown.week,
          state: shown.state,
          adherence: adherenceOf(shown, logs, today).percent,
        }
      : null,
  };
}
