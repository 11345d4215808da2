import { createStore, promisifyRequest } from 'idb-keyval';
import type { Entries, KeyValueStore } from './key-value-store';

// IndexedDB, since AsyncStorage holds only about 5 MB in a browser and has no transactions across tabs.
const withStore = createStore('weight-loss-coaching', 'entries');

function entriesOf(keys: readonly IDBValidKey[], values: (string | undefined)[]): Entries {
  return new Map(
    values.flatMap((value, index) => (value === undefined ? [] : [[String(keys[index]), value]])),
  );
}

export const storage: KeyValueStore = {
  read: (prefix) =>
    withStore('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return entriesOf(
        ...(await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest(store.getAll(range)),
        ])),
      );
    }),
  update: (keys, change) =>
    withStore('readwrite', async (store) => {
      const values = await Promise.all(
        keys.map((key) => promisifyRequest<string | undefined>(store.get(key))),
      );
      for (const [key, value] of change(entriesOf(keys, values))) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      // Otherwise the commit waits for each write to be answered first.
      store.transaction.commit();
      await promisifyRequest(store.transaction);
    }),
};
