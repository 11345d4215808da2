import type { Tokens } from '@/domain/people/account';
import { hasProblem, refuse } from '@/domain/problem';
import type { Request } from './http';
import type { TokenVault } from './token-vault';

export interface AccountApi {
  request: Request;
  /** Follows `next` to the end of a list. */
  list<Item>(path: string, after?: string): Promise<Item[]>;
  /** Pass a token that the server has refused, to get a new one. */
  accessToken(refused?: string): Promise<string>;
  /** For a call that revokes the tokens and returns new ones: no refresh starts while it runs. */
  replaceTokens(obtain: (request: Request) => Promise<Tokens>): Promise<void>;
}

interface Options {
  userId: string;
  http: Request;
  vault: TokenVault;
  onExpired(): void;
}

const failsEveryCall = (error: unknown): boolean =>
  (['unauthorized', 'offline', 'timeout'] as const).some((code) => hasProblem(error, code));

/** Calls the API as one user, and never as another: browser tabs share a cookie, so it may change hands. */
export function createAccountApi({ userId, http, vault, onExpired }: Options): AccountApi {
  let renewal: Promise<Tokens> | undefined;

  function reportExpiry(error: unknown): never {
    if (hasProblem(error, 'unauthorized')) onExpired();
    throw error;
  }

  function renew(obtain: () => Promise<Tokens>): Promise<Tokens> {
    renewal = obtain()
      .then(async (tokens) => {
        if (tokens.userId !== userId) refuse('unauthorized');
        await vault.save(tokens);
        return tokens;
      })
      .catch(reportExpiry)
      .finally(() => (renewal = undefined));
    return renewal;
  }

  async function accessToken(refused?: string): Promise<string> {
    const held = await vault.load();
    if (renewal) {
      return renewal.then(
        (tokens) => tokens.accessToken,
        // A mistyped password is a failure of that call alone, and the old token still stands.
        (error: unknown) => (failsEveryCall(error) ? Promise.reject(error) : accessToken(refused)),
      );
    }
    if (held?.userId === userId && held.accessToken !== refused) return held.accessToken;
    return (await renew(() => http('POST', '/auth/refresh', { refreshToken: held?.refreshToken })))
      .accessToken;
  }

  const requestWith =
    (token: string): Request =>
    (method, path, body, options) =>
      http(method, path, body, {
        ...options,
        headers: { ...options?.headers, Authorization: `Bearer ${token}` },
      });

  const request: Request = async (...call) => {
    const token = await accessToken();
    try {
      return await requestWith(token)(...call);
    } catch (error) {
      if (!hasProblem(error, 'unauthorized')) throw error;
      const retry = requestWith(await accessToken(token));
      return retry<never>(...call).catch(reportExpiry);
    }
  };

  return {
    request,
    accessToken,
    async list<Item>(path: string, from?: string) {
      const items: Item[] = [];
      let after = from;
      do {
        const page = await request<{ items: Item[]; next?: string }>('GET', path, undefined, {
          params: { after },
        });
        items.push(...page.items);
        after = page.next;
      } while (after);
      return items;
    },
    async replaceTokens(obtain) {
      // Any call will do to make sure of a live token, as there is no second try below.
      await request('GET', '/me');
      const token = await accessToken();
      await renew(() => obtain(requestWith(token)));
    },
  };
}
