import type { Server, ServerResponse } from 'node:http';

const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/** Gives a function that takes no more connections, and resolves when the requests under way have been answered. */
export function stoppable(server: Server): () => Promise<void> {
  const unanswered = new Set<ServerResponse>();
  // Tells a proxy not to send another request down the connection.
  const makeLast = (response: ServerResponse): void => {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  };
  server.on('request', (_request, response) => {
    if (!server.listening) makeLast(response);
    unanswered.add(response);
    response.once('close', () => unanswered.delete(response));
  });

  return async () => {
    unanswered.forEach(makeLast);
    const deadline = performance.now() + GRACE_MS;
    // Browsers and proxies also hold connections on which they have yet to send anything.
    const sweep = setInterval(() => {
      if (unanswered.size === 0 || performance.now() > deadline) server.closeAllConnections();
    }, SWEEP_MS);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(sweep);
  };
}
