import { randomUUID } from 'node:crypto';
import { byId } from '@/domain/collections';
import { mediaKeyOf, mediaUrl } from '@/domain/media';
import { refuse } from '@/domain/problem';
import type { Exercise, ExerciseDetails } from '@/domain/training/exercise';
import { admitDetails } from '@/domain/training/exercise-editing';
import { exerciseCodec, readExercises } from '../catalogue/queries';
import { attachUpload, discardUpload } from '../media/uploads';
import { deriveEveryone } from '../records/derive';
import type { Tx } from '../services';

const NO_VIDEO = { videoUrl: null, videoBytes: null, durationSec: null };

const tellEveryone = (tx: Tx): void => tx.publish({ type: 'frame', frame: { type: 'stale' } });

export async function checkDetails(
  tx: Tx,
  details: ExerciseDetails,
  saved?: Exercise,
): Promise<ExerciseDetails> {
  return admitDetails(details, byId(await readExercises(tx.db)), saved);
}

export async function addExercise(tx: Tx, createdBy: string, details: ExerciseDetails): Promise<Exercise> {
  const checked = await checkDetails(tx, details);
  const exercise = { ...checked, ...NO_VIDEO, id: randomUUID(), slug: null, createdBy, retired: false };
  await tx.db.insertInto('exercise').values(exerciseCodec.encode(exercise)).execute();
  tellEveryone(tx);
  return exercise;
}

export async function changeExercise(
  tx: Tx,
  id: string,
  change: (saved: Exercise) => Promise<Partial<Exercise>>,
): Promise<Exercise> {
  const update = tx.db.updateTable('exercise').where('id', '=', id);
  // An update that changes nothing locks the row on either database.
  const row = await update
    .set((eb) => ({ retired: eb.ref('retired') }))
    .returningAll()
    .executeTakeFirst();
  const saved = exerciseCodec.decode(row ?? refuse('notFound'));
  const exercise = { ...saved, ...(await change(saved)) };
  await update.set(exerciseCodec.encode(exercise)).execute();
  // A per-side set counts twice towards the weight that a member has lifted.
  if (exercise.perSide !== saved.perSide) await deriveEveryone(tx);
  tellEveryone(tx);
  return exercise;
}

/** Gives an exercise a pending upload as its video, or with null takes its video away. The old one is deleted. */
export function setVideo(
  tx: Tx,
  exerciseId: string,
  upload: { key: string; uploadedBy: string | null } | null,
): Promise<Exercise> {
  return changeExercise(tx, exerciseId, async ({ videoUrl }) => {
    // A retry, after a reply that was lost.
    if (upload && videoUrl === mediaUrl(upload.key)) return {};
    if (videoUrl) await discardUpload(tx, mediaKeyOf(videoUrl));
    if (!upload) return NO_VIDEO;
    const { key, uploadedBy } = upload;
    const { bytes, durationSec } = await attachUpload(tx, key, { uploadedBy, purpose: 'exerciseVideo' });
    return { videoUrl: mediaUrl(key), videoBytes: bytes, durationSec };
  });
}
