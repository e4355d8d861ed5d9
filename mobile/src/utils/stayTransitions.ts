import { DAY_MS, MINUTE_MS, type GuestStayResponse } from '@stayfob/contracts';
import { getLocalDate } from './localDate';

/** Returns the start of the next calendar day in `timeZone`. */
export function getNextMidnight(time: number, timeZone: string): number {
  // A binary search, because a daylight-saving change can skip or repeat 00:00.
  const currentDate = getLocalDate(time, timeZone);
  let lowMinute = Math.floor(time / MINUTE_MS);
  let highMinute = lowMinute + (2 * DAY_MS) / MINUTE_MS;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getLocalDate(middleMinute * MINUTE_MS, timeZone) > currentDate) highMinute = middleMinute;
    else lowMinute = middleMinute;
  }
  return highMinute * MINUTE_MS;
}

/** Returns the server time at which the response becomes outdated without any event. */
export function getNextTransitionTime({ stay, server_time }: GuestStayResponse): number | null {
  if (!stay) return null;
  const responseTime = Date.parse(server_time);
  const futureTimes = stay.areas
    .map((area) => area.opens_at ?? area.closes_at)
    .concat(stay.access_ends_at)
    .flatMap((instant) => (instant ? Date.parse(instant) : []))
    .filter((time) => time > responseTime);
  return Math.min(getNextMidnight(responseTime, stay.hotel.timezone), ...futureTimes);
}
