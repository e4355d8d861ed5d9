import {
  ALL_DAY_INTERVAL,
  DAY_MS,
  WEEKDAYS,
  type AreaSummary,
  type Instant,
  type LocalDate,
  type OpeningInterval,
  type Weekday,
} from '@stayfob/contracts';
import type { Translate, Translator } from '../locales';
import { createDateFormatter } from './dateFormatter';
import { countDays, getLocalDate, getLocalTime } from './localDate';

export const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

interface HotelCalendar {
  translator: Translator;
  timeZone: string;
  today: LocalDate;
}

export function getWeekday(date: LocalDate): Weekday {
  return String(new Date(date).getUTCDay()) as Weekday;
}

/** Returns one text per interval in chronological order, such as "06:00–22:00". */
export function formatIntervals(intervals: readonly OpeningInterval[]): string[] {
  return intervals.map(({ open, close }) => `${open}–${close}`).sort();
}

export function isOpenAllDay(intervals: readonly OpeningInterval[]): boolean {
  return intervals.some(
    ({ open, close }) => open === ALL_DAY_INTERVAL.open && close === ALL_DAY_INTERVAL.close,
  );
}

/** As `formatIntervals`, but with "Closed" for no interval and "All day" for 00:00–24:00. */
export function describeDayHours(
  intervals: readonly OpeningInterval[] = [],
  t: Translate,
): string[] {
  if (intervals.length === 0) return [t('access.hours.closed')];
  return isOpenAllDay(intervals) ? [t('access.hours.allDay')] : formatIntervals(intervals);
}

/** Returns "Sat 11:00", or "25 Jun, 11:00" when the weekday would be ambiguous. */
export function formatUpcomingTime(
  instant: Instant,
  { translator, timeZone, today }: HotelCalendar,
): string {
  const formatter = createDateFormatter(translator, timeZone);
  const date = getLocalDate(instant, timeZone);
  return countDays(today, date) < WEEKDAYS.length
    ? formatter.formatWeekdayTime(instant)
    : `${formatter.formatShortDate(date)}, ${formatter.formatTime(instant)}`;
}

/** Returns "Open until 22:00" or "Opens tomorrow 07:00". `now` is server time in milliseconds. */
export function describeOpeningStatus(
  { is_open, opens_at, closes_at }: Pick<AreaSummary, 'is_open' | 'opens_at' | 'closes_at'>,
  translator: Translator,
  timeZone: string,
  now: number,
): string {
  const { t } = translator;
  const calendar = { translator, timeZone, today: getLocalDate(now, timeZone) };
  if (is_open) {
    if (!closes_at) return t('access.hours.alwaysOpen');
    const time =
      Date.parse(closes_at) - now < DAY_MS
        ? getLocalTime(closes_at, timeZone)
        : formatUpcomingTime(closes_at, calendar);
    return t('access.hours.openUntil', { time });
  }
  if (!opens_at) return t('access.hours.closed');
  const dayCount = countDays(calendar.today, getLocalDate(opens_at, timeZone));
  if (dayCount > 1)
    return t('access.hours.opensLater', { time: formatUpcomingTime(opens_at, calendar) });
  return t(dayCount === 1 ? 'access.hours.opensTomorrow' : 'access.hours.opensToday', {
    time: getLocalTime(opens_at, timeZone),
  });
}
