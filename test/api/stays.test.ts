import { describe, expect } from 'vitest';
import { getFloorsByArea, getGuestStay, listValues } from '../support/apiQueries';
import { countOutcomes, getOutcome, repeatRequest } from '../support/outcomes';
import type { TestHotel } from '../support/testHotel';
import { test } from './fixtures';

const reserveRoom305 = (hotel: TestHotel, startDay: number, endDay: number) =>
  hotel.staff.post('/stays', {
    guest_email: 'b.guest@example.test',
    surname: 'Other',
    room_type_id: hotel.roomType.id,
    room_id: hotel.room305.id,
    starts_on: `2027-06-${startDay}`,
    ends_on: `2027-06-${endDay}`,
  });

describe('creating a stay', () => {
  test('returns the booked record', async ({ hotel }) => {
    const { status, body } = await reserveRoom305(hotel, 11, 12);
    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      hotel_id: hotel.id,
      guest_email: 'b.guest@example.test',
      guest_user_id: null,
      surname: 'Other',
      booking_code: expect.any(String),
      room_type_id: hotel.roomType.id,
      room_type_name: 'Double',
      room_id: hotel.room305.id,
      room_number: '305',
      starts_on: '2027-06-11',
      ends_on: '2027-06-12',
      guests: 1,
      status: 'booked',
      checked_in_at: null,
      checked_out_at: null,
      grants: [],
    });
  });

  test('generates distinct codes of 8 characters without 0, O, 1, I or L', async ({ hotel }) => {
    const codes = new Set();
    for (let stayCount = 0; stayCount < 20; stayCount++) {
      codes.add((await hotel.createStay()).booking_code);
    }
    expect([...codes]).toEqual(Array(20).fill(expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/)));
  });
});

describe('a fixed room', () => {
  test('is refused for a night that another stay holds', async ({ hotel }) => {
    await reserveRoom305(hotel, 20, 23);
    for (const [startDay, endDay, expectedOutcome] of [
      [19, 21, '409 in_use'],
      [21, 22, '409 in_use'],
      [22, 24, '409 in_use'],
      [19, 24, '409 in_use'],
      [19, 20, '201'],
      [23, 24, '201'],
      [25, 25, '400 invalid_request ends_on'],
    ] as const) {
      const outcome = await getOutcome(reserveRoom305(hotel, startDay, endDay));
      expect(outcome, `${startDay} to ${endDay}`).toBe(expectedOutcome);
    }
  });

  test('goes to one of several parallel requests', async ({ hotel }) => {
    const requests = repeatRequest(4, () => reserveRoom305(hotel, 20, 23));
    expect(await countOutcomes(requests)).toEqual({ '201': 1, '409 in_use': 3 });
  });

  test('is held by a checked-in stay until its check-out', async ({ hotel, guest }) => {
    expect(await getOutcome(reserveRoom305(hotel, 11, 13))).toBe('409 in_use');
    await guest.post(`/stays/${guest.stay.id}/checkout`);
    expect(await getOutcome(reserveRoom305(hotel, 11, 13))).toBe('201');
  });

  test("limits the extension of the room's current stay", async ({ hotel, guest }) => {
    await reserveRoom305(hotel, 13, 15);
    const extendStay = (ends_on: string) =>
      hotel.staff.patch(`/stays/${guest.stay.id}`, { ends_on });
    expect(await getOutcome(extendStay('2027-06-13'))).toBe('200');
    expect((await extendStay('2027-06-14')).body).toMatchObject({
      reason: 'in_use',
      detail: { code: 'room_reserved', room_number: '305', starts_on: '2027-06-13' },
    });
  });
});

