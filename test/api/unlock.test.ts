import { expect } from 'vitest';
import { test } from './fixtures';

test('unlocks the door of the assigned room (acceptance check 4)', async ({
  system,
  hotel,
  guest,
}) => {
  const socket = await system.connectSocket(guest.token);
  const response = await guest.sendCommand(hotel.room305.lock, 'unlock');
  expect(response).toMatchObject({
    status: 202,
    body: { status: 'pending', stay_id: guest.stay.id },
  });
  expect(await socket.waitForEvent('command:update')).toEqual({
    command_id: response.body.id,
    device_id: hotel.room305.lock.id,
    status: 'acked',
    error: null,
    state: { locked: false },
  });
  expect((await guest.get(`/commands/${response.body.id}`)).body.status).toBe('acked');
});

test('sets status=timeout after 8 s without a reply (acceptance check 5)', async ({
  system,
  hotel,
  guest,
}) => {
  const socket = await system.connectSocket(guest.token);
  await hotel.gateway.setMode('R305-LOCK', 'silent');
  const { body: command } = await guest.sendCommand(hotel.room305.lock, 'unlock');
  await system.advanceTime(8000);
  expect(await socket.waitForEvent('command:update')).toMatchObject({
    command_id: command.id,
    status: 'timeout',
  });
});
