import {
  normalizeSurname,
  type Booking,
  type CheckInRequest,
  type ClaimRequest,
} from '@stayfob/contracts';
import { and, eq } from 'drizzle-orm';
import { matchOptional, updateRow } from '../database/statements';
import { hotels } from '../models/Hotel';
import { roomTypes } from '../models/RoomType';
import { stays, type StayRow } from '../models/Stay';
import { getAccessEndTime, getCheckInOpeningTime, hasAccessEnded } from '../policies/stayTimes';
import { ApiError } from '../utils/ApiError';
import { runLimitedAttempt } from './attemptService';
import type { DatabaseContext } from './context';
import { createStayUpdateEvent } from './events';
import { addDefaultGrants } from './grantService';
import { runHotelTransaction, type WriteScope } from './hotelScope';
import { assignRoom } from './occupancyService';
import { endUserSessions, lockAccount, type Caller } from './sessionService';
import { loadStayInStatus, verifyStayStatus } from './stayQueryService';
import { getProfile, isUserCheckedIn } from './userService';

function createBookingNotFoundError(): ApiError {
  return new ApiError(
    'booking_not_found',
    "no stay matches booking_code, surname and the caller's email",
  );
}

/** Returns the caller's `booked` stay. A mismatch of any field counts as a failed attempt. */
async function verifyBooking(
  context: DatabaseContext,
  caller: Caller,
  request: ClaimRequest,
  stayId?: string,
) {
  const { email } = await getProfile(context.database.pool, caller);
  const booking = await runLimitedAttempt(
    context,
    { scope: 'wrong_booking', email },
    async (transaction) => {
      const rows = await transaction
        .select({
          stay: stays,
          hotel: hotels,
          room_type: { id: roomTypes.id, name: roomTypes.name },
        })
        .from(stays)
        .innerJoin(hotels, eq(hotels.id, stays.hotel_id))
        .innerJoin(roomTypes, eq(roomTypes.id, stays.room_type_id))
        .where(
          and(
            eq(stays.booking_code, request.booking_code),
            eq(stays.surname_key, normalizeSurname(request.surname)),
            eq(stays.guest_email, email),
            matchOptional(stays.id, stayId),
          ),
        );
      return rows[0];
    },
  );
  if (!booking) throw createBookingNotFoundError();
  verifyStayStatus(booking.stay, 'booked');
  return booking;
}

export async function claimStay(
  context: DatabaseContext,
  caller: Caller,
  request: ClaimRequest,
): Promise<Booking> {
  const { stay, hotel, room_type } = await verifyBooking(context, caller, request);
  return {
    id: stay.id,
    hotel,
    room_type,
    starts_on: stay.starts_on,
    ends_on: stay.ends_on,
    guests: stay.guests,
    checkin_opens_at: getCheckInOpeningTime(stay.starts_on, hotel).toISOString(),
    access_ends_at: getAccessEndTime(stay.ends_on, hotel).toISOString(),
    server_time: context.clock.now().toISOString(),
  };
}

function verifyCheckInPeriod({ hotel, now }: WriteScope, stay: StayRow): void {
  if (hasAccessEnded(stay.ends_on, hotel, now)) {
    throw new ApiError(
      'expired',
      `stay_id=${stay.id} ended at ${hotel.checkout_time} on ends_on=${stay.ends_on}`,
    );
  }
  const opensAt = getCheckInOpeningTime(stay.starts_on, hotel);
  if (now.getTime() >= opensAt.getTime()) return;
  throw new ApiError(
    'checkin_not_open',
    `checkin_opens_at=${opensAt.toISOString()} is in the future`,
    {
      code: 'checkin_opens',
      checkin_opens_at: opensAt.toISOString(),
    },
  );
}

/** Links the stay to the user, occupies a room and adds the default grants. */
export async function startStay(scope: WriteScope, stay: StayRow, userId: string): Promise<void> {
  const changes = {
    status: 'checked_in' as const,
    guest_user_id: userId,
    guests: stay.guests,
    room_id: await assignRoom(scope, stay),
    checked_in_at: scope.now.toISOString(),
  };
  await updateRow(scope.executor, stays, stay.id, changes);
  await addDefaultGrants(scope, stay);
  scope.events.push(createStayUpdateEvent({ ...stay, ...changes }));
}

export async function checkInStay(
  context: DatabaseContext,
  caller: Caller,
  id: string,
  request: CheckInRequest,
): Promise<void> {
  const { hotel } = await verifyBooking(context, caller, request, id);
  await runHotelTransaction(context, hotel.id, async (scope) => {
    await lockAccount(scope.executor, caller);
    const stay = await loadStayInStatus(scope, id, 'booked');
    // A concurrent change of guest_email replaces the code.
    if (stay.booking_code !== request.booking_code) throw createBookingNotFoundError();
    if (await isUserCheckedIn(scope.executor, caller.user_id)) {
      throw new ApiError(
        'already_checked_in',
        `user_id=${caller.user_id} has another checked_in stay`,
      );
    }
    verifyCheckInPeriod(scope, stay);
    await startStay(scope, { ...stay, guests: request.guests }, caller.user_id);
    // A phone that was signed in for an earlier stay must not receive a key to this one.
    await endUserSessions(context, scope.executor, caller.user_id, caller.session_id);
  });
}
