import type { Message } from '@/domain/chat/message';

export type MessageRow = Omit<Message, 'sentAt' | 'readAt'> & { sentAt: number; readAt: number | null };

export function toMessage({ sentAt, readAt, ...row }: MessageRow): Message {
  return {
    ...row,
    sentAt: new Date(sentAt).toISOString(),
    readAt: readAt === null ? null : new Date(readAt).toISOString(),
  };
}
