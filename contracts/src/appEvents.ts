import type { CommandStatus } from './commands';
import type { DeviceState } from './deviceState';

export interface CommandUpdateEvent {
  command_id: string;
  device_id: string;
  status: CommandStatus;
  error: string | null;
  /** The device's stored state after a reply; null if there is none or the receiver may not see it. */
  state: DeviceState | null;
}

export interface DeviceStateEvent {
  device_id: string;
  online: boolean;
  /** The complete stored state. */
  state: DeviceState;
  /** Orders `state` only; a change of `online` does not increase it. */
  state_version: number;
}

/** Payloads of the events that the server emits on the `/` namespace. */
export interface AppEventPayloads {
  'command:update': CommandUpdateEvent;
  'device:state': DeviceStateEvent;
  'stay:update': { stay_id: string };
  /** Staff only: the hotel's settings, room types, rooms, devices or areas changed. */
  'hotel:update': { hotel_id: string };
  /** A denial was logged. The receivers are the denied user and the hotel's staff. */
  'access:denied': { access_event_id: string };
}

export type AppServerEvents = {
  [Name in keyof AppEventPayloads]: (payload: AppEventPayloads[Name]) => void;
};

/** The app emits nothing: commands use HTTP, because socket.io-client buffers emits while offline. */
export type AppClientEvents = Record<string, never>;
