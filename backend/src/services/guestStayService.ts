import type { DeviceSummary, GuestArea, GuestStayResponse, Instant } from '@stayfob/contracts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/Database';
import { memoizeByExecutor } from '../database/statements';
import { areas } from '../models/Area';
import { areaGrants } from '../models/AreaGrant';
import { devices } from '../models/Device';
import { deviceHeartbeats } from '../models/DeviceHeartbeat';
import { hotels } from '../models/Hotel';
import { rooms } from '../models/Room';
import { roomTypes } from '../models/RoomType';
import { isCheckedIn, stays } from '../models/Stay';
import { getAllowedFloors, isAreaListed } from '../policies/access';
import { HIDDEN_STATE, isDeviceOnline } from '../policies/deviceState';
import { getOpeningStatus } from '../policies/openingHours';
import { getAccessEndTime } from '../policies/stayTimes';
import type { DatabaseContext } from './context';

const deviceColumns = {
  id: devices.id,
  type: devices.type,
  name: devices.name,
  last_seen: deviceHeartbeats.last_seen,
};

const getStayQuery = memoizeByExecutor((executor) =>
  executor
    .select({
      id: stays.id,
      starts_on: stays.starts_on,
      ends_on: stays.ends_on,
      guests: stays.guests,
      // The constraint stays_checked_in_fields excludes null.
      checked_in_at: sql`${stays.checked_in_at}`.mapWith(stays.checked_in_at),
      hotel: hotels,
      room_type: { id: roomTypes.id, name: roomTypes.name },
      room: { id: rooms.id, number: rooms.number, floor: rooms.floor },
    })
    .from(stays)
    .innerJoin(hotels, eq(hotels.id, stays.hotel_id))
    .innerJoin(roomTypes, eq(roomTypes.id, stays.room_type_id))
    .innerJoin(rooms, eq(rooms.id, stays.room_id))
    .where(and(eq(stays.guest_user_id, sql.placeholder('user_id')), isCheckedIn))
    .prepare('select_checked_in_stay'),
);

const getRoomDevicesQuery = memoizeByExecutor((executor) =>
  executor
    .select({ ...deviceColumns, state: devices.state, state_version: devices.state_version })
    .from(devices)
    .innerJoin(deviceHeartbeats, eq(deviceHeartbeats.device_id, devices.id))
    .where(and(eq(devices.room_id, sql.placeholder('room_id')), isNull(devices.deleted_at)))
    .orderBy(devices.id)
    .prepare('select_room_devices'),
);

const getAreasQuery = memoizeByExecutor((executor) =>
  executor
    .select({
      area: {
        id: areas.id,
        name: areas.name,
        kind: areas.kind,
        hours: areas.hours,
        floors: areas.floors,
      },
      grant: { revoked: areaGrants.revoked, floors: areaGrants.floors },
      device: deviceColumns,
    })
    .from(areas)
    .innerJoin(devices, eq(devices.id, areas.device_id))
    .innerJoin(deviceHeartbeats, eq(deviceHeartbeats.device_id, devices.id))
    .leftJoin(
      areaGrants,
      and(eq(areaGrants.area_id, areas.id), eq(areaGrants.stay_id, sql.placeholder('stay_id'))),
    )
    .where(and(eq(areas.hotel_id, sql.placeholder('hotel_id')), isNull(areas.deleted_at)))
    .orderBy(areas.id)
    .prepare('select_stay_areas'),
);

/** Returns the user's `checked_in` stay, and an access target for each area of its hotel. */
export async function findCheckedInStay(executor: Executor, userId: string | null) {
  const [stay] = await getStayQuery(executor).execute({ user_id: userId });
  if (!stay) return undefined;
  const rows = await getAreasQuery(executor).execute({ stay_id: stay.id, hotel_id: stay.hotel.id });
  return { stay, areaTargets: rows.map((row) => ({ ...row, type: 'area' as const })) };
}

function summarizeDevice(
  { last_seen, ...device }: Omit<DeviceSummary, 'online'> & { last_seen: Instant | null },
  now: Date,
): DeviceSummary {
  return { ...device, online: isDeviceOnline(last_seen, now) };
}

export async function getGuestStay(
  { database, clock }: DatabaseContext,
  userId: string,
): Promise<GuestStayResponse> {
  const result = await findCheckedInStay(database.pool, userId);
  if (!result) return { stay: null, server_time: clock.now().toISOString() };
  const { stay, areaTargets } = result;
  const roomDevices = await getRoomDevicesQuery(database.pool).execute({ room_id: stay.room.id });
  const now = clock.now();
  const guestAreas = areaTargets.filter(isAreaListed).map((target): GuestArea => ({
    ...target.area,
    ...getOpeningStatus(target.area.hours, stay.hotel.timezone, now),
    floors: getAllowedFloors(stay, target),
    device: summarizeDevice({ ...target.device, ...HIDDEN_STATE }, now),
  }));
  return {
    stay: {
      ...stay,
      status: 'checked_in',
      access_ends_at: getAccessEndTime(stay.ends_on, stay.hotel).toISOString(),
      devices: roomDevices.map((device) => summarizeDevice(device, now)),
      areas: guestAreas,
    },
    server_time: now.toISOString(),
  };
}
