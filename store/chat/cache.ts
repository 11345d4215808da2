import type { QueryClient } from '@tanstack/react-query';
import { lostFrom, mergeMessages, unbroken, withReceipt } from '@/domain/chat/history';
import type { Message, Receipt } from '@/domain/chat/message';
import type { AccountApi } from '@/services/account-api';

export const THREADS_KEY = ['threads'];
export const messagesKey = (threadId: string): string[] => ['threads', threadId, 'messages'];

export interface ChatCache {
  /** The newest page, or the one before `seq`, joined to what is held. */
  fetchPage(threadId: string, beforeSeq?: number): Promise<Message[]>;
  loadOlder(threadId: string): Promise<void>;
  addMessage(message: Message): void;
  addReceipt(receipt: Receipt): void;
}

/** Keeps the query cache's threads in step with the socket. */
export function createChatCache(queries: QueryClient, api: Pick<AccountApi, 'request'>): ChatCache {
  const held = (threadId: string): Message[] => queries.getQueryData(messagesKey(threadId)) ?? [];
  const refetch = (queryKey: string[]): void => void queries.invalidateQueries({ queryKey, exact: true });

  async function fetchPage(threadId: string, after?: number): Promise<Message[]> {
    const path = `/threads/${threadId}/messages`;
    const asked = held(threadId);
    const { items } = await api.request<{ items: Message[] }>('GET', path, undefined, { params: { after } });
    const lost = after === undefined ? lostFrom(asked, items) : [];
    return unbroken(
      mergeMessages(
        held(threadId).filter(({ id }) => !lost.includes(id)),
        items,
      ),
    );
  }

  return {
    fetchPage,
    async loadOlder(threadId) {
      queries.setQueryData(messagesKey(threadId), await fetchPage(threadId, held(threadId).at(-1)?.seq));
    },
    addMessage(message) {
      const { threadId, seq } = message;
      const before = held(threadId);
      queries.setQueryData(messagesKey(threadId), mergeMessages(before, [message]));
      if (seq > (before[0]?.seq ?? 0) + 1) refetch(messagesKey(threadId));
      refetch(THREADS_KEY);
    },
    addReceipt(receipt) {
      const key = messagesKey(receipt.threadId);
      queries.setQueryData<Message[]>(key, (history) => history && withReceipt(history, receipt));
      refetch(THREADS_KEY);
    },
  };
}
