import { REFRESH_COOKIE_PATH, refreshCookieNames } from '@/domain/people/account';
import { createMemoryVault, type TokenVault } from './token-vault';

/** The refresh token comes in cookies, and the access token lives only in memory. */
export const tokenHeaders: Record<string, string> = { 'X-Refresh-Token': 'cookie' };

export const vault: TokenVault = createMemoryVault();

/** Offline, the server cannot clear its cookies, and the next person at this browser could still use them. */
export function eraseCookies(): void {
  document.cookie = `${refreshCookieNames(location.port).erasable}=; Path=${REFRESH_COOKIE_PATH}; Max-Age=0`;
}
