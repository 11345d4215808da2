import type { Tokens } from '@/domain/people/account';
import { problemIn, type Problem } from '@/domain/problem';
import { createTurns } from '@/services/in-turn';
import { write } from '@/services/key-value-store';
import { observable } from '@/services/observable';
import { storage } from '@/services/storage';
import { eraseCookies, vault } from '@/services/tokens';
import { openAccount, type Account } from './account';
import { deletedOwners, markKept } from './kept-copies';

export type Session =
  | { status: 'opening'; isReturning?: boolean }
  | { status: 'unreadable'; problem: Problem }
  | { status: 'signedOut'; reason?: 'expired' | 'deleted' }
  | { status: 'signedIn'; account: Account };

const KEY = 'signed-in-user';
const SIGN_OUT_WAIT_MS = 3000;

const ignore = (): void => undefined;
const inTurn = createTurns();
const { get, set: become, subscribe } = observable<Session>({ status: 'opening' });

async function enter(userId: string): Promise<void> {
  const expire = (): void => void inTurn(() => leave(account, { expired: true }));
  const account = await openAccount(userId, expire);
  become({ status: 'signedIn', account });
}

/** Wipes what was kept for anyone who has since deleted her account. If it fails, the next start tries again. */
async function wipeDeleted(): Promise<void> {
  for (const userId of await deletedOwners()) {
    await inTurn(async () => {
      // Closing an account also cancels the device's reminders, which may be someone else's by now.
      if (get().status !== 'signedOut') return;
      await (await openAccount(userId, ignore)).close({ wipe: true });
      await markKept(userId, false);
      become({ status: 'signedOut', reason: 'deleted' });
    });
  }
}

/** An expired sign-in keeps her unsent changes, for when she signs in again. Signing out wipes them. */
async function leave(account: Account, { expired }: { expired: boolean }): Promise<void> {
  const current = get();
  if (current.status !== 'signedIn' || current.account !== account) return;
  // Another tab may by now be signed in as someone else.
  await storage
    .update([KEY], (entries) => (entries.get(KEY) === account.userId ? [[KEY, null]] : []))
    .finally(() => become({ status: 'signedOut', reason: expired ? 'expired' : undefined }));
  await account.close({ wipe: !expired });
  await vault.save(undefined);
  await markKept(account.userId, expired);
  wipeDeleted().catch(ignore);
}

/** Who is signed in on this device. */
export const session = {
  get,
  subscribe,

  /** Needs no network: the app opens on what the device holds. */
  restore: (): Promise<void> =>
    inTurn(async () => {
      if (get().status === 'signedIn') return;
      const userId = (await storage.read(KEY)).get(KEY);
      if (!userId) {
        wipeDeleted().catch(ignore);
        return become({ status: 'signedOut' });
      }
      become({ status: 'opening', isReturning: true });
      await enter(userId);
    }).catch((error: unknown) => {
      const problem = problemIn(error);
      become({
        status: 'unreadable',
        problem: problem.code === 'serverError' ? { code: 'storageFailed' } : problem,
      });
    }),

  signIn: (tokens: Tokens): Promise<void> =>
    inTurn(async () => {
      const current = get();
      const before = current.status === 'signedIn' ? current.account : undefined;
      const sameUser = before?.userId === tokens.userId;
      if (before && !sameUser) {
        await before.close({ wipe: false });
        await markKept(before.userId, true);
      }
      await vault.save(tokens);
      await write(storage, [[KEY, tokens.userId]]);
      if (!sameUser) await enter(tokens.userId);
    }),

  signOut: (account: Account): Promise<void> =>
    inTurn(async () => {
      // Offline the server cannot be told, but the device must still forget her.
      await account.api
        .request('POST', '/auth/logout', undefined, { timeout: SIGN_OUT_WAIT_MS })
        .catch(eraseCookies);
      await leave(account, { expired: false });
    }),

  /** In one turn, so that the closing of her socket is not taken for an expiry, which would keep her data. */
  deleteAccount: (account: Account): Promise<void> =>
    inTurn(async () => {
      await account.api.request('DELETE', '/me');
      await leave(account, { expired: false });
    }),
};
