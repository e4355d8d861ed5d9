import { expect } from 'vitest';
import { getGuestStay, listItems, listValues } from '../support/apiQueries';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHotel } from '../support/testHotel';
import { test } from './fixtures';

test.for([
  {
    path: '/room-types',
    getFields: () => ({ name: 'Suite' }),
    defaults: { default_area_ids: [] },
    getUpdate: (hotel: TestHotel) => ({ default_area_ids: [hotel.bar.id] }),
  },
  {
    path: '/rooms',
    getFields: (hotel: TestHotel) => ({ number: 'G1', floor: 0, room_type_id: hotel.roomType.id }),
    defaults: { status: 'vacant_clean', stay: null },
    getUpdate: () => ({ floor: -1, status: 'out_of_service' }),
  },
  {
    path: '/devices',
    getFields: (hotel: TestHotel) => ({
      room_id: hotel.room305.id,
      type: 'light',
      name: 'Desk',
      gateway_address: 'knx/1/2/3',
    }),
    defaults: { area_id: null, online: false, state: {}, last_seen: null, location_name: '305' },
    getUpdate: () => ({ name: 'Reading lamp' }),
  },
  {
    path: '/areas',
    getFields: () => ({
      name: 'Spa',
      kind: 'other',
      hours: { 6: [{ open: '10:00', close: '18:00' }] },
      device: { name: 'Spa door', gateway_address: 'SPA' },
    }),
    defaults: {
      device_id: expect.any(String),
      floors: [],
      default_room_type_ids: [],
      opens_at: '2027-06-12T08:00:00.000Z',
    },
    getUpdate: () => ({ kind: 'pool' }),
  },
])(
  'creates, reads, lists, edits and deletes a record of $path',
  async ({ path, getFields, defaults, getUpdate }, { hotel }) => {
    const { staff } = hotel;
    const { status, body: record } = await staff.post(path, getFields(hotel));
    expect(status).toBe(201);
    expect(record).toMatchObject({ ...getFields(hotel), ...defaults, hotel_id: hotel.id });
    expect(await listItems(staff, path)).toContainEqual(record);

    const recordPath = `${path}/${record.id}`;
    for (const response of [
      await staff.patch(recordPath, getUpdate(hotel)),
      await staff.patch(recordPath, {}),
      await staff.get(recordPath),
    ]) {
      expect([response.status, response.body]).toEqual([200, { ...record, ...getUpdate(hotel) }]);
    }

    expect(await getOutcome(staff.delete(recordPath))).toBe('204');
    expect(await listValues(staff, path, 'id')).not.toContain(record.id);
    const requests = [staff.get(recordPath), staff.patch(recordPath, {}), staff.delete(recordPath)];
    expect(await countOutcomes(requests)).toEqual({ '404 not_found': 3 });
  },
);

test('edits the hotel, whose new times apply to current stays', async ({ hotel, guest }) => {
  const update = {
    name: 'Hôtel du Port',
    timezone: 'Europe/London',
    checkin_time: null,
    checkout_time: '12:30',
    phone: null,
    terms: 'No smoking.\nNo pets.',
  };
  expect((await hotel.staff.patch('/hotel', update)).body).toEqual({ id: hotel.id, ...update });
  expect((await hotel.staff.get('/hotel')).body).toEqual({ id: hotel.id, ...update });
  expect((await getGuestStay(guest)).access_ends_at).toBe('2027-06-12T11:30:00.000Z');
});