describe('editing a stay', () => {
  test('changes the given fields, and keeps the code for the same address', async ({ hotel }) => {
    const stay = await hotel.createStay({ room_id: hotel.room305.id, guests: 4 });
    const update = { surname: 'Weiß', room_id: null, ends_on: '2027-06-20' };
    const { body } = await hotel.staff.patch(`/stays/${stay.id}`, {
      ...update,
      guest_email: ' A.Guest@example.test',
    });
    expect(body).toEqual({ ...stay, ...update, room_number: null });
  });

  test('refuses unordered dates, and after check-in a new address or no room', async ({
    hotel,
    guest,
  }) => {
    for (const [update, expectedOutcome] of [
      [{ ends_on: '2027-06-11' }, '400 invalid_request ends_on'],
      [{ starts_on: '2027-06-12' }, '400 invalid_request ends_on'],
      [{ room_id: null }, '400 invalid_request room_id'],
      [{ guest_email: 'b.guest@example.test' }, '409 invalid_status'],
      [{ guest_email: 'a.guest@example.test', room_id: hotel.room305.id }, '200'],
    ]) {
      const outcome = await getOutcome(hotel.staff.patch(`/stays/${guest.stay.id}`, update));
      expect(outcome, JSON.stringify(update)).toBe(expectedOutcome);
    }
  });
});

describe('a room move', () => {
  test('changes the door, the own floor and both room statuses at once', async ({
    hotel,
    guest,
  }) => {
    const { staff, room305, room412 } = hotel;
    await staff.put(`/stays/${guest.stay.id}/grants/${hotel.lift.id}`, { floors: [1] });
    await staff.patch(`/stays/${guest.stay.id}`, { room_id: room412.id });
    expect(await listValues(staff, '/rooms', 'status')).toEqual(['needs_cleaning', 'occupied']);
    expect(await getOutcome(guest.sendCommand(room305.lock, 'unlock'))).toBe('403 not_granted');
    expect(await getOutcome(guest.sendCommand(room412.lock, 'unlock'))).toBe('202');
    expect(await getFloorsByArea(guest)).toEqual({ Gym: [], Pool: [], 'Main lift': [1, 4] });
  });

  test('to a room that is not vacant_clean changes nothing', async ({ hotel, guest }) => {
    const { staff, room412 } = hotel;
    const neighbour = await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
    const moveGuest = () =>
      staff.patch(`/stays/${guest.stay.id}`, { room_id: room412.id, guests: 5 });
    expect(await getOutcome(moveGuest())).toBe('409 in_use');
    await neighbour.post(`/stays/${neighbour.stay.id}/checkout`);
    expect((await moveGuest()).body).toMatchObject({
      reason: 'room_not_ready',
      detail: { code: 'room_status', room_number: '412', status: 'needs_cleaning' },
    });
    expect(await getGuestStay(guest)).toMatchObject({ guests: 2, room: { number: '305' } });
    expect(await listValues(staff, '/rooms', 'status')).toEqual(['occupied', 'needs_cleaning']);
  });

  test('is not blocked by an unused booking whose nights have passed', async ({
    system,
    hotel,
  }) => {
    const { staff, room412 } = hotel;
    const guest = await hotel.createCheckedInGuest({ ends_on: '2027-06-16' });
    await hotel.createStay({ guest_email: 'b.guest@example.test', room_id: room412.id });
    const moveGuest = () => staff.patch(`/stays/${guest.stay.id}`, { room_id: room412.id });
    await system.setTime('2027-06-12T08:59Z');
    expect(await getOutcome(moveGuest())).toBe('409 in_use');
    await system.setTime('2027-06-12T09:00Z');
    expect(await getOutcome(moveGuest())).toBe('200');
  });
});

test('only a booked stay can be cancelled, and a finished one cannot be changed', async ({
  hotel,
  guest,
}) => {
  const { staff } = hotel;
  expect(await getOutcome(staff.post(`/stays/${guest.stay.id}/cancel`))).toBe('409 invalid_status');
  await staff.post(`/stays/${guest.stay.id}/checkout`);
  const bookedStay = await hotel.createStay();
  expect(await staff.post(`/stays/${bookedStay.id}/cancel`)).toMatchObject({
    status: 200,
    body: { ...bookedStay, status: 'cancelled' },
  });

  const requests = [guest.stay, bookedStay].flatMap(({ id }) => [
    staff.patch(`/stays/${id}`, { guests: 3 }),
    staff.post(`/stays/${id}/cancel`),
    staff.post(`/stays/${id}/checkout`),
    staff.delete(`/stays/${id}/sessions`),
  ]);
  expect(await countOutcomes(requests)).toEqual({ '409 invalid_status': 8 });
  expect(await getOutcome(staff.delete(`/stays/${bookedStay.id}`))).toBe('404 not_found');
});
