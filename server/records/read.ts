import { sql } from 'kysely';
import type { IsoDate } from '@/domain/calendar';
import { fromKeys } from '@/domain/collections';
import type { History, RecordType, RecordValues, Stored } from '@/domain/records/history';
import { RECORD_TYPES } from '@/domain/records/registry';
import { MAX_REQUEST_BYTES, type Row } from '@/domain/sync';
import { compiled, compiledFirst } from '../db/compiled';
import type { Db } from '../db/schema';
import { asRecordDb, recordCodec } from './tables';

export function toStored<T extends RecordType>(type: T, row: { id: string }): Stored<T> {
  return Object.assign(recordCodec(type).decode(row), { id: row.id });
}

export interface ReadOptions {
  /** List fields that are read as empty, for a caller that would spend most of its time parsing them for nothing. */
  emptied?: readonly string[];
  /** For logs: the first date to read. */
  since?: IsoDate;
  /** Awaited after each type. */
  afterEach?(): Promise<void>;
}

/** Logs come by date, as their index has them, which leaves little for a later sort to do. */
export async function readAll<T extends RecordType>(
  db: Db,
  userId: string,
  type: T,
  { emptied = [], since }: ReadOptions = {},
): Promise<Stored<T>[]> {
  const { fields, decodeInPlace } = recordCodec(type);
  const rows = await asRecordDb(db)
    .selectFrom(type as RecordType)
    .select(fields.map((field) => (emptied.includes(field) ? sql.lit('[]') : sql.ref(field)).as(field)))
    .select('id')
    .where('userId', '=', userId)
    .$if(fields.includes('date'), (logs) => logs.orderBy('date'))
    .$if(since !== undefined, (logs) => logs.where('date', '>=', since ?? ''))
    .orderBy('id')
    .execute();
  return rows.map((row) => decodeInPlace(row) as Stored<T>);
}

export async function readHistory<T extends RecordType>(
  db: Db,
  userId: string,
  types: readonly T[],
  options: ReadOptions = {},
): Promise<Pick<History, T>> {
  const history: Partial<Record<T, unknown>> = {};
  for (const type of new Set(types)) {
    history[type] = await readAll(db, userId, type, options);
    await options.afterEach?.();
  }
  return history as Pick<History, T>;
}

const findProfile = compiledFirst((db, id: string) =>
  db.selectFrom('profile').selectAll().where('id', '=', id),
);

export async function readProfile(db: Db, userId: string): Promise<RecordValues['profile'] | undefined> {
  const row = await findProfile(db, userId);
  return row && recordCodec('profile').decode(row);
}

/** One statement reads stamp and value together, so that a concurrent write cannot come between them. */
function selectRows(db: Db, userId: string, type: RecordType) {
  return asRecordDb(db)
    .selectFrom('ledger')
    .leftJoin(`${type as 'measurement'} as live`, 'live.id', 'ledger.id')
    .selectAll('live')
    .select(['ledger.id as rowId', 'ledger.seq', 'ledger.editedAt'])
    .where('ledger.userId', '=', userId)
    .where('ledger.type', '=', type);
}

const ROWS = fromKeys(RECORD_TYPES, (type) => ({
  byId: compiledFirst((db, userId: string, id: string) =>
    selectRows(db, userId, type).where('ledger.id', '=', id),
  ),
  between: compiled((db, userId: string, after: number, upTo: number) =>
    selectRows(db, userId, type).where('ledger.seq', '>', after).where('ledger.seq', '<=', upTo),
  ),
}));

function toRow(
  type: RecordType,
  found: { id: string | null; rowId: string; seq: number; editedAt: number },
): Row {
  const value = found.id === null ? null : recordCodec(type).decode(found);
  return { type, id: found.rowId, value, editedAt: found.editedAt, seq: found.seq };
}

export async function readRow(
  db: Db,
  userId: string,
  type: RecordType,
  id: string,
): Promise<Row | undefined> {
  const found = await ROWS[type].byId(db, userId, id);
  return found && toRow(type, found);
}

/** Gives the function that says which types of record each of these people has changed after her `cursor`. */
export async function readChangedTypes(
  db: Db,
  people: readonly { id: string; cursor: number }[],
): Promise<(userId: string) => RecordType[]> {
  if (people.length === 0) return () => [];
  const rows = await db
    .selectFrom('ledger')
    .select(['userId', 'type'])
    .distinct()
    .where((eb) => eb.or(people.map(({ id, cursor }) => eb('userId', '=', id).and('seq', '>', cursor))))
    .execute();
  return (id) => rows.filter(({ userId }) => userId === id).map(({ type }) => type);
}

export interface Changes {
  changes: Row[];
  cursor: number;
  hasMore: boolean;
}

const selectEntries = (db: Db, userId: string, cursor: number, limit: number) =>
  db
    .selectFrom('ledger')
    .select(['type', 'seq', 'bytes'])
    .where('userId', '=', userId)
    .where('seq', '>', cursor)
    .orderBy('seq')
    .limit(limit);

const entriesAfter = compiled(selectEntries);

/** What changed after `cursor`, oldest first. A row that changes again meanwhile comes with a later call. */
export async function readChanges(
  db: Db,
  userId: string,
  cursor: number,
  limit: number,
  onlyTypes?: RecordType[],
): Promise<Changes> {
  const entries = onlyTypes
    ? await selectEntries(db, userId, cursor, limit + 1)
        .where('type', 'in', onlyTypes)
        .execute()
    : (await entriesAfter(db, userId, cursor, limit + 1)).rows;
  let room = MAX_REQUEST_BYTES;
  const page = entries.slice(0, limit).filter(({ bytes }, index) => (room -= bytes) >= 0 || index === 0);
  const upTo = page.at(-1)?.seq ?? cursor;

  const changes: Row[] = [];
  for (const type of new Set(page.map((entry) => entry.type))) {
    const { rows } = await ROWS[type].between(db, userId, cursor, upTo);
    for (const found of rows) changes.push(toRow(type, found));
  }
  const hasMore = entries.length > page.length || changes.length < page.length;
  return { changes: changes.sort((a, b) => a.seq - b.seq), cursor: upTo, hasMore };
}
