import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { expirePendingCommands } from '../../backend/src/services/commandResultService';
import { createGatewayKey } from '../../backend/src/services/gatewayKeyService';
import { addMilliseconds } from '../../backend/src/utils/clock';
import type { GatewaySimulator } from '../../dev/simulator/GatewaySimulator';
import { listValues } from '../support/apiQueries';
import { listDispatchedIds } from '../support/eventRecorder';
import { createTestHotel } from '../support/testHotel';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

const listExecutedAddresses = (gateway: GatewaySimulator) =>
  gateway.executedCommands.map((command) => command.gateway_address);

test("each of a hotel's gateways receives every command, and answers for its own devices", async ({
  system,
  hotel,
  guest,
}) => {
  const { key } = await createGatewayKey(system.context, hotel.id, 'Lift gateway');
  const liftGateway = system.startGateway({ key });
  await liftGateway.setDevices([hotel.lift.device]);
  await hotel.gateway.setDevices([hotel.room305.lock]);

  const commands = [
    (await guest.sendCommand(hotel.room305.lock, 'unlock')).body,
    (await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 })).body,
  ];
  for (const command of commands) await guest.waitForCommandStatus(command, 'acked');
  expect(await listDispatchedIds(liftGateway)).toEqual(commands.map((command) => command.id));
  expect(listExecutedAddresses(liftGateway)).toEqual(['LIFT-1']);
  expect(listExecutedAddresses(hotel.gateway)).toEqual(['R305-LOCK']);

  hotel.gateway.close();
  await system.advanceTime(180 * SECOND_MS);
  expect(await listValues(hotel.staff, '/devices?online=true', 'gateway_address')).toEqual([
    'LIFT-1',
  ]);
});

describe('a gateway that reconnects', () => {
  test('never receives a command from the time of its absence', async ({
    system,
    hotel,
    guest,
  }) => {
    hotel.gateway.close();
    const { body: command } = await guest.sendCommand(hotel.room305.lock, 'unlock');
    const gateway = system.startGateway({ key: hotel.gatewayKey.key });
    await gateway.setDevices([hotel.room305.lock]);
    await system.advanceTime(8 * SECOND_MS);
    await expirePendingCommands(system.context);
    await guest.waitForCommandStatus(command, 'timeout');

    const { body: retry } = await guest.sendCommand(hotel.room305.lock, 'unlock');
    expect(await listDispatchedIds(gateway)).toEqual([retry.id]);
  });

  test('can reply to a command from its previous connection', async ({ hotel, guest }) => {
    const { connection } = hotel.gateway;
    await hotel.gateway.setMode('R305-LOCK', 'silent');
    const { id } = (await guest.sendCommand(hotel.room305.lock, 'unlock')).body;
    await waitUntil(() => hotel.gateway.receivedCommands.length);
    connection.socket.disconnect().connect();
    await connection.sendEvent('command:reply', { command_id: id, ok: true });
    expect((await guest.get(`/commands/${id}`)).body.status).toBe('acked');
    expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
  });
});

test.for([-3600, 3600])(
  'a gateway whose clock is off by %i s applies expires_at in server time',
  async (offsetSeconds, { system }) => {
    const clock = { now: () => addMilliseconds(system.clock.now(), offsetSeconds * SECOND_MS) };
    const { staff, gateway, room305 } = await createTestHotel(system, {}, { clock });
    const { body: command } = await staff.sendCommand(room305.lock, 'unlock');
    await staff.waitForCommandStatus(command, 'acked');
    await system.advanceTime(8 * SECOND_MS);
    gateway.handleCommand({ ...gateway.receivedCommands[0]!, command_id: 'delayed' });
    expect(gateway.executedCommands).toMatchObject([{ command_id: command.id }]);
  },
);
