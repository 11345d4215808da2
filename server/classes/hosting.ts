import { classStatusAt, MOST_CLASSES_AHEAD, type ClassInput } from '@/domain/meetings/live-class';
import { checkTiming, spanAt } from '@/domain/meetings/meeting';
import { refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import type { Tables } from '../db/schema';
import { announce } from '../events/announce';
import { attachUpload, discardUpload } from '../media/uploads';
import type { Tx } from '../services';
import { tellOfChange } from '../sessions/changes';
import { lockDiary, refuseClash } from '../sessions/diary';

type ClassRow = Tables['liveClass'];

export async function lockClass({ db }: Tx, id: string): Promise<ClassRow | undefined> {
  await lockRow(db, 'liveClass', id);
  return db.selectFrom('liveClass').selectAll().where('id', '=', id).executeTakeFirst();
}

async function lockOwnClass(tx: Tx, hostId: string, id: string): Promise<ClassRow> {
  const liveClass = await lockClass(tx, id);
  return liveClass?.hostId === hostId ? liveClass : refuse('notFound');
}

export async function updateClass(tx: Tx, before: ClassRow, changes: Partial<ClassRow>): Promise<void> {
  const { id, hostId, kind, title, start, end, status } = { ...before, ...changes };
  await tx.db.updateTable('liveClass').set(changes).where('id', '=', id).execute();
  const guests = await tx.db.selectFrom('registration').select('userId').where('classId', '=', id).execute();
  const guestIds = guests.map(({ userId }) => userId);
  const isCancelled = status === 'cancelled' && before.status !== 'cancelled';
  if (isCancelled || start !== before.start) {
    const change = isCancelled ? 'cancelled' : 'moved';
    await tellOfChange(tx, guestIds, { id, change, kind, title, withId: null, start, end });
  }
  announce(tx, 'classes');
  announce(tx, `rooms/${id}`);
  announce(tx, 'appointments', [hostId, ...guestIds]);
}

/** Makes the class, or changes it until it starts. */
export async function saveClass(tx: Tx, hostId: string, id: string, input: ClassInput): Promise<void> {
  const diary = await lockDiary(tx, hostId);
  const existing = await lockClass(tx, id);
  if (existing && existing.hostId !== hostId) refuse('notFound');
  if (existing && classStatusAt(existing, tx.now) !== 'scheduled') refuse('alreadyStarted');
  checkTiming(input, diary);
  const { title, description, kind, capacity } = input;
  const fields = { title, description, kind, capacity, ...spanAt(input, diary.zone) };
  refuseClash(diary, fields, id);
  if (existing) return updateClass(tx, existing, fields);

  if (diary.classes.length >= MOST_CLASSES_AHEAD) refuse('tooMany', 'classes', { max: MOST_CLASSES_AHEAD });
  await tx.db
    .insertInto('liveClass')
    .values({ ...fields, id, hostId, status: 'scheduled', createdAt: tx.now })
    .execute();
  announce(tx, 'classes');
  announce(tx, 'appointments', [hostId]);
}

export async function cancelClass(tx: Tx, hostId: string, id: string): Promise<void> {
  const liveClass = await lockOwnClass(tx, hostId, id);
  if (classStatusAt(liveClass, tx.now) === 'ended') refuse('roomClosed');
  await updateClass(tx, liveClass, { status: 'cancelled' });
}

/** A null key removes the replay. */
export async function setReplay(tx: Tx, hostId: string, id: string, key: string | null): Promise<void> {
  const liveClass = await lockOwnClass(tx, hostId, id);
  if (classStatusAt(liveClass, tx.now) !== 'ended') refuse('notEnded');
  if (key === liveClass.replayKey) return;
  if (key) await attachUpload(tx, key, { uploadedBy: hostId, purpose: 'replay' });
  await updateClass(tx, liveClass, { replayKey: key });
  if (liveClass.replayKey) await discardUpload(tx, liveClass.replayKey);
}
