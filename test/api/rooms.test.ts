import { describe, expect } from 'vitest';
import { listValues } from '../support/apiQueries';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { createTestHotel, type TestHotel } from '../support/testHotel';
import { test } from './fixtures';

const addRoom = (hotel: TestHotel, fields: object) =>
  hotel.staff.post('/rooms', {
    number: '101',
    floor: 1,
    room_type_id: hotel.roomType.id,
    ...fields,
  });

test("lists only the own hotel's rooms, by floor and number (acceptance check 10)", async ({
  system,
  hotel,
}) => {
  await addRoom(await createTestHotel(system), { number: '777' });
  for (const number of ['10', '9A', '9']) await addRoom(hotel, { number, floor: 4 });
  expect(await listValues(hotel.staff, '/rooms', 'number')).toEqual([
    '305',
    '9',
    '9A',
    '10',
    '412',
  ]);
});

test('refuses a number that the hotel has, in any letter case', async ({ hotel }) => {
  await addRoom(hotel, { number: '9A' });
  for (const response of [
    await addRoom(hotel, { number: ' 9a ' }),
    await hotel.staff.patch(`/rooms/${hotel.room305.id}`, { number: '9A' }),
  ]) {
    expect(response).toMatchObject({
      status: 409,
      body: { reason: 'duplicate', detail: { field: 'number' } },
    });
  }
});

test('staff cannot set a room to or from occupied, but can edit an occupied room', async ({
  hotel,
  guest,
}) => {
  const { staff, room305, room412 } = hotel;
  const requests = [
    addRoom(hotel, { status: 'occupied' }),
    staff.patch(`/rooms/${room412.id}`, { status: 'occupied' }),
    staff.patch(`/rooms/${room305.id}`, { status: 'vacant_clean' }),
    staff.patch(`/rooms/${room305.id}`, { status: 'out_of_service' }),
  ];
  expect(await countOutcomes(requests)).toEqual({ '409 invalid_status': 4 });
  const update = { number: '305A', status: 'occupied' };
  expect((await staff.patch(`/rooms/${room305.id}`, update)).body).toMatchObject({
    ...update,
    stay: { id: guest.stay.id, surname: 'Test', ends_on: '2027-06-12' },
  });
});

describe('deleting a room', () => {
  test('is refused until its guest has checked out, also after checkout time', async ({
    system,
    hotel,
    guest,
  }) => {
    const deleteRoom = () => hotel.staff.delete(`/rooms/${hotel.room305.id}`);
    await system.setTime('2027-06-12T10:00Z');
    expect(await deleteRoom()).toMatchObject({
      status: 409,
      body: { reason: 'in_use', detail: { code: 'room_occupied', room_number: '305' } },
    });
    await guest.post(`/stays/${guest.stay.id}/checkout`);
    expect(await getOutcome(deleteRoom())).toBe('204');
    expect(await listValues(hotel.staff, '/stays', 'room_number')).toEqual(['305']);
  });

  test('is refused until a booking of that room has ended', async ({ system, hotel }) => {
    const deleteRoom = () => hotel.staff.delete(`/rooms/${hotel.room305.id}`);
    await hotel.createStay({ room_id: hotel.room305.id });
    await system.setTime('2027-06-12T08:59Z');
    expect((await deleteRoom()).body).toMatchObject({
      reason: 'in_use',
      detail: { code: 'room_reserved' },
    });
    await system.setTime('2027-06-12T09:00Z');
    expect(await getOutcome(deleteRoom())).toBe('204');
  });

  test('deletes its devices, and frees its number and their addresses', async ({ hotel }) => {
    const { staff, room305 } = hotel;
    await staff.delete(`/rooms/${room305.id}`);
    expect(await getOutcome(staff.sendCommand(room305.lock, 'unlock'))).toBe('404 not_found');
    expect(await listValues(staff, '/devices', 'room_id')).not.toContain(room305.id);
    const { body: room } = await addRoom(hotel, { number: '305' });
    const lock = {
      room_id: room.id,
      type: 'door_lock',
      name: 'Door',
      gateway_address: 'R305-LOCK',
    };
    expect(await getOutcome(staff.post('/devices', lock))).toBe('201');
  });
});

test('deleting a room type is refused while a room or a current stay has it', async ({ hotel }) => {
  const { staff } = hotel;
  const { id } = (await staff.post('/room-types', { name: 'Suite' })).body;
  const { body: room } = await addRoom(hotel, { room_type_id: id });
  const stay = await hotel.createStay({ room_type_id: id });
  expect((await staff.delete(`/room-types/${id}`)).body).toMatchObject({
    reason: 'in_use',
    detail: { code: 'room_type_in_use', room_count: 1, stay_count: 1 },
  });
  await staff.delete(`/rooms/${room.id}`);
  expect(await getOutcome(staff.delete(`/room-types/${id}`))).toBe('409 in_use');
  await staff.post(`/stays/${stay.id}/cancel`);
  expect(await getOutcome(staff.delete(`/room-types/${id}`))).toBe('204');
});
