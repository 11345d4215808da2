import { randomUUID } from 'node:crypto';
import { duplicateOf } from '@/domain/imports/overlap';
import type { ImportStatus } from '@/domain/imports/request';
import type { RecordValues } from '@/domain/records/history';
import type { Db } from '../db/schema';
import { readRow } from '../records/read';
import type { Change, RecordWriter } from '../records/write';
import { saveKeys, type HeldKey, type Sender } from './keys';
import { displace, workoutsNear } from './overlaps';
import type { ImportTables } from './tables';

type Logged = 'workoutLog' | 'measurement' | 'mealEntry';

/** A checked record on its way in, with the key that it already has, if any. */
export type Arrival = { externalId: string; digest: string; key: HeldKey | undefined } & {
  [T in Logged]: { type: T; value: RecordValues[T] };
}[Logged];

export interface Decision {
  arrival: Arrival;
  status: ImportStatus;
  /** The workouts that it makes redundant. */
  displaces: string[];
}

/** An exact repeat, or one whose record she has since edited or deleted. */
export const isSettled = (key: HeldKey | undefined, digest: string): boolean =>
  key !== undefined && (key.isHers || (key.digest === digest && !key.displaced));

/** Works out what each arrival would do, and changes nothing: a preview stops here. */
export async function decide(
  db: Db,
  { userId, origin }: Sender,
  arrivals: readonly Arrival[],
): Promise<Decision[]> {
  const dates = arrivals.flatMap(({ type, value }) => (type === 'workoutLog' ? value.date : []));
  const held = new Set(await workoutsNear(db, userId, dates));

  return arrivals.map((arrival): Decision => {
    const { key, digest, type, value } = arrival;
    const ignored: Decision = { arrival, status: 'ignored', displaces: [] };
    if (isSettled(key, digest)) return ignored;
    const status = key && !key.displaced ? 'updated' : 'added';
    if (type !== 'workoutLog') return { arrival, status, displaces: [] };

    const arriving = {
      startedAt: value.startedAt,
      endedAt: value.endedAt,
      origin,
      hasSets: value.sets.length > 0,
    };
    const rivals = [...held];
    if (rivals.some((other) => duplicateOf(arriving, other) === 'arriving')) return ignored;
    const losers = rivals.filter((other) => duplicateOf(arriving, other) === 'held');
    for (const loser of losers) held.delete(loser);
    return { arrival, status, displaces: losers.map(({ id }) => id) };
  });
}

/** What Undo needs to know about one record. */
export type Trace = Omit<ImportTables['importChange'], 'fileImportId' | 'userId'>;

export async function carryOut(
  db: Db,
  records: RecordWriter,
  sender: Sender,
  decisions: readonly Decision[],
): Promise<Trace[]> {
  const writes = decisions
    .filter(({ status }) => status !== 'ignored')
    .map((decision) => ({ ...decision, id: decision.arrival.key?.recordId ?? randomUUID() }));
  if (writes.length > 0) records.requireRoom();
  const displaced = writes.flatMap(({ displaces }) => displaces);

  const before = new Map<string, Pick<Trace, 'valueBefore' | 'digestBefore'>>();
  async function remember(type: Logged, id: string, digestBefore: string | null): Promise<void> {
    const row = await readRow(db, sender.userId, type, id);
    before.set(id, { valueBefore: JSON.stringify(row?.value), digestBefore });
  }
  for (const id of displaced) await remember('workoutLog', id, null);
  for (const { status, arrival, id } of writes)
    if (status === 'updated') await remember(arrival.type, id, arrival.key?.digest ?? null);

  const rows = await records.put(
    writes.map(({ id, arrival: { type, value } }) => ({ type, id, value }) as Change),
  );
  await saveKeys(
    db,
    writes.map(({ id, arrival: { externalId, digest } }, index) => ({
      ...sender,
      externalId,
      digest,
      recordId: id,
      seq: rows[index]?.seq ?? 0,
      displaced: 0,
    })),
  );
  return [...rows, ...(await displace(db, records, displaced))].map(({ id, seq }) => ({
    recordId: id,
    seq,
    ...(before.get(id) ?? { valueBefore: null, digestBefore: null }),
  }));
}
