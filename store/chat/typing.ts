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
  const expiries = new Map<string, ReturnType<typeof setTimeout>>();
  const typingIn = observable<string[]>([]);
  let told = { threadId: '', at: 0 };

  function hear(threadId: string, isTyping: boolean): void {
    clearTimeout(expiries.get(threadId));
    if (isTyping)
      expiries.set(
        threadId,
        setTimeout(() => hear(threadId, false), SHOWN_FOR_MS),
      );
    else expiries.delete(threadId);
    typingIn.set([...expiries.keys()]);
  }

  return {
    hear,
    announce(threadId) {
      if (threadId === told.threadId && Date.now() - told.at < TELL_EVERY_MS) return;
      told = { threadId, at: Date.now() };
      tell(threadId);
    },
    isTyping: (threadId) => typingIn.get().includes(threadId),
    subscribe: typingIn.subscribe,
  };
}
