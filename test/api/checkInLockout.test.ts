import { MINUTE_MS } from '@stayfob/contracts';
import { expect } from 'vitest';
import { countOutcomes, getOutcome, getRetryAfter, repeatRequest } from '../support/outcomes';
import { requestCheckIn } from '../support/testHotel';
import { test } from './fixtures';

const WRONG_SURNAME = { surname: 'Wrong' };

test('locks the user out for 15 min from the fifth failure (acceptance check 3)', async ({
  system,
  hotel,
}) => {
  const guest = await hotel.createBookedGuest();
  for (let failureCount = 0; failureCount < 5; failureCount++) {
    await system.advanceTime(3 * MINUTE_MS);
    expect(await getOutcome(guest.claimStay(WRONG_SURNAME))).toBe('404 booking_not_found');
  }
  expect(await getRetryAfter(guest.claimStay())).toBe(900);
  await system.advanceTime(15 * MINUTE_MS - 1);
  expect(await getRetryAfter(guest.claimStay(WRONG_SURNAME))).toBe(1);
  expect(await getRetryAfter(guest.checkIn())).toBe(1);
  await system.advanceTime(1);
  expect(await getOutcome(guest.claimStay(WRONG_SURNAME))).toBe('404 booking_not_found');
  expect(await getOutcome(guest.checkIn())).toBe('200');
});

test('answers and counts every kind of mismatch alike, for that user only', async ({ hotel }) => {
  const guest = await hotel.createBookedGuest();
  const neighbour = await hotel.createBookedGuest({ guest_email: 'b.guest@example.test' });
  const responses = [
    await guest.claimStay({ booking_code: 'AAAA0000' }),
    await guest.claimStay({ booking_code: neighbour.stay.booking_code }),
    await guest.checkIn(WRONG_SURNAME),
    await requestCheckIn(guest, neighbour.stay),
    await requestCheckIn(guest, { ...guest.stay, id: neighbour.stay.id }),
  ];
  expect(await countOutcomes(responses)).toEqual({ '404 booking_not_found': 5 });
  expect(new Set(responses.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  expect(await getOutcome(guest.claimStay())).toBe('429 rate_limited');
  expect(await getOutcome(neighbour.checkIn())).toBe('200');
});

test('gives parallel requests from two phones no extra tries', async ({ system, hotel }) => {
  const guest = await hotel.createBookedGuest();
  await system.advanceTime(MINUTE_MS);
  const otherPhone = await system.signIn(guest.user.email);
  const requests = [
    ...repeatRequest(8, () => guest.claimStay(WRONG_SURNAME)),
    ...repeatRequest(8, () => requestCheckIn(otherPhone, guest.stay, WRONG_SURNAME)),
  ];
  expect(await countOutcomes(requests)).toEqual({
    '404 booking_not_found': 5,
    '429 rate_limited': 11,
  });
});

test('counts failures in any 15 min, and a success does not reset them', async ({
  system,
  hotel,
}) => {
  const guest = await hotel.createBookedGuest();
  for (const delayMinutes of [0, 14, 0, 0, 2]) {
    await system.advanceTime(delayMinutes * MINUTE_MS);
    await guest.claimStay(WRONG_SURNAME);
    expect(await getOutcome(guest.claimStay())).toBe('200');
  }
  await guest.claimStay(WRONG_SURNAME);
  expect(await getRetryAfter(guest.claimStay())).toBe(900);
});

test('does not count other refusals', async ({ hotel }) => {
  const guest = await hotel.createBookedGuest({ starts_on: '2027-06-12', ends_on: '2027-06-13' });
  const requests = [
    ...repeatRequest(6, () => guest.checkIn()),
    ...repeatRequest(6, () => guest.claimStay({ booking_code: 'ABC' })),
  ];
  expect(await countOutcomes(requests)).toEqual({
    '409 checkin_not_open': 6,
    '400 invalid_request booking_code': 6,
  });
  expect((await guest.checkIn()).body.detail).toEqual({
    code: 'checkin_opens',
    checkin_opens_at: '2027-06-12T13:00:00.000Z',
  });
});
