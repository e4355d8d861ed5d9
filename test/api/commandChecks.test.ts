import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { listValues } from '../support/apiQueries';
import { listDispatchedIds } from '../support/eventRecorder';
import { countOutcomes, getOutcome, repeatRequest } from '../support/outcomes';
import { START_TIME } from '../support/testSystem';
import { test } from './fixtures';

test('checks session, device, params, repeated id, access, online and rate limit, in this order', async ({
  system,
  hotel,
  guest,
}) => {
  const { room305, room412, gym } = hotel;
  await hotel.gateway.setMode('R305-LOCK', 'offline');
  await hotel.gateway.setMode('R412-LOCK', 'offline');
  await system.advanceTime(180 * SECOND_MS);
  const { id } = (await guest.sendCommand(gym.device, 'unlock')).body;
  const unknownDevice = { id: randomUUID() };

  // Each request corrects one fault of the previous request, and keeps the later faults.
  const requests = [
    system.anonymous.sendCommand(unknownDevice, 'stop', {}, { id }),
    guest.sendCommand(unknownDevice, 'stop', {}, { id }),
    guest.sendCommand(room412.lock, 'stop', {}, { id }),
    guest.sendCommand(room412.lock, 'unlock', {}, { id }),
    guest.sendCommand(room412.lock, 'unlock'),
    guest.sendCommand(room305.lock, 'unlock'),
    guest.sendCommand(gym.device, 'unlock'),
  ];
  expect(await Promise.all(requests.map(getOutcome))).toEqual([
    '401 unauthenticated',
    '404 not_found',
    '400 invalid_request action',
    '409 duplicate',
    '403 not_granted',
    '409 device_offline',
    '429 rate_limited',
  ]);
  expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
  expect(await listValues(guest, '/access-events', 'reason')).toEqual(['not_granted', null]);
});

describe('a repeated id', () => {
  test('returns the stored command, within 3 s and after check-out', async ({ hotel, guest }) => {
    const id = randomUUID();
    const sendUnlock = () => guest.sendCommand(hotel.room305.lock, 'unlock', {}, { id });
    await guest.sendCommand(hotel.room305.lock, 'unlock', undefined, { id: id.toUpperCase() });
    const command = await guest.waitForCommandStatus({ id }, 'acked');
    expect(await sendUnlock()).toMatchObject({ status: 202, body: command });
    await guest.post(`/stays/${guest.stay.id}/checkout`);
    expect(await sendUnlock()).toMatchObject({ status: 202, body: command });
    expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
    expect(await listValues(hotel.staff, '/access-events', 'command_id')).toEqual([id]);
  });

  test.for([
    ['unlock', 'lock', {}],
    ['set', 'dimmer', { brightness: 10 }],
  ] as const)(
    'dispatches action=%s once among parallel requests',
    async ([action, deviceKey, params], { hotel, guest }) => {
      const id = randomUUID();
      const requests = repeatRequest(10, () =>
        guest.sendCommand(hotel.room305[deviceKey], action, params, { id }),
      );
      expect(await countOutcomes(requests)).toEqual({ '202': 10 });
      expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
    },
  );

  test('admits one of several parallel requests with different params', async ({
    hotel,
    guest,
  }) => {
    const id = randomUUID();
    const requests = repeatRequest(10, (brightness) =>
      guest.sendCommand(hotel.room305.dimmer, 'set', { brightness }, { id }),
    );
    expect(await countOutcomes(requests)).toEqual({ '202': 1, '409 duplicate': 9 });
    expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
  });

  test('is a duplicate with another user, device, action or params', async ({ hotel, guest }) => {
    const { dimmer, light, curtain } = hotel.room305;
    const { id } = (await guest.sendCommand(dimmer, 'set', { on: true })).body;
    const curtainId = (await guest.sendCommand(curtain, 'set', { position: 0 })).body.id;
    const requests = [
      hotel.staff.sendCommand(dimmer, 'set', { on: true }, { id }),
      guest.sendCommand(light, 'set', { on: true }, { id }),
      guest.sendCommand(curtain, 'stop', {}, { id: curtainId }),
      guest.sendCommand(dimmer, 'set', { on: false }, { id }),
      guest.sendCommand(dimmer, 'set', { on: true, brightness: 60 }, { id }),
    ];
    expect(await countOutcomes(requests)).toEqual({ '409 duplicate': 5 });
    expect(await listDispatchedIds(hotel.gateway)).toEqual([id, curtainId]);
  });

  test('ignores the order of the params', async ({ hotel, guest }) => {
    const { dimmer } = hotel.room305;
    const { id } = (await guest.sendCommand(dimmer, 'set', { on: true, brightness: 5 })).body;
    const request = guest.sendCommand(dimmer, 'set', { brightness: 5, on: true }, { id });
    expect(await getOutcome(request)).toBe('202');
    expect(await listDispatchedIds(hotel.gateway)).toEqual([id]);
  });
});

describe('deadline', () => {
  test('refuses a later request, which dispatches nothing and leaves the unlock limit', async ({
    hotel,
    guest,
  }) => {
    const sendUnlock = (deadline: string) =>
      guest.sendCommand(hotel.room305.lock, 'unlock', {}, { deadline });
    expect(await sendUnlock('2027-06-11T13:59:59.999Z')).toMatchObject({
      status: 409,
      body: { reason: 'deadline_exceeded', detail: { server_time: START_TIME } },
    });
    expect(await listDispatchedIds(hotel.gateway)).toEqual([]);
    expect(await listValues(guest, '/access-events', 'id')).toEqual([]);
    expect(await getOutcome(sendUnlock(START_TIME))).toBe('202');
  });

  test('does not apply to the repeat of an accepted request', async ({ system, hotel, guest }) => {
    const fields = { id: randomUUID(), deadline: START_TIME };
    await guest.sendCommand(hotel.room305.lock, 'unlock', {}, fields);
    await system.advanceTime(SECOND_MS);
    expect(await getOutcome(guest.sendCommand(hotel.room305.lock, 'unlock', {}, fields))).toBe(
      '202',
    );
  });
});
