import { z } from 'zod';
import {
  lineSchema,
  multilineSchema,
  nameSchema,
  removeFormatCharacters,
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

/** Returns `timeZone` in its standard letter case, or undefined if it is not an IANA name. */
function findTimezoneName(timeZone: string): string | undefined {
  // Intl also accepts fixed offsets and ambiguous abbreviations: it reads BST as Asia/Dhaka.
  if (!/\/|^utc$/i.test(timeZone)) return undefined;
  try {
    const name = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Intl replaces some current names with former ones, such as Asia/Calcutta.
    return name.toLowerCase() === timeZone.toLowerCase() ? name : timeZone;
  } catch {
    return undefined;
  }
}

export const timezoneSchema = nameSchema
  .refine(
    findTimezoneName,
    describeRule('timezone', 'must be an IANA time zone name, such as Europe/Berlin'),
  )
  .overwrite((timeZone) => findTimezoneName(timeZone) ?? timeZone);

const convertEmptyToNull = (text: string | null) => (text === '' ? null : text);

const phoneSchema = lineSchema
  .max(MAX_NAME_LENGTH)
  .overwrite(removeFormatCharacters)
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
