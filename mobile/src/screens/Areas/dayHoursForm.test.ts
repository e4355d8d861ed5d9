import { ALL_DAY_INTERVAL } from '@stayfob/contracts';
import { createDayHoursValues, dayHoursSchema, isOvernight } from './dayHoursForm';

it.each([
  ['closed', []],
  ['allDay', [ALL_DAY_INTERVAL]],
  ['intervals', [{ open: '18:00', close: '24:00' }]],
  [
    'intervals',
    [
      { open: '07:00', close: '12:00' },
      { open: '22:00', close: '02:00' },
    ],
  ],
])('selects mode=%s for %j and saves it unchanged', (expectedMode, intervals) => {
  const values = createDayHoursValues(intervals);
  expect(values.mode).toBe(expectedMode);
  expect(dayHoursSchema.parse(values).intervals).toEqual(intervals);
});

it('passes close=24:00 to the picker as 00:00', () => {
  expect(createDayHoursValues([{ open: '18:00', close: '24:00' }]).intervals).toEqual([
    { open: '18:00', close: '00:00' },
  ]);
});

it.each([
  ['09:00', '09:00'],
  ['00:00', '00:00'],
  ['09:00', ''],
])('rejects open=%j close=%j, unless the mode hides the interval', (open, close) => {
  const values = createDayHoursValues([{ open, close }]);
  expect(dayHoursSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ['intervals', 0, 'close'] },
  ]);
  expect(dayHoursSchema.parse({ ...values, mode: 'closed' }).intervals).toEqual([]);
});

it.each([
  ['02:00', true],
  ['23:00', false],
  ['00:00', false],
  ['', false],
])('classifies 22:00 to %j as overnight=%s', (close, expectedResult) => {
  expect(isOvernight({ open: '22:00', close })).toBe(expectedResult);
});
