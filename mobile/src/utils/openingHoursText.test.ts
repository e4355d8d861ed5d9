import { SERVER_TIME } from '../../test/records';
import { createTranslator } from '../locales';
import { describeDayHours, describeOpeningStatus } from './openingHoursText';

const translator = createTranslator('en');

test.each([
  [true, '2027-06-11T20:00:00Z', 'Open until 22:00'],
  [true, '2027-06-12T00:00:00Z', 'Open until 02:00'],
  [true, '2027-06-13T20:00:00Z', 'Open until Sun 22:00'],
  [true, null, 'Always open'],
  [false, '2027-06-11T20:00:00Z', 'Opens at 22:00'],
  [false, '2027-06-11T22:30:00Z', 'Opens tomorrow 00:30'],
  [false, '2027-06-14T05:00:00Z', 'Opens Mon 07:00'],
  [false, '2027-06-18T05:00:00Z', 'Opens 18 Jun, 07:00'],
  [false, null, 'Closed'],
])('on Friday at 20:00, is_open=%s until %s reads "%s"', (is_open, transition, expectedText) => {
  const area = {
    is_open,
    opens_at: is_open ? null : transition,
    closes_at: is_open ? transition : null,
  };
  expect(describeOpeningStatus(area, translator, 'Europe/Berlin', Date.parse(SERVER_TIME))).toBe(
    expectedText,
  );
});

test.each([
  [undefined, ['Closed']],
  [[{ open: '00:00', close: '24:00' }], ['All day']],
  [
    [
      { open: '22:00', close: '02:00' },
      { open: '07:00', close: '11:00' },
    ],
    ['07:00–11:00', '22:00–02:00'],
  ],
])('describes the intervals %j as %j', (intervals, expectedTexts) => {
  expect(describeDayHours(intervals, translator.t)).toEqual(expectedTexts);
});
