import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAccount, useAccountState, useMe } from '@/context/account';
import type { Message } from '@/domain/chat/message';
import { messagesKey } from '@/store/chat/cache';
import { queuedMessages, type QueuedMessage } from '@/store/chat/queue';

export function useMessages(threadId: string | null): UseQueryResult<Message[]> {
  const { chat } = useAccount();
  return useQuery({
    queryKey: messagesKey(threadId ?? ''),
    queryFn: threadId ? () => chat.fetchPage(threadId) : skipToken,
    // A frame makes the copy look fresh, even where something was missed before it.
    staleTime: 0,
    meta: { keep: useMe().role === 'member' },
  });
}

export const useQueuedMessages = (): QueuedMessage[] =>
  useAccountState(({ drafts }) => queuedMessages(drafts), shallowEqual);

export function useIsTyping(threadId: string | null): boolean {
  const { typing } = useAccount().chat;
  return useSyncExternalStore(typing.subscribe, () => typing.isTyping(threadId ?? ''));
}

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A message counts as read only while its thread is in front of her. */
export function useMarkRead(messages: readonly Message[]): void {
  const { chat, userId } = useAccount();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const latest = messages.find(({ senderId }) => senderId !== userId);
  useEffect(() => {
    if (latest && !latest.readAt && isFocused && isActive) chat.markRead(latest);
  }, [chat, latest, isFocused, isActive]);
}
