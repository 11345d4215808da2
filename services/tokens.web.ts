import { createMemoryVault, type TokenVault } from './token-vault';

/** The refresh token comes as an HttpOnly cookie, and the access token lives only in memory. */
export const tokenHeaders: Record<string, string> = { 'X-Refresh-Token': 'cookie' };

export const vault: TokenVault = createMemoryVault();
