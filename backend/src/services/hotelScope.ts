import type { Hotel } from '@stayfob/contracts';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/Database';
import { areas } from '../models/Area';
import { devices } from '../models/Device';
import { hotels } from '../models/Hotel';
import { rooms } from '../models/Room';
import { roomTypes } from '../models/RoomType';
import { isCheckedIn, stays } from '../models/Stay';
import { createNotFoundError, requireRecord } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { createAppEvent, createStayUpdateEvent, type ServerEvent } from './events';

/** Every read and write of a hotel's records takes a scope, and is restricted to its hotel. */
export interface ReadScope {
  executor: Executor;
  hotelId: string;
  now: Date;
}

export interface WriteScope extends ReadScope {
  executor: Transaction;
  hotel: Hotel;
  /** Published when the transaction commits. */
  events: ServerEvent[];
}

export function createReadScope({ database, clock }: DatabaseContext, hotelId: string): ReadScope {
  return { executor: database.pool, hotelId, now: clock.now() };
}

/**
 * Runs a change to a hotel's rooms, devices, areas or stays under the hotel's row lock. Such changes
 * are therefore serial within a hotel, and a check stays true until the commit. Commands do not
 * take this lock.
 */
export function runHotelTransaction<Result>(
  context: DatabaseContext,
  hotelId: string,
  operation: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const rows = await transaction
      .select()
      .from(hotels)
      .where(eq(hotels.id, hotelId))
      .for('no key update');
    const hotel = requireRecord(rows, 'hotel_id', hotelId);
    const events: ServerEvent[] = [];
    const result = await operation({
      executor: transaction,
      hotelId,
      hotel,
      now: context.clock.now(),
      events,
    });
    await context.events.publishOnCommit(transaction, events);
    return result;
  });
}

export function notifyStaff({ hotel, events }: WriteScope): void {
  events.push(createAppEvent({ hotel_id: hotel.id }, 'hotel:update', { hotel_id: hotel.id }));
}

/** Notifies the staff, and the checked-in guests of `roomIds` or of the whole hotel. */
export async function notifyStaffAndGuests(scope: WriteScope, roomIds?: string[]): Promise<void> {
  const affectedStays = await scope.executor
    .select({ id: stays.id, guest_user_id: stays.guest_user_id })
    .from(stays)
    .where(
      and(
        eq(stays.hotel_id, scope.hotelId),
        isCheckedIn,
        roomIds && inArray(stays.room_id, roomIds),
      ),
    );
  scope.events.push(...affectedStays.map(createStayUpdateEvent));
  notifyStaff(scope);
}

/** Deletion sets `deleted_at` in these tables, because stays and log rows reference them. */
const TABLE_BY_ID_NAME = {
  area_id: areas,
  device_id: devices,
  room_id: rooms,
  room_type_id: roomTypes,
};
type IdName = keyof typeof TABLE_BY_ID_NAME;

/** Matches the hotel's undeleted rows. */
export function isHotelRecord(
  table: (typeof TABLE_BY_ID_NAME)[IdName],
  hotelId: string,
): SQL | undefined {
  return and(eq(table.hotel_id, hotelId), isNull(table.deleted_at));
}

/** Throws `not_found` unless each given id is an undeleted record of the hotel. */
export async function verifyHotelIds(
  { executor, hotelId }: ReadScope,
  idName: IdName,
  ids: (string | null | undefined)[] = [],
): Promise<void> {
  const givenIds = ids.filter((id) => typeof id === 'string');
  if (givenIds.length === 0) return;
  const table = TABLE_BY_ID_NAME[idName];
  const rows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(isHotelRecord(table, hotelId), inArray(table.id, givenIds)));
  const missingId = givenIds.find((id) => !rows.some((row) => row.id === id));
  if (missingId) throw createNotFoundError(idName, missingId);
}
