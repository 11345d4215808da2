import type { QueryClient } from '@tanstack/react-query';
import { messageSchema, type Message } from '@/domain/chat/message';
import { refuse } from '@/domain/problem';
import type { ServerFrame } from '@/domain/sync';
import type { AccountApi } from '@/services/account-api';
import type { PhotoFiles } from '@/services/photo-files-types';
import { refuseStorage } from '@/services/refuse-storage';
import type { Socket } from '@/services/socket';
import { upload } from '@/services/upload';
import type { AccountStore } from '../account-store';
import { createAcks } from './acks';
import { createChatCache, type ChatCache } from './cache';
import { createMessageQueue, messageDraft, queuedMessages } from './queue';
import { createTyping, type Typing } from './typing';

/** What is in a composer. */
export interface Writing {
  text: string;
  imageUri?: string;
}

export interface Chat extends Pick<ChatCache, 'fetchPage' | 'loadOlder'> {
  /** Resolves once the message is safe on this device; sending follows. A member passes null, for her present coach. */
  send(threadId: string | null, writing: Writing): Promise<void>;
  retry(clientId: string): Promise<void>;
  discard(clientId: string): Promise<void>;
  markRead(message: Message): void;
  typing: Typing;
  /** Each composer's contents, held while she looks at another screen. */
  unfinished: Map<string | null, Writing>;
  /** Gives it the socket to use, or none. Every frame then goes to `receive`. */
  attach(socket: Socket | undefined): void;
  receive(frame: ServerFrame): void;
  close(): void;
}

interface Parts {
  userId: string;
  store: AccountStore;
  queries: QueryClient;
  api: AccountApi;
  files: PhotoFiles;
  newId(): string;
}

export function openChat({ userId, store, queries, api, files, newId }: Parts): Chat {
  let socket: Socket | undefined;
  const controller = new AbortController();
  const cache = createChatCache(queries, api);
  const typing = createTyping((threadId) => socket?.send({ type: 'typing', threadId }));
  // A connection can die without closing.
  const acks = createAcks(() => socket?.restart());
  /** By thread, the latest message that she has seen. They are told again on every connection. */
  const seen = new Map<string, string>();

  const queue = createMessageQueue(store, {
    isReady: () => socket?.isReady() ?? false,
    async uploadImage(clientId) {
      const { file } = (await files.open(clientId)) ?? refuse('notAPhoto');
      const transfer = { signal: controller.signal, onProgress: () => undefined };
      return (await upload(api, file, transfer, 'chatImage')).key;
    },
    deliver(message) {
      if (!socket?.isReady()) refuse('offline');
      const acked = acks.waitFor(message.clientId);
      socket.send({ type: 'message.send', ...message });
      return acked;
    },
  });

  function receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      acks.failAll({ code: 'offline' });
      for (const messageId of seen.values()) socket?.send({ type: 'read', messageId });
    }
    if (frame.type === 'ready' || frame.type === 'stale') queue.send();
    else if (frame.type === 'typing') typing.hear(frame.threadId, true);
    else if (frame.type === 'read') cache.addReceipt(frame);
    else if (frame.type === 'error') acks.answer(frame.clientId ?? '', frame.error);
    else if (frame.type === 'message.ack' || frame.type === 'message.new') {
      cache.addMessage(messageSchema.parse(frame));
      if (frame.senderId === userId) acks.answer(frame.clientId);
      else typing.hear(frame.threadId, false);
    }
  }

  return {
    fetchPage: cache.fetchPage,
    loadOlder: cache.loadOlder,
    typing,
    unfinished: new Map(),
    receive,
    attach: (next) => void (socket = next),
    async send(threadId, { text, imageUri }) {
      const clientId = newId();
      if (imageUri) await files.adopt(clientId, imageUri).catch(refuseStorage);
      await store.changeDraft(messageDraft(clientId), () => {
        const latest = queuedMessages(store.redux.getState().drafts).at(-1)?.order ?? 0;
        const order = Math.max(store.now(), latest + 1);
        return { clientId, threadId, body: text || null, hasImage: Boolean(imageUri), order };
      });
      queue.send();
    },
    async retry(clientId) {
      await store.changeDraft(messageDraft(clientId), (draft) => draft && { ...draft, problem: undefined });
      queue.send();
    },
    async discard(clientId) {
      await store.changeDraft(messageDraft(clientId), () => undefined);
      await files.removeWhere((id) => id === clientId);
    },
    markRead({ id, threadId }) {
      seen.set(threadId, id);
      socket?.send({ type: 'read', messageId: id });
    },
    close() {
      queue.stop();
      controller.abort();
      acks.failAll({ code: 'offline' });
    },
  };
}
