import { useSyncExternalStore } from 'react';
import { useAccount } from '@/context/account';
import { MINUTE_MS } from '@/domain/calendar';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The server's time, rounded down to a step. The view is drawn again only as that changes. */
export function useNow(stepMs = MINUTE_MS): number {
  const { store } = useAccount();
  return useSyncExternalStore(everySecond, () => Math.floor(store.now() / stepMs) * stepMs);
}
