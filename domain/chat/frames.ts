import { z } from 'zod';
import { id } from '../fields';
import type { Problem } from '../problem';
import { messageSchema, receiptSchema } from './message';

/** A frame that fails this closes its socket. What a message holds is checked later, and gets an answer. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  z.looseObject({ type: z.literal('message.send'), clientId: id }),
  z.object({ type: z.literal('typing'), threadId: id }),
  z.object({ type: z.literal('read'), messageId: id }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const CHAT_FRAMES = [
  /** To the socket that sent the message, each time that it does. */
  messageSchema.extend({ type: z.literal('message.ack') }),
  /** To every other socket of both people, once. */
  messageSchema.extend({ type: z.literal('message.new') }),
  z.object({ type: z.literal('typing'), threadId: id }),
  receiptSchema.extend({ type: z.literal('read') }),
  /** The listener's frame was refused. For a message, it has the `clientId`. */
  z.object({ type: z.literal('error'), clientId: id.optional(), error: z.custom<Problem>() }),
] as const;
