export type Entries = Map<string, string>;

/** In the order that they must be written. Null removes a key, and removals come last. */
export type Edits = [key: string, value: string | null][];

export interface KeyValueStore {
  /** Every entry whose key starts with `prefix`. */
  read(prefix: string): Promise<Entries>;
  /** Reads `keys` and writes what `change` returns, with no other update between the two, even from another tab. */
  update(keys: readonly string[], change: (current: Entries) => Edits): Promise<void>;
}

export function write(storage: KeyValueStore, edits: Edits): Promise<void> {
  return storage.update([], () => edits);
}

export async function removeUnder(storage: KeyValueStore, prefix: string): Promise<void> {
  const keys = [...(await storage.read(prefix)).keys()];
  await write(
    storage,
    keys.map((key) => [key, null]),
  );
}
