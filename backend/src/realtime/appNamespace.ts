import type { Server } from 'socket.io';
import type { ServiceContext } from '../services/context';
import type { AppEvent } from '../services/events';
import { loadCaller, verifyToken } from '../services/sessionService';
import { guardNamespace } from './credentials';

const getStaffChannel = (hotelId: string) => `hotel:${hotelId}:staff`;

/** A user has at most one `checked_in` stay, and this room receives that stay's events. */
const getStayChannel = (userId: string) => `guest:${userId}:stay`;

export function createAppNamespace(server: Server, context: ServiceContext) {
  const namespace = server.of('/');
  const guard = guardNamespace(namespace, context.logger, async (token) => {
    const caller = await loadCaller(
      context,
      verifyToken(context, token),
      context.database.backgroundPool,
    );
    return {
      credential_id: caller.session_id,
      channel: caller.hotel_id ? getStaffChannel(caller.hotel_id) : getStayChannel(caller.user_id),
      expiresAtMs: Date.parse(caller.expires_at),
    };
  });

  function emitEvent({ hotel_id, guest_user_id, name, payload }: AppEvent): void {
    const channels = [];
    if (hotel_id) channels.push(getStaffChannel(hotel_id));
    if (guest_user_id) channels.push(getStayChannel(guest_user_id));
    // Skips the encoding for an absent audience. An empty list would address every socket.
    if (channels.some((channel) => namespace.adapter.rooms.has(channel)))
      namespace.to(channels).emit(name, payload);
  }

  function closeTransports(): void {
    for (const socket of namespace.sockets.values()) socket.conn.close();
  }

  return { ...guard, emitEvent, closeTransports };
}
