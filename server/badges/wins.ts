import { RECENT_DAYS, type RecentRecord, type Wins } from '@/domain/badges/wins';
import { addDays, localDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { Db } from '../db/schema';

/** Each of a coach's members who has a recent badge or record, in id order. */
export async function readWins(db: Db, coachId: string, now: number): Promise<Wins[]> {
  const since = addDays(localDate(now, 'UTC'), -RECENT_DAYS);
  const hers = db.selectFrom('account').where('coachId', '=', coachId);
  const members = await hers
    .innerJoin('profile', 'profile.id', 'account.id')
    .leftJoin('recentRecords', 'recentRecords.userId', 'account.id')
    .select(['account.id', 'name', 'records'])
    .orderBy('account.id')
    .execute();
  const awards = await hers
    .innerJoin('userBadge', 'userBadge.userId', 'account.id')
    .select(['userId', 'badgeId', 'date'])
    .where('date', '>', since)
    .orderBy('earnedAt', 'desc')
    .execute();
  const badgesOf = groupBy(awards, ({ userId }) => userId);
  return members
    .map(({ id, name, records }) => ({
      id,
      name,
      badges: badgesOf.get(id)?.map(({ badgeId, date }) => ({ badgeId, date })) ?? [],
      records: (JSON.parse(records ?? '[]') as RecentRecord[]).filter(({ date }) => date > since),
    }))
    .filter(({ badges, records }) => badges.length + records.length > 0);
}
