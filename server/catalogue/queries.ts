import { badgeSchema, type Badge } from '@/domain/badges/badge';
import { refuse } from '@/domain/problem';
import { exerciseSchema, type Exercise } from '@/domain/training/exercise';
import type { ExerciseKinds } from '@/domain/training/personal-records';
import { templateSchema, type Template } from '@/domain/training/template';
import { codecFor } from '../db/codec';
import { compiled } from '../db/compiled';
import type { Db } from '../db/schema';

export const exerciseCodec = codecFor<Exercise>(exerciseSchema);
export const templateCodec = codecFor<Template>(templateSchema);
export const badgeCodec = codecFor<Badge>(badgeSchema);

export async function readExercises(db: Db): Promise<Exercise[]> {
  return (await db.selectFrom('exercise').selectAll().orderBy('id').execute()).map(exerciseCodec.decode);
}

/** The library's, and with `ownerId` her own exercises too. */
export async function readExerciseKinds(db: Db, ownerId = ''): Promise<ExerciseKinds> {
  const library = await db.selectFrom('exercise').select(['id', 'kind', 'perSide']).execute();
  const own = await db
    .selectFrom('ownExercise')
    .select(['id', 'kind'])
    .where('userId', '=', ownerId)
    .execute();
  const rows = [...library, ...own.map((row) => ({ ...row, perSide: 0 }))];
  return new Map(rows.map(({ id, kind, perSide }) => [id, { kind, perSide: Boolean(perSide) }]));
}

export async function readBadges(db: Db): Promise<Badge[]> {
  return (await db.selectFrom('badge').selectAll().orderBy('code').execute()).map(badgeCodec.decode);
}

/** The starter plans, and the caller's own. */
export async function readTemplates(db: Db, callerId: string): Promise<Template[]> {
  const visible = db
    .selectFrom('planTemplate')
    .where((eb) => eb('coachId', 'is', null).or('coachId', '=', callerId));
  return (await visible.selectAll().orderBy('id').execute()).map(templateCodec.decode);
}

const inLibrary = compiled((db, ids: string[]) =>
  db.selectFrom('exercise').select('id').where('id', 'in', ids),
);

/** A retired exercise still counts, so that a workout done offline is never refused for it. So do the owner's own. */
export async function requireExercises(db: Db, ids: readonly string[], ownerId?: string): Promise<void> {
  const wanted = [...new Set(ids)];
  if (wanted.length === 0) return;
  const { rows: found } = await inLibrary(db, wanted);
  if (found.length === wanted.length) return;
  const own = await db
    .selectFrom('ledger')
    .select('id')
    .where('id', 'in', wanted)
    .where('type', '=', 'ownExercise')
    .where('userId', '=', ownerId ?? '')
    .execute();
  if (found.length + own.length < wanted.length) refuse('notFound', 'exerciseId');
}
