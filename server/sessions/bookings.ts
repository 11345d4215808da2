import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import { overlaps } from '@/domain/meetings/meeting';
import { cancellingFreesSlot, MOST_BOOKINGS_AHEAD, NO_SHOW_MS, statusAt } from '@/domain/meetings/session';
import { refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import type { Tables } from '../db/schema';
import { announce } from '../events/announce';
import { enqueue, type Job } from '../jobs/queue';
import { readProfile } from '../records/read';
import type { Tx } from '../services';
import { retractCancellation, tellOfCancelledSession } from './changes';
import { findSession, selectSessionsAhead } from './queries';
import { announceSlots } from './slots';

type Parties = Pick<Tables['session'], 'id' | 'memberId' | 'coachId'>;

function announceSession(tx: Tx, { id, memberId, coachId }: Parties): void {
  for (const topic of ['sessions', 'appointments', `rooms/${id}`]) announce(tx, topic, [memberId, coachId]);
}

export async function updateSession(
  tx: Tx,
  session: Parties,
  changes: Updateable<Tables['session']>,
): Promise<void> {
  await tx.db.updateTable('session').set(changes).where('id', '=', session.id).execute();
  announceSession(tx, session);
}

/** `at` keeps a session's two timeouts from merging into one job. */
export const sessionTimeoutJob: Job<{ id: string; at: number }> = {
  kind: 'sessionTimeout',
  run: (services, { id }) =>
    services.transact(async (tx) => {
      await lockRow(tx.db, 'session', id);
      const session = await tx.db.selectFrom('session').selectAll().where('id', '=', id).executeTakeFirst();
      const status = session && statusAt(session, tx.now);
      if (session && status !== session.status) await updateSession(tx, session, { status });
    }),
};

/** Gives the session's id. Booking a slot that she already holds gives the same session again. */
export async function bookSlot(tx: Tx, memberId: string, slotId: string): Promise<string> {
  const { db, now } = tx;
  await lockRow(db, 'account', memberId);
  if (!(await readProfile(db, memberId))) refuse('required', 'name');
  await lockRow(db, 'slot', slotId);
  const slot = await db.selectFrom('slot').selectAll().where('id', '=', slotId).executeTakeFirst();
  const ahead = await selectSessionsAhead(db, memberId, now).execute();
  const held = ahead.find((session) => session.slotId === slotId);
  if (held) return held.id;
  if (!slot || slot.start <= now) refuse('slotTaken');
  if (ahead.some((session) => overlaps(session, slot))) refuse('alreadyBooked');
  if (ahead.length >= MOST_BOOKINGS_AHEAD) refuse('tooMany', 'bookings', { max: MOST_BOOKINGS_AHEAD });

  const { coachId, start, end } = slot;
  const session = { id: randomUUID(), slotId, memberId, coachId, start, end, createdAt: now };
  const booked = await db
    .insertInto('session')
    .values({ ...session, status: 'booked' })
    .onConflict((conflict) => conflict.column('slotId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!booked) refuse('slotTaken');
  for (const at of [start + NO_SHOW_MS, end])
    await enqueue(tx, sessionTimeoutJob, { id: session.id, at }, at - now);
  await retractCancellation(tx, session);
  announceSession(tx, session);
  announceSlots(tx, coachId);
  return session.id;
}

export async function cancelSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  await lockRow(tx.db, 'session', sessionId);
  const session = (await findSession(tx.db, userId, sessionId)) ?? refuse('notFound');
  const status = statusAt(session, tx.now);
  if (status === 'cancelled') return;
  if (status !== 'booked') refuse('alreadyStarted');
  const slotId = cancellingFreesSlot(session, tx.now) ? null : session.slotId;
  await updateSession(tx, session, { status: 'cancelled', slotId });
  await tellOfCancelledSession(tx, session, userId);
  announceSlots(tx, session.coachId);
}
