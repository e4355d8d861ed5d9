import type { DeviceReport, DeviceState, DeviceType } from '@stayfob/contracts';
import { and, eq } from 'drizzle-orm';
import { defineStatement } from '../database/statements';
import { devices } from '../models/Device';
import { filterReportedState, isDeviceOnline } from '../policies/deviceState';
import type { ServiceContext } from './context';
import { createAppEvent, type AppEvent } from './events';
import { isHotelRecord } from './hotelScope';

export interface StateMergeParams {
  device_id: string;
  /** With `gateway_address`, excludes a device that staff have reconfigured in the meantime. */
  device_type: DeviceType;
  gateway_address: string;
  state: DeviceState;
}

export interface MergedState {
  device_id: string;
  state: DeviceState;
  state_version: number;
  last_seen: Date | null;
  /** The guest who is checked in to the device's room. */
  guest_user_id: string | null;
}

/** Merges each row of the relation `report`, whose columns are `StateMergeParams`. Returns `MergedState`. */
export const MERGE_STATE_SQL = `update devices
  set state = devices.state || report.state, state_version = state_version + 1
  from report
  where id = report.device_id and report.state <> '{}' and (type, devices.gateway_address, deleted_at)
    is not distinct from (device_type, report.gateway_address, null)
  returning device_id, devices.state, state_version,
    (select last_seen from device_heartbeats where device_id = devices.id),
    (select guest_user_id from stays where room_id = devices.room_id and status = 'checked_in')`;

const mergeState = defineStatement<StateMergeParams, MergedState>(
  'merge_device_state',
  `with report (device_id, device_type, gateway_address, state) as (
    values ($device_id::uuid, $device_type::device_type, $gateway_address, $state::jsonb)
  ) ${MERGE_STATE_SQL}`,
);

export function createStateEvent(
  hotelId: string,
  { device_id, state, state_version, last_seen, guest_user_id }: MergedState,
  now: Date,
): AppEvent {
  const payload = { device_id, online: isDeviceOnline(last_seen, now), state, state_version };
  return createAppEvent({ hotel_id: hotelId, guest_user_id }, 'device:state', payload);
}

/** Stores a state change that no command caused. Ignores an unknown address. */
export async function recordReport(
  { database, clock, events }: ServiceContext,
  hotelId: string,
  { gateway_address, state }: DeviceReport,
): Promise<void> {
  const [device] = await database.backgroundPool
    .select({ device_id: devices.id, device_type: devices.type })
    .from(devices)
    .where(and(isHotelRecord(devices, hotelId), eq(devices.gateway_address, gateway_address)));
  if (!device) return;
  const rows = await mergeState(database.backgroundPool, {
    ...device,
    gateway_address,
    state: filterReportedState(device.device_type, state),
  });
  events.publishNow(rows.map((row) => createStateEvent(hotelId, row, clock.now())));
}
