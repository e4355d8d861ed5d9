import { DAY_MS, MINUTE_MS, type LocalDate, type LocalTime } from '@stayfob/contracts';
import { LRUCache } from 'lru-cache';

// Uses Intl only: the results of date-fns-tz depend on the host's time zone around its own
// daylight-saving changes. An "epoch minute" counts minutes since 1970-01-01T00:00Z, and a
// "wall minute" counts them on the hotel's wall clock.

const offsetFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 1000,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
});

const offsetCache = new LRUCache<string, number>({ max: 10_000 });

export function getEpochMinute(instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

export function parseMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function getOffsetMinutes(epochMinute: number, timezone: string): number {
  const cacheKey = `${timezone} ${epochMinute}`;
  let offset = offsetCache.get(cacheKey);
  if (offset === undefined) {
    const text = offsetFormats.memo(timezone).format(epochMinute * MINUTE_MS);
    // "+02:00", "-03:30", or "" for UTC.
    const suffix = text.slice(text.indexOf('GMT') + 'GMT'.length);
    offset = parseMinuteOfDay(suffix.slice(1)) * (suffix.startsWith('+') ? 1 : -1);
    offsetCache.set(cacheKey, offset);
  }
  return offset;
}

export function getWallMinute(epochMinute: number, timezone: string): number {
  return epochMinute + getOffsetMinutes(epochMinute, timezone);
}

/**
 * Returns the first epoch minute after `start` that has another UTC offset, or `end` if that is
 * earlier. The range must not contain two offset changes.
 */
export function clampToOffsetChange(start: number, end: number, timezone: string): number {
  const startOffset = getOffsetMinutes(start, timezone);
  if (getOffsetMinutes(end, timezone) === startOffset) return end;
  let low = start;
  let high = end;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffsetMinutes(middle, timezone) === startOffset) low = middle;
    else high = middle;
  }
  return high;
}

export function getLocalDate(instant: Date, timezone: string): LocalDate {
  const wallMinute = getWallMinute(getEpochMinute(instant), timezone);
  return new Date(wallMinute * MINUTE_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/**
 * Returns the first instant at which the wall clock reads `time` on `date`, or later: the first
 * occurrence of a repeated time, and the end of the gap for a skipped one.
 */
export function resolveLocalTime(date: LocalDate, time: LocalTime, timezone: string): Date {
  const wallMinute = Date.parse(date) / MINUTE_MS + parseMinuteOfDay(time);
  // No UTC offset reaches 24 hours, so this is before the result.
  let epochMinute = wallMinute - DAY_MS / MINUTE_MS;
  for (;;) {
    const remainingMinutes = wallMinute - getWallMinute(epochMinute, timezone);
    if (remainingMinutes <= 0) return new Date(epochMinute * MINUTE_MS);
    epochMinute = clampToOffsetChange(epochMinute, epochMinute + remainingMinutes, timezone);
  }
}
