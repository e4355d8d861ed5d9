import type { DeviceState, DeviceType, GatewayCommand } from '@stayfob/contracts';

export const MODE_DESCRIPTIONS = {
  ack: 'Acknowledges',
  silent: 'Stays silent',
  fail: 'Fails',
  late: 'Replies late',
  offline: 'Stops heartbeats',
};
export type SimulatorMode = keyof typeof MODE_DESCRIPTIONS;

export interface SimulatedDevice {
  type: DeviceType;
  mode: SimulatorMode;
  state: DeviceState;
}

export const INITIAL_STATE_BY_TYPE: Record<DeviceType, DeviceState> = {
  door_lock: { locked: true },
  area_door: { locked: true },
  lift: { enabled_floor: null },
  light: { on: false },
  dimmer: { on: true, brightness: 60 },
  aircon: {
    on: true,
    mode: 'cool',
    target_temperature: 22,
    fan_speed: 'auto',
    current_temperature: 23.5,
  },
  curtain: { position: 100 },
};

/** Returns the state change of `command`, and whether the hardware reverts it by itself. */
export function getCommandEffect({ action, params }: GatewayCommand): {
  state: DeviceState;
  isTemporary: boolean;
} {
  switch (action) {
    case 'unlock':
      return { state: { locked: false }, isTemporary: true };
    case 'enable_floor':
      return { state: { enabled_floor: params.floor }, isTemporary: true };
    case 'set':
    case 'stop':
      return { state: params, isTemporary: false };
  }
}
