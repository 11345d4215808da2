import { MINUTE_MS } from '@/domain/calendar';
import { mediaUrl } from '@/domain/media';
import { classStatusAt, type LiveClass } from '@/domain/meetings/live-class';
import { instantsOf } from '@/domain/meetings/meeting';
import type { Db } from '../db/schema';

export const registeredFor = (db: Db, userId: string) =>
  db.selectFrom('registration').select('classId').where('userId', '=', userId);

export const selectClasses = (db: Db, readerId: string) =>
  db
    .selectFrom('liveClass')
    .innerJoin('account as host', 'host.id', 'liveClass.hostId')
    .leftJoin('profile', 'profile.id', 'liveClass.hostId')
    .selectAll('liveClass')
    .select(['profile.name as hostName', 'host.specialty'])
    .select((eb) => [
      eb
        .selectFrom('registration')
        .select((row) => row.fn.countAll<number>().as('count'))
        .whereRef('classId', '=', 'liveClass.id')
        .as('registrations'),
      eb('liveClass.id', 'in', registeredFor(db, readerId)).as('registered'),
    ]);

/** Those that she hosts or has registered for. */
export const selectClassesAhead = (db: Db, userId: string, now: number) =>
  db
    .selectFrom('liveClass')
    .selectAll()
    .where((eb) => eb.or([eb('hostId', '=', userId), eb('id', 'in', registeredFor(db, userId))]))
    .where('end', '>', now)
    .where('status', 'in', ['scheduled', 'live']);

type ClassRow = Awaited<ReturnType<ReturnType<typeof selectClasses>['executeTakeFirstOrThrow']>>;

export function toLiveClass(row: ClassRow, now: number): LiveClass {
  const { id, title, description, kind, capacity } = row;
  return {
    ...{ id, title, description, kind, capacity, ...instantsOf(row) },
    host: { id: row.hostId, name: row.hostName ?? '', specialty: row.specialty },
    durationMin: (row.end - row.start) / MINUTE_MS,
    status: classStatusAt(row, now),
    roomId: id,
    replayUrl: row.replayKey && mediaUrl(row.replayKey),
    registrations: row.registrations ?? 0,
    registered: Boolean(row.registered),
  };
}
