import { DAY_MS, SECOND_MS } from '@stayfob/contracts';
import jwt from 'jsonwebtoken';
import { describe, expect } from 'vitest';
import type { ApiClient } from '../support/apiClient';
import { getGuestStay } from '../support/apiQueries';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { TEST_JWT_SECRET, type TestSystem } from '../support/testSystem';
import { test } from './fixtures';

async function connectPhone(system: TestSystem, client: ApiClient) {
  return { ...client, ...(await system.connectSocket(client.token)) };
}

async function signInOtherPhone(system: TestSystem) {
  await system.advanceTime(30 * SECOND_MS);
  return connectPhone(system, await system.signIn('a.guest@example.test'));
}

async function expectSignedOut(
  system: TestSystem,
  phone: Awaited<ReturnType<typeof connectPhone>>,
) {
  expect(await getOutcome(phone.get('/me'))).toBe('401 unauthenticated');
  expect(await phone.waitForEvent('disconnect')).toBe('io server disconnect');
  await expect(system.connectSocket(phone.token)).rejects.toThrow('unauthenticated');
}

describe('the token', () => {
  test('carries the user id, role, hotel_id and session id', ({ hotel }) => {
    expect(jwt.decode(hotel.staff.token!)).toMatchObject({
      sub: hotel.staff.user.id,
      role: 'staff',
      hotel_id: hotel.id,
      session_id: expect.any(String),
    });
  });

  test('does not decide the role, which comes from the database', async ({
    system,
    hotel,
    guest,
  }) => {
    const claims = {
      ...jwt.decode(guest.token!, { json: true }),
      role: 'staff',
      hotel_id: hotel.id,
    };
    const response = await fetch(`${system.url}/rooms`, {
      headers: { Authorization: `Bearer ${jwt.sign(claims, TEST_JWT_SECRET)}` },
    });
    expect(await response.json()).toMatchObject({ reason: 'forbidden' });
  });
});

test.for([
  ['guest', 90],
  ['staff', 14],
] as const)('a %s session lasts %i days', async ([role, dayCount], { system, hotel }) => {
  const client = role === 'staff' ? hotel.staff : await system.signIn('a.guest@example.test');
  const phone = await connectPhone(system, client);
  await system.advanceTime(dayCount * DAY_MS - 1);
  expect(await getOutcome(phone.get('/me'))).toBe('200');
  await system.advanceTime(1);
  expect(await getOutcome(phone.sendCommand(hotel.gym.device, 'unlock'))).toBe(
    '401 unauthenticated',
  );
  await expectSignedOut(system, phone);
});

describe('with two phones', () => {
  test('both hold the key, and signing out ends only the own session', async ({
    system,
    hotel,
    guest,
  }) => {
    const otherPhone = await signInOtherPhone(system);
    expect(await getOutcome(otherPhone.sendCommand(hotel.room305.lock, 'unlock'))).toBe('202');
    expect(await getOutcome(otherPhone.delete('/auth/session'))).toBe('204');
    await expectSignedOut(system, otherPhone);
    expect(await getGuestStay(guest)).toMatchObject({ id: guest.stay.id });
  });

  test('the guest signs out the other one', async ({ system, hotel, guest }) => {
    const otherPhone = await signInOtherPhone(system);
    expect(await getOutcome(guest.delete('/auth/other-sessions'))).toBe('204');
    await expectSignedOut(system, otherPhone);
    expect(await countOutcomes([guest.get('/me'), hotel.staff.get('/me')])).toEqual({ '200': 2 });
  });

  test('one stays signed in when each signs out the other at once', async ({ system, guest }) => {
    const phones = [guest, await signInOtherPhone(system)];
    await Promise.all(phones.map((phone) => phone.delete('/auth/other-sessions')));
    const requests = phones.map((phone) => phone.get('/me'));
    expect(await countOutcomes(requests)).toEqual({ '200': 1, '401 unauthenticated': 1 });
  });

  test('a check-in signs out the other one, unless it is refused', async ({ system, hotel }) => {
    const guest = await hotel.createBookedGuest({ starts_on: '2027-06-12', ends_on: '2027-06-13' });
    const otherPhone = await signInOtherPhone(system);
    expect(await getOutcome(guest.checkIn())).toBe('409 checkin_not_open');
    expect(await getOutcome(otherPhone.get('/me'))).toBe('200');
    await system.advanceTime(DAY_MS);
    await guest.checkIn();
    await expectSignedOut(system, otherPhone);
    expect(await getGuestStay(guest)).toMatchObject({ id: guest.stay.id });
  });

  test('staff sign out both, and the stay continues', async ({ system, hotel, guest }) => {
    const phones = [await connectPhone(system, guest), await signInOtherPhone(system)];
    expect(await getOutcome(hotel.staff.delete(`/stays/${guest.stay.id}/sessions`))).toBe('204');
    for (const phone of phones) await expectSignedOut(system, phone);
    expect(await getGuestStay(await signInOtherPhone(system))).toMatchObject({ id: guest.stay.id });
  });
});
