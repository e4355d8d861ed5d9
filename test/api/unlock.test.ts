import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { listValues } from '../support/apiQueries';
import { listDispatchedIds } from '../support/eventRecorder';
import { countOutcomes, getOutcome, getRetryAfter, repeatRequest } from '../support/outcomes';
import { START_TIME } from '../support/testSystem';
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

test('sets status=timeout after 8 s without a reply, and allows a retry (acceptance check 5)', async ({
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
  expect(await getOutcome(guest.sendCommand(hotel.room305.lock, 'unlock'))).toBe('202');
});

test('returns the Command, and sends it to the gateway with its expiry', async ({
  hotel,
  guest,
}) => {
  const { body: command } = await guest.sendCommand(hotel.room305.lock, 'unlock');
  const sharedFields = { action: 'unlock', params: {}, expires_at: '2027-06-11T14:00:08.000Z' };
  expect(command).toEqual({
    ...sharedFields,
    id: expect.any(String),
    device_id: hotel.room305.lock.id,
    user_id: guest.user.id,
    stay_id: guest.stay.id,
    status: 'pending',
    error: null,
    created_at: START_TIME,
    finished_at: null,
    late_reply_at: null,
  });
  expect(await guest.waitForCommandStatus(command, 'acked')).toEqual({
    ...command,
    status: 'acked',
    finished_at: START_TIME,
  });
  expect(hotel.gateway.receivedCommands).toEqual([
    { ...sharedFields, command_id: command.id, gateway_address: 'R305-LOCK' },
  ]);
});

describe('the limit of one unlock per 3 s', () => {
  test('covers room and area doors together, and a refusal does not extend it', async ({
    system,
    hotel,
    guest,
  }) => {
    await guest.sendCommand(hotel.room305.lock, 'unlock');
    expect(await getRetryAfter(guest.sendCommand(hotel.room305.lock, 'unlock'))).toBe(3);
    await system.advanceTime(3 * SECOND_MS - 1);
    expect(await getRetryAfter(guest.sendCommand(hotel.gym.device, 'unlock'))).toBe(1);
    await system.advanceTime(1);
    expect(await getOutcome(guest.sendCommand(hotel.gym.device, 'unlock'))).toBe('202');
    expect(await getRetryAfter(guest.sendCommand(hotel.room305.lock, 'unlock'))).toBe(3);
  });

  test('admits one of 10 parallel unlocks from two phones', async ({ system, hotel, guest }) => {
    await system.advanceTime(30 * SECOND_MS);
    const phones = [guest, await system.signIn(guest.user.email)];
    // The user's first unlock inserts the limit's row, and later ones update it.
    for (const expectedCount of [1, 2]) {
      const requests = phones.flatMap((phone) =>
        repeatRequest(5, () => phone.sendCommand(hotel.room305.lock, 'unlock')),
      );
      expect(await countOutcomes(requests)).toEqual({ '202': 1, '429 rate_limited': 9 });
      expect(await listDispatchedIds(hotel.gateway)).toHaveLength(expectedCount);
      expect(await listValues(guest, '/access-events', 'id')).toHaveLength(expectedCount);
      await system.advanceTime(3 * SECOND_MS);
    }
  });

  test('neither counts nor limits a refused unlock, enable_floor or set', async ({
    hotel,
    guest,
  }) => {
    const sendOtherCommands = () =>
      countOutcomes([
        guest.sendCommand(hotel.room412.lock, 'unlock'),
        guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 }),
        guest.sendCommand(hotel.room305.light, 'set', { on: true }),
      ]);
    expect(await sendOtherCommands()).toEqual({ '202': 2, '403 not_granted': 1 });
    expect(await getOutcome(guest.sendCommand(hotel.room305.lock, 'unlock'))).toBe('202');
    expect(await sendOtherCommands()).toEqual({ '202': 2, '403 not_granted': 1 });
  });

  test('applies to staff', async ({ hotel }) => {
    await hotel.staff.sendCommand(hotel.room305.lock, 'unlock');
    expect(await getRetryAfter(hotel.staff.sendCommand(hotel.room412.lock, 'unlock'))).toBe(3);
  });

  test('lets two guests open the gym 100 ms apart (case A10)', async ({ system, hotel, guest }) => {
    const neighbour = await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
    for (const client of [guest, neighbour]) {
      const { body: command } = await client.sendCommand(hotel.gym.device, 'unlock');
      await client.waitForCommandStatus(command, 'acked');
      await system.advanceTime(100);
    }
    expect(await listValues(hotel.staff, '/access-events', 'user_id')).toEqual([
      neighbour.user.id,
      guest.user.id,
    ]);
  });
});
