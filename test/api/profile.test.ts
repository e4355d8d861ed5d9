import { SECOND_MS } from '@stayfob/contracts';
import { describe, expect } from 'vitest';
import { listItems } from '../support/apiQueries';
import { getOutcome, repeatRequest } from '../support/outcomes';
import { test } from './fixtures';

test('changes display_name and locale separately, and no other field', async ({ system }) => {
  const guest = await system.signIn('a.guest@example.test');
  const expectedUser = { ...guest.user, display_name: 'Ayşe Yıldız', locale: 'tr' };
  await guest.patch('/me', { display_name: ' Ayşe Yıldız ' });
  expect((await guest.patch('/me', { locale: 'tr' })).body).toEqual(expectedUser);
  expect(await getOutcome(guest.patch('/me', { locale: 'ja' }))).toBe('400 invalid_request locale');
  expect(await getOutcome(guest.patch('/me', { role: 'staff' }))).toBe('400 invalid_request');
  expect((await guest.get('/me')).body).toEqual(expectedUser);
});

describe('account deletion', () => {
  test('is refused for staff and for a checked-in guest', async ({ hotel, guest }) => {
    expect(await getOutcome(hotel.staff.delete('/me'))).toBe('403 forbidden');
    expect(await getOutcome(guest.delete('/me'))).toBe('409 in_use');
    expect((await guest.get('/me')).body).toEqual(guest.user);
  });

  test('ends the sessions, anonymizes the user and frees the address', async ({
    system,
    database,
  }) => {
    const guest = await system.signIn('a.guest@example.test');
    const socket = await system.connectSocket(guest.token);
    await guest.patch('/me', { display_name: 'A Guest' });
    expect(await getOutcome(guest.delete('/me'))).toBe('204');

    expect(await getOutcome(guest.get('/me'))).toBe('401 unauthenticated');
    await socket.waitForEvent('disconnect');
    expect(await database.queryRows('select email, display_name from users')).toEqual([
      { email: null, display_name: '' },
    ]);
    await system.advanceTime(30 * SECOND_MS);
    expect((await system.signIn('a.guest@example.test')).user.id).not.toBe(guest.user.id);
  });

  test("keeps the hotel's stays and log rows", async ({ hotel, guest }) => {
    await guest.sendCommand(hotel.room305.lock, 'unlock');
    await guest.post(`/stays/${guest.stay.id}/checkout`);
    await guest.delete('/me');
    expect(await listItems(hotel.staff, '/stays')).toMatchObject([
      { id: guest.stay.id, surname: 'Test' },
    ]);
    expect(await listItems(hotel.staff, '/access-events')).toMatchObject([
      { stay_id: guest.stay.id, user_email: null, target_name: '305' },
    ]);
  });

  test('does not end a check-in lockout', async ({ system, hotel }) => {
    const guest = await hotel.createBookedGuest();
    await Promise.all(repeatRequest(5, () => guest.claimStay({ surname: 'Wrong' })));
    expect(await getOutcome(guest.delete('/me'))).toBe('204');
    await system.advanceTime(30 * SECOND_MS);
    const newGuest = await system.signIn(guest.user.email);
    const claim = { booking_code: guest.stay.booking_code, surname: 'Test' };
    expect(await getOutcome(newGuest.post('/stays/claim', claim))).toBe('429 rate_limited');
  });
});
