import { DAY_MS, MINUTE_MS } from '@/domain/calendar';
import { refuse } from '@/domain/problem';
import { t } from '@/locales/i18n';
import type { LinkPurpose } from '../db/schema';
import type { Job } from '../jobs/queue';
import { startCoaching } from '../people/coaching';
import type { Tx } from '../services';
import { hashOf, newSecret } from './secrets';
import { revoke, type Caller } from './sign-ins';

const SHORT_LIFE_MS = 10 * MINUTE_MS;

const LINKS: Record<LinkPurpose, { path: string; lifeMs: number }> = {
  confirm: { path: '/app/link', lifeMs: SHORT_LIFE_MS },
  signIn: { path: '/app/link', lifeMs: SHORT_LIFE_MS },
  reset: { path: '/app/link?then=password', lifeMs: SHORT_LIFE_MS },
  invite: { path: '/app/link', lifeMs: 7 * DAY_MS },
  firstAdmin: { path: '/app/first-admin', lifeMs: DAY_MS },
};

/** The token rides in the fragment, which browsers never send to a server or a referrer. */
export async function createLink(
  tx: Tx,
  publicUrl: string,
  purpose: LinkPurpose,
  userId: string | null,
): Promise<string> {
  const token = newSecret();
  const { path, lifeMs } = LINKS[purpose];
  await tx.db.deleteFrom('link').where('expiresAt', '<=', tx.now).execute();
  await tx.db
    .insertInto('link')
    .values({ hash: hashOf(token), userId, purpose, expiresAt: tx.now + lifeMs })
    .execute();
  return `${publicUrl}${path}#token=${token}`;
}

/** The job finds the account and makes the token, so the request reveals neither and the queue holds no secret. */
export const mailLinkJob: Job<{ email: string; purpose: Exclude<LinkPurpose, 'firstAdmin'> }> = {
  kind: 'mailLink',
  maxAttempts: 12,
  async run({ db, transact, publicUrl, mailer }, { email, purpose }) {
    const account = await db.selectFrom('account').select('id').where('email', '=', email).executeTakeFirst();
    if (!account) return;
    const link = await transact((tx) => createLink(tx, publicUrl, purpose, account.id));
    await mailer(account.id, {
      to: email,
      subject: t(`mail.${purpose}.subject`),
      text: t(`mail.${purpose}.body`, { link }),
    });
  },
};

export async function spendLink(tx: Tx, token: string): Promise<{ userId: string | null }> {
  const link = await tx.db
    .deleteFrom('link')
    .where('hash', '=', hashOf(token))
    .where('expiresAt', '>', tx.now)
    .returning('userId')
    .executeTakeFirst();
  return link ?? refuse('linkExpired');
}

/** Opening a link proves that the address is hers. */
export async function confirmAddress(tx: Tx, userId: string, caller: Caller | undefined): Promise<void> {
  // Anyone may have signed up with this address, so unless that was the same person, they lose their hold on it.
  const evict = caller?.id !== userId;
  const confirmed = await tx.db
    .updateTable('account')
    .set({ emailConfirmedAt: tx.now, ...(evict && { passwordHash: null }) })
    .where('id', '=', userId)
    .where('emailConfirmedAt', 'is', null)
    .returning('role')
    .executeTakeFirst();
  if (!confirmed) return;
  // An admin may still hold one.
  await tx.db.deleteFrom('link').where('userId', '=', userId).where('purpose', '=', 'invite').execute();
  if (evict) await revoke(tx, 'userId', userId);
  if (confirmed.role === 'coach') await startCoaching(tx, userId);
  tx.publish({ type: 'frame', userId, frame: { type: 'stale' } });
}
