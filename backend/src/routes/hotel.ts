import { hotelUpdateSchema, pageQuerySchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { listFailedCommands } from '../services/commandQueryService';
import { getDashboard } from '../services/dashboardService';
import { getHotel, updateHotel } from '../services/hotelService';
import type { Route } from './Route';

export function createHotelRoutes({ staff: guard }: Guards): Route[] {
  return [
    {
      method: 'get',
      path: '/dashboard',
      guard,
      handle: (call) => getDashboard(call.createReadScope()),
    },
    {
      method: 'get',
      path: '/dashboard/failed-commands',
      guard,
      handle: (call) =>
        listFailedCommands(call.createReadScope(), call.parseQuery(pageQuerySchema)),
    },
    {
      method: 'get',
      path: '/hotel',
      guard,
      handle(call) {
        const { executor, hotelId } = call.createReadScope();
        return getHotel(executor, hotelId);
      },
    },
    {
      method: 'patch',
      path: '/hotel',
      guard,
      handle(call) {
        const update = call.parseBody(hotelUpdateSchema);
        return call.runHotelTransaction((scope) => updateHotel(scope, update));
      },
    },
  ];
}
