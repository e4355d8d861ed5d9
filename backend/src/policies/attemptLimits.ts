import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_RESEND_INTERVAL_MS,
  UNLOCK_INTERVAL_MS,
  type Instant,
} from '@stayfob/contracts';

interface AttemptLimit {
  count: number;
  windowMs: number;
  /** Blocks for this long after the last attempt, and not only until the window has a free slot. */
  lockoutMs?: number;
}

const LIMITS_BY_SCOPE = {
  unlock: [{ count: 1, windowMs: UNLOCK_INTERVAL_MS }],
  code_request: [
    { count: 1, windowMs: SIGN_IN_RESEND_INTERVAL_MS },
    { count: 10, windowMs: HOUR_MS },
  ],
  wrong_code: [
    { count: 5, windowMs: 15 * MINUTE_MS },
    { count: 20, windowMs: DAY_MS },
  ],
  wrong_booking: [{ count: 5, windowMs: 15 * MINUTE_MS, lockoutMs: 15 * MINUTE_MS }],
} satisfies Record<string, AttemptLimit[]>;

export type AttemptScope = keyof typeof LIMITS_BY_SCOPE;

function getLimitDelayMs(limit: AttemptLimit, agesMs: number[]): number {
  // An attempt more than one window in the future predates a clock correction, and is ignored.
  const countedAgesMs = agesMs.filter((ageMs) => ageMs > -limit.windowMs).slice(0, limit.count);
  if (countedAgesMs.length < limit.count) return 0;
  const newestAgeMs = Math.min(...countedAgesMs);
  const oldestAgeMs = Math.max(...countedAgesMs);
  if (limit.lockoutMs === undefined) return limit.windowMs - oldestAgeMs;
  return oldestAgeMs - newestAgeMs < limit.windowMs ? limit.lockoutMs - newestAgeMs : 0;
}

/** Returns the time until the next attempt is allowed, or 0. `attemptTimes` is newest first. */
export function getRetryDelayMs(scope: AttemptScope, attemptTimes: Instant[], now: Date): number {
  const agesMs = attemptTimes.map((attemptTime) => now.getTime() - Date.parse(attemptTime));
  return Math.max(0, ...LIMITS_BY_SCOPE[scope].map((limit) => getLimitDelayMs(limit, agesMs)));
}
