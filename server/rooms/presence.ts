import { instantsOf } from '@/domain/meetings/meeting';
import { LAPSE_MS, MOST_PEOPLE_NAMED, type Room } from '@/domain/meetings/room';
import { refuse } from '@/domain/problem';
import type { Caller } from '../auth/sign-ins';
import type { Db } from '../db/schema';
import { announce } from '../events/announce';
import { enqueue, type Job } from '../jobs/queue';
import type { Tx } from '../services';
import { findVenue, lockVenue } from './venues';

// In a larger room each arrival would make everyone fetch it again, so there they wait for their next look.
const MOST_TOLD_AT_ONCE = 20;

const selectPresent = (db: Db, roomId: string, now: number) =>
  db
    .selectFrom('presence')
    .where('roomId', '=', roomId)
    .where('seenAt', '>', now - LAPSE_MS);

async function whoIsIn({ db, now }: Tx, roomId: string): Promise<string[]> {
  return (await selectPresent(db, roomId, now).select('presence.userId').execute()).map((row) => row.userId);
}

function announceRoom(tx: Tx, roomId: string, present: string[]): void {
  if (present.length <= MOST_TOLD_AT_ONCE) announce(tx, `rooms/${roomId}`, present);
}

export const clearRoomJob: Job<{ roomId: string }> = {
  kind: 'clearRoom',
  async run({ db }, { roomId }) {
    await db.deleteFrom('presence').where('roomId', '=', roomId).execute();
  },
};

/** Joins the room, or stays in it. After a lapse she needs a free seat like anyone else. */
export async function attend(tx: Tx, caller: Caller, roomId: string): Promise<void> {
  const venue = await lockVenue(tx, caller, roomId);
  if (venue.door !== 'open') refuse(venue.door);
  const stayed = await tx.db
    .updateTable('presence')
    .set({ seenAt: tx.now })
    .where((eb) => eb.and({ roomId, userId: caller.id }))
    .where('seenAt', '>', tx.now - LAPSE_MS)
    .executeTakeFirstOrThrow();
  if (stayed.numUpdatedRows > 0n) return;

  // A seat that is given away must not be revived by a late heartbeat, or by a server whose clock is behind.
  await tx.db
    .deleteFrom('presence')
    .where('roomId', '=', roomId)
    .where('seenAt', '<=', tx.now - LAPSE_MS)
    .execute();
  const present = await whoIsIn(tx, roomId);
  const seated = present.filter((userId) => userId !== venue.hostId).length;
  if (caller.id !== venue.hostId && seated >= venue.seats) refuse('classFull');

  await tx.db
    .insertInto('presence')
    .values({ roomId, userId: caller.id, joinedAt: tx.now, seenAt: tx.now })
    .execute();
  await venue.onArrival(tx);
  await enqueue(tx, clearRoomJob, { roomId }, venue.end - tx.now);
  announceRoom(tx, roomId, [...present, caller.id]);
}

export async function stepOut(tx: Tx, caller: Caller, roomId: string): Promise<void> {
  await lockVenue(tx, caller, roomId);
  await tx.db
    .deleteFrom('presence')
    .where((eb) => eb.and({ roomId, userId: caller.id }))
    .execute();
  announceRoom(tx, roomId, await whoIsIn(tx, roomId));
}

export async function endRoom(tx: Tx, caller: Caller, roomId: string): Promise<void> {
  const venue = await lockVenue(tx, caller, roomId);
  if (venue.door === 'roomClosed') return;
  if (!venue.mayEnd) refuse(venue.kind === 'session' ? 'notBothJoined' : 'forbidden');
  await venue.finish(tx);
}

export async function readRoom(db: Db, caller: Caller, roomId: string, now: number): Promise<Room> {
  const { kind, title, door, mayEnd, hostId, ...span } = await findVenue(db, caller, roomId, now);
  const isClosed = door === 'roomClosed';
  const present = selectPresent(db, roomId, now);
  const { headcount } = await present
    .select((eb) => eb.fn.countAll<number>().as('headcount'))
    .executeTakeFirstOrThrow();
  const rows = await present
    .select('presence.userId')
    .select((eb) => eb.selectFrom('profile').select('name').whereRef('id', '=', 'presence.userId').as('name'))
    .orderBy((eb) => eb('userId', '=', hostId), 'desc')
    .orderBy((eb) => eb('userId', '=', caller.id), 'desc')
    .orderBy('joinedAt')
    .orderBy('userId')
    .limit(MOST_PEOPLE_NAMED)
    .execute();
  const people = rows.map(({ userId, name }) => ({
    name: name ?? '',
    isHost: userId === hostId,
    isYou: userId === caller.id,
  }));
  return {
    ...{ id: roomId, kind, title, ...instantsOf(span), isClosed },
    mayEnd: mayEnd && !isClosed,
    headcount: isClosed ? 0 : headcount,
    people: !isClosed && people.some(({ isYou }) => isYou) ? people : [],
  };
}
