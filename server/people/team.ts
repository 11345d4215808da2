import type { Selectable } from 'kysely';
import type { StaffEdit } from '@/domain/people/account';
import { profileSchema } from '@/domain/people/profile';
import { refuse } from '@/domain/problem';
import { revoke } from '../auth/sign-ins';
import type { Tables } from '../db/schema';
import { readProfile } from '../records/read';
import { withRecords } from '../records/write';
import type { Tx } from '../services';
import { withdrawFromMeetings } from '../sessions/withdraw';
import { lockPeopleAndTellAdmins } from './accounts';
import { assignCoach, startCoaching } from './coaching';

async function lockStaff(tx: Tx, id: string): Promise<Selectable<Tables['account']>> {
  await lockPeopleAndTellAdmins(tx);
  const staff = tx.db
    .selectFrom('account')
    .selectAll()
    .where('id', '=', id)
    .where('role', '!=', 'member')
    .where('deletedAt', 'is', null);
  return (await staff.executeTakeFirst()) ?? refuse('notFound');
}

const membersOf = ({ db }: Tx, coachId: string): Promise<{ id: string }[]> =>
  db.selectFrom('account').select('id').where('coachId', '=', coachId).orderBy('id').execute();

/** For an expert or admin herself, who also gives her time zone, or for an admin. */
export async function editStaff(
  tx: Tx,
  id: string,
  { specialty, acceptingMembers, ...details }: StaffEdit & { timeZone?: string },
): Promise<void> {
  const { role, deactivatedAt } = await lockStaff(tx, id);
  await withRecords(tx, id, async (records) => {
    const profile = { ...(await readProfile(tx.db, id)), ...details };
    // She has a profile once she has opened her invite and introduced herself.
    if (!profile.timeZone) refuse('notFound');
    await records.put([{ type: 'profile', id, value: profileSchema.parse(profile) }]);
  });
  await tx.db.updateTable('account').set({ specialty, acceptingMembers: 0 }).where('id', '=', id).execute();
  if (role === 'coach' && acceptingMembers && deactivatedAt === null) await startCoaching(tx, id);
  for (const { id: userId } of [{ id }, ...(await membersOf(tx, id))])
    tx.publish({ type: 'frame', userId, frame: { type: 'stale' } });
}

export async function deactivate(tx: Tx, id: string, byId: string): Promise<void> {
  // With both of these, one admin always remains, even if two try to remove each other.
  if (id === byId || (await lockStaff(tx, byId)).deactivatedAt !== null) refuse('forbidden');
  if ((await lockStaff(tx, id)).deactivatedAt === null) await shutOut(tx, id);
}

/** Ends her sign-ins, calls off her sessions and classes, and shares any members among the other coaches. */
export async function shutOut(tx: Tx, id: string): Promise<void> {
  const { db } = tx;
  await db
    .updateTable('account')
    .set({ deactivatedAt: tx.now, acceptingMembers: 0 })
    .where('id', '=', id)
    .execute();
  await revoke(tx, 'userId', id);
  await withdrawFromMeetings(tx, id);
  for (const member of await membersOf(tx, id)) {
    await db.updateTable('account').set({ coachId: null }).where('id', '=', member.id).execute();
    if (!(await assignCoach(tx, member.id)))
      tx.publish({ type: 'frame', userId: member.id, frame: { type: 'stale' } });
  }
}

export async function reactivate(tx: Tx, id: string): Promise<void> {
  const { role, deactivatedAt, emailConfirmedAt } = await lockStaff(tx, id);
  if (deactivatedAt === null) return;
  await tx.db.updateTable('account').set({ deactivatedAt: null }).where('id', '=', id).execute();
  if (role === 'coach' && emailConfirmedAt !== null) await startCoaching(tx, id);
}
