import type { Room, RoomCreate, RoomQuery, RoomStatus, RoomUpdate } from '@stayfob/contracts';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, matchOptional, updateRow } from '../database/statements';
import { devices } from '../models/Device';
import { rooms } from '../models/Room';
import { isCheckedIn, stays } from '../models/Stay';
import { ApiError, createDuplicateHandler, requireRecord } from '../utils/ApiError';
import { compareRooms } from '../utils/naturalOrder';
import { markDevicesDeleted } from './deviceService';
import {
  isHotelRecord,
  notifyStaff,
  notifyStaffAndGuests,
  verifyHotelIds,
  type ReadScope,
  type WriteScope,
} from './hotelScope';
import { createRoomReservedError, listCurrentStays } from './occupancyService';

const rethrowDuplicateNumber = createDuplicateHandler('number');

export async function listRooms(
  { executor, hotelId }: ReadScope,
  filter: RoomQuery & { id?: string },
): Promise<Room[]> {
  const rows = await executor
    .select({
      id: rooms.id,
      hotel_id: rooms.hotel_id,
      number: rooms.number,
      floor: rooms.floor,
      room_type_id: rooms.room_type_id,
      status: rooms.status,
      stay: { id: stays.id, surname: stays.surname, ends_on: stays.ends_on },
    })
    .from(rooms)
    .leftJoin(stays, and(eq(stays.room_id, rooms.id), eq(stays.hotel_id, hotelId), isCheckedIn))
    .where(
      and(
        isHotelRecord(rooms, hotelId),
        matchOptional(rooms.id, filter.id),
        matchOptional(rooms.status, filter.status),
      ),
    );
  return rows.sort(compareRooms);
}

export async function getRoom(scope: ReadScope, id: string): Promise<Room> {
  return requireRecord(await listRooms(scope, { id }), 'room_id', id);
}

function createOccupiedError(reason: 'in_use' | 'invalid_status', room: Room): ApiError {
  return new ApiError(reason, `room_id=${room.id} has a checked_in stay`, {
    code: 'room_occupied',
    room_number: room.number,
  });
}

function verifyManualStatus(status: RoomStatus | undefined): void {
  if (status !== 'occupied') return;
  throw new ApiError('invalid_status', 'only a check-in or a room move sets status=occupied', {
    code: 'occupied_requires_checkin',
  });
}

export async function createRoom(scope: WriteScope, values: RoomCreate): Promise<Room> {
  await verifyHotelIds(scope, 'room_type_id', [values.room_type_id]);
  verifyManualStatus(values.status);
  const rows = await scope.executor
    .insert(rooms)
    .values({ ...values, hotel_id: scope.hotelId })
    .returning()
    .catch(rethrowDuplicateNumber);
  notifyStaff(scope);
  return getRoom(scope, getOnlyRow(rows).id);
}

export async function updateRoom(scope: WriteScope, id: string, update: RoomUpdate): Promise<Room> {
  const room = await getRoom(scope, id);
  await verifyHotelIds(scope, 'room_type_id', [update.room_type_id]);
  if (update.status && update.status !== room.status) {
    if (room.status === 'occupied') throw createOccupiedError('invalid_status', room);
    verifyManualStatus(update.status);
  }
  await updateRow(scope.executor, rooms, id, update).catch(rethrowDuplicateNumber);
  await notifyStaffAndGuests(scope, [id]);
  return getRoom(scope, id);
}

export async function deleteRoom(scope: WriteScope, id: string): Promise<void> {
  const room = await getRoom(scope, id);
  if (room.stay) throw createOccupiedError('in_use', room);
  const [reservation] = await listCurrentStays(scope, eq(stays.room_id, id));
  if (reservation) throw createRoomReservedError(room.number, reservation);
  await markDevicesDeleted(scope, eq(devices.room_id, id));
  await updateRow(scope.executor, rooms, id, { deleted_at: scope.now.toISOString() });
  notifyStaff(scope);
}
