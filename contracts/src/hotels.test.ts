import { expect, test } from 'vitest';
import { hotelUpdateSchema, timezoneSchema } from './hotels';

test.for([
  [' Europe/Berlin ', 'Europe/Berlin'],
  ['europe/berlin', 'Europe/Berlin'],
  ['America/Argentina/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('reads timezone=%j as %s', ([text, expectedTimezone]) => {
  expect(timezoneSchema.parse(text)).toBe(expectedTimezone);
});

// Intl reads BST as Asia/Dhaka, and EST as a zone without daylight saving.
test.for(['', 'Berlin', 'Europe/Munich', '+01:00', 'GMT+1', 'BST', 'EST', 'IST'])(
  'refuses timezone=%j',
  (text) => {
    expect(timezoneSchema.safeParse(text).success).toBe(false);
  },
);

test.for([
  ['+49 (0)30 / 23125-000', '+49 (0)30 / 23125-000'],
  ['\u202a+1 555.0100\u202c', '+1 555.0100'],
  ['  ', null],
])('reads phone=%j as %j', ([phone, expectedPhone]) => {
  expect(hotelUpdateSchema.parse({ phone })).toEqual({ phone: expectedPhone });
});

test.for(['reception', '+'])('refuses phone=%j', (phone) => {
  expect(hotelUpdateSchema.safeParse({ phone }).success).toBe(false);
});
