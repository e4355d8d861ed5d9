import { MINUTE_MS, type GuestStayResponse } from '@stayfob/contracts';

/** Every UTC offset in use is a multiple of this step. */
const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Returns the start of the next calendar day in `timeZone`, also where DST skips 00:00. */
export function getNextMidnight(time: number, timeZone: string): number {
  const dayFormat = new Intl.DateTimeFormat('en', { timeZone, day: 'numeric' });
  const currentDay = dayFormat.format(time);
  let midnight = Math.ceil(time / UTC_OFFSET_STEP_MS) * UTC_OFFSET_STEP_MS;
  while (dayFormat.format(midnight) === currentDay) midnight += UTC_OFFSET_STEP_MS;
  return midnight;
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
