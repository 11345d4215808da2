import { refuse } from '@/domain/problem';
import { SYNC_VERSION, syncRequestSchema, type SyncReply } from '@/domain/sync';
import { MAX_PAGE } from '../http/paging';
import { route } from '../http/route';
import { readChanges } from '../records/read';
import { applyWrites } from './apply';
import { syncReplySchema } from './schemas';

export const syncRoutes = [
  route('POST /sync', {
    summary: "Apply the caller's writes in order, and get what changed after `cursor`",
    access: 'signedIn',
    body: syncRequestSchema,
    reply: syncReplySchema,
    async handle({ services, caller, body, limit }): Promise<SyncReply> {
      const { db, epoch, now, transact } = services;
      if (body.version !== SYNC_VERSION) refuse('unsupportedVersion', 'version');
      // These writes may refer to rows that a restore has lost, so the device must resend those first.
      if (body.epoch && body.epoch !== epoch) {
        return { results: [], changes: [], cursor: 0, hasMore: true, epoch, serverTime: now() };
      }
      if (body.writes.length > 0) await limit('write', caller.id, body.writes.length);
      const results =
        body.writes.length > 0 ? await transact((tx) => applyWrites(tx, caller.id, body.writes)) : [];
      return {
        results,
        ...(await readChanges(db, caller.id, body.cursor, MAX_PAGE)),
        epoch,
        serverTime: now(),
      };
    },
  }),
];
