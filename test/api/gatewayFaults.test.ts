import { expect } from 'vitest';
import { addMilliseconds } from '../../backend/src/utils/clock';
import { requireSuccess } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { startTcpProxy } from '../support/tcpProxy';
import { getCommandIds, replaceSimulator } from '../support/testGateways';
import { waitUntil } from '../support/waitUntil';
import { test } from './fixtures';

test.for([
  ['correct', 0],
  ['an hour slow', -3_600_000],
] as const)(
  'a link that stalls for 20 s opens no door if the gateway clock is %s (case A1)',
  async ([, clockOffsetMs], { system, hotel, guest }) => {
    const proxy = await startTcpProxy(system.instance.port);
    const clock = { now: () => addMilliseconds(system.clock.now(), clockOffsetMs) };
    const gateway = await replaceSimulator(system, hotel, { url: proxy.url, clock });
    const phone = await system.connectSocket(guest.token);

    proxy.stallConnections();
    const command = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
    system.clock.setTime(new Date('2027-06-11T14:00:08Z'));
    expect(await phone.waitForEvent('command:update')).toMatchObject({ status: 'timeout' });

    system.clock.setTime(new Date('2027-06-11T14:00:20Z'));
    proxy.restoreConnections();
    await waitUntil(() => gateway.receivedCommands.length > 0);
    expect(gateway.executedCommands).toEqual([]);
    expect(await listItems(hotel.staff, '/access-events')).toMatchObject([
      { command_id: command.id, command_status: 'timeout', late_reply_at: null },
    ]);

    const retry = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
    await guest.waitForCommandStatus(retry, 'acked');
    expect(getCommandIds(gateway.executedCommands)).toEqual([retry.id]);
  },
);

test('a gateway that reconnects repeatedly gets no command twice, and none that it missed', async ({
  system,
  hotel,
  guest,
}) => {
  const proxy = await startTcpProxy(system.instance.port);
  const gateway = await replaceSimulator(system, hotel, { url: proxy.url });
  const { socket } = gateway.connection;
  const enableFloor = () =>
    requireSuccess(guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 }));
  const missedIds = [];
  const deliveredIds = [];

  for (let cycleIndex = 0; cycleIndex < 5; cycleIndex++) {
    proxy.cutConnections();
    await waitUntil(() => socket.disconnected);
    missedIds.push((await enableFloor()).id);
    proxy.restoreConnections();
    await waitUntil(() => socket.connected);
    deliveredIds.push((await guest.waitForCommandStatus(await enableFloor(), 'acked')).id);
  }

  await system.advanceTime(8000);
  for (const id of missedIds) await hotel.staff.waitForCommandStatus({ id }, 'timeout');
  expect(getCommandIds(gateway.receivedCommands)).toEqual(deliveredIds);
  const events = await listItems(hotel.staff, '/access-events');
  expect(getCommandIds(events).sort()).toEqual([...missedIds, ...deliveredIds].sort());
});

test('the log shows that a door opened although the link dropped before its reply', async ({
  system,
  hotel,
  guest,
}) => {
  const proxy = await startTcpProxy(system.instance.port);
  const gateway = await replaceSimulator(system, hotel, { url: proxy.url });
  // A catch-all listener runs before the simulator's own, so the reply enters a closed link.
  gateway.connection.socket.onAny(() => proxy.cutConnections());
  const command = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
  await waitUntil(() => gateway.connection.socket.disconnected);
  await system.advanceTime(9000);
  await hotel.staff.waitForCommandStatus(command, 'timeout');

  proxy.restoreConnections();
  const event = await waitUntil(async () => {
    const items = await listItems(hotel.staff, '/access-events');
    return items[0].late_reply_at && items[0];
  });
  expect(event).toMatchObject({ command_status: 'timeout', late_reply_ok: true });
  expect(getCommandIds(gateway.executedCommands)).toEqual([command.id]);
});
