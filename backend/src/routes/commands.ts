import { idSchema } from '@stayfob/contracts';
import type { RequestHandler } from 'express';
import type { Guards } from '../middleware/guards';
import { getCommand } from '../services/commandQueryService';
import { submitCommand } from '../services/commandService';
import { loadCommandSnapshot } from '../services/commandSnapshot';
import type { ServiceContext } from '../services/context';
import type { Route } from './Route';

/** `submitCommand` refuses an invalid id, after the session check. */
const lenientIdSchema = idSchema.nullable().default(null).catch(null);

export function createCommandRoutes(guards: Guards, context: ServiceContext): Route[] {
  const authenticateWithSnapshot: RequestHandler = async (request, { locals }, next) => {
    locals.commandSnapshot = await loadCommandSnapshot(context, {
      session_id: locals.sessionId,
      device_id: lenientIdSchema.parse(request.params.id),
      command_id: lenientIdSchema.parse((request.body as { id?: unknown } | undefined)?.id),
    });
    locals.caller = locals.commandSnapshot.caller;
    next();
  };

  return [
    {
      method: 'post',
      path: '/devices/:id/commands',
      guard: guards.createCustomGuard(authenticateWithSnapshot),
      status: 202,
      handle: (call) => submitCommand(context, call.locals.commandSnapshot, call.request.body),
    },
    {
      method: 'get',
      path: '/commands/:id',
      guard: guards.user,
      handle: (call) => getCommand(context.database.pool, call.caller, call.parseId()),
    },
  ];
}
