import type { PhotoDetails } from '@/domain/body/photo';
import { isPassing, problemIn, refuse, type Problem } from '@/domain/problem';
import type { WithId } from '@/domain/records/definition';
import type { AccountApi } from '@/services/account-api';
import { backoffMs } from '@/services/backoff';
import { createTurns } from '@/services/in-turn';
import type { PhotoFiles } from '@/services/photo-files-types';
import { upload } from '@/services/upload';
import type { AccountStore } from './account-store';
import type { Drafts } from './drafts';
import { selectRejected } from './selectors';

/** Without a `storageKey`, it is still in the queue. */
export type Photo = WithId<PhotoDetails> & { storageKey?: string; problem?: Problem };

export const photoDraft = (id: string): `photo/${string}` => `photo/${id}`;

export function queuedPhotos(drafts: Partial<Drafts>): Photo[] {
  return Object.keys(drafts).flatMap((name) => {
    const id = name.slice(photoDraft('').length);
    const draft = name === photoDraft(id) && drafts[photoDraft(id)];
    return draft ? [{ ...draft, id }] : [];
  });
}

const mayPass = (problem: Problem): boolean =>
  isPassing(problem) || problem.code === 'rateLimited' || problem.code === 'unauthorized';

/** Uploads photos apart from the outbox, so that none holds up another write. Each then becomes a record. */
export function createPhotoQueue(
  store: AccountStore,
  files: PhotoFiles,
  api: AccountApi,
): { send(): void; stop(): void } {
  const controller = new AbortController();
  const { signal } = controller;
  const inTurn = createTurns();
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendOne(id: string): Promise<void> {
    try {
      const { file } = (await files.open(id)) ?? refuse('notAPhoto');
      const { key: storageKey } = await upload(api, file, { signal, onProgress: () => undefined });
      await store.finishDraft(photoDraft(id), ({ date, pose }) => [
        { type: 'progressPhoto', id, value: { date, pose, storageKey } },
      ]);
    } catch (error) {
      const problem = problemIn(error);
      if (mayPass(problem)) throw error;
      await store.changeDraft(photoDraft(id), (draft) => draft && { ...draft, problem });
    }
  }

  /** The server drops an upload whose record takes over a day to follow, so it goes again. */
  async function requeueExpired(): Promise<void> {
    for (const { id, value, problem, writeId } of selectRejected(store.redux.getState())) {
      if (!value || !('pose' in value) || problem?.field !== 'key' || !(await files.open(id))) continue;
      await store.changeDraft(photoDraft(id), () => ({ date: value.date, pose: value.pose }));
      await store.discard(writeId);
    }
  }

  async function sendAll(): Promise<void> {
    clearTimeout(retry);
    if (signal.aborted) return;
    try {
      await requeueExpired();
      for (const { id, problem } of queuedPhotos(store.redux.getState().drafts))
        if (!problem) await sendOne(id);
      failures = 0;
    } catch {
      if (!signal.aborted) retry = setTimeout(send, backoffMs(failures++));
    }
  }

  const send = (): void => void inTurn(sendAll);
  return {
    send,
    stop() {
      controller.abort();
      clearTimeout(retry);
    },
  };
}
