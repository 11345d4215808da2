import type { ClientFrame } from '@/domain/chat/frames';
import { outgoingSchema } from '@/domain/chat/message';
import { parse } from '@/domain/problem';
import type { ServerFrame } from '@/domain/sync';
import type { Limiter } from '../http/rate-limits';
import type { Services } from '../services';
import { markRead, sendMessage } from './messages';
import { findThread } from './threads';

export interface Speaker {
  userId: string;
  socketId: string;
}

/** Acts on a frame, and gives the answer if it has one. */
export async function answerFrame(
  services: Services,
  limit: Limiter,
  { userId, socketId }: Speaker,
  frame: ClientFrame,
): Promise<ServerFrame | undefined> {
  await limit('signedIn', userId);
  switch (frame.type) {
    case 'message.send': {
      await limit('message', userId);
      const outgoing = parse(outgoingSchema, frame);
      const message = await services.transact((tx) => sendMessage(tx, userId, outgoing, socketId));
      return { type: 'message.ack', ...message };
    }
    case 'read':
      await services.transact((tx) => markRead(tx, userId, frame.messageId));
      return undefined;
    case 'typing': {
      const { otherId } = await findThread(services.db, userId, frame.threadId);
      if (otherId) services.events.publish({ type: 'frame', userId: otherId, frame });
      return undefined;
    }
  }
}
