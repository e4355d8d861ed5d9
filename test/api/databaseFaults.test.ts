import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createApiClient, requireSuccess } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { pauseCommits } from '../support/commitControl';
import { startDatabaseProxy } from '../support/tcpProxy';
import type { TestDatabase } from '../support/testDatabase';
import { getCommandIds, replaceSimulator } from '../support/testGateways';
import type { TestHotel } from '../support/testHotel';
import type { TestSystem } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test as baseTest } from './fixtures';

/** Starts a second instance behind a database proxy. Staff and gateway stay on the first. */
async function startProxiedInstance(database: TestDatabase, system: TestSystem, hotel: TestHotel) {
  const { token, stay } = await hotel.createCheckedInGuest();
  const proxy = await startDatabaseProxy(database.url);
  const { url } = await system.startInstance({ databaseUrl: proxy.url });
  const guest = { ...createApiClient(url, token), stay };
  const sendUnlock = (id?: string) => guest.sendCommand(hotel.room305.lock, 'unlock', {}, { id });

  /** Ends the fault. The next unlock must succeed, and be the only one that the gateway receives. */
  async function expectRecovery() {
    proxy.restoreConnections();
    await waitUntil(async () => (await guest.get('/health')).status === 200);
    const command = await requireSuccess(sendUnlock());
    await hotel.staff.waitForCommandStatus(command, 'acked');
    expect(getCommandIds(hotel.gateway.receivedCommands)).toEqual([command.id]);
  }

  return { url, proxy, guest, sendUnlock, expectRecovery };
}

const test = baseTest.extend<{ instance: Awaited<ReturnType<typeof startProxiedInstance>> }>({
  instance: async ({ database, system, hotel }, provide) =>
    provide(await startProxiedInstance(database, system, hotel)),
});

const UNAVAILABLE = { status: 503, body: { reason: 'unavailable' } };
const FAULTS = [
  ['cut', 'cutConnections'],
  ['stalled', 'stallConnections'],
] as const;

describe.for(FAULTS)('with every database connection %s', ([, faultName]) => {
  test('answers 503, also to more requests than the pool holds', async ({ instance }) => {
    instance.proxy[faultName]();
    const responses = await Promise.all([
      instance.guest.get('/health'),
      instance.guest.get('/stay'),
      instance.guest.post('/auth/code', { email: 'b.guest@example.test' }),
      ...Array.from({ length: 20 }, () => instance.sendUnlock()),
    ]);
    for (const response of responses) expect(response).toMatchObject(UNAVAILABLE);
    await instance.expectRecovery();
  });

  test('never dispatches an unlock whose commit was not confirmed, and times it out', async ({
    database,
    system,
    hotel,
    instance,
  }) => {
    const id = randomUUID();
    const pause = await pauseCommits(database, 'access_events');
    const request = instance.sendUnlock(id);
    await pause.waitForBlockedTransactions(1);
    instance.proxy[faultName]();
    await pause.resumeCommits();
    expect(await request).toMatchObject(UNAVAILABLE);

    await system.advanceTime(8000);
    await hotel.staff.waitForCommandStatus({ id }, 'timeout');
    expect(await listItems(hotel.staff, '/access-events')).toMatchObject([{ command_id: id }]);
    await instance.expectRecovery();
  });

  test('rolls back an interrupted check-out, and releases its locks', async ({
    database,
    hotel,
    instance,
  }) => {
    const pause = await pauseCommits(database, 'hotels');
    const lockHolder = hotel.staff.patch('/hotel', { name: 'Renamed' });
    await pause.waitForBlockedTransactions(1);
    const request = instance.guest.post(`/stays/${instance.guest.stay.id}/checkout`);
    await pause.waitForBlockedTransactions(2);
    instance.proxy[faultName]();
    await pause.resumeCommits();
    await requireSuccess(lockHolder);
    expect(await request).toMatchObject(UNAVAILABLE);

    await waitUntil(
      async () => (await hotel.staff.patch('/hotel', { name: 'Hotel' })).status === 200,
    );
    expect((await hotel.staff.get(`/rooms/${hotel.room305.id}`)).body.status).toBe('occupied');
    await instance.expectRecovery();
  });
});

