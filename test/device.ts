import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { refuse } from '@/domain/problem';
import { createAccountApi } from '@/services/account-api';
import { createHttp } from '@/services/http';
import { createMemoryVault } from '@/services/token-vault';
import { openAccountStore } from '@/store/account-store';
import { selectHistory, selectPending, selectRejected } from '@/store/selectors';

/** A KeyValueStore. While `room` is a number, it takes that many more edits and then fails, part-way if need be. */
export function memoryStorage() {
  const entries = new Map();
  const pick = (wanted) => new Map([...entries].filter(([key]) => wanted(key)));
  const storage = {
    entries,
    room: Infinity,
    read: async (prefix) => pick((key) => key.startsWith(prefix)),
    async update(keys, change) {
      for (const [key, value] of change(pick((name) => keys.includes(name)))) {
        if (storage.room-- <= 0) throw new Error('The disk is full.');
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
    },
  };
  return storage;
}

/** Networks, for `device.network`. Each is given the function that carries a request there and back. */
export const NETWORKS = {
  up: (carry) => carry(),
  down: async () => refuse('offline'),
  losesReplies: (carry) => carry().finally(() => refuse('timeout')),
};

/** The app's real store and API client, signed in as `person` on a device of their own. */
export async function openDevice(
  server,
  person,
  { storage = memoryStorage(), skewMs = 0, network = NETWORKS.up } = {},
) {
  const { userId, accessToken, refreshToken } = await server.signIn(person);
  const vault = createMemoryVault();
  await vault.save({ userId, accessToken, refreshToken });
  const http = (...call) => device.network(() => createHttp(server.url)(...call), call[2]);

  const device = {
    storage,
    network,
    expired: false,
    state: () => device.store.redux.getState(),
    /** What her screens would show, in id order. */
    shown: (type) => selectHistory(device.state(), [type])[type].toSorted((a, b) => a.id.localeCompare(b.id)),
    pending: () => selectPending(device.state()),
    rejected: () => selectRejected(device.state()),
    async restart() {
      await device.store?.close();
      const api = createAccountApi({ userId, http, vault, onExpired: () => (device.expired = true) });
      device.api = api;
      device.store = await openAccountStore(storage, {
        userId,
        send: (request) => api.request('POST', '/sync', request),
        deviceNow: () => server.now() + skewMs,
        newId: randomUUID,
      });
    },
    /** Saves, and waits for the sync that follows to succeed or fail. */
    save: (...edits) => device.store.save(...edits).then(device.sync),
    sync: () => device.store.sync(),
    syncOver: (next) => Object.assign(device, { network: next }).sync(),
  };
  await device.restart();
  onTestFinished(() => device.store.close());
  return device;
}
