import type { UseQueryResult } from '@tanstack/react-query';
import { useMe } from '@/context/account';
import type { Thread } from '@/domain/chat/message';
import { sum } from '@/domain/collections';
import { useList } from './use-server-data';

/** Only a member keeps a copy: what members write is not left on their coach's device. */
export const useThreads = (): UseQueryResult<Thread[]> =>
  useList('/threads', { keep: useMe().role === 'member' });

export const useUnreadCount = (): number => sum(useThreads().data?.map(({ unread }) => unread) ?? []);
