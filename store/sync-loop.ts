import { problemIn } from '@/domain/problem';
import { backoffMs } from '@/services/backoff';
import type { StoreContext } from './context';
import { syncEnded } from './state';
import { syncRound } from './sync-round';

export interface SyncLoop {
  /** Resolves when there is nothing left to send or fetch, or when a try has failed. It never rejects. */
  sync(): Promise<void>;
  stop(): void;
}

/** Keeps one request in flight at a time, and retries for ever. */
export function createSyncLoop(context: StoreContext): SyncLoop {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    clearTimeout(retry);
    try {
      while (wanted && !stopped) {
        wanted = false;
        if (await syncRound(context)) wanted = true;
        failures = 0;
        context.redux.dispatch(syncEnded(null));
      }
    } catch (error) {
      context.redux.dispatch(syncEnded(problemIn(error)));
      if (!stopped) retry = setTimeout(sync, wanted ? 0 : backoffMs(failures++));
    } finally {
      running = undefined;
    }
  }

  function sync(): Promise<void> {
    if (stopped) return Promise.resolve();
    wanted = true;
    return (running ??= run());
  }

  return {
    sync,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
