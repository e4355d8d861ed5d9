import { expect } from 'vitest';
import { getGuestStay } from '../support/apiQueries';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { test } from './fixtures';

test('assigns by lowest floor, then by natural order of the number (case C5)', async ({
  hotel,
}) => {
  for (const [number, floor] of [
    ['1', 10],
    ['10', 2],
    ['9A', 2],
    ['9', 2],
    ['Garden', -1],
  ]) {
    await hotel.staff.post('/rooms', { number, floor, room_type_id: hotel.roomType.id });
  }
  for (const [index, expectedNumber] of ['Garden', '9', '9A', '10', '305'].entries()) {
    const guest = await hotel.createCheckedInGuest({ guest_email: `guest${index}@example.test` });
    expect((await getGuestStay(guest)).room.number).toBe(expectedNumber);
  }
});

test('assigns only a vacant_clean room of the booked type', async ({ hotel }) => {
  const { staff, room305, room412 } = hotel;
  const addRoom = (number: string, room_type_id: string) =>
    staff.post('/rooms', { number, floor: 1, room_type_id });
  await addRoom('101', (await staff.post('/room-types', { name: 'Suite' })).body.id);
  await staff.delete(`/rooms/${(await addRoom('102', hotel.roomType.id)).body.id}`);
  await staff.patch(`/rooms/${room305.id}`, { status: 'out_of_service' });
  await staff.patch(`/rooms/${room412.id}`, { status: 'needs_cleaning' });
  const guest = await hotel.createBookedGuest();
  expect(await getOutcome(guest.checkIn())).toBe('409 room_not_ready');
  expect((await staff.get(`/stays/${guest.stay.id}`)).body).toEqual(guest.stay);

  await staff.patch(`/rooms/${room412.id}`, { status: 'vacant_clean' });
  expect((await guest.checkIn()).body.stay.room.number).toBe('412');
});

test('assigns a fixed room once it is vacant_clean, and no other', async ({ hotel }) => {
  const path = `/rooms/${hotel.room412.id}`;
  const guest = await hotel.createBookedGuest({ room_id: hotel.room412.id });
  await hotel.staff.patch(path, { status: 'needs_cleaning' });
  expect(await getOutcome(guest.checkIn())).toBe('409 room_not_ready');
  await hotel.staff.patch(path, { status: 'vacant_clean' });
  expect((await guest.checkIn()).body.stay.room.number).toBe('412');
});

test.for([
  ['2027-06-12', 'booked', '412'],
  ['2027-06-12', 'cancelled', '305'],
  ['2027-06-13', 'booked', '305'],
] as const)(
  'with room 305 fixed from %s for a %s stay, a stay until 2027-06-13 gets room %s',
  async ([starts_on, status, expectedNumber], { hotel }) => {
    const { id } = await hotel.createStay({
      room_id: hotel.room305.id,
      starts_on,
      ends_on: '2027-06-15',
    });
    if (status === 'cancelled') await hotel.staff.post(`/stays/${id}/cancel`);
    const guest = await hotel.createCheckedInGuest({ ends_on: '2027-06-13' });
    expect((await getGuestStay(guest)).room.number).toBe(expectedNumber);
  },
);

test('gives the only clean room to one of two guests who check in at once (case C6)', async ({
  hotel,
}) => {
  await hotel.staff.patch(`/rooms/${hotel.room412.id}`, { status: 'needs_cleaning' });
  const guests = [
    await hotel.createBookedGuest(),
    await hotel.createBookedGuest({ guest_email: 'b.guest@example.test' }),
  ];
  const requests = guests.map((guest) => guest.checkIn());
  expect(await countOutcomes(requests)).toEqual({ '200': 1, '409 room_not_ready': 1 });
});
