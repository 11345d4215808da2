import { observable } from '@/services/observable';

const TELL_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

export interface Typing {
  /** Call it on every key. It tells the other person only now and then. */
  announce(threadId: string): void;
  /** The other person is typing, or has just finished. */
  hear(threadId: string, isTyping: boolean): void;
  isTyping(threadId: string): boolean;
  subscribe(listener: () => void): () => void;
}

export function createTyping(tell: (threadId: string) => void): Typing {
  const expiries = observable(new Map<string, ReturnType<typeof setTimeout>>());
  let told = { threadId: '', at: 0 };

  function hear(threadId: string, isTyping: boolean): void {
    const next = new Map(expiries.get());
    clearTimeout(next.get(threadId));
    if (isTyping)
      next.set(
        threadId,
        setTimeout(() => hear(threadId, false), SHOWN_FOR_MS),
      );
    else next.delete(threadId);
    expiries.set(next);
  }

  return {
    hear,
    announce(threadId) {
      if (threadId === told.threadId && Date.now() - told.at < TELL_EVERY_MS) return;
      told = { threadId, at: Date.now() };
      tell(threadId);
    },
    isTyping: (threadId) => expiries.get().has(threadId),
    subscribe: expiries.subscribe,
  };
}
