import type { AreaGrant, AreaKind, GrantUpdate } from '@stayfob/contracts';
import { and, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../database/statements';
import { areas } from '../models/Area';
import { areaGrants } from '../models/AreaGrant';
import { roomTypes } from '../models/RoomType';
import type { StayRow } from '../models/Stay';
import { createValidationError, requireRecord } from '../utils/ApiError';
import { createStayUpdateEvent } from './events';
import { isHotelRecord, type WriteScope } from './hotelScope';
import { loadStayInStatus } from './stayQueryService';

type GrantKey = Pick<AreaGrant, 'stay_id' | 'area_id'>;

export function verifyFloorsApply(kind: AreaKind, floors: number[] | null | undefined): void {
  if (kind === 'lift' || !floors?.length) return;
  throw createValidationError({ path: 'floors', message: `must be empty for kind=${kind}` });
}

async function upsertGrant(
  scope: WriteScope,
  key: GrantKey,
  { floors, revoked }: Pick<AreaGrant, 'floors' | 'revoked'>,
): Promise<AreaGrant> {
  const { executor, hotelId } = scope;
  const areaRows = await executor
    .select()
    .from(areas)
    .where(and(isHotelRecord(areas, hotelId), eq(areas.id, key.area_id)));
  const { kind } = requireRecord(areaRows, 'area_id', key.area_id);
  const stay = await loadStayInStatus(scope, key.stay_id, 'booked', 'checked_in');
  verifyFloorsApply(kind, floors);
  const values = { floors: kind === 'lift' ? floors : null, revoked };
  const rows = await executor
    .insert(areaGrants)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [areaGrants.stay_id, areaGrants.area_id], set: values })
    .returning();
  scope.events.push(createStayUpdateEvent(stay));
  return getOnlyRow(rows);
}

export function setGrant(
  scope: WriteScope,
  key: GrantKey,
  { floors }: GrantUpdate,
): Promise<AreaGrant> {
  return upsertGrant(scope, key, { floors, revoked: false });
}

/** Stores a revoked grant even if there was none, so that check-in does not add the default. */
export async function removeGrant(scope: WriteScope, key: GrantKey): Promise<void> {
  await upsertGrant(scope, key, { floors: null, revoked: true });
}

/** Adds the room type's defaults. A grant that staff set or removed earlier is unchanged. */
export async function addDefaultGrants({ executor }: WriteScope, stay: StayRow): Promise<void> {
  const roomType = getOnlyRow(
    await executor.select().from(roomTypes).where(eq(roomTypes.id, stay.room_type_id)),
  );
  const grants = roomType.default_area_ids.map((areaId) => ({ stay_id: stay.id, area_id: areaId }));
  if (grants.length > 0) await executor.insert(areaGrants).values(grants).onConflictDoNothing();
}

export async function revokeGrants({ executor }: WriteScope, condition: SQL): Promise<void> {
  await executor
    .update(areaGrants)
    .set({ revoked: true })
    .where(and(condition, eq(areaGrants.revoked, false)));
}
