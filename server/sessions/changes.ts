import { DAY_MS } from '@/domain/calendar';
import { instantsOf, type MeetingChange } from '@/domain/meetings/meeting';
import { fromInserted, inBatches } from '../db/batches';
import type { Db, Tables } from '../db/schema';
import { announce } from '../events/announce';
import type { Tx } from '../services';

const TOPIC = 'meeting-changes';
// She may not open the app until afterwards, wondering what became of it.
const TOLD_AFTERWARDS_MS = 7 * DAY_MS;

type Change = Omit<Tables['meetingChange'], 'userId'>;
type Pairing = Pick<Tables['session'], 'memberId' | 'coachId' | 'start'>;

/** A later change to the same meeting replaces an earlier one. */
export async function tellOfChange(tx: Tx, userIds: readonly string[], change: Change): Promise<void> {
  const { db, now } = tx;
  for (const batch of inBatches(userIds)) {
    const theirs = db.deleteFrom('meetingChange').where('userId', 'in', batch);
    await theirs.where('end', '<=', now - TOLD_AFTERWARDS_MS).execute();
    await db
      .insertInto('meetingChange')
      .values(batch.map((userId) => ({ ...change, userId })))
      .onConflict((conflict) =>
        conflict.columns(['userId', 'id']).doUpdateSet(fromInserted(Object.keys(change))),
      )
      .execute();
  }
  announce(tx, TOPIC, userIds);
}

export function tellOfCancelledSession(
  tx: Tx,
  { id, start, end, memberId, coachId }: Tables['session'],
  byId: string,
): Promise<void> {
  const change = { id, start, end, change: 'cancelled', kind: 'session', title: null, withId: byId } as const;
  return tellOfChange(tx, [byId === memberId ? coachId : memberId], change);
}

/** Once the same two have booked the same time again, that it was cancelled would mislead. */
export async function retractCancellation(tx: Tx, { memberId, coachId, start }: Pairing): Promise<void> {
  const parties = [memberId, coachId];
  const retracted = await tx.db
    .deleteFrom('meetingChange')
    .where('userId', 'in', parties)
    .where('withId', 'in', parties)
    .where('start', '=', start)
    .returning('userId')
    .execute();
  announce(
    tx,
    TOPIC,
    retracted.map(({ userId }) => userId),
  );
}

export async function dismissChange(tx: Tx, userId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('meetingChange')
    .where((eb) => eb.and({ userId, id }))
    .execute();
  announce(tx, TOPIC, [userId]);
}

export async function readMeetingChanges(db: Db, userId: string, now: number): Promise<MeetingChange[]> {
  const rows = await db
    .selectFrom('meetingChange')
    .leftJoin('account', (join) => join.onRef('account.id', '=', 'withId').on('deletedAt', 'is', null))
    .leftJoin('profile', 'profile.id', 'account.id')
    .select(['meetingChange.id', 'change', 'kind', 'title', 'name', 'start', 'end'])
    .where('meetingChange.userId', '=', userId)
    .where('end', '>', now - TOLD_AFTERWARDS_MS)
    .orderBy('start')
    .orderBy('meetingChange.id')
    .execute();
  return rows.map(({ title, name, ...row }) => ({ ...row, title: title ?? name, ...instantsOf(row) }));
}
