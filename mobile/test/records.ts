import {
  ALL_DAY_INTERVAL,
  createDailyHours,
  type DeviceSummary,
  type DeviceType,
  type GuestArea,
  type GuestStay,
  type Hotel,
  type User,
} from '@stayfob/contracts';

/** Friday 20:00 in the hotel's time zone. */
export const SERVER_TIME = '2027-06-11T18:00:00.000Z';

export const hotel: Hotel = {
  id: 'hotel-1',
  name: 'Harbour View Hotel',
  timezone: 'Europe/Berlin',
  checkin_time: '15:00',
  checkout_time: '11:00',
  phone: '+49 30 23125 000',
  terms: null,
};

export const guestUser: User = {
  id: 'user-1',
  email: 'guest@example.com',
  display_name: 'Alex Test',
  role: 'guest',
  hotel_id: null,
  locale: 'en',
  created_at: SERVER_TIME,
};

export const staffUser: User = {
  ...guestUser,
  id: 'user-2',
  email: 'staff@example.com',
  role: 'staff',
  hotel_id: hotel.id,
};

export function createDevice(
  type: DeviceType,
  overrides: Partial<DeviceSummary> = {},
): DeviceSummary {
  return {
    id: `${type}-1`,
    type,
    name: type,
    online: true,
    state: {},
    state_version: 0,
    ...overrides,
  };
}

export const gym: GuestArea = {
  id: 'area-1',
  name: 'Gym',
  kind: 'gym',
  hours: createDailyHours([{ open: '06:00', close: '22:00' }]),
  is_open: true,
  opens_at: null,
  closes_at: '2027-06-11T20:00:00.000Z',
  floors: [],
  device: createDevice('area_door'),
};

export const lift: GuestArea = {
  ...gym,
  id: 'area-2',
  name: 'Main lift',
  kind: 'lift',
  hours: createDailyHours([ALL_DAY_INTERVAL]),
  closes_at: null,
  floors: [1, 3, 5],
  device: createDevice('lift'),
};

export function createGuestStay(overrides: Partial<GuestStay> = {}): GuestStay {
  return {
    id: 'stay-1',
    status: 'checked_in',
    hotel,
    room_type: { id: 'room-type-1', name: 'Double' },
    room: { id: 'room-1', number: '305', floor: 3 },
    starts_on: '2027-06-11',
    ends_on: '2027-06-12',
    guests: 2,
    checked_in_at: '2027-06-11T13:20:00.000Z',
    access_ends_at: '2027-06-12T09:00:00.000Z',
    devices: [createDevice('door_lock')],
    areas: [gym, lift],
    ...overrides,
  };
}
