import { MINUTE_MS } from '@stayfob/contracts';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createReferenceClock, REFERENCE_ZONES } from '../../../test/support/referenceClock';
import { getLocalDate, resolveLocalTime } from './hotelTime';

afterEach(() => vi.unstubAllEnvs());

describe('resolveLocalTime', () => {
  test.for([
    ['summer time', 'Europe/Berlin', '2027-06-12', '11:00', '2027-06-12T09:00Z'],
    ['winter time', 'Europe/Berlin', '2027-01-12', '11:00', '2027-01-12T10:00Z'],
    ['a skipped time', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:00Z'],
    ['a repeated time', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30Z'],
    ['a skipped midnight', 'America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00Z'],
    ['a 45-minute offset', 'Asia/Kathmandu', '2027-06-12', '00:00', '2027-06-11T18:15Z'],
    ['the westernmost offset', 'Etc/GMT+12', '2027-06-12', '23:59', '2027-06-13T11:59Z'],
  ] as const)('resolves %s in %s', ([, timezone, date, time, expectedInstant]) => {
    expect(resolveLocalTime(date, time, timezone)).toEqual(new Date(expectedInstant));
  });

  test("resolves a time that the host's own zone skips", () => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(new Date('2027-03-14T02:30').getHours()).toBe(3);
    expect(resolveLocalTime('2027-03-14', '02:30', 'Europe/Berlin')).toEqual(
      new Date('2027-03-14T01:30Z'),
    );
  });
});

describe.for(REFERENCE_ZONES)('in $timezone', ({ timezone }) => {
  const clock = createReferenceClock(timezone);
  const sampleMinutes = fc.constantFrom(...clock.sampleMinutes);
  const offsets = fc.oneof(
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: -2000, max: 2000 }),
  );
  const parameters = { seed: 2027, numRuns: 300 };

  test('resolveLocalTime returns the first minute at which the wall clock has reached the time', () => {
    const property = fc.property(sampleMinutes, offsets, (sampleMinute, offsetMinutes) => {
      const { date, time } = clock.shiftReading(sampleMinute, offsetMinutes);
      let minute = sampleMinute + offsetMinutes - 180;
      while (clock.readClock(minute).date + clock.readClock(minute).time < date + time) minute++;
      expect(resolveLocalTime(date, time, timezone)).toEqual(new Date(minute * MINUTE_MS));
    });
    fc.assert(property, parameters);
  });

  test("getLocalDate returns the wall clock's date", () => {
    const property = fc.property(sampleMinutes, offsets, (sampleMinute, offsetMinutes) => {
      const minute = sampleMinute + offsetMinutes;
      const lastInstant = new Date((minute + 1) * MINUTE_MS - 1);
      expect(getLocalDate(lastInstant, timezone)).toBe(clock.readClock(minute).date);
    });
    fc.assert(property, parameters);
  });
});
