import { type MeasurementKind } from '@/domain/body/measurement';
import { addDays, type IsoDate } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { finishLine, isOngoing } from '@/domain/goals/progress';
import {
  EVIDENCE_FOR,
  GOAL_EVIDENCE,
  measuredKind,
  measuredStart,
  type AnyGoal,
  type GoalEvidence,
} from '@/domain/goals/readings';
import { streaksByHabit } from '@/domain/habits/streak';
import type { History, Stored } from '@/domain/records/history';
import { compiled } from '../db/compiled';
import type { Db } from '../db/schema';
import { readAll, toStored } from './read';

// Past this many goals, reading every measurement once is quicker than searching for each goal's.
const MOST_SEARCHES = 10;
const STREAK_LOOKBACK_DAYS = 60;

const ofKind = (db: Db, userId: string, kind: MeasurementKind) =>
  db.selectFrom('measurement').where('userId', '=', userId).where('kind', '=', kind);

const byStartId = compiled((db, userId: string, kind: MeasurementKind, id: string) =>
  ofKind(db, userId, kind).selectAll().where('id', '=', id),
);

const onLatestDate = compiled((db, userId: string, kind: MeasurementKind) =>
  ofKind(db, userId, kind)
    .selectAll()
    .where('date', '=', ofKind(db, userId, kind).select('date').orderBy('date', 'desc').limit(1)),
);

const firstBeyond = (comparison: '<=' | '>=') =>
  compiled((db, userId: string, kind: MeasurementKind, from: IsoDate, line: number) => {
    const beyond = ofKind(db, userId, kind).where('date', '>=', from).where('valueMetric', comparison, line);
    return db
      .selectFrom('measurement')
      .selectAll()
      .where('id', '=', beyond.select('id').orderBy('date').limit(1));
  });
const [firstBelow, firstAbove] = [firstBeyond('<='), firstBeyond('>=')];

const decoded = ({ rows }: { rows: { id: string }[] }): Stored<'measurement'>[] =>
  rows.map((row) => toStored('measurement', row));

/** The one that the goal started from, the latest, and the first to reach it. */
async function measurementsFor(
  db: Db,
  userId: string,
  goal: AnyGoal,
  kind: MeasurementKind,
): Promise<Stored<'measurement'>[]> {
  const start = goal.startMeasurementId
    ? decoded(await byStartId(db, userId, kind, goal.startMeasurementId))
    : [];
  const latest = decoded(await onLatestDate(db, userId, kind));
  if (isOngoing(goal)) return [...start, ...latest];
  const { direction, line } = finishLine(goal, measuredStart(goal, start));
  const firstToReach = direction < 0 ? firstBelow : firstAbove;
  return [...start, ...latest, ...decoded(await firstToReach(db, userId, kind, goal.startDate, line))];
}

/** A goal before and after an edit usually needs the same measurements. */
const searchKey = (goal: AnyGoal): string =>
  [
    measuredKind(goal),
    isOngoing(goal),
    goal.target,
    goal.startValue,
    goal.startDate,
    goal.startMeasurementId,
  ].join();

type Reader<T extends keyof GoalEvidence> = (
  db: Db,
  userId: string,
  goals: readonly AnyGoal[],
  /** The first day that can decide any of the goals. */
  since: IsoDate,
) => Promise<History[T]>;

const READERS: { [T in keyof GoalEvidence]: Reader<T> } = {
  profile: (db, userId) => readAll(db, userId, 'profile'),
  goalEntry: (db, userId) => readAll(db, userId, 'goalEntry'),
  stepCount: (db, userId, _, since) => readAll(db, userId, 'stepCount', { since }),
  // That day's week may have begun six days earlier.
  workoutLog: (db, userId, _, since) =>
    readAll(db, userId, 'workoutLog', { since: addDays(since, -6), emptied: ['prescribed'] }),
  async habitLog(db, userId, goals, since) {
    const recent = await readAll(db, userId, 'habitLog', { since: addDays(since, -STREAK_LOOKBACK_DAYS) });
    const mayBeLonger = goals.some(({ habitId }) =>
      streaksByHabit(recent)
        .get(habitId)
        ?.some(({ log, streak }) => log.date < since && streak === STREAK_LOOKBACK_DAYS),
    );
    return mayBeLonger ? readAll(db, userId, 'habitLog') : recent;
  },
  async measurement(db, userId, goals) {
    if (goals.length > MOST_SEARCHES) return readAll(db, userId, 'measurement');
    const found: Stored<'measurement'>[] = [];
    for (const goal of new Map(goals.map((each) => [searchKey(each), each])).values()) {
      const kind = measuredKind(goal);
      if (kind) found.push(...(await measurementsFor(db, userId, goal, kind)));
    }
    return [...byId(found).values()];
  },
};

/**
 * As few of her logs as give these goals the same `goalProgress` that all of them would. They are not enough for a
 * chart or a period's result. Types in `whole` are not read again, and those that no goal needs are empty.
 */
export async function readGoalEvidence(
  db: Db,
  userId: string,
  { goals, today }: { goals: readonly AnyGoal[]; today: IsoDate },
  whole: Partial<History> = {},
): Promise<GoalEvidence> {
  const evidence: Partial<Record<keyof GoalEvidence, unknown>> = {};
  for (const type of GOAL_EVIDENCE) {
    const judged = goals.filter((goal) => EVIDENCE_FOR[goal.type].includes(type));
    const since = judged.reduce(
      (first, goal) => (!isOngoing(goal) && goal.startDate < first ? goal.startDate : first),
      today,
    );
    evidence[type] = whole[type] ?? (judged.length > 0 ? await READERS[type](db, userId, judged, since) : []);
  }
  return evidence as GoalEvidence;
}
