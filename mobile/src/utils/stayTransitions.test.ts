import { createGuestStay } from '../../test/records';
import { getNextMidnight, getNextTransitionTime } from './stayTransitions';

test.each([
  ['an ordinary day', 'Europe/Berlin', '2027-06-11T21:59:59.999Z', '2027-06-11T22:00Z'],
  ['midnight itself', 'Europe/Berlin', '2027-06-11T22:00Z', '2027-06-12T22:00Z'],
  ['a 23-hour day', 'Europe/Berlin', '2027-03-27T23:30Z', '2027-03-28T22:00Z'],
  ['a 25-hour day', 'Europe/Berlin', '2027-10-30T22:00Z', '2027-10-31T23:00Z'],
  ['a skipped 00:00', 'America/Havana', '2027-03-13T20:00Z', '2027-03-14T05:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-06-11T12:00Z', '2027-06-11T18:15Z'],
])('finds the next midnight for %s', (_name, timeZone, now, expectedMidnight) => {
  expect(getNextMidnight(Date.parse(now), timeZone)).toBe(Date.parse(expectedMidnight));
});

test.each([
  ['closes_at', '2027-06-11T18:00Z', '2027-06-11T20:00Z'],
  ['hotel midnight', '2027-06-11T20:00Z', '2027-06-11T22:00Z'],
  ['access_ends_at', '2027-06-12T08:00Z', '2027-06-12T09:00Z'],
])('selects %s as the next transition', (_name, server_time, expectedTime) => {
  expect(getNextTransitionTime({ stay: createGuestStay(), server_time })).toBe(
    Date.parse(expectedTime),
  );
});
