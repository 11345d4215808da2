import type { Kysely } from 'kysely';
import type { RecordType, RecordValue, RecordValues } from '@/domain/records/history';
import { RECORD_TYPES, RECORDS } from '@/domain/records/registry';
import { codecFor, type Codec } from '../db/codec';
import type { Db, Tables } from '../db/schema';

type AnyRecordTable = { id: string; userId: string; date: string };

/** The database as code sees it that works on any record type. `date` exists only on logs. */
export type RecordDb = Kysely<Pick<Tables, 'ledger'> & Record<RecordType, AnyRecordTable>>;

export const asRecordDb = (db: Db): RecordDb => db as unknown as RecordDb;

const CODECS = new Map(RECORD_TYPES.map((type) => [type, codecFor<RecordValue>(RECORDS[type].schema)]));

export function recordCodec<T extends RecordType>(
  type: T,
): Omit<Codec<RecordValues[T]>, 'decode'> & { decode(row: object): RecordValues[T] } {
  return CODECS.get(type) as unknown as ReturnType<typeof recordCodec<T>>;
}
