import type { Area, AreaCreate, AreaKind, AreaUpdate } from '@stayfob/contracts';
import { and, eq, isNotNull } from 'drizzle-orm';
import { v7 as createTimeOrderedId } from 'uuid';
import { getOnlyRow, matchOptional, updateRow } from '../database/statements';
import { areas } from '../models/Area';
import { areaGrants } from '../models/AreaGrant';
import { devices } from '../models/Device';
import { roomTypes } from '../models/RoomType';
import { getOpeningStatus } from '../policies/openingHours';
import { requireRecord } from '../utils/ApiError';
import { compareNames } from '../utils/naturalOrder';
import { listAreaDevices } from './deviceQueryService';
import { applyDeviceUpdate, insertDevice, markDevicesDeleted } from './deviceService';
import { revokeGrants, verifyFloorsApply } from './grantService';
import {
  isHotelRecord,
  notifyStaffAndGuests,
  verifyHotelIds,
  type ReadScope,
  type WriteScope,
} from './hotelScope';
import { getHotel } from './hotelService';
import { listRoomTypes } from './roomTypeService';

const getDeviceType = (kind: AreaKind) => (kind === 'lift' ? 'lift' : 'area_door');

export async function listAreas(scope: ReadScope, id?: string): Promise<Area[]> {
  const { executor, hotelId, now } = scope;
  const rows = await executor
    .select()
    .from(areas)
    .where(and(isHotelRecord(areas, hotelId), matchOptional(areas.id, id)));
  const { timezone } = await getHotel(executor, hotelId);
  const areaDevices = await listAreaDevices(
    scope,
    rows.map((area) => area.id),
  );
  const hotelRoomTypes = await listRoomTypes(scope);
  return rows.sort(compareNames).flatMap(({ deleted_at, ...area }) => {
    const device = areaDevices.find(({ area_id }) => area_id === area.id);
    // The area was deleted between the two reads.
    if (!device) return [];
    return {
      ...area,
      ...getOpeningStatus(area.hours, timezone, now),
      device,
      default_room_type_ids: hotelRoomTypes
        .filter((roomType) => roomType.default_area_ids.includes(area.id))
        .map((roomType) => roomType.id),
    };
  });
}

export async function getArea(scope: ReadScope, id: string): Promise<Area> {
  return requireRecord(await listAreas(scope, id), 'area_id', id);
}

/** Makes the area a default of exactly the room types in `roomTypeIds`. */
async function setDefaultRoomTypes(
  scope: WriteScope,
  areaId: string,
  roomTypeIds: string[],
): Promise<void> {
  await verifyHotelIds(scope, 'room_type_id', roomTypeIds);
  for (const { id, default_area_ids } of await listRoomTypes(scope)) {
    const isDefault = roomTypeIds.includes(id);
    if (isDefault === default_area_ids.includes(areaId)) continue;
    await updateRow(scope.executor, roomTypes, id, {
      default_area_ids: isDefault
        ? [...default_area_ids, areaId]
        : default_area_ids.filter((otherId) => otherId !== areaId),
    });
  }
}

export async function createArea(scope: WriteScope, values: AreaCreate): Promise<Area> {
  const { device, default_room_type_ids = [], floors, ...fields } = values;
  verifyFloorsApply(fields.kind, floors);
  const deviceId = createTimeOrderedId();
  const { id } = getOnlyRow(
    await scope.executor
      .insert(areas)
      .values({ ...fields, floors: floors ?? [], hotel_id: scope.hotelId, device_id: deviceId })
      .returning(),
  );
  await insertDevice(scope, {
    ...device,
    id: deviceId,
    area_id: id,
    type: getDeviceType(fields.kind),
  });
  await setDefaultRoomTypes(scope, id, default_room_type_ids);
  await notifyStaffAndGuests(scope);
  return getArea(scope, id);
}

export async function updateArea(scope: WriteScope, id: string, update: AreaUpdate): Promise<Area> {
  const area = await getArea(scope, id);
  const { device, default_room_type_ids, kind = area.kind, floors, ...fields } = update;
  verifyFloorsApply(kind, floors);
  const clearsFloors = kind !== 'lift' || floors === null;
  await updateRow(scope.executor, areas, id, {
    ...fields,
    kind,
    floors: clearsFloors ? [] : floors,
  });
  if (kind !== area.kind) {
    await scope.executor
      .update(areaGrants)
      .set({ floors: null })
      .where(and(eq(areaGrants.area_id, id), isNotNull(areaGrants.floors)));
  }
  await applyDeviceUpdate(scope, area.device, { ...device, type: getDeviceType(kind) });
  if (default_room_type_ids) await setDefaultRoomTypes(scope, id, default_room_type_ids);
  await notifyStaffAndGuests(scope);
  return getArea(scope, id);
}

export async function deleteArea(scope: WriteScope, id: string): Promise<void> {
  await verifyHotelIds(scope, 'area_id', [id]);
  await revokeGrants(scope, eq(areaGrants.area_id, id));
  await setDefaultRoomTypes(scope, id, []);
  await markDevicesDeleted(scope, eq(devices.area_id, id));
  await updateRow(scope.executor, areas, id, { deleted_at: scope.now.toISOString() });
  await notifyStaffAndGuests(scope);
}
