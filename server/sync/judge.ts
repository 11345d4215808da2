import { goalsJudgedFor } from '@/domain/goals/record';
import { refuse } from '@/domain/problem';
import { admit, referencesOf } from '@/domain/records/admit';
import type { History, RecordType } from '@/domain/records/history';
import { isRecordType, RECORDS, typesReadBy } from '@/domain/records/registry';
import { todayFor, type Profile } from '@/domain/people/profile';
import type { Row, Write } from '@/domain/sync';
import { requireExercises } from '../catalogue/queries';
import { compiledFirst } from '../db/compiled';
import type { Db } from '../db/schema';
import { followPhotoFile } from '../media/photo-files';
import { readGoalEvidence } from '../records/goal-evidence';
import { readAll, readHistory } from '../records/read';
import type { Change } from '../records/write';
import type { Tx } from '../services';

const ledgerEntry = compiledFirst((db, id: string) =>
  db.selectFrom('ledger').select(['userId', 'type']).where('id', '=', id),
);

const account = compiledFirst((db, id: string) => db.selectFrom('account').select('id').where('id', '=', id));

/** An account's id is kept for its profile, which may not have been made yet. */
async function isTaken(db: Db, id: string): Promise<boolean> {
  return Boolean((await ledgerEntry(db, id)) ?? (await account(db, id)));
}

export interface Owner {
  userId: string;
  profile: Profile | undefined;
  /** Her records of the types read so far. A type is dropped from here when one of them changes. */
  known?: Partial<History>;
  /** So many writes are coming that it is quicker to read a whole history once than a part of it for each. */
  isBulk?: boolean;
}

/** Her other records, as far as the rules for this write need them. */
async function readRelated(
  { db, now }: Tx,
  { userId, profile, known = {}, isBulk }: Owner,
  { type, id, value }: Write & { type: RecordType },
  current: Row | undefined,
): Promise<Partial<History>> {
  if (type === 'goal' && !isBulk) {
    const goal = await readAll(db, userId, 'goal');
    const today = todayFor(profile, now);
    const goals = goalsJudgedFor(id, value, goal, today);
    return { goal, ...(await readGoalEvidence(db, userId, { goals, today })) };
  }
  const unread = typesReadBy(type, current?.value ?? value).filter((other) => !known[other]);
  return Object.assign(known, await readHistory(db, userId, unread));
}

/** Gives the change to store, or undefined when a later edit has already won. A refusal is a ProblemError. */
export async function judge(
  tx: Tx,
  owner: Owner,
  write: Write,
  current: Row | undefined,
): Promise<Change | undefined> {
  const { db, now } = tx;
  const { userId, profile } = owner;
  const { type, id, value: input, editedAt: stamp } = write;
  if (!isRecordType(type)) refuse('invalid', 'type');
  if (!current && (await isTaken(db, id))) refuse('notFound', 'id');

  // A fast clock gains nothing. The stored stamp is a floor, in case our own clock has stepped back.
  const editedAt = Math.min(stamp, Math.max(now, current?.editedAt ?? 0));
  const definition = RECORDS[type];
  if (definition.writer === 'owner' && current && editedAt < current.editedAt) return undefined;

  for (const reference of referencesOf(type, id, userId, input)) {
    const target = await ledgerEntry(db, reference.id);
    if (target?.userId !== userId || target.type !== reference.type) refuse('notFound', reference.field);
  }
  const related = (await readRelated(tx, owner, { ...write, type }, current)) as History;
  const value = admit(type, {
    userId,
    id,
    input,
    editedAt,
    now,
    profile,
    current: current?.value ?? undefined,
    related,
  });
  if (value) await requireExercises(db, definition.exerciseIds?.(value as never) ?? [], userId);
  // Last, since a refusal after it would not undo it.
  await followPhotoFile(tx, userId, current?.value, value);
  return { type, id, value, editedAt } as Change;
}
