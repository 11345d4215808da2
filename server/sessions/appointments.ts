import { instantsOf, type Appointment } from '@/domain/meetings/meeting';
import { compareText } from '@/domain/calendar';
import { isAhead, statusAt } from '@/domain/meetings/session';
import { selectClassesAhead } from '../classes/queries';
import type { Db } from '../db/schema';
import { otherParty, selectSessionsAhead } from './queries';

/** The sessions and classes that she is due at, soonest first. */
export async function readAppointments(db: Db, userId: string, now: number): Promise<Appointment[]> {
  const sessions = (await selectSessionsAhead(db, userId, now).execute())
    .filter((session) => isAhead(statusAt(session, now)))
    .map((session) => ({ ...session, kind: 'session' as const, title: otherParty(session, userId) }));
  const classes = await selectClassesAhead(db, userId, now).execute();
  return [...sessions, ...classes]
    .sort((a, b) => a.start - b.start || compareText(a.id, b.id))
    .map(({ id, kind, title, ...span }) => ({ id, kind, title, roomId: id, ...instantsOf(span) }));
}
