import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { MAX_MEDIA_MB } from '@/domain/allowances';
import { DAY_MS } from '@/domain/calendar';
import {
  MAX_RECORDING_MINUTES,
  MEDIA_KINDS,
  MEDIA_PURPOSES,
  mediaUrl,
  MEGABYTE,
  type Media,
  type MediaPurpose,
} from '@/domain/media';
import { refuse } from '@/domain/problem';
import { newSecret } from '../auth/secrets';
import type { Caller } from '../auth/sign-ins';
import type { Db } from '../db/schema';
import { enqueue, type Job } from '../jobs/queue';
import type { Services, Tx } from '../services';
import { inspectPhoto } from './inspect-photo';
import { inspectVideo } from './inspect-video';

const INSPECTORS = {
  video: inspectVideo,
  recording: (path: string) => inspectVideo(path, MAX_RECORDING_MINUTES),
  photo: inspectPhoto,
};

/** Deletes an upload, unless it is in use. */
export const sweepMediaJob: Job<{ key: string }> = {
  kind: 'sweepMedia',
  async run({ db, media }, { key }) {
    // The row goes first, in one statement, so that it cannot be attached while its file is being removed.
    await db.deleteFrom('media').where('id', '=', key).where('status', '!=', 'attached').execute();
    const inUse = await db.selectFrom('media').select('id').where('id', '=', key).executeTakeFirst();
    if (!inUse) await media.remove(key);
  },
};

/** Refuses, before a byte is read, once her files fill her allowance. */
export async function requireMediaRoom(db: Db, { id, role }: Caller): Promise<void> {
  const { held } = await db
    .selectFrom('media')
    .select((eb) => eb.fn.sum('bytes').as('held'))
    .where('uploadedBy', '=', id)
    .where('status', '!=', 'discarded')
    .executeTakeFirstOrThrow();
  if (Number(held) >= MAX_MEDIA_MB[role] * MEGABYTE) refuse('mediaFull', 'file', { max: MAX_MEDIA_MB[role] });
}

export interface Uploader {
  uploadedBy: string | null;
  purpose: MediaPurpose;
}

/**
 * Checks and keeps the file that `write` puts at the path it is given. It is pending until it is attached.
 * Having seen the file, `write` may give a better purpose.
 */
export async function storeUpload(
  services: Services,
  uploader: Uploader,
  write: (path: string) => Promise<MediaPurpose | void>,
): Promise<Media> {
  const { db, media } = services;
  const key = randomUUID();
  // Booked before the first byte, so that not even a crash leaves a file behind.
  await services.transact((tx) => enqueue(tx, sweepMediaJob, { key }, DAY_MS));
  try {
    const path = await media.incoming(key);
    const purpose = (await write(path)) ?? uploader.purpose;
    const facts = {
      ...(await INSPECTORS[MEDIA_KINDS[purpose]](path)),
      bytes: (await stat(path)).size,
    };
    await media.keep(key);
    await db
      .insertInto('media')
      .values({
        id: key,
        ...uploader,
        purpose,
        ...facts,
        status: 'pending',
        linkSecret: newSecret(),
        createdAt: services.now(),
      })
      .execute();
    return { key, url: mediaUrl(key), ...facts };
  } catch (error) {
    // If the store is down, the sweep removes it later.
    await media.remove(key).catch(services.reportError);
    throw error;
  }
}

/** Puts a pending upload to use, once, for any purpose that takes its kind of file. Anyone else's is not found. */
export async function attachUpload(
  tx: Tx,
  key: string,
  { uploadedBy, purpose }: Uploader,
): Promise<Pick<Media, 'bytes' | 'durationSec'>> {
  const alike = MEDIA_PURPOSES.filter((other) => MEDIA_KINDS[other] === MEDIA_KINDS[purpose]);
  const attached = await tx.db
    .updateTable('media')
    .set({ status: 'attached', purpose })
    .where((eb) => eb.and({ id: key, uploadedBy, status: 'pending' }))
    .where('purpose', 'in', alike)
    .returning(['bytes', 'durationSec'])
    .executeTakeFirst();
  return attached ?? refuse('notFound', 'key');
}

export async function discardUpload(tx: Tx, key: string): Promise<void> {
  await tx.db.updateTable('media').set({ status: 'discarded' }).where('id', '=', key).execute();
  await enqueue(tx, sweepMediaJob, { key });
}
