import {
  createDailyHours,
  MINUTE_MS,
  WEEKDAYS,
  type OpeningHours,
  type OpeningInterval,
} from '@stayfob/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createReferenceClock,
  REFERENCE_ZONES,
  type ReferenceClock,
} from '../../../test/support/referenceClock';
import { getOpeningStatus } from './openingHours';

const parseIntervals = (...ranges: string[]): OpeningInterval[] =>
  ranges.map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));

function createStatus(isOpen: boolean, changesAt: string | number | null) {
  const instant = changesAt === null ? null : new Date(changesAt).toISOString();
  return { is_open: isOpen, opens_at: isOpen ? null : instant, closes_at: isOpen ? instant : null };
}

describe('in UTC, where 2027-06-11 is a Friday', () => {
  const daily = createDailyHours(parseIntervals('06:00-22:00'));
  const split = { 5: parseIntervals('14:00-21:00', '07:00-12:00') };
  const overnight = { 5: parseIntervals('22:00-02:00') };
  const touching = { 5: parseIntervals('06:00-12:00', '12:00-18:00') };
  const overlapping = { 5: parseIntervals('06:00-13:00', '07:00-08:00', '12:00-18:00') };
  const weekend = { 6: parseIntervals('20:00-24:00'), 0: parseIntervals('00:00-03:00') };
  const untilMidnight = { 5: parseIntervals('18:00-00:00') };
  const allDay = createDailyHours(parseIntervals('00:00-24:00'));

  test.for<[string, OpeningHours, string, boolean, string | null]>([
    ['is closed until the opening minute', daily, '11T05:59:59.999', false, '11T06:00'],
    ['is open at the opening minute', daily, '11T06:00', true, '11T22:00'],
    ['is open until the closing minute', daily, '11T21:59:59.999', true, '11T22:00'],
    ['is closed at the closing minute', daily, '11T22:00', false, '12T06:00'],
    ['is closed between unsorted intervals', split, '11T12:00', false, '11T14:00'],
    ['skips closed weekdays', split, '11T21:00', false, '18T07:00'],
    ['continues an overnight interval on the next day', overnight, '12T01:30', true, '12T02:00'],
    ['is closed on the morning before that interval', overnight, '11T01:30', false, '11T22:00'],
    ['reads close=00:00 as the end of the day', untilMidnight, '11T23:59', true, '12T00:00'],
    ['merges touching intervals', touching, '11T07:00', true, '11T18:00'],
    ['merges overlapping intervals', overlapping, '11T07:00', true, '11T18:00'],
    ['merges from Saturday into Sunday, weekday 0', weekend, '12T21:00', true, '13T03:00'],
    ['has no closing when open all week', allDay, '11T12:00', true, null],
    ['has no opening without weekdays', {}, '11T12:00', false, null],
    ['has no opening with empty weekdays', createDailyHours([]), '11T12:00', false, null],
  ])('%s', ([, hours, now, isOpen, changesAt]) => {
    expect(getOpeningStatus(hours, 'UTC', new Date(`2027-06-${now}Z`))).toEqual(
      createStatus(isOpen, changesAt && `2027-06-${changesAt}Z`),
    );
  });
});

describe('in Europe/Berlin, where 02:00 to 03:00 is skipped on 03-28 and repeated on 10-31', () => {
  test.for<[string, string, string, boolean, string]>([
    ['opens at the end of the skipped hour', '02:30-04:00', '03-28T00:30', false, '03-28T01:00'],
    ['closes at the end of the skipped hour', '22:00-02:30', '03-28T00:30', true, '03-28T01:00'],
    ['omits an interval inside that hour', '02:10-02:50', '03-28T00:30', false, '03-29T00:10'],
    ['closes at the first 02:30', '22:00-02:30', '10-31T00:00', true, '10-31T00:30'],
    ['reopens when the clock returns to 02:00', '22:00-02:30', '10-31T00:30', false, '10-31T01:00'],
    ['closes again at the second 02:30', '22:00-02:30', '10-31T01:00', true, '10-31T01:30'],
  ])('%s', ([, range, now, isOpen, changesAt]) => {
    const hours = createDailyHours(parseIntervals(range));
    expect(getOpeningStatus(hours, 'Europe/Berlin', new Date(`2027-${now}Z`))).toEqual(
      createStatus(isOpen, `2027-${changesAt}Z`),
    );
  });
});

const MINUTES_PER_DAY = 24 * 60;
/** An offset change can skip a weekly interval once. */
const SEARCH_MINUTES = 15 * MINUTES_PER_DAY;

function getReferenceStatus(clock: ReferenceClock, hours: OpeningHours, startMinute: number) {
  const intervalsByWeekday = WEEKDAYS.map((weekday) => hours[weekday] ?? []);
  function isOpenAt(minute: number) {
    const { weekday, time } = clock.readClock(minute);
    const [today = [], yesterday = []] = [weekday, weekday - 1].map((index) =>
      intervalsByWeekday.at(index),
    );
    return (
      today.some(({ open, close }) => time >= open && (time < close || close < open)) ||
      yesterday.some(({ open, close }) => close < open && time < close)
    );
  }
  const isOpen = isOpenAt(startMinute);
  for (let minute = startMinute; minute < startMinute + SEARCH_MINUTES; minute++) {
    if (isOpenAt(minute) !== isOpen) return createStatus(isOpen, minute * MINUTE_MS);
  }
  return createStatus(isOpen, null);
}

/** Most generated times are within 2 hours of the wall clock at `sampleMinute`. */
function createHoursArbitrary(clock: ReferenceClock, sampleMinute: number) {
  const time = fc
    .oneof(
      { weight: 3, arbitrary: fc.integer({ min: -8, max: 8 }).map((quarters) => quarters * 15) },
      { weight: 1, arbitrary: fc.nat(MINUTES_PER_DAY) },
    )
    .map((minutes) => clock.shiftReading(sampleMinute, minutes).time);
  const interval = fc
    .record({ open: fc.option(time, { nil: '00:00' }), close: fc.option(time, { nil: '24:00' }) })
    .filter(({ open, close }) => open !== close);
  const intervals = fc.array(interval, { maxLength: 3 });
  return fc.oneof(
    intervals.map(createDailyHours),
    fc.dictionary(fc.constantFrom(...WEEKDAYS), intervals),
  );
}

test.for(REFERENCE_ZONES)(
  'equals a minute-by-minute reference in $timezone',
  ({ timezone, changeCount }) => {
    const clock = createReferenceClock(timezone);
    expect(clock.changeMinutes).toHaveLength(changeCount);
    for (const sampleMinute of clock.sampleMinutes) {
      const property = fc.property(
        createHoursArbitrary(clock, sampleMinute),
        fc.oneof(
          fc.integer({ min: -150, max: 90 }),
          fc.integer({ min: -8 * MINUTES_PER_DAY, max: MINUTES_PER_DAY }),
        ),
        fc.nat(MINUTE_MS - 1),
        (hours, offsetMinutes, offsetMs) => {
          const minute = sampleMinute + offsetMinutes;
          const now = new Date(minute * MINUTE_MS + offsetMs);
          expect(getOpeningStatus(hours, timezone, now)).toEqual(
            getReferenceStatus(clock, hours, minute),
          );
        },
      );
      fc.assert(property, { seed: sampleMinute, numRuns: 200 });
    }
  },
);
