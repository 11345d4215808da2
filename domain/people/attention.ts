import { daysBetween, type IsoDate } from '../calendar';
import type { RosterEntry } from '../training/assignment';
import { isCurrent } from '../training/schedule';

const SILENT_DAYS = 7;
const ENDING_WITHIN_DAYS = 7;
// One missed workout of the first two says little.
const LOW_ADHERENCE = { percent: 60, leastDue: 3 };

export type Standing = RosterEntry & { unread: number };

export const needsPlan = ({ plan }: RosterEntry): boolean => !plan || !isCurrent(plan);

/** The most pressing comes first. */
const TESTS = {
  pain: ({ hurtLastTime }) => hurtLastTime,
  rapidLoss: ({ rapidLossKgAWeek }) => rapidLossKgAWeek !== null,
  unread: ({ unread }) => unread > 0,
  silent: ({ lastLoggedOn }, today) => daysBetween(lastLoggedOn, today) >= SILENT_DAYS,
  lowAdherence: ({ plan }) =>
    plan?.state === 'running' &&
    plan.due >= LOW_ADHERENCE.leastDue &&
    (plan.adherence ?? 100) < LOW_ADHERENCE.percent,
  noPlan: needsPlan,
  planEnding: ({ plan, busyUntil }, today) =>
    plan?.state === 'running' && daysBetween(today, busyUntil ?? today) < ENDING_WITHIN_DAYS,
} satisfies Record<string, (member: Standing, today: IsoDate) => boolean>;

export type Reason = keyof typeof TESTS;
const REASONS = Object.keys(TESTS) as Reason[];

/** Why a member needs her coach's attention, most pressing first. */
export const reasonsFor = (member: Standing, today: IsoDate): Reason[] =>
  REASONS.filter((reason) => TESTS[reason](member, today));

/** Sorts by the most pressing reason, then by the next. */
export function mostPressingFirst(a: { reasons: Reason[] }, b: { reasons: Reason[] }): number {
  const differing = REASONS.find((reason) => a.reasons.includes(reason) !== b.reasons.includes(reason));
  if (!differing) return 0;
  return a.reasons.includes(differing) ? -1 : 1;
}
