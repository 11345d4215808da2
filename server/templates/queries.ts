import { refuse } from '@/domain/problem';
import { checkOutline } from '@/domain/training/building/check';
import type { Template } from '@/domain/training/template';
import { readExerciseKinds, templateCodec } from '../catalogue/queries';
import { fromInserted } from '../db/batches';
import type { Tx } from '../services';

const tellHerDevices = (tx: Tx, userId: string): void =>
  tx.publish({ type: 'frame', userId, frame: { type: 'stale' } });

/** Creates or replaces it. An id that is a starter plan's or another coach's is not found. */
export async function saveTemplate(tx: Tx, template: Template & { coachId: string }): Promise<Template> {
  checkOutline(template, await readExerciseKinds(tx.db));
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('planTemplate')
    .values(templateCodec.encode(template))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(fromInserted(templateCodec.fields))
        .whereRef('planTemplate.coachId', '=', 'excluded.coachId'),
    )
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) refuse('notFound');
  tellHerDevices(tx, template.coachId);
  return template;
}

/** One that is already gone counts as deleted, so a retry succeeds. */
export async function deleteTemplate(tx: Tx, coachId: string, id: string): Promise<void> {
  const found = await tx.db
    .selectFrom('planTemplate')
    .select('coachId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (found && found.coachId !== coachId) refuse('notFound');
  await tx.db.deleteFrom('planTemplate').where('id', '=', id).where('coachId', '=', coachId).execute();
  tellHerDevices(tx, coachId);
}
