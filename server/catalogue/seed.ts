import { createHash } from 'node:crypto';
import { exerciseDetailsSchema } from '@/domain/training/exercise';
import { fromInserted } from '../db/batches';
import type { Db } from '../db/schema';
import { deriveEveryone } from '../records/derive';
import { builtInBadges } from './badges';
import { builtInExercises } from './exercises';
import { badgeCodec, exerciseCodec, templateCodec } from './queries';
import { starterTemplates } from './templates';

// Raise it when a measure's code gives a new answer, so that everyone's badges are worked out again.
const MEASURES_VERSION = 1;

/** Brings built-in content up to this version's, keeping what staff set on it: videos, retirements and badge titles. */
export async function seedCatalogues(db: Db, storedHash: string, now: number): Promise<void> {
  const content = JSON.stringify([builtInExercises, starterTemplates, builtInBadges, MEASURES_VERSION]);
  const catalogueHash = createHash('sha256').update(content).digest('hex');
  if (catalogueHash === storedHash) return;

  await db.transaction().execute(async (trx) => {
    await trx.updateTable('service').set({ catalogueHash }).execute();
    await trx
      .insertInto('exercise')
      .values(builtInExercises.map(exerciseCodec.encode))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(fromInserted(Object.keys(exerciseDetailsSchema.shape))),
      )
      .execute();
    await trx.deleteFrom('planTemplate').where('coachId', 'is', null).execute();
    await trx.insertInto('planTemplate').values(starterTemplates.map(templateCodec.encode)).execute();
    await trx
      .insertInto('badge')
      .values(builtInBadges.map(badgeCodec.encode))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // Members may already have earned a new badge. Jobs look for work as they start, so no event is needed.
    if (storedHash) await deriveEveryone({ db: trx, now, publish: () => undefined });
  });
}
