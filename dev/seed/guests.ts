import { DAY_MS, DEFAULT_LOCALE, type LocalDate } from '@stayfob/contracts';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, updateRow } from '../../backend/src/database/statements';
import { isUnfinished, stays } from '../../backend/src/models/Stay';
import { getLocalDate } from '../../backend/src/policies/hotelTime';
import { startStay } from '../../backend/src/services/checkInService';
import type { DatabaseContext } from '../../backend/src/services/context';
import type { WriteScope } from '../../backend/src/services/hotelScope';
import { listRooms, updateRoom } from '../../backend/src/services/roomService';
import { listRoomTypes } from '../../backend/src/services/roomTypeService';
import { loadStayInStatus } from '../../backend/src/services/stayQueryService';
import { createStay } from '../../backend/src/services/stayService';
import { upsertUser } from '../../backend/src/services/userService';
import { addMilliseconds } from '../../backend/src/utils/clock';

export const CHECKED_IN_GUEST = { guest_email: 'a.guest@example.test', surname: 'Test' };
export const BOOKED_GUEST = { guest_email: 'b.guest@example.test', surname: 'Sample' };

function getDateInDays({ hotel, now }: WriteScope, dayCount: number): LocalDate {
  return getLocalDate(addMilliseconds(now, dayCount * DAY_MS), hotel.timezone);
}

/** Returns the guest's unfinished stay, which is created or extended so that it ends in the future. */
export async function ensureStay(scope: WriteScope, guest: typeof BOOKED_GUEST, roomId?: string) {
  const ends_on = getDateInDays(scope, 3);
  const rows = await scope.executor
    .select()
    .from(stays)
    .where(
      and(
        eq(stays.hotel_id, scope.hotelId),
        eq(stays.guest_email, guest.guest_email),
        isUnfinished,
      ),
    );
  const stay = rows.find(({ status }) => status === 'checked_in') ?? rows[0];
  if (stay) {
    if (stay.ends_on <= getDateInDays(scope, 0))
      await updateRow(scope.executor, stays, stay.id, { ends_on });
    return stay;
  }
  const roomType = getOnlyRow(await listRoomTypes(scope));
  // The stay starts yesterday, so that check-in is open at any hour.
  const values = {
    ...guest,
    room_type_id: roomType.id,
    room_id: roomId,
    starts_on: getDateInDays(scope, -1),
    ends_on,
    guests: 2,
  };
  const { id } = await createStay(scope, values, DEFAULT_LOCALE);
  return loadStayInStatus(scope, id, 'booked');
}

/** Checks the guest in to room 305, or to another room if that one is occupied. */
export async function ensureCheckedInGuest(
  context: DatabaseContext,
  scope: WriteScope,
): Promise<void> {
  const room = (await listRooms(scope, {})).find(({ number, stay }) => number === '305' && !stay);
  const stay = await ensureStay(scope, CHECKED_IN_GUEST, room?.id);
  if (stay.status === 'checked_in') return;
  if (room) await updateRoom(scope, room.id, { status: 'vacant_clean' });
  const user = await upsertUser(context, scope.executor, stay.guest_email, DEFAULT_LOCALE);
  await startStay(scope, stay, user.id);
}
