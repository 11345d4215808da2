import { randomUUID } from 'node:crypto';
import type { Message, Outgoing } from '@/domain/chat/message';
import { refuse } from '@/domain/problem';
import { attachUpload } from '../media/uploads';
import type { Tx } from '../services';
import { toMessage, type MessageRow } from './tables';
import { findThread } from './threads';

/** Takes the member's lock, which orders her messages and keeps a reassignment from passing them. */
async function lockPresentThread({ db }: Tx, memberId: string): Promise<{ id: string; coachId: string }> {
  const member = await db
    .updateTable('account')
    .set((eb) => ({ cursor: eb.ref('cursor') }))
    .where('id', '=', memberId)
    .where('role', '=', 'member')
    .returning('coachId')
    .executeTakeFirst();
  const coachId = (member ?? refuse('notFound', 'threadId')).coachId ?? refuse('noCoach');
  const { id } = await db
    .selectFrom('thread')
    .select('id')
    .where((eb) => eb.and({ memberId, coachId }))
    .executeTakeFirstOrThrow();
  return { id, coachId };
}

/** A member's message goes to her present coach, whichever of her threads it names. A repeat changes nothing. */
export async function sendMessage(
  tx: Tx,
  senderId: string,
  { threadId, ...content }: Outgoing,
  fromSocket?: string,
): Promise<Message> {
  const { db } = tx;
  const memberId = threadId ? (await findThread(db, senderId, threadId)).memberId : senderId;
  const thread = await lockPresentThread(tx, memberId);
  if (senderId !== memberId && senderId !== thread.coachId) refuse('notFound', 'threadId');

  const earlier = await db
    .selectFrom('message')
    .selectAll()
    .where((eb) => eb.and({ senderId, clientId: content.clientId }))
    .executeTakeFirst();
  if (earlier) return toMessage(earlier);

  if (content.imageKey)
    await attachUpload(tx, content.imageKey, { uploadedBy: senderId, purpose: 'chatImage' });
  const { latest } = await db
    .selectFrom('message')
    .select((eb) => eb.fn.max<number | null>('seq').as('latest'))
    .where('threadId', '=', thread.id)
    .executeTakeFirstOrThrow();
  const row: MessageRow = {
    ...content,
    id: randomUUID(),
    threadId: thread.id,
    senderId,
    seq: (latest ?? 0) + 1,
    sentAt: tx.now,
    readAt: null,
  };
  await db.insertInto('message').values(row).execute();

  const message = toMessage(row);
  for (const userId of [memberId, thread.coachId])
    tx.publish({
      type: 'frame',
      userId,
      exceptSocket: fromSocket,
      frame: { type: 'message.new', ...message },
    });
  return message;
}

/** Marks the other person's messages as read, up to and including this one. */
export async function markRead(tx: Tx, readerId: string, messageId: string): Promise<void> {
  const { db } = tx;
  const { threadId, seq } =
    (await db
      .selectFrom('message')
      .select(['threadId', 'seq'])
      .where('id', '=', messageId)
      .executeTakeFirst()) ?? refuse('notFound', 'threadId');
  const { otherId } = await findThread(db, readerId, threadId);
  const { numUpdatedRows } = await db
    .updateTable('message')
    .set({ readAt: tx.now })
    .where('threadId', '=', threadId)
    .where('readAt', 'is', null)
    .where('senderId', '!=', readerId)
    .where('seq', '<=', seq)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;
  const receipt = { threadId, messageId, seq, readerId, readAt: new Date(tx.now).toISOString() };
  for (const userId of [readerId, otherId])
    if (userId) tx.publish({ type: 'frame', userId, frame: { type: 'read', ...receipt } });
}
