import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineBatch } from '../database/batching';
import { memoizeByExecutor } from '../database/statements';
import { areas } from '../models/Area';
import { areaGrants } from '../models/AreaGrant';
import { commands } from '../models/Command';
import { devices } from '../models/Device';
import { deviceHeartbeats } from '../models/DeviceHeartbeat';
import { hotels } from '../models/Hotel';
import { rooms } from '../models/Room';
import { sessions } from '../models/Session';
import { isCheckedIn, stays } from '../models/Stay';
import { users } from '../models/User';
import type { DatabaseContext } from './context';
import { deviceLocationName } from './deviceQueryService';
import { callerColumns, createSessionEndedError, isActiveSession } from './sessionService';

export interface CommandSnapshotKey {
  session_id: string;
  /** Null if the request's value is not a UUID. */
  device_id: string | null;
  command_id: string | null;
}

// The first column of each left-joined group is NOT NULL: Drizzle tests it to map the group to null.
const getSnapshotQuery = memoizeByExecutor((executor) =>
  executor
    .select({
      index: sql<number>`request.index`,
      caller: callerColumns,
      device: {
        id: devices.id,
        hotel_id: devices.hotel_id,
        type: devices.type,
        gateway_address: devices.gateway_address,
        target_id: sql<string>`coalesce(${devices.room_id}, ${devices.area_id})`,
        target_name: deviceLocationName,
      },
      hotel: { timezone: hotels.timezone, checkout_time: hotels.checkout_time },
      stay: { id: stays.id, version: stays.version, ends_on: stays.ends_on },
      room: { id: rooms.id, floor: rooms.floor },
      area: { kind: areas.kind, hours: areas.hours, floors: areas.floors },
      grant: { revoked: areaGrants.revoked, floors: areaGrants.floors },
      last_seen: deviceHeartbeats.last_seen,
      last_unlock_at: users.last_unlock_at,
      is_id_used: sql<boolean>`exists (select from ${commands} where ${commands.id} = request.command_id)`,
    })
    .from(sessions)
    .innerJoin(
      sql`json_to_recordset(${sql.placeholder('requests')})
        as request (index int, session_id uuid, device_id uuid, command_id uuid, now timestamptz)`,
      isActiveSession(sql`request.session_id`, sql`request.now`),
    )
    .innerJoin(users, eq(users.id, sessions.user_id))
    .leftJoin(devices, and(eq(devices.id, sql`request.device_id`), isNull(devices.deleted_at)))
    .leftJoin(deviceHeartbeats, eq(deviceHeartbeats.device_id, devices.id))
    .leftJoin(hotels, eq(hotels.id, devices.hotel_id))
    .leftJoin(
      stays,
      and(eq(stays.guest_user_id, users.id), eq(stays.hotel_id, devices.hotel_id), isCheckedIn),
    )
    .leftJoin(rooms, eq(rooms.id, stays.room_id))
    .leftJoin(areas, eq(areas.id, devices.area_id))
    .leftJoin(areaGrants, and(eq(areaGrants.stay_id, stays.id), eq(areaGrants.area_id, areas.id)))
    .prepare('select_command_snapshot'),
);

const selectSnapshot = defineBatch(
  async (executor, requests: readonly (CommandSnapshotKey & { now: Date })[]) => {
    const rows = await getSnapshotQuery(executor).execute({
      requests: JSON.stringify(requests.map((request, index) => ({ index, ...request }))),
    });
    return requests.map((_request, index) => rows.find((row) => row.index === index));
  },
);

/** Authenticates the session, and reads everything that a command's checks need, in one statement. */
export async function loadCommandSnapshot(
  { database, clock }: DatabaseContext,
  key: CommandSnapshotKey,
) {
  const row = await selectSnapshot(database.commandPool, { now: clock.now(), ...key });
  if (!row) throw createSessionEndedError();
  return { key, ...row };
}

export type CommandSnapshot = Awaited<ReturnType<typeof loadCommandSnapshot>>;
export type CommandDevice = NonNullable<CommandSnapshot['device']>;
