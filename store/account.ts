import type { QueryClient } from '@tanstack/react-query';
import type { MediaLink } from '@/domain/media';
import { createAccountApi, type AccountApi } from '@/services/account-api';
import { http } from '@/services/api';
import { discardExport } from '@/services/data-export';
import { createLocalCallService, type CallService } from '@/services/call-service';
import { newId } from '@/services/ids';
import { removeUnder } from '@/services/key-value-store';
import { notifier } from '@/services/notifier';
import { watchConnection } from '@/services/network';
import { openPhotoFiles } from '@/services/photo-files';
import { replaceReminders } from '@/services/reminders';
import { serverUrl } from '@/services/server-url';
import { storage } from '@/services/storage';
import { vault } from '@/services/tokens';
import { openVideoFiles } from '@/services/video-files';
import { openAccountStore, type AccountStore } from './account-store';
import { openChat, type Chat } from './chat/chat';
import { openPhotos, type Photos } from './photos';
import { cachePrefix, openQueryCache } from './query-cache';
import { openVideos, type Videos } from './videos';

/** Everything on this device that belongs to one signed-in user. */
export interface Account {
  userId: string;
  api: AccountApi;
  store: AccountStore;
  queries: QueryClient;
  videos: Videos;
  calls: CallService;
  photos: Photos;
  chat: Chat;
  close(options: { wipe: boolean }): Promise<void>;
}

export async function openAccount(userId: string, onExpired: () => void): Promise<Account> {
  const api = createAccountApi({ userId, http, vault, onExpired });
  const linkTo = async (url: string): Promise<string> =>
    serverUrl + (await api.request<MediaLink>('GET', `${url}/link`)).url;
  const [store, queries, videos] = await Promise.all([
    openAccountStore(storage, {
      userId,
      send: (request) => api.request('POST', '/sync', request),
      deviceNow: Date.now,
      newId,
    }),
    openQueryCache(storage, userId),
    openVideos(openVideoFiles(userId), linkTo),
  ]);
  const files = openPhotoFiles(userId);
  const photos = openPhotos(store, files, api);
  const chat = openChat({ userId, store, queries, api, files, newId });
  return {
    userId,
    api,
    store,
    queries,
    videos,
    calls: createLocalCallService(api.request, watchConnection),
    photos,
    chat,
    async close({ wipe }) {
      chat.close();
      queries.clear();
      replaceReminders(notifier, []).catch(() => undefined);
      await store.close({ wipe });
      await photos.close({ wipe });
      if (wipe) await removeUnder(storage, cachePrefix(userId));
      await videos.close({ wipe });
      discardExport();
    },
  };
}
