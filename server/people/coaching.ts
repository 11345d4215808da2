import { randomUUID } from 'node:crypto';
import { refuse } from '@/domain/problem';
import type { Tx } from '../services';

// Callers first call `lockPeopleAndTellAdmins`, so that a member and a coach who arrive together find each other.

export async function setCoach(tx: Tx, memberId: string, coachId: string): Promise<void> {
  const { db } = tx;
  const member = db
    .selectFrom('account')
    .select('coachId')
    .where('id', '=', memberId)
    .where('role', '=', 'member')
    .where('deletedAt', 'is', null);
  const { coachId: formerCoachId } = (await member.executeTakeFirst()) ?? refuse('notFound');
  await db.updateTable('account').set({ coachId }).where('id', '=', memberId).execute();
  await db
    .insertInto('thread')
    .values({ id: randomUUID(), memberId, coachId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  tx.publish({ type: 'frame', userId: memberId, frame: { type: 'stale' } });
  for (const userId of [coachId, formerCoachId]) {
    if (userId) tx.publish({ type: 'frame', userId, frame: { type: 'stale', memberId } });
  }
}

/** Gives a member the accepting coach with the fewest members. With none it gives false, and she waits. */
export async function assignCoach(tx: Tx, memberId: string): Promise<boolean> {
  const coach = await tx.db
    .selectFrom('account as coach')
    .leftJoin('account as member', 'member.coachId', 'coach.id')
    .select('coach.id')
    .where('coach.role', '=', 'coach')
    .where('coach.acceptingMembers', '=', 1)
    .groupBy(['coach.id', 'coach.createdAt'])
    .orderBy((eb) => eb.fn.count('member.id'))
    .orderBy('coach.createdAt')
    .orderBy('coach.id')
    .limit(1)
    .executeTakeFirst();
  if (coach) await setCoach(tx, memberId, coach.id);
  return coach !== undefined;
}

/** Opens a coach to new members, beginning with those who are waiting. */
export async function startCoaching(tx: Tx, coachId: string): Promise<void> {
  await tx.db.updateTable('account').set({ acceptingMembers: 1 }).where('id', '=', coachId).execute();
  const waiting = await tx.db
    .selectFrom('account')
    .innerJoin('profile', 'profile.id', 'account.id')
    .select('account.id')
    .where('role', '=', 'member')
    .where('coachId', 'is', null)
    .where('deletedAt', 'is', null)
    .orderBy('account.id')
    .execute();
  for (const member of waiting) await assignCoach(tx, member.id);
}
