import { classStatusAt } from '@/domain/meetings/live-class';
import { refuse } from '@/domain/problem';
import type { Tables } from '../db/schema';
import { announce } from '../events/announce';
import type { Tx } from '../services';
import { lockClass } from './hosting';

function announceRegistration(tx: Tx, { hostId }: Tables['liveClass'], userId: string): void {
  announce(tx, 'classes', [userId, hostId]);
  announce(tx, 'appointments', [userId]);
}

/** For a class that is already locked. */
export async function addRegistration(tx: Tx, liveClass: Tables['liveClass'], userId: string): Promise<void> {
  const added = await tx.db
    .insertInto('registration')
    .values({ classId: liveClass.id, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (added) announceRegistration(tx, liveClass, userId);
}

/** Registering brings reminders and holds no seat: capacity is enforced at the door. */
export async function setRegistered(tx: Tx, userId: string, classId: string, wanted: boolean): Promise<void> {
  const liveClass = (await lockClass(tx, classId)) ?? refuse('notFound');
  if (wanted) {
    if (['ended', 'cancelled'].includes(classStatusAt(liveClass, tx.now))) refuse('roomClosed');
    return addRegistration(tx, liveClass, userId);
  }
  await tx.db
    .deleteFrom('registration')
    .where((eb) => eb.and({ classId, userId }))
    .execute();
  announceRegistration(tx, liveClass, userId);
}
