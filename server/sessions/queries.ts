import { instantsOf } from '@/domain/meetings/meeting';
import { statusAt, type Session } from '@/domain/meetings/session';
import type { Db } from '../db/schema';

/** The sessions to which she is one of the two parties. */
export const selectSessions = (db: Db, userId: string) =>
  db
    .selectFrom('session')
    .innerJoin('account as coach', 'coach.id', 'session.coachId')
    .leftJoin('profile as coachProfile', 'coachProfile.id', 'session.coachId')
    .leftJoin('profile as memberProfile', 'memberProfile.id', 'session.memberId')
    .selectAll('session')
    .select(['coach.specialty', 'coachProfile.name as coachName', 'memberProfile.name as memberName'])
    .where((eb) => eb.or([eb('session.memberId', '=', userId), eb('session.coachId', '=', userId)]));

export type SessionRow = Awaited<ReturnType<ReturnType<typeof selectSessions>['executeTakeFirstOrThrow']>>;

export const findSession = (db: Db, userId: string, id: string): Promise<SessionRow | undefined> =>
  selectSessions(db, userId).where('session.id', '=', id).executeTakeFirst();

export const selectSessionsAhead = (db: Db, userId: string, now: number) =>
  selectSessions(db, userId).where('session.end', '>', now).where('session.status', 'in', ['booked', 'live']);

export const otherParty = (row: SessionRow, userId: string): string =>
  (row.memberId === userId ? row.coachName : row.memberName) ?? '';

export const toSession = (row: SessionRow, now: number): Session => ({
  id: row.id,
  slotId: row.slotId,
  memberId: row.memberId,
  memberName: row.memberName ?? '',
  expert: { id: row.coachId, name: row.coachName ?? '', specialty: row.specialty },
  ...instantsOf(row),
  status: statusAt(row, now),
  roomId: row.id,
});
