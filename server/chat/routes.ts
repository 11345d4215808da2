import { z } from 'zod';
import { MESSAGE_PAGE, messageSchema, threadSchema } from '@/domain/chat/message';
import { whole } from '@/domain/fields';
import { listOf, pageQuery, toPage } from '../http/paging';
import { route } from '../http/route';
import { toMessage } from './tables';
import { findThread, listThreads } from './threads';

export const chatRoutes = [
  route('GET /threads', {
    summary: "The caller's chats, each with its latest message and unread count",
    access: 'signedIn',
    query: pageQuery,
    reply: listOf(threadSchema),
    handle: async ({ services, caller, query: { after = '', limit } }) =>
      toPage(await listThreads(services.db, caller.id, after, limit + 1), limit, ({ id }) => id),
  }),

  route('GET /threads/:threadId/messages', {
    summary: 'Messages, newest first. They are sent over /ws',
    access: 'signedIn',
    query: z.object({
      limit: pageQuery.shape.limit.unwrap().default(MESSAGE_PAGE),
      after: z.coerce
        .number()
        .pipe(whole(1, Number.MAX_SAFE_INTEGER))
        .default(Number.MAX_SAFE_INTEGER)
        .describe('The `next` of the page before, which is the `seq` of its last message.'),
    }),
    reply: listOf(messageSchema),
    async handle({ services: { db }, caller, params, query: { after, limit } }) {
      const thread = await findThread(db, caller.id, params.threadId);
      const rows = await db
        .selectFrom('message')
        .selectAll()
        .where('threadId', '=', thread.id)
        .where('seq', '<', after)
        .orderBy('seq', 'desc')
        .limit(limit + 1)
        .execute();
      return toPage(rows.map(toMessage), limit, ({ seq }) => String(seq));
    },
  }),
];
