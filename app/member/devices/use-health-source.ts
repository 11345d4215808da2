import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProfile } from '@/hooks/use-history';
import { useServiceInfo } from '@/hooks/use-server-data';
import { useToday } from '@/hooks/use-today';
import { healthSource, type HealthSource } from '@/services/health-source';
import { createFakeHealthSource } from '@/services/health-source-fake';
import type { Permission } from '@/services/notifier-types';

export interface Health {
  source: HealthSource;
  isFake: boolean;
  access: Permission | undefined;
  requestAccess(): Promise<Permission>;
}

/** Only a server that says it is the demo gets the fake, and the demo's database holds no real account. */
export function useHealthSource(): Health {
  const isFake = Boolean(useServiceInfo()?.demo);
  const today = useToday();
  const { timeZone } = useProfile();
  const source = useMemo(
    () => (isFake ? createFakeHealthSource({ today, timeZone }) : healthSource),
    [isFake, today, timeZone],
  );
  const access = useQuery({
    queryKey: ['health-access', isFake],
    queryFn: async () => (await source.access()) ?? null,
    staleTime: 0,
  });
  return {
    source,
    isFake,
    access: access.data ?? undefined,
    async requestAccess() {
      const answer = await source.requestAccess();
      await access.refetch();
      return answer;
    },
  };
}
