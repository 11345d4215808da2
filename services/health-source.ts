import type { DeviceProvider } from '@/domain/imports/providers';
import type { ImportReply, ImportRequest } from '@/domain/imports/request';
import { isPassing, problemIn } from '@/domain/problem';
import type { AccountApi } from './account-api';
import type { Permission } from './notifier-types';

export type HealthSample = Omit<ImportRequest, 'provider'>;

/** The phone's health platform, and the watch that is paired with it. */
export interface HealthSource {
  /** Asks nothing. Undefined means that she has not been asked yet. */
  access(): Promise<Permission | undefined>;
  requestAccess(): Promise<Permission>;
  /** What it has recorded lately. It may repeat itself, since the server ignores what it already has. */
  read(provider: DeviceProvider): Promise<HealthSample[]>;
}

export const readsFromSource = (provider: DeviceProvider): boolean =>
  provider === 'watch' || provider === 'healthPlatform';

/** No build links a health platform's SDK, and a fake must never put invented data in a real account. */
export const healthSource: HealthSource = {
  access: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  read: async () => [],
};

/** Gives how many samples were new or changed. One that is refused does not hold up the rest. */
export async function syncFrom(
  source: HealthSource,
  provider: DeviceProvider,
  api: AccountApi,
): Promise<number> {
  let changed = 0;
  let refusal: unknown;
  for (const sample of await source.read(provider)) {
    try {
      const { status } = await api.request<ImportReply>('POST', '/imports', { ...sample, provider });
      if (status !== 'ignored') changed++;
    } catch (error) {
      if (isPassing(problemIn(error))) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;
  return changed;
}
