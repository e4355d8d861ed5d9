import { createTranslator } from '../locales';
import { createDateFormatter } from './dateFormatter';
import { addDays, countDays, getLocalDate } from './localDate';

const formatter = createDateFormatter(createTranslator('en'), 'Europe/Berlin');

it("formats a hotel time inside the phone's daylight-saving gap (case A8)", () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/New_York');
  expect(formatter.formatTime('2027-03-14T01:30:00Z')).toBe('02:30');
});

it('starts a day at midnight in hotel time', () => {
  expect(getLocalDate('2027-06-11T21:59:59Z', 'Europe/Berlin')).toBe('2027-06-11');
  expect(getLocalDate('2027-06-11T22:00:00Z', 'Europe/Berlin')).toBe('2027-06-12');
  expect(formatter.formatWeekdayTime('2027-06-11T22:00:00Z')).toBe('Sat 00:00');
});

it.each([
  ['en', /^Fri,? 11 June, 15:20$/],
  ['de', /^Fr\., 11\. Juni, 15:20$/],
  ['tr', /^11 Haziran Cum, 15:20$/],
] as const)('formats an instant in the locale %s', (locale, expected) => {
  const { formatDateTime } = createDateFormatter(createTranslator(locale), 'Europe/Berlin');
  expect(formatDateTime('2027-06-11T13:20:00Z')).toMatch(expected);
});

it('counts calendar days across a daylight-saving change', () => {
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
  expect(countDays('2027-03-13', '2027-03-15')).toBe(2);
});

it('names the year of a range once, unless it spans two years', () => {
  expect(formatter.formatDateRange('2027-06-11', '2027-06-12')).toBe('11 Jun – 12 Jun 2027');
  expect(formatter.formatDateRange('2027-12-31', '2028-01-02')).toBe('31 Dec 2027 – 2 Jan 2028');
});

it.each([
  ['2027-06-10', 'Yesterday'],
  ['2027-06-11', 'Today'],
  ['2027-06-12', 'Tomorrow'],
  ['2027-06-13', '13 June'],
])('formats %s relative to 2027-06-11 as %s', (date, expected) => {
  expect(formatter.formatRelativeDate(date, '2027-06-11')).toContain(expected);
});

it('rounds a duration up to its unit', () => {
  expect([1, 59, 60, 61, 7201].map(formatter.formatDuration)).toEqual([
    '1 second',
    '59 seconds',
    '1 minute',
    '2 minutes',
    '3 hours',
  ]);
});
