import type { Tokens } from '@/domain/people/account';

export interface TokenVault {
  load(): Promise<Tokens | undefined>;
  /** Undefined forgets them. */
  save(tokens: Tokens | undefined): Promise<void>;
}

export function createMemoryVault(): TokenVault {
  let held: Tokens | undefined;
  return {
    load: async () => held,
    save: async (tokens) => void (held = tokens),
  };
}
