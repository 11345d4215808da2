import type { RawData, WebSocket } from 'ws';
import type { z } from 'zod';
import type { ServerFrame } from '@/domain/sync';

const MOST_WAITING_FRAMES = 20;
const MOST_UNSENT_BYTES = 8 * 2 ** 20;

export function send(socket: WebSocket, frame: ServerFrame): void {
  // A listener who has stopped reading would fill our memory. The app catches up when it connects again.
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

export function readFrame<Frame>(schema: z.ZodType<Frame>, data: RawData): Frame | undefined {
  try {
    return schema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Hands over a socket's frames one at a time, and stops reading from a sender who gets too far ahead. */
export function takeInOrder(
  socket: WebSocket,
  take: (data: RawData) => Promise<void>,
  onError: (error: unknown) => void,
): void {
  let last = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data) => {
    if (++waiting > MOST_WAITING_FRAMES) socket.pause();
    last = last
      .then(() => take(data))
      .catch(onError)
      .then(() => (--waiting === 0 ? socket.resume() : undefined));
  });
}