test('refuses a handshake as unavailable, and not as unauthenticated', async ({
  system,
  hotel,
  instance,
}) => {
  const { url, proxy, guest } = instance;
  proxy.cutConnections();
  await expect(system.connectSocket(guest.token, url)).rejects.toThrow('unavailable');
  await expect(system.connectSocket(hotel.gatewayKey.key, `${url}/gateway`)).rejects.toThrow(
    'unavailable',
  );
});

test('drops a dispatch whose NOTIFY stalled until after expires_at', async ({
  system,
  hotel,
  instance,
}) => {
  instance.proxy.stallConnections('pg_notify');
  const command = await requireSuccess(instance.sendUnlock());
  await system.advanceTime(8000);
  await hotel.staff.waitForCommandStatus(command, 'timeout');
  await instance.expectRecovery();
});

test('makes the apps on other instances reconnect after a failed NOTIFY', async ({
  system,
  instance,
}) => {
  const socket = await system.connectSocket(instance.guest.token);
  instance.proxy.cutConnections('pg_notify');
  await instance.sendUnlock();
  await waitUntil(() => system.logLines.some((line) => line.includes('NOTIFY failed')));
  instance.proxy.restoreConnections();
  expect(await socket.waitForEvent('disconnect')).toBe('transport close');
});

test('stores a reply that the gateway first sent during an outage', async ({
  system,
  hotel,
  instance,
}) => {
  const gateway = await replaceSimulator(system, hotel, { url: instance.url });
  gateway.connection.socket.onAny(() => instance.proxy.cutConnections());
  const command = await requireSuccess(instance.sendUnlock());
  await waitUntil(() => gateway.executedCommands.length > 0);
  const report = { gateway_address: 'R305-LOCK', state: {} };
  expect(await gateway.connection.sendEvent('device:report', report)).toMatchObject({ ok: false });

  instance.proxy.restoreConnections();
  await hotel.staff.waitForCommandStatus(command, 'acked');
  expect(getCommandIds(gateway.receivedCommands)).toEqual([command.id]);
});

describe.for(FAULTS)('with only the LISTEN connection %s', ([, faultName]) => {
  test('closes the transports that missed a check-out and a sign-out', async ({
    system,
    hotel,
    instance,
  }) => {
    const { url, proxy, guest } = instance;
    const guestSocket = await system.connectSocket(guest.token, url);
    const staffSocket = await system.connectSocket(hotel.staff.token, url);
    proxy[faultName]('LISTEN');
    await requireSuccess(hotel.staff.post(`/stays/${guest.stay.id}/checkout`));
    await requireSuccess(hotel.staff.delete('/auth/session'));
    expect((await createApiClient(url, hotel.staff.token).get('/rooms')).status).toBe(401);
    await waitUntil(() =>
      system.logLines.some((line) => line.includes('LISTEN connection failed')),
    );
    // The denial publishes an event to the hotel's staff on this instance.
    expect((await instance.sendUnlock()).body.reason).toBe('no_stay');

    proxy.restoreConnections();
    // socket.io-client reconnects by itself after this reason.
    expect(await guestSocket.waitForEvent('disconnect')).toBe('transport close');
    await staffSocket.waitForEvent('disconnect');
    expect(staffSocket.events.map(({ name }) => name)).toEqual(['disconnect']);
    await expect(system.connectSocket(hotel.staff.token, url)).rejects.toThrow('unauthenticated');

    const reconnectedSocket = await system.connectSocket(guest.token, url);
    expect((await guest.get('/stay')).body.stay).toBeNull();
    await requireSuccess(createApiClient(system.url, guest.token).delete('/auth/session'));
    expect(await reconnectedSocket.waitForEvent('disconnect')).toBe('io server disconnect');
  });
});
