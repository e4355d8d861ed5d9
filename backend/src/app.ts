import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { COMMAND_TIMEOUT_MS, SECOND_MS } from '@stayfob/contracts';
import type { ServerConfig } from './config/environment';
import type { Database } from './database/Database';
import { createJobs } from './jobs/jobList';
import { startScheduler } from './jobs/scheduler';
import type { Mailer } from './mail/Mailer';
import { RequestTracker } from './middleware/RequestTracker';
import { EventBus } from './realtime/EventBus';
import { createSocketServer } from './realtime/socketServer';
import { createHttpApp } from './routes/httpApp';
import { waitForPendingCommands } from './services/commandQueryService';
import type { ServiceContext } from './services/context';
import type { Clock } from './utils/clock';
import { describeError, type Logger } from './utils/logger';

export interface ServerDependencies {
  config: ServerConfig;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

const DRAIN_TIMEOUT_MS = COMMAND_TIMEOUT_MS + SECOND_MS;
/** Longer than the 60 s idle timeout of common proxies, which would reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

/** Starts one instance: the HTTP API, both Socket.IO namespaces and the scheduled jobs. */
export async function startServer({ config, ...dependencies }: ServerDependencies) {
  const { database, logger } = dependencies;
  const events = new EventBus(database, logger);
  const context: ServiceContext = {
    ...dependencies,
    events,
    secretKey: createSecretKey(config.JWT_SECRET, 'utf8'),
  };
  const requestTracker = new RequestTracker();
  const httpApp = createHttpApp(config, context, requestTracker);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, httpApp);
  const socketServer = createSocketServer(httpServer, context, events);

  await events.connect();
  // The backlog holds the connections of guests who all reconnect after a restart.
  httpServer.listen({ host: config.HOST, port: config.PORT, backlog: 4096 });
  await once(httpServer, 'listening');
  const stopScheduler = startScheduler(
    [
      ...createJobs(context),
      {
        name: 'disconnectExpiredSessions',
        intervalMs: 3 * SECOND_MS,
        run: socketServer.disconnectExpiredSessions,
      },
    ],
    logger,
  );

  /** Refuses new requests, and keeps sockets open until each accepted command has a final status. */
  async function stop(drainTimeoutMs = DRAIN_TIMEOUT_MS): Promise<void> {
    const drainSignal = AbortSignal.timeout(drainTimeoutMs);
    httpServer.close();
    await requestTracker.drainRequests(drainSignal);
    await waitForPendingCommands(context, drainSignal).catch((error: unknown) => {
      logger.warn(`drain failed: ${describeError(error)}`);
    });
    await stopScheduler();
    await socketServer.close();
    httpServer.closeAllConnections();
    await events.close();
  }

  return { port: (httpServer.address() as AddressInfo).port, context, httpApp, stop };
}
