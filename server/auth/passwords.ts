import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

export interface Passwords {
  hash(password: string): Promise<string>;
  verify(password: string, passwordHash: string | null): Promise<boolean>;
  close(): Promise<void>;
}

/** bcrypt takes a tenth of a second, so it runs off the main thread. */
export function createPasswords(cost: number): Passwords {
  const pool = new Piscina({
    filename: new URL('./password-worker.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(1, availableParallelism() - 1),
    idleTimeout: 30_000,
  });
  return {
    hash: (password) => pool.run({ password, cost }, { name: 'hash' }),
    verify: (password, passwordHash) => pool.run({ password, passwordHash, cost }, { name: 'verify' }),
    close: () => pool.destroy(),
  };
}
