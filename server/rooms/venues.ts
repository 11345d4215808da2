import { classDoor } from '@/domain/meetings/live-class';
import type { Span } from '@/domain/meetings/meeting';
import type { Door, Room } from '@/domain/meetings/room';
import { sessionDoor } from '@/domain/meetings/session';
import { refuse } from '@/domain/problem';
import type { Caller } from '../auth/sign-ins';
import { updateClass } from '../classes/hosting';
import { addRegistration } from '../classes/registrations';
import { lockRow } from '../db/lock-row';
import type { Db } from '../db/schema';
import type { Tx } from '../services';
import { updateSession } from '../sessions/bookings';
import { findSession, otherParty } from '../sessions/queries';

/** The session or class behind a room, as one caller meets it. */
export interface Venue extends Span, Pick<Room, 'kind' | 'title' | 'mayEnd'> {
  hostId: string;
  /** The host takes none. */
  seats: number;
  door: Door;
  onArrival(tx: Tx): Promise<void>;
  finish(tx: Tx): Promise<void>;
}

type Finder = (db: Db, caller: Caller, roomId: string, now: number) => Promise<Venue | undefined>;

const sessionVenue: Finder = async (db, caller, roomId, now) => {
  const session = await findSession(db, caller.id, roomId);
  if (!session) return undefined;
  const { start, end, coachId, memberJoinedAt, coachJoinedAt } = session;
  const arrival = caller.id === coachId ? 'coachJoinedAt' : 'memberJoinedAt';
  return {
    ...{ kind: 'session', title: otherParty(session, caller.id), start, end, hostId: coachId, seats: 1 },
    door: sessionDoor(session, now),
    mayEnd: memberJoinedAt !== null && coachJoinedAt !== null,
    onArrival: (tx) => updateSession(tx, session, { status: 'live', [arrival]: session[arrival] ?? now }),
    finish: (tx) => updateSession(tx, session, { status: 'completed' }),
  };
};

const classVenue: Finder = async (db, caller, roomId, now) => {
  const liveClass = await db.selectFrom('liveClass').selectAll().where('id', '=', roomId).executeTakeFirst();
  const isHost = liveClass?.hostId === caller.id;
  if (!liveClass || (!isHost && caller.role !== 'member')) return undefined;
  const { kind, title, start, end, hostId, capacity, status } = liveClass;
  return {
    ...{ kind, title, start, end, hostId, seats: capacity },
    door: classDoor(liveClass, isHost, now),
    mayEnd: isHost && status === 'live',
    async onArrival(tx) {
      if (!isHost) await addRegistration(tx, liveClass, caller.id);
      if (status === 'scheduled') await updateClass(tx, liveClass, { status: 'live' });
    },
    finish: (tx) => updateClass(tx, liveClass, { status: 'ended' }),
  };
};

/** A room that is not hers to enter is not found. */
export const findVenue = async (...search: Parameters<Finder>): Promise<Venue> =>
  (await sessionVenue(...search)) ?? (await classVenue(...search)) ?? refuse('notFound');

/** Arrivals then pass the door one at a time, whichever server they reach. */
export async function lockVenue({ db, now }: Tx, caller: Caller, roomId: string): Promise<Venue> {
  await lockRow(db, 'session', roomId);
  await lockRow(db, 'liveClass', roomId);
  return findVenue(db, caller, roomId, now);
}
