import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { localDate } from '@/domain/calendar';
import { id } from '@/domain/fields';
import { exportFileName } from '@/domain/people/export';
import { route } from '../http/route';
import { closeAccount, wasDeleted } from './deletion';
import { exportOf } from './export';
import { zipOf } from './zip';

export const privacyRoutes = [
  route('GET /me/export', {
    summary: 'A zip of everything that the caller owns: JSON, CSV and photos',
    access: 'signedIn',
    async handle({ services, caller, response, limit }) {
      await limit('export', caller.id);
      response.attachment(exportFileName(localDate(services.now(), 'UTC'))).set('Cache-Control', 'no-store');
      await pipeline(zipOf(exportOf(services, caller.id)), response).catch((error: NodeJS.ErrnoException) => {
        // The connection has been cut, so nobody takes half a zip for the whole. Hanging up is no fault.
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') services.reportError(error);
      });
    },
  }),

  route('DELETE /me', {
    summary: 'Lock and hide the account at once, and queue the purge of all its data (202)',
    access: 'signedIn',
    reply: z.object({}),
    async handle({ services, caller, response }) {
      await services.transact((tx) => closeAccount(tx, caller));
      response.status(202);
      return {};
    },
  }),

  route('POST /auth/deleted', {
    summary: 'Whether an account was deleted. A signed-out device asks before it wipes the copy that it kept',
    access: 'anyone',
    body: z.object({ userId: id }),
    reply: z.object({ deleted: z.boolean() }),
    handle: async ({ services, body }) => ({ deleted: await wasDeleted(services, body.userId) }),
  }),
];
