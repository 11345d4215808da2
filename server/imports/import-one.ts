import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { id as uuid, isoDate, text } from '@/domain/fields';
import type { ImportRequest, ImportStatus } from '@/domain/imports/request';
import { parse, refuse } from '@/domain/problem';
import { keyedId } from '@/domain/records/admit';
import type { Row } from '@/domain/sync';
import type { Db } from '../db/schema';
import { readAll, readProfile, readRow } from '../records/read';
import { withRecords, type Change, type RecordWriter } from '../records/write';
import type { Tx } from '../services';
import { judge } from '../sync/judge';
import { carryOut, decide, type Arrival } from './arrivals';
import { followUp } from './follow-up';
import { digestOf, readKeys, saveKeys, type HeldKey, type Sender } from './keys';

const dayNamed = z.object({ date: isoDate });
const habitNamed = z.object({
  habitId: uuid.optional(),
  habitName: text(80).optional(),
  name: text(80).optional(),
});

async function habitIdIn(db: Db, userId: string, value: object): Promise<string> {
  const { habitId, name, habitName = name } = parse(habitNamed, value);
  if (habitId) return habitId;
  const wanted = (habitName ?? refuse('required', 'habitName')).toLowerCase();
  const [only, another] = (await readAll(db, userId, 'habit')).filter(
    (habit) => habit.active && habit.name.toLowerCase() === wanted,
  );
  return only && !another
    ? only.id
    : refuse(only ? 'twoHabitsNamed' : 'noHabitNamed', 'habitName', { found: habitName });
}

/** The record's id and fields. Where it came from is ours to say, whatever the sender claims. */
async function targetOf(db: Db, userId: string, request: ImportRequest, key: HeldKey | undefined) {
  const { provider, externalId, type, value } = request;
  if (type === 'habitLog' || type === 'stepCount') {
    const own = type === 'habitLog' ? { habitId: await habitIdIn(db, userId, value) } : { source: provider };
    const input = { ...value, ...own, ...parse(dayNamed, value) };
    return { id: keyedId(type, userId, input) ?? '', input };
  }
  const source = type === 'workoutLog' && provider === 'watch' ? 'watch' : 'import';
  return { id: key?.recordId ?? randomUUID(), input: { ...value, source, externalId, provider } };
}

/** A day's count has one record, whatever ids it is sent under. */
async function isNewCount(db: Db, change: Change, current: Row | undefined): Promise<boolean> {
  if (!current) return true;
  if (!current.value || !change.value) return false;
  if (change.type === 'habitLog') return 'count' in current.value && change.value.count > current.value.count;
  const untouched = db
    .selectFrom('importKey')
    .select('seq')
    .where('recordId', '=', current.id)
    .where('seq', '=', current.seq);
  return digestOf(change.value) !== digestOf(current.value) && Boolean(await untouched.executeTakeFirst());
}

async function save(tx: Tx, records: RecordWriter, request: ImportRequest): Promise<ImportStatus> {
  const { db } = tx;
  const { userId } = records;
  const { provider, externalId, type } = request;
  const sender: Sender = { userId, provider, origin: provider };
  const key = (await readKeys(db, sender, [externalId])).get(externalId);
  if (key && key.type !== type) refuse('externalIdTaken', 'externalId');

  const { id, input } = await targetOf(db, userId, request, key);
  const current = await readRow(db, userId, type, id);
  const write = { writeId: '', type, id, value: input, editedAt: Number.MAX_SAFE_INTEGER };
  const change = await judge(tx, { userId, profile: await readProfile(db, userId) }, write, current);
  if (!change) return 'ignored';

  if (type === 'habitLog' || type === 'stepCount') {
    const digest = digestOf(change.value);
    // A repeat must not undo her correcting a count downwards.
    if (key?.digest === digest || !(await isNewCount(db, change, current))) return 'ignored';
    records.requireRoom();
    const [row] = await records.put([change]);
    await saveKeys(db, [{ ...sender, externalId, digest, recordId: id, seq: row?.seq ?? 0, displaced: 0 }]);
    return current ? 'updated' : 'added';
  }
  const arrival = { externalId, digest: digestOf(change.value), key, type, value: change.value } as Arrival;
  const decisions = await decide(db, sender, [arrival]);
  await carryOut(db, records, sender, decisions);
  return decisions[0]?.status ?? 'ignored';
}

export function importOne(tx: Tx, userId: string, request: ImportRequest): Promise<ImportStatus> {
  return withRecords(tx, userId, async (records) => {
    const status = await save(tx, records, request);
    if (status !== 'ignored') await followUp(tx, userId, request.type);
    return status;
  });
}
