import { isDeepStrictEqual } from 'node:util';
import { BADGE_EVIDENCE, evaluateBadges } from '@/domain/badges/evaluate';
import { localDate } from '@/domain/calendar';
import { byId } from '@/domain/collections';
import { goalProgress } from '@/domain/goals/progress';
import { GOAL_EVIDENCE } from '@/domain/goals/readings';
import { keyedId } from '@/domain/records/admit';
import type { History, RecordType } from '@/domain/records/history';
import { replayRecords } from '@/domain/training/personal-records';
import { readBadges, readExerciseKinds } from '../catalogue/queries';
import { enqueue, type Job } from '../jobs/queue';
import type { Tx } from '../services';
import { readHistory, readRow } from './read';
import { withRecords, type Change } from './write';

const EVIDENCE = [...BADGE_EVIDENCE, ...GOAL_EVIDENCE];
type Evidence = Pick<History, (typeof EVIDENCE)[number] | 'goal' | 'userBadge'>;

// Long enough for a burst of saves to share one run, and short enough to land within a second.
const SETTLE_MS = 250;

async function badgeChanges({ db }: Tx, userId: string, history: Evidence): Promise<Change[]> {
  const held = byId(history.userBadge);
  const standings = evaluateBadges(
    await readBadges(db),
    history,
    replayRecords(history.workoutLog, await readExerciseKinds(db)),
  );
  return standings.flatMap(({ badge, award }): Change[] => {
    const id = keyedId('userBadge', userId, { badgeId: badge.id }) ?? '';
    const unchanged = award ? isDeepStrictEqual({ ...award, id }, held.get(id)) : !held.has(id);
    return unchanged ? [] : [{ type: 'userBadge', id, value: award }];
  });
}

async function goalChanges({ db, now }: Tx, userId: string, history: Evidence): Promise<Change[]> {
  const today = localDate(now, history.profile[0]?.timeZone ?? 'UTC');
  const changes: Change[] = [];
  for (const { id, ...goal } of history.goal) {
    const { status } = goalProgress({ ...goal, id }, history, today);
    if (status === goal.status) continue;
    // The stamp stays, so that this never beats an edit that is still on its way from a device.
    const editedAt = (await readRow(db, userId, 'goal', id))?.editedAt;
    changes.push({ type: 'goal', id, value: { ...goal, status }, editedAt });
  }
  return changes;
}

/** Saves what follows from a member's logs: her badges and her goals' status. */
export const deriveJob: Job<{ userId: string }> = {
  kind: 'derive',
  run: ({ transact }, { userId }) =>
    transact((tx) =>
      withRecords(tx, userId, async (records) => {
        const history = await readHistory(tx.db, userId, [...EVIDENCE, 'goal', 'userBadge']);
        await records.put([
          ...(await badgeChanges(tx, userId, history)),
          ...(await goalChanges(tx, userId, history)),
        ]);
      }),
    ),
};

export async function deriveAfter(tx: Tx, userId: string, changed: readonly RecordType[]): Promise<void> {
  if (EVIDENCE.some((type) => changed.includes(type))) await enqueue(tx, deriveJob, { userId }, SETTLE_MS);
}
