import { MINUTE_MS, type Role } from '@stayfob/contracts';
import type { RequestHandler } from 'express';
import { rateLimit, type AugmentedRequest, type Options } from 'express-rate-limit';
import { createRateLimitError } from '../utils/ApiError';

const REQUESTS_PER_MINUTE: Record<Role, number> = { guest: 300, staff: 3000 };

function createLimiter(limitName: string, options: Partial<Options>): RequestHandler {
  return rateLimit({
    ...options,
    legacyHeaders: false,
    // Its checks print to the console; TRUST_PROXY is validated at start.
    validate: false,
    handler(request, _response, next) {
      // The library measures its windows on the system clock, not on the injected one.
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime ?? new Date();
      next(createRateLimitError(limitName, resetTime.getTime() - Date.now()));
    },
  });
}

/** The limit is high because a hotel's guests share its IP address. */
export function createSignInLimiter(): RequestHandler {
  return createLimiter('sign_in_requests_per_ip', { windowMs: 15 * MINUTE_MS, limit: 1000 });
}

/** Runs after the session check, so that a signed-out phone cannot use up the user's limit. */
export function createUserLimiter(): RequestHandler {
  return createLimiter('requests_per_user', {
    windowMs: MINUTE_MS,
    limit: (_request, response) => REQUESTS_PER_MINUTE[response.locals.caller.role],
    // A repeated command id returns the stored command before any rate limit.
    skip: (_request, { locals }) =>
      'commandSnapshot' in locals && locals.commandSnapshot.is_id_used,
    keyGenerator: (_request, response) => response.locals.caller.user_id,
  });
}
