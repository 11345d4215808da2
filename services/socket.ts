import type { ClientFrame } from '@/domain/chat/frames';
import { serverFrameSchema, SOCKET_UNAUTHORIZED, type ServerFrame } from '@/domain/sync';
import type { AccountApi } from './account-api';
import { backoffMs } from './backoff';

export interface Socket {
  isReady(): boolean;
  /** A frame is dropped unless the socket is ready. */
  send(frame: ClientFrame): void;
  /** Gives up the present connection, or the wait for the next, and connects at once. */
  restart(): void;
  /** For good. */
  close(): void;
}

/** Keeps a socket open, reconnecting with backoff. */
export function keepSocket(
  serverUrl: string,
  api: Pick<AccountApi, 'accessToken'>,
  onFrame: (frame: ServerFrame) => void,
): Socket {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let ready = false;
  let closed = false;
  /** Only the latest attempt is listened to. */
  let attempts = 0;

  function drop(): void {
    attempts++;
    ready = false;
    clearTimeout(retry);
    socket?.close();
  }

  function reconnect(refusedToken?: string): void {
    drop();
    retry = setTimeout(() => void connect(refusedToken), backoffMs(failures++));
  }

  async function connect(refusedToken?: string): Promise<void> {
    const attempt = attempts;
    const token = await api.accessToken(refusedToken).catch(() => undefined);
    if (attempt !== attempts) return;
    if (token === undefined) return reconnect(refusedToken);
    const opened = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    socket = opened;
    opened.onopen = () =>
      opened.readyState === opened.OPEN && opened.send(JSON.stringify({ type: 'auth', token }));
    // A close always follows.
    opened.onerror = () => undefined;
    opened.onclose = ({ code }) =>
      attempt === attempts && reconnect(code === SOCKET_UNAUTHORIZED ? token : undefined);
    opened.onmessage = ({ data }) => {
      // A newer server may send frames that this version does not know.
      const frame = serverFrameSchema.safeParse(JSON.parse(String(data))).data;
      if (!frame || attempt !== attempts) return;
      if (frame.type === 'ready') [ready, failures] = [true, 0];
      onFrame(frame);
    };
  }

  const isReady = (): boolean => ready && socket?.readyState === WebSocket.OPEN;
  void connect();
  return {
    isReady,
    send: (frame) => void (isReady() && socket?.send(JSON.stringify(frame))),
    restart() {
      drop();
      if (!closed) void connect();
    },
    close() {
      closed = true;
      drop();
    },
  };
}
