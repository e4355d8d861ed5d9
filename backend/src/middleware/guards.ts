import { MAX_BODY_BYTES, type Role } from '@stayfob/contracts';
import express, { type RequestHandler } from 'express';
import type { ServiceContext } from '../services/context';
import { loadCaller, verifyToken } from '../services/sessionService';
import { ApiError } from '../utils/ApiError';
import { createSignInLimiter, createUserLimiter } from './rateLimits';

/** The middleware that precedes a route's handler, by the kind of caller that the route accepts. */
export function createGuards(context: ServiceContext) {
  const parseBody = express.json({ limit: MAX_BODY_BYTES });
  const limitUserRequests = createUserLimiter();

  const readToken: RequestHandler = (request, response, next) => {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    response.locals.sessionId = verifyToken(context, token);
    next();
  };

  const authenticateCaller: RequestHandler = async (_request, response, next) => {
    response.locals.caller = await loadCaller(context, response.locals.sessionId);
    next();
  };

  /** An ended session takes precedence over a malformed body, as on every other route. */
  const parseBodyBeforeAuthentication: RequestHandler = (request, response, next) =>
    parseBody(request, response, (error: unknown) => {
      if (error) loadCaller(context, response.locals.sessionId).then(() => next(error), next);
      else next();
    });

  function createRoleGuard(...roles: Role[]): RequestHandler[] {
    const verifyRole: RequestHandler = (_request, response, next) => {
      const { role } = response.locals.caller;
      if (!roles.includes(role))
        throw new ApiError('forbidden', `role=${role} cannot use this route`);
      next();
    };
    return [readToken, authenticateCaller, limitUserRequests, verifyRole, parseBody];
  }

  return {
    signIn: [createSignInLimiter(), parseBody],
    user: createRoleGuard('guest', 'staff'),
    guest: createRoleGuard('guest'),
    staff: createRoleGuard('staff'),
    /** For a route that sets `locals.caller` from a query of its own. */
    createCustomGuard: (authenticate: RequestHandler) => [
      readToken,
      parseBodyBeforeAuthentication,
      authenticate,
      limitUserRequests,
    ],
  };
}

export type Guards = ReturnType<typeof createGuards>;
