import { dailyWeights, PACE_WINDOW_DAYS } from '@/domain/body/trend';
import { addDays, localDate } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { rapidLoss } from '@/domain/goals/outlook';
import { adherenceOf } from '@/domain/training/adherence';
import { busyUntil, type RosterEntry } from '@/domain/training/assignment';
import { isCurrent } from '@/domain/training/schedule';
import type { Db } from '../db/schema';
import { toStored } from '../records/read';
import { byOwner, readSchedules, type MemberDay, type Schedule } from './schedule';

/** Each of these is one step along an index, however long her history. */
function readLatest(db: Db, ids: string[]) {
  return db
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .selectAll('profile')
    .select((eb) => {
      const lastDate = (table: 'workoutLog' | 'measurement' | 'mealEntry' | 'habitLog') =>
        eb
          .selectFrom(`${table as 'workoutLog'} as log`)
          .select('log.date')
          .whereRef('log.userId', '=', 'profile.id')
          .orderBy('log.date', 'desc')
          .limit(1);
      return [
        'account.createdAt',
        lastDate('workoutLog').as('workoutOn'),
        lastDate('measurement').as('measuredOn'),
        lastDate('mealEntry').as('mealOn'),
        lastDate('habitLog').as('habitOn'),
        lastDate('workoutLog')
          .orderBy('log.startedAt', 'desc')
          .clearSelect()
          .select('log.painIn')
          .as('painIn'),
      ];
    })
    .where('profile.id', 'in', ids)
    .execute();
}

type PlanStanding = Pick<RosterEntry, 'plan' | 'busyUntil' | 'finishedTemplateIds'>;

function planStanding({ plans, older, today }: Schedule): PlanStanding {
  const shown = plans.find(({ state }) => state === 'running') ?? plans.find(isCurrent) ?? plans[0];
  const kept = shown && adherenceOf(shown, [], today);
  const finished = [
    ...plans.filter(({ state }) => state === 'finished').map(({ plan }) => plan),
    ...older.filter(({ archivedOn }) => !archivedOn),
  ];
  return {
    busyUntil:
      plans
        .flatMap((plan) => busyUntil(plan) ?? [])
        .sort()
        .at(-1) ?? null,
    finishedTemplateIds: finished.flatMap(({ templateId }) => templateId ?? []),
    plan:
      shown && kept
        ? {
            title: shown.plan.title,
            weeks: shown.plan.weeks,
            week: shown.week,
            state: shown.state,
            adherence: kept.percent,
            due: kept.due,
          }
        : null,
  };
}

async function readPlanStandings(db: Db, members: readonly MemberDay[]): Promise<Map<string, PlanStanding>> {
  const schedules = members.length > 0 ? await readSchedules(db, members) : [];
  return new Map(schedules.map((schedule) => [schedule.id, planStanding(schedule)]));
}

export interface RosterMember extends MemberDay {
  /** Where she stands in her plans, if that is known already. It is most of the work. */
  standing?: PlanStanding;
}

/** For one member or more. An entry depends only on her records and her date. */
export async function readRosterEntries(db: Db, members: readonly RosterMember[]): Promise<RosterEntry[]> {
  const ids = members.map(({ id }) => id);
  const [earliestToday = ''] = members.map(({ today }) => today).sort();
  const weighIns = db
    .selectFrom('measurement')
    .select(['id', 'userId', 'date', 'kind', 'valueMetric', 'takenAt'])
    .where('userId', 'in', ids)
    .where('kind', '=', 'weight')
    .where('date', '>', addDays(earliestToday, -PACE_WINDOW_DAYS));
  const weighInsOf = byOwner('measurement', await weighIns.execute());
  const intakesOf = byOwner(
    'intake',
    await db.selectFrom('intake').selectAll().where('userId', 'in', ids).execute(),
  );
  const latestOf = byId(await readLatest(db, ids));
  const standings = await readPlanStandings(
    db,
    members.filter(({ standing }) => !standing),
  );

  return members.flatMap(({ id, today, standing = standings.get(id) }) => {
    const latest = latestOf.get(id);
    if (!latest || !standing) return [];
    const { name, baseline, timeZone } = toStored('profile', latest);
    const joinedOn = baseline?.date ?? localDate(latest.createdAt, timeZone);
    const loggedOn = [latest.workoutOn, latest.measuredOn, latest.mealOn, latest.habitOn];
    return {
      id,
      name,
      intake: intakesOf(id)[0] ?? null,
      lastWorkoutOn: latest.workoutOn,
      lastLoggedOn: loggedOn.reduce<string>((last, date) => (date && date > last ? date : last), joinedOn),
      hurtLastTime: (latest.painIn ?? '[]') !== '[]',
      rapidLossKgAWeek: rapidLoss(dailyWeights(weighInsOf(id)), joinedOn, today) ?? null,
      busyUntil: standing.busyUntil,
      finishedTemplateIds: standing.finishedTemplateIds,
      plan: standing.plan,
    };
  });
}
