import type { Device } from '@stayfob/contracts';
import type { GatewaySimulator } from './GatewaySimulator';

/** Returns a function that gives the simulator hardware for each device that staff have configured. */
export function createDeviceSync(
  simulator: GatewaySimulator,
  listDevices: () => Promise<Device[]>,
) {
  let previousConfiguration = '';
  return async (): Promise<void> => {
    const devices = await listDevices();
    const configuration = JSON.stringify(devices, ['id', 'type', 'gateway_address']);
    if (configuration !== previousConfiguration) await simulator.setDevices(devices);
    previousConfiguration = configuration;
  };
}
