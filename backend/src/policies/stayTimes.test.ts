import { expect, test } from 'vitest';
import { getCheckInOpeningTime, hasAccessEnded, isCheckOutOverdue } from './stayTimes';

const timezone = 'Europe/Berlin';

test.for([
  ['15:00', '2027-06-11T13:00Z'],
  ['00:00', '2027-06-10T22:00Z'],
  [null, '2027-06-11T10:00Z'],
] as const)('checkin_time=%s opens check-in at %s', ([checkin_time, expectedInstant]) => {
  expect(getCheckInOpeningTime('2027-06-11', { timezone, checkin_time })).toEqual(
    new Date(expectedInstant),
  );
});

test.for([
  ['08:59:59.999', false, false],
  ['09:00:00.000', true, false],
  ['10:59:59.999', true, false],
  ['11:00:00.000', true, true],
] as const)(
  'checkout_time=11:00 at %sZ gives ended=%s overdue=%s',
  ([time, isEnded, isOverdue]) => {
    const hotel = { timezone, checkout_time: '11:00' };
    const now = new Date(`2027-06-12T${time}Z`);
    expect(hasAccessEnded('2027-06-12', hotel, now)).toBe(isEnded);
    expect(isCheckOutOverdue('2027-06-12', hotel, now)).toBe(isOverdue);
  },
);

test('measures the 2 hours until automatic check-out in elapsed time across an offset change', () => {
  const hotel = { timezone, checkout_time: '01:00' };
  expect(isCheckOutOverdue('2027-03-28', hotel, new Date('2027-03-28T01:59Z'))).toBe(false);
  expect(isCheckOutOverdue('2027-03-28', hotel, new Date('2027-03-28T02:00Z'))).toBe(true);
});
