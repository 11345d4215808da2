import { useLayoutEffect, useSyncExternalStore } from 'react';

let count = 0;
const listeners = new Set<() => void>();

function add(change: number): void {
  count += change;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useCountAsOpen(): void {
  useLayoutEffect(() => {
    add(1);
    return () => add(-1);
  }, []);
}

/** For a dialog that opens by itself, and so must wait its turn. */
export const useIsDialogOpen = (): boolean => useSyncExternalStore(subscribe, () => count > 0);
