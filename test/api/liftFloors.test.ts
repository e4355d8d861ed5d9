import { ALL_DAY_INTERVAL, createDailyHours } from '@stayfob/contracts';
import { expect } from 'vitest';
import type { ApiClient } from '../support/apiClient';
import { getFloorsByArea, listItems } from '../support/apiQueries';
import { getOutcome } from '../support/outcomes';
import { test } from './fixtures';

const SAMPLE_FLOORS = [-2, -1, 0, 1, 3, 4, 5, 7, 10];

/** Requests each of `floors`, and returns those that the server dispatched. */
async function findEnabledFloors(
  guest: ApiClient,
  lift: { device: { id: string } },
  floors = SAMPLE_FLOORS,
) {
  const responses = await Promise.all(
    floors.map((floor) => guest.sendCommand(lift.device, 'enable_floor', { floor })),
  );
  return responses.filter(({ status }) => status === 202).map(({ body }) => body.params.floor);
}

test('enables floor 5 and denies floor 7 (acceptance check 8)', async ({ hotel, guest }) => {
  const enableFloor = (floor: number) =>
    guest.sendCommand(hotel.lift.device, 'enable_floor', { floor });
  await guest.waitForCommandStatus((await enableFloor(5)).body, 'acked');
  expect(await getOutcome(enableFloor(7))).toBe('403 not_granted');
  const target = { target_type: 'lift_floor', target_id: hotel.lift.id, target_name: 'Main lift' };
  expect(await listItems(guest, '/access-events')).toMatchObject([
    { ...target, floor: 7, result: 'denied', reason: 'not_granted' },
    { ...target, floor: 5, result: 'granted', command_status: 'acked' },
  ]);
});

test.for([
  { floors: null, expectedFloors: [1, 3, 5] },
  { floors: [], expectedFloors: [3] },
  { floors: [10, 7, 7], expectedFloors: [3, 7, 10] },
  { floors: [0, -2], expectedFloors: [-2, 0, 3] },
])(
  'a grant with floors=$floors lists and enables $expectedFloors',
  async ({ floors, expectedFloors }, { hotel, guest }) => {
    const path = `/stays/${guest.stay.id}/grants/${hotel.lift.id}`;
    await hotel.staff.put(path, { floors: [4] });
    await hotel.staff.put(path, { floors });
    expect(await getFloorsByArea(guest)).toMatchObject({ 'Main lift': expectedFloors });
    expect(await findEnabledFloors(guest, hotel.lift)).toEqual(expectedFloors);
  },
);

test("a default grant follows the lift's list when it grows to 40 floors", async ({
  hotel,
  guest,
}) => {
  const floors = Array.from({ length: 40 }, (_, index) => index - 3);
  await hotel.staff.patch(`/areas/${hotel.lift.id}`, { floors: floors.toReversed() });
  expect(await getFloorsByArea(guest)).toMatchObject({ 'Main lift': floors });
  expect(await findEnabledFloors(guest, hotel.lift, [-4, ...floors, 37])).toEqual(floors);
});

test('a revoked grant leaves the own floor', async ({ hotel, guest }) => {
  await hotel.staff.delete(`/stays/${guest.stay.id}/grants/${hotel.lift.id}`);
  expect(await getFloorsByArea(guest)).toMatchObject({ 'Main lift': [3] });
  expect(await findEnabledFloors(guest, hotel.lift)).toEqual([3]);
});

test('a closed lift enables only the own floor, also when that is floor 0', async ({
  hotel,
  guest,
}) => {
  await hotel.staff.patch(`/areas/${hotel.lift.id}`, { hours: {} });
  await hotel.staff.patch(`/rooms/${hotel.room305.id}`, { floor: 0 });
  expect(await findEnabledFloors(guest, hotel.lift)).toEqual([0]);
  const request = guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 });
  expect(await getOutcome(request)).toBe('403 outside_hours');
});

test('each lift has its own grant and floors', async ({ hotel, guest }) => {
  const { body: garageLift } = await hotel.staff.post('/areas', {
    name: 'Garage lift',
    kind: 'lift',
    hours: createDailyHours([ALL_DAY_INTERVAL]),
    floors: [-2, -1],
    device: { name: 'Garage lift controller', gateway_address: 'LIFT-2' },
  });
  await hotel.connectDevices();
  expect(await getFloorsByArea(guest)).toMatchObject({
    'Main lift': [1, 3, 5],
    'Garage lift': [3],
  });
  expect(await findEnabledFloors(guest, garageLift)).toEqual([3]);

  await hotel.staff.put(`/stays/${guest.stay.id}/grants/${garageLift.id}`, { floors: null });
  expect(await findEnabledFloors(guest, garageLift)).toEqual([-2, -1, 3]);
  expect(await findEnabledFloors(guest, hotel.lift)).toEqual([1, 3, 5]);
});
