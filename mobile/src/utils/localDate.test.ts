import { findInstant } from './localDate';

describe('findInstant', () => {
  it.each([
    ['Europe/Berlin', '2027-06-11', '23:00', '2027-06-11T21:00:00.000Z'],
    ['Europe/Berlin', '2027-06-12', '00:00', '2027-06-11T22:00:00.000Z'],
    ['Europe/Berlin', '2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
    ['Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
    ['Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
    // Around the device's own daylight-saving gap on 2027-03-14.
    ['Europe/Berlin', '2027-03-15', '01:30', '2027-03-15T00:30:00.000Z'],
    ['Europe/Berlin', '2027-03-14', '02:30', '2027-03-14T01:30:00.000Z'],
    ['UTC', '2027-06-12', '11:00', '2027-06-12T11:00:00.000Z'],
    ['America/Los_Angeles', '2027-06-12', '23:30', '2027-06-13T06:30:00.000Z'],
    ['Asia/Kathmandu', '2027-06-12', '11:00', '2027-06-12T05:15:00.000Z'],
    ['Pacific/Kiritimati', '2027-01-01', '00:30', '2026-12-31T10:30:00.000Z'],
  ])('resolves %s %s %s', (timeZone, date, time, expectedInstant) => {
    expect(findInstant(date, time, timeZone)).toBe(expectedInstant);
  });

  it('returns the first occurrence of a repeated time', () => {
    expect(findInstant('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
  });

  it.each([
    ['Europe/Berlin', '2027-03-28', '02:30'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15'],
  ])('returns undefined for a time that %s skips', (timeZone, date, time) => {
    expect(findInstant(date, time, timeZone)).toBeUndefined();
  });
});
