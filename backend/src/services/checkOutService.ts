import { DEFAULT_LOCALE, type Stay } from '@stayfob/contracts';
import { and, eq, lte, sql } from 'drizzle-orm';
import { hotels } from '../models/Hotel';
import { isCheckedIn, stays, type StayRow } from '../models/Stay';
import { getLocalDate } from '../policies/hotelTime';
import { isCheckOutOverdue } from '../policies/stayTimes';
import { requireRecord } from '../utils/ApiError';
import type { DatabaseContext } from './context';
import { runHotelTransaction, type WriteScope } from './hotelScope';
import { vacateRoom } from './occupancyService';
import { queueEmail } from './outboxService';
import type { Caller } from './sessionService';
import { loadStayInStatus } from './stayQueryService';
import { finishStay } from './stayService';

/** UTC+14: no hotel's date is later than the date in this zone. */
const EASTERNMOST_TIMEZONE = 'Etc/GMT-14';

async function checkOutStay(scope: WriteScope, stay: StayRow): Promise<Stay> {
  await vacateRoom(scope, stay);
  return finishStay(scope, stay, 'checked_out');
}

/** Checks out the guest's own stay, or any stay of the staff member's hotel. */
export async function requestCheckOut(
  context: DatabaseContext,
  caller: Caller,
  id: string,
): Promise<Stay> {
  const isVisible = caller.hotel_id
    ? eq(stays.hotel_id, caller.hotel_id)
    : eq(stays.guest_user_id, caller.user_id);
  const rows = await context.database.pool
    .select({ hotel_id: stays.hotel_id })
    .from(stays)
    .where(and(eq(stays.id, id), isVisible));
  return runHotelTransaction(context, requireRecord(rows, 'stay_id', id).hotel_id, async (scope) =>
    checkOutStay(scope, await loadStayInStatus(scope, id, 'checked_in')),
  );
}

async function checkOutIfOverdue(scope: WriteScope, id: string): Promise<void> {
  // Read again under the lock: staff may have extended the stay, or another instance ended it.
  const [stay] = await scope.executor
    .select()
    .from(stays)
    .where(and(eq(stays.id, id), isCheckedIn));
  if (!stay || !isCheckOutOverdue(stay.ends_on, scope.hotel, scope.now)) return;
  await checkOutStay(scope, stay);
  await queueEmail(scope, stay.id, 'automatic_checkout', DEFAULT_LOCALE);
}

export async function checkOutOverdueStays(
  context: DatabaseContext,
  signal?: AbortSignal,
): Promise<void> {
  const now = context.clock.now();
  const departures = await context.database.backgroundPool
    .select({
      hotel: { id: hotels.id, timezone: hotels.timezone, checkout_time: hotels.checkout_time },
      ends_on: stays.ends_on,
      stayIds: sql<string[]>`json_agg(${stays.id})`,
    })
    .from(stays)
    .innerJoin(hotels, eq(hotels.id, stays.hotel_id))
    .where(and(isCheckedIn, lte(stays.ends_on, getLocalDate(now, EASTERNMOST_TIMEZONE))))
    .groupBy(hotels.id, stays.ends_on);
  for (const { hotel, ends_on, stayIds } of departures) {
    if (!isCheckOutOverdue(ends_on, hotel, now)) continue;
    for (const id of stayIds) {
      if (signal?.aborted) return;
      await runHotelTransaction(context, hotel.id, (scope) => checkOutIfOverdue(scope, id));
    }
  }
}
