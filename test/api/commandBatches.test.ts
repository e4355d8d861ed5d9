import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { submitCommand } from '../../backend/src/services/commandService';
import { loadCommandSnapshot } from '../../backend/src/services/commandSnapshot';
import { verifyToken } from '../../backend/src/services/sessionService';
import type { ApiClient } from '../support/apiClient';
import { pauseCommits } from '../support/commitControl';
import type { TestSystem } from '../support/testSystem';
import { test } from './fixtures';

const NEIGHBOUR = { guest_email: 'b.guest@example.test' };
const UNLOCK = { action: 'unlock' };

/** Calls the service directly, so that synchronous calls share each statement. Resolves to the outcome. */
async function submitInBatch(
  { context }: TestSystem,
  client: ApiClient,
  device: { id: string },
  body: { id?: string; action: string; params?: object },
) {
  try {
    const key = {
      session_id: verifyToken(context, client.token),
      device_id: device.id,
      command_id: body.id ?? null,
    };
    const command = await submitCommand(context, await loadCommandSnapshot(context, key), body);
    return (await client.waitForCommandStatus(command, 'acked')).status;
  } catch (error: any) {
    return error.reason ?? error;
  }
}

test('gives each request of a batch its own decision', async ({
  database,
  system,
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createCheckedInGuest(NEIGHBOUR);
  const signedOutGuest = await system.signIn('c.guest@example.test');
  await signedOutGuest.delete('/auth/session');
  const { room305, room412 } = hotel;

  const outcomes = await Promise.all([
    submitInBatch(system, signedOutGuest, room305.lock, UNLOCK),
    submitInBatch(system, neighbour, room305.lock, UNLOCK),
    submitInBatch(system, guest, room305.lock, UNLOCK),
    submitInBatch(system, guest, hotel.gym.device, UNLOCK),
    submitInBatch(system, guest, room305.dimmer, { action: 'set', params: { brightness: 10 } }),
    submitInBatch(system, neighbour, room412.dimmer, { action: 'set', params: { brightness: 90 } }),
  ]);

  expect(outcomes).toEqual([
    'unauthenticated',
    'not_granted',
    'acked',
    'rate_limited',
    'acked',
    'acked',
  ]);
  expect(
    await database.queryRows(
      `select state -> 'brightness' as brightness from devices where type = 'dimmer' order by gateway_address`,
    ),
  ).toEqual([{ brightness: 10 }, { brightness: 90 }]);
});

test('accepts one of two users with the same id, without using up the limit of the other', async ({
  database,
  system,
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createCheckedInGuest(NEIGHBOUR);
  const body = { ...UNLOCK, id: randomUUID() };
  const outcomes = await Promise.all([
    submitInBatch(system, guest, hotel.room305.lock, body),
    submitInBatch(system, neighbour, hotel.room412.lock, body),
  ]);
  expect(outcomes.sort()).toEqual(['acked', 'duplicate']);
  expect(hotel.gateway.receivedCommands).toHaveLength(1);
  expect(
    await database.queryRows('select id as user_id from users where last_unlock_at is not null'),
  ).toEqual(await database.queryRows('select user_id from access_events'));
});

test("does not delay an unlock for another request's locked stay", async ({
  database,
  system,
  hotel,
  guest,
}) => {
  const neighbour = await hotel.createCheckedInGuest(NEIGHBOUR);
  const pause = await pauseCommits(database, 'stays');
  const checkOut = neighbour.post(`/stays/${neighbour.stay.id}/checkout`);
  await pause.waitForBlockedTransactions(1);

  const lockedOutcome = submitInBatch(system, neighbour, hotel.room412.lock, UNLOCK);
  expect(await submitInBatch(system, guest, hotel.room305.lock, UNLOCK)).toBe('acked');
  await pause.resumeCommits();
  await checkOut;
  expect(await lockedOutcome).toBe('no_stay');
});
