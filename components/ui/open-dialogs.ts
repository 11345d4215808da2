import { useLayoutEffect, useSyncExternalStore } from 'react';
import { observable } from '@/services/observable';

const count = observable(0);

export function useCountAsOpen(): void {
  useLayoutEffect(() => {
    count.set(count.get() + 1);
    return () => count.set(count.get() - 1);
  }, []);
}

/** For a dialog that opens by itself, and so must wait its turn. */
export const useIsDialogOpen = (): boolean => useSyncExternalStore(count.subscribe, () => count.get() > 0);
