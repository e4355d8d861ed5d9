import { expect } from 'vitest';
import { getFloorsByArea, listValues } from '../support/apiQueries';
import { getOutcome } from '../support/outcomes';
import type { TestHotel } from '../support/testHotel';
import { test } from './fixtures';

const getDefaultAreaIds = async (hotel: TestHotel) =>
  (await listValues(hotel.staff, '/room-types', 'default_area_ids'))[0];

test("default_room_type_ids edits the room types' default_area_ids", async ({ hotel }) => {
  const { staff, roomType, gym, pool, bar, lift } = hotel;
  const update = { default_room_type_ids: [roomType.id] };
  expect((await staff.patch(`/areas/${bar.id}`, update)).body).toMatchObject(update);
  await staff.patch(`/areas/${lift.id}`, update);
  await staff.patch(`/areas/${gym.id}`, { default_room_type_ids: [] });
  await staff.patch(`/areas/${pool.id}`, { name: 'Indoor pool' });
  expect(await getDefaultAreaIds(hotel)).toEqual([pool.id, lift.id, bar.id]);
});

test("the kind decides the device's type and whether there are floors", async ({
  hotel,
  guest,
}) => {
  const path = `/areas/${hotel.gym.id}`;
  expect(await getOutcome(hotel.staff.patch(path, { floors: [2] }))).toBe(
    '400 invalid_request floors',
  );
  for (const [update, expectedType, expectedGuestFloors] of [
    [{ kind: 'lift', floors: [2] }, 'lift', [2, 3]],
    [{ kind: 'gym' }, 'area_door', []],
  ] as const) {
    expect((await hotel.staff.patch(path, update)).body).toMatchObject({
      floors: [],
      ...update,
      device: { id: hotel.gym.device_id, type: expectedType },
    });
    expect(await getFloorsByArea(guest)).toMatchObject({ Gym: expectedGuestFloors });
  }
});

test('names the interval whose close equals its open', async ({ hotel }) => {
  const hours = { 5: [{ open: '08:00', close: '08:00' }] };
  const request = hotel.staff.patch(`/areas/${hotel.gym.id}`, { hours });
  expect(await getOutcome(request)).toBe('400 invalid_request hours.5.0.close');
});

test('deletion revokes the grants, removes the default and frees the gateway address', async ({
  hotel,
  guest,
}) => {
  const { staff, gym, pool, lift } = hotel;
  await staff.delete(`/areas/${gym.id}`);
  const { grants } = (await staff.get(`/stays/${guest.stay.id}`)).body;
  expect(grants.filter((grant: any) => grant.revoked)).toMatchObject([{ area_id: gym.id }]);
  expect(await getDefaultAreaIds(hotel)).toEqual([pool.id, lift.id]);
  expect(await getFloorsByArea(guest)).not.toHaveProperty('Gym');
  expect(await getOutcome(guest.sendCommand(gym.device, 'unlock'))).toBe('404 not_found');

  const device = { name: 'Spa door', gateway_address: 'GYM-DOOR' };
  const { body: spa } = await staff.post('/areas', {
    name: 'Spa',
    kind: 'other',
    hours: gym.hours,
    device,
  });
  expect(await getOutcome(guest.sendCommand(spa.device, 'unlock'))).toBe('403 not_granted');
});
