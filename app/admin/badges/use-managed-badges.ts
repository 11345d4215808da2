import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import type { ManagedBadge } from '@/domain/badges/editing';
import { byId } from '@/domain/collections';

const queryKey = ['admin', 'badges'];
// Holders are added by jobs, which tell no admin.
const RECOUNT_MS = 10_000;

export function useManagedBadges(): UseQueryResult<ManagedBadge[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey,
    queryFn: () => api.list<ManagedBadge>('/admin/badges'),
    refetchInterval: RECOUNT_MS,
  });
}

/** Sends a change to `/admin/badges/` + `path`, and shows its result without waiting for the list to reload. */
export function useSaveBadge(): (path: string, body: object) => Promise<ManagedBadge> {
  const { api, queries } = useAccount();
  return async (path, body) => {
    const saved = await api.request<ManagedBadge>('PUT', `/admin/badges/${path}`, body);
    queries.setQueryData<ManagedBadge[]>(queryKey, (all = []) => [...byId([...all, saved]).values()]);
    return saved;
  };
}
