import { createDailyHours, type HotelCreate } from '@stayfob/contracts';
import { isOpenAt } from '../../backend/src/policies/openingHours';
import type { DatabaseContext } from '../../backend/src/services/context';
import { runHotelTransaction } from '../../backend/src/services/hotelScope';
import { createHotel, listHotels, updateHotel } from '../../backend/src/services/hotelService';
import { addStaff } from '../../backend/src/services/staffService';
import { BOOKED_GUEST, ensureCheckedInGuest, ensureStay } from './guests';
import { seedProperty } from './property';

export const STAFF_EMAIL = 'staff@example.test';

export const SAMPLE_HOTEL: HotelCreate = {
  name: 'Harbour View Hotel',
  timezone: 'Europe/Berlin',
  checkin_time: '15:00',
  checkout_time: '11:00',
  phone: '+49 30 23125 000',
  terms:
    'Rooms are non-smoking. Quiet hours are from 22:00 to 07:00. Your key is for registered guests only. Damage is charged at cost.',
};

/** At any instant, it is daytime in at least one of these. */
const SAMPLE_TIMEZONES = [SAMPLE_HOTEL.timezone, 'America/Los_Angeles', 'Asia/Tokyo'];
const DAYTIME_HOURS = createDailyHours([{ open: '06:00', close: '21:00' }]);

/** Creates the sample hotel once. On every start, renews its two stays and keeps the gym open. */
export async function seedDatabase(context: DatabaseContext) {
  const [existingHotel] = await listHotels(context);
  const { id } = existingHotel ?? (await createHotel(context, SAMPLE_HOTEL));
  await addStaff(context, id, STAFF_EMAIL);
  const hotel = await runHotelTransaction(context, id, async (scope) => {
    if (!existingHotel) await seedProperty(scope);
    // A time zone that staff have chosen is kept.
    if (!SAMPLE_TIMEZONES.includes(scope.hotel.timezone)) return scope.hotel;
    return updateHotel(scope, {
      timezone: SAMPLE_TIMEZONES.find((timezone) => isOpenAt(DAYTIME_HOURS, timezone, scope.now)),
    });
  });
  const bookedStay = await runHotelTransaction(context, id, async (scope) => {
    await ensureCheckedInGuest(context, scope);
    return ensureStay(scope, BOOKED_GUEST);
  });
  return { hotel, bookingCode: bookedStay.booking_code };
}
