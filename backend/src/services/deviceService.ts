import type { Device, DeviceCreate, DeviceUpdate } from '@stayfob/contracts';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, updateRow } from '../database/statements';
import { devices } from '../models/Device';
import { deviceHeartbeats } from '../models/DeviceHeartbeat';
import { ApiError, createDuplicateHandler, createValidationError } from '../utils/ApiError';
import { getDevice } from './deviceQueryService';
import { isHotelRecord, notifyStaffAndGuests, verifyHotelIds, type WriteScope } from './hotelScope';

type DeviceValues = Omit<typeof devices.$inferInsert, 'hotel_id'>;

const rethrowDuplicateAddress = createDuplicateHandler('gateway_address');

/** Inserts a room's or an area's device, and returns its id. */
export async function insertDevice(
  { executor, hotelId }: WriteScope,
  values: DeviceValues,
): Promise<string> {
  const rows = await executor
    .insert(devices)
    .values({ ...values, hotel_id: hotelId })
    .returning()
    .catch(rethrowDuplicateAddress);
  const { id } = getOnlyRow(rows);
  await executor.insert(deviceHeartbeats).values({ device_id: id, hotel_id: hotelId });
  return id;
}

/** A new type clears the state. A new address is other hardware, so it also clears `last_seen`. */
export async function applyDeviceUpdate(
  { executor }: WriteScope,
  device: Device,
  update: Partial<DeviceValues>,
): Promise<void> {
  const { gateway_address = device.gateway_address, type = device.type } = update;
  const hasNewAddress = gateway_address !== device.gateway_address;
  const stateReset =
    hasNewAddress || type !== device.type
      ? { state: {}, state_version: sql`state_version + 1` }
      : {};
  await updateRow(executor, devices, device.id, { ...update, ...stateReset }).catch(
    rethrowDuplicateAddress,
  );
  if (!hasNewAddress) return;
  await executor
    .update(deviceHeartbeats)
    .set({ last_seen: null, online: false })
    .where(eq(deviceHeartbeats.device_id, device.id));
}

export async function markDevicesDeleted(
  { executor, hotelId, now }: WriteScope,
  condition: SQL,
): Promise<void> {
  const rows = await executor
    .update(devices)
    .set({ deleted_at: now.toISOString() })
    .where(and(isHotelRecord(devices, hotelId), condition))
    .returning({ id: devices.id });
  const ids = rows.map((row) => row.id);
  await executor.delete(deviceHeartbeats).where(inArray(deviceHeartbeats.device_id, ids));
}

export async function createDevice(scope: WriteScope, values: DeviceCreate): Promise<Device> {
  await verifyHotelIds(scope, 'room_id', [values.room_id]);
  const id = await insertDevice(scope, values);
  await notifyStaffAndGuests(scope, [values.room_id]);
  return getDevice(scope, id);
}

export async function updateDevice(
  scope: WriteScope,
  id: string,
  update: DeviceUpdate,
): Promise<Device> {
  const device = await getDevice(scope, id);
  await verifyHotelIds(scope, 'room_id', [update.room_id]);
  if (device.area_id && (update.room_id || update.type)) {
    throw createValidationError({
      path: update.room_id ? 'room_id' : 'type',
      message: `cannot be changed for the device of area_id=${device.area_id}`,
    });
  }
  await applyDeviceUpdate(scope, device, update);
  const roomIds = device.room_id ? [device.room_id, update.room_id ?? device.room_id] : undefined;
  await notifyStaffAndGuests(scope, roomIds);
  return getDevice(scope, id);
}

export async function deleteDevice(scope: WriteScope, id: string): Promise<void> {
  const { room_id, area_id } = await getDevice(scope, id);
  if (!room_id)
    throw new ApiError('in_use', `device_id=${id} opens area_id=${area_id}`, {
      code: 'area_device',
    });
  await markDevicesDeleted(scope, eq(devices.id, id));
  await notifyStaffAndGuests(scope, [room_id]);
}
