import { expect, test } from 'vitest';
import { openingHoursSchema } from './hours';

test.for([
  ['06:00', '22:00'],
  ['22:00', '02:00'],
  ['18:00', '00:00'],
  ['00:00', '24:00'],
])('accepts open=%s close=%s', ([open, close]) => {
  const hours = { 0: [], 5: [{ open, close }] };
  expect(openingHoursSchema.parse(hours)).toEqual(hours);
});

test.for([
  ['08:00', '08:00', 'close'],
  ['00:00', '00:00', 'close'],
  ['08:00', '24:01', 'close'],
  ['24:00', '02:00', 'open'],
])('refuses open=%s close=%s at the field %s', ([open, close, expectedField]) => {
  expect(openingHoursSchema.safeParse({ 5: [{ open, close }] }).error?.issues).toMatchObject([
    { path: ['5', 0, expectedField] },
  ]);
});

test.for(['7', '-1', 'monday'])('refuses weekday=%s', (weekday) => {
  expect(openingHoursSchema.safeParse({ [weekday]: [] }).success).toBe(false);
});
