import {
  DEVICE_PROVIDERS,
  deviceLinkSchema,
  newDeviceLinkSchema,
  type DeviceProvider,
} from '@/domain/imports/providers';
import { refuse } from '@/domain/problem';
import { listOf } from '../http/paging';
import { route } from '../http/route';
import { link, readLinks, unlink } from './links';

const providerNamed = (name: string): DeviceProvider =>
  DEVICE_PROVIDERS.find((provider) => provider === name) ?? refuse('notFound');

export const deviceRoutes = [
  route('GET /me/devices', {
    summary: 'Every device or app that she has linked',
    access: 'member',
    reply: listOf(deviceLinkSchema),
    handle: async ({ services, caller }) => ({ items: await readLinks(services.db, caller.id) }),
  }),

  route('POST /me/devices/:provider', {
    summary: 'Link a device or app and get its key, in place of any that it had',
    access: 'member',
    reply: newDeviceLinkSchema,
    handle: ({ services, caller, params }) =>
      services.transact(async (tx) => {
        const key = await link(tx, caller.id, providerNamed(params.provider));
        const linked = (await readLinks(tx.db, caller.id)).find(
          ({ provider }) => provider === params.provider,
        );
        return { ...(linked ?? refuse('notFound')), key };
      }),
  }),

  route('DELETE /me/devices/:provider', {
    summary: 'Unlink a device or app, which revokes its key',
    access: 'member',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => unlink(tx, caller.id, providerNamed(params.provider))),
  }),
];
