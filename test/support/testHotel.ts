import type { HotelCreate, Stay, StayCreate } from '@stayfob/contracts';
import { listDevices } from '../../backend/src/services/deviceQueryService';
import { createGatewayKey } from '../../backend/src/services/gatewayKeyService';
import {
  createReadScope,
  runHotelTransaction,
  type WriteScope,
} from '../../backend/src/services/hotelScope';
import { createHotel } from '../../backend/src/services/hotelService';
import { createRoomType } from '../../backend/src/services/roomTypeService';
import { addStaff } from '../../backend/src/services/staffService';
import { createEquippedRoom, createSampleAreas } from '../../dev/seed/property';
import { SAMPLE_HOTEL } from '../../dev/seed/seedDatabase';
import type { SimulatorOptions } from '../../dev/simulator/GatewaySimulator';
import { requireSuccess, type ApiClient } from './apiClient';
import type { TestSystem } from './testSystem';

async function createProperty(scope: WriteScope) {
  const areas = await createSampleAreas(scope);
  const roomType = await createRoomType(scope, {
    name: 'Double',
    default_area_ids: [areas.gym.id, areas.pool.id, areas.lift.id],
  });
  return {
    ...areas,
    roomType,
    room305: await createEquippedRoom(scope, {
      number: '305',
      floor: 3,
      room_type_id: roomType.id,
    }),
    room412: await createEquippedRoom(scope, {
      number: '412',
      floor: 4,
      room_type_id: roomType.id,
    }),
  };
}

export function requestCheckIn(guest: ApiClient, stay: Stay, overrides?: object) {
  const { id, booking_code, surname } = stay;
  const body = { booking_code, surname, guests: 2, terms_accepted: true, ...overrides };
  return guest.post(`/stays/${id}/checkin`, body);
}

/**
 * Creates a hotel in Europe/Berlin (check-in 15:00, checkout 11:00) with a signed-in staff user, a
 * connected simulator, and rooms 305 and 412. Their type grants gym, pool and lift, but not the bar.
 */
export async function createTestHotel(
  system: TestSystem,
  fields: Partial<HotelCreate> = {},
  simulatorOptions: Partial<SimulatorOptions> = {},
) {
  const { context } = system;
  const hotel = await createHotel(context, { ...SAMPLE_HOTEL, ...fields });
  const property = await runHotelTransaction(context, hotel.id, createProperty);
  const staffUser = await addStaff(context, hotel.id, `staff.${hotel.id.slice(-6)}@example.test`);
  const staff = await system.signIn(staffUser.email);
  const gatewayKey = await createGatewayKey(context, hotel.id, 'Simulator');
  const gateway = system.startGateway({ key: gatewayKey.key, ...simulatorOptions });

  /** Brings every configured device online, including those that a test has added. */
  const connectDevices = async () =>
    gateway.setDevices(await listDevices(createReadScope(context, hotel.id), {}));
  await connectDevices();

  /** Creates a stay from 2027-06-11 to 2027-06-12 for a.guest@example.test, surname Test. */
  const createStay = (stayFields: Partial<StayCreate> = {}) =>
    requireSuccess(
      staff.post('/stays', {
        guest_email: 'a.guest@example.test',
        surname: 'Test',
        room_type_id: property.roomType.id,
        starts_on: '2027-06-11',
        ends_on: '2027-06-12',
        ...stayFields,
      }),
    );

  async function createBookedGuest(stayFields?: Partial<StayCreate>) {
    const stay = await createStay(stayFields);
    const guest = await system.signIn(stay.guest_email);
    const credentials = { booking_code: stay.booking_code, surname: stay.surname };
    return {
      ...guest,
      stay,
      claimStay: (overrides?: object) =>
        guest.post('/stays/claim', { ...credentials, ...overrides }),
      checkIn: (overrides?: object) => requestCheckIn(guest, stay, overrides),
    };
  }

  async function createCheckedInGuest(stayFields?: Partial<StayCreate>) {
    const guest = await createBookedGuest(stayFields);
    await requireSuccess(guest.checkIn());
    return guest;
  }

  return {
    ...hotel,
    ...property,
    staff,
    gatewayKey,
    gateway,
    connectDevices,
    createStay,
    createBookedGuest,
    createCheckedInGuest,
  };
}

export type TestHotel = Awaited<ReturnType<typeof createTestHotel>>;
