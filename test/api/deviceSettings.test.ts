import { expect } from 'vitest';
import { listValues } from '../support/apiQueries';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { test } from './fixtures';

test('a gateway_address is unique among the room and area devices of a hotel', async ({
  hotel,
}) => {
  const { staff, room305, gym } = hotel;
  const device = { name: 'Copy', gateway_address: 'R412-LOCK' };
  const requests = [
    staff.post('/devices', { ...device, room_id: room305.id, type: 'light' }),
    staff.patch(`/devices/${room305.lock.id}`, { gateway_address: ' GYM-DOOR ' }),
    staff.post('/areas', { name: 'Spa', kind: 'other', hours: {}, device }),
    staff.patch(`/areas/${gym.id}`, { name: 'Spa', device }),
  ];
  expect(await countOutcomes(requests)).toEqual({ '409 duplicate': 4 });
  expect(await listValues(staff, '/areas', 'name')).not.toContain('Spa');
});

test('a new type clears the state, and a new address also sets the device offline', async ({
  hotel,
}) => {
  for (const [deviceKey, update, expectedState, isOnline] of [
    ['light', { name: 'Lamp', type: 'light', gateway_address: 'R305-LIGHT' }, { on: false }, true],
    ['dimmer', { type: 'light' }, {}, true],
    ['lock', { gateway_address: 'NEW-LOCK' }, {}, false],
  ] as const) {
    const { body } = await hotel.staff.patch(`/devices/${hotel.room305[deviceKey].id}`, update);
    expect([body.state, body.online], deviceKey).toEqual([expectedState, isOnline]);
  }
});

test("a device that is moved or deleted leaves the guest's control", async ({ hotel, guest }) => {
  const { id, curtain, light } = hotel.room305;
  await hotel.staff.patch(`/devices/${curtain.id}`, { room_id: hotel.room412.id });
  await hotel.staff.delete(`/devices/${light.id}`);
  expect(await listValues(hotel.staff, `/devices?room_id=${id}`, 'type')).toEqual([
    'door_lock',
    'dimmer',
    'aircon',
  ]);
  expect(await getOutcome(guest.sendCommand(curtain, 'stop'))).toBe('403 not_granted');
  expect(await getOutcome(guest.sendCommand(light, 'set', { on: true }))).toBe('404 not_found');
});

test("an area's device cannot be deleted or moved to a room, and no room has a lift", async ({
  hotel,
}) => {
  const { staff, room305 } = hotel;
  const path = `/devices/${hotel.gym.device_id}`;
  const requests = [
    staff.delete(path),
    staff.patch(path, { room_id: room305.id }),
    staff.patch(path, { type: 'light' }),
    staff.patch(`/devices/${room305.lock.id}`, { type: 'lift' }),
  ];
  expect(await Promise.all(requests.map(getOutcome))).toEqual([
    '409 in_use',
    '400 invalid_request room_id',
    '400 invalid_request type',
    '400 invalid_request type',
  ]);
});
