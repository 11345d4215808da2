import type { Invitation, Invitee } from '@/domain/people/account';
import { refuse } from '@/domain/problem';
import { createLink, mailLinkJob } from '../auth/links';
import { enqueue } from '../jobs/queue';
import type { Tx } from '../services';
import { ensureStaffAccount, lockPeopleAndTellAdmins } from './accounts';

/** Someone who has joined is refused, since the link would let an admin sign in as her and read her members' logs. */
export async function invite(
  tx: Tx,
  publicUrl: string,
  { email, role, specialty }: Invitee,
): Promise<Invitation> {
  await lockPeopleAndTellAdmins(tx);
  const id = await ensureStaffAccount(tx, email, role);
  const waiting = await tx.db
    .updateTable('account')
    .set({ specialty: role === 'coach' ? specialty : null })
    .where('id', '=', id)
    .where('emailConfirmedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!waiting) refuse('emailTaken', 'email');
  await enqueue(tx, mailLinkJob, { email, purpose: 'invite' });
  return { link: await createLink(tx, publicUrl, 'invite', id) };
}
