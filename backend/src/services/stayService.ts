import { randomInt } from 'node:crypto';
import {
  BOOKING_CODE_CHARACTERS,
  BOOKING_CODE_LENGTH,
  stayUpdateSchema,
  type Locale,
  normalizeSurname,
  type Stay,
  type StayCreate,
  type StayUpdate,
} from '@stayfob/contracts';
import { eq } from 'drizzle-orm';
import { getOnlyRow, updateRow } from '../database/statements';
import { areaGrants } from '../models/AreaGrant';
import { stays, type StayRow } from '../models/Stay';
import { createValidationError } from '../utils/ApiError';
import { parseInput } from '../utils/parseInput';
import type { DatabaseContext } from './context';
import { createStayUpdateEvent } from './events';
import { revokeGrants } from './grantService';
import { verifyHotelIds, type WriteScope } from './hotelScope';
import { moveOccupancy, verifyRoomAvailable } from './occupancyService';
import { discardQueuedEmails, queueEmail } from './outboxService';
import { endUserSessions } from './sessionService';
import { getStay, loadStayInStatus, verifyStayStatus } from './stayQueryService';

async function generateBookingCode({ executor }: WriteScope): Promise<string> {
  for (;;) {
    const characters = Array.from(
      { length: BOOKING_CODE_LENGTH },
      () => BOOKING_CODE_CHARACTERS[randomInt(BOOKING_CODE_CHARACTERS.length)],
    );
    const code = characters.join('');
    if ((await executor.$count(stays, eq(stays.booking_code, code))) === 0) return code;
  }
}

/** `defaultLocale` is the language of the booking e-mail if `values.locale` is not set. */
export async function createStay(
  scope: WriteScope,
  values: StayCreate,
  defaultLocale: Locale,
): Promise<Stay> {
  const { locale = defaultLocale, ...fields } = values;
  await verifyHotelIds(scope, 'room_type_id', [fields.room_type_id]);
  await verifyHotelIds(scope, 'room_id', [fields.room_id]);
  await verifyRoomAvailable(scope, fields);
  const rows = await scope.executor
    .insert(stays)
    .values({
      ...fields,
      hotel_id: scope.hotelId,
      surname_key: normalizeSurname(fields.surname),
      booking_code: await generateBookingCode(scope),
    })
    .returning();
  const stay = getOnlyRow(rows);
  await queueEmail(scope, stay.id, 'booking', locale);
  scope.events.push(createStayUpdateEvent(stay));
  return getStay(scope, stay.id);
}

/** Replaces the booking code, which the previous address has received. */
async function reissueBookingCode(scope: WriteScope, stay: StayRow, locale: Locale): Promise<void> {
  verifyStayStatus(stay, 'booked');
  await updateRow(scope.executor, stays, stay.id, {
    booking_code: await generateBookingCode(scope),
  });
  await discardQueuedEmails(scope, stay.id);
  await queueEmail(scope, stay.id, 'booking', locale);
}

export async function updateStay(
  scope: WriteScope,
  id: string,
  update: StayUpdate,
  defaultLocale: Locale,
): Promise<Stay> {
  const { locale = defaultLocale, ...fields } = update;
  const stay = await loadStayInStatus(scope, id, 'booked', 'checked_in');
  const updatedStay = { ...stay, ...fields };
  // An update of one date must be ordered against the stored other date.
  parseInput(stayUpdateSchema, { starts_on: updatedStay.starts_on, ends_on: updatedStay.ends_on });
  await verifyHotelIds(scope, 'room_type_id', [updatedStay.room_type_id]);
  await verifyHotelIds(scope, 'room_id', [updatedStay.room_id]);
  if (updatedStay.guest_email !== stay.guest_email) await reissueBookingCode(scope, stay, locale);
  await verifyRoomAvailable(scope, updatedStay);
  if (stay.status === 'checked_in' && updatedStay.room_id !== stay.room_id) {
    if (!updatedStay.room_id)
      throw createValidationError({
        path: 'room_id',
        message: 'must not be null for status=checked_in',
      });
    await moveOccupancy(scope, stay, updatedStay.room_id);
  }
  await updateRow(scope.executor, stays, id, {
    ...fields,
    surname_key: normalizeSurname(updatedStay.surname),
  });
  scope.events.push(createStayUpdateEvent(stay));
  return getStay(scope, id);
}

/** Sets a final status, revokes the stay's grants and discards its unsent booking e-mail. */
export async function finishStay(
  scope: WriteScope,
  stay: StayRow,
  status: 'cancelled' | 'checked_out',
): Promise<Stay> {
  const checkedOutAt = status === 'checked_out' ? scope.now.toISOString() : null;
  await updateRow(scope.executor, stays, stay.id, { status, checked_out_at: checkedOutAt });
  await revokeGrants(scope, eq(areaGrants.stay_id, stay.id));
  await discardQueuedEmails(scope, stay.id);
  scope.events.push(createStayUpdateEvent(stay));
  return getStay(scope, stay.id);
}

export async function cancelStay(scope: WriteScope, id: string): Promise<Stay> {
  return finishStay(scope, await loadStayInStatus(scope, id, 'booked'), 'cancelled');
}

export async function endStaySessions(
  context: DatabaseContext,
  scope: WriteScope,
  id: string,
): Promise<void> {
  const { guest_user_id } = await loadStayInStatus(scope, id, 'checked_in');
  if (guest_user_id) await endUserSessions(context, scope.executor, guest_user_id);
}
