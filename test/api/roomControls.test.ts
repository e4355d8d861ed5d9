import { expect } from 'vitest';
import { getGuestStay, listItems } from '../support/apiQueries';
import { listDispatchedIds } from '../support/eventRecorder';
import { getOutcome } from '../support/outcomes';
import { test } from './fixtures';

test('passes params to the gateway unchanged, and shows the reported state (case D3)', async ({
  hotel,
  guest,
}) => {
  const airconParams = { on: true, mode: 'heat', target_temperature: 22.5, fan_speed: 'low' };
  for (const [deviceKey, action, params, expectedState] of [
    ['light', 'set', { on: true }, { on: true }],
    ['dimmer', 'set', { brightness: 0 }, { on: true, brightness: 0 }],
    ['aircon', 'set', airconParams, { ...airconParams, current_temperature: 23.5 }],
    ['curtain', 'set', { position: 40 }, { position: 40 }],
    ['curtain', 'stop', {}, { position: 40 }],
  ] as const) {
    const device = hotel.room305[deviceKey];
    const { body: command } = await guest.sendCommand(device, action, params);
    expect((await guest.waitForCommandStatus(command, 'acked')).params).toEqual(params);
    expect(hotel.gateway.receivedCommands.at(-1)?.params).toEqual(params);
    expect((await getGuestStay(guest)).devices).toContainEqual(
      expect.objectContaining({ id: device.id, state: expectedState }),
    );
  }
});

test('refuses params outside their limits, and names them (acceptance check 6)', async ({
  hotel,
  guest,
}) => {
  for (const [deviceKey, params, expectedPath] of [
    ['aircon', { target_temperature: 31 }, 'params.target_temperature'],
    ['aircon', { target_temperature: 22.25 }, 'params.target_temperature'],
    ['dimmer', { brightness: 101 }, 'params.brightness'],
    ['curtain', { position: -1 }, 'params.position'],
    ['light', { on: true, brightness: 50 }, 'params'],
    ['dimmer', {}, 'params'],
  ] as const) {
    const request = guest.sendCommand(hotel.room305[deviceKey], 'set', params);
    expect(await getOutcome(request)).toBe(`400 invalid_request ${expectedPath}`);
  }
  expect(await listDispatchedIds(hotel.gateway)).toEqual([]);
});

test('logs a denied control as room_device, and no permitted one', async ({ hotel, guest }) => {
  expect(await getOutcome(guest.sendCommand(hotel.room305.curtain, 'stop'))).toBe('202');
  expect(await getOutcome(hotel.staff.sendCommand(hotel.room305.curtain, 'stop'))).toBe('202');
  expect(await getOutcome(guest.sendCommand(hotel.room412.curtain, 'stop'))).toBe(
    '403 not_granted',
  );
  expect(await listItems(hotel.staff, '/access-events')).toMatchObject([
    { target_type: 'room_device', target_id: hotel.room412.id, reason: 'not_granted' },
  ]);
});
