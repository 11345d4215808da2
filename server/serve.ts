import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { HOUR_MS } from '@/domain/calendar';
import { mailLinkJob } from './auth/links';
import { serveSocket } from './events/socket';
import { setUpApp } from './http/app';
import { answerClientError } from './http/client-errors';
import { messageClassesFor } from './http/message-classes';
import { stoppable } from './http/stoppable';
import { runJobs } from './jobs/runner';
import { sweepMediaJob } from './media/uploads';
import { targetBasisJob } from './nutrition/basis';
import { keepRostersReady } from './plans/roster';
import { purgeAccountJob } from './privacy/deletion';
import { clearRoomJob } from './rooms/presence';
import { deriveEveryoneJob, deriveJob } from './records/derive';
import { ROUTES } from './routes';
import type { Services } from './services';
import { sessionTimeoutJob } from './sessions/bookings';
import { OperatorError, publicUrlOf } from './settings';

const JOBS = [
  mailLinkJob,
  deriveJob,
  targetBasisJob,
  purgeAccountJob,
  deriveEveryoneJob,
  sessionTimeoutJob,
  clearRoomJob,
  sweepMediaJob,
];
// Longer than a proxy keeps an idle connection, so that it never sends a request down one that is closing.
const KEEP_ALIVE_MS = 125_000;
// Node's own five minutes would cut off a large video on a slow line.
const LONGEST_REQUEST_MS = HOUR_MS;

export interface RunningServer {
  port: number;
  /** Lets requests and jobs in progress finish, then closes the services too. */
  stop(): Promise<void>;
}

export async function serve(services: Services, webFolder: string): Promise<RunningServer> {
  const { HOST, PORT } = services.settings;
  const app = express();
  const server = createServer({
    ...messageClassesFor(app),
    requestTimeout: LONGEST_REQUEST_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
  }).listen(PORT, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    await services.close();
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT}. Set another PORT or HOST. (${String(error)})`);
  }
  // With PORT=0 the port is known only now.
  const { port } = server.address() as AddressInfo;
  services.publicUrl = publicUrlOf({ ...services.settings, PORT: port });

  const stopRequests = stoppable(server);
  setUpApp(app, services, ROUTES, webFolder);
  server.on('request', app);
  server.on('clientError', answerClientError);
  const stopSocket = serveSocket(server, services);
  const stopJobs = runJobs(services, JOBS);
  const stopRosters = keepRostersReady(services);

  return {
    port,
    async stop() {
      await Promise.all([stopRequests(), stopSocket(), stopJobs(), stopRosters()]);
      await services.close();
    },
  };
}
