import type { LocalDate, Weekday } from '@stayfob/contracts';
import type { TranslationKey, Translator } from '../locales';
import { getDateTimeFormat } from './dateTimeFormat';
import { addDays, countDays, getLocalDate, getLocalTime, type InstantInput } from './localDate';

const REFERENCE_SUNDAY = '2023-01-01';

const RELATIVE_DAY_KEYS = new Map<number, TranslationKey>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

export function createCalendarFormatter({ t, locale }: Translator) {
  const formatWithOptions = (date: LocalDate, options: Intl.DateTimeFormatOptions) =>
    getDateTimeFormat(locale, 'UTC', options).format(new Date(date));
  const formatDate = (date: LocalDate) =>
    formatWithOptions(date, { weekday: 'short', day: 'numeric', month: 'long' });
  const formatShortDate = (date: LocalDate) =>
    formatWithOptions(date, { day: 'numeric', month: 'short' });
  const formatFullDate = (date: LocalDate) =>
    formatWithOptions(date, { day: 'numeric', month: 'short', year: 'numeric' });

  return {
    /** "Fri 11 June" */
    formatDate,
    /** "11 Jun" */
    formatShortDate,
    /** "11 Jun 2027" */
    formatFullDate,
    /** "11 Jun – 12 Jun 2027" */
    formatDateRange: (start: LocalDate, end: LocalDate) => {
      const formatStart = start.slice(0, 4) === end.slice(0, 4) ? formatShortDate : formatFullDate;
      return `${formatStart(start)} – ${formatFullDate(end)}`;
    },
    /** "Today", "Tomorrow", "Yesterday" or "Fri 11 June" */
    formatRelativeDate: (date: LocalDate, today: LocalDate) => {
      const key = RELATIVE_DAY_KEYS.get(countDays(today, date));
      return key ? t(key) : formatDate(date);
    },
    /** "Friday" */
    formatWeekday: (weekday: Weekday) =>
      formatWithOptions(addDays(REFERENCE_SUNDAY, Number(weekday)), { weekday: 'long' }),
    /** "24 seconds", "15 minutes" or "3 hours", rounded up. */
    formatDuration: (seconds: number) => {
      if (seconds < 60) return t('common.seconds', { count: Math.ceil(seconds) });
      const minutes = Math.ceil(seconds / 60);
      return minutes < 120
        ? t('common.minutes', { count: minutes })
        : t('common.hours', { count: Math.ceil(minutes / 60) });
    },
  };
}

export function createDateFormatter(translator: Translator, timeZone: string) {
  const calendar = createCalendarFormatter(translator);
  const formatTime = (instant: InstantInput) => getLocalTime(instant, timeZone);
  return {
    ...calendar,
    /** "15:20"; every supported language uses this form. */
    formatTime,
    /** "Sat 11:00" */
    formatWeekdayTime: (instant: InstantInput) => {
      const format = getDateTimeFormat(translator.locale, timeZone, { weekday: 'short' });
      return `${format.format(new Date(instant))} ${formatTime(instant)}`;
    },
    /** "Fri 11 June, 15:20" */
    formatDateTime: (instant: InstantInput) =>
      `${calendar.formatDate(getLocalDate(instant, timeZone))}, ${formatTime(instant)}`,
  };
}
