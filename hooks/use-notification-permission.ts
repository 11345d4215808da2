import { useQuery } from '@tanstack/react-query';
import { notifier } from '@/services/notifier';
import type { Permission } from '@/services/notifier-types';

/** Always stale, so that it is read again when she comes back from the system's settings. */
export function useNotificationPermission(): {
  permission: Permission | 'unasked' | undefined;
  ask(): Promise<unknown>;
} {
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifier.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  return { permission: data, ask: () => notifier.register().then(() => refetch()) };
}
