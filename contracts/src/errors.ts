import type { Instant, LocalDate } from './fields';
import type { RoomStatus } from './rooms';
import type { StayStatus } from './stays';

export const HTTP_STATUS_BY_REASON = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  no_stay: 403,
  expired: 403,
  not_granted: 403,
  outside_hours: 403,
  forbidden: 403,
  not_found: 404,
  booking_not_found: 404,
  device_offline: 409,
  deadline_exceeded: 409,
  checkin_not_open: 409,
  room_not_ready: 409,
  already_checked_in: 409,
  invalid_status: 409,
  in_use: 409,
  duplicate: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type Reason = keyof typeof HTTP_STATUS_BY_REASON;

export interface ValidationIssue {
  /** Dot-separated path of the field, such as `hours.5.0.close`; empty for the whole body. */
  path: string;
  message: string;
}

/** The specific cause of a refusal, with the values that a user-facing message needs. */
export type ErrorDetail =
  /** `in_use` or `invalid_status`: the room has a `checked_in` stay. */
  | { code: 'room_occupied'; room_number: string }
  /** `in_use`: a stay holds the room for these dates. */
  | { code: 'room_reserved'; room_number: string; starts_on: LocalDate; ends_on: LocalDate }
  /** `room_not_ready`: the target of a room move is not `vacant_clean`. */
  | { code: 'room_status'; room_number: string; status: RoomStatus }
  /** `invalid_status`: only a check-in or a room move sets `occupied`. */
  | { code: 'occupied_requires_checkin' }
  /** `in_use`: rooms or unfinished stays have the room type. */
  | { code: 'room_type_in_use'; room_count: number; stay_count: number }
  /** `in_use`: the device is deleted together with its area only. */
  | { code: 'area_device' }
  /** `invalid_status`: the stay's status does not permit the operation. */
  | { code: 'stay_status'; status: StayStatus }
  /** `duplicate`: another record of the hotel has the same value in `field`. */
  | { code: 'duplicate_value'; field: 'number' | 'gateway_address' }
  /** `checkin_not_open`. */
  | { code: 'checkin_opens'; checkin_opens_at: Instant }
  /** `deadline_exceeded`. */
  | { code: 'server_time'; server_time: Instant }
  /** `rate_limited`: the value of the Retry-After header. */
  | { code: 'retry_after'; seconds: number };

export interface ErrorBody {
  reason: Reason;
  /** For programmers; the app never displays it. */
  message: string;
  issues?: ValidationIssue[];
  detail?: ErrorDetail;
}
