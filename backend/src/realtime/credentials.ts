import { MINUTE_MS } from '@stayfob/contracts';
import { LRUCache } from 'lru-cache';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import { classifyError } from '../utils/classifyError';
import type { Logger } from '../utils/logger';

export interface SocketIdentity {
  /** The id of the session or gateway key. */
  credential_id: string;
  /** The only Socket.IO room that the socket joins. */
  channel: string;
  expiresAtMs: number;
}

export type IdentifiedNamespace<Identity> = Namespace<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  Identity
>;
export type IdentifiedSocket<Identity> = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  Identity
>;

/** Authenticates a namespace's sockets, and disconnects each when its credential ends. */
export function guardNamespace<Identity extends SocketIdentity>(
  namespace: IdentifiedNamespace<Identity>,
  logger: Logger,
  authenticate: (token: unknown) => Promise<Identity>,
) {
  // A revocation can arrive after a handshake's database read and before its socket is registered.
  const revokedIds = new LRUCache<string, true>({ max: 10_000, ttl: MINUTE_MS });

  namespace.use((socket, next) => {
    authenticate(socket.handshake.auth.token).then(
      (identity) => {
        socket.data = identity;
        next();
      },
      (error: unknown) => next(new Error(classifyError(error, logger).reason)),
    );
  });

  namespace.on('connection', (socket) => {
    if (revokedIds.has(socket.data.credential_id)) socket.disconnect(true);
    else void socket.join(socket.data.channel);
  });

  function disconnectMatching(predicate: (socket: IdentifiedSocket<Identity>) => boolean): void {
    for (const socket of namespace.sockets.values()) if (predicate(socket)) socket.disconnect(true);
  }

  return {
    revokeCredential(credentialId: string): void {
      revokedIds.set(credentialId, true);
      disconnectMatching(({ data }) => data.credential_id === credentialId);
    },
    disconnectExpired(now: Date): void {
      disconnectMatching(({ data }) => data.expiresAtMs <= now.getTime());
    },
  };
}
