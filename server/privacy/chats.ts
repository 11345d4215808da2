import { randomUUID } from 'node:crypto';
import { announce } from '../events/announce';
import { discardUpload } from '../media/uploads';
import type { Tx } from '../services';

/** They move to a new thread, numbered afresh, so that no device mixes them with its copy of the old one. */
async function keepOwnSide({ db }: Tx, threadId: string, memberId: string): Promise<void> {
  const hers = db.selectFrom('message').where((eb) => eb.and({ threadId, senderId: memberId }));
  if (!(await hers.select('id').limit(1).executeTakeFirst())) return;
  const id = randomUUID();
  await db.insertInto('thread').values({ id, memberId, coachId: null }).execute();
  const numbered = hers.select((eb) => [
    'id',
    eb.fn
      .agg<number>('row_number')
      .over((all) => all.orderBy('seq'))
      .as('place'),
  ]);
  await db
    .updateTable('message')
    .from(numbered.as('kept'))
    .set((eb) => ({ threadId: id, seq: eb.ref('kept.place') }))
    .whereRef('message.id', '=', 'kept.id')
    .execute();
}

/** A member's chats go whole, with their pictures. From a coach's, each member keeps what she wrote herself. */
export async function deleteChats(tx: Tx, userId: string): Promise<void> {
  const coached = tx.db.selectFrom('thread').select(['id', 'memberId']).where('coachId', '=', userId);
  for (const { id, memberId } of await coached.execute()) {
    await keepOwnSide(tx, id, memberId);
    announce(tx, 'threads', [memberId]);
  }
  const threads = tx.db
    .selectFrom('thread')
    .select('id')
    .where((eb) => eb.or({ memberId: userId, coachId: userId }));
  const pictured = tx.db.selectFrom('message').select('imageKey').where('imageKey', 'is not', null);
  for (const { imageKey } of await pictured.where('threadId', 'in', threads).execute())
    if (imageKey) await discardUpload(tx, imageKey);
  await tx.db.deleteFrom('thread').where('id', 'in', threads).execute();
}
