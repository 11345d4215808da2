import * as SecureStore from 'expo-secure-store';
import { tokensSchema, type Tokens } from '@/domain/people/account';
import type { TokenVault } from './token-vault';

const KEY = 'tokens';
// Readable behind the lock screen, so that a sync which outlasts the screen does not fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenHeaders: Record<string, string> = {};

/** Android throws for good once its keystore has lost the key. She then signs in again, and keeps her outbox. */
async function readSaved(): Promise<Tokens | undefined> {
  const saved = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
  return saved ? tokensSchema.parse(JSON.parse(saved)) : undefined;
}

// Every request needs them, and a keystore is slow.
let held: Promise<Tokens | undefined> | undefined;

export const vault: TokenVault = {
  load: () => (held ??= readSaved()),
  save(tokens) {
    held = Promise.resolve(tokens);
    return tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS);
  },
};

/** A phone keeps no token outside its vault. */
export function eraseCookies(): void {}
