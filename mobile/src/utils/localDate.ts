import { DAY_MS, type Instant, type LocalDate, type LocalTime } from '@stayfob/contracts';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getDateTimeFormat } from './dateTimeFormat';

/** An ISO 8601 instant or epoch milliseconds. */
export type InstantInput = Instant | number;

/** Returns the calendar date of `instant` in `timeZone`. */
export function getLocalDate(instant: InstantInput, timeZone: string): LocalDate {
  const format = getDateTimeFormat('en', timeZone, {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  // en-GB is DD/MM/YYYY.
  return format.format(new Date(instant)).split('/').reverse().join('-');
}

/**
 * Returns the wall-clock time of `instant` in `timeZone`. It uses Intl, because date-fns-tz is an hour
 * off inside the device's own daylight-saving gap.
 */
export function getLocalTime(instant: InstantInput, timeZone: string): LocalTime {
  const format = getDateTimeFormat('en', timeZone, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return format.format(new Date(instant));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return lightFormat(addCalendarDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns `end` minus `start` in days, which for a stay is its number of nights. */
export function countDays(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/**
 * Returns the first instant at which the wall clock of `timeZone` reads `time` on `date`, or
 * undefined if a daylight-saving change skips that time.
 */
export function findInstant(
  date: LocalDate,
  time: LocalTime,
  timeZone: string,
): Instant | undefined {
  const wallTime = `${date}T${time}:00`;
  // The UTC offset at the result equals that of the previous or of the next day. `fromZonedTime` would
  // resolve a repeated time by the device's time zone.
  const match = [-DAY_MS, DAY_MS]
    .map((shiftMs) => formatInTimeZone(Date.parse(`${wallTime}Z`) + shiftMs, timeZone, 'xxx'))
    .map((utcOffset) => Date.parse(wallTime + utcOffset))
    .find(
      (candidate) =>
        getLocalDate(candidate, timeZone) === date && getLocalTime(candidate, timeZone) === time,
    );
  return match === undefined ? undefined : new Date(match).toISOString();
}
