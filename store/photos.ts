import type { PhotoDetails } from '@/domain/body/photo';
import { refuse } from '@/domain/problem';
import type { AccountApi } from '@/services/account-api';
import { newId } from '@/services/ids';
import { downloadPhoto, inlinePhoto } from '@/services/photo-download';
import type { PhotoFiles } from '@/services/photo-files-types';
import { refuseStorage } from '@/services/refuse-storage';
import type { AccountStore } from './account-store';
import { createPhotoQueue, photoDraft, type Photo } from './photo-queue';
import { selectRejected } from './selectors';

export interface Photos {
  /** Resolves once the JPEG at `uri` is safe on this device; uploading follows. */
  add(details: PhotoDetails, uri: string): Promise<void>;
  retry(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** An address to show. Only her own photos are kept on the device. */
  open(photo: Pick<Photo, 'id' | 'storageKey'>, options: { isOwn: boolean }): Promise<string>;
  close(options: { wipe: boolean }): Promise<void>;
}

export function openPhotos(store: AccountStore, files: PhotoFiles, api: AccountApi): Photos {
  const queue = createPhotoQueue(store, files, api);
  let seen = store.redux.getState();
  let closed = false;
  const find = async (id: string): Promise<string | undefined> =>
    (await files.open(id).catch(() => undefined))?.uri;

  const unsubscribe = store.redux.subscribe(() => {
    const [before, now] = [seen, store.redux.getState()];
    seen = now;
    const reconnected = before.syncProblem && !now.syncProblem;
    if (reconnected || selectRejected(now).length > selectRejected(before).length) queue.send();
    const rows = now.rows.progressPhoto;
    // A photo deleted on any device goes from this one. A failure is made good by the next change.
    if (rows !== before.rows.progressPhoto)
      files.removeWhere((id) => rows[id]?.value === null).catch(() => undefined);
  });
  queue.send();

  return {
    async add(details, uri) {
      const id = newId();
      await files.adopt(id, uri).catch(refuseStorage);
      await store.changeDraft(photoDraft(id), () => details);
      queue.send();
    },
    async retry(id) {
      await store.changeDraft(photoDraft(id), (draft) => draft && { ...draft, problem: undefined });
      queue.send();
    },
    async remove(id) {
      // In this order, it goes even if its upload ends meanwhile.
      await store.changeDraft(photoDraft(id), () => undefined);
      await store.save({ type: 'progressPhoto', id, value: null });
      await files.removeWhere((other) => other === id);
    },
    async open({ id, storageKey }, { isOwn }) {
      const kept = await find(id);
      if (kept) return kept;
      const bytes = await downloadPhoto(api, storageKey ?? refuse('notFound'));
      if (isOwn && !closed) await files.write(id, bytes).catch(() => undefined);
      return (await find(id)) ?? inlinePhoto(bytes);
    },
    async close({ wipe }) {
      closed = true;
      unsubscribe();
      queue.stop();
      if (wipe) await files.removeWhere(() => true);
    },
  };
}
