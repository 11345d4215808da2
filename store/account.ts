import type { QueryClient } from '@tanstack/react-query';
import { createAccountApi, type AccountApi } from '@/services/account-api';
import { http } from '@/services/api';
import { newId } from '@/services/ids';
import { removeUnder } from '@/services/key-value-store';
import { storage } from '@/services/storage';
import { vault } from '@/services/tokens';
import { openAccountStore, type AccountStore } from './account-store';
import { cachePrefix, openQueryCache } from './query-cache';

/** Everything on this device that belongs to one signed-in user. */
export interface Account {
  userId: string;
  api: AccountApi;
  store: AccountStore;
  queries: QueryClient;
  close(options: { wipe: boolean }): Promise<void>;
}

export async function openAccount(userId: string, onExpired: () => void): Promise<Account> {
  const api = createAccountApi({ userId, http, vault, onExpired });
  const [store, queries] = await Promise.all([
    openAccountStore(storage, {
      userId,
      send: (request) => api.request('POST', '/sync', request),
      deviceNow: Date.now,
      newId,
    }),
    openQueryCache(storage, userId),
  ]);
  return {
    userId,
    api,
    store,
    queries,
    async close({ wipe }) {
      queries.clear();
      await store.close({ wipe });
      if (wipe) await removeUnder(storage, cachePrefix(userId));
    },
  };
}
