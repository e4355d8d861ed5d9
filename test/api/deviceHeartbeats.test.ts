import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { markOfflineDevices } from '../../backend/src/services/heartbeatService';
import { getGuestStay, listValues } from '../support/apiQueries';
import { createEventRecorder, listDispatchedIds } from '../support/eventRecorder';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { START_TIME } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

test('a new device is offline until its first heartbeat, also after a report', async ({
  hotel,
}) => {
  const { staff, gateway } = hotel;
  const fields = {
    room_id: hotel.room305.id,
    type: 'light',
    name: 'Desk',
    gateway_address: 'DESK',
  };
  const { body: device } = await staff.post('/devices', fields);
  const getDevice = async () => (await staff.get(`/devices/${device.id}`)).body;

  const state = { on: true };
  await gateway.connection.sendEvent('device:report', { gateway_address: 'DESK', state });
  expect(await getDevice()).toMatchObject({ online: false, last_seen: null, state });

  const heartbeat = { gateway_addresses: ['UNKNOWN', 'DESK', 'DESK'] };
  expect(await gateway.connection.sendEvent('device:heartbeat', heartbeat)).toEqual({
    ok: true,
    server_time: START_TIME,
  });
  expect(await getDevice()).toMatchObject({ online: true, last_seen: START_TIME, state });
});

test('a device is offline from exactly 180 s after its heartbeat (acceptance check 11)', async ({
  system,
  hotel,
  guest,
}) => {
  const { lock } = hotel.room305;
  const getLock = async () => (await getGuestStay(guest)).devices[0];
  await hotel.gateway.setMode('R305-LOCK', 'offline');
  await system.advanceTime(180 * SECOND_MS - 1);
  expect(await getLock()).toMatchObject({ id: lock.id, online: true });
  expect(await listValues(hotel.staff, '/devices?online=false', 'id')).toEqual([]);

  await system.advanceTime(1);
  expect(await getLock()).toMatchObject({ online: false, state: { locked: true } });
  expect(await listValues(hotel.staff, '/devices?online=false', 'id')).toEqual([lock.id]);
  const requests = [guest, hotel.staff].map((client) => client.sendCommand(lock, 'unlock'));
  expect(await countOutcomes(requests)).toEqual({ '409 device_offline': 2 });
  expect(await listDispatchedIds(hotel.gateway)).toEqual([]);

  await hotel.gateway.setMode('R305-LOCK', 'ack');
  expect(await getOutcome(guest.sendCommand(lock, 'unlock'))).toBe('202');
});

test('a reply does not count as a heartbeat', async ({ system, hotel, guest }) => {
  await hotel.gateway.setMode('R305-LOCK', 'offline');
  await system.advanceTime(179 * SECOND_MS);
  const { id } = (await guest.sendCommand(hotel.room305.lock, 'unlock')).body;
  await hotel.gateway.connection.sendEvent('command:reply', {
    command_id: id,
    ok: true,
    state: { locked: false },
  });
  await system.advanceTime(SECOND_MS);
  expect((await getGuestStay(guest)).devices[0]).toMatchObject({
    online: false,
    state: { locked: false },
  });
});

describe('device:state', () => {
  test('is published by the scheduler once for each change of online', async ({
    system,
    hotel,
    guest,
  }) => {
    const recorder = await createEventRecorder(system, guest);
    const payload = { device_id: hotel.room305.lock.id, state: { locked: true } };
    await hotel.gateway.setMode('R305-LOCK', 'offline');
    await system.advanceTime(90 * SECOND_MS);
    await system.advanceTime(90 * SECOND_MS);
    await recorder.waitForEvent('device:state');
    await markOfflineDevices(system.context);
    await hotel.gateway.setMode('R305-LOCK', 'ack');
    await hotel.gateway.sendHeartbeat();
    expect(await recorder.takePayloads('device:state')).toMatchObject([
      { ...payload, online: false },
      { ...payload, online: true },
    ]);
  });

  test('is published for a device that read as offline and returned before the job ran', async ({
    system,
    hotel,
    guest,
  }) => {
    const recorder = await createEventRecorder(system, guest);
    await hotel.gateway.setMode('R305-LOCK', 'offline');
    await system.advanceTime(180 * SECOND_MS);
    expect((await getGuestStay(guest)).devices[0].online).toBe(false);
    await hotel.gateway.setMode('R305-LOCK', 'ack');
    expect(await recorder.takePayloads('device:state')).toContainEqual(
      expect.objectContaining({ device_id: hotel.room305.lock.id, online: true }),
    );
  });

  test("gives an area device's online, without state, to the guests who see the area", async ({
    system,
    hotel,
    guest,
  }) => {
    const recorder = await createEventRecorder(system, guest);
    await hotel.staff.delete(`/stays/${guest.stay.id}/grants/${hotel.lift.id}`);
    for (const address of ['GYM-DOOR', 'BAR-DOOR', 'LIFT-1', 'R412-LOCK']) {
      await hotel.gateway.setMode(address, 'offline');
    }
    await system.advanceTime(90 * SECOND_MS);
    await system.advanceTime(90 * SECOND_MS);
    await markOfflineDevices(system.context);
    await waitUntil(() => recorder.getPayloads('device:state').length >= 2);
    const expectedPayloads = [hotel.gym, hotel.lift].map(({ device_id }) => ({
      device_id,
      online: false,
      state: {},
      state_version: 0,
    }));
    expect(new Set(await recorder.takePayloads('device:state'))).toEqual(new Set(expectedPayloads));
  });
});
