import type { RoomType, RoomTypeCreate, RoomTypeUpdate } from '@stayfob/contracts';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, matchOptional, updateRow } from '../database/statements';
import { rooms } from '../models/Room';
import { roomTypes } from '../models/RoomType';
import { stays } from '../models/Stay';
import { ApiError, requireRecord } from '../utils/ApiError';
import { compareNames } from '../utils/naturalOrder';
import {
  isHotelRecord,
  notifyStaff,
  notifyStaffAndGuests,
  verifyHotelIds,
  type ReadScope,
  type WriteScope,
} from './hotelScope';
import { listCurrentStays } from './occupancyService';

const { deleted_at, ...roomTypeColumns } = getTableColumns(roomTypes);

export async function listRoomTypes(
  { executor, hotelId }: ReadScope,
  id?: string,
): Promise<RoomType[]> {
  const rows = await executor
    .select(roomTypeColumns)
    .from(roomTypes)
    .where(and(isHotelRecord(roomTypes, hotelId), matchOptional(roomTypes.id, id)));
  return rows.sort(compareNames);
}

export async function getRoomType(scope: ReadScope, id: string): Promise<RoomType> {
  return requireRecord(await listRoomTypes(scope, id), 'room_type_id', id);
}

export async function createRoomType(scope: WriteScope, values: RoomTypeCreate): Promise<RoomType> {
  await verifyHotelIds(scope, 'area_id', values.default_area_ids);
  notifyStaff(scope);
  return getOnlyRow(
    await scope.executor
      .insert(roomTypes)
      .values({ ...values, hotel_id: scope.hotelId })
      .returning(roomTypeColumns),
  );
}

export async function updateRoomType(
  scope: WriteScope,
  id: string,
  update: RoomTypeUpdate,
): Promise<RoomType> {
  await verifyHotelIds(scope, 'room_type_id', [id]);
  await verifyHotelIds(scope, 'area_id', update.default_area_ids);
  await updateRow(scope.executor, roomTypes, id, update);
  await notifyStaffAndGuests(scope);
  return getRoomType(scope, id);
}

export async function deleteRoomType(scope: WriteScope, id: string): Promise<void> {
  await verifyHotelIds(scope, 'room_type_id', [id]);
  const roomCount = await scope.executor.$count(
    rooms,
    and(isHotelRecord(rooms, scope.hotelId), eq(rooms.room_type_id, id)),
  );
  const stayCount = (await listCurrentStays(scope, eq(stays.room_type_id, id))).length;
  if (roomCount + stayCount > 0) {
    throw new ApiError(
      'in_use',
      `room_type_id=${id} has room_count=${roomCount} stay_count=${stayCount}`,
      {
        code: 'room_type_in_use',
        room_count: roomCount,
        stay_count: stayCount,
      },
    );
  }
  await updateRow(scope.executor, roomTypes, id, { deleted_at: scope.now.toISOString() });
  notifyStaff(scope);
}
