import { stayCreateSchema, stayQuerySchema, stayUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import type { ServiceContext } from '../services/context';
import { getStay, listStays } from '../services/stayQueryService';
import { cancelStay, createStay, endStaySessions, updateStay } from '../services/stayService';
import { getProfile } from '../services/userService';
import type { Route } from './Route';

export function createStayRoutes({ staff: guard }: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'get',
      path: '/stays',
      guard,
      handle: (call) => listStays(call.createReadScope(), call.parseQuery(stayQuerySchema)),
    },
    {
      method: 'post',
      path: '/stays',
      guard,
      status: 201,
      async handle(call) {
        const values = call.parseBody(stayCreateSchema);
        const { locale } = await getProfile(context.database.pool, call.caller);
        return call.runHotelTransaction((scope) => createStay(scope, values, locale));
      },
    },
    {
      method: 'get',
      path: '/stays/:id',
      guard,
      handle: (call) => getStay(call.createReadScope(), call.parseId()),
    },
    {
      method: 'patch',
      path: '/stays/:id',
      guard,
      async handle(call) {
        const id = call.parseId();
        const update = call.parseBody(stayUpdateSchema);
        const { locale } = await getProfile(context.database.pool, call.caller);
        return call.runHotelTransaction((scope) => updateStay(scope, id, update, locale));
      },
    },
    {
      method: 'post',
      path: '/stays/:id/cancel',
      guard,
      handle: (call) => call.runHotelTransaction((scope) => cancelStay(scope, call.parseId())),
    },
    {
      method: 'delete',
      path: '/stays/:id/sessions',
      guard,
      status: 204,
      handle: (call) =>
        call.runHotelTransaction((scope) => endStaySessions(context, scope, call.parseId())),
    },
  ];
}
