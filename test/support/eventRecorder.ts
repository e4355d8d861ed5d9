import { randomUUID } from 'node:crypto';
import { createStayUpdateEvent } from '../../backend/src/services/events';
import type { GatewaySimulator } from '../../dev/simulator/GatewaySimulator';
import type { TestSystem } from './testSystem';

/** Records a user's socket events from now on, so that a test can also prove that none arrived. */
export async function createEventRecorder(
  system: TestSystem,
  { token, user }: Awaited<ReturnType<TestSystem['signIn']>>,
) {
  const socket = await system.connectSocket(token);
  const { database, events } = system.context;
  const isMarker = (payload: any) => payload.stay_id?.startsWith('marker ');

  /** Removes and returns every earlier event. A marker through NOTIFY arrives after all of them. */
  async function takeEvents() {
    const id = `marker ${randomUUID()}`;
    const marker = createStayUpdateEvent({ id, hotel_id: user.hotel_id, guest_user_id: user.id });
    await database.runTransaction((transaction) => events.publishOnCommit(transaction, [marker]));
    await socket.waitForEvent('stay:update', (payload) => payload.stay_id === id);
    return socket.events.splice(0).filter(({ payload }) => !isMarker(payload));
  }

  await takeEvents();
  return {
    ...socket,
    takeEvents,
    takeNames: async () => (await takeEvents()).map((event) => event.name),
    takePayloads: async (name: string) =>
      (await takeEvents()).filter((event) => event.name === name).map((event) => event.payload),
  };
}

/** Returns the ids of all commands sent so far, which precede a heartbeat's acknowledgement. */
export async function listDispatchedIds(gateway: GatewaySimulator) {
  await gateway.sendHeartbeat();
  return gateway.receivedCommands.map((command) => command.command_id);
}
