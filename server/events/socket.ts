import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { SOCKET_UNAUTHORIZED, socketAuthSchema, type ServerFrame } from '@/domain/sync';
import { authenticate } from '../auth/sign-ins';
import type { Services } from '../services';

const MAX_FRAME_BYTES = 64 * 1024;
const AUTH_DEADLINE_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;

const send = (socket: WebSocket, frame: ServerFrame): void => socket.send(JSON.stringify(frame));

function readToken(data: RawData): string | undefined {
  try {
    return socketAuthSchema.parse(JSON.parse(String(data))).token;
  } catch {
    return undefined;
  }
}

/** Serves `/ws`, and returns the function that stops it. */
export function serveSocket(server: Server, services: Services): () => void {
  const sockets = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_FRAME_BYTES });
  /** For each user, her open sockets and the sign-in behind each. */
  const listeners = new Map<string, Map<WebSocket, string>>();
  const awaitingPong = new WeakSet<WebSocket>();

  async function admit(socket: WebSocket, data: RawData): Promise<void> {
    const token = readToken(data);
    if (token === undefined)
      return socket.close(POLICY_VIOLATION, 'The first frame must be {type: "auth", token}.');
    const caller = await authenticate(services, token);
    if (!caller) return socket.close(SOCKET_UNAUTHORIZED);
    if (socket.readyState !== socket.OPEN) return;

    const own = listeners.get(caller.id) ?? new Map<WebSocket, string>();
    listeners.set(caller.id, own.set(socket, caller.signInId));
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) listeners.delete(caller.id);
    });
    send(socket, { type: 'ready' });
  }

  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const deadline = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED), AUTH_DEADLINE_MS);
      // ws has already closed the socket when it reports a bad or oversized frame.
      socket.on('error', (error) => services.log.debug({ reason: error.message }, 'Socket closed'));
      socket.on('pong', () => awaitingPong.delete(socket));
      socket.once('close', () => clearTimeout(deadline));
      socket.once('message', (data) => {
        clearTimeout(deadline);
        admit(socket, data).catch((error: unknown) => {
          services.reportError(error);
          socket.close(INTERNAL_ERROR);
        });
      });
    });
  });

  services.events.subscribe((event) => {
    if (event.type === 'frame') {
      const audience = event.userId ? [listeners.get(event.userId)] : listeners.values();
      for (const own of audience) own?.forEach((_, socket) => send(socket, event.frame));
    } else if (event.type === 'revoked') {
      for (const own of listeners.values()) {
        for (const [socket, signInId] of own)
          if (signInId === event.signInId) socket.close(SOCKET_UNAUTHORIZED);
      }
    }
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) socket.terminate();
  };
}
