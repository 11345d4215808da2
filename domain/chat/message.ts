import { z } from 'zod';
import { id, instant, optionalText, orNull, whole } from '../fields';
import { SPECIALTIES } from '../people/account';
import { failsWith } from '../problem';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE = 50;

export const messageText = optionalText(MAX_MESSAGE_LENGTH);

export const outgoingSchema = z
  .object({
    clientId: id,
    threadId: orNull(id).describe('A member may leave it out, to write to her present coach.'),
    body: orNull(messageText).transform((body) => body || null),
    imageKey: orNull(id),
  })
  .refine(({ body, imageKey }) => body !== null || imageKey !== null, {
    ...failsWith('required'),
    path: ['body'],
  });
export type Outgoing = z.output<typeof outgoingSchema>;

export const messageSchema = z.object({
  id,
  threadId: id,
  senderId: id,
  clientId: id,
  seq: whole(1, Number.MAX_SAFE_INTEGER).describe("Counts a thread's messages from 1, with no gaps."),
  body: z.string().nullable(),
  imageKey: id.nullable(),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.output<typeof messageSchema>;

export const threadSchema = z.object({
  id,
  memberId: id,
  coachId: id
    .nullable()
    .describe("Null once the coach has deleted her account. Only the member's messages remain."),
  name: z.string().nullable().describe("The other person's."),
  specialty: z.enum(SPECIALTIES).nullable(),
  isCurrent: z.boolean().describe('False for a former coach. Only the member can then read it.'),
  unread: z.number(),
  last: messageSchema.nullable(),
});
export type Thread = z.output<typeof threadSchema>;

/** Says that the reader has seen the other person's messages up to `seq`. */
export const receiptSchema = messageSchema
  .pick({ threadId: true, seq: true })
  .extend({ messageId: id, readerId: id, readAt: instant });
export type Receipt = z.output<typeof receiptSchema>;
