import { updateClass } from '../classes/hosting';
import { selectClassesAhead } from '../classes/queries';
import { lockRow } from '../db/lock-row';
import type { Tx } from '../services';
import { updateSession } from './bookings';
import { tellOfCancelledSession } from './changes';
import { selectSessionsAhead } from './queries';
import { announceSlots } from './slots';

/** For someone who is leaving or is deactivated: calls off whatever others expect her at, and frees her places. */
export async function withdrawFromMeetings(tx: Tx, userId: string): Promise<void> {
  const { db, now } = tx;
  await lockRow(db, 'account', userId);
  // Slots go first, so that a booking in progress either finishes and is cancelled below, or finds none.
  await db.deleteFrom('slot').where('coachId', '=', userId).where('end', '>', now).execute();
  announceSlots(tx, userId);
  for (const session of await selectSessionsAhead(db, userId, now).execute()) {
    await updateSession(tx, session, { status: 'cancelled', slotId: null });
    await tellOfCancelledSession(tx, session, userId);
    if (session.coachId !== userId) announceSlots(tx, session.coachId);
  }
  await db.deleteFrom('registration').where('userId', '=', userId).execute();
  await db.deleteFrom('presence').where('userId', '=', userId).execute();
  for (const liveClass of await selectClassesAhead(db, userId, now).execute())
    await updateClass(tx, liveClass, { status: 'cancelled' });
}
