import {
  deviceStateSchema,
  HEARTBEAT_TIMEOUT_MS,
  STATE_KEYS_BY_DEVICE_TYPE,
  type DeviceState,
  type DeviceType,
  type Instant,
  type ReportedState,
} from '@stayfob/contracts';
import { addMilliseconds } from '../utils/clock';

/** What guests receive in place of an area device's state, which shows other guests' movements. */
export const HIDDEN_STATE = { state: {}, state_version: 0 } as const;

/** A device whose `last_seen` is at or before the returned instant is offline. */
export function getHeartbeatCutoff(now: Date): Date {
  return addMilliseconds(now, -HEARTBEAT_TIMEOUT_MS);
}

export function isDeviceOnline(lastSeen: Instant | Date | null, now: Date): boolean {
  return lastSeen !== null && new Date(lastSeen).getTime() > getHeartbeatCutoff(now).getTime();
}

/** Returns the entries of `reportedState` whose key belongs to `type` and whose value is valid. */
export function filterReportedState(type: DeviceType, reportedState: ReportedState): DeviceState {
  const validKeys = STATE_KEYS_BY_DEVICE_TYPE[type].filter(
    (key) =>
      key in reportedState && deviceStateSchema.shape[key].safeParse(reportedState[key]).success,
  );
  return Object.fromEntries(validKeys.map((key) => [key, reportedState[key]]));
}
