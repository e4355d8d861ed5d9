import {
  ALL_DAY_INTERVAL,
  createDailyHours,
  END_OF_DAY,
  openingIntervalSchema,
  type OpeningHours,
  type OpeningInterval,
  type Weekday,
} from '@stayfob/contracts';
import { z } from 'zod';
import { isOpenAllDay } from '../../utils/openingHoursText';

export const DAY_MODES = ['intervals', 'allDay', 'closed'] as const;
export const DEFAULT_INTERVAL: OpeningInterval = { open: '06:00', close: '22:00' };

/** Time pickers have no 24:00, so the form holds that closing time as 00:00. */
const MIDNIGHT = '00:00';

interface DayHoursValues {
  mode: (typeof DAY_MODES)[number];
  /** Retained in the other modes, so that switching back restores the input. */
  intervals: OpeningInterval[];
  appliesToAllDays: boolean;
}

export function createDayHoursValues(intervals: readonly OpeningInterval[] = []): DayHoursValues {
  if (intervals.length === 0 || isOpenAllDay(intervals)) {
    const mode = intervals.length === 0 ? 'closed' : 'allDay';
    return { mode, intervals: [DEFAULT_INTERVAL], appliesToAllDays: false };
  }
  return {
    mode: 'intervals',
    intervals: intervals.map(({ open, close }) => ({
      open,
      close: close === END_OF_DAY ? MIDNIGHT : close,
    })),
    appliesToAllDays: false,
  };
}

function resolveIntervals({ mode, intervals }: DayHoursValues): OpeningInterval[] {
  if (mode === 'closed') return [];
  if (mode === 'allDay') return [ALL_DAY_INTERVAL];
  return intervals.map(({ open, close }) => ({
    open,
    close: close === MIDNIGHT && open !== MIDNIGHT ? END_OF_DAY : close,
  }));
}

export const dayHoursSchema = z.preprocess(
  (values: DayHoursValues) => ({ ...values, intervals: resolveIntervals(values) }),
  z.object({ intervals: z.array(openingIntervalSchema), appliesToAllDays: z.boolean() }),
);

export function applyDayHours(
  hours: OpeningHours,
  weekday: Weekday,
  { intervals, appliesToAllDays }: z.output<typeof dayHoursSchema>,
): OpeningHours {
  return appliesToAllDays ? createDailyHours(intervals) : { ...hours, [weekday]: intervals };
}

export function isOvernight({ open, close }: OpeningInterval): boolean {
  return close > MIDNIGHT && close < open;
}
