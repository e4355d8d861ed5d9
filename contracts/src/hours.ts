import { z } from 'zod';
import { isTimeOfDay, timeSchema } from './fields';
import { MAX_INTERVALS_PER_DAY } from './limits';
import { describeRule } from './validationRules';

/** 0 is Sunday. */
export const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const END_OF_DAY = '24:00';

/** `open` is inclusive and `close` exclusive. A `close` before `open` is on the next day. */
export const openingIntervalSchema = z
  .strictObject({
    open: timeSchema,
    close: z
      .string()
      .refine(
        (time) => time === END_OF_DAY || isTimeOfDay(time),
        describeRule('time', 'must be HH:MM from 00:00 to 24:00'),
      ),
  })
  .refine(
    ({ open, close }) => open !== close,
    describeRule('empty_interval', 'close must differ from open; all day is 00:00 to 24:00', [
      'close',
    ]),
  );
export type OpeningInterval = z.output<typeof openingIntervalSchema>;

/** A missing or empty weekday is closed. */
export const openingHoursSchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.array(openingIntervalSchema).max(MAX_INTERVALS_PER_DAY),
);
export type OpeningHours = z.output<typeof openingHoursSchema>;

export const ALL_DAY_INTERVAL: OpeningInterval = { open: '00:00', close: END_OF_DAY };

/** Returns hours that have `intervals` on every weekday. */
export function createDailyHours(intervals: readonly OpeningInterval[]): OpeningHours {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [...intervals]]));
}
