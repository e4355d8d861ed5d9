export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const COMMAND_TIMEOUT_MS = 8 * SECOND_MS;
export const UNLOCK_INTERVAL_MS = 3 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 60 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 180 * SECOND_MS;
export const AUTOMATIC_CHECKOUT_DELAY_MS = 2 * HOUR_MS;
export const ACCESS_LOG_RETENTION_DAYS = 180;
export const EMAIL_QUEUE_RETENTION_DAYS = 30;
/** No sign-in or booking limit depends on an older attempt. */
export const ATTEMPT_RETENTION_MS = DAY_MS;
export const SESSION_LIFETIME_DAYS = { guest: 90, staff: 14 } as const;
export const DEFAULT_CHECKIN_TIME = '12:00';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const BOOKING_CODE_LENGTH = 8;
/** Excludes 0, O, 1, I and L. */
export const BOOKING_CODE_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_NAME_LENGTH = 100;
export const MAX_TERMS_LENGTH = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_INTERVALS_PER_DAY = 8;
export const MAX_ID_LIST_LENGTH = 1000;
export const MAX_HEARTBEAT_ADDRESSES = 5000;
export const MAX_GATEWAY_ADDRESS_LENGTH = 100;
export const MAX_GATEWAY_ERROR_LENGTH = 500;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface ValueRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

export const BRIGHTNESS_RANGE: ValueRange = { min: 0, max: 100, step: 1 };
export const POSITION_RANGE: ValueRange = { min: 0, max: 100, step: 1 };
export const TEMPERATURE_RANGE: ValueRange = { min: 16, max: 30, step: 0.5 };
export const FLOOR_RANGE: ValueRange = { min: -20, max: 200, step: 1 };
export const GUEST_COUNT_RANGE: ValueRange = { min: 1, max: 20, step: 1 };
export const YEAR_RANGE: ValueRange = { min: 2000, max: 2100, step: 1 };
