import type { Heartbeat, Instant } from '@stayfob/contracts';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { defineStatement, matchSubquery } from '../database/statements';
import { areaGrants } from '../models/AreaGrant';
import { areas } from '../models/Area';
import { devices } from '../models/Device';
import { deviceHeartbeats } from '../models/DeviceHeartbeat';
import { isCheckedIn, stays } from '../models/Stay';
import { isAreaListed } from '../policies/access';
import { getHeartbeatCutoff, HIDDEN_STATE } from '../policies/deviceState';
import type { ServiceContext } from './context';
import { hasOnlineStatus } from './deviceQueryService';
import { createAppEvent, type AppEvent } from './events';

/** Rows per statement: a short statement holds its locks and its CPU core only briefly. */
const BATCH_SIZE = 250;

async function createAreaGuestEvents(
  { database }: ServiceContext,
  areaIds: string[],
  online: boolean,
): Promise<AppEvent[]> {
  if (areaIds.length === 0) return [];
  const rows = await database.backgroundPool
    .select({
      guest_user_id: stays.guest_user_id,
      area: { kind: areas.kind, device_id: areas.device_id },
      grant: { revoked: areaGrants.revoked },
    })
    .from(areas)
    .innerJoin(stays, and(eq(stays.hotel_id, areas.hotel_id), isCheckedIn))
    .leftJoin(areaGrants, and(eq(areaGrants.stay_id, stays.id), eq(areaGrants.area_id, areas.id)))
    .where(inArray(areas.id, areaIds));
  return rows.filter(isAreaListed).map(({ guest_user_id, area }) =>
    createAppEvent({ guest_user_id }, 'device:state', {
      device_id: area.device_id,
      online,
      ...HIDDEN_STATE,
    }),
  );
}

async function publishOnlineChange(
  context: ServiceContext,
  changes: { device_id: string }[],
  online: boolean,
): Promise<void> {
  if (changes.length === 0) return;
  const deviceIds = changes.map((change) => change.device_id);
  const rows = await context.database.backgroundPool
    .select({
      hotel_id: devices.hotel_id,
      guest_user_id: stays.guest_user_id,
      area_id: devices.area_id,
      payload: {
        device_id: devices.id,
        state: devices.state,
        state_version: devices.state_version,
      },
    })
    .from(devices)
    .leftJoin(stays, and(eq(stays.room_id, devices.room_id), isCheckedIn))
    .where(and(inArray(devices.id, deviceIds), isNull(devices.deleted_at)));
  const areaIds = rows.flatMap((row) => row.area_id ?? []);
  context.events.publishNow([
    ...rows.map((row) => createAppEvent(row, 'device:state', { ...row.payload, online })),
    ...(await createAreaGuestEvents(context, areaIds, online)),
  ]);
}

// Locks in device_id order, so that heartbeats with overlapping addresses cannot deadlock.
const storeHeartbeat = defineStatement<
  { hotel_id: string; gateway_addresses: string[]; now: Instant; cutoff: Instant },
  { device_id: string }
>(
  'store_heartbeat',
  `with previous as (
    select device_id, online and last_seen > $cutoff as online from device_heartbeats
    where device_id = any (array (
      select (select id from devices
        where hotel_id = $hotel_id and gateway_address = address and deleted_at is null)
      from unnest($gateway_addresses::text[]) as address))
    order by device_id for no key update
  ), updated as (
    update device_heartbeats set last_seen = $now, online = true
    where device_id = any (array (select device_id from previous))
  )
  select device_id from previous where not online`,
);

/** Ignores unknown addresses, and publishes only the devices that were offline. */
export async function recordHeartbeat(
  context: ServiceContext,
  hotelId: string,
  { gateway_addresses }: Heartbeat,
): Promise<void> {
  const now = context.clock.now();
  for (let offset = 0; offset < gateway_addresses.length; offset += BATCH_SIZE) {
    const changes = await storeHeartbeat(context.database.backgroundPool, {
      hotel_id: hotelId,
      gateway_addresses: gateway_addresses.slice(offset, offset + BATCH_SIZE),
      now: now.toISOString(),
      cutoff: getHeartbeatCutoff(now).toISOString(),
    });
    await publishOnlineChange(context, changes, true);
  }
}

export async function markOfflineDevices(
  context: ServiceContext,
  signal?: AbortSignal,
): Promise<void> {
  const { backgroundPool } = context.database;
  while (!signal?.aborted) {
    const expiredIds = backgroundPool
      .select({ device_id: deviceHeartbeats.device_id })
      .from(deviceHeartbeats)
      .where(and(eq(deviceHeartbeats.online, true), hasOnlineStatus(false, context.clock.now())))
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const changes = await backgroundPool
      .update(deviceHeartbeats)
      .set({ online: false })
      .where(matchSubquery(deviceHeartbeats.device_id, expiredIds))
      .returning({ device_id: deviceHeartbeats.device_id });
    await publishOnlineChange(context, changes, false);
    if (changes.length < BATCH_SIZE) return;
  }
}
