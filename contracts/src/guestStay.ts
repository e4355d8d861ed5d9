import { z } from 'zod';
import type { AreaSummary } from './areas';
import type { DeviceSummary } from './devices';
import { typedCodeSchema, type Instant, type LocalDate } from './fields';
import type { Hotel } from './hotels';
import { BOOKING_CODE_LENGTH } from './limits';
import type { Room, RoomType } from './rooms';
import { guestCountSchema } from './stays';
import { surnameSchema } from './surname';
import { describeRule } from './validationRules';

/** A lift's `floors` are this guest's, including the floor of the guest's room. */
export interface GuestArea extends AreaSummary {
  device: DeviceSummary;
}

export interface StaySummary {
  id: string;
  hotel: Hotel;
  room_type: Pick<RoomType, 'id' | 'name'>;
  starts_on: LocalDate;
  ends_on: LocalDate;
  guests: number;
  access_ends_at: Instant;
}

export interface GuestStay extends StaySummary {
  status: 'checked_in';
  checked_in_at: Instant;
  room: Pick<Room, 'id' | 'number' | 'floor'>;
  devices: DeviceSummary[];
  /** Each granted area, and every lift. */
  areas: GuestArea[];
}

export interface GuestStayResponse {
  stay: GuestStay | null;
  server_time: Instant;
}

/** The response of `POST /stays/claim`. */
export interface Booking extends StaySummary {
  checkin_opens_at: Instant;
  server_time: Instant;
}

export const bookingCodeSchema = typedCodeSchema.refine(
  (code) => code.length === BOOKING_CODE_LENGTH && /^[A-Z\d]+$/.test(code),
  describeRule('booking_code', `must have ${BOOKING_CODE_LENGTH} letters or digits`),
);

export const claimRequestSchema = z.strictObject({
  booking_code: bookingCodeSchema,
  surname: surnameSchema,
});
export type ClaimRequest = z.output<typeof claimRequestSchema>;

export const checkInRequestSchema = claimRequestSchema.extend({
  guests: guestCountSchema,
  terms_accepted: z.literal(true),
});
export type CheckInRequest = z.output<typeof checkInRequestSchema>;
