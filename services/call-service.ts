import { HEARTBEAT_MS } from '@/domain/meetings/room';
import { isPassing, problemIn, type Problem } from '@/domain/problem';
import type { Request } from './http';
import { createTurns } from './in-turn';
import { observable } from './observable';

export type CallState =
  | { status: 'idle' | 'joining' | 'connected' }
  /** While `waiting` it goes on trying by itself. */
  | { status: 'waiting' | 'refused'; problem: Problem };

/** What the app needs of a call vendor. */
export interface CallService {
  /** Leaves any other room first. How it went is in the state. */
  join(roomId: string): Promise<void>;
  leave(): Promise<void>;
  state(): CallState;
  /** Returns the function that stops listening. */
  onState(listener: (state: CallState) => void): () => void;
}

const willPass = (problem: Problem): boolean =>
  isPassing(problem) || ['roomNotOpen', 'notStarted', 'rateLimited'].includes(problem.code);

/** Carries no sound or picture. It holds her place in the server's room, so that others see that she is there. */
export function createLocalCallService(
  request: Request,
  watchConnection: (listener: () => void) => () => void,
): CallService {
  const state = observable<CallState>({ status: 'idle' });
  let stay: { path: string; stop(): void } | undefined;
  // Requests go one at a time, so that a slow heartbeat cannot put her back in a room that she has left.
  const inOrder = createTurns();

  function report(next: CallState): void {
    if (JSON.stringify(next) !== JSON.stringify(state.get())) state.set(next);
  }

  function leave(): Promise<void> {
    if (!stay) return Promise.resolve();
    const { path, stop } = stay;
    stay = undefined;
    stop();
    report({ status: 'idle' });
    // If this is lost, her place lapses by itself.
    return inOrder(() => request('DELETE', path).catch(() => undefined));
  }

  function join(roomId: string): Promise<void> {
    void leave();
    const path = `/rooms/${roomId}/presence`;
    let beating: Promise<void> | undefined;

    async function attend(): Promise<void> {
      if (stay !== own || state.get().status === 'refused') return;
      const problem = await request('PUT', path).then(() => undefined, problemIn);
      if (stay !== own) return;
      report(
        problem ? { status: willPass(problem) ? 'waiting' : 'refused', problem } : { status: 'connected' },
      );
    }
    const beat = (): Promise<void> => (beating ??= inOrder(attend).finally(() => (beating = undefined)));

    const timer = setInterval(() => void beat(), HEARTBEAT_MS);
    const stopWatching = watchConnection(() => void beat());
    const own = {
      path,
      stop() {
        clearInterval(timer);
        stopWatching();
      },
    };
    stay = own;
    report({ status: 'joining' });
    return beat();
  }

  return {
    join,
    leave,
    state: state.get,
    onState: (listener) => state.subscribe(() => listener(state.get())),
  };
}
