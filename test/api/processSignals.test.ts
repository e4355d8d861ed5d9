import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stayfob/contracts';
import { expect } from 'vitest';
import { AdjustableClock } from '../../dev/AdjustableClock';
import { createApiClient, requireSuccess } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { pauseCommits } from '../support/commitControl';
import { startServerProcess } from '../support/productionProcess';
import { startSmtpServer } from '../support/smtpServer';
import { startTcpProxy } from '../support/tcpProxy';
import { connectManualGateway, getCommandIds, replaceSimulator } from '../support/testGateways';
import { startTestSystem, type TestSystem } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test as baseTest } from './fixtures';

// One instance is the production build, so the other one follows the system clock too.
const test = baseTest.extend<{
  system: TestSystem;
  server: Awaited<ReturnType<typeof startServerProcess>>;
}>({
  system: async ({ database }, provide) => {
    await database.deleteRows();
    const system = await startTestSystem(database.url, { clock: new AdjustableClock() });
    await system.setTime(new Date());
    await provide(system);
    await system.close();
  },
  server: async ({ database, system: _system }, provide) => {
    const { url: SMTP_URL } = await startSmtpServer();
    await provide(await startServerProcess({ DATABASE_URL: database.url, SMTP_URL }));
  },
});

const getRelativeDate = (dayCount: number) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
const CURRENT_STAY = { starts_on: getRelativeDate(-1), ends_on: getRelativeDate(2) };

test('after SIGKILL of one instance, the other finishes its commands and takes over', async ({
  database,
  system,
  hotel,
  server,
}) => {
  const guest = await hotel.createCheckedInGuest(CURRENT_STAY);
  const loadBalancer = await startTcpProxy(server.port);
  const gateway = await replaceSimulator(system, hotel, { url: loadBalancer.url });
  const phone = await system.connectSocket(guest.token);
  const client = createApiClient(server.url, guest.token);
  const enableFloor = (id?: string) =>
    client.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 }, { id });

  // One command is dispatched and unanswered. Three commit at the moment of the crash.
  await gateway.setMode('LIFT-1', 'silent');
  const dispatchedCommand = await requireSuccess(enableFloor());
  await waitUntil(() => gateway.receivedCommands.length > 0);
  const pause = await pauseCommits(database, 'access_events');
  const undispatchedIds = [randomUUID(), randomUUID(), randomUUID()];
  const requests = [];
  for (const id of undispatchedIds) {
    requests.push(enableFloor(id).catch(() => 'rejected'));
    await pause.waitForBlockedTransactions(requests.length);
  }
  const previousSocketId = gateway.connection.socket.id;
  loadBalancer.setTargetPort(system.instance.port);
  server.child.kill('SIGKILL');
  await server.result;
  await pause.resumeCommits();
  expect(await Promise.all(requests)).toEqual(undispatchedIds.map(() => 'rejected'));

  await waitUntil(() => ![undefined, previousSocketId].includes(gateway.connection.socket.id));
  await system.advanceTime(8000);
  const interruptedIds = [dispatchedCommand.id, ...undispatchedIds];
  await waitUntil(() => phone.getPayloads('command:update').length > 0);
  for (const id of interruptedIds) await hotel.staff.waitForCommandStatus({ id }, 'timeout');

  const unlock = await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
  await hotel.staff.waitForCommandStatus(unlock, 'acked');
  expect(getCommandIds(gateway.receivedCommands)).toEqual([dispatchedCommand.id, unlock.id]);
  const events = await listItems(hotel.staff, '/access-events');
  expect(getCommandIds(events).sort()).toEqual([...interruptedIds, unlock.id].sort());
});

test('SIGTERM refuses new requests, finishes those in flight and exits with 0', async ({
  database,
  system,
  hotel,
  server,
}) => {
  const { token } = await hotel.createCheckedInGuest(CURRENT_STAY);
  const client = createApiClient(server.url, token);
  const gateway = await connectManualGateway(system, hotel, server.url);
  const phone = await system.connectSocket(token, server.url);
  await system.instance.stop();

  const unansweredCommand = await requireSuccess(
    client.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 }),
  );
  const pause = await pauseCommits(database, 'access_events');
  const unlockRequest = client.sendCommand(hotel.room305.lock, 'unlock');
  await pause.waitForBlockedTransactions(1);
  server.child.kill('SIGTERM');
  await server.waitForLogEntry('draining');
  await pause.resumeCommits();
  const unlock = await requireSuccess(unlockRequest);

  await expect(
    requireSuccess(client.sendCommand(hotel.room305.light, 'set', { on: true })),
  ).rejects.toThrow(/status=503|fetch failed/);
  await gateway.waitForCommand(unlock);
  await gateway.sendReply(unlock);

  expect(await server.result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await phone.waitForEvent('disconnect')).toBe('transport close');
  expect(phone.getPayloads('command:update')).toMatchObject([
    { command_id: unlock.id, status: 'acked' },
    { command_id: unansweredCommand.id, status: 'timeout' },
  ]);
  expect(gateway.getCommandIds()).toEqual([unansweredCommand.id, unlock.id]);
  expect(await database.queryRows('select from access_events')).toHaveLength(2);
});
