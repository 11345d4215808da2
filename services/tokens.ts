import * as SecureStore from 'expo-secure-store';
import { tokensSchema } from '@/domain/people/account';
import type { TokenVault } from './token-vault';

const KEY = 'tokens';
// Readable behind the lock screen, so that a sync which outlasts the screen does not fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenHeaders: Record<string, string> = {};

export const vault: TokenVault = {
  async load() {
    const saved = await SecureStore.getItemAsync(KEY, OPTIONS);
    return saved ? tokensSchema.parse(JSON.parse(saved)) : undefined;
  },
  save: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
