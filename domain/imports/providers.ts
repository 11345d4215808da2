import { z } from 'zod';
import { id, instant } from '../fields';

/** What a member can link. Each link has a key of its own. */
export const DEVICE_PROVIDERS = ['watch', 'healthPlatform', 'wearable', 'scale', 'nutritionApp'] as const;
export type DeviceProvider = (typeof DEVICE_PROVIDERS)[number];

export const PROVIDERS = [...DEVICE_PROVIDERS, 'file'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const deviceLinkSchema = z.object({
  id,
  userId: id,
  provider: z.enum(DEVICE_PROVIDERS),
  status: z.enum(['linked', 'error', 'revoked']),
  lastSyncAt: instant.nullable(),
  error: z.string().nullable().describe('Why the last thing that it sent was refused.'),
});
export type DeviceLink = z.output<typeof deviceLinkSchema>;

export const newDeviceLinkSchema = deviceLinkSchema.extend({
  key: z.string().describe('A bearer token for `POST /imports` only. It is never shown again.'),
});
export type NewDeviceLink = z.output<typeof newDeviceLinkSchema>;
