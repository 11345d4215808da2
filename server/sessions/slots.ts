import { randomUUID } from 'node:crypto';
import { checkTiming, instantsOf } from '@/domain/meetings/meeting';
import {
  laterRepeats,
  MOST_SLOTS_AHEAD,
  weeklySpans,
  type Slot,
  type SlotInput,
} from '@/domain/meetings/session';
import { refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import type { Db } from '../db/schema';
import { announce } from '../events/announce';
import type { Tx } from '../services';
import { lockDiary, refuseClash } from './diary';

export const selectSlots = (db: Db) =>
  db
    .selectFrom('slot')
    .leftJoin('session', 'session.slotId', 'slot.id')
    .select(['slot.id', 'slot.coachId', 'slot.start', 'slot.end', 'session.status']);

export const selectOpenSlots = (db: Db, now: number) =>
  selectSlots(db).where('slot.start', '>', now).where('session.id', 'is', null);

type SlotRow = Awaited<ReturnType<ReturnType<typeof selectSlots>['executeTakeFirstOrThrow']>>;

export const toSlot = ({ id, coachId, status, ...span }: SlotRow): Slot => ({
  id,
  coachId,
  ...instantsOf(span),
  booked: status !== null && status !== 'cancelled',
  blocked: status === 'cancelled',
});

export function announceSlots(tx: Tx, coachId: string): void {
  announce(tx, 'slots', [coachId]);
  announce(tx, `experts/${coachId}`);
}

/** Opens all of them or none. */
export async function openSlots(tx: Tx, coachId: string, input: SlotInput): Promise<Slot[]> {
  const diary = await lockDiary(tx, coachId);
  checkTiming(input, diary);
  const spans = weeklySpans(input, diary.zone);
  if (diary.slots.length + spans.length > MOST_SLOTS_AHEAD)
    refuse('tooMany', 'slots', { max: MOST_SLOTS_AHEAD });
  for (const span of spans) refuseClash(diary, span);
  const rows = spans.map((span) => ({ id: randomUUID(), coachId, ...span, createdAt: tx.now }));
  await tx.db.insertInto('slot').values(rows).execute();
  announceSlots(tx, coachId);
  return rows.map((row) => toSlot({ ...row, status: null }));
}

async function lockSlot({ db }: Tx, coachId: string, slotId: string): Promise<Slot | undefined> {
  await lockRow(db, 'slot', slotId);
  const own = selectSlots(db).where('slot.id', '=', slotId).where('slot.coachId', '=', coachId);
  const row = await own.executeTakeFirst();
  return row && toSlot(row);
}

/** One of her own slots that no member is counting on. */
async function lockUnbookedSlot(tx: Tx, coachId: string, slotId: string): Promise<void> {
  const slot = (await lockSlot(tx, coachId, slotId)) ?? refuse('notFound');
  if (slot.booked) refuse('slotBooked');
}

export async function removeSlot(tx: Tx, coachId: string, slotId: string): Promise<void> {
  await lockUnbookedSlot(tx, coachId, slotId);
  await tx.db.deleteFrom('slot').where('id', '=', slotId).execute();
  announceSlots(tx, coachId);
}

/** Removes a slot and its repeats in later weeks, apart from those that are booked. */
export async function removeWeeklySlots(tx: Tx, coachId: string, slotId: string): Promise<void> {
  const { slots, zone } = await lockDiary(tx, coachId);
  const first = slots.find(({ id }) => id === slotId) ?? refuse('notFound');
  await removeSlot(tx, coachId, slotId);
  for (const { id } of laterRepeats(first, slots, zone)) {
    const slot = await lockSlot(tx, coachId, id);
    if (slot && !slot.booked) await tx.db.deleteFrom('slot').where('id', '=', id).execute();
  }
}

export async function reopenSlot(tx: Tx, coachId: string, slotId: string): Promise<void> {
  await lockUnbookedSlot(tx, coachId, slotId);
  await tx.db.updateTable('session').set({ slotId: null }).where('slotId', '=', slotId).execute();
  announceSlots(tx, coachId);
}
