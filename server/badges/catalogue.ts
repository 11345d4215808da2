import type { BadgeDetails } from '@/domain/badges/badge';
import { checkBadge, type ManagedBadge, type Reach } from '@/domain/badges/editing';
import { checkRule, compareRules, type Rule } from '@/domain/badges/rule';
import { refuse } from '@/domain/problem';
import { EPSILON } from '@/domain/units/convert';
import { badgeCodec, readBadges } from '../catalogue/queries';
import { fromInserted } from '../db/batches';
import type { Db } from '../db/schema';
import { deriveEveryone } from '../records/derive';
import type { Tx } from '../services';

export async function readManagedBadges(db: Db): Promise<ManagedBadge[]> {
  const counts = await db
    .selectFrom('userBadge')
    .select((eb) => ['badgeId', eb.fn.countAll<number>().as('holders')])
    .groupBy('badgeId')
    .execute();
  const holders = new Map(counts.map((row) => [row.badgeId, row.holders]));
  return (await readBadges(db)).map((badge) => ({ ...badge, holders: holders.get(badge.id) ?? 0 }));
}

export async function reachOf(db: Db, rule: Rule): Promise<Reach> {
  checkRule(rule);
  const members = db
    .selectFrom('account')
    .innerJoin('profile', 'profile.id', 'account.id')
    .where('role', '=', 'member')
    .select((eb) => eb.fn.countAll<number>().as('count'));
  const meeting = members
    .innerJoin('measureBest', 'measureBest.userId', 'account.id')
    .where('measure', '=', rule.measure)
    .where('best', '>=', rule.atLeast - EPSILON);
  return {
    wouldEarn: (await meeting.executeTakeFirstOrThrow()).count,
    members: (await members.executeTakeFirstOrThrow()).count,
  };
}

async function changeBadge(
  tx: Tx,
  id: string,
  change: (saved: ManagedBadge | undefined, all: ManagedBadge[]) => ManagedBadge,
): Promise<ManagedBadge> {
  // An update that changes nothing makes admins take turns, so that two cannot add the same badge.
  await tx.db
    .updateTable('service')
    .set((eb) => ({ id: eb.ref('id') }))
    .execute();
  const all = await readManagedBadges(tx.db);
  const saved = all.find((badge) => badge.id === id);
  const badge = change(saved, all);
  await tx.db
    .insertInto('badge')
    .values(badgeCodec.encode(badge))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fromInserted(badgeCodec.fields)))
    .execute();
  const wasOnOffer = saved && !saved.retired && compareRules(saved.rule, badge.rule) === 0;
  if (!badge.retired && !wasOnOffer) await deriveEveryone(tx);
  tx.publish({ type: 'frame', frame: { type: 'stale' } });
  return badge;
}

export const saveBadge = (tx: Tx, id: string, details: BadgeDetails): Promise<ManagedBadge> =>
  changeBadge(tx, id, (saved, all) => {
    checkBadge(details, all, saved);
    return { id, code: `custom-${id}`, builtIn: false, retired: false, holders: 0, ...saved, ...details };
  });

export const retireBadge = (tx: Tx, id: string, retired: boolean): Promise<ManagedBadge> =>
  changeBadge(tx, id, (saved) => ({ ...(saved ?? refuse('notFound')), retired }));
