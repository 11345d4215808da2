import type { Permission } from './notifier-types';

/** The phone's health platform. */
export interface HealthSource {
  requestAccess(): Promise<Permission>;
}

/** No build links a health platform's SDK, and a fake must never put invented data in a real account. */
export const healthSource: HealthSource = {
  requestAccess: async () => 'unavailable',
};
