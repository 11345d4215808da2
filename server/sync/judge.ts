import { refuse } from '@/domain/problem';
import { admit, referencesOf } from '@/domain/records/admit';
import type { History } from '@/domain/records/history';
import { isRecordType, RECORDS, typesReadBy } from '@/domain/records/registry';
import type { Profile } from '@/domain/people/profile';
import type { Row, Write } from '@/domain/sync';
import { requireExercises } from '../catalogue/queries';
import { compiledFirst } from '../db/compiled';
import type { Db } from '../db/schema';
import { followPhotoFile } from '../media/photo-files';
import { readHistory } from '../records/read';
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
}

/** Gives the change to store, or undefined when a later edit has already won. A refusal is a ProblemError. */
export async function judge(
  tx: Tx,
  { userId, profile, known = {} }: Owner,
  { type, id, value: input, editedAt: stamp }: Write,
  current: Row | undefined,
): Promise<Change | undefined> {
  const { db, now } = tx;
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
  const unread = typesReadBy(type, current?.value ?? input).filter((other) => !known[other]);
  const related = Object.assign(known, await readHistory(db, userId, unread)) as History;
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
