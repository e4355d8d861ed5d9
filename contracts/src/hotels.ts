import { z } from 'zod';
import {
  lineSchema,
  multilineSchema,
  nameSchema,
  timeSchema,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './fields';
import { MAX_NAME_LENGTH, MAX_TERMS_LENGTH } from './limits';
import { describeRule } from './validationRules';

export interface Hotel {
  id: string;
  name: string;
  timezone: string;
  /** Null selects `DEFAULT_CHECKIN_TIME`. */
  checkin_time: LocalTime | null;
  checkout_time: LocalTime;
  phone: string | null;
  terms: string | null;
}

function isTimezoneName(timeZone: string): boolean {
  try {
    // Fixed offsets such as +01:00 are excluded: Node 24 accepts them and Node 20 does not.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const timezoneSchema = nameSchema.refine(
  isTimezoneName,
  describeRule('timezone', 'must be an IANA time zone name, such as Europe/Berlin'),
);

const convertEmptyToNull = (text: string | null) => (text === '' ? null : text);

const phoneSchema = lineSchema
  .max(MAX_NAME_LENGTH)
  .overwrite((text) => text.replace(/\p{Cf}/gu, ''))
  .refine(
    (text) => text === '' || (/^[\d\s\p{Pd}+()./]+$/u.test(text) && /\d/.test(text)),
    describeRule('phone', 'must contain digits, and otherwise only spaces and + ( ) . / -'),
  );

export const hotelCreateSchema = z.strictObject({
  name: nameSchema,
  timezone: timezoneSchema,
  checkin_time: timeSchema.nullable().optional(),
  checkout_time: timeSchema,
  phone: phoneSchema.nullable().transform(convertEmptyToNull).optional(),
  terms: multilineSchema.max(MAX_TERMS_LENGTH).nullable().transform(convertEmptyToNull).optional(),
});
export type HotelCreate = z.output<typeof hotelCreateSchema>;

export const hotelUpdateSchema = hotelCreateSchema.partial();
export type HotelUpdate = z.output<typeof hotelUpdateSchema>;

export interface Dashboard {
  arrival_count: number;
  departure_count: number;
  offline_device_count: number;
  failed_command_count: number;
  /** The current date in hotel time. */
  date: LocalDate;
  server_time: Instant;
}
