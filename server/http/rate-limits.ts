import { CompiledQuery } from 'kysely';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { fromKeys } from '@/domain/collections';
import { ProblemError } from '@/domain/problem';
import { hashOf } from '../auth/secrets';
import type { Db } from '../db/schema';

/** So many calls in so many seconds. */
const LIMITS = {
  /** Any API call, for each user. */
  signedIn: { points: 3000, duration: 60 },
  /** Any API call without a valid token, for each address. */
  anonymous: { points: 600, duration: 60 },
  signUp: { points: 60, duration: 3600 },
  password: { points: 15, duration: 900 },
  /** Logins to one account. More than one address can make, so that no one address can lock her out. */
  loginTo: { points: 100, duration: 3600 },
  /** Logins from one address, each of which costs a hash. */
  loginFrom: { points: 600, duration: 900 },
  /** Writes that one user syncs. Each leaves a receipt, even if it is refused. */
  write: { points: 250_000, duration: 3600 },
  /** Posts, comments and reports by one user. */
  posting: { points: 120, duration: 3600 },
  /** Links mailed to one address. */
  mail: { points: 5, duration: 900 },
  export: { points: 30, duration: 3600 },
  /** Chat messages sent by one user. */
  message: { points: 600, duration: 60 },
  /** Files sent by one user. */
  upload: { points: 200, duration: 3600 },
};
type LimitName = keyof typeof LIMITS;

export class RateLimitError extends ProblemError {
  constructor(readonly retryAfterSec: number) {
    super({ code: 'rateLimited' });
  }
}

export type Limiter = (name: LimitName, key: string | undefined, count?: number) => Promise<void>;

const inDatabase = (db: Db) => ({
  storeType: 'pool',
  storeClient: {
    query: ({ text, values }: { text: string; values: unknown[] }) =>
      db.executeQuery(CompiledQuery.raw(text, values)),
  },
  tableName: 'rateLimit',
  tableCreated: true,
});

/** Servers that share a PostgreSQL database count in it, together. Call the limiter outside a transaction. */
export function createLimiter(scale: number, sharedDb?: Db): Limiter {
  const limiters = fromKeys(Object.keys(LIMITS) as LimitName[], (name) => {
    const { points, duration } = LIMITS[name];
    const rule = { keyPrefix: name, points: Math.ceil(points * scale), duration };
    return sharedDb
      ? new RateLimiterPostgres({ ...rule, ...inDatabase(sharedDb) })
      : new RateLimiterMemory(rule);
  });
  return async (name, key = '', count = 1) => {
    try {
      // Hashed, so that no address is stored and no key is too long.
      await limiters[name].consume(hashOf(key), count);
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes
        ? new RateLimitError(Math.ceil(refusal.msBeforeNext / 1000))
        : refusal;
    }
  };
}
