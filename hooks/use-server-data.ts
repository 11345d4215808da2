import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import type { ServiceInfo } from '@/domain/people/account';
import type { Template } from '@/domain/training/template';
import { http } from '@/services/api';

/** Every page of a list route. The path's parts are its query key. `keep` leaves a copy on the device. */
export function useList<Item>(path: string, { keep = false } = {}): UseQueryResult<Item[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: path.split('/').slice(1),
    queryFn: () => api.list<Item>(path),
    meta: { keep },
  });
}

/** The same, for a route that gives one thing. */
export function useItem<Item>(path: string): UseQueryResult<Item> {
  const { api } = useAccount();
  return useQuery({ queryKey: path.split('/').slice(1), queryFn: () => api.request<Item>('GET', path) });
}

export const useTemplates = (): UseQueryResult<Template[]> => useList('/plan-templates', { keep: true });

export function useServiceInfo(): ServiceInfo | undefined {
  return useQuery({ queryKey: ['service'], queryFn: () => http<ServiceInfo>('GET', '/service') }).data;
}
