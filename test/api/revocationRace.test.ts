import { describe, expect } from 'vitest';
import { createApiClient, requireSuccess, type ApiClient } from '../support/apiClient';
import { pauseCommits, watchInserts } from '../support/commitControl';
import type { TestHotel } from '../support/testHotel';
import type { TestSystem } from '../support/testSystem';
import { test } from './fixtures';

interface Revocation {
  name: string;
  /** The table whose commit the test pauses. */
  tableName: string;
  expectedReason: string;
  getDevice?(hotel: TestHotel): { id: string };
  sendRequest(scope: {
    guest: ApiClient;
    staff: ApiClient;
    hotel: TestHotel;
    stayPath: string;
  }): ReturnType<ApiClient['get']>;
}

const REVOCATIONS: Revocation[] = [
  {
    name: 'check-out',
    tableName: 'stays',
    expectedReason: 'no_stay',
    sendRequest: ({ guest, stayPath }) => guest.post(`${stayPath}/checkout`),
  },
  {
    name: 'grant removal',
    tableName: 'area_grants',
    expectedReason: 'not_granted',
    getDevice: (hotel) => hotel.gym.device,
    sendRequest: ({ staff, hotel, stayPath }) => staff.delete(`${stayPath}/grants/${hotel.gym.id}`),
  },
  {
    name: 'room move',
    tableName: 'stays',
    expectedReason: 'not_granted',
    sendRequest: ({ staff, hotel, stayPath }) =>
      staff.patch(stayPath, { room_id: hotel.room412.id }),
  },
  {
    name: 'date change',
    tableName: 'stays',
    expectedReason: 'expired',
    sendRequest: ({ staff, stayPath }) => staff.patch(stayPath, { ends_on: '2027-06-12' }),
  },
  {
    name: 'sign-out',
    tableName: 'sessions',
    expectedReason: 'unauthenticated',
    sendRequest: ({ guest }) => guest.delete('/auth/session'),
  },
];

describe.for([
  ['on one instance', 1],
  ['with the guest on another instance than the gateway and the revocation', 2],
] as const)('%s', ([, instanceCount]) => {
  async function prepareRace(system: TestSystem, hotel: TestHotel, revocation: Revocation) {
    const guest = await hotel.createCheckedInGuest({ ends_on: '2027-06-14' });
    // 11:30 in hotel time: ends_on=2027-06-12 ends access, without an automatic check-out.
    await system.setTime('2027-06-12T09:30:00Z');
    const url = instanceCount === 1 ? system.url : (await system.startInstance()).url;
    const device = revocation.getDevice?.(hotel) ?? hotel.room305.lock;
    const scope = { guest, staff: hotel.staff, hotel, stayPath: `/stays/${guest.stay.id}` };
    return {
      sendUnlock: () => createApiClient(url, guest.token).sendCommand(device, 'unlock'),
      revokeAccess: () => requireSuccess(revocation.sendRequest(scope)),
    };
  }

  test.for(REVOCATIONS)(
    'refuses an unlock if a $name commits between its read and its insert',
    async (revocation, { database, system, hotel }) => {
      const { sendUnlock, revokeAccess } = await prepareRace(system, hotel, revocation);
      const waitForInserts = await watchInserts(database, 'commands');
      const pause = await pauseCommits(database, revocation.tableName);
      const revocationRequest = revokeAccess();
      await pause.waitForBlockedTransactions(1);

      // The unlock reads the old rights, because the revocation has not committed.
      const unlockRequest = sendUnlock();
      await waitForInserts(1);
      await pause.resumeCommits();
      await revocationRequest;

      expect((await unlockRequest).body.reason).toBe(revocation.expectedReason);
      expect(await database.queryRows('select from commands')).toEqual([]);
      expect(await database.queryRows('select reason from access_events')).toEqual(
        revocation.name === 'sign-out' ? [] : [{ reason: revocation.expectedReason }],
      );
    },
  );

  test.for(REVOCATIONS)(
    'commits a $name only after an unlock that has passed its checks',
    async (revocation, { database, system, hotel }) => {
      const { sendUnlock, revokeAccess } = await prepareRace(system, hotel, revocation);
      const pause = await pauseCommits(database, 'access_events');
      const unlockRequest = sendUnlock();
      await pause.waitForBlockedTransactions(1);

      const revocationRequest = revokeAccess();
      const revocationState = await Promise.race([
        pause.waitForBlockedTransactions(2).then(() => 'blocked'),
        revocationRequest.then(() => 'committed'),
      ]);
      await pause.resumeCommits();
      await revocationRequest;

      expect((await unlockRequest).status).toBe(202);
      expect(revocationState).toBe('blocked');
      expect((await sendUnlock()).body.reason).toBe(revocation.expectedReason);
    },
  );
});
