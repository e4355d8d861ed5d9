import { describe, expect } from 'vitest';
import { checkOutOverdueStays } from '../../backend/src/services/checkOutService';
import { expirePendingCommands } from '../../backend/src/services/commandResultService';
import type { ServiceContext } from '../../backend/src/services/context';
import { createAppEvent } from '../../backend/src/services/events';
import { markOfflineDevices } from '../../backend/src/services/heartbeatService';
import { sendQueuedEmails } from '../../backend/src/services/outboxService';
import { purgeExpiredRecords } from '../../backend/src/services/retentionService';
import { createApiClient, requireSuccess, type ApiClient } from '../support/apiClient';
import { listItems } from '../support/apiQueries';
import { takeSentEmails } from '../support/outbox';
import { countOutcomes, repeatRequest } from '../support/outcomes';
import { runAdminCommand } from '../support/productionProcess';
import type { TestHotel } from '../support/testHotel';
import type { TestSystem } from '../support/testSystem';
import { waitUntil } from '../support/waitUntil';
import { test as baseTest } from './fixtures';

async function startCluster(system: TestSystem) {
  const instances = [system.instance, await system.startInstance()];
  return {
    runJob: (job: (context: ServiceContext) => Promise<void>) =>
      Promise.all(instances.map(({ context }) => job(context))),

    /** Sends 4 concurrent requests to each instance, and counts their outcomes. */
    sendRequests: (
      token: string | undefined,
      sendRequest: (client: ApiClient) => ReturnType<ApiClient['get']>,
    ) =>
      countOutcomes(
        instances.flatMap(({ url }) =>
          repeatRequest(4, () => sendRequest(createApiClient(url, token))),
        ),
      ),

    /** Returns the staff socket after it has received every event that `operation` published. */
    async recordStaffEvents(hotel: TestHotel, operation: () => Promise<unknown>) {
      const socket = await system.connectSocket(hotel.staff.token);
      await operation();
      const payload = { hotel_id: hotel.id };
      for (const { context } of instances)
        context.events.publishNow([createAppEvent(payload, 'hotel:update', payload)]);
      await waitUntil(() => socket.getPayloads('hotel:update').length >= instances.length);
      return socket;
    },

    async expectRevocation(token: unknown, revokeToken: () => Promise<unknown>, namespace = '/') {
      const urls = instances.map(({ url }) => url + namespace);
      const sockets = await Promise.all(urls.map((url) => system.connectSocket(token, url)));
      await revokeToken();
      for (const socket of sockets)
        expect(await socket.waitForEvent('disconnect')).toBe('io server disconnect');
      for (const url of urls)
        await expect(system.connectSocket(token, url)).rejects.toThrow('unauthenticated');
    },
  };
}

const test = baseTest.extend<{ cluster: Awaited<ReturnType<typeof startCluster>> }>({
  cluster: async ({ system }, provide) => provide(await startCluster(system)),
});

describe('limits are shared', () => {
  test('accepts one unlock in 3 s', async ({ cluster, hotel, guest }) => {
    const outcomeCounts = await cluster.sendRequests(guest.token, (client) =>
      client.sendCommand(hotel.room305.lock, 'unlock'),
    );
    expect(outcomeCounts).toEqual({ 202: 1, '429 rate_limited': 7 });
  });

  test('sends one sign-in code in 30 s, and checks 5 wrong codes', async ({ cluster, system }) => {
    const email = 'a.guest@example.test';
    expect(
      await cluster.sendRequests(undefined, (client) => client.post('/auth/code', { email })),
    ).toEqual({ 204: 1, '429 rate_limited': 7 });
    const code = system.mailer.findSignInCode(email) === '000000' ? '000001' : '000000';
    expect(
      await cluster.sendRequests(undefined, (client) =>
        client.post('/auth/session', { email, code }),
      ),
    ).toEqual({ '401 invalid_code': 5, '429 rate_limited': 3 });
  });

  test('checks 5 wrong surnames', async ({ cluster, hotel }) => {
    const { token, stay } = await hotel.createBookedGuest();
    const outcomeCounts = await cluster.sendRequests(token, (client) =>
      client.post('/stays/claim', { booking_code: stay.booking_code, surname: 'Wrong' }),
    );
    expect(outcomeCounts).toEqual({ '404 booking_not_found': 5, '429 rate_limited': 3 });
  });
});

