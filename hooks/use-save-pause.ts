import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import type { Stored } from '@/domain/records/history';
import { memberKey } from '@/store/stay-fresh';

/** A member's pause goes through her outbox, and so works offline. Her coach's goes straight to the server. */
export function useSavePause(): (pause: Stored<'planPause'>) => Promise<void> {
  const { api, store, queries } = useAccount();
  const { isOwn, userId } = useSubject();
  return async ({ id, ...value }) => {
    if (isOwn) return store.save({ type: 'planPause', id, value });
    await api.request('PUT', `/members/${userId}/pauses/${id}`, value);
    await queries.invalidateQueries({ queryKey: memberKey(userId) });
  };
}
