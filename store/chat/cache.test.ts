import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createChatCache, messagesKey } from './cache';

const message = (id, seq) => ({ id, seq, threadId: 'thread', readAt: null });

test('messages that a restore has lost make way for new ones, but one that outran the page stays', async () => {
  const queries = new QueryClient();
  queries.setQueryData(messagesKey('thread'), [
    message('lost too', 3),
    message('lost', 2),
    message('old', 1),
  ]);
  const cache = createChatCache(queries, {
    async request() {
      cache.addMessage(message('live', 3));
      return { items: [message('new', 2), message('old', 1)] };
    },
  });
  expect((await cache.fetchPage('thread')).map(({ id }) => id)).toEqual(['live', 'new', 'old']);
});
