import {
  GATEWAY_NAMESPACE,
  type GatewayAcknowledgement,
  type GatewayClientEvents,
} from '@stayfob/contracts';
import type { Server } from 'socket.io';
import type { ServiceContext } from '../services/context';
import type { DispatchEvent } from '../services/events';
import { authenticateGateway } from '../services/gatewayKeyService';
import { ApiError } from '../utils/ApiError';
import { classifyError } from '../utils/classifyError';
import {
  guardNamespace,
  type IdentifiedNamespace,
  type IdentifiedSocket,
  type SocketIdentity,
} from './credentials';
import { GatewayEventProcessor } from './GatewayEventProcessor';

/** Per socket. Bounds the memory that a gateway can occupy by sending faster than rows are stored. */
const MAX_UNACKNOWLEDGED_EVENTS = 10_000;

interface GatewayIdentity extends SocketIdentity {
  hotel_id: string;
}

const getGatewayChannel = (hotelId: string) => `hotel:${hotelId}:gateway`;

function registerHandlers(
  socket: IdentifiedSocket<GatewayIdentity>,
  context: ServiceContext,
  processor: GatewayEventProcessor,
): void {
  const { hotel_id } = socket.data;
  let unacknowledgedCount = 0;

  async function createAcknowledgement(
    storeEvent: () => Promise<void>,
  ): Promise<GatewayAcknowledgement> {
    try {
      if (++unacknowledgedCount > MAX_UNACKNOWLEDGED_EVENTS) {
        throw new ApiError(
          'rate_limited',
          `more than ${MAX_UNACKNOWLEDGED_EVENTS} events are unacknowledged`,
        );
      }
      await storeEvent();
      return { ok: true, server_time: context.clock.now().toISOString() };
    } catch (error) {
      return { ok: false, message: classifyError(error, context.logger).message };
    } finally {
      unacknowledgedCount--;
    }
  }

  function registerHandler(
    name: keyof GatewayClientEvents,
    storePayload: (payload: unknown) => Promise<void>,
  ): void {
    socket.on(name, async (...args: unknown[]) => {
      const acknowledgement = await createAcknowledgement(() => storePayload(args[0]));
      // Socket.IO appends the callback only if the gateway requested an acknowledgement.
      const callback = args.at(-1);
      if (typeof callback === 'function')
        (callback as (value: GatewayAcknowledgement) => void)(acknowledgement);
    });
  }

  registerHandler('command:reply', (reply) => processor.processReply(hotel_id, reply));
  registerHandler('device:report', (report) => processor.processReport(hotel_id, report));
  registerHandler('device:heartbeat', (heartbeat) =>
    processor.processHeartbeat(hotel_id, heartbeat),
  );
}

export function createGatewayNamespace(server: Server, context: ServiceContext) {
  const namespace = server.of(GATEWAY_NAMESPACE) as IdentifiedNamespace<GatewayIdentity>;
  const processor = new GatewayEventProcessor(context);
  const guard = guardNamespace(namespace, context.logger, async (key) => {
    const { id, hotel_id } = await authenticateGateway(context, key);
    return {
      credential_id: id,
      hotel_id,
      channel: getGatewayChannel(hotel_id),
      expiresAtMs: Infinity,
    };
  });
  namespace.on('connection', (socket) => registerHandlers(socket, context, processor));

  function emitCommand(event: DispatchEvent): void {
    if (context.clock.now().getTime() >= Date.parse(event.command.expires_at)) return;
    processor.registerDispatch(event);
    namespace.to(getGatewayChannel(event.hotel_id)).emit('command', event.command);
  }

  return { ...guard, emitCommand, waitUntilIdle: () => processor.waitUntilIdle() };
}
