import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expirePendingCommands } from '../../backend/src/services/commandResultService';
import type { ApiClient } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { createEventRecorder, listDispatchedIds } from '../support/eventRecorder';
import type { TestHotel } from '../support/testHotel';
import { test } from './fixtures';

/** Sends an unlock to which only the test replies. */
async function sendPendingUnlock({ gateway, room305, staff }: TestHotel, guest: ApiClient) {
  await gateway.setMode('R305-LOCK', 'silent');
  const { id } = (await guest.sendCommand(room305.lock, 'unlock')).body;
  const ack = { command_id: id, ok: true, state: { locked: false }, error: null };
  return {
    id,
    sendReply: (fields?: object) =>
      gateway.connection.sendEvent('command:reply', { ...ack, ...fields }),
    getCommand: async () => (await guest.get(`/commands/${id}`)).body,
    getDeviceState: async () => (await staff.get(`/devices/${room305.lock.id}`)).body.state,
  };
}

describe('a reply in time', () => {
  test('is accepted until 1 ms before expires_at, and only then changes the state', async ({
    system,
    hotel,
    guest,
  }) => {
    const unlock = await sendPendingUnlock(hotel, guest);
    await system.advanceTime(7999);
    await expirePendingCommands(system.context);
    expect(await unlock.getCommand()).toMatchObject({ status: 'pending', finished_at: null });
    expect(await unlock.getDeviceState()).toEqual({ locked: true });

    const replyTime = '2027-06-11T14:00:07.999Z';
    expect(await unlock.sendReply()).toEqual({ ok: true, server_time: replyTime });
    expect(await unlock.getCommand()).toMatchObject({ status: 'acked', finished_at: replyTime });
    expect(await unlock.getDeviceState()).toEqual({ locked: false });
  });

  test('with state=null leaves the stored state', async ({ hotel, guest }) => {
    const unlock = await sendPendingUnlock(hotel, guest);
    await unlock.sendReply({ state: null });
    expect(await unlock.getCommand()).toMatchObject({ status: 'acked' });
    expect(await unlock.getDeviceState()).toEqual({ locked: true });
  });

  test('with ok=false gives status=failed and 500 characters of the error', async ({
    system,
    hotel,
    guest,
  }) => {
    const socket = await system.connectSocket(guest.token);
    const unlock = await sendPendingUnlock(hotel, guest);
    await unlock.sendReply({ ok: false, state: null, error: '錠'.repeat(9000) });
    const expectedResult = { status: 'failed', error: '錠'.repeat(500) };
    expect(await unlock.getCommand()).toMatchObject(expectedResult);
    expect(await socket.waitForEvent('command:update')).toMatchObject(expectedResult);
  });

  test.for([
    [true, 'acked'],
    [false, 'failed'],
  ] as const)(
    'with ok=%s stays %s after other replies and the timeout',
    async ([ok, status], { system, hotel, guest }) => {
      const recorder = await createEventRecorder(system, guest);
      const unlock = await sendPendingUnlock(hotel, guest);
      await Promise.all([unlock.sendReply({ ok }), unlock.sendReply({ ok: !ok })]);
      await system.advanceTime(9000);
      await expirePendingCommands(system.context);
      expect(await unlock.sendReply({ ok, state: { locked: true } })).toMatchObject({ ok: true });

      expect(await unlock.getCommand()).toMatchObject({ status, late_reply_at: null });
      expect(await unlock.getDeviceState()).toEqual({ locked: false });
      expect(await recorder.takePayloads('command:update')).toMatchObject([{ status }]);
    },
  );
});

describe('a late reply', () => {
  test('starts at exactly expires_at, before the job has run', async ({ system, hotel, guest }) => {
    const unlock = await sendPendingUnlock(hotel, guest);
    const expiryTime = '2027-06-11T14:00:08.000Z';
    system.clock.setTime(new Date(expiryTime));
    await unlock.sendReply();
    expect(await unlock.getCommand()).toMatchObject({
      status: 'timeout',
      late_reply_at: expiryTime,
    });
  });

  test('updates the state and the log, and does not complete the retry (case A4)', async ({
    system,
    hotel,
    guest,
  }) => {
    const unlock = await sendPendingUnlock(hotel, guest);
    await system.advanceTime(8500);
    await expirePendingCommands(system.context);
    const retry = await sendPendingUnlock(hotel, guest);
    await system.advanceTime(500);
    await unlock.sendReply();

    expect(await unlock.getDeviceState()).toEqual({ locked: false });
    expect(await listItems(hotel.staff, '/access-events')).toMatchObject([
      { command_id: retry.id, command_status: 'pending', late_reply_at: null },
      {
        command_id: unlock.id,
        command_status: 'timeout',
        late_reply_at: '2027-06-11T14:00:09.000Z',
        late_reply_ok: true,
      },
    ]);
  });

  test('is recorded and published once', async ({ system, hotel, guest }) => {
    const recorder = await createEventRecorder(system, guest);
    const unlock = await sendPendingUnlock(hotel, guest);
    await system.advanceTime(9000);
    await expirePendingCommands(system.context);
    await recorder.waitForEvent('command:update');
    await unlock.sendReply();
    await system.advanceTime(1000);
    await unlock.sendReply();

    expect(await unlock.getCommand()).toMatchObject({ late_reply_at: '2027-06-11T14:00:09.000Z' });
    expect(await recorder.takePayloads('command:update')).toMatchObject([
      { status: 'timeout', state: null },
      { status: 'timeout', state: { locked: false } },
    ]);
  });
});

test('refuses a reply with an unknown command_id in its acknowledgement', async ({
  hotel,
  guest,
}) => {
  const unlock = await sendPendingUnlock(hotel, guest);
  expect(await unlock.sendReply({ command_id: randomUUID() })).toEqual({
    ok: false,
    message: expect.stringContaining('command_id'),
  });
  expect(await unlock.getCommand()).toMatchObject({ status: 'pending' });
});

test('opens the door once when the gateway receives a command_id twice (case A2)', async ({
  system,
  hotel,
  guest,
}) => {
  const { lock } = hotel.room305;
  const { body: command } = await guest.sendCommand(lock, 'unlock');
  await guest.waitForCommandStatus(command, 'acked');
  system.context.events.publishNow([
    {
      type: 'dispatch',
      hotel_id: hotel.id,
      device_id: lock.id,
      device_type: lock.type,
      command: hotel.gateway.receivedCommands[0]!,
    },
  ]);
  expect(await listDispatchedIds(hotel.gateway)).toEqual([command.id, command.id]);
  expect(hotel.gateway.executedCommands).toHaveLength(1);
});
