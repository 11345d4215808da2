import { refuse } from '@/domain/problem';
import { hashOf } from '../auth/secrets';
import type { Caller } from '../auth/sign-ins';
import { deletePosts } from '../communities/posts';
import { announce } from '../events/announce';
import { enqueue, type Job } from '../jobs/queue';
import { removeFromOutbox } from '../mail/mailer';
import { discardUpload } from '../media/uploads';
import { lockPeopleAndTellAdmins } from '../people/accounts';
import { shutOut } from '../people/team';
import type { Services, Tx } from '../services';
import { deleteChats } from './chats';

// Lets the requests and jobs that she already has in progress finish first.
const PURGE_AFTER_MS = 1000;
// So that years of logs do not hold the database for one long transaction.
const RECORDS_AT_ONCE = 1000;

/** Drops the waiting jobs that name her, which could now only fail. */
async function dropJobsNaming({ db }: Tx, name: string): Promise<void> {
  const quoted = JSON.stringify(name);
  const similar = db.selectFrom('job').select(['key', 'payload']).where('payload', 'like', `%${quoted}%`);
  // In LIKE, the _ of an address matches any character.
  for (const { key, payload } of await similar.where('kind', '!=', purgeAccountJob.kind).execute())
    if (payload.includes(quoted)) await db.deleteFrom('job').where('key', '=', key).execute();
}

async function deleteSomeRecords({ transact }: Services, userId: string): Promise<boolean> {
  const { numDeletedRows } = await transact(({ db }) => {
    const some = db.selectFrom('ledger').select('id').where('userId', '=', userId).limit(RECORDS_AT_ONCE);
    return db.deleteFrom('ledger').where('id', 'in', some).executeTakeFirstOrThrow();
  });
  return numDeletedRows > 0n;
}

/** Every table that holds anything of hers cascades from `account`, so only files, mail and jobs need a word here. */
export const purgeAccountJob: Job<{ userId: string }> = {
  kind: 'purgeAccount',
  async run(services, { userId }) {
    while (await deleteSomeRecords(services, userId));
    await removeFromOutbox(services.settings.DATA_DIR, userId);
    await services.transact(async (tx) => {
      const uploads = await tx.db.selectFrom('media').selectAll().where('uploadedBy', '=', userId).execute();
      for (const { id, purpose, status } of uploads) {
        // The library keeps an exercise's video when the coach who filmed it leaves.
        if (purpose !== 'exerciseVideo' || status !== 'attached') await discardUpload(tx, id);
      }
      await dropJobsNaming(tx, userId);
      await tx.db.deleteFrom('account').where('id', '=', userId).execute();
    });
  },
};

async function requireAnotherAdmin({ db }: Tx, id: string): Promise<void> {
  const other = await db
    .selectFrom('account')
    .select('id')
    .where((eb) => eb('role', '=', 'admin').and('id', '!=', id))
    .where((eb) => eb('deactivatedAt', 'is', null).and('emailConfirmedAt', 'is not', null))
    .executeTakeFirst();
  if (!other) refuse('lastAdmin');
}

/** Locks her out, frees her address and removes whatever others can see. The purge then takes the rest. */
export async function closeAccount(tx: Tx, { id, role }: Caller): Promise<void> {
  const { db } = tx;
  await lockPeopleAndTellAdmins(tx);
  if (role === 'admin') await requireAnotherAdmin(tx, id);
  const account = db.selectFrom('account').select(['email', 'coachId']).where('id', '=', id);
  const { email, coachId } = await account.executeTakeFirstOrThrow();
  await db
    .updateTable('account')
    .set({ deletedAt: tx.now, email: `${id}@deleted.invalid`, passwordHash: null, coachId: null })
    .where('id', '=', id)
    .execute();
  await db
    .insertInto('deletedAccount')
    .values({ idDigest: hashOf(id) })
    .onConflict((held) => held.doNothing())
    .execute();
  await shutOut(tx, id);

  await deleteChats(tx, id);
  await deletePosts(tx, 'authorId', id);
  await db.deleteFrom('postComment').where('authorId', '=', id).execute();
  announce(tx, 'posts');
  if (coachId) tx.publish({ type: 'frame', userId: coachId, frame: { type: 'stale' } });

  for (const name of [id, email]) await dropJobsNaming(tx, name);
  await enqueue(tx, purgeAccountJob, { userId: id }, PURGE_AFTER_MS);
}

/** An id that is merely unknown, as after a restore, is not deleted: a device may hold the only copy. */
export async function wasDeleted({ db }: Services, userId: string): Promise<boolean> {
  const mark = db.selectFrom('deletedAccount').select('idDigest').where('idDigest', '=', hashOf(userId));
  return (await mark.executeTakeFirst()) !== undefined;
}
