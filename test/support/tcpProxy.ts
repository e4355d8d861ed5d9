import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

interface ProxiedConnection {
  sockets: Socket[];
  /** Everything that the client has sent. */
  requestText: string;
  /** Writes and closes that are not forwarded yet, in arrival order. */
  pendingOperations: (() => unknown)[];
}

/**
 * Forwards a loopback port to `target` until the test ends. A fault applies to open and new
 * connections until it is restored; with `marker`, only to those whose client has sent that text.
 */
export async function startTcpProxy(target: number | NetConnectOpts) {
  const connections = new Set<ProxiedConnection>();
  let fault: { kind: 'cut' | 'stall'; marker: string } | undefined;

  function forwardOperations(connection: ProxiedConnection) {
    if (!fault || !connection.requestText.includes(fault.marker)) {
      for (const runOperation of connection.pendingOperations.splice(0)) runOperation();
    } else if (fault.kind === 'cut') {
      connections.delete(connection);
      for (const socket of connection.sockets) socket.destroy();
    }
  }

  function setFault(newFault: typeof fault) {
    fault = newFault;
    connections.forEach(forwardOperations);
  }

  const server = createServer((client) => {
    const upstream = typeof target === 'number' ? connect(target, '127.0.0.1') : connect(target);
    const connection: ProxiedConnection = {
      sockets: [client, upstream],
      requestText: '',
      pendingOperations: [],
    };
    function enqueueOperation(operation: () => unknown) {
      connection.pendingOperations.push(operation);
      forwardOperations(connection);
    }
    function pipeSocket(source: Socket, destination: Socket) {
      source.setNoDelay();
      source.on('data', (chunk) => enqueueOperation(() => destination.write(chunk)));
      source.on('close', () => enqueueOperation(() => destination.end()));
      source.on('error', () => source.destroy());
    }
    client.on('data', (chunk) => (connection.requestText += chunk.toString('latin1')));
    pipeSocket(client, upstream);
    pipeSocket(upstream, client);
    connections.add(connection);
    forwardOperations(connection);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    setFault({ kind: 'cut', marker: '' });
  });

  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    cutConnections: (marker = '') => setFault({ kind: 'cut', marker }),
    /** Buffers the data of both directions, and closes nothing. */
    stallConnections: (marker = '') => setFault({ kind: 'stall', marker }),
    restoreConnections: () => setFault(undefined),
    countStalledConnections: () =>
      [...connections].filter(({ pendingOperations }) => pendingOperations.length > 0).length,
    /** Sends new connections to another instance, as a load balancer does. */
    setTargetPort: (targetPort: number) => void (target = targetPort),
  };
}

/** A proxy whose `url` replaces `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}