describe('a job that runs on both instances acts once', () => {
  test('publishes one timeout', async ({ cluster, system, hotel, guest }) => {
    hotel.gateway.close();
    await requireSuccess(guest.sendCommand(hotel.room305.lock, 'unlock'));
    const socket = await cluster.recordStaffEvents(hotel, async () => {
      await system.advanceTime(8000);
      await cluster.runJob(expirePendingCommands);
    });
    await socket.waitForEvent('command:update');
    expect(socket.getPayloads('command:update')).toMatchObject([{ status: 'timeout' }]);
  });

  test('publishes one offline event per device', async ({ cluster, system, hotel }) => {
    const devices = await listItems(hotel.staff, '/devices');
    hotel.gateway.close();
    const socket = await cluster.recordStaffEvents(hotel, async () => {
      await system.advanceTime(180_000);
      await cluster.runJob(markOfflineDevices);
    });
    await waitUntil(() => socket.getPayloads('device:state').length >= devices.length);
    expect(socket.getPayloads('device:state')).toMatchObject(
      devices.map(() => ({ online: false })),
    );
  });

  test('checks out an overdue stay with one e-mail', async ({ cluster, system, guest }) => {
    await takeSentEmails(system);
    await system.setTime('2027-06-12T11:00:00Z');
    await cluster.runJob(checkOutOverdueStays);
    await cluster.runJob(sendQueuedEmails);
    expect((await guest.get('/stay')).body.stay).toBeNull();
    expect(await takeSentEmails(system)).toMatchObject([{ to: guest.user.email }]);
  });

  test('purges the log', async ({ cluster, database, system, hotel }) => {
    await requireSuccess(hotel.staff.sendCommand(hotel.room305.lock, 'unlock'));
    await system.setTime('2028-01-01T00:00:00Z');
    await cluster.runJob(purgeExpiredRecords);
    expect(await database.queryRows('select from access_events')).toEqual([]);
  });
});

describe('sockets close on every instance, and cannot reconnect', () => {
  test('at sign-out, but only those of that session', async ({ cluster, system, hotel, guest }) => {
    await system.advanceTime(30_000);
    const { token } = await system.signIn(guest.user.email);
    const otherPhone = await system.connectSocket(token);
    await cluster.expectRevocation(guest.token, () => guest.delete('/auth/session'));
    await hotel.gateway.reportState('R305-LIGHT', { on: true });
    expect(await otherPhone.waitForEvent('device:state')).toMatchObject({ state: { on: true } });
  });

  test("when staff sign out a stay's phones", ({ cluster, hotel, guest }) =>
    cluster.expectRevocation(guest.token, () =>
      hotel.staff.delete(`/stays/${guest.stay.id}/sessions`),
    ));

  test('when the admin CLI removes a staff member', ({ cluster, database, hotel }) =>
    cluster.expectRevocation(hotel.staff.token, () =>
      runAdminCommand(database.url, ['remove-staff', '--email', hotel.staff.user.email]),
    ));

  test('when the admin CLI revokes a gateway key', ({ cluster, database, hotel }) =>
    cluster.expectRevocation(
      hotel.gatewayKey.key,
      () => runAdminCommand(database.url, ['revoke-gateway-key', '--id', hotel.gatewayKey.id]),
      '/gateway',
    ));

  test('when a staff session expires after 14 days', ({ cluster, system, hotel }) =>
    cluster.expectRevocation(hotel.staff.token, () => system.setTime('2027-06-25T14:00:00Z')));
});

test('closes each database connection of a stopped instance', async ({
  database,
  system,
  hotel,
}) => {
  await hotel.staff.sendCommand(hotel.room305.lock, 'unlock');
  const listConnections = () =>
    database.queryRows(
      `select from pg_stat_activity where datname = current_database() and application_name = 'stayfob'`,
    );
  expect(await listConnections()).not.toEqual([]);
  await system.instance.stop();
  await waitUntil(async () => (await listConnections()).length === 0);
});
