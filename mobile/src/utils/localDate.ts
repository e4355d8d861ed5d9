import { DAY_MS, type Instant, type LocalDate, type LocalTime } from '@stayfob/contracts';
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

/** Returns the wall-clock time of `instant` in `timeZone`. */
export function getLocalTime(instant: InstantInput, timeZone: string): LocalTime {
  const format = getDateTimeFormat('en', timeZone, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return format.format(new Date(instant));
}

// Date.parse reads a date without a time as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, 'UTC');
}

/** Returns `end` minus `start` in days, which for a stay is its number of nights. */
export function countDays(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns the wall clock of `timeZone` at `time`, in epoch milliseconds as if it were UTC. */
function getWallTime(time: number, timeZone: string): number {
  return Date.parse(`${getLocalDate(time, timeZone)}T${getLocalTime(time, timeZone)}:00Z`);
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
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  // The UTC offset at the result equals that of the previous or of the next day.
  const match = [wallTime - DAY_MS, wallTime + DAY_MS]
    .map((sampleTime) => wallTime - (getWallTime(sampleTime, timeZone) - sampleTime))
    .find((candidate) => getWallTime(candidate, timeZone) === wallTime);
  return match === undefined ? undefined : new Date(match).toISOString();
}
