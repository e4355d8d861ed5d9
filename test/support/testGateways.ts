import type { TestHotel } from './testHotel';
import type { TestSystem } from './testSystem';

/** Replaces the hotel's simulator with a gateway at `url` that replies only when the test says so. */
export async function connectManualGateway(system: TestSystem, hotel: TestHotel, url = system.url) {
  hotel.gateway.close();
  const gateway = await system.connectSocket(hotel.gatewayKey.key, `${url}/gateway`);
  return {
    ...gateway,
    getCommandIds: () => getCommandIds(gateway.getPayloads('command')),
    waitForCommand: ({ id }: { id: string }) =>
      gateway.waitForEvent('command', ({ command_id }) => command_id === id),
    sendReply: ({ id }: { id: string }, fields?: object) =>
      gateway.socket.emitWithAck('command:reply', { command_id: id, ok: true, ...fields }),
  };
}

/** Replaces the hotel's simulator with one that has `options`, such as another `url`. */
export async function replaceSimulator(
  system: TestSystem,
  hotel: TestHotel,
  options: Omit<Parameters<TestSystem['startGateway']>[0], 'key'>,
) {
  hotel.gateway.close();
  const gateway = system.startGateway({ key: hotel.gatewayKey.key, ...options });
  await gateway.setDevices([hotel.room305.lock, hotel.room305.light, hotel.lift.device]);
  return gateway;
}

export const getCommandIds = (commands: { command_id: string }[]) =>
  commands.map(({ command_id }) => command_id);

/** One valid payload per event that a gateway sends, with every optional field. */
export function createGatewaySamples(unlockCommand: { id: string }) {
  return {
    'command:reply': {
      command_id: unlockCommand.id,
      ok: false,
      state: { locked: false },
      error: 'jammed',
    },
    'device:heartbeat': { gateway_addresses: ['R305-LOCK'] },
    'device:report': {
      gateway_address: 'R305-AIRCON',
      state: { on: false, mode: 'heat', current_temperature: 19.5 },
    },
  };
}
