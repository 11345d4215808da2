import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTurns } from './in-turn';
import type { Entries, KeyValueStore } from './key-value-store';

const inTurn = createTurns();

async function readKeys(keys: readonly string[]): Promise<Entries> {
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
}

export const storage: KeyValueStore = {
  read: (prefix) =>
    inTurn(async () => readKeys((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)))),
  update: (keys, change) =>
    inTurn(async () => {
      const edits = change(await readKeys(keys));
      const saved = edits.filter((edit): edit is [string, string] => edit[1] !== null);
      const removed = edits.filter(([, value]) => value === null).map(([key]) => key);
      if (saved.length > 0) await AsyncStorage.multiSet(saved);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    }),
};
