import { setImmediate } from 'node:timers/promises';
import { localDate, MINUTE_MS } from '@/domain/calendar';
import { byId, fromKeys } from '@/domain/collections';
import type { RosterEntry } from '@/domain/training/assignment';
import { SCHEDULE_EVIDENCE } from '@/domain/training/schedule';
import type { Db } from '../db/schema';
import { toPage, type Page, type PageQuery } from '../http/paging';
import { readChangedTypes } from '../records/read';
import type { Services } from '../services';
import { readRosterEntries } from './roster-entries';

// SQLite answers synchronously, so more would keep other requests waiting.
const MEMBERS_AT_ONCE = 25;
const STAMPS_AT_ONCE = 500;

interface Stamp {
  id: string;
  cursor: number;
  today: string;
}

/** An entry holds until its stamp changes. That is read from the database, so a write through another server counts. */
type Memory = Map<string, Stamp & { entry: RosterEntry }>;
const memories = new WeakMap<Services, Memory>();

const selectCoached = (db: Db, after: string) =>
  db
    .selectFrom('account')
    .innerJoin('profile', 'profile.id', 'account.id')
    .select(['account.id', 'account.cursor', 'profile.timeZone'])
    .where('coachId', 'is not', null)
    .where('account.id', '>', after)
    .orderBy('account.id');

/** Most saves are meals, habits and weigh-ins, which leave her where she stood in her plans. */
async function refresh(db: Db, memory: Memory, members: readonly Stamp[]): Promise<void> {
  const fromToday = byId(
    members.flatMap(({ id, today }) => {
      const known = memory.get(id);
      return known?.today === today ? known : [];
    }),
  );
  const changesOf = await readChangedTypes(db, [...fromToday.values()]);
  const withStandings = members.map((member) => {
    const changed = changesOf(member.id);
    const hasMoved = SCHEDULE_EVIDENCE.some((type) => changed.includes(type));
    return { ...member, standing: hasMoved ? undefined : fromToday.get(member.id)?.entry };
  });
  const entries = byId(await readRosterEntries(db, withStandings));
  for (const stamp of members) {
    const entry = entries.get(stamp.id);
    if (entry) memory.set(stamp.id, { ...stamp, entry });
  }
}

/** Works out only the entries that are not remembered as they stand. */
async function entriesOf(
  services: Services,
  rows: { id: string; cursor: number; timeZone: string }[],
): Promise<RosterEntry[]> {
  const { db, now } = services;
  const memory: Memory = memories.get(services) ?? new Map();
  memories.set(services, memory);
  const todayIn = fromKeys([...new Set(rows.map(({ timeZone }) => timeZone))], (zone) =>
    localDate(now(), zone),
  );
  const members = rows.map(({ id, cursor, timeZone }) => ({ id, cursor, today: todayIn[timeZone] ?? '' }));

  const changed = members.filter(({ id, cursor, today }) => {
    const known = memory.get(id);
    return known?.cursor !== cursor || known.today !== today;
  });
  while (changed.length > 0) {
    await refresh(db, memory, changed.splice(0, MEMBERS_AT_ONCE));
    await setImmediate();
  }
  return members.flatMap(({ id }) => memory.get(id)?.entry ?? []);
}

export async function readRoster(
  services: Services,
  coachId: string,
  { after = '', limit }: PageQuery,
): Promise<Page<RosterEntry>> {
  const hers = selectCoached(services.db, after).where('coachId', '=', coachId);
  const page = toPage(await hers.limit(limit + 1).execute(), limit, ({ id }) => id);
  return { ...page, items: await entriesOf(services, page.items) };
}

/** Brings every coached member's entry up to date, and forgets everyone else's. */
export async function prepareRosters(services: Services, signal?: AbortSignal): Promise<void> {
  const gone = new Set(memories.get(services)?.keys());
  for (let after: string | undefined = ''; after !== undefined;) {
    if (signal?.aborted) return;
    const rows = await selectCoached(services.db, after).limit(STAMPS_AT_ONCE).execute();
    for (const { id } of await entriesOf(services, rows)) gone.delete(id);
    after = rows[STAMPS_AT_ONCE - 1]?.id;
    await setImmediate();
  }
  for (const id of gone) memories.get(services)?.delete(id);
}

/** So that no coach waits for her whole list after midnight or a restart. Returns the function that stops it. */
export function keepRostersReady(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  let preparing: Promise<void> | undefined;
  function prepare(): void {
    preparing ??= prepareRosters(services, stopping.signal)
      // A request does whatever is left undone here, and reports a failure.
      .catch(() => undefined)
      .finally(() => (preparing = undefined));
  }
  const timer = setInterval(prepare, MINUTE_MS);
  prepare();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await preparing;
  };
}
