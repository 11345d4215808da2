import { EventEmitter } from 'node:events';
import type { ServerFrame } from '@/domain/sync';

/** Hints only: each listener also catches up by itself, so a lost event delays nothing for long. */
export type ServerEvent =
  /** Without a `userId` the frame goes to everyone. */
  | { type: 'frame'; userId?: string; exceptSocket?: string; frame: ServerFrame }
  | { type: 'revoked'; signInId: string }
  | { type: 'jobQueued'; runAt: number }
  /** This server was cut off from the others for a while. */
  | { type: 'missed' };

export interface EventBus {
  publish(event: ServerEvent): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

export function createLocalBus(): EventBus {
  const emitter = new EventEmitter<{ event: [ServerEvent] }>().setMaxListeners(0);
  return {
    publish: (event) => void emitter.emit('event', event),
    subscribe: (listener) => void emitter.on('event', listener),
    close: async () => void emitter.removeAllListeners(),
  };
}
