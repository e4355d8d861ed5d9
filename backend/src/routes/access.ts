import {
  accessCheckQuerySchema,
  accessEventQuerySchema,
  grantUpdateSchema,
} from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { checkStayAccess } from '../services/accessCheckService';
import { listAccessEvents } from '../services/accessLogService';
import type { ServiceContext } from '../services/context';
import { removeGrant, setGrant } from '../services/grantService';
import type { Route, RouteCall } from './Route';

const GRANT_PATH = '/stays/:id/grants/:area_id';

const parseGrantKey = (call: RouteCall) => ({
  stay_id: call.parseId(),
  area_id: call.parseId('area_id'),
});

export function createAccessRoutes(guards: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'get',
      path: '/access-events',
      guard: guards.user,
      handle: (call) =>
        listAccessEvents(context, call.caller, call.parseQuery(accessEventQuerySchema)),
    },
    {
      method: 'get',
      path: '/stays/:id/access',
      guard: guards.staff,
      handle: (call) =>
        checkStayAccess(
          call.createReadScope(),
          call.parseId(),
          call.parseQuery(accessCheckQuerySchema).at,
        ),
    },
    {
      method: 'put',
      path: GRANT_PATH,
      guard: guards.staff,
      handle(call) {
        const key = parseGrantKey(call);
        const update = call.parseBody(grantUpdateSchema);
        return call.runHotelTransaction((scope) => setGrant(scope, key, update));
      },
    },
    {
      method: 'delete',
      path: GRANT_PATH,
      guard: guards.staff,
      status: 204,
      handle: (call) =>
        call.runHotelTransaction((scope) => removeGrant(scope, parseGrantKey(call))),
    },
  ];
}
