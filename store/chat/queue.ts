import type { Outgoing } from '@/domain/chat/message';
import { hasProblem, isPassing, problemIn, type Problem } from '@/domain/problem';
import { backoffMs } from '@/services/backoff';
import { createTurns } from '@/services/in-turn';
import type { AccountStore } from '../account-store';
import type { Drafts } from '../drafts';

/** A message that the server has yet to take. With a `problem`, it was refused. */
export interface QueuedMessage extends Omit<Outgoing, 'imageKey'> {
  /** The file is kept with her photos, under the `clientId`. */
  hasImage: boolean;
  order: number;
  problem?: Problem;
}

export const messageDraft = (clientId: string): `message/${string}` => `message/${clientId}`;

/** Oldest first. */
export function queuedMessages(drafts: Partial<Drafts>): QueuedMessage[] {
  return Object.keys(drafts)
    .filter((name): name is `message/${string}` => name.startsWith(messageDraft('')))
    .flatMap((name) => drafts[name] ?? [])
    .sort((a, b) => a.order - b.order);
}

const mayPass = (problem: Problem): boolean =>
  isPassing(problem) || ['rateLimited', 'unauthorized', 'noCoach'].includes(problem.code);

interface Carrier {
  isReady(): boolean;
  uploadImage(clientId: string): Promise<string>;
  /** Resolves on the server's ack. */
  deliver(message: Outgoing): Promise<void>;
}

/** Sends one message at a time, so that they arrive in the order written. A refused one waits apart. */
export function createMessageQueue(store: AccountStore, carrier: Carrier): { send(): void; stop(): void } {
  const inTurn = createTurns();
  const uploaded = new Map<string, string>();
  let failures = 0;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendOne({ clientId, threadId, body, hasImage }: QueuedMessage): Promise<void> {
    const earlierKey = uploaded.get(clientId);
    try {
      const imageKey = hasImage ? (earlierKey ?? (await carrier.uploadImage(clientId))) : null;
      if (imageKey) uploaded.set(clientId, imageKey);
      await carrier.deliver({ clientId, threadId, body, imageKey });
      await store.changeDraft(messageDraft(clientId), () => undefined);
    } catch (error) {
      const problem = problemIn(error);
      if (mayPass(problem)) throw error;
      // The server drops an upload that has waited a day, so that one goes again.
      if (!earlierKey || !hasProblem(error, 'notFound'))
        await store.changeDraft(messageDraft(clientId), (draft) => draft && { ...draft, problem });
    }
    uploaded.delete(clientId);
  }

  async function sendAll(): Promise<void> {
    clearTimeout(retry);
    try {
      while (!stopped && carrier.isReady()) {
        const next = queuedMessages(store.redux.getState().drafts).find(({ problem }) => !problem);
        if (!next) break;
        await sendOne(next);
        failures = 0;
      }
    } catch (error) {
      // The server says when she is given a coach.
      if (!stopped && !hasProblem(error, 'noCoach')) retry = setTimeout(send, backoffMs(failures++));
    }
  }

  const send = (): void => void inTurn(sendAll);
  return {
    send,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
