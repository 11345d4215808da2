import { serverFrameSchema, SOCKET_UNAUTHORIZED, type ServerFrame } from '@/domain/sync';
import type { AccountApi } from './account-api';
import { backoffMs } from './backoff';

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it for good. */
export function keepSocket(
  serverUrl: string,
  api: Pick<AccountApi, 'accessToken'>,
  onFrame: (frame: ServerFrame) => void,
): () => void {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  function reconnect(refusedToken?: string): void {
    if (!closed)
      retry = setTimeout(
        () => connect(refusedToken).catch(() => reconnect(refusedToken)),
        backoffMs(failures++),
      );
  }

  async function connect(refusedToken?: string): Promise<void> {
    const token = await api.accessToken(refusedToken);
    if (closed) return;
    const opened = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    socket = opened;
    opened.onopen = () =>
      opened.readyState === opened.OPEN && opened.send(JSON.stringify({ type: 'auth', token }));
    opened.onclose = ({ code }) => reconnect(code === SOCKET_UNAUTHORIZED ? token : undefined);
    opened.onmessage = ({ data }) => {
      // A newer server may send frames that this version does not know.
      const frame = serverFrameSchema.safeParse(JSON.parse(String(data))).data;
      if (frame?.type === 'ready') failures = 0;
      if (frame && !closed) onFrame(frame);
    };
  }

  connect().catch(() => reconnect());
  return () => {
    closed = true;
    clearTimeout(retry);
    socket?.close();
  };
}
