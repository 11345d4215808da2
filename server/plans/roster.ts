import { setImmediate } from 'node:timers/promises';
import { DAY_MS, localDate } from '@/domain/calendar';
import { fromKeys } from '@/domain/collections';
import type { RosterEntry } from '@/domain/training/assignment';
import { toPage, type Page, type PageQuery } from '../http/paging';
import type { Services } from '../services';
import { readRosterEntries } from './roster-entries';

const MEMBERS_AT_ONCE = 50;

/**
 * A coach's list is fetched again whenever any member logs anything, so entries are remembered for the day.
 * The stamp is read from the database each time, which makes a write through another server count too.
 */
const remembered = { day: 0, entries: new Map<string, { stamp: string; entry: RosterEntry }>() };

export async function readRoster(
  { db, now, epoch }: Services,
  coachId: string,
  { after = '', limit }: PageQuery,
): Promise<Page<RosterEntry>> {
  const rows = await db
    .selectFrom('account')
    .innerJoin('profile', 'profile.id', 'account.id')
    .select(['account.id', 'account.cursor', 'profile.timeZone'])
    .where('coachId', '=', coachId)
    .where('account.id', '>', after)
    .orderBy('account.id')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ id }) => id);
  const todayIn = fromKeys([...new Set(rows.map(({ timeZone }) => timeZone))], (zone) =>
    localDate(now(), zone),
  );
  const members = page.items.map(({ id, cursor, timeZone }) => {
    const today = todayIn[timeZone] ?? '';
    return { id, today, stamp: `${epoch} ${cursor} ${today}` };
  });

  const day = Math.floor(now() / DAY_MS);
  if (remembered.day !== day) Object.assign(remembered, { day, entries: new Map() });
  const { entries } = remembered;
  const changed = members.filter(({ id, stamp }) => entries.get(id)?.stamp !== stamp);
  while (changed.length > 0) {
    const batch = changed.splice(0, MEMBERS_AT_ONCE);
    for (const entry of await readRosterEntries(db, batch))
      entries.set(entry.id, { entry, stamp: batch.find(({ id }) => id === entry.id)?.stamp ?? '' });
    // SQLite answers synchronously, so a long list would keep other requests waiting.
    await setImmediate();
  }
  return { ...page, items: members.flatMap(({ id }) => entries.get(id)?.entry ?? []) };
}
