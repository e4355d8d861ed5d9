import { checkInRequestSchema, claimRequestSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { checkInStay, claimStay } from '../services/checkInService';
import { requestCheckOut } from '../services/checkOutService';
import type { ServiceContext } from '../services/context';
import { getGuestStay } from '../services/guestStayService';
import type { Route } from './Route';

export function createGuestStayRoutes(guards: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'get',
      path: '/stay',
      guard: guards.guest,
      handle: (call) => getGuestStay(context, call.caller.user_id),
    },
    {
      method: 'post',
      path: '/stays/claim',
      guard: guards.guest,
      handle: (call) => claimStay(context, call.caller, call.parseBody(claimRequestSchema)),
    },
    {
      method: 'post',
      path: '/stays/:id/checkin',
      guard: guards.guest,
      async handle(call) {
        await checkInStay(
          context,
          call.caller,
          call.parseId(),
          call.parseBody(checkInRequestSchema),
        );
        return getGuestStay(context, call.caller.user_id);
      },
    },
    {
      method: 'post',
      path: '/stays/:id/checkout',
      guard: guards.user,
      handle: (call) => requestCheckOut(context, call.caller, call.parseId()),
    },
  ];
}
