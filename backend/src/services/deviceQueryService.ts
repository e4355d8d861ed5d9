import type { Device, DeviceQuery } from '@stayfob/contracts';
import { and, eq, getTableColumns, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { matchOptional } from '../database/statements';
import { areas } from '../models/Area';
import { devices } from '../models/Device';
import { deviceHeartbeats } from '../models/DeviceHeartbeat';
import { rooms } from '../models/Room';
import { getHeartbeatCutoff, isDeviceOnline } from '../policies/deviceState';
import { requireRecord } from '../utils/ApiError';
import { isHotelRecord, verifyHotelIds, type ReadScope } from './hotelScope';

const { deleted_at, ...deviceColumns } = getTableColumns(devices);

/** The number of the device's room, or the name of its area. */
export const deviceLocationName = sql<string>`coalesce(
  (select ${rooms.number} from ${rooms} where ${rooms.id} = ${devices.room_id}),
  (select ${areas.name} from ${areas} where ${areas.id} = ${devices.area_id}))`;

export function hasOnlineStatus(online: boolean, now: Date): SQL | undefined {
  const cutoff = getHeartbeatCutoff(now).toISOString();
  const { last_seen } = deviceHeartbeats;
  return online ? gt(last_seen, cutoff) : or(isNull(last_seen), lte(last_seen, cutoff));
}

async function selectDevices(
  { executor, hotelId, now }: ReadScope,
  condition: SQL | undefined,
): Promise<Device[]> {
  const rows = await executor
    .select({
      ...deviceColumns,
      location_name: deviceLocationName,
      last_seen: deviceHeartbeats.last_seen,
    })
    .from(devices)
    .innerJoin(
      deviceHeartbeats,
      and(eq(deviceHeartbeats.device_id, devices.id), eq(deviceHeartbeats.hotel_id, hotelId)),
    )
    .where(and(isHotelRecord(devices, hotelId), condition))
    .orderBy(devices.id);
  return rows.map((row) => ({ ...row, online: isDeviceOnline(row.last_seen, now) }));
}

export async function listDevices(
  scope: ReadScope,
  { room_id, online }: DeviceQuery,
): Promise<Device[]> {
  await verifyHotelIds(scope, 'room_id', [room_id]);
  const onlineCondition = online === undefined ? undefined : hasOnlineStatus(online, scope.now);
  return selectDevices(scope, and(matchOptional(devices.room_id, room_id), onlineCondition));
}

export function listAreaDevices(scope: ReadScope, areaIds: string[]): Promise<Device[]> {
  return selectDevices(scope, inArray(devices.area_id, areaIds));
}

export async function getDevice(scope: ReadScope, id: string): Promise<Device> {
  return requireRecord(await selectDevices(scope, eq(devices.id, id)), 'device_id', id);
}

export function countOfflineDevices({ executor, hotelId, now }: ReadScope): Promise<number> {
  return executor.$count(
    deviceHeartbeats,
    and(eq(deviceHeartbeats.hotel_id, hotelId), hasOnlineStatus(false, now)),
  );
}
