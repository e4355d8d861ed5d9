import type { RoomStatus } from '@stayfob/contracts';
import { and, eq, gt, lt, ne, notExists, type SQL } from 'drizzle-orm';
import { getOnlyRow, updateRow } from '../database/statements';
import { rooms } from '../models/Room';
import { isUnfinished, stays, type StayRow } from '../models/Stay';
import { hasAccessEnded } from '../policies/stayTimes';
import { ApiError } from '../utils/ApiError';
import { compareRooms } from '../utils/naturalOrder';
import { isHotelRecord, type WriteScope } from './hotelScope';

type StayPeriod = Pick<StayRow, 'starts_on' | 'ends_on'> & { id?: string };

/** Matches the other unfinished stays that share at least one night with `stay`. */
function overlapsStay(stay: StayPeriod): SQL | undefined {
  return and(
    isUnfinished,
    lt(stays.starts_on, stay.ends_on),
    gt(stays.ends_on, stay.starts_on),
    stay.id ? ne(stays.id, stay.id) : undefined,
  );
}

function isCurrentStay({ hotel, now }: WriteScope, stay: StayRow): boolean {
  return stay.status === 'checked_in' || !hasAccessEnded(stay.ends_on, hotel, now);
}

/** Returns the stays that match `condition` and are `checked_in`, or `booked` and not ended. */
export async function listCurrentStays(scope: WriteScope, condition: SQL): Promise<StayRow[]> {
  const rows = await scope.executor
    .select()
    .from(stays)
    .where(and(eq(stays.hotel_id, scope.hotelId), isUnfinished, condition))
    .orderBy(stays.starts_on);
  return rows.filter((stay) => isCurrentStay(scope, stay));
}

export function createRoomReservedError(
  roomNumber: string,
  { id, starts_on, ends_on }: StayRow,
): ApiError {
  return new ApiError('in_use', `stay_id=${id} holds the room from ${starts_on} to ${ends_on}`, {
    code: 'room_reserved',
    room_number: roomNumber,
    starts_on,
    ends_on,
  });
}

/** Throws `in_use` if another stay holds the stay's room for one of its nights. */
export async function verifyRoomAvailable(
  scope: WriteScope,
  stay: StayPeriod & Partial<Pick<StayRow, 'room_id' | 'status'>>,
): Promise<void> {
  if (!stay.room_id) return;
  const overlaps = await scope.executor
    .select({ stay: stays, roomNumber: rooms.number })
    .from(stays)
    .innerJoin(rooms, eq(rooms.id, stays.room_id))
    .where(and(eq(stays.room_id, stay.room_id), overlapsStay(stay)))
    .orderBy(stays.starts_on);
  // A guest who moves takes only the remaining nights, which an ended booking does not hold.
  const conflict = overlaps.find(
    (overlap) => stay.status !== 'checked_in' || isCurrentStay(scope, overlap.stay),
  );
  if (conflict) throw createRoomReservedError(conflict.roomNumber, conflict.stay);
}

function setRoomStatus(scope: WriteScope, roomId: string, status: RoomStatus): Promise<void> {
  return updateRow(scope.executor, rooms, roomId, { status });
}

/** Occupies the stay's fixed room, or else the first free room of its type. Returns the room's id. */
export async function assignRoom(scope: WriteScope, stay: StayRow): Promise<string> {
  const { executor, hotelId } = scope;
  const reservations = executor
    .select({ id: stays.id })
    .from(stays)
    .where(and(eq(stays.room_id, rooms.id), overlapsStay(stay)));
  const isCandidate = stay.room_id
    ? eq(rooms.id, stay.room_id)
    : and(eq(rooms.room_type_id, stay.room_type_id), notExists(reservations));
  const candidates = await executor
    .select({ id: rooms.id, floor: rooms.floor, number: rooms.number })
    .from(rooms)
    .where(and(isHotelRecord(rooms, hotelId), eq(rooms.status, 'vacant_clean'), isCandidate));
  const [room] = candidates.sort(compareRooms);
  if (!room)
    throw new ApiError(
      'room_not_ready',
      `no room with status=vacant_clean is free for stay_id=${stay.id}`,
    );
  await setRoomStatus(scope, room.id, 'occupied');
  return room.id;
}

export async function vacateRoom(scope: WriteScope, stay: StayRow): Promise<void> {
  if (stay.room_id) await setRoomStatus(scope, stay.room_id, 'needs_cleaning');
}

/** Sets the statuses of both rooms for a move of the `checked_in` stay to `roomId`. */
export async function moveOccupancy(
  scope: WriteScope,
  stay: StayRow,
  roomId: string,
): Promise<void> {
  const { number, status } = getOnlyRow(
    await scope.executor.select().from(rooms).where(eq(rooms.id, roomId)),
  );
  if (status !== 'vacant_clean') {
    throw new ApiError(
      'room_not_ready',
      `room_id=${roomId} has status=${status}, expected vacant_clean`,
      {
        code: 'room_status',
        room_number: number,
        status,
      },
    );
  }
  await vacateRoom(scope, stay);
  await setRoomStatus(scope, roomId, 'occupied');
}
