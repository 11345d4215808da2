import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { hasProblem } from '@/domain/problem';
import { write, type KeyValueStore } from '@/services/key-value-store';

export const cachePrefix = (userId: string): string => `cache/${userId}/`;

// Android cannot read back an entry over 2 MB.
const MOST_KEPT_CHARACTERS = 1_500_000;

/** A query with `meta: { keep: true }` leaves its last copy on the device, for the next start and for offline. */
export async function openQueryCache(storage: KeyValueStore, userId: string): Promise<QueryClient> {
  const client = new QueryClient({
    defaultOptions: {
      // The socket says when something is stale. Offline, a query should fail and say so, not wait in silence.
      queries: { networkMode: 'always', retry: false, staleTime: 60_000, gcTime: Infinity },
    },
  });

  // It is only a cache: when the device cannot read or write it, the server still has the data.
  const prefix = cachePrefix(userId);
  for (const [key, json] of await storage.read(prefix).catch(() => [])) {
    client.setQueryData(JSON.parse(key.slice(prefix.length)) as QueryKey, JSON.parse(json), { updatedAt: 0 });
  }

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { query, action } = event;
    if (action.type === 'error' && hasProblem(action.error, 'notFound')) query.setState({ data: undefined });
    if (!query.meta?.keep || (action.type !== 'success' && action.type !== 'setState')) return;
    const json = JSON.stringify(query.state.data);
    const kept = json && json.length <= MOST_KEPT_CHARACTERS ? json : null;
    write(storage, [[prefix + query.queryHash, kept]]).catch(() => undefined);
  });
  return client;
}
