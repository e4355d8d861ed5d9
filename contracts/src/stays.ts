import { z } from 'zod';
import {
  createRangeSchema,
  dateSchema,
  emailSchema,
  floorListSchema,
  idSchema,
  lineSchema,
  removeFormatCharacters,
  type Instant,
  type LocalDate,
} from './fields';
import { GUEST_COUNT_RANGE, MAX_EMAIL_LENGTH } from './limits';
import { pageQuerySchema } from './lists';
import { surnameSchema } from './surname';
import { localeSchema } from './users';
import { describeRule } from './validationRules';

export const STAY_STATUSES = ['booked', 'checked_in', 'checked_out', 'cancelled'] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

export interface AreaGrant {
  id: string;
  stay_id: string;
  area_id: string;
  /** Null selects the area's floors. */
  floors: number[] | null;
  revoked: boolean;
}

/** The stay record that staff manage. */
export interface Stay {
  id: string;
  hotel_id: string;
  guest_email: string;
  guest_user_id: string | null;
  surname: string;
  booking_code: string;
  room_type_id: string;
  room_type_name: string;
  room_id: string | null;
  room_number: string | null;
  starts_on: LocalDate;
  ends_on: LocalDate;
  guests: number;
  status: StayStatus;
  checked_in_at: Instant | null;
  checked_out_at: Instant | null;
  /** Includes revoked grants. Room-type defaults are added at check-in. */
  grants: AreaGrant[];
}

export const guestCountSchema = createRangeSchema(GUEST_COUNT_RANGE);

const stayFieldsSchema = z.strictObject({
  guest_email: emailSchema,
  surname: surnameSchema,
  room_type_id: idSchema,
  starts_on: dateSchema,
  ends_on: dateSchema,
  guests: guestCountSchema.optional(),
  room_id: idSchema.nullable().optional(),
  /** Language of the booking e-mail if the guest has no account; default: the staff member's. */
  locale: localeSchema.optional(),
});

function hasOrderedDates(stay: { starts_on?: LocalDate; ends_on?: LocalDate }): boolean {
  return !stay.starts_on || !stay.ends_on || stay.ends_on > stay.starts_on;
}

const dateOrderRule = describeRule('date_order', 'ends_on must be after starts_on', ['ends_on']);

export const stayCreateSchema = stayFieldsSchema.refine(hasOrderedDates, dateOrderRule);
export type StayCreate = z.output<typeof stayCreateSchema>;

export const stayUpdateSchema = stayFieldsSchema.partial().refine(hasOrderedDates, dateOrderRule);
export type StayUpdate = z.output<typeof stayUpdateSchema>;

export const stayQuerySchema = pageQuerySchema.extend({
  status: z.enum(STAY_STATUSES).optional(),
  search: lineSchema.overwrite(removeFormatCharacters).trim().max(MAX_EMAIL_LENGTH).optional(),
  /** Selects the stays that the dashboard counts for the current date. */
  today: z.enum(['arrivals', 'departures']).optional(),
});
export type StayQuery = z.output<typeof stayQuerySchema>;
export type StayQueryInput = z.input<typeof stayQuerySchema>;

export const grantUpdateSchema = z.strictObject({
  floors: floorListSchema.nullable().default(null),
});
export type GrantUpdate = z.output<typeof grantUpdateSchema>;
