import { localDate, localTime, type IsoDate } from '@/domain/calendar';
import { readUpTo } from '@/domain/chat/history';
import type { Message } from '@/domain/chat/message';
import type { Problem } from '@/domain/problem';
import type { QueuedMessage } from '@/store/chat/queue';

/** One bubble. */
export interface Line {
  /** Her own keep their `clientId`, so that a bubble and its photo stay in place when the ack comes. */
  id: string;
  body: string | null;
  /** With no `storageKey`, it has yet to be uploaded. */
  image?: { storageKey?: string };
  /** Only her own have one. */
  status?: 'pending' | 'failed' | 'sent' | 'read';
  problem?: Problem;
  time?: string;
  /** Set on the first of each day. */
  opensDay?: IsoDate;
}

/** Newest first. */
export function toLines(
  messages: readonly Message[],
  queued: readonly QueuedMessage[],
  { userId, timeZone }: { userId: string; timeZone: string },
): Line[] {
  const read = readUpTo(messages, userId);
  const days = messages.map(({ sentAt }) => localDate(Date.parse(sentAt), timeZone));
  const sent = messages.map(({ id, clientId, senderId, seq, body, imageKey, sentAt }, index): Line => ({
    ...(senderId === userId ? { id: clientId, status: seq <= read ? 'read' : 'sent' } : { id }),
    body,
    image: imageKey ? { storageKey: imageKey } : undefined,
    time: localTime(Date.parse(sentAt), timeZone),
    opensDay: days[index] === days[index + 1] ? undefined : days[index],
  }));
  const waiting = queued
    .filter(({ clientId }) => !sent.some(({ id }) => id === clientId))
    .map(({ clientId, body, hasImage, problem }): Line => ({
      id: clientId,
      body,
      image: hasImage ? {} : undefined,
      status: problem ? 'failed' : 'pending',
      problem,
    }));
  return [...waiting.reverse(), ...sent];
}
