import { setImmediate } from 'node:timers/promises';
import { BADGE_EVIDENCE, type BadgeFacts, type Memory } from '@/domain/badges/evaluate';
import { MEASURES } from '@/domain/badges/rule';
import { goalProgress } from '@/domain/goals/progress';
import type { RecordType } from '@/domain/records/history';
import { awardChanges, measuresMovedBy, readBadgeFacts } from '../badges/awards';
import { changedHighlights, saveHighlights } from '../badges/highlights';
import { readBadges } from '../catalogue/queries';
import { compiledFirst } from '../db/compiled';
import type { Db } from '../db/schema';
import { enqueue, type Job } from '../jobs/queue';
import { keepBasisAfter } from '../nutrition/basis';
import type { Services, Tx } from '../services';
import { readChangedTypes, readRow } from './read';
import { withRecords, type Change } from './write';

// Long enough for a burst of saves to share one run, and short enough to land within a second.
const SETTLE_MS = 250;
const MEMBERS_A_RUN = 20;

async function goalChanges(db: Db, userId: string, facts: BadgeFacts): Promise<Change[]> {
  const changes: Change[] = [];
  for (const { id, ...goal } of facts.goal) {
    const { status } = goalProgress({ ...goal, id }, facts, facts.today);
    if (status === goal.status) continue;
    // The stamp stays, so that this never beats an edit that is still on its way from a device.
    const editedAt = (await readRow(db, userId, 'goal', id))?.editedAt;
    changes.push({ type: 'goal', id, value: { ...goal, status }, editedAt });
  }
  return changes;
}

interface Request {
  userId: string;
  /** Set when the rules have changed. Otherwise only what her latest saves can have moved is worked out. */
  everything?: true;
}

const readCursors = compiledFirst((db, id: string) =>
  db.selectFrom('account').select(['cursor', 'derivedUpTo']).where('id', '=', id),
);

class Overtaken extends Error {}

/** Saves what follows from a member's logs: her badges, her highlights and her goals' status. */
async function deriveUnlessOvertaken(
  { db, now, transact }: Services,
  { userId, everything }: Request,
): Promise<void> {
  const account = await readCursors(db, userId);
  if (!account) return;
  const { cursor, derivedUpTo } = account;
  const measures =
    everything || derivedUpTo === 0
      ? MEASURES
      : measuresMovedBy((await readChangedTypes(db, [{ id: userId, cursor: derivedUpTo }]))(userId));
  // SQLite answers synchronously, so years of history in one go would keep requests waiting.
  async function breathe(): Promise<void> {
    await setImmediate();
    if ((await readCursors(db, userId))?.cursor !== cursor) throw new Overtaken();
  }
  const facts = await readBadgeFacts({ db, now: now() }, userId, { measures, breathe });
  await breathe();
  const memory: Memory = new Map();
  const badges = (await readBadges(db)).filter(({ rule }) => measures.includes(rule.measure));
  const changes = [...awardChanges(userId, badges, facts, memory), ...(await goalChanges(db, userId, facts))];
  const highlights = await changedHighlights(db, userId, measures, facts, memory);
  if (changes.length + highlights.bests.length + highlights.recent.length === 0 && cursor === derivedUpTo)
    return;

  await transact((tx) =>
    withRecords(tx, userId, async (records) => {
      if (records.cursor !== cursor) throw new Overtaken();
      await records.put(changes);
      await saveHighlights(tx.db, highlights);
      await tx.db.updateTable('account').set({ derivedUpTo: cursor }).where('id', '=', userId).execute();
      await keepBasisAfter(
        tx,
        userId,
        changes.map(({ type }) => type),
      );
    }),
  );
}

/** It reads without her lock, so that no save waits for it, and gives way to start again if one comes in between. */
async function derive(services: Services, request: Request): Promise<void> {
  try {
    await deriveUnlessOvertaken(services, request);
  } catch (error) {
    if (!(error instanceof Overtaken)) throw error;
    await services.transact((tx) => enqueue(tx, deriveJob, request));
  }
}

export const deriveJob: Job<Request> = { kind: 'derive', waitsForQuiet: true, run: derive };

export async function deriveAfter(tx: Tx, userId: string, changed: readonly RecordType[]): Promise<void> {
  if (BADGE_EVIDENCE.some((type) => changed.includes(type)))
    await enqueue(tx, deriveJob, { userId }, SETTLE_MS);
}

/** Applies a changed catalogue to every member's history. Each run queues the next, so a restart loses one at most. */
export const deriveEveryoneJob: Job<{ after: string }> = {
  kind: 'deriveEveryone',
  async run(services, { after }) {
    const members = await services.db
      .selectFrom('account')
      .select('id')
      .where('role', '=', 'member')
      .where('id', '>', after)
      .orderBy('id')
      .limit(MEMBERS_A_RUN)
      .execute();
    for (const { id } of members) {
      const request = { userId: id, everything: true } as const;
      await derive(services, request).catch(async (error: unknown) => {
        // Her own job retries, so that one member cannot hold up the rest.
        services.reportError(error);
        await services.transact((tx) => enqueue(tx, deriveJob, request, SETTLE_MS));
      });
    }
    const last = members[MEMBERS_A_RUN - 1];
    if (last) await services.transact((tx) => enqueue(tx, deriveEveryoneJob, { after: last.id }));
  },
};

export const deriveEveryone = (tx: Tx): Promise<void> => enqueue(tx, deriveEveryoneJob, { after: '' });
