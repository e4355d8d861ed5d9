import type { Server as HttpServer, IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { SECOND_MS } from '@stayfob/contracts';
import { Server, type Socket } from 'socket.io';
import type { ServiceContext } from '../services/context';
import type { ServerEvent } from '../services/events';
import { createValidationError } from '../utils/ApiError';
import { createAppNamespace } from './appNamespace';
import type { EventBus } from './EventBus';
import { createGatewayNamespace } from './gatewayNamespace';

/** Holds a heartbeat at its limits, so that a larger one is refused in its acknowledgement. */
const MAX_MESSAGE_BYTES = 2_000_000;

/** Node passes no upgrade request to Express, and Socket.IO drops other paths without a response. */
function refuseUnknownUpgrade(request: IncomingMessage, socket: Duplex): void {
  if (request.url?.startsWith('/socket.io/')) return;
  const error = createValidationError({
    path: '',
    message: 'only /socket.io/ accepts an Upgrade header; use plain HTTP/1.1',
  });
  const head = 'HTTP/1.1 400 Bad Request\r\nContent-Type: application/json\r\nConnection: close';
  socket.end(`${head}\r\n\r\n${JSON.stringify(error)}`, () => socket.destroy());
}

export function createSocketServer(
  httpServer: HttpServer,
  context: ServiceContext,
  eventBus: EventBus,
) {
  const server = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // With the default interval of 25 s, a dead link is detected within 35 s.
    pingTimeout: 10 * SECOND_MS,
  });
  httpServer.on('upgrade', refuseUnknownUpgrade);
  const appNamespace = createAppNamespace(server, context);
  const gatewayNamespace = createGatewayNamespace(server, context);

  const connections = new Set<Socket['conn']>();
  server.engine.on('connection', (connection: Socket['conn']) => {
    // Frees the upgrade request, which Socket.IO treats as optional and nothing here reads.
    Object.assign(connection, { request: null });
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  /** Unlike a disconnect, a closed transport makes clients reconnect, authenticate and refetch. */
  function closeTransports(): void {
    for (const connection of connections) connection.close();
  }

  function deliverEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'dispatch':
        return gatewayNamespace.emitCommand(event);
      case 'app':
        // Without LISTEN, a socket's session may have ended without this instance's knowledge.
        return eventBus.isListening ? appNamespace.emitEvent(event) : undefined;
      case 'resync':
        return appNamespace.closeTransports();
      case 'revocation':
        appNamespace.revokeCredential(event.credential_id);
        return gatewayNamespace.revokeCredential(event.credential_id);
    }
  }

  eventBus.on('event', deliverEvent).on('reconnect', closeTransports);

  return {
    disconnectExpiredSessions: () => appNamespace.disconnectExpired(context.clock.now()),
    async close(): Promise<void> {
      await gatewayNamespace.waitUntilIdle();
      closeTransports();
      // Events that arrived during the first wait.
      await gatewayNamespace.waitUntilIdle();
    },
  };
}
