import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { clientFrameSchema } from '@/domain/chat/frames';
import { problemIn } from '@/domain/problem';
import { SOCKET_UNAUTHORIZED, socketAuthSchema } from '@/domain/sync';
import { authenticate, endedAmong } from '../auth/sign-ins';
import { answerFrame, type Speaker } from '../chat/frames';
import { toApiError } from '../http/errors';
import type { Services } from '../services';
import { readFrame, send, takeInOrder } from './frames';

const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_SOCKETS_EACH = 50;
const AUTH_DEADLINE_MS = 10_000;
export const HEARTBEAT_MS = 30_000;
const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;
const SERVICE_RESTART = 1012;
const TRY_AGAIN_LATER = 1013;

type Listener = Speaker & { signInId: string };

/** Serves `/ws`, and returns the function that stops it. */
export function serveSocket(server: Server, services: Services): () => Promise<void> {
  const sockets = new WebSocketServer({ noServer: true, path: '/ws', maxPayload: MAX_FRAME_BYTES });
  /** For each user, her open sockets. */
  const listeners = new Map<string, Map<WebSocket, Listener>>();
  const awaitingPong = new WeakSet<WebSocket>();
  /** What these have sent and is still waiting is dropped. A sender who merely hangs up is still heard. */
  const dismissed = new WeakSet<WebSocket>();
  const underWay = new Set<Promise<unknown>>();
  const mostSockets = MAX_SOCKETS_EACH * Math.max(1, services.settings.RATE_LIMIT_SCALE);
  let stopped = false;

  function dismiss(socket: WebSocket, code: number, reason?: string): undefined {
    dismissed.add(socket);
    socket.close(code, reason);
  }

  async function admit(socket: WebSocket, data: RawData): Promise<Listener | undefined> {
    const auth = readFrame(socketAuthSchema, data);
    if (!auth) return dismiss(socket, POLICY_VIOLATION, 'The first frame must be {type: "auth", token}.');
    const caller = await authenticate(services, auth.token);
    if (!caller) return dismiss(socket, SOCKET_UNAUTHORIZED);
    const listener = { userId: caller.id, signInId: caller.signInId, socketId: randomUUID() };
    if (socket.readyState !== socket.OPEN) return listener;

    const own = listeners.get(caller.id) ?? new Map<WebSocket, Listener>();
    if (own.size >= mostSockets)
      return dismiss(socket, TRY_AGAIN_LATER, 'This account has too many sockets open.');
    listeners.set(caller.id, own.set(socket, listener));
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) listeners.delete(caller.id);
    });
    send(socket, { type: 'ready' });
    return listener;
  }

  async function answer(socket: WebSocket, speaker: Speaker, data: RawData): Promise<void> {
    const frame = readFrame(clientFrameSchema, data);
    if (!frame) return dismiss(socket, POLICY_VIOLATION, 'That frame is malformed.');
    try {
      const reply = await answerFrame(services, services.limit, speaker, frame);
      if (reply) send(socket, reply);
    } catch (error) {
      const problem = problemIn(error);
      if (problem.code === 'serverError') services.reportError(error);
      const clientId = frame.type === 'message.send' ? frame.clientId : undefined;
      send(socket, { type: 'error', clientId, error: toApiError(problem) });
    }
  }

  function welcome(socket: WebSocket): void {
    const deadline = setTimeout(() => dismiss(socket, SOCKET_UNAUTHORIZED), AUTH_DEADLINE_MS);
    let listener: Listener | undefined;
    // ws has already closed the socket when it reports a bad or oversized frame.
    socket.on('error', (error) => services.log.debug({ reason: error.message }, 'Socket closed'));
    socket.on('pong', () => awaitingPong.delete(socket));
    socket.once('close', () => clearTimeout(deadline));
    takeInOrder(
      socket,
      async (data) => {
        clearTimeout(deadline);
        if (stopped || dismissed.has(socket)) return;
        const work = listener
          ? answer(socket, listener, data)
          : admit(socket, data).then((admitted) => (listener = admitted));
        underWay.add(work);
        await work.finally(() => underWay.delete(work));
      },
      (error) => {
        services.reportError(error);
        dismiss(socket, INTERNAL_ERROR);
      },
    );
  }

  const everyListener = (): [WebSocket, Listener][] => [...listeners.values()].flatMap((own) => [...own]);

  function dismissEnded(signInIds: Set<string>): void {
    for (const [socket, { signInId }] of everyListener())
      if (signInIds.has(signInId)) dismiss(socket, SOCKET_UNAUTHORIZED);
  }

  server.on('upgrade', (request, stream, head) => sockets.handleUpgrade(request, stream, head, welcome));

  services.events.subscribe((event) => {
    if (event.type === 'frame') {
      const audience = event.userId ? [listeners.get(event.userId)] : listeners.values();
      for (const own of audience)
        own?.forEach(({ socketId }, socket) => socketId !== event.exceptSocket && send(socket, event.frame));
    } else if (event.type === 'revoked') {
      dismissEnded(new Set([event.signInId]));
    } else if (event.type === 'missed') {
      // Connecting again checks her token afresh, and makes the app catch up.
      for (const socket of sockets.clients) dismiss(socket, SERVICE_RESTART);
    }
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
    // The server that ended a sign-in may have died before it could say so.
    const signInIds = everyListener().map(([, { signInId }]) => signInId);
    endedAmong(services, signInIds).then(dismissEnded, services.reportError);
  }, HEARTBEAT_MS);

  return async () => {
    stopped = true;
    clearInterval(heartbeat);
    sockets.close();
    await Promise.allSettled(underWay);
    for (const socket of sockets.clients) socket.terminate();
  };
}
