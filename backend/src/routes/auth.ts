import { sessionRequestSchema, signInCodeRequestSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import type { ServiceContext } from '../services/context';
import { endCurrentSession, endOtherSessions } from '../services/sessionService';
import { sendSignInCode, verifySignInCode } from '../services/signInService';
import type { Route } from './Route';

export function createAuthRoutes(guards: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'post',
      path: '/auth/code',
      guard: guards.signIn,
      status: 204,
      handle: (call) => sendSignInCode(context, call.parseBody(signInCodeRequestSchema)),
    },
    {
      method: 'post',
      path: '/auth/session',
      guard: guards.signIn,
      status: 201,
      handle: (call) => verifySignInCode(context, call.parseBody(sessionRequestSchema)),
    },
    {
      method: 'delete',
      path: '/auth/session',
      guard: guards.user,
      status: 204,
      handle: (call) => endCurrentSession(context, call.caller),
    },
    {
      method: 'delete',
      path: '/auth/other-sessions',
      guard: guards.user,
      status: 204,
      handle: (call) => endOtherSessions(context, call.caller),
    },
  ];
}
