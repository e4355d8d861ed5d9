import { useMemo } from 'react';
import { useTranslation } from '../context/LanguageContext';
import { createCalendarFormatter, createDateFormatter } from '../utils/dateFormatter';

/** Formats instants in the hotel's `timeZone`, and has every method of `useCalendarFormatter`. */
export function useDateFormatter(timeZone: string) {
  const translator = useTranslation();
  return useMemo(() => createDateFormatter(translator, timeZone), [translator, timeZone]);
}

/** Formats the values that need no time zone: calendar dates, weekdays and durations. */
export function useCalendarFormatter() {
  const translator = useTranslation();
  return useMemo(() => createCalendarFormatter(translator), [translator]);
}
